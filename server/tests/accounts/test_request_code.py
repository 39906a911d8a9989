import re
from datetime import timedelta

import pytest

from dev.recorder import sms_recorder
from neighborly.accounts.models import VerificationCode
from neighborly.accounts.services.code_requests import CLIENT_ADDRESS_LIMITS
from neighborly.accounts.verification_codes import generate_code, hash_code
from neighborly.core.rate_limits import enforce_rate_limit
from neighborly.core.redis_client import get_redis_client
from tests.support.api import get_error
from tests.support.sign_in import PHONE_E164, get_latest_sms_text, receive_code, request_code

OTHER_PHONE_E164 = "+972522345678"


def consume_address_limits(code_count):
    """Count codes against the test client's address, which is faster than requesting them."""
    for _ in range(code_count):
        for limit in CLIENT_ADDRESS_LIMITS:
            enforce_rate_limit(limit, "127.0.0.1")


def request_codes_at_interval(clock, *, code_count, interval):
    for _ in range(code_count):
        receive_code()
        clock.shift(interval)


def test_known_and_unknown_numbers_get_the_same_response(user):
    for phone_e164 in (user.phone_e164, PHONE_E164):
        expected_body = {"phoneE164": phone_e164, "resendAfterSeconds": 60}
        assert request_code(phone_e164).json() == expected_body


def test_generated_codes_have_six_digits():
    assert all(re.fullmatch("[0-9]{6}", generate_code()) for _ in range(100))


@pytest.mark.parametrize(
    ("accept_language", "expected_app_name"),
    [("he-IL", "עזרה שכונתית"), ("en", "Neighborly Help"), ("fr", "Neighborly Help")],
)
def test_sms_is_in_the_requested_language(accept_language, expected_app_name):
    request_code(headers={"Accept-Language": accept_language})

    assert expected_app_name in get_latest_sms_text()


@pytest.mark.parametrize("language", ["he", "en"])
def test_sms_starts_with_the_code_and_fits_in_70_characters(language):
    request_code(headers={"Accept-Language": language})

    assert get_latest_sms_text().startswith("481902 ")
    assert len(get_latest_sms_text()) <= 70


def test_code_is_stored_as_a_hash_keyed_with_the_secret_key(settings):
    code = receive_code()
    stored_hash = VerificationCode.objects.get().code_hash
    assert stored_hash == hash_code(phone_e164=PHONE_E164, code=code)

    settings.SECRET_KEY = "another-key"

    assert stored_hash != hash_code(phone_e164=PHONE_E164, code=code)


def test_rate_limit_keys_hold_no_phone_number():
    receive_code()

    assert get_redis_client().keys("*502345678*") == []


def test_stale_token_is_ignored():
    assert request_code(headers={"Authorization": "Token revoked"}).status_code == 200


def test_early_resend_is_refused_with_the_remaining_time(clock):
    request_code()
    clock.shift(45)

    response = request_code()

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["retryAfterSeconds"] == 15
    assert response["Retry-After"] == "15"


def test_refused_resends_do_not_count_towards_the_limits(clock):
    for _ in range(10):
        request_code()
    clock.shift(60)

    assert request_code().status_code == 200


def test_number_is_limited_to_five_codes_per_hour(clock):
    request_codes_at_interval(clock, code_count=5, interval=timedelta(minutes=1))

    response = request_code()

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["retryAfterSeconds"] == 55 * 60


def test_number_is_limited_to_ten_codes_per_day(clock):
    request_codes_at_interval(clock, code_count=10, interval=timedelta(hours=1))

    assert get_error(request_code()) == (429, "rate_limited")


def test_address_is_limited_to_60_codes_per_hour():
    consume_address_limits(59)
    receive_code(OTHER_PHONE_E164)

    assert get_error(request_code()) == (429, "rate_limited")


def test_address_limit_does_not_affect_another_address():
    consume_address_limits(60)

    assert request_code(REMOTE_ADDR="192.0.2.7").status_code == 200


def test_address_is_limited_to_200_codes_per_day(clock):
    for code_count in (50, 50, 50, 49):
        consume_address_limits(code_count)
        clock.shift(timedelta(hours=2))
    receive_code(OTHER_PHONE_E164)

    assert get_error(request_code()) == (429, "rate_limited")


def test_total_is_limited_to_the_daily_limit_setting(settings):
    settings.SMS_DAILY_LIMIT = 1
    receive_code(OTHER_PHONE_E164)

    assert get_error(request_code(REMOTE_ADDR="192.0.2.7")) == (429, "rate_limited")
    assert len(sms_recorder.list_records()) == 1


def test_limits_fail_closed_without_redis(redis_outage):
    assert get_error(request_code()) == (503, "service_unavailable")
    assert not VerificationCode.objects.exists()
