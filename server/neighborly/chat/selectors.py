from dataclasses import dataclass
from functools import cache
from uuid import UUID

from django.db.models import Case, Exists, F, OuterRef, Q, QuerySet, Sum, When

from neighborly.accounts.models import Block, User
from neighborly.accounts.selectors import get_blocked_user_ids
from neighborly.chat.models import Conversation, Message
from neighborly.core.errors import NotFoundError
from neighborly.core.pagination import PAGE_SIZE
from neighborly.posts.models import Post


@dataclass(frozen=True)
class MessagePage:
    results: list[Message]
    has_more: bool


def select_conversations() -> QuerySet[Conversation]:
    """Return all conversations, with the annotations that `Conversation` declares."""
    return _build_annotated_queryset().all()


def get_conversation(
    conversations: QuerySet[Conversation], conversation_id: UUID, *, user_id: UUID
) -> Conversation:
    """Return one of `conversations`, or raise NotFoundError unless `user_id` is a participant."""
    try:
        return filter_by_participant(conversations, user_id).get(id=conversation_id)
    except Conversation.DoesNotExist:
        raise NotFoundError(f"conversation {conversation_id} does not exist") from None


def filter_by_participant(
    conversations: QuerySet[Conversation], user_id: UUID
) -> QuerySet[Conversation]:
    return conversations.filter(Q(requester_id=user_id) | Q(helper_id=user_id))


def list_unblocked_conversations(post: Post) -> QuerySet[Conversation]:
    return post.conversations.exclude(helper_id__in=get_blocked_user_ids(post.author_id))


def get_unread_count(user_id: UUID) -> int:
    own_unread_count = Case(
        When(requester_id=user_id, then="requester_unread_count"), default="helper_unread_count"
    )
    conversations = filter_by_participant(Conversation.objects.all(), user_id)
    return int(conversations.aggregate(total=Sum(own_unread_count, default=0))["total"])


def list_undelivered_last_messages(user_id: UUID) -> QuerySet[Message]:
    """Return the last message of each conversation that holds undelivered ones for `user_id`."""
    is_pending_for_requester = Q(
        conversation__requester_id=user_id,
        conversation__requester_unread_count__gt=0,
        conversation__requester_last_delivered_sequence_number__lt=F("sequence_number"),
    )
    is_pending_for_helper = Q(
        conversation__helper_id=user_id,
        conversation__helper_unread_count__gt=0,
        conversation__helper_last_delivered_sequence_number__lt=F("sequence_number"),
    )
    return Message.objects.filter(
        is_pending_for_requester | is_pending_for_helper,
        sequence_number=F("conversation__last_sequence_number"),
    )


def list_messages_before(conversation: Conversation, sequence_number: int | None) -> MessagePage:
    """Return the page below `sequence_number`, or the newest page if that is None."""
    last_number = conversation.last_sequence_number
    if sequence_number is not None:
        last_number = min(last_number, sequence_number - 1)
    first_number = last_number - PAGE_SIZE + 1
    messages = _list_message_range(conversation, first_number, last_number)
    return MessagePage(results=messages, has_more=first_number > 1)


def list_messages_after(conversation: Conversation, sequence_number: int) -> MessagePage:
    last_number = sequence_number + PAGE_SIZE
    messages = _list_message_range(conversation, sequence_number + 1, last_number)
    return MessagePage(results=messages, has_more=last_number < conversation.last_sequence_number)


def _list_message_range(
    conversation: Conversation, first_number: int, last_number: int
) -> list[Message]:
    """Sequence numbers have no gaps, so every page is a closed range of the unique index."""
    messages = conversation.messages.filter(sequence_number__range=(first_number, last_number))
    return list(messages.order_by("sequence_number"))


@cache
def _build_annotated_queryset() -> QuerySet[Conversation]:
    """Built once, because resolving the subqueries costs more than running them.

    Unlike joins, subqueries leave the users' rows unlocked under `select_for_update`.
    """
    requester, helper = OuterRef("requester_id"), OuterRef("helper_id")
    inactive_users = User.objects.exclude(deleted_at=None, suspended_at=None)
    # Two subqueries, because MySQL uses no index for a correlated IN.
    is_requester_inactive = Exists(inactive_users.filter(id=requester))
    is_helper_inactive = Exists(inactive_users.filter(id=helper))
    annotations = {
        "is_blocked_by_requester": Exists(Block.objects.filter(blocker=requester, blocked=helper)),
        "is_blocked_by_helper": Exists(Block.objects.filter(blocker=helper, blocked=requester)),
        "has_inactive_participant": is_requester_inactive | is_helper_inactive,
    }
    return Conversation.objects.annotate(**annotations)
