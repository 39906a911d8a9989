"""Decides whether and when a nearby alert is sent."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone

from neighborly.accounts.guards import lock_users
from neighborly.alerts.models import NearbyAlert
from neighborly.alerts.selectors import select_alert_recipients
from neighborly.posts.models import Post

QUIET_HOURS_START = time(22)
QUIET_HOURS_END = time(7)
MAX_ALERTS_PER_DAY = 5
INSERT_BATCH_SIZE = 1000


def calculate_due_time(now: datetime, time_zone: str) -> datetime:
    """Return `now`, or the end of the quiet hours that `now` falls within in `time_zone`."""
    local_now = now.astimezone(ZoneInfo(time_zone))
    end_time = datetime.combine(local_now.date(), QUIET_HOURS_END, tzinfo=local_now.tzinfo)
    if local_now.time() >= QUIET_HOURS_START:
        return end_time + timedelta(days=1)
    return max(now, end_time)


def schedule_alerts(post: Post) -> None:
    """Create an alert for each recipient who has none for `post` yet."""
    now = timezone.now()
    alerts = [
        NearbyAlert(post=post, user_id=user_id, due_at=calculate_due_time(now, time_zone))
        for user_id, time_zone in select_alert_recipients(post).values_list("id", "time_zone")
    ]
    NearbyAlert.objects.bulk_create(alerts, batch_size=INSERT_BATCH_SIZE, ignore_conflicts=True)


@transaction.atomic
def claim_alert(alert: NearbyAlert) -> bool:
    """Return whether the caller must send `alert` now. This is true at most once per alert."""
    # The lock keeps the daily count valid until the update.
    user = lock_users(alert.user_id)[alert.user_id]
    now = timezone.now()
    pending_alerts = NearbyAlert.objects.filter(id=alert.id, due_at__isnull=False)

    # The task may have waited in the queue until the quiet hours began.
    due_at = calculate_due_time(now, user.time_zone)
    if due_at > now:
        pending_alerts.update(due_at=due_at)
        return False

    recent_alerts = NearbyAlert.objects.filter(user=user, sent_at__gt=now - timedelta(days=1))
    if recent_alerts.count() >= MAX_ALERTS_PER_DAY or not _is_alert_relevant(alert):
        pending_alerts.update(due_at=None)
        return False

    return pending_alerts.update(due_at=None, sent_at=now) > 0


def can_deliver_alert(alert: NearbyAlert) -> bool:
    """Check a claimed alert again, because a retry can run long after the claim."""
    now = timezone.now()
    return calculate_due_time(now, alert.user.time_zone) == now and _is_alert_relevant(alert)


def _is_alert_relevant(alert: NearbyAlert) -> bool:
    """Return whether the post, the subscription and the blocks still allow `alert`."""
    return select_alert_recipients(alert.post).filter(id=alert.user_id).exists()
