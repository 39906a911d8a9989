"""Delivery and read receipts. Each moves the user's watermark, which never goes back."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework.fields import DateTimeField

from neighborly.chat.guards import lock_conversation
from neighborly.chat.models import Conversation, Message
from neighborly.chat.selectors import select_undelivered_conversations
from neighborly.core.errors import NotFoundError
from neighborly.core.events import emit_event_on_commit

# Bounds the duration of a socket handshake. The next connection confirms the rest.
MAX_CONVERSATIONS_PER_CONNECT = 50


@transaction.atomic
def mark_delivered(*, conversation_id: UUID, user_id: UUID, up_to_message_id: UUID) -> None:
    conversation = lock_conversation(conversation_id, user_id=user_id)
    last_message = _get_message(conversation, up_to_message_id)
    now = timezone.now()
    if _record_delivery(last_message, user_id=user_id, now=now):
        _emit_receipt("delivered", last_message, user_id=user_id, now=now)


@transaction.atomic
def mark_read(*, conversation_id: UUID, user_id: UUID, up_to_message_id: UUID) -> None:
    conversation = lock_conversation(conversation_id, user_id=user_id)
    last_message = _get_message(conversation, up_to_message_id)
    now = timezone.now()
    _record_delivery(last_message, user_id=user_id, now=now)
    if _record_reading(last_message, user_id=user_id, now=now):
        _emit_receipt("read", last_message, user_id=user_id, now=now)


def mark_all_delivered(user_id: UUID) -> None:
    """Confirm what arrived while the user had no socket, locking one conversation at a time."""
    conversations = select_undelivered_conversations(user_id).order_by("-last_message_at")
    for conversation in conversations[:MAX_CONVERSATIONS_PER_CONNECT]:
        message = conversation.messages.get(sequence_number=conversation.last_sequence_number)
        mark_delivered(
            conversation_id=conversation.id, user_id=user_id, up_to_message_id=message.id
        )


def _get_message(conversation: Conversation, message_id: UUID) -> Message:
    try:
        return conversation.messages.get(id=message_id)
    except Message.DoesNotExist:
        raise NotFoundError(
            f"message {message_id} does not exist in conversation {conversation.id}"
        ) from None


def _record_delivery(last_message: Message, *, user_id: UUID, now: datetime) -> int:
    """Return the number of messages that became delivered."""
    conversation = last_message.conversation
    watermark_field = conversation.get_role(user_id).last_delivered_field
    watermark = getattr(conversation, watermark_field)
    if last_message.sequence_number <= watermark:
        return 0

    conversation.save_changes({watermark_field: last_message.sequence_number})
    return _select_received_messages(last_message, user_id, watermark).update(delivered_at=now)


def _record_reading(last_message: Message, *, user_id: UUID, now: datetime) -> int:
    """Return the number of messages that became read."""
    conversation = last_message.conversation
    role = conversation.get_role(user_id)
    watermark = getattr(conversation, role.last_read_field)
    if last_message.sequence_number <= watermark:
        return 0

    read_count = _select_received_messages(last_message, user_id, watermark).update(read_at=now)
    conversation.save_changes(
        {
            role.last_read_field: last_message.sequence_number,
            role.unread_count_field: getattr(conversation, role.unread_count_field) - read_count,
        }
    )
    return read_count


def _select_received_messages(
    last_message: Message, user_id: UUID, watermark: int
) -> QuerySet[Message]:
    """Return the messages to `user_id` above `watermark`, up to and including `last_message`."""
    messages = last_message.conversation.messages.exclude(sender_id=user_id)
    return messages.filter(sequence_number__range=(watermark + 1, last_message.sequence_number))


def _emit_receipt(
    receipt_type: Literal["delivered", "read"],
    last_message: Message,
    *,
    user_id: UUID,
    now: datetime,
) -> None:
    conversation = last_message.conversation
    if conversation.is_blocked:
        return
    payload = {
        "conversationId": str(conversation.id),
        "upToMessageId": str(last_message.id),
        "upToSequenceNumber": last_message.sequence_number,
        f"{receipt_type}At": DateTimeField().to_representation(now),
    }
    sender_id = conversation.get_other_user_id(user_id)
    emit_event_on_commit(f"message:{receipt_type}", payload, user_ids=[sender_id])
