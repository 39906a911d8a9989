import pytest

from neighborly.chat.selectors import get_unread_count
from neighborly.chat.services.receipts import mark_all_delivered
from neighborly.core.errors import NotFoundError
from tests.factories.chat import create_conversation, deliver_up_to, read_up_to, send_text
from tests.support.chat import fetch_conversation, get_last_message, get_rooms


@pytest.fixture
def messages(conversation, user):
    """Three messages to `other_user`, with the sequence numbers 2, 3 and 4."""
    return [send_text(conversation, user) for _ in range(3)]


def list_marked_sequence_numbers(conversation, timestamp_field):
    messages = conversation.messages.exclude(**{timestamp_field: None})
    return sorted(message.sequence_number for message in messages)


def test_delivery_marks_received_messages_up_to_the_given_one(conversation, messages, other_user):
    deliver_up_to(messages[1], other_user)

    assert list_marked_sequence_numbers(conversation, "delivered_at") == [2, 3]


def test_delivery_leaves_messages_unread(conversation, messages, other_user):
    deliver_up_to(messages[2], other_user)

    assert list_marked_sequence_numbers(conversation, "read_at") == []
    assert get_unread_count(other_user.id) == 3


def test_reading_marks_received_messages_up_to_the_given_one(conversation, messages, other_user):
    read_up_to(messages[1], other_user)

    assert list_marked_sequence_numbers(conversation, "read_at") == [2, 3]
    assert get_unread_count(other_user.id) == 1


def test_reading_implies_delivery(conversation, messages, other_user):
    read_up_to(messages[1], other_user)

    assert list_marked_sequence_numbers(conversation, "delivered_at") == [2, 3]


def test_reading_keeps_an_earlier_delivery_time(conversation, messages, other_user):
    deliver_up_to(messages[2], other_user)
    read_up_to(messages[2], other_user)

    message = get_last_message(conversation)
    assert message.delivered_at < message.read_at


def test_sender_cannot_mark_own_messages_read(conversation, messages, user):
    read_up_to(messages[2], user)

    assert list_marked_sequence_numbers(conversation, "read_at") == [1]


def test_conversation_shows_the_watermarks_of_the_other_participant(
    conversation, messages, other_user, api_client
):
    deliver_up_to(messages[2], other_user)
    read_up_to(messages[0], other_user)

    body = fetch_conversation(api_client, conversation)
    assert (body["lastDeliveredSequenceNumber"], body["lastReadSequenceNumber"]) == (4, 2)


def test_watermarks_never_go_back(conversation, messages, other_user, api_client):
    read_up_to(messages[2], other_user)
    read_up_to(messages[0], other_user)

    body = fetch_conversation(api_client, conversation)
    assert (body["lastDeliveredSequenceNumber"], body["lastReadSequenceNumber"]) == (4, 4)


@pytest.mark.parametrize("send_receipt", [deliver_up_to, read_up_to])
def test_repeated_receipt_is_emitted_once_to_the_sender(
    messages, user, other_user, event_subscriber, run_on_commit, send_receipt
):
    with run_on_commit():
        send_receipt(messages[1], other_user)
        send_receipt(messages[1], other_user)

    assert [event.rooms for event in event_subscriber.read_events()] == [get_rooms(user)]


@pytest.mark.parametrize("send_receipt", [deliver_up_to, read_up_to])
def test_message_of_another_conversation_is_not_found(
    conversation, second_conversation, user, send_receipt
):
    message = get_last_message(second_conversation)
    message.conversation = conversation

    with pytest.raises(NotFoundError):
        send_receipt(message, user)


def test_mark_all_delivered_covers_only_what_the_user_received(conversation, messages, user):
    own_offer = create_conversation(helper=user)
    send_text(own_offer, own_offer.requester)

    mark_all_delivered(user.id)

    assert list_marked_sequence_numbers(conversation, "delivered_at") == [1]
    assert list_marked_sequence_numbers(own_offer, "delivered_at") == [2]


def test_mark_all_delivered_stops_after_the_newest_conversations(conversation, user, monkeypatch):
    monkeypatch.setattr("neighborly.chat.services.receipts.MAX_CONVERSATIONS_PER_CONNECT", 1)
    newer_conversation = create_conversation(post=conversation.post)

    mark_all_delivered(user.id)

    assert list_marked_sequence_numbers(newer_conversation, "delivered_at") == [1]
    assert list_marked_sequence_numbers(conversation, "delivered_at") == []
