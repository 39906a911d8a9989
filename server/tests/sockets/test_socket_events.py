import pytest

from tests.factories.chat import send_text
from tests.support.chat import fetch_conversation, get_rooms, read_single_event
from tests.support.sockets import build_receipt_payload, build_send_payload


def fetch_last_message(client, conversation):
    return client.get(f"/conversations/{conversation.id}/messages").json()["results"][-1]


def test_acknowledgement_and_events_carry_the_stored_message(
    conversation, requester_socket, helper_socket, api_client
):
    acknowledgement = helper_socket.send_text(conversation, text="צריך מברג Phillips קטן 🙂")

    stored_message = fetch_last_message(api_client, conversation)
    assert stored_message["text"] == "צריך מברג Phillips קטן 🙂"
    assert acknowledgement == {"ok": True, "message": stored_message}
    assert requester_socket.wait_for_event("message:new") == stored_message
    assert helper_socket.wait_for_event("message:new") == stored_message


def test_text_length_counts_code_points_after_trimming(conversation, helper_socket):
    text = "🙂" * 2000

    assert helper_socket.send_text(conversation, text=f" {text}\n")["message"]["text"] == text


def test_burst_of_messages_is_stored_in_order(conversation, helper_socket):
    texts = [f"Message {index}" for index in range(20)]

    for text in texts:
        helper_socket.emit_event("message:send", build_send_payload(conversation, text=text))
    helper_socket.call_event("presence:ping")

    messages = conversation.messages.filter(message_type="text").order_by("sequence_number")
    assert [message.text for message in messages] == texts


@pytest.mark.parametrize(
    ("event", "timestamp_field"), [("message:delivered", "deliveredAt"), ("message:read", "readAt")]
)
def test_receipt_reaches_the_sender(
    conversation, user, requester_socket, helper_socket, api_client, event, timestamp_field
):
    message = send_text(conversation, user)

    assert helper_socket.call_event(event, build_receipt_payload(message)) == {"ok": True}

    assert requester_socket.wait_for_event(event) == {
        "conversationId": str(conversation.id),
        "upToMessageId": str(message.id),
        "upToSequenceNumber": 2,
        timestamp_field: fetch_last_message(api_client, conversation)[timestamp_field],
    }


def test_connecting_delivers_pending_messages(
    conversation, user, other_user, helper_socket, shared_server, connect_socket
):
    message = send_text(conversation, other_user)

    connect_socket(shared_server, user)

    assert helper_socket.wait_for_event("message:delivered")["upToMessageId"] == str(message.id)


def test_typing_reaches_only_the_other_participant(
    conversation, user, other_user, requester_socket, helper_socket, event_subscriber
):
    payload = {"conversationId": str(conversation.id)}

    assert helper_socket.call_event("typing", payload) == {"ok": True}

    assert requester_socket.wait_for_event("typing") == {**payload, "userId": str(other_user.id)}
    assert read_single_event(event_subscriber, "typing").rooms == get_rooms(user)


def test_ping_returns_the_unread_count(conversation, requester_socket):
    assert requester_socket.call_event("presence:ping") == {"ok": True, "unreadCount": 1}


def test_ping_shows_the_user_as_online(conversation, helper_socket, api_client):
    helper_socket.call_event("presence:ping")

    assert fetch_conversation(api_client, conversation)["presence"] == "online"


def test_post_removal_reaches_an_open_conversation(post, conversation, helper_socket, api_client):
    api_client.delete(f"/posts/{post.id}")

    assert helper_socket.wait_for_event("post:removed") == {"postId": str(post.id)}
    assert helper_socket.wait_for_event("message:new")["messageType"] == "closed"


def test_message_reaches_every_socket_of_the_recipient_in_every_process(
    conversation, user, requester_socket, helper_socket, start_server, connect_socket
):
    second_socket = connect_socket(start_server(), user)

    message = helper_socket.send_text(conversation)["message"]

    assert requester_socket.wait_for_event("message:new") == message
    assert second_socket.wait_for_event("message:new") == message


def test_resend_to_a_new_process_returns_the_stored_message(
    conversation, user, requester_socket, other_client, start_server, connect_socket
):
    payload = build_send_payload(conversation)
    acknowledgement = requester_socket.call_event("message:send", payload)

    new_socket = connect_socket(start_server(), user)

    assert new_socket.call_event("message:send", payload) == acknowledgement
    assert fetch_conversation(other_client, conversation)["unreadCount"] == 1
