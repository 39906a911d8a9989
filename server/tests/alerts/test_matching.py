import re

import pytest
from django.db import connection
from django.utils import timezone

from neighborly.accounts.models import User
from neighborly.alerts.models import AlertSubscription
from neighborly.alerts.selectors import select_alert_recipients
from neighborly.geo.points import Point
from neighborly.posts.models import PostStatus
from tests.factories.accounts import UserFactory
from tests.factories.alerts import AlertSubscriptionFactory, create_subscriber
from tests.factories.geo import get_point_north
from tests.factories.posts import PostFactory


@pytest.mark.parametrize(
    ("radius_km", "distance_km", "is_expected"),
    [(1, 0.99, True), (1, 1.01, False), (10, 9.99, True), (10, 10.01, False)],
)
def test_post_must_be_within_the_radius_of_the_subscriber(radius_km, distance_km, is_expected):
    create_subscriber(radius_km=radius_km)

    post = PostFactory(point=get_point_north(distance_km))

    assert select_alert_recipients(post).exists() == is_expected


def test_radius_crosses_the_antimeridian():
    subscriber = create_subscriber(user__home_lat=-16.8, user__home_lng=179.995)

    post = PostFactory(point=Point(lat=-16.8, lng=-179.995))

    assert list(select_alert_recipients(post)) == [subscriber]


def test_any_subscribed_category_matches(post):
    subscriber = create_subscriber(categories=["tech", post.category])

    assert list(select_alert_recipients(post)) == [subscriber]


def test_other_category_does_not_match(post):
    create_subscriber(categories=["tech"])

    assert not select_alert_recipients(post)


def test_disabled_subscription_does_not_match(post):
    create_subscriber(is_enabled=False)

    assert not select_alert_recipients(post)


def test_author_is_not_a_recipient(post):
    create_subscriber(user=post.author)

    assert not select_alert_recipients(post)


def test_suspended_user_is_not_a_recipient(post):
    create_subscriber(user__suspended_at=timezone.now())

    assert not select_alert_recipients(post)


def test_closed_post_has_no_recipients():
    create_subscriber()

    assert not select_alert_recipients(PostFactory(status=PostStatus.CLOSED))


@pytest.mark.django_db(transaction=True)
def test_matching_uses_the_home_point_index(post):
    users = [UserFactory.build(home_lat=index / 10) for index in range(800)]
    User.objects.bulk_create(users)
    AlertSubscription.objects.bulk_create(
        AlertSubscriptionFactory.build(user=user) for user in users
    )
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE TABLE accounts_user, alerts_alertsubscription")

    query_plan = select_alert_recipients(post).explain(format="json")

    assert re.search(r"\bkey\W+user_home_point", query_plan)
