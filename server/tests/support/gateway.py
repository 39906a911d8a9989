"""An HTTP gateway on loopback that records its requests."""

import json
from contextlib import contextmanager
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlsplit

SHUTDOWN_POLL_SECONDS = 0.01


class RecordingHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self._record_and_respond(self.server.queries, dict(parse_qsl(urlsplit(self.path).query)))

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self._record_and_respond(self.server.bodies, json.loads(body))

    def _record_and_respond(self, records, record):
        # Read the status first: a test may change it as soon as it sees the record.
        self.send_response_only(self.server.status_code)
        records.append(record)
        self.end_headers()


class RecordingGateway(HTTPServer):
    """Answers `status_code`, and records GET `queries` and JSON POST `bodies`."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RecordingHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.status_code = HTTPStatus.ACCEPTED
        self.queries = []
        self.bodies = []


@contextmanager
def run_gateway():
    with RecordingGateway() as gateway:
        Thread(target=gateway.serve_forever, args=[SHUTDOWN_POLL_SECONDS]).start()
        try:
            yield gateway
        finally:
            gateway.shutdown()
