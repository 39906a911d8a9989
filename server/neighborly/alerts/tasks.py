from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db.models import QuerySet
from django.utils import timezone

from neighborly.alerts.delivery import deliver_alert_by_mail, deliver_alert_by_push
from neighborly.alerts.models import NearbyAlert
from neighborly.alerts.reminders import deliver_reminder, list_pending_reminder_message_ids
from neighborly.alerts.scheduling import can_deliver_alert, claim_alert, schedule_alerts
from neighborly.notifications.mail import MAIL_TASK_OPTIONS
from neighborly.notifications.push import PUSH_TASK_OPTIONS
from neighborly.posts.models import Post

ALERT_RETENTION = timedelta(days=7)


@shared_task
def create_nearby_alerts(*, post_id: UUID) -> None:
    schedule_alerts(Post.objects.get(id=post_id))
    _enqueue_due_alerts(NearbyAlert.objects.filter(post_id=post_id))


@shared_task
def enqueue_deferred_alerts() -> None:
    """Enqueue the alerts that were deferred until the end of their recipients' quiet hours."""
    _enqueue_due_alerts(NearbyAlert.objects.all())


@shared_task
def send_nearby_alert(*, alert_id: int) -> None:
    alert = _find_alert(alert_id)
    # `sent_at` is already set if an earlier run of this task was interrupted after its claim.
    if alert and (alert.sent_at or claim_alert(alert)):
        # Each channel has its own task, so that each is retried without the other.
        send_nearby_alert_push.delay(alert_id=alert_id)
        send_nearby_alert_mail.delay(alert_id=alert_id)


@shared_task(**PUSH_TASK_OPTIONS)
def send_nearby_alert_push(*, alert_id: int) -> None:
    alert = _find_alert(alert_id)
    if alert and can_deliver_alert(alert):
        deliver_alert_by_push(alert)


@shared_task(**MAIL_TASK_OPTIONS)
def send_nearby_alert_mail(*, alert_id: int) -> None:
    alert = _find_alert(alert_id)
    if alert and can_deliver_alert(alert):
        deliver_alert_by_mail(alert)


@shared_task
def delete_expired_alerts() -> None:
    NearbyAlert.objects.filter(created_at__lt=timezone.now() - ALERT_RETENTION).delete()


@shared_task
def enqueue_unread_reminders() -> None:
    for message_id in list_pending_reminder_message_ids():
        send_unread_reminder.delay(message_id=message_id)


@shared_task
def send_unread_reminder(*, message_id: UUID) -> None:
    """A failure needs no retry: the next periodic scan enqueues the reminder again."""
    deliver_reminder(message_id)


def _enqueue_due_alerts(alerts: QuerySet[NearbyAlert]) -> None:
    due_alerts = alerts.filter(due_at__lte=timezone.now()).order_by("due_at", "id")
    for alert_id in due_alerts.values_list("id", flat=True):
        send_nearby_alert.delay(alert_id=alert_id)


def _find_alert(alert_id: int) -> NearbyAlert | None:
    return NearbyAlert.objects.select_related("user", "post__locality").filter(id=alert_id).first()
