from functools import partial

import pytest

from neighborly.core.errors import RateLimitedError, ServiceUnavailableError
from neighborly.core.rate_limits import RateLimit, enforce_rate_limit
from tests.support.concurrency import THREAD_COUNT, count_instances, run_concurrently


def test_parallel_calls_do_not_exceed_the_limit():
    count_call = partial(enforce_rate_limit, RateLimit("example", "5/hour"), "key")

    results = run_concurrently([count_call] * THREAD_COUNT)

    assert count_instances(results, RateLimitedError) == THREAD_COUNT - 5


def test_window_rolls_with_the_oldest_call(clock):
    limit = RateLimit("example", "2/minute")
    for elapsed_seconds in (0, 40, 21):
        clock.shift(elapsed_seconds)
        enforce_rate_limit(limit, "key")

    with pytest.raises(RateLimitedError) as exception_info:
        enforce_rate_limit(limit, "key")

    assert exception_info.value.retry_after_seconds == 39


def test_limit_fails_open_by_default(redis_outage, caplog):
    enforce_rate_limit(RateLimit("example", "0/hour"), "key")

    assert "Rate limit example was not enforced" in caplog.text


def test_limit_can_fail_closed(redis_outage):
    with pytest.raises(ServiceUnavailableError):
        enforce_rate_limit(RateLimit("example", "5/hour", fails_closed=True), "key")
