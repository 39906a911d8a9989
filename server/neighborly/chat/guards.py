"""The row lock and the preconditions of writes to a conversation."""

from uuid import UUID

from neighborly.chat.models import Conversation
from neighborly.chat.selectors import get_conversation, select_conversations
from neighborly.core.errors import RecipientDeletedError, UserBlockedError


def lock_conversation(conversation_id: UUID, *, user_id: UUID) -> Conversation:
    conversations = select_conversations().select_for_update()
    return get_conversation(conversations, conversation_id, user_id=user_id)


def require_writable(conversation: Conversation) -> None:
    if conversation.has_inactive_participant:
        raise RecipientDeletedError(f"a participant of conversation {conversation.id} is inactive")
    if conversation.is_blocked:
        raise UserBlockedError(f"conversation {conversation.id} is unavailable")
