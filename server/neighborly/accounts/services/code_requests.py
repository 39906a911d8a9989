import logging
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils.crypto import salted_hmac
from django.utils.translation import gettext

from neighborly.accounts.models import PhoneVerification, VerificationCode
from neighborly.accounts.sms import SmsGatewayError, get_sms_sender
from neighborly.accounts.verification_codes import (
    generate_code,
    get_seconds_until,
    hash_code,
    require_not_locked_out,
)
from neighborly.core.errors import RateLimitedError, ServiceUnavailableError
from neighborly.core.rate_limits import RateLimit, check_rate_limit, enforce_rate_limit

RESEND_INTERVAL_SECONDS = 60
PHONE_NUMBER_LIMITS = (
    RateLimit("codes_per_number", "10/day", fails_closed=True),
    RateLimit("codes_per_number", "5/hour", fails_closed=True),
)
CLIENT_ADDRESS_LIMITS = (
    RateLimit("codes_per_address", "60/hour", fails_closed=True),
    RateLimit("codes_per_address", "200/day", fails_closed=True),
)

logger = logging.getLogger(__name__)


def request_code(*, phone_e164: str, client_address: str) -> None:
    """Send a sign-in code by SMS, in the active language."""
    code = generate_code()
    # Hashed, so that Redis holds no phone numbers.
    phone_key = salted_hmac("rate_limit_key", phone_e164, algorithm="sha256").hexdigest()

    # The transaction ends before the gateway call, so that no row lock is held during it.
    with transaction.atomic():
        verification = _lock_or_create_verification(phone_e164)
        require_not_locked_out(verification)
        _require_resend_interval_elapsed(verification)
        _enforce_send_limits(phone_key=phone_key, client_address=client_address)
        code_hash = hash_code(phone_e164=phone_e164, code=code)
        stored_code = verification.codes.create(code_hash=code_hash)

    _send_code(stored_code, code)
    # Counted only now, so that retries during a gateway outage do not exhaust the number's limits.
    for limit in PHONE_NUMBER_LIMITS:
        enforce_rate_limit(limit, phone_key)


def _lock_or_create_verification(phone_e164: str) -> PhoneVerification:
    # An upsert takes the exclusive lock directly. Parallel get_or_create calls would each
    # take a shared lock on the duplicate key, and deadlock when they upgrade it.
    PhoneVerification.objects.bulk_create(
        [PhoneVerification(phone_e164=phone_e164)],
        update_conflicts=True,
        update_fields=["updated_at"],
    )
    return PhoneVerification.objects.get(phone_e164=phone_e164)


def _require_resend_interval_elapsed(verification: PhoneVerification) -> None:
    latest_code = verification.codes.order_by("created_at").last()
    if latest_code is None:
        return
    resend_time = latest_code.created_at + timedelta(seconds=RESEND_INTERVAL_SECONDS)
    retry_after_seconds = get_seconds_until(resend_time)
    if retry_after_seconds > 0:
        raise RateLimitedError(
            f"the previous code was sent less than {RESEND_INTERVAL_SECONDS} s ago",
            retry_after_seconds=retry_after_seconds,
        )


def _enforce_send_limits(*, phone_key: str, client_address: str) -> None:
    for limit in PHONE_NUMBER_LIMITS:
        check_rate_limit(limit, phone_key)
    for limit in CLIENT_ADDRESS_LIMITS:
        enforce_rate_limit(limit, client_address)
    total_limit = RateLimit("codes_total", f"{settings.SMS_DAILY_LIMIT}/day", fails_closed=True)
    enforce_rate_limit(total_limit, "all")


def _send_code(stored_code: VerificationCode, code: str) -> None:
    # Translators: keep the code first, and the text within the 70 characters of one SMS.
    text = gettext("%(code)s is your Neighborly Help code. Don't share it.") % {"code": code}
    try:
        get_sms_sender().send_sms(phone_e164=stored_code.verification_id, text=text)
    except SmsGatewayError as error:
        logger.error("Sign-in code was not sent: %s", error)
        # Deleting the code also cancels the resend interval.
        stored_code.delete()
        raise ServiceUnavailableError("SMS gateway is unavailable") from error
