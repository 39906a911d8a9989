# ruff: noqa: N802 (aiosmtpd names its hooks after the SMTP commands)
"""An SMTP server on loopback that records the mail it accepts."""

import asyncio
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from tests.support.network import find_free_port
from tests.support.waiting import WAIT_TIMEOUT_SECONDS


class RecordingSmtpHandler:
    def __init__(self):
        self.envelopes = []
        self.remaining_failure_count = 0
        self.remaining_hang_count = 0
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):
        if self.remaining_hang_count:
            self.remaining_hang_count -= 1
            # aiosmtpd cancels this wait when the client disconnects.
            await asyncio.Event().wait()
        if self.remaining_failure_count:
            self.remaining_failure_count -= 1
            return f"451 Mailbox {envelope.rcpt_tos[0]} is busy"
        self.envelopes.append(envelope)
        return "250 OK"


@contextmanager
def run_smtp_server():
    """Yield aiosmtpd's controller, which has `hostname`, `port` and `handler`."""
    controller = Controller(
        RecordingSmtpHandler(),
        hostname="127.0.0.1",
        port=find_free_port(),
        ready_timeout=WAIT_TIMEOUT_SECONDS,
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
