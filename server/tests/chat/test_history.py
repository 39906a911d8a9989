from unittest.mock import ANY

import pytest

from tests.factories.chat import send_text
from tests.support.api import get_field_errors

LAST_SEQUENCE_NUMBER = 45


def fetch_messages(client, conversation, query=None):
    return client.get(f"/conversations/{conversation.id}/messages", query)


def test_status_event_has_no_text_and_no_client_id(conversation, other_user, api_client):
    assert fetch_messages(api_client, conversation).json() == {
        "results": [
            {
                "id": ANY,
                "conversationId": str(conversation.id),
                "senderId": str(other_user.id),
                "clientId": None,
                "sequenceNumber": 1,
                "messageType": "offered",
                "text": "",
                "createdAt": ANY,
                "deliveredAt": None,
                "readAt": None,
            }
        ],
        "hasMore": False,
    }


@pytest.mark.parametrize(
    ("query", "expected_numbers", "expected_has_more"),
    [
        ({}, range(26, 46), True),
        ({"beforeSequenceNumber": 1000}, range(26, 46), True),
        ({"beforeSequenceNumber": 22}, range(2, 22), True),
        ({"beforeSequenceNumber": 21}, range(1, 21), False),
        ({"beforeSequenceNumber": 6}, range(1, 6), False),
        ({"beforeSequenceNumber": 1}, [], False),
        ({"beforeSequenceNumber": 0}, [], False),
        ({"afterSequenceNumber": 0}, range(1, 21), True),
        ({"afterSequenceNumber": 24}, range(25, 45), True),
        ({"afterSequenceNumber": 25}, range(26, 46), False),
        ({"afterSequenceNumber": 45}, [], False),
    ],
    ids=str,
)
def test_page_is_ascending_and_has_more_follows_its_direction(
    conversation, user, api_client, query, expected_numbers, expected_has_more
):
    for _ in range(LAST_SEQUENCE_NUMBER - 1):
        send_text(conversation, user)

    page = fetch_messages(api_client, conversation, query).json()

    assert [message["sequenceNumber"] for message in page["results"]] == list(expected_numbers)
    assert page["hasMore"] is expected_has_more


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [
        ({"afterSequenceNumber": "x"}, "invalid"),
        ({"afterSequenceNumber": -1}, "min_value"),
        ({"afterSequenceNumber": 10**30}, "max_value"),
        ({"afterSequenceNumber": 1, "beforeSequenceNumber": 9}, "invalid"),
    ],
)
def test_invalid_sequence_number_is_refused(conversation, api_client, query, expected_code):
    response = fetch_messages(api_client, conversation, query)

    assert get_field_errors(response) == {"afterSequenceNumber": [expected_code]}


def test_fetching_messages_does_not_mark_them_read(conversation, api_client):
    fetch_messages(api_client, conversation)

    assert conversation.messages.get().read_at is None
