"""Size limits, through a real server: the test client bypasses uvicorn's buffering."""

import json
from contextlib import closing
from http.client import HTTPConnection

import pytest
from socketio.exceptions import DisconnectedError

from neighborly.api.sockets.server import MAX_FRAME_BYTES
from neighborly.chat.models import MESSAGE_MAX_LENGTH
from tests.support.waiting import WAIT_TIMEOUT_SECONDS

GIBIBYTE = 2**30


@pytest.mark.parametrize(
    ("method", "path", "content_type"),
    [
        ("POST", "/posts", "application/json"),
        ("PUT", "/me/photo", "multipart/form-data; boundary=x"),
        ("POST", "/admin/login/", "application/x-www-form-urlencoded"),
    ],
)
def test_oversized_body_is_refused_before_it_is_sent(shared_server, method, path, content_type):
    headers = {"Content-Type": content_type, "Content-Length": GIBIBYTE}

    with closing(HTTPConnection("127.0.0.1", shared_server.port, WAIT_TIMEOUT_SECONDS)) as client:
        client.request(method, path, headers=headers)
        response = client.getresponse()

        assert (response.status, json.load(response)["code"]) == (413, "payload_too_large")


def test_oversized_frame_closes_only_its_own_socket(
    conversation, user, other_user, shared_server, connect_socket
):
    socket = connect_socket(shared_server, user)
    other_socket = connect_socket(shared_server, other_user)

    with pytest.raises(DisconnectedError):
        socket.send_text(conversation, text="a" * MAX_FRAME_BYTES)

    assert other_socket.send_text(conversation)["ok"]


def test_longest_message_fits_in_a_frame(conversation, user, shared_server, connect_socket):
    text = "\N{COUCH AND LAMP}" * MESSAGE_MAX_LENGTH

    acknowledgement = connect_socket(shared_server, user).send_text(conversation, text=text)

    assert acknowledgement["message"]["text"] == text
