"""The mail that reminds a user of an unread offer or message."""

from datetime import timedelta
from uuid import UUID

from django.db.models import F, Q, QuerySet
from django.utils import timezone, translation
from django.utils.translation import gettext

from neighborly.accounts.selectors import is_blocked_between
from neighborly.chat.models import Message, MessageType, Role
from neighborly.core.public_url import build_public_url
from neighborly.core.text import isolate_direction
from neighborly.notifications.mail import build_user_mail, send_mail_once
from neighborly.notifications.selectors import (
    find_confirmed_email_address,
    get_used_idempotency_keys,
)

REMINDER_DELAY = timedelta(minutes=10)
# Bounds the periodic scan, and still covers a long outage of the worker.
REMINDER_MAX_AGE = timedelta(hours=6)


def list_pending_reminder_message_ids() -> list[UUID]:
    """Return the oldest overdue message of each reminder that has not been sent."""
    message_ids_by_key: dict[str, UUID] = {}
    for message in _select_overdue_messages().order_by("created_at"):
        message_ids_by_key.setdefault(_build_idempotency_key(message), message.id)

    used_keys = get_used_idempotency_keys(message_ids_by_key.keys())
    return [message_id for key, message_id in message_ids_by_key.items() if key not in used_keys]


def deliver_reminder(message_id: UUID) -> None:
    message = _select_overdue_messages().filter(id=message_id).first()
    if message is None:
        return
    recipient_id = message.conversation.get_other_user_id(message.sender_id)
    address = find_confirmed_email_address(recipient_id)
    if address is None or is_blocked_between(recipient_id, message.sender_id):
        return

    post = message.conversation.post
    language = address.user.preferred_language
    conversation_url = build_public_url(f"/c/{message.conversation_id}?lang={language}")
    with translation.override(language):
        mail = build_user_mail(
            address,
            subject=_build_subject(message),
            template_name="alerts/unread_reminder_mail",
            context={
                "post_title": "" if post.is_removed else post.title,
                "conversation_url": conversation_url,
            },
        )
    send_mail_once(mail, idempotency_key=_build_idempotency_key(message))


def _select_overdue_messages() -> QuerySet[Message]:
    now = timezone.now()
    return Message.objects.select_related("conversation").filter(
        _build_recipient_filter(Role.REQUESTER) | _build_recipient_filter(Role.HELPER),
        read_at__isnull=True,
        created_at__range=(now - REMINDER_MAX_AGE, now - REMINDER_DELAY),
        sender__suspended_at__isnull=True,
        sender__deleted_at__isnull=True,
    )


def _build_recipient_filter(role: Role) -> Q:
    """Match the messages to `role` for which that participant has enabled reminders."""
    recipient = f"conversation__{role}"
    is_recipient = Q(sender=F(f"conversation__{role.opposite}"))
    has_email = Q((f"{recipient}__email_address__confirmed_at__isnull", False))
    is_active = Q((f"{recipient}__suspended_at__isnull", True))
    accepts_offer = Q((f"{recipient}__offers_enabled", True), message_type=MessageType.OFFERED)
    accepts_text = Q((f"{recipient}__messages_enabled", True), message_type=MessageType.TEXT)
    return is_recipient & has_email & is_active & (accepts_offer | accepts_text)


def _build_idempotency_key(message: Message) -> str:
    """The key changes only when the recipient reads, so further messages add no reminder."""
    conversation = message.conversation
    recipient_role = conversation.get_role(message.sender_id).opposite
    last_read_sequence_number = getattr(conversation, recipient_role.last_read_field)
    return f"unread-reminder:{conversation.id}:{recipient_role}:{last_read_sequence_number}"


def _build_subject(message: Message) -> str:
    name = isolate_direction(message.sender.display_name)
    if message.message_type == MessageType.OFFERED:
        return gettext("An offer of help from %(name)s") % {"name": name}
    return gettext("A new message from %(name)s") % {"name": name}
