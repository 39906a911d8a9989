import pytest

from neighborly.chat.tasks import send_message_push
from neighborly.notifications.push import PushGatewayError, send_push
from tests.factories.chat import read_up_to, send_text
from tests.support.chat import get_last_message
from tests.support.gateway import run_gateway
from tests.support.network import find_free_port
from tests.support.users import update_user
from tests.support.waiting import wait_until

PUSH_TOKEN = "ios:requester"


@pytest.fixture(autouse=True)
def gateway(settings, user):
    update_user(user, push_token=PUSH_TOKEN)
    with run_gateway() as gateway:
        settings.PUSH_SENDER = "neighborly.notifications.push_senders.GatewayPushSender"
        settings.PUSH_GATEWAY_URL = gateway.url
        yield gateway


@pytest.fixture
def worker(settings, gateway, start_worker):
    settings.CELERY_TASK_ALWAYS_EAGER = False
    return start_worker(PUSH_GATEWAY_URL=gateway.url)


def push_last_message(conversation):
    send_message_push(str(get_last_message(conversation).id))


def count_pushes(gateway, text):
    return [body["body"] for body in gateway.bodies].count(text)


def test_worker_delivers_a_message_sent_over_a_socket(
    conversation, other_user, gateway, worker, start_server, connect_socket
):
    client = connect_socket(start_server(PUSH_GATEWAY_URL=gateway.url), other_user)

    client.send_text(conversation, text="אני בדרך")

    wait_until(lambda: count_pushes(gateway, "אני בדרך"))
    assert gateway.bodies[-1] == {
        "token": PUSH_TOKEN,
        "title": other_user.display_name,
        "body": "אני בדרך",
        "badge": 2,
        "data": {"path": f"/conversations/{conversation.id}"},
    }


def test_worker_skips_a_message_that_is_read_at_once(
    conversation, user, other_user, gateway, worker
):
    send_text(conversation, other_user, "Worker is ready")
    wait_until(lambda: count_pushes(gateway, "Worker is ready"))

    read_up_to(send_text(conversation, other_user, "Read"), user)
    send_text(conversation, other_user, "Unread")

    wait_until(lambda: count_pushes(gateway, "Unread"))
    assert count_pushes(gateway, "Read") == 0


def test_worker_retries_a_refused_push(conversation, other_user, gateway, worker):
    gateway.status_code = 503
    send_text(conversation, other_user, "Retried")
    wait_until(lambda: count_pushes(gateway, "Retried"))

    gateway.status_code = 200

    assert wait_until(lambda: count_pushes(gateway, "Retried") >= 2)


def test_status_410_clears_the_push_token(conversation, user, gateway):
    gateway.status_code = 410

    push_last_message(conversation)

    user.refresh_from_db()
    assert user.push_token is None


def test_status_410_keeps_a_token_registered_during_the_push(user, gateway):
    gateway.status_code = 410
    user.refresh_from_db()
    update_user(user, push_token="ios:new")

    send_push(user=user, title="Title", body="Body", path="/", badge=0)

    user.refresh_from_db()
    assert user.push_token == "ios:new"


def test_push_is_sent_by_a_later_run_after_a_gateway_outage(conversation, settings, gateway):
    settings.PUSH_GATEWAY_URL = f"http://127.0.0.1:{find_free_port()}"
    with pytest.raises(PushGatewayError):
        push_last_message(conversation)

    settings.PUSH_GATEWAY_URL = gateway.url
    push_last_message(conversation)

    assert len(gateway.bodies) == 1


def test_unanswered_push_is_not_repeated(conversation, settings, monkeypatch, unresponsive_port):
    monkeypatch.setattr("neighborly.notifications.push_senders.GATEWAY_TIMEOUT_SECONDS", 1)
    settings.PUSH_GATEWAY_URL = f"http://127.0.0.1:{unresponsive_port}"

    push_last_message(conversation)

    assert get_last_message(conversation).is_push_sent


def test_nothing_is_sent_without_a_push_sender(conversation, settings, gateway):
    settings.PUSH_SENDER = None

    push_last_message(conversation)

    assert gateway.bodies == []
