import time
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache

from django.conf import settings
from redis import Redis, RedisError

CIRCUIT_OPEN_SECONDS = 2

_circuit_close_time_by_url: dict[str, float] = {}


def get_redis_client() -> Redis:
    return _create_redis_client(settings.REDIS_URL)


@contextmanager
def apply_circuit_breaker() -> Iterator[None]:
    """After a Redis call times out, fail the following calls at once with RedisError.

    One request can make dozens of calls, and each would otherwise wait for its own timeout.
    """
    start_time = time.monotonic()
    if start_time < _circuit_close_time_by_url.get(settings.REDIS_URL, 0):
        raise RedisError("call skipped after a recent timeout")
    try:
        yield
    except Exception:
        end_time = time.monotonic()
        if end_time - start_time >= settings.REDIS_TIMEOUT_SECONDS:
            _circuit_close_time_by_url[settings.REDIS_URL] = end_time + CIRCUIT_OPEN_SECONDS
        raise


def is_redis_available() -> bool:
    try:
        with apply_circuit_breaker():
            get_redis_client().ping()
    except RedisError:
        return False
    return True


@cache
def _create_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(redis_url, **settings.REDIS_OPTIONS)
