from uuid import UUID

from neighborly.chat.selectors import get_conversation, select_conversations
from neighborly.core.events import emit_event_on_commit


def relay_typing(*, conversation_id: UUID, user_id: UUID) -> None:
    conversation = get_conversation(select_conversations(), conversation_id, user_id=user_id)
    if not conversation.can_send:
        return
    emit_event_on_commit(
        "typing",
        {"conversationId": str(conversation_id), "userId": str(user_id)},
        user_ids=[conversation.get_other_user_id(user_id)],
    )
