"""Users who chat and post in the background, and who retry as the app does."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event
from typing import NamedTuple
from uuid import uuid4

import httpx
from socketio.exceptions import SocketIOError

from neighborly.posts.models import Post
from tests.factories.accounts import UserFactory
from tests.factories.chat import create_conversation
from tests.support.api import build_auth_headers, get_token_key
from tests.support.posts import build_post_body
from tests.support.sockets import SocketClient
from tests.support.waiting import WAIT_TIMEOUT_SECONDS, wait_until

# Enough authors that none reaches the open post limit.
AUTHOR_COUNT = 10
ROUND_INTERVAL_SECONDS = 0.05
OK = "ok"
CONNECTION_ERROR = "connection_error"


class Round(NamedTuple):
    """The outcomes of one attempt at each write: OK, CONNECTION_ERROR or an error code."""

    message: str
    post: str


SUCCESSFUL_ROUND = Round(OK, OK)


class Traffic:
    """Repeats each write with the same clientId until the server at `server_url` acknowledges."""

    def __init__(self, server_url):
        self.server_url = server_url
        self.rounds = []
        self._conversation = create_conversation()
        self._sender_token_key = get_token_key(self._conversation.helper)
        self._author_headers = [
            build_auth_headers(author) for author in UserFactory.create_batch(AUTHOR_COUNT)
        ]
        # In each list, every clientId but the last is acknowledged.
        self._client_ids = {"messages": [uuid4()], "posts": [uuid4()]}
        self._socket = None
        self._stop_event = Event()
        self._executor = ThreadPoolExecutor(max_workers=1)
        self._future = self._executor.submit(self._run_rounds)

    def wait_for_new_round(self):
        """Return the first round that starts after this call."""
        round_index = len(self.rounds) + 1
        wait_until(lambda: len(self.rounds) > round_index or self._future.done())
        if self._future.done():
            raise self._future.exception()
        return self.rounds[round_index]

    def wait_for_success(self):
        wait_until(lambda: self.wait_for_new_round() == SUCCESSFUL_ROUND)

    def stop_rounds(self):
        self._stop_event.set()
        self._executor.shutdown()

    def assert_acknowledged_writes_are_stored_once(self):
        self.stop_rounds()
        rows_by_kind = {
            "messages": self._conversation.messages.order_by("sequence_number"),
            "posts": Post.objects.order_by("created_at"),
        }
        for kind, rows in rows_by_kind.items():
            *acknowledged_ids, pending_id = self._client_ids[kind]
            stored_ids = [row.client_id for row in rows if row.client_id not in (None, pending_id)]
            assert stored_ids == acknowledged_ids, f"{kind}: {stored_ids} != {acknowledged_ids}"

    def _run_rounds(self):
        while not self._stop_event.is_set():
            self.rounds.append(Round(self._send_message(), self._publish_post()))
            time.sleep(ROUND_INTERVAL_SECONDS)
        self._close_socket()

    def _send_message(self):
        client_ids = self._client_ids["messages"]
        try:
            if self._socket is None:
                self._socket = SocketClient()
                self._socket.connect(self.server_url, auth={"token": self._sender_token_key})
            result = self._socket.send_text(self._conversation, clientId=str(client_ids[-1]))
        except SocketIOError:
            self._close_socket()
            return CONNECTION_ERROR

        if not result["ok"]:
            return result["error"]["code"]
        client_ids.append(uuid4())
        return OK

    def _publish_post(self):
        client_ids = self._client_ids["posts"]
        try:
            response = httpx.post(
                f"{self.server_url}/posts",
                json=build_post_body(clientId=str(client_ids[-1])),
                headers=self._author_headers[len(client_ids) % AUTHOR_COUNT],
                timeout=WAIT_TIMEOUT_SECONDS,
            )
        except (httpx.NetworkError, httpx.RemoteProtocolError):
            return CONNECTION_ERROR

        if not response.is_success:
            return response.json()["code"]
        client_ids.append(uuid4())
        return OK

    def _close_socket(self):
        if self._socket:
            self._socket.close()
            self._socket = None


@contextmanager
def run_traffic(server):
    """Yield a Traffic whose first writes have succeeded."""
    traffic = Traffic(server.url)
    try:
        traffic.wait_for_success()
        yield traffic
    finally:
        traffic.stop_rounds()
