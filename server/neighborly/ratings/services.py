from uuid import UUID

from django.db import transaction

from neighborly.accounts.guards import lock_users, require_active
from neighborly.accounts.models import User
from neighborly.core.errors import AlreadyRatedError
from neighborly.posts.guards import require_author_or_helper, require_status
from neighborly.posts.models import Post, PostStatus
from neighborly.posts.selectors import get_post
from neighborly.ratings.models import Rating


@transaction.atomic
def create_rating(*, post_id: UUID, rater: User, stars: int, comment: str = "") -> Rating:
    """Rate the other party of a done post, even if the post was removed or either is blocked."""
    # The post needs no lock: once it is done, its status and helper never change.
    post = get_post(Post.objects.all(), post_id, include_removed=True)
    require_author_or_helper(post, rater)
    require_status(post, PostStatus.DONE)
    assert post.helper_id is not None

    ratee_id = post.helper_id if rater.id == post.author_id else post.author_id
    # Lock before the insert: the foreign key's shared lock would deadlock the counter update.
    users = lock_users(rater.id, ratee_id)
    rater, ratee = users[rater.id], users[ratee_id]
    require_active(rater)
    if post.ratings.filter(rater=rater).exists():
        raise AlreadyRatedError(f"user {rater.id} has already rated post {post.id}")

    ratee.rating_sum += stars
    ratee.rating_count += 1
    ratee.save(update_fields=["rating_sum", "rating_count"])
    return post.ratings.create(rater=rater, ratee=ratee, stars=stars, comment=comment)
