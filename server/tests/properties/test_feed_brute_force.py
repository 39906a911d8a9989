"""The feed's grid cells, bounding box, time windows and cursor, against a plain scan."""

import math
from datetime import timedelta
from itertools import chain

import pytest
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from neighborly.geo.points import EARTH_RADIUS_KM, Point, offset_point
from neighborly.posts.feed import RADIUS_CHOICES_KM
from neighborly.posts.models import Post
from tests.factories.accounts import BlockFactory
from tests.factories.posts import PostFactory
from tests.support.api import get_result_ids, read_all_pages
from tests.support.examples import isolate_example

POST_COUNT = 80
# As fractions of the radius. None is 1, where rounding would decide the result.
RELATIVE_DISTANCES = [0, 0.3, 0.6, 0.9, 0.9999, 0.9999, 1.0001, 1.3]
# Repeats make ties, and several lie on the boundaries of the time windows.
AGES_IN_DAYS = [0, 0.5, 1, 2, 29, 30, 31, 400]

latitudes = st.floats(-90, 90)
longitudes = st.floats(-180, 180)
CENTERS_BY_REGION = {
    "anywhere": st.builds(Point, latitudes, longitudes),
    "antimeridian": st.builds(Point, latitudes, st.floats(179.95, 180) | st.floats(-180, -179.95)),
    "high_latitudes": st.builds(Point, st.floats(80, 89.9) | st.floats(-89.9, -80), longitudes),
    "poles": st.builds(Point, st.floats(89.9, 90) | st.floats(-90, -89.9), longitudes),
}
filters = st.fixed_dictionaries(
    {"radiusKm": st.sampled_from(RADIUS_CHOICES_KM)},
    optional={"category": st.just("moving"), "searchQuery": st.sampled_from(["SOFA", "ספה"])},
)


def convert_to_unit_vector(point):
    lat, lng = math.radians(point.lat), math.radians(point.lng)
    return math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat)


def calculate_arc_km(start, end):
    """Derived from the chord, so that it shares no formula with the server."""
    chord = math.dist(convert_to_unit_vector(start), convert_to_unit_vector(end))
    return 2 * EARTH_RADIUS_KM * math.asin(chord / 2)


def create_posts(random, *, center, radius_km, authors):
    now = timezone.now()
    posts = [
        PostFactory.build(
            author=random.choice(authors),
            category=random.choice(["moving", "moving", "tech"]),
            status=random.choice(["open"] * 8 + ["in_progress", "closed"]),
            title=random.choice(["Carry a sofa", "להזיז את הספה", "Fix a router"]),
            created_at=now - timedelta(days=random.choice(AGES_IN_DAYS)),
            point=offset_point(
                center,
                distance_km=radius_km * random.choice(RELATIVE_DISTANCES),
                bearing_degrees=random.randrange(0, 360, 15),
            ),
        )
        for _ in range(POST_COUNT)
    ]
    Post.objects.bulk_create(posts)


def scan_posts(*, center, query, blocked_user):
    return [
        post.id
        for post in Post.objects.order_by("-created_at", "-id")
        if post.status == "open"
        and post.author_id != blocked_user.id
        and post.category == query.get("category", post.category)
        and query.get("searchQuery", "").lower() in post.title.lower()
        and calculate_arc_km(center, post.point) <= query["radiusKm"]
    ]


@pytest.fixture
def blocked_user(user):
    return BlockFactory(blocker=user).blocked


@pytest.mark.parametrize("region", CENTERS_BY_REGION)
@given(data=st.data(), feed_filter=filters, random=st.randoms(use_true_random=True))
def test_feed_and_pins_equal_a_scan_of_all_posts(
    api_client, user, other_user, blocked_user, clock, region, data, feed_filter, random
):
    center = data.draw(CENTERS_BY_REGION[region], label="center")
    query = {**feed_filter, "lat": center.lat, "lng": center.lng}
    authors = [user, user, other_user, other_user, blocked_user]

    with isolate_example():
        create_posts(random, center=center, radius_km=query["radiusKm"], authors=authors)
        expected_ids = scan_posts(center=center, query=query, blocked_user=blocked_user)

        assert list(chain(*read_all_pages(api_client, "/posts", **query))) == expected_ids
        assert get_result_ids(api_client.get("/posts/pins", query)) == expected_ids
