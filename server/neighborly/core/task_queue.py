import logging
from typing import Any, TypedDict

from celery import Task
from celery.canvas import Signature
from django.db import transaction
from kombu.exceptions import OperationalError
from redis import RedisError

from neighborly.core.redis_client import apply_circuit_breaker

logger = logging.getLogger(__name__)


class RetryOptions(TypedDict):
    autoretry_for: tuple[type[Exception], ...]
    retry_backoff: int
    max_retries: int


def enqueue_on_commit(task: Task, *, countdown_seconds: int = 0, **kwargs: Any) -> None:
    """Enqueue `task(**kwargs)`. Unlike with `enqueue_durably`, it is lost if Redis is down."""
    publish_on_commit(task.signature(kwargs=kwargs, countdown=countdown_seconds))


def publish_on_commit(signature: Signature) -> None:
    """A Redis outage is only logged, because the caller's write has already been committed."""

    def publish_task() -> None:
        try:
            with apply_circuit_breaker():
                signature.delay()
        except (OperationalError, RedisError):
            logger.error("Task %s was not enqueued: redis is unavailable", signature.task)

    transaction.on_commit(publish_task, robust=True)
