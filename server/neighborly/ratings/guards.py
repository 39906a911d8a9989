from neighborly.accounts.models import User
from neighborly.core.errors import PermissionDeniedError
from neighborly.posts.models import Post


def require_author_or_helper(post: Post, user: User) -> None:
    if user.id not in (post.author_id, post.helper_id):
        raise PermissionDeniedError(f"user {user.id} is not the author or helper of post {post.id}")
