from datetime import timedelta

from django.core.management import call_command

from neighborly.moderation.models import Report
from tests.support.admin import OPERATOR_PASSWORD, get_list_url


def submit_password(client, password, **request_meta):
    credentials = {"username": "operator", "password": password, "next": "/admin/"}
    return client.post("/admin/login/", credentials, **request_meta)


def trigger_lockout(client):
    for _ in range(5):
        submit_password(client, "wrong")


def test_createsuperuser_creates_an_operator(client, monkeypatch):
    monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", OPERATOR_PASSWORD)
    call_command("createsuperuser", "--noinput", "--auth_subject=operator", verbosity=0)

    submit_password(client, OPERATOR_PASSWORD)

    assert client.get(get_list_url(Report)).status_code == 200


def test_sign_in_page_has_a_heading(client):
    assert "<h1>Moderator sign-in</h1>" in client.get("/admin/login/").text


def test_app_token_does_not_open_the_admin_site(api_client):
    assert api_client.get(get_list_url(Report)).url.startswith("/admin/login/")


def test_correct_password_is_refused_after_five_failures(client, operator):
    trigger_lockout(client)

    response = submit_password(client, OPERATOR_PASSWORD)

    assert response.status_code == 429
    assert "Wait 15 minutes" in response.text


def test_lockout_ends_after_15_minutes(client, operator, clock):
    trigger_lockout(client)
    clock.shift(timedelta(minutes=16))

    assert submit_password(client, OPERATOR_PASSWORD).url == "/admin/"


def test_lockout_does_not_affect_another_client_address(client, operator):
    trigger_lockout(client)

    assert submit_password(client, OPERATOR_PASSWORD, REMOTE_ADDR="127.0.0.2").url == "/admin/"
