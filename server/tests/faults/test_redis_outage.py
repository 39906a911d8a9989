from contextlib import suppress

import pytest
from socketio.exceptions import SocketIOError

from neighborly.core.models import OutboxTask
from tests.support.api import get_error, get_result_ids
from tests.support.chat import get_last_message, list_message_types
from tests.support.sockets import build_receipt_payload
from tests.support.tasks import trigger_outbox_retry
from tests.support.traffic import SUCCESSFUL_ROUND
from tests.support.waiting import wait_until

# Keeps repeated typing events below their rate limit.
TYPING_INTERVAL_SECONDS = 0.6


def wait_for_relayed_typing(conversation, sender_socket, recipient_socket):
    initial_count = len(recipient_socket.list_payloads("typing"))

    def is_typing_relayed():
        sender_socket.call_event("typing", {"conversationId": str(conversation.id)})
        return len(recipient_socket.list_payloads("typing")) > initial_count

    wait_until(is_typing_relayed, interval_seconds=TYPING_INTERVAL_SECONDS)


def test_writes_continue_and_none_is_lost(server, redis_proxy, start_outage, start_traffic):
    traffic = start_traffic(server)

    start_outage(redis_proxy)
    assert traffic.wait_for_new_round() == SUCCESSFUL_ROUND
    redis_proxy.restore_connections()

    assert traffic.wait_for_new_round() == SUCCESSFUL_ROUND
    traffic.assert_acknowledged_writes_are_stored_once()


def test_reads_continue(post, conversation, http_client, redis_proxy):
    redis_proxy.cut_connections()

    history_response = http_client.get(f"/conversations/{conversation.id}/messages")
    assert get_result_ids(history_response) == [get_last_message(conversation).id]
    assert get_result_ids(http_client.get("/conversations")) == [conversation.id]
    assert get_result_ids(http_client.get("/posts")) == [post.id]
    assert post.title in http_client.get(f"/p/{post.public_slug}").text


def test_health_check_names_redis_until_it_returns(http_client, redis_proxy):
    redis_proxy.freeze_connections()
    response = http_client.get("/health")
    redis_proxy.restore_connections()

    assert get_error(response) == (503, "service_unavailable")
    assert "redis" in response.json()["message"]
    wait_until(lambda: http_client.get("/health").is_success)


def test_events_resume_on_open_sockets(
    conversation, user, other_user, server, redis_proxy, start_outage, connect_socket
):
    sender_socket = connect_socket(server, user)
    recipient_socket = connect_socket(server, other_user)
    start_outage(redis_proxy)
    sender_socket.send_text(conversation)

    redis_proxy.restore_connections()
    wait_for_relayed_typing(conversation, sender_socket, recipient_socket)
    message = sender_socket.send_text(conversation)["message"]

    wait_until(lambda: message in recipient_socket.list_payloads("message:new"))


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/me")])
def test_revoked_socket_cannot_act_and_is_closed(
    conversation, user, server, http_client, redis_proxy, connect_socket, method, path
):
    offer_message = get_last_message(conversation)
    socket = connect_socket(server, user)
    redis_proxy.cut_connections()

    assert http_client.request(method, path).status_code == 204
    # The periodic token check may have closed the socket already.
    with suppress(SocketIOError):
        socket.send_text(conversation)
        socket.call_event("message:read", build_receipt_payload(offer_message))

    assert socket.wait_for_event("disconnect") == "server disconnect"
    assert "text" not in list_message_types(conversation)
    assert conversation.messages.get(id=offer_message.id).read_at is None


def test_report_filed_during_the_outage_is_mailed_afterwards(
    http_client, redis_proxy, start_worker, gateway_variables, smtp_server, report_body
):
    envelopes = smtp_server.handler.envelopes
    start_worker(REDIS_URL=redis_proxy.url, **gateway_variables)
    # This mail shows that the worker is connected, so that it too has to recover.
    http_client.put("/me/email", json={"email": "dana@example.org"})
    trigger_outbox_retry()
    wait_until(lambda: not OutboxTask.objects.exists())

    redis_proxy.cut_connections()
    assert http_client.post("/reports", json=report_body).status_code == 201
    redis_proxy.restore_connections()
    trigger_outbox_retry()

    wait_until(lambda: envelopes[-1].rcpt_tos == ["moderator@example.org"])
