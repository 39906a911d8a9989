import pytest

from neighborly.chat.presence import record_presence
from neighborly.chat.selectors import get_unread_count
from neighborly.chat.services.receipts import mark_all_delivered
from neighborly.workflows.accounts import delete_account
from neighborly.workflows.posts import remove_post
from neighborly.workflows.status_changes import close_post
from tests.factories.accounts import BlockFactory
from tests.factories.chat import read_up_to
from tests.support.api import create_api_client, get_error
from tests.support.chat import fetch_conversation, get_last_message, get_rooms, list_message_types
from tests.support.sockets import (
    build_receipt_payload,
    build_send_payload,
    dispatch_as,
    get_error_code,
)


def test_offer_is_refused(post, other_client, create_block):
    create_block()

    assert get_error(other_client.post(f"/posts/{post.id}/offers")) == (403, "user_blocked")


def test_assigning_is_refused(post, conversation, other_user, api_client, create_block):
    create_block()

    response = api_client.put(f"/posts/{post.id}/helper", {"helperId": other_user.id})

    assert get_error(response) == (403, "user_blocked")


def test_messages_of_both_participants_are_refused(conversation, user, other_user, create_block):
    create_block()

    for sender in (user, other_user):
        payload = build_send_payload(conversation)
        assert get_error_code(dispatch_as(sender, "message:send", payload)) == "user_blocked"


@pytest.mark.parametrize("event", ["typing", "message:delivered", "message:read"])
def test_typing_and_receipts_are_not_relayed(
    conversation, user, create_block, event_subscriber, run_on_commit, event
):
    create_block()
    payload = build_receipt_payload(get_last_message(conversation))

    with run_on_commit():
        assert dispatch_as(user, event, payload) == {"ok": True}

    assert event_subscriber.read_events() == []


def test_delivery_on_connect_is_not_relayed(
    conversation, user, create_block, event_subscriber, run_on_commit
):
    create_block()

    with run_on_commit():
        mark_all_delivered(user.id)

    assert event_subscriber.read_events() == []


def test_reading_still_clears_the_unread_count(conversation, user, create_block):
    create_block()

    read_up_to(get_last_message(conversation), user)

    assert get_unread_count(user.id) == 0


def test_conversation_is_unavailable_and_without_presence_for_both(
    conversation, user, other_user, api_client, other_client, create_block
):
    create_block()
    record_presence(user.id)
    record_presence(other_user.id)

    for client in (api_client, other_client):
        body = fetch_conversation(client, conversation)
        assert (body["canSend"], body["presence"]) == (False, None)


def test_only_the_blocker_sees_the_block(conversation, create_block):
    block = create_block()

    assert fetch_conversation(create_api_client(block.blocker), conversation)["isBlockedByMe"]
    assert not fetch_conversation(create_api_client(block.blocked), conversation)["isBlockedByMe"]


def test_status_events_skip_only_the_blocked_conversation(
    post, conversation, second_conversation, user, create_block
):
    create_block()

    close_post(post_id=post.id, user=user)

    assert list_message_types(conversation) == ["offered"]
    assert list_message_types(second_conversation) == ["offered", "closed"]


def test_account_deletion_adds_no_status_event(conversation, user, create_block):
    create_block()

    delete_account(user=user)

    assert list_message_types(conversation) == ["offered"]


def test_post_events_of_the_author_do_not_reach_the_helper(
    post, conversation, user, create_block, event_subscriber, run_on_commit
):
    create_block()

    with run_on_commit():
        remove_post(post_id=post.id, user=user)

    rooms_by_event = {event.name: event.rooms for event in event_subscriber.read_events()}
    assert rooms_by_event == {"post:updated": get_rooms(user), "post:removed": get_rooms(user)}


def test_unassigning_still_works(assigned_post, api_client, create_block):
    create_block()

    assert api_client.delete(f"/posts/{assigned_post.id}/helper").json()["status"] == "open"


def test_completing_still_works(assigned_post, other_client, create_block):
    create_block()

    assert other_client.post(f"/posts/{assigned_post.id}/complete").json()["status"] == "done"


def test_rating_still_works(done_post, api_client, create_block):
    create_block()

    assert api_client.post(f"/posts/{done_post.id}/ratings", {"stars": 1}).status_code == 201


def test_unblocking_restores_the_conversation(conversation, user, create_block):
    create_block().delete()

    assert dispatch_as(user, "message:send", build_send_payload(conversation))["ok"]


def test_block_of_a_third_user_has_no_effect(conversation, user, other_user, api_client):
    BlockFactory(blocker=user)
    BlockFactory(blocked=other_user)

    assert fetch_conversation(api_client, conversation)["canSend"] is True
