import pytest
from django.utils import timezone
from rest_framework.authtoken.models import Token

from neighborly.accounts.models import User
from tests.factories.accounts import UserFactory
from tests.support.api import get_error, get_field_errors
from tests.support.sign_in import (
    PHONE_E164,
    receive_code,
    request_code,
    sign_in,
    submit_wrong_codes,
    verify_code,
)


def test_new_account_is_verified_and_has_no_display_name():
    user = sign_in().json()["user"]

    assert (user["phoneE164"], user["isVerified"], user["displayName"]) == (PHONE_E164, True, "")


def test_new_account_has_no_usable_password():
    sign_in()

    assert not User.objects.get().has_usable_password()


def test_token_authenticates_requests(anonymous_client):
    session = sign_in().json()

    response = anonymous_client.get("/me", headers={"Authorization": f"Token {session['token']}"})

    assert response.json() == session["user"]


def test_second_device_gets_the_same_token():
    assert sign_in().json()["token"] == sign_in().json()["token"]


def test_code_works_only_once():
    code = receive_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(299, 200), (300, 400)])
def test_code_expires_after_five_minutes(clock, age_seconds, expected_status):
    code = receive_code()
    clock.shift(age_seconds)

    assert verify_code(code).status_code == expected_status


def test_code_of_another_number_is_invalid():
    other_code = receive_code("+972522345678")
    receive_code()

    assert get_error(verify_code(other_code)) == (400, "invalid_code")


def test_first_code_is_accepted_after_a_resend(clock):
    first_code = receive_code()
    clock.shift(60)
    receive_code()
    clock.shift(30)

    assert verify_code(first_code).status_code == 200


def test_sign_in_voids_the_other_codes(clock):
    first_code = receive_code()
    clock.shift(60)
    second_code = receive_code()
    verify_code(first_code)

    assert get_error(verify_code(second_code)) == (400, "invalid_code")


def test_sign_in_clears_the_resend_interval():
    sign_in()

    assert request_code().status_code == 200


@pytest.mark.parametrize("code", ["12345", "1234567", "abcdef", "١٢٣٤٥٦"])
def test_malformed_code_fails_validation(code):
    assert get_field_errors(verify_code(code)) == {"code": ["invalid"]}


def test_suspended_account_gets_no_token():
    UserFactory(phone_e164=PHONE_E164, suspended_at=timezone.now())

    assert get_error(sign_in()) == (403, "account_suspended")
    assert not Token.objects.exists()


def test_wrong_code_does_not_reveal_a_suspension():
    UserFactory(phone_e164=PHONE_E164, suspended_at=timezone.now())
    receive_code()

    assert get_error(submit_wrong_codes(1)) == (400, "invalid_code")


def test_address_is_limited_to_120_attempts_per_minute(clock):
    assert get_error(submit_wrong_codes(120)) == (400, "invalid_code")
    assert get_error(submit_wrong_codes(1)) == (429, "rate_limited")


def test_attempt_limit_fails_closed_without_redis(redis_outage):
    assert get_error(submit_wrong_codes(1)) == (503, "service_unavailable")
