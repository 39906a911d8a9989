from dataclasses import asdict
from uuid import uuid4

import pytest

from neighborly.posts.models import PostStatus
from tests.factories.accounts import UserFactory
from tests.factories.geo import TownFactory, get_point_north
from tests.factories.posts import PostFactory
from tests.support.api import create_api_client, get_error
from tests.support.users import build_expected_public_user


@pytest.fixture
def post_in_progress():
    return PostFactory(status=PostStatus.IN_PROGRESS, helper=UserFactory())


def test_detail_has_the_fields_of_the_contract(other_client, user, time_machine):
    time_machine.move_to("2030-06-10T08:00:00+00:00", tick=False)
    post = PostFactory(author=user)

    assert other_client.get(f"/posts/{post.id}").json() == {
        "id": str(post.id),
        "author": build_expected_public_user(user),
        "category": "moving",
        "title": post.title,
        "body": post.body,
        "point": asdict(post.point),
        "neighborhoodLabel": "",
        "neededBy": None,
        "status": "open",
        "offerCount": 0,
        "publicSlug": post.public_slug,
        "shareUrl": f"http://testserver/p/{post.public_slug}",
        "distanceKm": 0,
        "createdAt": "2030-06-10T08:00:00Z",
        "updatedAt": "2030-06-10T08:00:00Z",
        "helperId": None,
        "conversationId": None,
        "hasRated": False,
    }


def test_distance_is_measured_from_the_given_point(api_client, post):
    response = api_client.get(f"/posts/{post.id}", asdict(get_point_north(25)))

    assert response.json()["distanceKm"] == 25


def test_distance_is_null_without_any_viewer_point(post):
    client = create_api_client(UserFactory(home_lat=None, home_lng=None))

    assert client.get(f"/posts/{post.id}").json()["distanceKm"] is None


@pytest.mark.parametrize("role", ["author", "helper"])
def test_participant_sees_the_helper_id(post_in_progress, role):
    client = create_api_client(getattr(post_in_progress, role))

    response = client.get(f"/posts/{post_in_progress.id}")

    assert response.json()["helperId"] == str(post_in_progress.helper_id)


def test_other_user_does_not_see_the_helper_id(api_client, post_in_progress):
    assert api_client.get(f"/posts/{post_in_progress.id}").json()["helperId"] is None


def test_removed_post_is_gone(api_client):
    post = PostFactory(removed=True)

    assert get_error(api_client.get(f"/posts/{post.id}")) == (410, "post_removed")


def test_unknown_post_is_not_found(api_client):
    assert get_error(api_client.get(f"/posts/{uuid4()}")) == (404, "not_found")


def test_detail_has_a_constant_query_count(api_client, django_assert_num_queries):
    post = PostFactory(locality=TownFactory())

    with django_assert_num_queries(3):
        api_client.get(f"/posts/{post.id}")
