from datetime import timedelta

from neighborly.accounts.models import PhoneVerification, VerificationCode
from neighborly.accounts.tasks import delete_expired_codes
from tests.support.api import get_error
from tests.support.sign_in import receive_code, request_code, submit_wrong_codes, verify_code


def test_expired_code_is_deleted(clock):
    receive_code()
    clock.shift(timedelta(minutes=5))

    delete_expired_codes()

    assert not VerificationCode.objects.exists()


def test_live_code_is_kept(clock):
    code = receive_code()
    clock.shift(timedelta(minutes=4))

    delete_expired_codes()

    assert verify_code(code).status_code == 200


def test_lockout_is_kept(clock):
    receive_code()
    submit_wrong_codes(5)
    clock.shift(timedelta(minutes=9))

    delete_expired_codes()

    assert get_error(request_code()) == (429, "verification_locked")


def test_number_of_an_abandoned_sign_in_is_deleted_after_a_day(clock):
    receive_code()
    clock.shift(timedelta(days=1))

    delete_expired_codes()

    assert not PhoneVerification.objects.exists()
