"""The row lock and the preconditions of writes to a post."""

from uuid import UUID

from neighborly.accounts.models import User
from neighborly.core.errors import InvalidPostStatusError, PermissionDeniedError
from neighborly.posts.models import Post, PostStatus
from neighborly.posts.selectors import get_post


def lock_post(post_id: UUID) -> Post:
    """Lock the post's row. Lock any users first, and any conversations afterwards."""
    return get_post(Post.objects.select_for_update(), post_id)


def require_author(post: Post, user: User) -> None:
    if post.author_id != user.id:
        raise PermissionDeniedError(f"user {user.id} is not the author of post {post.id}")


def require_author_or_helper(post: Post, user: User) -> None:
    if user.id not in (post.author_id, post.helper_id):
        raise PermissionDeniedError(f"user {user.id} is not the author or helper of post {post.id}")


def require_status(post: Post, *allowed_statuses: PostStatus) -> None:
    if post.status not in allowed_statuses:
        raise InvalidPostStatusError(
            f"status of post {post.id} must be {' or '.join(allowed_statuses)}, got {post.status}"
        )
