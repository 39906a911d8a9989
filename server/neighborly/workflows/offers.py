from uuid import UUID

from django.db import transaction

from neighborly.accounts.guards import require_active, require_complete_profile, require_not_blocked
from neighborly.accounts.models import User
from neighborly.accounts.selectors import get_user
from neighborly.chat.models import Conversation, MessageType
from neighborly.chat.services.messages import add_status_event
from neighborly.core.errors import SelfOfferForbiddenError
from neighborly.core.rate_limits import RateLimit, enforce_rate_limit
from neighborly.posts.guards import require_status
from neighborly.posts.models import PostStatus
from neighborly.workflows.locks import lock_post_with_users

OFFER_LIMIT = RateLimit("offer_help", "30/day")


@transaction.atomic
def offer_help(*, post_id: UUID, helper: User) -> tuple[Conversation, bool]:
    """Return the helper's conversation on the post, and whether it is new."""
    require_complete_profile(helper)
    post = lock_post_with_users(post_id, helper.id)
    if post.author_id == helper.id:
        raise SelfOfferForbiddenError(f"user {helper.id} is the author of post {post.id}")
    require_active(get_user(helper.id))
    require_not_blocked(helper.id, post.author_id)
    if existing_conversation := post.conversations.filter(helper=helper).first():
        return existing_conversation, False

    require_status(post, PostStatus.OPEN)
    enforce_rate_limit(OFFER_LIMIT, helper.id)

    conversation = post.conversations.create(
        requester_id=post.author_id, helper=helper, last_message_sender_id=helper.id
    )
    post.offer_count += 1
    post.save(update_fields=["offer_count"])
    add_status_event(conversation, actor_id=helper.id, message_type=MessageType.OFFERED)
    return conversation, True
