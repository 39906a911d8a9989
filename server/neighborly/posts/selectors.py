from uuid import UUID

from django.db.models import QuerySet

from neighborly.accounts.models import User
from neighborly.core.errors import NotFoundError, PostRemovedError
from neighborly.posts.models import Post, PostStatus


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
    return Post.objects.select_related("author", "locality")


def list_own_posts(*, author: User, status: str | None) -> QuerySet[Post]:
    posts = select_posts_for_display().filter(author=author, removed_at__isnull=True)
    return posts.filter(status=status) if status else posts


def count_helped_posts(helper: User) -> int:
    return Post.objects.filter(helper=helper, status=PostStatus.DONE).count()
