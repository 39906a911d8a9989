"""Conversations as one participant sees them."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from neighborly.accounts.models import User
from neighborly.accounts.selectors import list_public_user_fields
from neighborly.chat.models import Conversation, Role
from neighborly.chat.presence import Presence, get_presence
from neighborly.chat.selectors import get_conversation, list_inbox_ids, select_conversations
from neighborly.core.pagination import Cursor, build_page, load_in_order
from neighborly.ratings.models import Rating

POST_SUMMARY_FIELDS = ("title", "category", "status", "helper", "offer_count", "removed_at")


@dataclass(frozen=True)
class InboxEntry:
    conversation: Conversation
    other_user: User
    presence: Presence | None
    is_assigned_helper: bool
    has_rated: bool
    can_send: bool
    is_blocked_by_me: bool
    unread_count: int
    last_delivered_sequence_number: int
    last_read_sequence_number: int


@dataclass(frozen=True)
class InboxPage:
    results: list[InboxEntry]
    next_cursor: str | None


def get_inbox_page(
    *, viewer: User, cursor: Cursor | None = None, post_id: UUID | None = None
) -> InboxPage:
    conversations = Conversation.objects.all()
    if post_id:
        conversations = conversations.filter(post_id=post_id)
    conversation_ids = list_inbox_ids(conversations, user_id=viewer.id, cursor=cursor)
    rows = load_in_order(_build_inbox_queryset(), conversation_ids)
    # A message can arrive between the two queries.
    rows.sort(key=lambda conversation: conversation.last_message_at, reverse=True)
    page = build_page(rows, timestamp_field="last_message_at")
    entries = [_build_entry(conversation, viewer) for conversation in page.results]
    return InboxPage(results=entries, next_cursor=page.next_cursor)


def get_inbox_entry(*, viewer: User, conversation_id: UUID) -> InboxEntry:
    conversation = get_conversation(_build_inbox_queryset(), conversation_id, user_id=viewer.id)
    return _build_entry(conversation, viewer)


def _build_entry(conversation: Conversation, viewer: User) -> InboxEntry:
    role = conversation.get_role(viewer.id)
    other_user = conversation.get_other_user(viewer.id)
    return InboxEntry(
        conversation=conversation,
        other_user=other_user,
        presence=get_presence(other_user) if conversation.can_send else None,
        is_assigned_helper=conversation.helper_id == conversation.post.helper_id,
        has_rated=getattr(conversation, f"has_{role}_rated"),
        can_send=conversation.can_send,
        is_blocked_by_me=getattr(conversation, f"is_blocked_by_{role}"),
        unread_count=getattr(conversation, role.unread_count_field),
        last_delivered_sequence_number=getattr(conversation, role.opposite.last_delivered_field),
        last_read_sequence_number=getattr(conversation, role.opposite.last_read_field),
    )


@cache
def _build_inbox_queryset() -> QuerySet[Conversation]:
    """Annotate both roles, so that the queryset is built once for every viewer."""
    ratings = Rating.objects.filter(post=OuterRef("post_id"))
    return (
        select_conversations()
        .select_related("post", "requester", "helper")
        .only(*_list_inbox_fields())
        .annotate(
            has_requester_rated=Exists(ratings.filter(rater=OuterRef("requester_id"))),
            has_helper_rated=Exists(ratings.filter(rater=OuterRef("helper_id"))),
        )
    )


def _list_inbox_fields() -> list[str]:
    field_names = [field.name for field in Conversation._meta.get_fields() if field.concrete]
    field_names += [f"post__{field_name}" for field_name in POST_SUMMARY_FIELDS]
    for role in Role:
        field_names += [*list_public_user_fields(role), f"{role}__last_seen_at"]
    return field_names
