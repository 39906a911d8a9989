from functools import partial

import pytest

from neighborly.core.errors import AlreadyRatedError
from neighborly.ratings.services import create_rating
from tests.factories.posts import PostFactory
from tests.support.concurrency import THREAD_COUNT, count_instances, run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def rate_post(post, rater):
    return create_rating(post_id=post.id, rater=rater, stars=4)


def test_parallel_repeats_of_one_rating_count_once(done_post, user, other_user):
    results = run_concurrently([partial(rate_post, done_post, user)] * THREAD_COUNT)

    other_user.refresh_from_db()
    assert (other_user.rating_sum, other_user.rating_count) == (4, 1)
    assert count_instances(results, AlreadyRatedError) == THREAD_COUNT - 1


def test_parallel_ratings_in_both_directions_are_all_counted(user, other_user):
    posts = PostFactory.create_batch(10, author=user, helper=other_user, status="done")

    run_concurrently(
        [partial(rate_post, post, rater) for post in posts for rater in (user, other_user)]
    )

    for ratee in (user, other_user):
        ratee.refresh_from_db()
        assert (ratee.rating_sum, ratee.rating_count) == (40, 10)
