from dataclasses import asdict

import pytest

from neighborly.geo.points import Point, calculate_distance_km
from neighborly.posts.fuzzing import get_or_create_fuzzed_point
from tests.factories.accounts import UserFactory
from tests.factories.geo import TEL_AVIV, NeighborhoodFactory, get_point_north
from tests.support.posts import submit_post


@pytest.mark.parametrize("chosen_point", [TEL_AVIV, Point(lat=90, lng=0), Point(lat=0, lng=180)])
def test_offset_is_between_60_and_150_meters(chosen_point):
    for author in UserFactory.create_batch(30):
        point = get_or_create_fuzzed_point(author=author, chosen_point=chosen_point)

        assert 60 <= round(calculate_distance_km(chosen_point, point) * 1000) <= 150


def test_new_post_does_not_store_the_chosen_point(api_client):
    assert submit_post(api_client, point=TEL_AVIV).json()["point"] != asdict(TEL_AVIV)


def test_moved_post_does_not_store_the_chosen_point(api_client, post):
    chosen_point = {"lat": 32.79, "lng": 34.99}

    response = api_client.patch(f"/posts/{post.id}", {"point": chosen_point})

    assert response.json()["point"] != chosen_point


def test_posts_from_one_home_share_a_point(api_client):
    first_post = submit_post(api_client, point=TEL_AVIV).json()
    second_post = submit_post(api_client, point=get_point_north(0.04)).json()

    assert second_post["point"] == first_post["point"]


def test_point_of_a_removed_post_is_reused(api_client):
    first_post = submit_post(api_client).json()
    api_client.delete(f"/posts/{first_post['id']}")

    assert submit_post(api_client).json()["point"] == first_post["point"]


def test_previous_point_of_a_moved_post_is_reused(api_client):
    first_post = submit_post(api_client).json()
    api_client.patch(f"/posts/{first_post['id']}", {"point": asdict(get_point_north(5))})

    assert submit_post(api_client).json()["point"] == first_post["point"]


def test_oldest_point_within_200_meters_is_reused(user):
    for distance_km in (0.21, 0.19, 0.07):
        user.fuzzed_points.create(**asdict(get_point_north(distance_km)))

    assert get_or_create_fuzzed_point(author=user, chosen_point=TEL_AVIV) == get_point_north(0.19)


def test_point_of_another_author_is_not_reused(user, other_user):
    other_point = get_point_north(0.19)
    other_user.fuzzed_points.create(**asdict(other_point))

    assert get_or_create_fuzzed_point(author=user, chosen_point=TEL_AVIV) != other_point


def test_label_is_derived_from_the_fuzzed_point(api_client, user):
    user.fuzzed_points.create(**asdict(get_point_north(0.15)))
    NeighborhoodFactory(name_en="Chosen", **asdict(TEL_AVIV))
    NeighborhoodFactory(name_en="Fuzzed", **asdict(get_point_north(0.15)))

    assert submit_post(api_client).json()["neighborhoodLabel"] == "Fuzzed, Tel Aviv"
