from contextlib import suppress
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from django.db.models import Case, Exists, OuterRef, Q, QuerySet, Sum, When

from neighborly.accounts.models import Block, User
from neighborly.accounts.selectors import get_blocked_user_ids
from neighborly.chat.models import Conversation, Message
from neighborly.core.errors import NotFoundError
from neighborly.core.pagination import PAGE_SIZE, Cursor, order_from_cursor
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
    with suppress(Conversation.DoesNotExist):
        conversation = conversations.get(id=conversation_id)
        if user_id in conversation.participant_ids:
            return conversation
    raise NotFoundError(f"conversation {conversation_id} does not exist")


def list_inbox_ids(
    conversations: QuerySet[Conversation], *, user_id: UUID, cursor: Cursor | None
) -> list[UUID]:
    """Return the ids of the user's next PAGE_SIZE + 1 `conversations`, by last activity.

    Each role is read in the order of its own index. With OR, MySQL would sort the whole inbox.
    """
    ordered_rows = order_from_cursor(
        conversations, cursor=cursor, timestamp_field="last_message_at"
    )
    sort_keys = ordered_rows.values_list("last_message_at", "id")
    row_count = PAGE_SIZE + 1
    as_requester = sort_keys.filter(requester_id=user_id)[:row_count]
    as_helper = sort_keys.filter(helper_id=user_id)[:row_count]
    merged_keys = as_requester.union(as_helper, all=True).order_by("-last_message_at", "-id")
    return [conversation_id for _, conversation_id in merged_keys[:row_count]]


def select_unblocked_conversations(post: Post) -> QuerySet[Conversation]:
    return post.conversations.exclude(helper_id__in=get_blocked_user_ids(post.author_id))


def get_unread_count(user_id: UUID) -> int:
    own_unread_count = Case(
        When(requester_id=user_id, then="requester_unread_count"), default="helper_unread_count"
    )
    conversations = _select_unread_conversations(user_id)
    return int(conversations.aggregate(total=Sum(own_unread_count, default=0))["total"])


def select_undelivered_conversations(user_id: UUID) -> QuerySet[Conversation]:
    own_watermark = Case(
        When(requester_id=user_id, then="requester_last_delivered_sequence_number"),
        default="helper_last_delivered_sequence_number",
    )
    return _select_unread_conversations(user_id).filter(last_sequence_number__gt=own_watermark)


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


def _select_unread_conversations(user_id: UUID) -> QuerySet[Conversation]:
    return Conversation.objects.filter(
        Q(requester_id=user_id, requester_unread_count__gt=0)
        | Q(helper_id=user_id, helper_unread_count__gt=0)
    )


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
