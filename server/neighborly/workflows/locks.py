from uuid import UUID

from neighborly.accounts.guards import lock_users
from neighborly.accounts.models import User
from neighborly.posts.guards import lock_post
from neighborly.posts.models import Post, PostStatus
from neighborly.posts.selectors import get_post


def lock_post_with_users(post_id: UUID, *user_ids: UUID) -> Post:
    """Lock the post's author and `user_ids`, then the post.

    A write to the post or its conversations can take a shared lock on a user through a foreign
    key. Taken after the post's lock, that one would deadlock.
    """
    author_id = get_post(Post.objects.all(), post_id).author_id
    lock_users(author_id, *user_ids)
    return lock_post(post_id)


def lock_account(user: User) -> User:
    """Lock `user` together with the authors of the posts that the user is assigned to."""
    assigned_posts = user.assigned_posts.filter(status=PostStatus.IN_PROGRESS)
    author_ids = assigned_posts.values_list("author_id", flat=True)
    return lock_users(user.id, *author_ids)[user.id]
