"""Finds the author and the text of what a user reports."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q

from neighborly.accounts.models import User
from neighborly.accounts.selectors import get_user
from neighborly.chat.models import Message, MessageType
from neighborly.core.errors import NotFoundError
from neighborly.moderation.models import ReportTargetType
from neighborly.posts.models import Post
from neighborly.posts.selectors import get_post


@dataclass(frozen=True)
class ReportTarget:
    user_id: UUID
    text: str


def get_report_target(*, reporter: User, target_type: str, target_id: UUID) -> ReportTarget:
    """Raise NotFoundError if the target does not exist or is not visible to `reporter`."""
    match ReportTargetType(target_type):
        case ReportTargetType.POST:
            # Otherwise an author could escape a report by removing the post.
            post = get_post(Post.objects.all(), target_id, include_removed=True)
            return ReportTarget(post.author_id, f"{post.title}\n\n{post.body}".strip())
        case ReportTargetType.USER:
            user = get_user(target_id)
            return ReportTarget(user.id, user.display_name)
        case ReportTargetType.MESSAGE:
            message = _get_text_message(target_id, participant=reporter)
            return ReportTarget(message.sender_id, message.text)


def _get_text_message(message_id: UUID, *, participant: User) -> Message:
    is_participant = Q(conversation__requester=participant) | Q(conversation__helper=participant)
    try:
        return Message.objects.get(is_participant, id=message_id, message_type=MessageType.TEXT)
    except Message.DoesNotExist:
        raise NotFoundError(f"text message {message_id} does not exist") from None
