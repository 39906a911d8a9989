from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from django.db import models
from django.utils import timezone

from neighborly.accounts.models import User
from neighborly.posts.models import Post

MESSAGE_MAX_LENGTH = 2000
PREVIEW_MAX_LENGTH = 120
MAX_SEQUENCE_NUMBER = 2**31 - 1


class MessageType(models.TextChoices):
    TEXT = "text"
    OFFERED = "offered"
    HELPER_ASSIGNED = "helper_assigned"
    OTHER_HELPER_ASSIGNED = "other_helper_assigned"
    REOPENED = "reopened"
    COMPLETED = "completed"
    CLOSED = "closed"


class Role(StrEnum):
    """One side of a conversation, with the names of that side's `Conversation` fields."""

    REQUESTER = "requester"
    HELPER = "helper"

    @property
    def opposite(self) -> "Role":
        return Role.HELPER if self is Role.REQUESTER else Role.REQUESTER

    @property
    def unread_count_field(self) -> str:
        return f"{self}_unread_count"

    @property
    def last_delivered_field(self) -> str:
        return f"{self}_last_delivered_sequence_number"

    @property
    def last_read_field(self) -> str:
        return f"{self}_last_read_sequence_number"


class Conversation(models.Model):
    """One helper's offer on a post. Counters and watermarks change only under this row's lock."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    post = models.ForeignKey(Post, on_delete=models.CASCADE, related_name="conversations")
    requester = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    helper = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")

    # Copied from the newest message, so that the inbox reads no message rows.
    last_sequence_number = models.PositiveIntegerField(default=0)
    last_message_at = models.DateTimeField(default=timezone.now)
    last_message_preview = models.CharField(max_length=PREVIEW_MAX_LENGTH, blank=True)
    last_message_type = models.CharField(
        max_length=32, choices=MessageType, default=MessageType.OFFERED
    )
    last_message_sender_id = models.UUIDField()

    requester_unread_count = models.PositiveIntegerField(default=0)
    requester_last_delivered_sequence_number = models.PositiveIntegerField(default=0)
    requester_last_read_sequence_number = models.PositiveIntegerField(default=0)
    helper_unread_count = models.PositiveIntegerField(default=0)
    helper_last_delivered_sequence_number = models.PositiveIntegerField(default=0)
    helper_last_read_sequence_number = models.PositiveIntegerField(default=0)

    # Annotations, present on the rows of `select_conversations()`.
    is_blocked_by_requester: bool
    is_blocked_by_helper: bool
    has_inactive_participant: bool

    class Meta:
        indexes = [
            # InnoDB ties a foreign key to the first index that starts with its column, and locks
            # the user whenever an entry of that index changes. These two never change.
            models.Index(fields=["requester"], name="conversation_requester"),
            models.Index(fields=["helper"], name="conversation_helper"),
            models.Index(fields=["requester", "last_message_at"], name="requester_inbox"),
            models.Index(fields=["helper", "last_message_at"], name="helper_inbox"),
            models.Index(fields=["requester", "requester_unread_count"], name="requester_unread"),
            models.Index(fields=["helper", "helper_unread_count"], name="helper_unread"),
        ]
        constraints = [
            models.UniqueConstraint(fields=["post", "helper"], name="conversation_unique_offer"),
            models.CheckConstraint(
                condition=~models.Q(requester=models.F("helper")),
                name="conversation_distinct_participants",
            ),
        ]

    def __str__(self) -> str:
        return f"Conversation {self.id}"

    @property
    def participant_ids(self) -> tuple[UUID, UUID]:
        return self.requester_id, self.helper_id

    @property
    def is_blocked(self) -> bool:
        return self.is_blocked_by_requester or self.is_blocked_by_helper

    @property
    def can_send(self) -> bool:
        return not self.is_blocked and not self.has_inactive_participant

    def get_role(self, user_id: UUID) -> Role:
        return Role.REQUESTER if user_id == self.requester_id else Role.HELPER

    def get_other_user_id(self, user_id: UUID) -> UUID:
        return self.helper_id if user_id == self.requester_id else self.requester_id

    def get_other_user(self, user_id: UUID) -> User:
        return self.helper if user_id == self.requester_id else self.requester

    def save_changes(self, values_by_field: dict[str, Any]) -> None:
        for field_name, value in values_by_field.items():
            setattr(self, field_name, value)
        self.save(update_fields=values_by_field)


class Message(models.Model):
    """A text, or a status event with empty `text` and no `client_id`."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    conversation = models.ForeignKey(
        Conversation, on_delete=models.CASCADE, related_name="messages"
    )
    # The sender is a participant, whom the conversation's foreign keys already protect. A
    # constraint here would lock the user after the conversation, against the lock order.
    sender = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="+", db_constraint=False, db_index=False
    )
    client_id = models.UUIDField(null=True)
    sequence_number = models.PositiveIntegerField()
    message_type = models.CharField(max_length=32, choices=MessageType, default=MessageType.TEXT)
    text = models.CharField(max_length=MESSAGE_MAX_LENGTH, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)
    delivered_at = models.DateTimeField(null=True)
    read_at = models.DateTimeField(null=True)
    is_push_sent = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["conversation", "sequence_number"], name="message_unique_sequence_number"
            ),
            models.UniqueConstraint(
                fields=["sender", "client_id"], name="message_unique_client_id"
            ),
        ]
        indexes = [models.Index(fields=["read_at", "created_at"], name="message_unread_by_age")]

    def __str__(self) -> str:
        return f"Message {self.id}"

    @property
    def preview(self) -> str:
        """The start of `text` on one line, for the inbox and notifications."""
        single_line = " ".join(self.text.split())
        if len(single_line) <= PREVIEW_MAX_LENGTH:
            return single_line
        return single_line[: PREVIEW_MAX_LENGTH - 1] + "…"
