from itertools import chain

import pytest
import socketio

from tests.support.api import get_error, get_token_key
from tests.support.processes import run_server
from tests.support.sockets import SocketClient
from tests.support.traffic import Round
from tests.support.waiting import wait_until

UNAVAILABLE = "service_unavailable"


@pytest.fixture(scope="module")
def server(database_proxy):
    with run_server(DATABASE_URL=database_proxy.url, DATABASE_TIMEOUT_SECONDS="2") as server:
        yield server


def test_writes_are_refused_then_resume_and_none_is_lost(
    server, database_proxy, start_outage, start_traffic
):
    traffic = start_traffic(server)

    start_outage(database_proxy)
    assert traffic.wait_for_new_round() == Round(UNAVAILABLE, UNAVAILABLE)
    database_proxy.restore_connections()

    traffic.wait_for_success()
    traffic.assert_acknowledged_writes_are_stored_once()
    assert "internal_error" not in chain(*traffic.rounds)


def test_health_check_names_the_database_until_it_returns(http_client, database_proxy):
    database_proxy.cut_connections()
    response = http_client.get("/health")
    database_proxy.restore_connections()

    assert get_error(response) == (503, UNAVAILABLE)
    assert "database" in response.json()["message"]
    wait_until(lambda: http_client.get("/health").is_success)


def test_web_page_answers_503(post, http_client, database_proxy):
    database_proxy.cut_connections()

    assert http_client.get(f"/p/{post.public_slug}").status_code == 503


def test_handshake_is_refused_with_a_retryable_error(user, server, database_proxy):
    client = SocketClient()
    database_proxy.cut_connections()

    with pytest.raises(socketio.exceptions.ConnectionError):
        client.connect(server.url, auth={"token": get_token_key(user)})

    assert client.wait_for_event("connect_error")["message"] == UNAVAILABLE
