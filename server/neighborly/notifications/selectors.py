from collections.abc import Iterable
from uuid import UUID

from neighborly.notifications.models import EmailAddress, SentMail


def find_email_address(user_id: UUID) -> EmailAddress | None:
    return EmailAddress.objects.select_related("user").filter(user_id=user_id).first()


def find_confirmed_email_address(user_id: UUID) -> EmailAddress | None:
    address = find_email_address(user_id)
    return address if address and address.is_confirmed else None


def get_used_idempotency_keys(keys: Iterable[str]) -> set[str]:
    """Return those of `keys` whose mail was already sent."""
    sent_mails = SentMail.objects.filter(idempotency_key__in=keys)
    return set(sent_mails.values_list("idempotency_key", flat=True))
