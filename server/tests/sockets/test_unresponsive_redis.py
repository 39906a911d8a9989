import httpx
import pytest

from tests.factories.chat import create_conversation
from tests.support.api import build_auth_headers
from tests.support.chat import get_last_message

OFFER_COUNT = 20
# Less than the time that one Redis timeout for each conversation would add up to.
REQUEST_TIMEOUT_SECONDS = 18


@pytest.fixture
def server(start_server, unresponsive_port):
    address = f"127.0.0.1:{unresponsive_port}"
    return start_server(REDIS_URL=f"redis://{address}/0", PUSH_GATEWAY_URL=f"http://{address}")


def test_message_is_stored_and_acknowledged(conversation, user, server, connect_socket):
    acknowledgement = connect_socket(server, user).send_text(conversation)

    assert acknowledgement["message"]["id"] == str(get_last_message(conversation).id)


def test_status_change_with_many_offers_is_stored_and_answered(post, user, server):
    for _ in range(OFFER_COUNT):
        create_conversation(post)

    response = httpx.post(
        f"{server.url}/posts/{post.id}/close",
        headers=build_auth_headers(user),
        timeout=REQUEST_TIMEOUT_SECONDS,
    )

    assert response.status_code == 200
    assert post.conversations.filter(last_message_type="closed").count() == OFFER_COUNT
