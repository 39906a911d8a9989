import re
from datetime import datetime
from uuid import uuid4

import pytest

from neighborly.posts.models import Post, PostStatus
from tests.factories.accounts import UserFactory
from tests.factories.geo import TownFactory
from tests.factories.posts import PostFactory
from tests.support.api import create_api_client, get_error, get_field_errors, get_result_ids
from tests.support.posts import submit_post


def test_new_post_is_open_and_has_no_offers(api_client):
    response = submit_post(api_client)

    assert response.status_code == 201
    assert (response.json()["status"], response.json()["offerCount"]) == ("open", 0)


def test_new_post_appears_in_the_feed_of_a_nearby_user(api_client, other_client):
    submit_post(api_client)

    assert get_result_ids(other_client.get("/posts")) == [Post.objects.get().id]


def test_new_post_has_a_share_url(api_client):
    share_url = submit_post(api_client).json()["shareUrl"]

    assert re.fullmatch("http://testserver/p/[a-z0-9]{10}", share_url)


def test_new_post_is_labeled_with_the_nearest_locality(api_client):
    TownFactory()

    assert submit_post(api_client).json()["neighborhoodLabel"] == "Tel Aviv"


def test_title_length_counts_code_points_after_trimming(api_client):
    title = "א" * 79 + "🛋"

    submit_post(api_client, title=f"  {title}\n")

    assert Post.objects.get().title == title


def test_body_keeps_its_line_breaks(api_client):
    assert submit_post(api_client, body="First\n\nSecond").json()["body"] == "First\n\nSecond"


def test_body_of_invisible_characters_is_empty(api_client):
    assert submit_post(api_client, body=" \u200f\u200b ").json()["body"] == ""


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("title", " Help ", "min_length"),
        ("title", "a" * 80 + "🛋", "max_length"),
        ("title", "\u200f" * 10, "blank"),
        ("body", "a" * 1001, "max_length"),
        ("category", "gardening", "invalid_choice"),
        ("neededBy", "2020-01-01", "date_in_past"),
        ("neededBy", "2999-02-30", "invalid"),
        ("clientId", "not-a-uuid", "invalid"),
    ],
)
def test_invalid_field_is_refused(api_client, field_name, value, expected_code):
    response = submit_post(api_client, **{field_name: value})

    assert get_field_errors(response) == {field_name: [expected_code]}


def test_category_title_and_point_are_required(api_client):
    field_errors = get_field_errors(api_client.post("/posts", {}))

    assert field_errors == {"category": ["required"], "title": ["required"], "point": ["required"]}


@pytest.mark.parametrize("local_time", ["2030-06-10T00:30+03:00", "2030-06-10T23:59-12:00"])
def test_needed_by_may_be_today_in_any_time_zone(api_client, time_machine, local_time):
    time_machine.move_to(datetime.fromisoformat(local_time))

    assert submit_post(api_client, neededBy="2030-06-10").json()["neededBy"] == "2030-06-10"


def test_needed_by_is_refused_once_it_has_ended_everywhere(api_client, time_machine):
    time_machine.move_to(datetime.fromisoformat("2030-06-11T00:00-12:00"))

    response = submit_post(api_client, neededBy="2030-06-10")

    assert get_field_errors(response) == {"neededBy": ["date_in_past"]}


def test_user_without_a_display_name_cannot_post():
    client = create_api_client(UserFactory(display_name=""))

    assert get_error(submit_post(client)) == (403, "profile_incomplete")


def test_repeated_client_id_returns_the_same_post(api_client):
    client_id = uuid4()
    first_response = submit_post(api_client, clientId=client_id)

    response = submit_post(api_client, clientId=client_id)

    assert (response.status_code, response.json()) == (200, first_response.json())


def test_client_id_is_scoped_to_the_author(api_client, other_client):
    client_id = uuid4()
    submit_post(api_client, clientId=client_id)

    assert submit_post(other_client, clientId=client_id).status_code == 201


def test_eleventh_open_post_is_refused(api_client, user):
    PostFactory.create_batch(10, author=user)

    assert get_error(submit_post(api_client)) == (409, "open_post_limit")


def test_only_open_posts_count_towards_the_limit(api_client, user, other_user):
    PostFactory.create_batch(9, author=user)
    PostFactory(author=user, status=PostStatus.IN_PROGRESS, helper=other_user)
    PostFactory(author=user, removed=True)

    assert submit_post(api_client).status_code == 201


def test_retry_of_the_tenth_post_is_not_refused(api_client, user):
    PostFactory.create_batch(9, author=user)
    tenth_post = PostFactory(author=user, client_id=uuid4())

    assert submit_post(api_client, clientId=tenth_post.client_id).status_code == 200


def test_user_is_limited_to_50_new_posts_per_day(api_client):
    for _ in range(50):
        assert submit_post(api_client).status_code == 201
        Post.objects.update(status=PostStatus.CLOSED)

    assert get_error(submit_post(api_client)) == (429, "rate_limited")
