from neighborly.accounts.tasks import delete_expired_codes
from neighborly.alerts.tasks import (
    delete_expired_alerts,
    enqueue_deferred_alerts,
    enqueue_unread_reminders,
)
from neighborly.core.tasks import retry_outbox_tasks
from neighborly.notifications.tasks import delete_expired_sent_mails

PERIODIC_TASKS = [
    delete_expired_alerts,
    delete_expired_codes,
    delete_expired_sent_mails,
    enqueue_deferred_alerts,
    enqueue_unread_reminders,
    retry_outbox_tasks,
]


def test_beat_schedules_each_periodic_task_by_its_registered_name(settings):
    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_names == {task.name for task in PERIODIC_TASKS}
