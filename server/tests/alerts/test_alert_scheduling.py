from datetime import datetime, timedelta
from functools import partial

import pytest
from django.utils import timezone

from dev.recorder import push_recorder
from neighborly.alerts import tasks
from neighborly.alerts.models import NearbyAlert
from neighborly.alerts.scheduling import calculate_due_time, claim_alert, schedule_alerts
from neighborly.posts.models import Post, PostStatus
from tests.factories.accounts import BlockFactory
from tests.factories.alerts import create_subscriber
from tests.factories.posts import PostFactory
from tests.support.concurrency import THREAD_COUNT, run_concurrently

NIGHT = "2030-01-09T23:00:00+02:00"
NEXT_MORNING = "2030-01-10T07:00:00+02:00"


@pytest.fixture(autouse=True)
def subscriber():
    return create_subscriber()


@pytest.fixture
def deferred_post(post, time_machine):
    """A post whose alert was deferred at night, and has now become due."""
    time_machine.move_to(NIGHT)
    tasks.create_nearby_alerts(post_id=post.id)
    time_machine.move_to(NEXT_MORNING)
    return post


@pytest.fixture
def claimed_alert(post):
    """An alert whose task stopped before either channel had delivered it."""
    schedule_alerts(post)
    alert = NearbyAlert.objects.get()
    claim_alert(alert)
    return alert


def publish_posts(post_count):
    for post in PostFactory.create_batch(post_count):
        tasks.create_nearby_alerts(post_id=post.id)


def count_pushes():
    return len(push_recorder.list_records())


@pytest.mark.parametrize(
    ("now", "time_zone", "expected_time"),
    [
        ("2030-01-09T21:59+02:00", "Asia/Jerusalem", "2030-01-09T21:59+02:00"),
        ("2030-01-09T22:00+02:00", "Asia/Jerusalem", "2030-01-10T07:00+02:00"),
        ("2030-01-10T06:59+02:00", "Asia/Jerusalem", "2030-01-10T07:00+02:00"),
        ("2030-01-10T07:00+02:00", "Asia/Jerusalem", "2030-01-10T07:00+02:00"),
        ("2030-01-09T12:00+02:00", "America/New_York", "2030-01-09T07:00-05:00"),
        # Daylight saving time starts during this night.
        ("2030-03-09T23:00-05:00", "America/New_York", "2030-03-10T07:00-04:00"),
    ],
)
def test_due_time_avoids_the_local_quiet_hours(now, time_zone, expected_time):
    due_time = calculate_due_time(datetime.fromisoformat(now), time_zone)

    assert due_time == datetime.fromisoformat(expected_time)


def test_nothing_is_sent_during_quiet_hours(time_machine, mailoutbox):
    time_machine.move_to(NIGHT)

    publish_posts(1)
    tasks.enqueue_deferred_alerts()

    assert (count_pushes(), len(mailoutbox)) == (0, 0)


def test_quiet_hours_follow_the_time_zone_of_the_subscriber(subscriber):
    create_subscriber(user__time_zone="America/New_York")

    publish_posts(1)

    assert [push["token"] for push in push_recorder.list_records()] == [subscriber.push_token]


def test_alert_that_was_queued_until_quiet_hours_is_deferred(post, time_machine):
    schedule_alerts(post)
    time_machine.move_to(NIGHT)

    tasks.enqueue_deferred_alerts()

    assert count_pushes() == 0
    assert NearbyAlert.objects.get().due_at == datetime.fromisoformat(NEXT_MORNING)


def test_deferred_alert_is_sent_in_the_morning(deferred_post):
    tasks.enqueue_deferred_alerts()

    assert [push["body"] for push in push_recorder.list_records()] == [deferred_post.title]


def test_deferred_alert_is_skipped_if_the_post_was_closed(deferred_post):
    Post.objects.filter(id=deferred_post.id).update(status=PostStatus.CLOSED)

    tasks.enqueue_deferred_alerts()

    assert count_pushes() == 0


def test_deferred_alert_is_skipped_after_a_block(deferred_post, subscriber):
    BlockFactory(blocker=subscriber, blocked=deferred_post.author)

    tasks.enqueue_deferred_alerts()

    assert count_pushes() == 0


def test_skipped_alert_does_not_count_towards_the_daily_limit(deferred_post):
    Post.objects.filter(id=deferred_post.id).update(status=PostStatus.CLOSED)
    tasks.enqueue_deferred_alerts()

    publish_posts(5)

    assert count_pushes() == 5


def test_redelivered_task_sends_a_claimed_alert(claimed_alert, mailoutbox):
    tasks.send_nearby_alert(alert_id=claimed_alert.id)

    assert (count_pushes(), len(mailoutbox)) == (1, 1)


def test_retry_during_quiet_hours_sends_nothing(claimed_alert, time_machine, mailoutbox):
    time_machine.move_to(NIGHT)

    tasks.send_nearby_alert_push(alert_id=claimed_alert.id)
    tasks.send_nearby_alert_mail(alert_id=claimed_alert.id)

    assert (count_pushes(), len(mailoutbox)) == (0, 0)


def test_subscriber_gets_at_most_five_alerts_a_day(mailoutbox):
    publish_posts(6)

    assert (count_pushes(), len(mailoutbox)) == (5, 5)


def test_daily_limit_ends_after_24_hours(time_machine):
    publish_posts(5)
    time_machine.shift(timedelta(hours=24))

    publish_posts(1)

    assert count_pushes() == 6


@pytest.mark.django_db(transaction=True)
def test_daily_limit_holds_under_concurrent_tasks():
    for post in PostFactory.create_batch(THREAD_COUNT):
        schedule_alerts(post)

    results = run_concurrently([partial(claim_alert, alert) for alert in NearbyAlert.objects.all()])

    assert results.count(True) == 5


def test_cleanup_deletes_only_expired_alerts(subscriber, post):
    eight_days_ago = timezone.now() - timedelta(days=8)
    NearbyAlert.objects.create(user=subscriber, post=PostFactory(), created_at=eight_days_ago)
    recent_alert = NearbyAlert.objects.create(user=subscriber, post=post)

    tasks.delete_expired_alerts()

    assert NearbyAlert.objects.get() == recent_alert
