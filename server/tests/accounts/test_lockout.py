from datetime import timedelta

import pytest

from neighborly.accounts.models import VerificationCode
from tests.support.api import get_error
from tests.support.sign_in import (
    receive_code,
    request_code,
    sign_in,
    submit_wrong_codes,
    verify_code,
)


@pytest.fixture(autouse=True)
def live_code(clock, sequential_codes):
    return receive_code()


def test_wrong_code_reports_the_remaining_attempts():
    counts = [submit_wrong_codes(1).json()["remainingAttempts"] for _ in range(4)]

    assert counts == [4, 3, 2, 1]


def test_correct_code_is_accepted_after_four_failures(live_code):
    submit_wrong_codes(4)

    assert verify_code(live_code).status_code == 200


def test_fifth_failure_locks_the_number_for_ten_minutes():
    response = submit_wrong_codes(5)

    assert get_error(response) == (429, "verification_locked")
    assert response.json()["retryAfterSeconds"] == 600
    assert response["Retry-After"] == "600"


def test_lockout_refuses_the_correct_code(live_code):
    submit_wrong_codes(5)

    assert get_error(verify_code(live_code)) == (429, "verification_locked")


def test_lockout_refuses_a_new_code_until_it_ends(clock):
    submit_wrong_codes(5)
    clock.shift(599)

    assert get_error(request_code()) == (429, "verification_locked")


def test_lockout_voids_the_codes():
    submit_wrong_codes(5)

    assert not VerificationCode.objects.exists()


def test_lockout_does_not_affect_another_number():
    submit_wrong_codes(5)

    assert sign_in("+972522345678").status_code == 200


def test_failure_count_restarts_after_the_lockout(clock):
    submit_wrong_codes(5)
    clock.shift(timedelta(minutes=10))
    receive_code()

    assert submit_wrong_codes(1).json()["remainingAttempts"] == 4


def test_resend_does_not_reset_the_failure_count(clock):
    submit_wrong_codes(4)
    clock.shift(60)
    receive_code()

    assert get_error(submit_wrong_codes(1)) == (429, "verification_locked")


def test_sign_in_resets_the_failure_count(live_code):
    submit_wrong_codes(4)
    verify_code(live_code)
    receive_code()

    assert submit_wrong_codes(1).json()["remainingAttempts"] == 4


def test_failures_do_not_count_without_a_live_code(clock):
    clock.shift(timedelta(minutes=5))

    assert get_error(submit_wrong_codes(6)) == (400, "invalid_code")
