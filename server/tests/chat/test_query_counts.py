"""Each count holds for one row and for more than a page. HTTP counts include the token lookup."""

import pytest

from neighborly.chat.services.receipts import mark_all_delivered
from neighborly.core.pagination import PAGE_SIZE
from tests.factories.chat import create_conversation, send_text
from tests.support.chat import get_last_message
from tests.support.sockets import build_receipt_payload, build_send_payload, dispatch_as

# Inside the test's transaction, an atomic block creates and releases a savepoint.
SAVEPOINT_QUERY_COUNT = 2


@pytest.fixture(autouse=True, params=[1, PAGE_SIZE + 1])
def _create_rows(request, conversation, user, other_user):
    for _ in range(request.param):
        create_conversation(helper=user)
        send_text(conversation, other_user)


@pytest.mark.parametrize(
    ("suffix", "expected_count"),
    [("", 3), ("/unread-count", 2), ("/{id}", 2), ("/{id}/messages", 3)],
)
def test_http_query_count_is_constant(
    conversation, api_client, django_assert_num_queries, suffix, expected_count
):
    with django_assert_num_queries(expected_count):
        response = api_client.get("/conversations" + suffix.format(id=conversation.id))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("event", "expected_count"),
    [
        ("message:send", 4 + SAVEPOINT_QUERY_COUNT),
        ("message:delivered", 4 + SAVEPOINT_QUERY_COUNT),
        ("message:read", 6 + SAVEPOINT_QUERY_COUNT),
        ("typing", 1),
        ("presence:ping", 2),
    ],
)
def test_socket_event_query_count_is_constant(
    conversation, user, django_assert_num_queries, event, expected_count
):
    last_message = get_last_message(conversation)
    payload = build_send_payload(conversation) | build_receipt_payload(last_message)

    with django_assert_num_queries(expected_count):
        assert dispatch_as(user, event, payload)["ok"]


def test_connecting_with_nothing_undelivered_takes_one_query(user, django_assert_num_queries):
    mark_all_delivered(user.id)

    with django_assert_num_queries(1):
        mark_all_delivered(user.id)
