from functools import partial
from uuid import uuid4

import pytest
from django.db import transaction

from neighborly.accounts.guards import lock_users
from neighborly.chat.models import Message
from neighborly.chat.selectors import get_unread_count
from neighborly.core.errors import RateLimitedError
from tests.factories.chat import read_up_to, send_text
from tests.support.concurrency import THREAD_COUNT, count_instances, run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def test_parallel_messages_get_consecutive_sequence_numbers(conversation, user, other_user):
    senders = [user, other_user] * 10

    messages = run_concurrently([partial(send_text, conversation, sender) for sender in senders])

    assert sorted(message.sequence_number for message in messages) == list(range(2, 22))


def test_parallel_repeats_of_one_client_id_store_one_message(conversation, user, other_user):
    send_repeat = partial(send_text, conversation, user, client_id=uuid4())

    messages = run_concurrently([send_repeat] * THREAD_COUNT)

    assert set(messages) == {conversation.messages.get(sender=user)}
    assert get_unread_count(other_user.id) == 1


def test_client_id_is_unique_across_parallel_conversations(conversation, second_conversation, user):
    client_id = uuid4()
    targets = [conversation, second_conversation] * 10

    messages = run_concurrently(
        [partial(send_text, target, user, client_id=client_id) for target in targets]
    )

    assert set(messages) == {Message.objects.get(sender=user)}


def test_message_limit_holds_under_parallel_requests(conversation, user):
    for _ in range(55):
        send_text(conversation, user)

    results = run_concurrently([partial(send_text, conversation, user)] * THREAD_COUNT)

    assert conversation.messages.filter(sender=user).count() == 60
    assert count_instances(results, RateLimitedError) == THREAD_COUNT - 5


def test_unread_count_holds_under_parallel_sends_and_reads(conversation, user, other_user):
    messages = [send_text(conversation, user) for _ in range(10)]
    reads = [partial(read_up_to, message, other_user) for message in messages]
    sends = [partial(send_text, conversation, user)] * 7

    run_concurrently([*reads, *sends])

    assert get_unread_count(other_user.id) == 7


def test_message_and_receipt_do_not_wait_for_a_lock_on_a_user(conversation, user, other_user):
    """They lock the conversation first, so waiting for a user would invert the lock order."""
    message = send_text(conversation, user)
    writes = [
        partial(read_up_to, message, other_user),
        partial(send_text, conversation, other_user),
    ]

    with transaction.atomic():
        lock_users(user.id, other_user.id)
        run_concurrently(writes)

    assert (get_unread_count(user.id), get_unread_count(other_user.id)) == (2, 0)
