"""Values that Schemathesis does not generate, in every body field and query parameter."""

import pytest
import yaml

from config.environment import BASE_DIR

JSON_VALUES = [
    r'"Lone \ud800"',
    r'"Null \u0000"',
    "1e999",
    "9" * 400,
    "9" * 5000,
    "[[{}]]",
    '{"lat": 1e999, "lng": "nan"}',
    r'{"\ud800": 0}',
]
QUERY_VALUES = [
    "%00",
    "%ED%A0%80",
    "%FF",
    "nan",
    "1e999",
    "9" * 400,
    "%25_%5C",
    # The cursors of the years 1970 and 9999.
    f"0-{'0' * 32}",
    f"253402300799999999-{'f' * 32}",
]
ACCEPTABLE_STATUSES = (200, 400)

document = yaml.safe_load((BASE_DIR / "openapi.yaml").read_bytes())
operations = [
    (method, path, operation)
    for path, operations_by_method in document["paths"].items()
    for method, operation in operations_by_method.items()
]


def list_body_fields(operation):
    content = operation.get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return []
    schema_name = content["application/json"]["schema"]["$ref"].rpartition("/")[-1]
    return list(document["components"]["schemas"][schema_name]["properties"])


def list_query_parameters(operation):
    parameters = operation.get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


def list_inputs(list_names):
    return [
        (method, path, name)
        for method, path, operation in operations
        for name in list_names(operation)
    ]


@pytest.fixture
def build_url(post, conversation, user):
    return lambda path: path.format(postId=post.id, conversationId=conversation.id, userId=user.id)


@pytest.mark.parametrize(("method", "path", "name"), list_inputs(list_body_fields))
def test_body_field_causes_no_server_error(api_client, build_url, method, path, name):
    for value in JSON_VALUES:
        body = f'{{"{name}": {value}}}'
        response = api_client.generic(method, build_url(path), body, "application/json")

        assert response.status_code in ACCEPTABLE_STATUSES, body


@pytest.mark.parametrize(("method", "path", "name"), list_inputs(list_query_parameters))
def test_query_parameter_causes_no_server_error(api_client, build_url, method, path, name):
    for value in QUERY_VALUES:
        response = api_client.generic(method, f"{build_url(path)}?{name}={value}")

        assert response.status_code in ACCEPTABLE_STATUSES, value
