import pytest

from neighborly.posts.models import PostStatus
from tests.factories.geo import TownFactory
from tests.factories.posts import PostFactory
from tests.support.api import get_field_errors, get_result_ids, read_all_pages


def test_list_excludes_the_posts_of_other_users(api_client, post):
    PostFactory()

    assert get_result_ids(api_client.get("/me/posts")) == [post.id]


def test_list_excludes_removed_posts(api_client, user):
    PostFactory(author=user, removed=True)

    assert get_result_ids(api_client.get("/me/posts")) == []


@pytest.mark.parametrize("status", PostStatus.values)
def test_list_filters_by_status(api_client, user, status):
    posts = {value: PostFactory(author=user, status=value) for value in PostStatus.values}

    assert get_result_ids(api_client.get("/me/posts", {"status": status})) == [posts[status].id]


def test_unknown_status_is_refused(api_client):
    response = api_client.get("/me/posts", {"status": "removed"})

    assert get_field_errors(response) == {"status": ["invalid_choice"]}


def test_list_is_paginated_newest_first(api_client, user):
    posts = PostFactory.create_batch(21, author=user, status=PostStatus.CLOSED)
    expected_ids = [post.id for post in reversed(posts)]

    assert read_all_pages(api_client, "/me/posts") == [expected_ids[:20], expected_ids[20:]]


def test_list_has_a_constant_query_count(api_client, user, django_assert_num_queries):
    PostFactory.create_batch(5, author=user, locality=TownFactory())

    with django_assert_num_queries(2):
        api_client.get("/me/posts")
