from typing import Any

from celery import Task
from django.db import transaction


def enqueue_on_commit(task: Task, *, countdown_seconds: int | None = None, **kwargs: Any) -> None:
    """Enqueue `task(**kwargs)` after the commit. A broker failure is logged, not raised."""

    def enqueue_task() -> None:
        task.apply_async(kwargs=kwargs, countdown=countdown_seconds)

    transaction.on_commit(enqueue_task, robust=True)
