"""A request id on every log record, and one access log line per request."""

import logging
import re
import time
import uuid
from collections.abc import Callable
from contextvars import ContextVar

from django.http import HttpRequest, HttpResponse

REQUEST_ID_HEADER = "X-Request-ID"
PHONE_OR_EMAIL_PATTERN = re.compile(r"\+\d{8,15}|[\w.+-]{1,64}@[\w-]+\.[\w.-]+")

logger = logging.getLogger("neighborly.access")
_request_id: ContextVar[str] = ContextVar("request_id", default="-")


class RequestIdFilter(logging.Filter):
    def filter(self, record: logging.LogRecord) -> bool:
        record.request_id = _request_id.get()
        return True


class RedactingFormatter(logging.Formatter):
    """Database and SMTP exceptions quote the phone number or email address that they refused."""

    def format(self, record: logging.LogRecord) -> str:
        return PHONE_OR_EMAIL_PATTERN.sub("[redacted]", super().format(record))


class RequestLoggingMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        request_id = uuid.uuid4().hex
        reset_token = _request_id.set(request_id)
        start_time = time.perf_counter()
        try:
            response = self.get_response(request)
            _log_response(request, response, duration_seconds=time.perf_counter() - start_time)
        finally:
            _request_id.reset(reset_token)
        response[REQUEST_ID_HEADER] = request_id
        return response


def _log_response(request: HttpRequest, response: HttpResponse, *, duration_seconds: float) -> None:
    # Log the route pattern: a path can hold a mail token, and a query string holds coordinates.
    route = f"/{request.resolver_match.route}" if request.resolver_match else "-"
    logger.info("%s %s %d %.3fs", request.method, route, response.status_code, duration_seconds)
