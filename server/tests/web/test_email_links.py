from datetime import timedelta

import pytest
from django.test import Client

from neighborly.notifications.mail_tokens import build_confirmation_url, build_unsubscribe_url
from neighborly.notifications.models import EmailAddress
from tests.factories.notifications import EmailAddressFactory


@pytest.fixture
def client():
    return Client(enforce_csrf_checks=True)


@pytest.fixture
def address():
    return EmailAddressFactory(confirmed_at=None)


def test_get_of_the_confirmation_link_changes_nothing(client, address):
    response = client.get(build_confirmation_url(address))

    assert '<form method="post">' in response.text
    assert not EmailAddress.objects.get().is_confirmed


def test_post_confirms_the_address(client, address):
    response = client.post(build_confirmation_url(address))

    assert "Your email is confirmed" in response.text
    assert EmailAddress.objects.get().is_confirmed


def test_used_confirmation_link_shows_the_result(client):
    response = client.get(build_confirmation_url(EmailAddressFactory()))

    assert "Your email is confirmed" in response.text


def test_confirmation_link_expires_after_three_days(client, address, clock):
    url = build_confirmation_url(address)
    clock.shift(timedelta(days=3, minutes=1))

    assert "This link no longer works" in client.post(url).text
    assert not EmailAddress.objects.get().is_confirmed


def test_link_sent_to_an_earlier_address_does_not_confirm_the_current_one(client, address):
    url = build_confirmation_url(address)
    EmailAddress.objects.update(email="other@example.org")

    assert client.post(url).status_code == 404
    assert not EmailAddress.objects.get().is_confirmed


def test_unsubscribe_token_does_not_confirm(client, address):
    url = build_unsubscribe_url(address).replace("/unsubscribe", "/confirm")

    assert client.post(url).status_code == 404


@pytest.mark.parametrize("build_url", [build_confirmation_url, build_unsubscribe_url])
def test_truncated_link_has_an_error_page(client, address, build_url):
    response = client.post(build_url(address)[:-5])

    assert response.status_code == 404
    assert "This link no longer works" in response.text


def test_get_of_the_unsubscribe_link_changes_nothing(client, address):
    response = client.get(build_unsubscribe_url(address))

    assert '<form method="post">' in response.text
    assert EmailAddress.objects.exists()


def test_one_click_post_removes_the_address(client, address):
    response = client.post(build_unsubscribe_url(address), {"List-Unsubscribe": "One-Click"})

    assert response.status_code == 200
    assert not EmailAddress.objects.exists()


def test_repeated_unsubscribe_succeeds(client, address):
    url = build_unsubscribe_url(address)
    client.post(url)

    assert "You’re unsubscribed" in client.post(url).text


def test_link_sent_to_an_earlier_address_does_not_remove_the_current_one(client, address):
    url = build_unsubscribe_url(address)
    EmailAddress.objects.update(email="other@example.org")

    client.post(url)

    assert EmailAddress.objects.exists()
