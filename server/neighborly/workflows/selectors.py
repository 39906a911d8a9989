from django.db.models import Exists, OuterRef, Q, QuerySet, Subquery

from neighborly.accounts.models import User
from neighborly.chat.models import Conversation
from neighborly.posts.models import Post
from neighborly.ratings.models import Rating


def annotate_viewer_state(posts: QuerySet[Post], viewer: User) -> QuerySet[Post]:
    """Add `has_rated` and `conversation_id`.

    The conversation is the viewer's own offer or, for the author, the assigned helper's.
    """
    is_own_offer = Q(helper=viewer)
    is_assigned_offer = Q(requester=viewer, helper=OuterRef("helper_id"))
    offers = Conversation.objects.filter(is_own_offer | is_assigned_offer, post=OuterRef("id"))
    return posts.annotate(
        conversation_id=Subquery(offers.values("id")),
        has_rated=Exists(Rating.objects.filter(post=OuterRef("id"), rater=viewer)),
    )
