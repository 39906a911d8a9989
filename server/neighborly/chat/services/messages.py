from typing import Any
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
SUMMARY_FIELDS = (
    "last_sequence_number",
    "last_message_at",
    "last_message_preview",
    "last_message_type",
    "last_message_sender_id",
    "requester_unread_count",
    "helper_unread_count",
)


def send_message(*, conversation_id: UUID, sender_id: UUID, client_id: UUID, text: str) -> Message:
    """Store a text message. A repeated `client_id` returns the stored one, whatever the limit."""
    duplicates = Message.objects.filter(sender_id=sender_id, client_id=client_id)
    if duplicates.exists():
        return duplicates.get()

    enforce_rate_limit(MESSAGE_LIMIT, sender_id)
    try:
        with transaction.atomic():
            conversation = lock_conversation(conversation_id, user_id=sender_id)
            require_writable(conversation)
            message = _build_next_message(
                conversation, sender_id=sender_id, client_id=client_id, text=text
            )
            _append_message(message)
    except IntegrityError:
        # Another connection has stored the same client_id since the lookup.
        return duplicates.get()
    return message


def add_status_event(
    conversation: Conversation, *, actor_id: UUID, message_type: MessageType
) -> None:
    """Append a status event to the locked `conversation`."""
    _append_message(_build_status_event(conversation, actor_id, message_type))


def add_status_events(
    message_types_by_conversation: dict[Conversation, MessageType], *, actor_id: UUID
) -> None:
    """Append a status event to each locked conversation, with two queries for any number."""
    messages = Message.objects.bulk_create(
        _build_status_event(conversation, actor_id, message_type)
        for conversation, message_type in message_types_by_conversation.items()
    )
    for message in messages:
        _update_summary(message)
        _announce_message(message)
    Conversation.objects.bulk_update(message_types_by_conversation.keys(), SUMMARY_FIELDS)


def _build_status_event(
    conversation: Conversation, actor_id: UUID, message_type: MessageType
) -> Message:
    """The sender is `actor_id` if that user is a participant, else the requester."""
    sender_id = actor_id if actor_id == conversation.helper_id else conversation.requester_id
    return _build_next_message(conversation, sender_id=sender_id, message_type=message_type)


def _build_next_message(conversation: Conversation, **fields: Any) -> Message:
    sequence_number = conversation.last_sequence_number + 1
    return Message(conversation=conversation, sequence_number=sequence_number, **fields)


def _append_message(message: Message) -> None:
    message.save()
    _update_summary(message)
    _announce_message(message)
    message.conversation.save(update_fields=SUMMARY_FIELDS)


def _update_summary(message: Message) -> None:
    """Set the conversation's SUMMARY_FIELDS, without saving them."""
    conversation = message.conversation
    conversation.last_sequence_number = message.sequence_number
    conversation.last_message_at = message.created_at
    conversation.last_message_preview = message.preview
    conversation.last_message_type = message.message_type
    conversation.last_message_sender_id = message.sender_id
    if message.sender_id == conversation.requester_id:
        conversation.helper_unread_count += 1
    else:
        conversation.requester_unread_count += 1


def _announce_message(message: Message) -> None:
    payload = serialize_message(message)
    emit_event_on_commit("message:new", payload, user_ids=message.conversation.participant_ids)
    if settings.PUSH_SENDER:
        enqueue_on_commit(
            send_message_push, countdown_seconds=PUSH_DELAY_SECONDS, message_id=str(message.id)
        )
