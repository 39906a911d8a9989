import pytest

from neighborly.workflows.posts import edit_post
from neighborly.workflows.status_changes import close_post, complete_post, unassign_helper
from tests.factories.chat import create_conversation, send_text
from tests.support.api import create_api_client
from tests.support.chat import fetch_conversation, get_last_message, get_rooms, read_single_event


def list_last_types(*conversations):
    return [get_last_message(conversation).message_type for conversation in conversations]


def test_assigning_distinguishes_the_assigned_helper(
    conversation, second_conversation, assigned_post
):
    expected_types = ["helper_assigned", "other_helper_assigned"]

    assert list_last_types(conversation, second_conversation) == expected_types


def test_unassigning_reopens_every_conversation(
    conversation, second_conversation, assigned_post, user
):
    unassign_helper(post_id=assigned_post.id, user=user)

    assert list_last_types(conversation, second_conversation) == ["reopened", "reopened"]


def test_completing_closes_the_other_conversations(conversation, second_conversation, done_post):
    assert list_last_types(conversation, second_conversation) == ["completed", "closed"]


def test_closing_closes_every_conversation(conversation, second_conversation, assigned_post, user):
    close_post(post_id=assigned_post.id, user=user)

    assert list_last_types(conversation, second_conversation) == ["closed", "closed"]


def test_sender_is_the_acting_participant_or_else_the_requester(
    conversation, second_conversation, assigned_post, user, other_user
):
    complete_post(post_id=assigned_post.id, user=other_user)

    assert get_last_message(conversation).sender == other_user
    assert get_last_message(second_conversation).sender == user


def test_status_event_is_unread_for_the_other_participant(conversation, done_post, other_client):
    assert fetch_conversation(other_client, conversation)["unreadCount"] == 2


def test_unassigned_helper_can_still_write(second_conversation, assigned_post):
    message = send_text(second_conversation, second_conversation.helper)

    assert get_last_message(second_conversation) == message


def test_unassigned_helper_never_receives_the_assigned_helper_id(
    second_conversation, assigned_post, other_user
):
    complete_post(post_id=assigned_post.id, user=other_user)
    client = create_api_client(second_conversation.helper)

    for path in [
        "/conversations",
        f"/conversations/{second_conversation.id}/messages",
        f"/posts/{assigned_post.id}",
    ]:
        response = client.get(path)
        assert response.status_code == 200
        assert str(other_user.id) not in response.text


def test_status_change_is_emitted_to_everyone_with_a_conversation(
    post, conversation, second_conversation, user, other_user, event_subscriber, run_on_commit
):
    with run_on_commit():
        close_post(post_id=post.id, user=user)

    event = read_single_event(event_subscriber, "post:updated")
    assert event.payload == {"postId": str(post.id), "status": "closed"}
    assert event.rooms == get_rooms(user, other_user, second_conversation.helper)


def test_edit_emits_only_post_updated(post, conversation, user, event_subscriber, run_on_commit):
    with run_on_commit():
        edit_post(post_id=post.id, user=user, title="Help carrying a table")

    assert [event.name for event in event_subscriber.read_events()] == ["post:updated"]


@pytest.mark.parametrize("offer_count", [1, 5])
def test_status_change_has_a_constant_query_count(
    post, user, django_assert_num_queries, offer_count
):
    for _ in range(offer_count):
        create_conversation(post)

    with django_assert_num_queries(12):
        close_post(post_id=post.id, user=user)
