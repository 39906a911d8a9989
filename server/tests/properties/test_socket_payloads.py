import pytest
from hypothesis import given
from hypothesis import strategies as st

from neighborly.api.sockets.authentication import authenticate_handshake
from neighborly.api.sockets.handlers import HANDLERS_BY_EVENT
from neighborly.core.errors import NotAuthenticatedError
from neighborly.core.redis_client import get_redis_client
from tests.support.chat import get_last_message
from tests.support.sockets import build_receipt_payload, build_send_payload, get_error_code

FIELD_NAMES = ["conversationId", "clientId", "text", "upToMessageId"]

# Unlike the default alphabet, this one has lone surrogates.
any_text = st.text(st.characters() | st.characters(categories=["Cs", "Cc", "Cf"]))
any_value = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.binary() | any_text,
    lambda values: st.lists(values) | st.dictionaries(any_text, values),
    max_leaves=10,
)
storable_text = st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=100)


@pytest.fixture
def call_event(shared_server, connect_socket, user):
    socket = connect_socket(shared_server, user)

    def call_without_rate_limit(event, payload):
        get_redis_client().flushdb()
        return socket.call_event(event, payload)

    return call_without_rate_limit


def assert_no_server_error(acknowledgement):
    if not acknowledgement["ok"]:
        assert get_error_code(acknowledgement) in ("validation_failed", "not_found")


@pytest.mark.parametrize("event", HANDLERS_BY_EVENT)
@given(payload=any_value)
def test_any_payload_is_acknowledged(call_event, event, payload):
    assert_no_server_error(call_event(event, payload))


@pytest.mark.parametrize("event", HANDLERS_BY_EVENT)
@given(field_name=st.sampled_from(FIELD_NAMES), value=any_value | st.uuids().map(str))
def test_any_value_in_a_valid_payload_is_acknowledged(
    conversation, call_event, event, field_name, value
):
    message = get_last_message(conversation)
    payload = build_send_payload(conversation) | build_receipt_payload(message)

    assert_no_server_error(call_event(event, payload | {field_name: value}))


@given(prefix=storable_text, suffix=storable_text)
def test_visible_text_is_stored_trimmed_and_otherwise_intact(
    conversation, call_event, prefix, suffix
):
    text = f"{prefix}א{suffix}"

    acknowledgement = call_event("message:send", build_send_payload(conversation, text=text))

    assert acknowledgement["message"]["text"] == text.strip()
    assert get_last_message(conversation).text == text.strip()


@given(auth=any_value | st.fixed_dictionaries({"token": any_value}))
def test_handshake_without_a_real_token_is_not_authenticated(api_client, auth):
    with pytest.raises(NotAuthenticatedError):
        authenticate_handshake(auth)
