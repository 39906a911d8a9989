"""Fixtures for tests against real processes. See `processes` for their environment."""

from contextlib import ExitStack

import pytest
from rest_framework.authtoken.models import Token

from tests.support.processes import run_server, run_worker
from tests.support.sockets import SocketClient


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
    """`start_server(port=None, **variables)` returns a Server that runs until the test ends."""
    return lambda **options: exit_stack.enter_context(run_server(**options))


@pytest.fixture
def start_worker(exit_stack):
    """`start_worker(**variables)` returns a worker process that runs until the test ends."""
    return lambda **variables: exit_stack.enter_context(run_worker(**variables))


@pytest.fixture
def connect_socket(exit_stack):
    """`connect_socket(server, user)` returns a SocketClient that is signed in as `user`."""

    def connect_user(server, user, **websocket_options):
        token, _ = Token.objects.get_or_create(user=user)
        client = SocketClient(**websocket_options)
        exit_stack.callback(client.close)
        client.connect(server.url, auth={"token": token.key})
        return client

    return connect_user
