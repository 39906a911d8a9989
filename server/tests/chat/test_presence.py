from datetime import timedelta

import pytest
from django.utils import timezone

from neighborly.chat.presence import record_presence
from tests.support.chat import fetch_conversation
from tests.support.users import update_user


@pytest.mark.parametrize(
    ("ping_age", "expected_presence"),
    [
        (timedelta(seconds=59), "online"),
        (timedelta(seconds=60), "recent"),
        (timedelta(days=7), "recent"),
        (timedelta(days=7, seconds=1), None),
    ],
)
def test_presence_follows_the_age_of_the_last_ping(
    conversation, other_user, api_client, clock, ping_age, expected_presence
):
    record_presence(other_user.id)

    clock.shift(ping_age)

    assert fetch_conversation(api_client, conversation)["presence"] == expected_presence


def test_suspended_user_has_no_presence(conversation, other_user, api_client):
    record_presence(other_user.id)

    update_user(other_user, suspended_at=timezone.now())

    assert fetch_conversation(api_client, conversation)["presence"] is None
