from dataclasses import asdict

import pytest

from neighborly.geo.points import Point, offset_point
from neighborly.posts.models import PostStatus
from tests.factories.accounts import UserFactory
from tests.factories.geo import TEL_AVIV, NeighborhoodFactory, get_point_north
from tests.factories.posts import PostFactory
from tests.support.api import create_api_client, get_field_errors, get_result_ids


def create_posts_on_circle(center, *, radius_km):
    return [
        PostFactory(point=offset_point(center, distance_km=radius_km, bearing_degrees=bearing))
        for bearing in range(0, 360, 45)
    ]


def test_feed_includes_own_posts(api_client, post):
    assert get_result_ids(api_client.get("/posts")) == [post.id]


@pytest.mark.parametrize("status", [PostStatus.IN_PROGRESS, PostStatus.DONE, PostStatus.CLOSED])
def test_feed_excludes_posts_that_are_not_open(api_client, status):
    PostFactory(status=status)

    assert get_result_ids(api_client.get("/posts")) == []


def test_feed_defaults_to_3_km_around_the_home_point(api_client):
    nearby_post = PostFactory(point=get_point_north(2.99))
    PostFactory(point=get_point_north(3.01))

    assert get_result_ids(api_client.get("/posts")) == [nearby_post.id]


@pytest.mark.parametrize(
    ("center", "radius_km"),
    [
        (TEL_AVIV, 1),
        (TEL_AVIV, 5),
        (TEL_AVIV, 10),
        (Point(lat=0, lng=0), 3),
        (Point(lat=-16.8, lng=179.99), 10),
        (Point(lat=65, lng=-180), 1),
        (Point(lat=85, lng=15), 10),
        (Point(lat=89.95, lng=15), 10),
        (Point(lat=-90, lng=0), 3),
    ],
)
def test_feed_holds_exactly_the_posts_within_the_radius(api_client, center, radius_km):
    inner_posts = create_posts_on_circle(center, radius_km=radius_km - 0.001)
    create_posts_on_circle(center, radius_km=radius_km + 0.001)

    response = api_client.get("/posts", {**asdict(center), "radiusKm": radius_km})

    assert set(get_result_ids(response)) == {post.id for post in inner_posts}


def test_feed_filters_by_category(api_client):
    tech_post = PostFactory(category="tech")
    PostFactory(category="moving")

    assert get_result_ids(api_client.get("/posts", {"category": "tech"})) == [tech_post.id]


def test_distance_is_measured_from_the_given_point(api_client, post):
    response = api_client.get("/posts", asdict(get_point_north(1.2)))

    assert response.json()["results"][0]["distanceKm"] == 1.2


@pytest.mark.parametrize(
    ("language", "expected_label"), [("en", "Florentin, Tel Aviv"), ("he", "פלורנטין, תל אביב")]
)
def test_label_is_in_the_language_of_the_reader(api_client, language, expected_label):
    PostFactory(locality=NeighborhoodFactory())

    response = api_client.get("/posts", headers={"Accept-Language": language})

    assert response.json()["results"][0]["neighborhoodLabel"] == expected_label


def test_feed_needs_a_point_or_a_home_point():
    client = create_api_client(UserFactory(home_lat=None, home_lng=None))

    assert get_field_errors(client.get("/posts")) == {"lat": ["required"], "lng": ["required"]}


@pytest.mark.parametrize(
    ("query", "expected_errors"),
    [
        ({"radiusKm": 7}, {"radiusKm": ["invalid_choice"]}),
        ({"category": "gardening"}, {"category": ["invalid_choice"]}),
        ({"lat": 32}, {"lng": ["required"]}),
        ({"lat": "nan", "lng": 34}, {"lat": ["invalid"]}),
        ({"lat": 32, "lng": -181}, {"lng": ["min_value"]}),
        ({"searchQuery": "a" * 101}, {"searchQuery": ["max_length"]}),
        ({"cursor": "malformed"}, {"cursor": ["invalid"]}),
        ({"cursor": f"{'9' * 30}-{'0' * 32}"}, {"cursor": ["invalid"]}),
    ],
)
def test_invalid_query_is_refused(api_client, query, expected_errors):
    assert get_field_errors(api_client.get("/posts", query)) == expected_errors
