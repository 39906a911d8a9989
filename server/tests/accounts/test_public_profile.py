from uuid import uuid4

import pytest

from neighborly.accounts.models import User
from neighborly.accounts.services.erasure import erase_user
from neighborly.posts.models import PostStatus
from tests.factories.accounts import BlockFactory, UserFactory
from tests.factories.posts import PostFactory
from tests.support.api import get_error


def test_profile_has_only_public_fields(api_client, other_user):
    profile = api_client.get(f"/users/{other_user.id}").json()

    assert set(profile) == {
        "id",
        "displayName",
        "photoUrl",
        "ratingAverage",
        "ratingCount",
        "isVerified",
        "isDeleted",
        "createdAt",
        "helpedCount",
        "isBlockedByMe",
    }


@pytest.mark.parametrize(
    ("rating_sum", "rating_count", "expected_average"),
    [(0, 0, None), (5, 1, 5.0), (17, 4, 4.3), (13, 3, 4.3), (87, 20, 4.4)],
)
def test_rating_average_is_rounded_half_up(api_client, rating_sum, rating_count, expected_average):
    rated_user = UserFactory(rating_sum=rating_sum, rating_count=rating_count)

    assert api_client.get(f"/users/{rated_user.id}").json()["ratingAverage"] == expected_average


def test_helped_count_includes_only_done_posts(api_client, other_user):
    PostFactory(helper=other_user, status=PostStatus.DONE)
    PostFactory(helper=other_user, status=PostStatus.IN_PROGRESS)
    PostFactory(helper=other_user, status=PostStatus.CLOSED)

    assert api_client.get(f"/users/{other_user.id}").json()["helpedCount"] == 1


def test_blocker_sees_the_block(api_client, user, other_user):
    BlockFactory(blocker=user, blocked=other_user)

    assert api_client.get(f"/users/{other_user.id}").json()["isBlockedByMe"] is True


def test_blocked_user_does_not_see_the_block(api_client, user, other_user):
    BlockFactory(blocker=other_user, blocked=user)

    assert api_client.get(f"/users/{other_user.id}").json()["isBlockedByMe"] is False


def test_deleted_user_is_shown_as_former_neighbor(api_client, other_user):
    erase_user(other_user)

    profile = api_client.get(f"/users/{other_user.id}").json()

    assert (profile["displayName"], profile["isDeleted"]) == ("Former neighbor", True)


def test_operator_has_no_profile(api_client):
    operator = User.objects.create_superuser("operator", "a-long-password")

    assert get_error(api_client.get(f"/users/{operator.id}")) == (404, "not_found")


def test_unknown_user_is_not_found(api_client):
    assert get_error(api_client.get(f"/users/{uuid4()}")) == (404, "not_found")
