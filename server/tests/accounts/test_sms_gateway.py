import logging

import pytest

from tests.support.api import get_error
from tests.support.gateway import run_gateway
from tests.support.network import find_free_port
from tests.support.sign_in import PHONE_E164, request_code


def configure_gateway(settings, port):
    settings.SMS_SENDER = "neighborly.accounts.sms.GatewaySmsSender"
    settings.SMS_GATEWAY_URL = f"http://127.0.0.1:{port}/sendsms?username=app&password=s3cret"


@pytest.fixture
def gateway(settings):
    with run_gateway() as server:
        configure_gateway(settings, server.server_port)
        yield server


def test_gateway_receives_the_credentials_and_the_hebrew_text(gateway):
    response = request_code(headers={"Accept-Language": "he"})

    assert response.status_code == 200
    assert gateway.queries == [
        {
            "username": "app",
            "password": "s3cret",
            "to": PHONE_E164,
            "text": "481902 הוא קוד הכניסה שלך לעזרה שכונתית. אין למסור אותו לאחרים.",
            "coding": "2",
            "charset": "UTF-8",
        }
    ]


@pytest.mark.parametrize("status_code", [302, 403, 500])
def test_gateway_refusal_is_reported_as_unavailable(gateway, status_code):
    gateway.status_code = status_code

    assert get_error(request_code()) == (503, "service_unavailable")


def test_unreachable_gateway_is_reported_as_unavailable(settings):
    configure_gateway(settings, find_free_port())

    assert get_error(request_code()) == (503, "service_unavailable")


def test_gateway_timeout_is_reported_as_unavailable(settings, monkeypatch, unresponsive_port):
    monkeypatch.setattr("neighborly.accounts.sms.GATEWAY_TIMEOUT_SECONDS", 0.1)
    configure_gateway(settings, unresponsive_port)

    assert get_error(request_code()) == (503, "service_unavailable")


def test_failed_sends_do_not_delay_the_next_attempt(gateway):
    gateway.status_code = 500
    for _ in range(6):
        request_code()
    gateway.status_code = 202

    assert request_code().status_code == 200


@pytest.mark.parametrize("status_code", [202, 500])
def test_log_holds_no_number_code_or_credentials(gateway, caplog, status_code):
    caplog.set_level(logging.INFO)
    gateway.status_code = status_code

    request_code()

    assert "/auth/request-code" in caplog.text
    for secret in ("502345678", "481902", "s3cret"):
        assert secret not in caplog.text
