from datetime import date

import pytest

from neighborly.posts.models import PostStatus
from tests.factories.posts import PostFactory
from tests.support.api import get_error, get_field_errors, get_result_ids


def test_author_can_change_each_field(api_client, post):
    changes = {"category": "tech", "title": "Fix my router", "body": "", "neededBy": "2999-01-01"}

    response = api_client.patch(f"/posts/{post.id}", changes)

    assert changes.items() <= response.json().items()


def test_omitted_fields_are_unchanged(api_client, user):
    post = PostFactory(author=user, needed_by=date(2999, 1, 1))
    previous_post = api_client.get(f"/posts/{post.id}").json()

    edited_post = api_client.patch(f"/posts/{post.id}", {"title": "Fix my router"}).json()

    changed_fields = {name for name in edited_post if edited_post[name] != previous_post[name]}
    assert changed_fields == {"title", "updatedAt"}


def test_echoing_the_stored_point_does_not_move_the_post(api_client, post):
    stored_point = {"lat": post.lat, "lng": post.lng}

    response = api_client.patch(f"/posts/{post.id}", {"point": stored_point})

    assert response.json()["point"] == stored_point


def test_moved_post_appears_in_the_feed_at_its_new_point(api_client, post):
    new_point = {"lat": 32.79, "lng": 34.99}

    api_client.patch(f"/posts/{post.id}", {"point": new_point})

    assert get_result_ids(api_client.get("/posts", new_point)) == [post.id]


def test_point_needs_both_coordinates(api_client, post):
    response = api_client.patch(f"/posts/{post.id}", {"point": {"lat": 32}})

    assert get_field_errors(response) == {"point": ["required"]}


def test_null_clears_needed_by(api_client, user):
    post = PostFactory(author=user, needed_by=date(2999, 1, 1))

    assert api_client.patch(f"/posts/{post.id}", {"neededBy": None}).json()["neededBy"] is None


def test_unchanged_past_date_does_not_block_an_edit(api_client, user):
    post = PostFactory(author=user, needed_by=date(2020, 1, 1))

    response = api_client.patch(f"/posts/{post.id}", {"body": "New", "neededBy": "2020-01-01"})

    assert response.status_code == 200


def test_new_past_date_is_refused(api_client, post):
    response = api_client.patch(f"/posts/{post.id}", {"neededBy": "2020-01-01"})

    assert get_field_errors(response) == {"neededBy": ["date_in_past"]}


def test_only_the_author_can_edit(other_client, post):
    response = other_client.patch(f"/posts/{post.id}", {"body": "New"})

    assert get_error(response) == (403, "permission_denied")


def test_post_in_progress_can_be_edited(api_client, user, other_user):
    post = PostFactory(author=user, status=PostStatus.IN_PROGRESS, helper=other_user)

    assert api_client.patch(f"/posts/{post.id}", {"body": "New"}).status_code == 200


@pytest.mark.parametrize("status", [PostStatus.DONE, PostStatus.CLOSED])
def test_finished_post_cannot_be_edited(api_client, user, status):
    post = PostFactory(author=user, status=status)

    response = api_client.patch(f"/posts/{post.id}", {"body": "New"})

    assert get_error(response) == (409, "invalid_post_status")


def test_removed_post_cannot_be_edited(api_client, user):
    post = PostFactory(author=user, removed=True)

    response = api_client.patch(f"/posts/{post.id}", {"body": "New"})

    assert get_error(response) == (410, "post_removed")
