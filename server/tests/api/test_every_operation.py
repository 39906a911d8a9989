"""Rules that hold for each operation of the OpenAPI schema, present and future."""

import re
from uuid import uuid4

import pytest
from drf_spectacular.generators import EndpointEnumerator

from neighborly.core.rate_limits import RateLimit
from tests.support.api import get_error

PUBLIC_PATH_PREFIXES = (
    "/auth/request-code",
    "/auth/verify",
    "/capabilities",
    "/health",
    "/public/",
)
PRIVATE_OPERATIONS = [
    (method, path)
    for path, _, method, _ in EndpointEnumerator().get_api_endpoints()
    if not path.startswith(PUBLIC_PATH_PREFIXES)
]
PRIVATE_WRITES = [(method, path) for method, path in PRIVATE_OPERATIONS if method != "GET"]


def call_operation(client, method, path_template):
    return client.generic(method, re.sub(r"\{\w+\}", str(uuid4()), path_template))


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_operation_requires_a_token(anonymous_client, method, path):
    assert get_error(call_operation(anonymous_client, method, path)) == (401, "not_authenticated")


@pytest.mark.parametrize(("method", "path"), PRIVATE_WRITES)
def test_write_is_rate_limited(api_client, monkeypatch, method, path):
    monkeypatch.setattr("neighborly.api.throttling.WRITE_LIMIT", RateLimit("write", "0/minute"))

    assert get_error(call_operation(api_client, method, path)) == (429, "rate_limited")
