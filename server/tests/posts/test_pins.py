import pytest

from neighborly.posts.models import Post
from tests.factories.geo import get_point_north
from tests.factories.posts import PostFactory
from tests.support.api import get_result_ids


def create_posts(post_count, *, author):
    return Post.objects.bulk_create(PostFactory.build_batch(post_count, author=author))


def test_pin_has_only_the_fields_that_the_map_draws(api_client, post):
    assert api_client.get("/posts/pins").json()["results"] == [
        {
            "id": str(post.id),
            "title": post.title,
            "category": "moving",
            "point": {"lat": post.lat, "lng": post.lng},
        }
    ]


@pytest.mark.parametrize("query", [{"radiusKm": 1}, {"category": "tech"}, {"searchQuery": "wifi"}])
def test_pins_apply_the_feed_filters(api_client, query):
    expected_post = PostFactory(title="Set up WiFi", category="tech")
    PostFactory(point=get_point_north(2))

    assert get_result_ids(api_client.get("/posts/pins", query)) == [expected_post.id]


@pytest.mark.parametrize(("post_count", "is_truncated"), [(300, False), (301, True)])
def test_pins_are_the_newest_300(api_client, user, post_count, is_truncated):
    posts = create_posts(post_count, author=user)

    response = api_client.get("/posts/pins")

    assert get_result_ids(response) == [post.id for post in reversed(posts[-300:])]
    assert response.json()["isTruncated"] is is_truncated


@pytest.mark.parametrize("post_count", [1, 50])
def test_pins_have_a_constant_query_count(api_client, user, django_assert_num_queries, post_count):
    create_posts(post_count, author=user)

    with django_assert_num_queries(6):
        api_client.get("/posts/pins", {"searchQuery": "sofa"})
