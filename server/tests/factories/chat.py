"""Conversations and messages, created through the services so that their counters are right."""

from uuid import uuid4

from neighborly.chat.services.messages import send_message
from neighborly.chat.services.receipts import mark_delivered, mark_read
from neighborly.workflows.offers import offer_help
from tests.factories.accounts import UserFactory
from tests.factories.posts import PostFactory


def create_conversation(post=None, helper=None):
    """Return a conversation whose only message is the helper's `offered` event."""
    post = post or PostFactory()
    conversation, _ = offer_help(post_id=post.id, helper=helper or UserFactory())
    return conversation


def send_text(conversation, sender, text="On my way", client_id=None):
    return send_message(
        conversation_id=conversation.id,
        sender_id=sender.id,
        client_id=client_id or uuid4(),
        text=text,
    )


def read_up_to(message, reader):
    mark_read(
        conversation_id=message.conversation_id, user_id=reader.id, up_to_message_id=message.id
    )


def deliver_up_to(message, recipient):
    mark_delivered(
        conversation_id=message.conversation_id, user_id=recipient.id, up_to_message_id=message.id
    )
