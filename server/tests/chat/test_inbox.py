from unittest.mock import ANY

import pytest

from neighborly.chat.models import PREVIEW_MAX_LENGTH
from neighborly.core.pagination import PAGE_SIZE
from tests.factories.chat import create_conversation, send_text
from tests.support.api import get_error, get_field_errors, get_result_ids, read_all_pages
from tests.support.chat import fetch_conversation
from tests.support.users import build_expected_public_user


def test_conversation_describes_the_post_the_other_user_and_the_last_message(
    post, conversation, user, other_user, api_client
):
    send_text(conversation, other_user, "I can bring straps")

    assert fetch_conversation(api_client, conversation) == {
        "id": str(conversation.id),
        "post": {
            "id": str(post.id),
            "title": post.title,
            "category": "moving",
            "status": "open",
            "offerCount": 1,
            "isRemoved": False,
        },
        "requesterId": str(user.id),
        "helperId": str(other_user.id),
        "otherUser": build_expected_public_user(other_user),
        "presence": None,
        "isAssignedHelper": False,
        "hasRated": False,
        "canSend": True,
        "isBlockedByMe": False,
        "lastMessageAt": ANY,
        "lastMessagePreview": "I can bring straps",
        "lastMessageType": "text",
        "lastMessageSenderId": str(other_user.id),
        "lastSequenceNumber": 2,
        "unreadCount": 2,
        "lastDeliveredSequenceNumber": 0,
        "lastReadSequenceNumber": 0,
    }


def test_inbox_holds_the_conversations_of_both_roles_and_no_others(conversation, user, api_client):
    own_offer = create_conversation(helper=user)
    create_conversation()

    assert get_result_ids(api_client.get("/conversations")) == [own_offer.id, conversation.id]


def test_new_message_moves_its_conversation_to_the_top(
    conversation, second_conversation, user, api_client
):
    send_text(conversation, user)

    assert get_result_ids(api_client.get("/conversations"))[0] == conversation.id


def test_inbox_is_paginated_by_cursor_across_both_roles(post, user, api_client):
    conversations = []
    for _ in range(PAGE_SIZE):
        conversations += [create_conversation(post), create_conversation(helper=user)]

    pages = read_all_pages(api_client, "/conversations")

    expected_ids = [conversation.id for conversation in reversed(conversations)]
    assert pages == [expected_ids[:PAGE_SIZE], expected_ids[PAGE_SIZE:]]


def test_inbox_filters_by_post(post, conversation, user, api_client):
    create_conversation(helper=user)

    response = api_client.get("/conversations", {"postId": post.id})

    assert get_result_ids(response) == [conversation.id]


def test_post_filter_hides_the_offers_of_other_helpers(
    post, conversation, second_conversation, other_client
):
    response = other_client.get("/conversations", {"postId": post.id})

    assert get_result_ids(response) == [conversation.id]


@pytest.mark.parametrize("parameter", ["postId", "cursor"])
def test_malformed_parameter_is_named(api_client, parameter):
    response = api_client.get("/conversations", {parameter: "x"})

    assert get_field_errors(response) == {parameter: ["invalid"]}


def test_is_assigned_helper_is_true_only_in_the_assigned_conversation(
    conversation, second_conversation, assigned_post, api_client
):
    assert fetch_conversation(api_client, conversation)["isAssignedHelper"] is True
    assert fetch_conversation(api_client, second_conversation)["isAssignedHelper"] is False


@pytest.mark.parametrize(
    ("text", "expected_preview"),
    [
        ("Milk\n\nBread", "Milk Bread"),
        ("🙂" * PREVIEW_MAX_LENGTH, "🙂" * PREVIEW_MAX_LENGTH),
        ("a" * 2000, "a" * (PREVIEW_MAX_LENGTH - 1) + "…"),
    ],
    ids=["line_breaks", "at_limit", "above_limit"],
)
def test_preview_is_one_short_line(conversation, user, api_client, text, expected_preview):
    send_text(conversation, user, text)

    assert fetch_conversation(api_client, conversation)["lastMessagePreview"] == expected_preview


def test_unread_count_sums_the_conversations_of_both_roles(conversation, user, api_client):
    own_offer = create_conversation(helper=user)
    send_text(own_offer, own_offer.requester)
    send_text(own_offer, own_offer.requester)
    create_conversation()

    assert api_client.get("/conversations/unread-count").json() == {"unreadCount": 3}


def test_unread_count_is_zero_without_conversations(api_client):
    assert api_client.get("/conversations/unread-count").json() == {"unreadCount": 0}


@pytest.mark.parametrize("suffix", ["", "/messages"])
def test_conversation_of_other_users_is_not_found(api_client, suffix):
    response = api_client.get(f"/conversations/{create_conversation().id}{suffix}")

    assert get_error(response) == (404, "not_found")
