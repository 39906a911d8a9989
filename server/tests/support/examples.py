from contextlib import contextmanager

from django.db import transaction

from neighborly.core.redis_client import get_redis_client


@contextmanager
def isolate_example():
    """Undo one generated example's rows and rate limit counts. Fixtures run only once per test."""
    get_redis_client().flushdb()
    with transaction.atomic():
        yield
        transaction.set_rollback(True)
