from datetime import timedelta

import pytest
from celery import shared_task
from django.db import transaction

from neighborly.alerts.models import NearbyAlert
from neighborly.core.models import OutboxTask
from neighborly.core.tasks import (
    FIRST_RETRY_DELAY,
    MAX_RETRY_COUNT,
    enqueue_durably,
    retry_outbox_tasks,
)
from tests.factories.alerts import AlertSubscriptionFactory
from tests.support.posts import submit_post

recorded_calls = []


@shared_task
def record_call(*, should_fail=False, **kwargs):
    recorded_calls.append(kwargs)
    if should_fail:
        raise RuntimeError("should_fail is set")


@pytest.fixture(autouse=True)
def _clear_recorded_calls():
    recorded_calls.clear()


@pytest.fixture
def retry_after(clock):
    def shift_and_retry(delay):
        clock.shift(delay)
        retry_outbox_tasks()

    return shift_and_retry


def test_successful_task_is_not_retried(user, run_on_commit, retry_after):
    with run_on_commit():
        enqueue_durably(record_call, user_id=user.id)

    retry_after(FIRST_RETRY_DELAY)

    assert recorded_calls == [{"user_id": user.id}]


def test_task_of_a_rolled_back_write_never_runs(retry_after):
    with transaction.atomic():
        enqueue_durably(record_call)
        transaction.set_rollback(True)

    retry_after(FIRST_RETRY_DELAY)

    assert recorded_calls == []


def test_retry_delay_doubles(retry_after):
    enqueue_durably(record_call, should_fail=True)

    call_counts = []
    for _ in range(7):
        retry_after(FIRST_RETRY_DELAY)
        call_counts.append(len(recorded_calls))

    assert call_counts == [1, 1, 2, 2, 2, 2, 3]


def test_failing_task_is_dropped_after_the_last_retry(retry_after):
    enqueue_durably(record_call, should_fail=True)

    for _ in range(MAX_RETRY_COUNT + 1):
        retry_after(timedelta(days=1))

    assert len(recorded_calls) == MAX_RETRY_COUNT
    assert not OutboxTask.objects.exists()


def test_confirmation_mail_that_was_never_enqueued_is_sent(api_client, retry_after, mailoutbox):
    api_client.put("/me/email", {"email": "dana@example.org"})

    retry_after(FIRST_RETRY_DELAY)

    assert [mail.to for mail in mailoutbox] == [["dana@example.org"]]


def test_nearby_alert_that_was_never_enqueued_is_created(api_client, retry_after):
    subscription = AlertSubscriptionFactory()
    submit_post(api_client)

    retry_after(FIRST_RETRY_DELAY)

    assert NearbyAlert.objects.get().user == subscription.user
