from uuid import uuid4

import pytest

from neighborly.core.pagination import PAGE_SIZE
from tests.factories.ratings import RatingFactory
from tests.support.api import get_error, get_result_ids, read_all_pages


def fetch_ratings(client, ratee):
    return client.get(f"/users/{ratee.id}/ratings")


def test_rating_shows_its_rater_stars_and_comment(other_user, api_client):
    rating = RatingFactory(ratee=other_user, stars=4, comment="Very patient.")

    [row] = fetch_ratings(api_client, other_user).json()["results"]

    assert row.keys() == {"id", "rater", "stars", "comment", "createdAt"}
    assert row["rater"]["id"] == str(rating.rater_id)
    assert (row["stars"], row["comment"]) == (4, "Very patient.")


def test_list_omits_the_ratings_that_the_user_gave(other_user, api_client):
    RatingFactory(rater=other_user)

    assert get_result_ids(fetch_ratings(api_client, other_user)) == []


def test_ratings_are_paginated_newest_first(other_user, api_client):
    ratings = RatingFactory.create_batch(PAGE_SIZE + 1, ratee=other_user)

    pages = read_all_pages(api_client, f"/users/{other_user.id}/ratings")

    expected_ids = [rating.id for rating in reversed(ratings)]
    assert pages == [expected_ids[:PAGE_SIZE], expected_ids[PAGE_SIZE:]]


@pytest.mark.parametrize("rating_count", [1, PAGE_SIZE])
def test_query_count_is_constant(other_user, api_client, django_assert_num_queries, rating_count):
    RatingFactory.create_batch(rating_count, ratee=other_user)

    with django_assert_num_queries(3):
        fetch_ratings(api_client, other_user)


def test_ratings_of_an_unknown_user_are_not_found(api_client):
    assert get_error(api_client.get(f"/users/{uuid4()}/ratings")) == (404, "not_found")
