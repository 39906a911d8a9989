from uuid import UUID

from django.conf import settings
from django.db import IntegrityError, transaction

from neighborly.chat.guards import lock_conversation, require_writable
from neighborly.chat.models import Conversation, Message, MessageType
from neighborly.chat.serializers import serialize_message
from neighborly.chat.tasks import send_message_push
from neighborly.core.events import emit_event_on_commit
from neighborly.core.rate_limits import RateLimit, enforce_rate_limit
from neighborly.core.task_queue import enqueue_on_commit

MESSAGE_LIMIT = RateLimit("send_message", "60/minute")
# A message that is read within this time causes no push notification.
PUSH_DELAY_SECONDS = 3


def send_message(*, conversation_id: UUID, sender_id: UUID, client_id: UUID, text: str) -> Message:
    """Store a text message. A repeated `client_id` returns the stored one, whatever the limit."""
    duplicates = Message.objects.filter(sender_id=sender_id, client_id=client_id)
    if stored_message := duplicates.first():
        return stored_message

    enforce_rate_limit(MESSAGE_LIMIT, sender_id)
    message = Message(sender_id=sender_id, client_id=client_id, text=text)
    try:
        with transaction.atomic():
            conversation = lock_conversation(conversation_id, user_id=sender_id)
            require_writable(conversation)
            _append_message(conversation, message)
    except IntegrityError:
        # Another connection has stored the same client_id since the lookup.
        return duplicates.get()
    return message


def add_status_event(
    conversation: Conversation, *, actor_id: UUID, message_type: MessageType
) -> None:
    """Append a status event to the locked `conversation`.

    Its sender is `actor_id` if that user is a participant, else the requester.
    """
    sender_id = actor_id if actor_id == conversation.helper_id else conversation.requester_id
    _append_message(conversation, Message(sender_id=sender_id, message_type=message_type))


def _append_message(conversation: Conversation, message: Message) -> None:
    message.conversation = conversation
    message.sequence_number = conversation.last_sequence_number + 1
    message.save()
    _update_summary(conversation, message)

    payload = serialize_message(message)
    emit_event_on_commit("message:new", payload, user_ids=conversation.participant_ids)
    if settings.PUSH_SENDER:
        enqueue_on_commit(
            send_message_push, countdown_seconds=PUSH_DELAY_SECONDS, message_id=str(message.id)
        )


def _update_summary(conversation: Conversation, message: Message) -> None:
    unread_count_field = conversation.get_role(message.sender_id).opposite.unread_count_field
    conversation.save_changes(
        {
            "last_sequence_number": message.sequence_number,
            "last_message_at": message.created_at,
            "last_message_preview": message.preview,
            "last_message_type": message.message_type,
            "last_message_sender_id": message.sender_id,
            unread_count_field: getattr(conversation, unread_count_field) + 1,
        }
    )
