from uuid import uuid4

import socketio

from neighborly.api.sockets.authentication import Credentials
from neighborly.api.sockets.handlers import dispatch_event
from tests.support.waiting import WAIT_TIMEOUT_SECONDS, wait_until


class SocketClient:
    """A real Socket.IO client that records the events it receives.

    The library runs each event's handler on its own thread, so the recorded order is arbitrary.
    """

    def __init__(self, **websocket_options):
        self._events = []
        self._client = socketio.Client(
            reconnection=False, handle_sigint=False, websocket_extra_options=websocket_options
        )
        self._client.on("*", self._record_event)
        self._client.on("connect_error", lambda data: self._record_event("connect_error", data))
        self._client.on("disconnect", lambda reason: self._record_event("disconnect", reason))

    def connect(self, url, auth):
        self._client.connect(
            url, auth=auth, transports=["websocket"], wait_timeout=WAIT_TIMEOUT_SECONDS
        )

    def close(self):
        self._client.disconnect()

    def emit_event(self, event, payload=None):
        self._client.emit(event, payload)

    def call_event(self, event, payload=None):
        """Emit `event` and return its acknowledgement, or raise DisconnectedError."""
        # The library's own call() waits out its whole timeout after a disconnection.
        results = []
        self._client.emit(event, payload, callback=lambda result=None: results.append(result))
        wait_until(lambda: results or self.list_payloads("disconnect"))
        if not results:
            raise socketio.exceptions.DisconnectedError(f"{event} was not acknowledged")
        return results[0]

    def send_text(self, conversation, **fields):
        return self.call_event("message:send", build_send_payload(conversation, **fields))

    def list_payloads(self, event):
        return [payload for name, payload in self._events if name == event]

    def wait_for_event(self, event):
        """Return the payload of the first `event` received."""
        return wait_until(lambda: self.list_payloads(event))[0]

    def _record_event(self, event, payload):
        self._events.append((event, payload))


def dispatch_as(user, event, payload):
    """Handle `event` in the test's own process. The token is read only during a Redis outage."""
    return dispatch_event(Credentials(user_id=user.id, token_key=""), event, payload)


def build_send_payload(conversation, **fields):
    defaults = {"conversationId": str(conversation.id), "clientId": str(uuid4()), "text": "Hello"}
    return defaults | fields


def build_receipt_payload(message):
    return {"conversationId": str(message.conversation_id), "upToMessageId": str(message.id)}


def get_error_code(acknowledgement):
    assert acknowledgement["ok"] is False, acknowledgement
    return acknowledgement["error"]["code"]
