import pytest

from neighborly.accounts.models import User
from neighborly.core.models import OutboxTask
from tests.support.tasks import trigger_outbox_retry
from tests.support.waiting import wait_until


@pytest.fixture
def send_pushed_text(conversation, user, other_user, server, connect_socket):
    """`send_pushed_text(text)` sends a message to a user who has a push token."""
    User.objects.filter(id=other_user.id).update(push_token="ios:recipient")
    socket = connect_socket(server, user)
    return lambda text: socket.send_text(conversation, text=text)


def wait_for_pushes(push_gateway, expected_texts):
    wait_until(lambda: [push["body"] for push in push_gateway.bodies] == expected_texts)


def test_writes_continue_while_the_worker_is_stopped_and_pushes_follow(
    server, start_worker, start_traffic, gateway_variables, push_gateway, send_pushed_text
):
    worker = start_worker(**gateway_variables)
    send_pushed_text("Before")
    wait_for_pushes(push_gateway, ["Before"])

    worker.terminate()
    wait_until(lambda: worker.poll() is not None)
    start_traffic(server).assert_acknowledged_writes_are_stored_once()
    send_pushed_text("During")
    start_worker(**gateway_variables)

    wait_for_pushes(push_gateway, ["Before", "During"])


def test_mail_of_a_worker_killed_mid_task_is_sent_once_by_the_next(
    http_client, start_worker, gateway_variables, smtp_server, report_body
):
    smtp_server.handler.remaining_hang_count = 1
    worker = start_worker(**gateway_variables)
    http_client.post("/reports", json=report_body)
    wait_until(lambda: smtp_server.handler.remaining_hang_count == 0)

    worker.kill()
    worker.wait()
    start_worker(**gateway_variables)
    trigger_outbox_retry()

    wait_until(lambda: not OutboxTask.objects.exists())
    assert len(smtp_server.handler.envelopes) == 1


def test_push_is_retried_after_a_database_outage(
    database_proxy, start_worker, gateway_variables, push_gateway, send_pushed_text
):
    database_proxy.cut_connections()
    start_worker(DATABASE_URL=database_proxy.url, **gateway_variables)

    send_pushed_text("Hello")
    wait_until(lambda: database_proxy.refused_connection_count)
    database_proxy.restore_connections()

    wait_for_pushes(push_gateway, ["Hello"])
