import pytest


@pytest.fixture
def requester_socket(shared_server, connect_socket, user):
    return connect_socket(shared_server, user)


@pytest.fixture
def helper_socket(shared_server, connect_socket, other_user):
    return connect_socket(shared_server, other_user)
