from rest_framework.authtoken.models import Token

from neighborly.core.events import disconnect_user
from neighborly.moderation.services.decisions import suspend_user
from tests.factories.accounts import UserFactory

SERVER_DISCONNECT = "server disconnect"


def test_revocation_closes_the_sockets_of_a_user_in_every_process(
    user, requester_socket, start_server, connect_socket
):
    second_socket = connect_socket(start_server(), user)

    disconnect_user(user.id)

    assert requester_socket.wait_for_event("disconnect") == SERVER_DISCONNECT
    assert second_socket.wait_for_event("disconnect") == SERVER_DISCONNECT


def test_sign_out_closes_only_the_socket_of_that_user(requester_socket, helper_socket, api_client):
    api_client.post("/auth/logout")

    assert requester_socket.wait_for_event("disconnect") == SERVER_DISCONNECT
    assert helper_socket.call_event("presence:ping")["ok"]


def test_account_deletion_closes_the_socket(requester_socket, api_client):
    api_client.delete("/me")

    assert requester_socket.wait_for_event("disconnect") == SERVER_DISCONNECT


def test_suspension_closes_the_socket(user, requester_socket):
    suspend_user(user, UserFactory(is_staff=True))

    assert requester_socket.wait_for_event("disconnect") == SERVER_DISCONNECT


def test_token_check_closes_a_socket_whose_revocation_was_lost(
    requester_socket, helper_socket, api_client, redis_outage
):
    api_client.post("/auth/logout")

    assert requester_socket.wait_for_event("disconnect") == SERVER_DISCONNECT
    assert helper_socket.call_event("presence:ping")["ok"]


def test_events_with_reserved_names_do_not_change_the_credentials(
    conversation, other_user, requester_socket
):
    other_token = Token.objects.create(user=other_user)

    requester_socket.call_event("disconnect", "reason")
    requester_socket.call_event("connect", ({}, {"token": other_token.key}))

    assert requester_socket.call_event("presence:ping") == {"ok": True, "unreadCount": 1}
