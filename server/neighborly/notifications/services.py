from uuid import uuid4

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from neighborly.accounts.guards import lock_active_user
from neighborly.accounts.models import User
from neighborly.core.errors import ServiceUnavailableError
from neighborly.core.rate_limits import RateLimit, enforce_rate_limit
from neighborly.core.tasks import enqueue_durably
from neighborly.notifications.mail_tokens import hash_email
from neighborly.notifications.models import EmailAddress
from neighborly.notifications.selectors import find_confirmed_email_address
from neighborly.notifications.tasks import send_confirmation_mail

CONFIRMATION_LIMIT_PER_USER = RateLimit("confirmation_mail_per_user", "10/day")
# Keeps several accounts from flooding one inbox.
CONFIRMATION_LIMIT_PER_ADDRESS = RateLimit("confirmation_mail_per_address", "5/day")


@transaction.atomic
def set_email_address(*, user: User, email: str) -> EmailAddress:
    """Store `email` and send its confirmation mail, unless the user has already confirmed it."""
    if not settings.IS_EMAIL_AVAILABLE:
        raise ServiceUnavailableError("mail is unavailable: EMAIL_URL is not set")

    user = lock_active_user(user.id)
    confirmed_address = find_confirmed_email_address(user.id)
    if confirmed_address and confirmed_address.email == email:
        return confirmed_address

    enforce_rate_limit(CONFIRMATION_LIMIT_PER_USER, user.id)
    enforce_rate_limit(CONFIRMATION_LIMIT_PER_ADDRESS, hash_email(email))
    address = EmailAddress(user=user, email=email)
    address.save()
    enqueue_durably(
        send_confirmation_mail, user_id=user.id, idempotency_key=f"confirmation:{uuid4()}"
    )
    return address


def confirm_email_address(address: EmailAddress) -> None:
    # The filter on email keeps this from confirming an address that has just replaced this one.
    EmailAddress.objects.filter(
        user_id=address.user_id, email=address.email, confirmed_at__isnull=True
    ).update(confirmed_at=timezone.now())


def remove_email_address(*, user: User) -> None:
    EmailAddress.objects.filter(user=user).delete()
