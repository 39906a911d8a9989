from datetime import timedelta

import pytest
from django.utils import timezone

from neighborly.chat.selectors import get_unread_count, list_messages_after
from neighborly.core.errors import RateLimitedError, RecipientDeletedError
from neighborly.workflows.accounts import delete_account
from tests.factories.chat import send_text
from tests.support.chat import get_last_message
from tests.support.users import update_user

MESSAGES_PER_MINUTE = 60


def exhaust_message_limit(conversation, sender):
    return [send_text(conversation, sender) for _ in range(MESSAGES_PER_MINUTE)]


def test_sequence_numbers_count_within_each_conversation(
    conversation, second_conversation, user, other_user
):
    messages = [
        send_text(conversation, user),
        send_text(second_conversation, user),
        send_text(conversation, other_user),
    ]

    assert [message.sequence_number for message in messages] == [2, 2, 3]


def test_order_does_not_depend_on_the_clock(conversation, user, other_user, clock):
    first_message = send_text(conversation, user)
    clock.shift(timedelta(hours=-1))
    second_message = send_text(conversation, other_user)

    assert list_messages_after(conversation, 1).results == [first_message, second_message]


def test_message_is_unread_only_for_its_recipient(conversation, user, other_user):
    send_text(conversation, other_user)

    assert (get_unread_count(user.id), get_unread_count(other_user.id)) == (2, 0)


def test_repeated_client_id_gives_one_row_and_one_unread(conversation, user, other_user):
    message = send_text(conversation, user, "First")

    repeated_message = send_text(conversation, user, "Second", message.client_id)

    assert (repeated_message.id, repeated_message.text) == (message.id, "First")
    assert get_unread_count(other_user.id) == 1


def test_client_id_of_another_sender_is_not_a_repeat(conversation, user, other_user):
    message = send_text(conversation, user)

    assert send_text(conversation, other_user, client_id=message.client_id) != message


def test_message_limit_spans_all_conversations(conversation, second_conversation, user):
    exhaust_message_limit(conversation, user)

    with pytest.raises(RateLimitedError):
        send_text(second_conversation, user)


def test_message_limit_is_per_sender(conversation, user, other_user):
    exhaust_message_limit(conversation, user)

    assert send_text(conversation, other_user) == get_last_message(conversation)


def test_message_limit_ends_after_a_minute(conversation, user, clock):
    exhaust_message_limit(conversation, user)

    clock.shift(timedelta(seconds=61))

    assert send_text(conversation, user) == get_last_message(conversation)


def test_repeat_succeeds_at_the_limit(conversation, user):
    message = exhaust_message_limit(conversation, user)[-1]

    assert send_text(conversation, user, client_id=message.client_id) == message


def test_repeats_do_not_count_towards_the_limit(conversation, user):
    message = send_text(conversation, user)
    for _ in range(MESSAGES_PER_MINUTE):
        send_text(conversation, user, client_id=message.client_id)

    assert send_text(conversation, user).sequence_number == message.sequence_number + 1


def test_repeat_succeeds_after_the_recipient_is_deleted(conversation, user, other_user):
    message = send_text(conversation, user)
    delete_account(user=other_user)

    assert send_text(conversation, user, client_id=message.client_id) == message


@pytest.mark.parametrize("field_name", ["deleted_at", "suspended_at"])
@pytest.mark.parametrize("role", ["requester", "helper"])
def test_inactive_recipient_makes_the_conversation_read_only(conversation, role, field_name):
    recipient = getattr(conversation, role)
    update_user(recipient, **{field_name: timezone.now()})

    with pytest.raises(RecipientDeletedError):
        send_text(conversation, conversation.get_other_user(recipient.id))


def test_message_is_stored_while_redis_is_down(conversation, user, redis_outage, run_on_commit):
    with run_on_commit():
        message = send_text(conversation, user)

    assert get_last_message(conversation) == message
