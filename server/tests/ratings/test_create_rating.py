from uuid import uuid4

import pytest
from django.utils import timezone

from neighborly.core.errors import NotAuthenticatedError
from neighborly.ratings.services import create_rating
from neighborly.workflows.posts import remove_post
from neighborly.workflows.status_changes import close_post
from tests.support.api import create_api_client, get_error, get_field_errors
from tests.support.chat import fetch_conversation
from tests.support.users import update_user


def submit_rating(client, post, **fields):
    return client.post(f"/posts/{post.id}/ratings", {"stars": 5, **fields})


def test_each_side_rates_the_other(done_post, user, other_user, api_client, other_client):
    assert submit_rating(api_client, done_post, stars=4).status_code == 201
    assert submit_rating(other_client, done_post, stars=2).status_code == 201

    user.refresh_from_db()
    other_user.refresh_from_db()
    assert (other_user.rating_sum, other_user.rating_count) == (4, 1)
    assert (user.rating_sum, user.rating_count) == (2, 1)


def test_second_rating_of_a_post_is_refused(done_post, api_client):
    submit_rating(api_client, done_post)

    assert get_error(submit_rating(api_client, done_post)) == (409, "already_rated")


def test_conversation_shows_who_has_rated(done_post, conversation, api_client, other_client):
    submit_rating(other_client, done_post)

    assert fetch_conversation(other_client, conversation)["hasRated"] is True
    assert fetch_conversation(api_client, conversation)["hasRated"] is False


@pytest.mark.parametrize("post_fixture", ["post", "assigned_post"])
def test_unfinished_post_cannot_be_rated(request, api_client, post_fixture):
    response = submit_rating(api_client, request.getfixturevalue(post_fixture))

    assert get_error(response) == (409, "invalid_post_status")


def test_closed_post_cannot_be_rated(assigned_post, user, api_client):
    close_post(post_id=assigned_post.id, user=user)

    assert get_error(submit_rating(api_client, assigned_post)) == (409, "invalid_post_status")


def test_unassigned_helper_cannot_rate(second_conversation, done_post):
    response = submit_rating(create_api_client(second_conversation.helper), done_post)

    assert get_error(response) == (403, "permission_denied")


def test_rating_in_flight_during_a_suspension_is_refused(done_post, user):
    update_user(user, suspended_at=timezone.now())

    with pytest.raises(NotAuthenticatedError):
        create_rating(post_id=done_post.id, rater=user, stars=1)


def test_rating_of_an_unknown_post_is_not_found(api_client):
    response = api_client.post(f"/posts/{uuid4()}/ratings", {"stars": 5})

    assert get_error(response) == (404, "not_found")


def test_done_post_can_be_rated_after_removal(done_post, user, other_client):
    remove_post(post_id=done_post.id, user=user)

    assert submit_rating(other_client, done_post).status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"stars": 0}, {"stars": ["min_value"]}),
        ({"stars": 6}, {"stars": ["max_value"]}),
        ({"stars": 4.5}, {"stars": ["invalid"]}),
        ({"stars": None}, {"stars": ["null"]}),
        ({"comment": "a" * 301}, {"comment": ["max_length"]}),
    ],
)
def test_invalid_rating_names_the_field(done_post, api_client, fields, expected_errors):
    assert get_field_errors(submit_rating(api_client, done_post, **fields)) == expected_errors


def test_comment_length_counts_code_points_after_trimming(done_post, api_client):
    comment = "א" * 299 + "🙂"

    submit_rating(api_client, done_post, comment=f" {comment}\n")

    assert done_post.ratings.get().comment == comment


@pytest.mark.parametrize("fields", [{}, {"comment": None}, {"comment": " \u200f "}])
def test_comment_is_optional(done_post, api_client, fields):
    assert submit_rating(api_client, done_post, **fields).json()["comment"] == ""
