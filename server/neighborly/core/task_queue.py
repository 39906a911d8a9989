import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError
from redis import RedisError

from neighborly.core.redis_client import apply_circuit_breaker

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: Task, *, countdown_seconds: int = 0, **kwargs: Any) -> None:
    """Enqueue `task(**kwargs)` after the commit. The task is dropped if Redis is down."""

    def enqueue_task() -> None:
        try:
            with apply_circuit_breaker():
                task.apply_async(kwargs=kwargs, countdown=countdown_seconds)
        except (OperationalError, RedisError):
            logger.error("Task %s was dropped: redis is unavailable", task.name)

    transaction.on_commit(enqueue_task, robust=True)
