import logging

import pytest

from neighborly.core.request_logging import RedactingFormatter, RequestIdFilter


@pytest.fixture(autouse=True)
def _capture_request_ids(caplog):
    with caplog.filtering(RequestIdFilter()):
        yield


def test_log_record_has_the_id_of_its_request(api_client, caplog):
    request_ids = [api_client.get("/me")["X-Request-ID"] for _ in range(2)]

    assert [record.request_id for record in caplog.records] == request_ids
    assert len(set(request_ids)) == 2


def test_access_log_has_the_route_without_ids_or_coordinates(api_client, post, caplog):
    api_client.get(f"/posts/{post.id}", {"lat": 32.123, "lng": 34.456})

    assert caplog.messages[0].startswith("GET /posts/<uuid:post_id> 200 ")
    assert "32.123" not in caplog.text


@pytest.mark.parametrize(
    ("message", "expected_message"),
    [
        ("Duplicate entry '+972502345678'", "Duplicate entry '[redacted]'"),
        ("550 <noa.levi+help@example.org> unknown", "550 <[redacted]> unknown"),
    ],
)
def test_exception_text_is_redacted(message, expected_message):
    record = logging.makeLogRecord({"exc_info": (RuntimeError, RuntimeError(message), None)})

    assert RedactingFormatter().format(record).strip() == f"RuntimeError: {expected_message}"
