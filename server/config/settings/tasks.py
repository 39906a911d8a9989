"""Celery."""

from datetime import timedelta

from config.settings.storage import REDIS_OPTIONS, REDIS_URL

# The tasks of a killed worker are redelivered after this time. It must exceed the longest
# retry delay, which Celery caps at 10 minutes.
_VISIBILITY_TIMEOUT_SECONDS = 15 * 60

CELERY_BROKER_URL = REDIS_URL
# With Celery's defaults, publishing a task blocks a request for 40 s on an unresponsive Redis.
CELERY_BROKER_TRANSPORT_OPTIONS = {
    **REDIS_OPTIONS,
    "max_retries": 0,
    "visibility_timeout": _VISIBILITY_TIMEOUT_SECONDS,
}
CELERY_TASK_PUBLISH_RETRY = False
# A worker keeps reconnecting for as long as Redis is down.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
# Every task is idempotent, so an interrupted one runs again.
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

CELERY_BEAT_SCHEDULE = {
    "retry-outbox-tasks": {
        "task": "neighborly.core.tasks.retry_outbox_tasks",
        "schedule": timedelta(minutes=1),
    },
    "delete-expired-codes": {
        "task": "neighborly.accounts.tasks.delete_expired_codes",
        "schedule": timedelta(minutes=10),
    },
    "enqueue-deferred-alerts": {
        "task": "neighborly.alerts.tasks.enqueue_deferred_alerts",
        "schedule": timedelta(minutes=5),
    },
    "enqueue-unread-reminders": {
        "task": "neighborly.alerts.tasks.enqueue_unread_reminders",
        "schedule": timedelta(minutes=1),
    },
    "delete-expired-alerts": {
        "task": "neighborly.alerts.tasks.delete_expired_alerts",
        "schedule": timedelta(hours=1),
    },
    "delete-expired-sent-mails": {
        "task": "neighborly.notifications.tasks.delete_expired_sent_mails",
        "schedule": timedelta(hours=1),
    },
}
