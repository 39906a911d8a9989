from functools import partial
from unittest.mock import patch

import pytest
from django.db import OperationalError
from django.utils import timezone

from dev.recorder import push_recorder
from neighborly.chat.models import MessageType
from neighborly.chat.services.messages import add_status_event
from neighborly.chat.tasks import send_message_push
from neighborly.workflows.posts import remove_post
from tests.factories.chat import deliver_up_to, read_up_to, send_text
from tests.support.chat import get_last_message
from tests.support.concurrency import THREAD_COUNT, run_concurrently
from tests.support.users import update_user

PUSH_TOKEN = "android:requester"


@pytest.fixture(autouse=True)
def _register_push_token(user):
    update_user(user, push_token=PUSH_TOKEN)


def add_message(conversation, message_type):
    """Add a message of any type from the helper to the requester."""
    if message_type == MessageType.TEXT:
        return send_text(conversation, conversation.helper)
    add_status_event(conversation, actor_id=conversation.helper_id, message_type=message_type)
    return get_last_message(conversation)


def run_push_task(message):
    """Run the task, and return every push sent so far."""
    send_message_push(str(message.id))
    return push_recorder.list_records()


def test_message_is_pushed_to_its_recipient_only(conversation, other_user, run_on_commit):
    update_user(other_user, push_token="ios:helper")

    with run_on_commit():
        send_text(conversation, other_user, "I can bring straps")

    assert push_recorder.list_records() == [
        {
            "token": PUSH_TOKEN,
            "title": other_user.display_name,
            "body": "I can bring straps",
            "badge": 2,
            "data": {"path": f"/conversations/{conversation.id}"},
        }
    ]


@pytest.mark.parametrize(
    ("language", "device_language", "expected_title"),
    [
        ("en", "he", "\u2068Avi\u2069 offered to help"),
        ("he", "en", "הצעת עזרה מאת \u2068Avi\u2069"),
        ("system", "en", "\u2068Avi\u2069 offered to help"),
        ("system", "he", "הצעת עזרה מאת \u2068Avi\u2069"),
    ],
)
def test_offer_is_in_the_language_of_the_recipient(
    post, conversation, user, other_user, language, device_language, expected_title
):
    update_user(user, language=language, device_language=device_language)
    update_user(other_user, display_name="Avi")

    [push] = run_push_task(get_last_message(conversation))

    assert (push["title"], push["body"]) == (expected_title, post.title)


@pytest.mark.parametrize("message_type", sorted(set(MessageType.values) - {"text", "offered"}))
def test_every_status_event_has_a_hebrew_text(post, conversation, user, message_type):
    update_user(user, language="he")

    [push] = run_push_task(add_message(conversation, message_type))

    assert push["title"] == post.title
    assert not push["body"].isascii()


def test_push_hides_the_title_of_a_removed_post(post, conversation, user, other_user):
    update_user(other_user, push_token="ios:helper")
    remove_post(post_id=post.id, user=user)

    [push] = run_push_task(get_last_message(conversation))

    assert (push["title"], push["body"]) == ("Post removed", "Help is no longer needed")


@pytest.mark.parametrize(
    ("setting", "muted_type"),
    [
        ("messages_enabled", "text"),
        ("offers_enabled", "offered"),
        ("status_changes_enabled", "closed"),
    ],
)
@pytest.mark.parametrize("message_type", ["text", "offered", "closed"])
def test_each_setting_mutes_only_its_own_type(
    conversation, user, setting, muted_type, message_type
):
    update_user(user, **{setting: False})

    pushes = run_push_task(add_message(conversation, message_type))

    assert len(pushes) == (0 if message_type == muted_type else 1)


def test_read_message_is_not_pushed(conversation, user, other_user):
    message = send_text(conversation, other_user)
    read_up_to(message, user)

    assert run_push_task(message) == []


def test_delivered_but_unread_message_is_pushed(conversation, user, other_user):
    message = send_text(conversation, other_user)
    deliver_up_to(message, user)

    assert len(run_push_task(message)) == 1


def test_block_stops_a_pending_push(conversation, other_user, create_block):
    message = send_text(conversation, other_user)
    create_block()

    assert run_push_task(message) == []


def test_suspension_of_the_sender_stops_a_pending_push(conversation, other_user):
    message = send_text(conversation, other_user)
    update_user(other_user, suspended_at=timezone.now())

    assert run_push_task(message) == []


def test_recipient_without_a_push_token_gets_nothing(conversation, user):
    assert run_push_task(send_text(conversation, user)) == []


def test_task_that_runs_twice_sends_once(conversation):
    message = get_last_message(conversation)
    run_push_task(message)

    assert len(run_push_task(message)) == 1


def test_push_is_retried_after_a_failed_badge_query(conversation):
    with patch("neighborly.chat.tasks.get_unread_count", side_effect=[OperationalError, 1]):
        send_message_push.delay(message_id=str(get_last_message(conversation).id))

    assert len(push_recorder.list_records()) == 1


@pytest.mark.django_db(transaction=True)
def test_parallel_runs_of_the_task_send_once(conversation):
    run_concurrently([partial(run_push_task, get_last_message(conversation))] * THREAD_COUNT)

    assert len(push_recorder.list_records()) == 1
