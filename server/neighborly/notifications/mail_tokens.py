"""Signed tokens that let a link in a mail act on the address that received it."""

import hashlib
from datetime import timedelta
from urllib.parse import urlencode

from django.core import signing

from neighborly.core.public_url import build_public_url
from neighborly.notifications.models import EmailAddress

CONFIRMATION_SALT = "email-confirmation"
CONFIRMATION_TOKEN_MAX_AGE = timedelta(days=3)
UNSUBSCRIBE_SALT = "email-unsubscribe"


def hash_email(email: str) -> str:
    """Return an identifier of `email` for URLs and Redis keys, which must not hold the address."""
    return hashlib.blake2s(email.encode(), digest_size=12).hexdigest()


def build_confirmation_url(address: EmailAddress) -> str:
    return _build_signed_url("/email/confirm", address, salt=CONFIRMATION_SALT)


def build_unsubscribe_url(address: EmailAddress) -> str:
    return _build_signed_url("/email/unsubscribe", address, salt=UNSUBSCRIBE_SALT)


def resolve_confirmation_token(token: str) -> EmailAddress | None:
    """Return None if the address was removed or replaced. Raises BadSignature."""
    payload = signing.loads(token, salt=CONFIRMATION_SALT, max_age=CONFIRMATION_TOKEN_MAX_AGE)
    return _find_address(*payload)


def resolve_unsubscribe_token(token: str) -> EmailAddress | None:
    """Return None if the address was removed or replaced. Raises BadSignature."""
    return _find_address(*signing.loads(token, salt=UNSUBSCRIBE_SALT))


def _build_signed_url(path: str, address: EmailAddress, *, salt: str) -> str:
    token = signing.dumps([address.user_id.hex, hash_email(address.email)], salt=salt)
    query = urlencode({"lang": address.user.preferred_language, "token": token})
    return build_public_url(f"{path}?{query}")


def _find_address(user_id: str, email_hash: str) -> EmailAddress | None:
    address = EmailAddress.objects.filter(user_id=user_id).first()
    if address and hash_email(address.email) == email_hash:
        return address
    return None
