import pytest
import redis

from neighborly.core.redis_client import apply_circuit_breaker, get_redis_client


def get_ping_error_type():
    with pytest.raises(redis.RedisError) as exception_info, apply_circuit_breaker():
        get_redis_client().ping()
    return exception_info.type


@pytest.fixture
def unresponsive_redis(settings, monkeypatch, unresponsive_port):
    settings.REDIS_URL = f"redis://127.0.0.1:{unresponsive_port}/0"
    monkeypatch.setattr("neighborly.core.redis_client._circuit_close_time_by_url", {})


def test_call_after_a_timeout_is_skipped(unresponsive_redis):
    assert get_ping_error_type() is redis.TimeoutError
    assert get_ping_error_type() is redis.RedisError


def test_calls_resume_when_the_circuit_closes(unresponsive_redis, monkeypatch):
    monkeypatch.setattr("neighborly.core.redis_client.CIRCUIT_OPEN_SECONDS", 0)

    assert get_ping_error_type() is redis.TimeoutError
    assert get_ping_error_type() is redis.TimeoutError


def test_refused_connection_does_not_open_the_circuit(redis_outage):
    assert get_ping_error_type() is redis.ConnectionError
    assert get_ping_error_type() is redis.ConnectionError
