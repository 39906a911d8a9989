from collections.abc import Iterable
from uuid import UUID

from django.db.models import QuerySet

from neighborly.accounts.models import User
from neighborly.accounts.selectors import list_public_user_fields
from neighborly.core.errors import NotFoundError, PostRemovedError
from neighborly.geo.points import Point, calculate_distance_km
from neighborly.posts.models import Post, PostStatus

DISTANCE_DECIMAL_PLACES = 3
DISPLAYED_FIELDS = (
    "public_slug",
    "category",
    "title",
    "body",
    "needed_by",
    "lat",
    "lng",
    "locality",
    "status",
    "helper",
    "offer_count",
    "created_at",
    "updated_at",
    "removed_at",
)


def get_post(posts: QuerySet[Post], post_id: UUID, *, include_removed: bool = False) -> Post:
    """Return one of `posts`, or raise NotFoundError or PostRemovedError."""
    try:
        post = posts.get(id=post_id)
    except Post.DoesNotExist:
        raise NotFoundError(f"post {post_id} does not exist") from None
    if post.is_removed and not include_removed:
        raise PostRemovedError(f"post {post_id} was removed")
    return post


def select_posts_for_display() -> QuerySet[Post]:
    """Return all posts, joined to the rows that a serialized post reads."""
    posts = Post.objects.select_related("author", "locality")
    return posts.only(*DISPLAYED_FIELDS, *list_public_user_fields("author"))


def set_distances(posts: Iterable[Post], viewer_point: Point | None) -> None:
    if viewer_point is None:
        return
    for post in posts:
        distance_km = calculate_distance_km(viewer_point, post.point)
        post.distance_km = round(distance_km, DISTANCE_DECIMAL_PLACES)


def select_own_posts(*, author: User, status: str | None) -> QuerySet[Post]:
    posts = select_posts_for_display().filter(author=author, removed_at__isnull=True)
    return posts.filter(status=status) if status else posts


def count_helped_posts(helper: User) -> int:
    return Post.objects.filter(helper=helper, status=PostStatus.DONE).count()
