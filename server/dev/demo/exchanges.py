"""Replays offers, messages and ratings through the real services, at past times."""

from datetime import timedelta
from uuid import uuid4

import time_machine

from dev.demo.files import Record
from dev.demo.users import get_demo_user
from neighborly.accounts.models import User
from neighborly.chat.models import Conversation
from neighborly.chat.services.messages import send_message
from neighborly.chat.services.receipts import mark_read
from neighborly.posts.models import Post
from neighborly.ratings.services import create_rating
from neighborly.workflows.offers import offer_help
from neighborly.workflows.posts import remove_post
from neighborly.workflows.status_changes import assign_helper, close_post, complete_post

STEP_INTERVAL = timedelta(minutes=7)


def replay_exchange(post: Post, steps: list[Record]) -> None:
    for step_number, step in enumerate(steps, start=1):
        with time_machine.travel(post.created_at + step_number * STEP_INTERVAL):
            _replay_step(post, step)


def _replay_step(post: Post, step: Record) -> None:
    actor = get_demo_user(step["by"])
    helper = get_demo_user(step["helper"]) if "helper" in step else actor
    match step["action"]:
        case "offer":
            offer_help(post_id=post.id, helper=actor)
        case "read":
            _read_conversation(post.conversations.get(helper=helper), actor)
        case "send":
            _send_reply(post.conversations.get(helper=helper), actor, step["text"])
        case "assign":
            assign_helper(post_id=post.id, user=actor, helper_id=helper.id)
        case "complete":
            complete_post(post_id=post.id, user=actor)
        case "close":
            close_post(post_id=post.id, user=actor)
        case "remove":
            remove_post(post_id=post.id, user=actor)
        case "rate":
            comment = step.get("comment", "")
            create_rating(post_id=post.id, rater=actor, stars=step["stars"], comment=comment)
        case action:
            raise ValueError(f"unknown action {action!r} in exchanges.toml")


def _read_conversation(conversation: Conversation, user: User) -> None:
    last_message = conversation.messages.latest("sequence_number")
    mark_read(conversation_id=conversation.id, user_id=user.id, up_to_message_id=last_message.id)


def _send_reply(conversation: Conversation, sender: User, text: str) -> None:
    _read_conversation(conversation, sender)
    send_message(conversation_id=conversation.id, sender_id=sender.id, client_id=uuid4(), text=text)
