from datetime import timedelta
from itertools import chain

import pytest
from django.utils import timezone

from tests.factories.geo import TownFactory
from tests.factories.posts import PostFactory
from tests.support.api import get_result_ids, read_all_pages


def create_posts_newest_first(post_count, *, interval=timedelta(minutes=1), **fields):
    now = timezone.now()
    return [
        PostFactory(created_at=now - index * interval, **fields).id for index in range(post_count)
    ]


@pytest.mark.parametrize("interval", [timedelta(minutes=1), timedelta(days=1), timedelta(days=10)])
def test_pages_hold_20_posts_newest_first(api_client, interval):
    post_ids = create_posts_newest_first(45, interval=interval)

    assert read_all_pages(api_client, "/posts") == [post_ids[:20], post_ids[20:40], post_ids[40:]]


def test_full_last_page_has_no_cursor(api_client):
    create_posts_newest_first(20)

    assert api_client.get("/posts").json()["nextCursor"] is None


def test_posts_with_equal_timestamps_appear_once_each(api_client):
    post_ids = create_posts_newest_first(45, interval=timedelta(0))

    assert sorted(chain(*read_all_pages(api_client, "/posts"))) == sorted(post_ids)


def test_new_post_does_not_shift_the_next_page(api_client):
    post_ids = create_posts_newest_first(22)
    cursor = api_client.get("/posts").json()["nextCursor"]
    PostFactory()

    assert get_result_ids(api_client.get("/posts", {"cursor": cursor})) == post_ids[20:]


@pytest.mark.parametrize(
    ("interval", "expected_query_count"), [(timedelta(minutes=1), 4), (timedelta(days=10), 6)]
)
def test_query_count_depends_only_on_the_time_windows_searched(
    api_client, django_assert_num_queries, interval, expected_query_count
):
    create_posts_newest_first(25, interval=interval, locality=TownFactory())

    with django_assert_num_queries(expected_query_count):
        api_client.get("/posts")
