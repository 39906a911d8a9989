from contextlib import closing

import httpx
import pytest
import socketio

from tests.support.sockets import SocketClient

# These are only header values: every connection goes to the test's own server on loopback.
LAN_HOST = "192.168.1.20:8000"
PUBLIC_HOST = "help.example.org"


def get_refusal_message(server, auth):
    with closing(SocketClient()) as client:
        with pytest.raises(socketio.exceptions.ConnectionError):
            client.connect(server.url, auth)
        return client.wait_for_event("connect_error")["message"]


@pytest.mark.parametrize(
    "auth", [None, {}, {"token": ""}, {"token": "0" * 40}, {"token": ["a"]}, {"token": "\ud800"}]
)
def test_missing_or_invalid_token_is_refused(shared_server, auth):
    assert get_refusal_message(shared_server, auth) == "not_authenticated"


def test_database_outage_is_reported_as_service_unavailable(start_server, unresponsive_port):
    server = start_server(DATABASE_URL=f"mysql://root@127.0.0.1:{unresponsive_port}/unused")

    assert get_refusal_message(server, {"token": "0" * 40}) == "service_unavailable"


def test_polling_transport_is_refused(shared_server):
    response = httpx.get(f"{shared_server.url}/socket.io/?EIO=4&transport=polling")

    assert response.status_code == 400


def test_development_accepts_the_host_and_origin_of_a_phone(start_server, connect_socket, user):
    server = start_server(DJANGO_SETTINGS_MODULE="dev.settings")

    client = connect_socket(server, user, host=LAN_HOST, origin=f"http://{LAN_HOST}")

    assert client.call_event("presence:ping")["ok"]


def test_production_accepts_its_https_origin_behind_a_proxy(start_server, connect_socket, user):
    server = start_server(PUBLIC_URL=f"https://{PUBLIC_HOST}")

    client = connect_socket(server, user, host=PUBLIC_HOST, origin=f"https://{PUBLIC_HOST}")

    assert client.call_event("presence:ping")["ok"]


def test_production_refuses_another_origin(shared_server, connect_socket, user):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(shared_server, user, origin="https://other.example.org")
