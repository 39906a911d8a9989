import pytest
from django.db import connections

from tests.support.api import get_error, get_result_ids
from tests.support.network import find_free_port
from tests.support.posts import submit_post


@pytest.fixture
def database_outage():
    """Replace this thread's connection with one that points at a closed port."""
    working_connection = connections["default"]
    connections["default"] = working_connection.copy()
    connections["default"].settings_dict.update(HOST="127.0.0.1", PORT=find_free_port())
    yield
    connections["default"] = working_connection


def test_health_is_ok_with_both_dependencies(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


@pytest.mark.parametrize("dependency_name", ["database", "redis"])
def test_health_names_the_failing_dependency(anonymous_client, request, dependency_name):
    request.getfixturevalue(f"{dependency_name}_outage")

    response = anonymous_client.get("/health")

    assert get_error(response) == (503, "service_unavailable")
    assert response.json()["message"] == f"unavailable: {dependency_name}"


def test_database_outage_is_reported_as_unavailable(api_client, database_outage):
    assert get_error(api_client.get("/posts")) == (503, "service_unavailable")


def test_reading_works_without_redis(api_client, post, redis_outage):
    assert get_result_ids(api_client.get("/posts")) == [post.id]


def test_publishing_works_without_redis(api_client, run_on_commit, redis_outage):
    with run_on_commit():
        assert submit_post(api_client).status_code == 201
