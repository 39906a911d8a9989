import json

import pytest

from neighborly.api.sockets.handlers import PING_LIMIT, RECEIPT_LIMIT, TYPING_LIMIT
from neighborly.chat.services.messages import MESSAGE_LIMIT
from neighborly.core.rate_limits import enforce_rate_limit
from tests.support.chat import get_last_message
from tests.support.sockets import build_receipt_payload, build_send_payload, get_error_code

CONVERSATION_EVENTS = ["message:send", "message:delivered", "message:read", "typing"]
MALFORMED_PAYLOADS = [
    None,
    7,
    "text",
    b"\xff",
    [],
    {},
    ("several", "arguments"),
    {"conversationId": None},
    {"conversationId": b"\xff"},
    {"conversationId": "\ud800"},
    {"conversationId": json.loads("[" * 100 + "]" * 100)},
]


@pytest.mark.parametrize("event", CONVERSATION_EVENTS)
def test_socket_keeps_working_after_malformed_payloads(conversation, helper_socket, event):
    for payload in MALFORMED_PAYLOADS:
        assert get_error_code(helper_socket.call_event(event, payload)) == "validation_failed"

    assert helper_socket.send_text(conversation)["ok"]


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("text", "", "blank"),
        ("text", " \u200f\n", "blank"),
        pytest.param("text", "a" * 2001, "max_length", id="2001_characters"),
        pytest.param("text", "a" * 200_000, "max_length", id="200000_characters"),
        ("text", "a\ud800", "surrogate_characters_not_allowed"),
        ("text", "a\x00", "null_characters_not_allowed"),
        ("text", ["a"], "invalid"),
        ("clientId", "1", "invalid"),
        ("clientId", None, "null"),
    ],
)
def test_invalid_message_names_the_field(
    conversation, helper_socket, field_name, value, expected_code
):
    acknowledgement = helper_socket.send_text(conversation, **{field_name: value})

    assert acknowledgement["error"]["fieldErrors"] == {field_name: [expected_code]}


def test_unknown_event_is_acknowledged_with_an_error(helper_socket):
    assert get_error_code(helper_socket.call_event("message:edit", {})) == "not_found"


@pytest.mark.parametrize("event", CONVERSATION_EVENTS)
def test_non_participant_gets_not_found(conversation, second_conversation, helper_socket, event):
    message = get_last_message(second_conversation)
    payload = build_send_payload(second_conversation) | build_receipt_payload(message)

    assert get_error_code(helper_socket.call_event(event, payload)) == "not_found"
    assert second_conversation.messages.get().delivered_at is None


@pytest.mark.parametrize(
    ("event", "limit"),
    [
        ("message:send", MESSAGE_LIMIT),
        ("message:delivered", RECEIPT_LIMIT),
        ("message:read", RECEIPT_LIMIT),
        ("typing", TYPING_LIMIT),
        ("presence:ping", PING_LIMIT),
    ],
)
def test_every_event_is_rate_limited(conversation, other_user, helper_socket, event, limit):
    message = get_last_message(conversation)
    payload = build_send_payload(conversation) | build_receipt_payload(message)
    for _ in range(limit.window.amount):
        enforce_rate_limit(limit, other_user.id)

    acknowledgement = helper_socket.call_event(event, payload)

    assert get_error_code(acknowledgement) == "rate_limited"
    assert 1 <= acknowledgement["error"]["retryAfterSeconds"] <= 60
