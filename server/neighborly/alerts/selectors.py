from django.db.models import QuerySet

from neighborly.accounts.models import User
from neighborly.accounts.selectors import get_blocked_user_ids
from neighborly.alerts.models import AlertSubscription
from neighborly.geo.expressions import build_bounding_box_filter, build_distance_km_expression
from neighborly.posts.feed import RADIUS_CHOICES_KM
from neighborly.posts.models import Post, PostStatus

HOME_POINT_FIELDS = {"lat_field": "home_lat", "lng_field": "home_lng"}


def get_alert_subscription(user: User) -> AlertSubscription:
    """Return the stored subscription, or an unsaved, disabled one."""
    return AlertSubscription.objects.filter(user=user).first() or AlertSubscription(user=user)


def select_alert_recipients(post: Post) -> QuerySet[User]:
    """Return the users whose subscription matches `post`, and who could offer help on it."""
    if post.status != PostStatus.OPEN:
        return User.objects.none()

    distance_km = build_distance_km_expression(post.point, **HOME_POINT_FIELDS)
    return User.objects.filter(
        build_bounding_box_filter(post.point, max(RADIUS_CHOICES_KM), **HOME_POINT_FIELDS),
        alert_subscription__is_enabled=True,
        alert_subscription__categories__contains=[post.category],
        alert_subscription__radius_km__gte=distance_km,
        suspended_at__isnull=True,
    ).exclude(id__in={post.author_id, *get_blocked_user_ids(post.author_id)})
