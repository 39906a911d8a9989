from django.conf import settings
from django.test import override_settings
from django.utils import timezone

from config import celery_app
from neighborly.core.models import OutboxTask


@override_settings(CELERY_TASK_ALWAYS_EAGER=False)
def trigger_outbox_retry():
    """Make every outbox task due, and publish the periodic retry to a worker, as beat does."""
    OutboxTask.objects.update(retry_at=timezone.now())
    celery_app.send_task(settings.CELERY_BEAT_SCHEDULE["retry-outbox-tasks"]["task"])
