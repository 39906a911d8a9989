"""Fixtures for tests against real processes. See `processes` for their environment."""

from contextlib import ExitStack

import httpx
import pytest

from tests.support.api import build_auth_headers, get_token_key
from tests.support.processes import run_server, run_worker
from tests.support.sockets import SocketClient
from tests.support.waiting import WAIT_TIMEOUT_SECONDS


@pytest.fixture
def exit_stack(transactional_db):
    """Closes processes and sockets before the database is flushed."""
    with ExitStack() as stack:
        yield stack


@pytest.fixture(scope="session")
def shared_server(django_db_setup):
    """One server for the tests that neither configure nor stop it."""
    with run_server() as server:
        yield server


@pytest.fixture
def start_server(exit_stack):
    """`start_server(**variables)` returns a Server that runs until the test ends."""
    return lambda **variables: exit_stack.enter_context(run_server(**variables))


@pytest.fixture
def start_worker(exit_stack):
    """`start_worker(**variables)` returns a worker process that runs until the test ends."""
    return lambda **variables: exit_stack.enter_context(run_worker(**variables))


@pytest.fixture
def connect_socket(exit_stack):
    """`connect_socket(server, user)` returns a SocketClient that is signed in as `user`."""

    def connect_user(server, user, **websocket_options):
        client = SocketClient(**websocket_options)
        exit_stack.callback(client.close)
        client.connect(server.url, auth={"token": get_token_key(user)})
        return client

    return connect_user


@pytest.fixture
def create_http_client(exit_stack):
    """`create_http_client(server, user)` returns an httpx.Client that is signed in as `user`."""

    def create_user_client(server, user):
        # Without keep-alive, no request can race with the server's closing of an idle connection.
        headers = {**build_auth_headers(user), "Connection": "close"}
        client = httpx.Client(base_url=server.url, headers=headers, timeout=WAIT_TIMEOUT_SECONDS)
        return exit_stack.enter_context(client)

    return create_user_client
