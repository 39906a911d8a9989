from functools import cache

from django.conf import settings
from redis import Redis


def get_redis_client() -> Redis:
    return _create_redis_client(settings.REDIS_URL)


@cache
def _create_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(redis_url, **settings.REDIS_OPTIONS)
