from uuid import uuid4

import pytest
from django.utils import timezone

from neighborly.posts.models import Post, PostStatus
from neighborly.posts.services import MAX_OPEN_POST_COUNT
from tests.factories.accounts import UserFactory
from tests.factories.posts import PostFactory
from tests.support.api import create_api_client, get_error, get_field_errors, get_result_ids
from tests.support.chat import list_message_types
from tests.support.users import update_user

METHOD_AND_PATH_BY_ACTION = {
    "assign": ("put", "helper"),
    "unassign": ("delete", "helper"),
    "complete": ("post", "complete"),
    "close": ("post", "close"),
}


def request_action(client, action, post_id, helper_id):
    method, path = METHOD_AND_PATH_BY_ACTION[action]
    return getattr(client, method)(f"/posts/{post_id}/{path}", {"helperId": helper_id})


def request_from_status(client, action, conversation, status):
    helper_id = None if status == PostStatus.OPEN else conversation.helper_id
    Post.objects.filter(id=conversation.post_id).update(status=status, helper_id=helper_id)
    return request_action(client, action, conversation.post_id, conversation.helper_id)


@pytest.mark.parametrize(
    ("status", "action", "expected_status"),
    [
        ("open", "assign", "in_progress"),
        ("open", "close", "closed"),
        ("in_progress", "unassign", "open"),
        ("in_progress", "complete", "done"),
        ("in_progress", "close", "closed"),
    ],
)
def test_author_changes_the_status(conversation, api_client, status, action, expected_status):
    response = request_from_status(api_client, action, conversation, status)

    assert (response.status_code, response.json()["status"]) == (200, expected_status)


@pytest.mark.parametrize(
    ("status", "action"),
    [("in_progress", "assign"), ("open", "unassign"), ("done", "complete"), ("closed", "close")],
)
def test_repeated_change_succeeds_without_an_event(conversation, api_client, status, action):
    response = request_from_status(api_client, action, conversation, status)

    assert (response.status_code, response.json()["status"]) == (200, status)
    assert list_message_types(conversation) == ["offered"]


@pytest.mark.parametrize(
    ("status", "action"),
    [
        ("open", "complete"),
        ("done", "assign"),
        ("done", "unassign"),
        ("done", "close"),
        ("closed", "assign"),
        ("closed", "unassign"),
        ("closed", "complete"),
    ],
)
def test_any_other_change_is_a_conflict(conversation, api_client, status, action):
    response = request_from_status(api_client, action, conversation, status)

    assert get_error(response) == (409, "invalid_post_status")


def test_assigned_helper_completes_the_post(conversation, other_client):
    response = request_from_status(other_client, "complete", conversation, "in_progress")

    assert response.json()["status"] == "done"


@pytest.mark.parametrize("action", ["assign", "unassign", "close"])
def test_assigned_helper_cannot_make_the_other_changes(conversation, other_client, action):
    response = request_from_status(other_client, action, conversation, "in_progress")

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize("action", METHOD_AND_PATH_BY_ACTION)
def test_unassigned_helper_cannot_change_the_status(conversation, second_conversation, action):
    client = create_api_client(second_conversation.helper)

    response = request_from_status(client, action, conversation, "in_progress")

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize("action", METHOD_AND_PATH_BY_ACTION)
def test_status_change_of_a_removed_post_is_gone(user, api_client, action):
    post = PostFactory(author=user, removed=True)

    assert get_error(request_action(api_client, action, post.id, uuid4())) == (410, "post_removed")


@pytest.mark.parametrize("action", METHOD_AND_PATH_BY_ACTION)
def test_status_change_of_an_unknown_post_is_not_found(api_client, action):
    assert get_error(request_action(api_client, action, uuid4(), uuid4())) == (404, "not_found")


def test_assigning_returns_the_helper_and_their_conversation(conversation, api_client):
    body = request_from_status(api_client, "assign", conversation, "open").json()

    assert body["helperId"] == str(conversation.helper_id)
    assert body["conversationId"] == str(conversation.id)


def test_unassigning_clears_the_helper(conversation, api_client):
    body = request_from_status(api_client, "unassign", conversation, "in_progress").json()

    assert (body["helperId"], body["conversationId"]) == (None, None)


def test_assigned_post_leaves_the_feed(assigned_post, other_client):
    assert get_result_ids(other_client.get("/posts")) == []


def test_assigning_requires_an_offer(post, api_client):
    response = request_action(api_client, "assign", post.id, UserFactory().id)

    assert get_field_errors(response) == {"helperId": ["offer_not_found"]}


def test_assigning_a_second_helper_is_a_conflict(second_conversation, assigned_post, api_client):
    response = request_action(api_client, "assign", assigned_post.id, second_conversation.helper_id)

    assert get_error(response) == (409, "invalid_post_status")


@pytest.mark.parametrize("field_name", ["deleted_at", "suspended_at"])
def test_inactive_helper_cannot_be_assigned(conversation, other_user, api_client, field_name):
    update_user(other_user, **{field_name: timezone.now()})

    response = request_from_status(api_client, "assign", conversation, "open")

    assert get_error(response) == (409, "recipient_deleted")


def test_unassigning_ignores_the_open_post_limit(conversation, user, api_client):
    PostFactory.create_batch(MAX_OPEN_POST_COUNT, author=user)

    response = request_from_status(api_client, "unassign", conversation, "in_progress")

    assert response.json()["status"] == "open"
