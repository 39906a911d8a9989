"""Generation, hashing and lifetimes of sign-in codes."""

import math
import string
from datetime import datetime, timedelta

from django.utils import timezone
from django.utils.crypto import get_random_string, salted_hmac

from neighborly.accounts.models import PhoneVerification
from neighborly.core.errors import VerificationLockedError

CODE_LENGTH = 6
CODE_TTL = timedelta(minutes=5)
MAX_FAILURE_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=10)


def generate_code() -> str:
    return get_random_string(CODE_LENGTH, string.digits)


def hash_code(*, phone_e164: str, code: str) -> str:
    """Key the hash with SECRET_KEY: an unkeyed hash of six digits is reversed at once."""
    return salted_hmac("verification_code", f"{phone_e164}:{code}", algorithm="sha256").hexdigest()


def get_seconds_until(deadline: datetime) -> int:
    return math.ceil((deadline - timezone.now()).total_seconds())


def build_lockout_error(locked_until: datetime) -> VerificationLockedError:
    return VerificationLockedError(
        f"phone number is locked after {MAX_FAILURE_COUNT} wrong codes",
        retry_after_seconds=get_seconds_until(locked_until),
    )


def require_not_locked_out(verification: PhoneVerification) -> None:
    if verification.locked_until and verification.locked_until > timezone.now():
        raise build_lockout_error(verification.locked_until)
