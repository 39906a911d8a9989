"""The title and body of a message's push notification."""

from typing import NamedTuple

from django.utils.translation import gettext, gettext_lazy

from neighborly.chat.models import Message, MessageType
from neighborly.core.text import isolate_direction

STATUS_EVENT_BODIES = {
    MessageType.HELPER_ASSIGNED: gettext_lazy("You were chosen to help"),
    MessageType.OTHER_HELPER_ASSIGNED: gettext_lazy("Another neighbor is helping"),
    MessageType.REOPENED: gettext_lazy("The request is open again"),
    MessageType.COMPLETED: gettext_lazy("Marked as done. How did it go?"),
    MessageType.CLOSED: gettext_lazy("Help is no longer needed"),
}


class PushText(NamedTuple):
    title: str
    body: str


def build_push_text(message: Message) -> PushText:
    """Return the text in the active language."""
    sender_name = message.sender.display_name
    if message.message_type == MessageType.TEXT:
        return PushText(title=sender_name, body=message.preview)

    post = message.conversation.post
    post_title = gettext("Post removed") if post.is_removed else post.title
    if message.message_type == MessageType.OFFERED:
        title = gettext("%(name)s offered to help") % {"name": isolate_direction(sender_name)}
        return PushText(title=title, body=post_title)

    body = STATUS_EVENT_BODIES[MessageType(message.message_type)]
    return PushText(title=post_title, body=str(body))
