from functools import partial
from uuid import uuid4

import pytest

from neighborly.accounts.services.erasure import erase_user
from neighborly.core.errors import NotAuthenticatedError, OpenPostLimitError
from neighborly.posts.models import Post
from neighborly.posts.services import create_post
from tests.factories.geo import TEL_AVIV
from tests.support.concurrency import THREAD_COUNT, count_instances, run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def create_user_post(user):
    return partial(create_post, author=user, category="moving", title="Move a sofa", point=TEL_AVIV)


def test_open_post_limit_holds_for_parallel_requests(create_user_post):
    results = run_concurrently([create_user_post] * THREAD_COUNT)

    assert Post.objects.count() == 10
    assert count_instances(results, OpenPostLimitError) == THREAD_COUNT - 10


def test_parallel_retries_create_one_post(create_user_post):
    results = run_concurrently([partial(create_user_post, client_id=uuid4())] * THREAD_COUNT)

    assert {post.id for post, _ in results} == {Post.objects.get().id}


def test_parallel_posts_share_one_fuzzed_point(create_user_post):
    run_concurrently([create_user_post] * THREAD_COUNT)

    assert len({post.point for post in Post.objects.all()}) == 1


def test_post_in_flight_during_account_deletion_is_refused(create_user_post, user):
    erase_user(user)

    with pytest.raises(NotAuthenticatedError):
        create_user_post()
