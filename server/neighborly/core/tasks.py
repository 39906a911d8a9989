"""A transactional outbox, for tasks that must outlast an outage of Redis or of the worker."""

import logging
from datetime import timedelta
from typing import Any

from celery import Task, shared_task, signature
from celery.canvas import Signature
from django.utils import timezone
from kombu.utils import json

from neighborly.core.models import OutboxTask
from neighborly.core.task_queue import publish_on_commit

FIRST_RETRY_DELAY = timedelta(minutes=1)
# The delay doubles each time, so the retries span 17 hours.
MAX_RETRY_COUNT = 10

logger = logging.getLogger(__name__)


def enqueue_durably(task: Task, **kwargs: Any) -> None:
    """Store `task(**kwargs)` in the caller's transaction, and enqueue it until it succeeds.

    It can run more than once, so it must be idempotent.
    """
    outbox_task = OutboxTask.objects.create(
        name=task.name,
        encoded_kwargs=json.dumps(kwargs),
        retry_at=timezone.now() + FIRST_RETRY_DELAY,
    )
    publish_on_commit(_build_signature(outbox_task))


@shared_task
def retry_outbox_tasks() -> None:
    for outbox_task in OutboxTask.objects.filter(retry_at__lte=timezone.now()).order_by("id"):
        if outbox_task.retry_count >= MAX_RETRY_COUNT:
            logger.error("Task %s was dropped after %d retries", outbox_task, MAX_RETRY_COUNT)
            outbox_task.delete()
        else:
            _retry_outbox_task(outbox_task)


@shared_task
def delete_outbox_task(*, outbox_task_id: int) -> None:
    OutboxTask.objects.filter(id=outbox_task_id).delete()


def _retry_outbox_task(outbox_task: OutboxTask) -> None:
    _build_signature(outbox_task).delay()
    retry_count = outbox_task.retry_count + 1
    # Unlike save(), update() cannot recreate the row of a task that has just succeeded.
    OutboxTask.objects.filter(id=outbox_task.id).update(
        retry_count=retry_count, retry_at=timezone.now() + FIRST_RETRY_DELAY * 2**retry_count
    )


def _build_signature(outbox_task: OutboxTask) -> Signature:
    return signature(
        outbox_task.name,
        kwargs=json.loads(outbox_task.encoded_kwargs),
        link=delete_outbox_task.si(outbox_task_id=outbox_task.id),
    )
