from django.db import transaction

from neighborly.core.events import emit_event_on_commit, get_user_room
from tests.support.events import EmittedEvent


def test_event_is_emitted_only_after_the_commit(user, run_on_commit, event_subscriber):
    with run_on_commit():
        emit_event_on_commit("example", {"value": 1}, user_ids=[user.id])
        assert event_subscriber.read_events() == []

    expected_event = EmittedEvent("example", {"value": 1}, {get_user_room(user.id)})
    assert event_subscriber.read_events() == [expected_event]


def test_event_is_dropped_on_rollback(user, run_on_commit, event_subscriber):
    with run_on_commit(), transaction.atomic():
        emit_event_on_commit("example", {}, user_ids=[user.id])
        transaction.set_rollback(True)

    assert event_subscriber.read_events() == []


def test_event_without_recipients_is_not_broadcast(run_on_commit, event_subscriber):
    with run_on_commit():
        emit_event_on_commit("example", {}, user_ids=[])

    assert event_subscriber.read_events() == []
