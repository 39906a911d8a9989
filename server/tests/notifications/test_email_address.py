import pytest

from neighborly.notifications.models import EmailAddress
from tests.factories.accounts import UserFactory
from tests.factories.notifications import EmailAddressFactory
from tests.support.api import create_api_client, get_error, get_field_errors

EMAIL = "dana@example.org"
NO_ADDRESS = {"email": None, "isConfirmed": False}


@pytest.fixture
def put_email(api_client, run_on_commit):
    def put_email(email):
        with run_on_commit():
            return api_client.put("/me/email", {"email": email})

    return put_email


def test_user_has_no_address_by_default(api_client):
    assert api_client.get("/me/email").json() == NO_ADDRESS


def test_new_address_is_unconfirmed(put_email, api_client):
    put_email(EMAIL)

    assert api_client.get("/me/email").json() == {"email": EMAIL, "isConfirmed": False}


@pytest.mark.parametrize(
    "typed_email", ["Dana@Example.org ", "\u200f \u202adana@example.org\u202c"]
)
def test_typed_address_is_normalized(put_email, typed_email):
    assert put_email(typed_email).json()["email"] == EMAIL


@pytest.mark.parametrize(
    "email", ["dana", "dana@example", "a@example.org, b@example.org", f"{EMAIL}\nBcc: {EMAIL}"]
)
def test_malformed_address_is_refused(put_email, email):
    assert get_field_errors(put_email(email)) == {"email": ["invalid"]}


def test_each_put_of_an_unconfirmed_address_sends_a_confirmation(put_email, mailoutbox):
    put_email(EMAIL)
    put_email(EMAIL)

    assert [mail.to for mail in mailoutbox] == [[EMAIL], [EMAIL]]


def test_put_of_the_confirmed_address_changes_nothing(put_email, user, mailoutbox):
    EmailAddressFactory(user=user, email=EMAIL)

    assert put_email(EMAIL).json() == {"email": EMAIL, "isConfirmed": True}
    assert mailoutbox == []


def test_changed_address_needs_its_own_confirmation(put_email, user):
    EmailAddressFactory(user=user)

    put_email(EMAIL)

    assert not EmailAddress.objects.get().is_confirmed


def test_eleventh_confirmation_of_one_user_is_rate_limited(put_email, mailoutbox):
    responses = [put_email(f"dana{index}@example.org") for index in range(11)]

    assert get_error(responses[-1]) == (429, "rate_limited")
    assert len(mailoutbox) == 10


def test_sixth_confirmation_to_one_address_is_rate_limited():
    clients = [create_api_client(user) for user in UserFactory.create_batch(6)]

    responses = [client.put("/me/email", {"email": EMAIL}) for client in clients]

    assert [response.status_code for response in responses] == [200] * 5 + [429]


def test_address_is_refused_when_the_server_has_no_mail(put_email, settings):
    settings.IS_EMAIL_AVAILABLE = False

    assert get_error(put_email(EMAIL)) == (503, "service_unavailable")


def test_delete_removes_the_address(api_client, user):
    EmailAddressFactory(user=user)

    assert api_client.delete("/me/email").json() == NO_ADDRESS
    assert not EmailAddress.objects.exists()


def test_account_deletion_erases_the_address(api_client, user):
    EmailAddressFactory(user=user)

    api_client.delete("/me")

    assert not EmailAddress.objects.exists()
