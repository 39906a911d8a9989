"""Rolling-window rate limits, counted atomically in Redis."""

import logging
import math
import time
from dataclasses import dataclass
from functools import cache, cached_property
from uuid import UUID

import limits
from django.conf import settings
from limits.storage import storage_from_string
from limits.strategies import MovingWindowRateLimiter
from redis import RedisError

from neighborly.core.errors import RateLimitedError, ServiceUnavailableError
from neighborly.core.redis_client import apply_circuit_breaker

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    """`rate` is in the notation of the `limits` package, such as "30/day".

    While Redis is down, a limit admits every call, or none if `fails_closed` is set.
    """

    name: str
    rate: str
    fails_closed: bool = False

    @cached_property
    def window(self) -> limits.RateLimitItem:
        return limits.parse(self.rate)


def enforce_rate_limit(limit: RateLimit, key: str | UUID) -> None:
    """Count one call for `key`, or raise RateLimitedError if its window is full."""
    _apply_rate_limit(limit, str(key), is_counted=True)


def check_rate_limit(limit: RateLimit, key: str | UUID) -> None:
    """Raise RateLimitedError if the window of `key` is full, without counting a call."""
    _apply_rate_limit(limit, str(key), is_counted=False)


def _apply_rate_limit(limit: RateLimit, key: str, *, is_counted: bool) -> None:
    limiter = _create_limiter(settings.REDIS_URL)
    admit_call = limiter.hit if is_counted else limiter.test
    try:
        with apply_circuit_breaker():
            if admit_call(limit.window, limit.name, key):
                return
            reset_time = limiter.get_window_stats(limit.window, limit.name, key).reset_time
    except RedisError as error:
        if limit.fails_closed:
            raise ServiceUnavailableError("redis is unavailable") from error
        logger.warning("Rate limit %s was not enforced: redis is unavailable", limit.name)
        return

    raise RateLimitedError(
        f"rate limit {limit.name} of {limit.rate} exceeded",
        retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
    )


@cache
def _create_limiter(redis_url: str) -> MovingWindowRateLimiter:
    return MovingWindowRateLimiter(storage_from_string(redis_url, **settings.REDIS_OPTIONS))
