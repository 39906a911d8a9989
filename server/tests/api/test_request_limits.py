from io import BytesIO

import pytest

from neighborly.core.rate_limits import RateLimit
from tests.support.api import get_error

MAX_JSON_BYTES = 64 * 1024
MAX_WRITES_PER_MINUTE = 120


@pytest.fixture
def throttled_client(api_client, monkeypatch):
    monkeypatch.setattr("neighborly.api.throttling.WRITE_LIMIT", RateLimit("write", "1/hour"))
    api_client.patch("/me", {})
    return api_client


@pytest.mark.parametrize(
    ("body_size", "expected_status"), [(MAX_JSON_BYTES, 200), (MAX_JSON_BYTES + 1, 413)]
)
def test_json_body_is_limited_to_64_kib(api_client, body_size, expected_status):
    response = api_client.patch("/me", "{}".ljust(body_size), content_type="application/json")

    assert response.status_code == expected_status


@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=x"])
def test_oversized_body_is_refused_without_being_read(api_client, content_type):
    body_stream = BytesIO(b"the first bytes of a gigabyte")
    environ = {
        "CONTENT_TYPE": content_type,
        "CONTENT_LENGTH": str(2**30),
        "wsgi.input": body_stream,
    }

    response = api_client.generic("PUT", "/me/photo", **environ)

    assert get_error(response) == (413, "payload_too_large")
    assert body_stream.tell() == 0


def test_chunked_body_is_refused_instead_of_ignored(api_client):
    response = api_client.generic("PATCH", "/me", headers={"Transfer-Encoding": "chunked"})

    assert get_error(response) == (400, "validation_failed")


def test_writes_over_the_limit_are_refused(api_client, clock):
    for _ in range(MAX_WRITES_PER_MINUTE):
        assert api_client.patch("/me", {}).status_code == 200

    assert get_error(api_client.patch("/me", {})) == (429, "rate_limited")


def test_write_limit_does_not_affect_reads(throttled_client):
    assert throttled_client.get("/me").status_code == 200


def test_write_limit_does_not_affect_other_views(throttled_client):
    assert throttled_client.post("/auth/logout").status_code == 204


def test_write_limit_does_not_affect_other_users(throttled_client, other_client):
    assert other_client.patch("/me", {}).status_code == 200
