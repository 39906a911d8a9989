from celery import shared_task
from django.utils import translation

from neighborly.accounts.models import User
from neighborly.accounts.selectors import is_blocked_between
from neighborly.chat.models import Message, MessageType
from neighborly.chat.push_text import build_push_text
from neighborly.chat.selectors import get_unread_count
from neighborly.notifications.push import PUSH_TASK_OPTIONS, send_push_once


@shared_task(**PUSH_TASK_OPTIONS)
def send_message_push(message_id: str) -> None:
    """Notify the recipient of a message that is still unread, at most once."""
    unread_messages = Message.objects.filter(id=message_id, read_at=None)
    message = unread_messages.select_related("sender", "conversation__post").first()
    if message is None:
        return
    recipient = message.conversation.get_other_user(message.sender_id)
    if not _should_notify(recipient, message):
        return

    with translation.override(recipient.preferred_language):
        push_text = build_push_text(message)
    send_push_once(
        unread_messages,
        user=recipient,
        title=push_text.title,
        body=push_text.body,
        path=f"/conversations/{message.conversation_id}",
        badge=get_unread_count(recipient.id),
    )


def _should_notify(recipient: User, message: Message) -> bool:
    if not recipient.push_token or is_blocked_between(recipient.id, message.sender_id):
        return False
    match message.message_type:
        case MessageType.TEXT:
            return recipient.messages_enabled and message.sender.is_active
        case MessageType.OFFERED:
            return recipient.offers_enabled and message.sender.is_active
        case _:
            return recipient.status_changes_enabled
