from datetime import timedelta

from django.core.management import call_command
from django.utils import timezone

from neighborly.moderation.models import Report
from tests.support.admin import get_list_url

PASSWORD = "correct-horse-battery"


def sign_in(client, password, **request_meta):
    credentials = {"username": "operator", "password": password, "next": "/admin/"}
    return client.post("/admin/login/", credentials, **request_meta)


def lock_out(client):
    for _ in range(5):
        sign_in(client, "wrong")


def test_createsuperuser_creates_an_operator(client, monkeypatch):
    monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", PASSWORD)
    call_command("createsuperuser", "--noinput", "--auth_subject=operator", verbosity=0)

    sign_in(client, PASSWORD)

    assert client.get(get_list_url(Report)).status_code == 200


def test_sign_in_page_has_a_heading(client):
    assert "<h1>Moderator sign-in</h1>" in client.get("/admin/login/").text


def test_app_token_does_not_open_the_admin_site(api_client):
    assert api_client.get(get_list_url(Report)).url.startswith("/admin/login/")


def test_correct_password_is_refused_after_five_failures(client, operator):
    lock_out(client)

    response = sign_in(client, PASSWORD)

    assert response.status_code == 429
    assert "Wait 15 minutes" in response.text


def test_lockout_ends_after_15_minutes(client, operator, time_machine):
    lock_out(client)
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert sign_in(client, PASSWORD).url == "/admin/"


def test_lockout_does_not_affect_another_client_address(client, operator):
    lock_out(client)

    assert sign_in(client, PASSWORD, REMOTE_ADDR="127.0.0.2").url == "/admin/"
