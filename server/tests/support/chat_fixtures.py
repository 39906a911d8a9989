"""Conversations on `post`, where `user` is the requester and `other_user` the helper."""

import pytest

from neighborly.workflows.status_changes import assign_helper, complete_post
from tests.factories.accounts import BlockFactory
from tests.factories.chat import create_conversation


@pytest.fixture
def conversation(post, other_user):
    return create_conversation(post, other_user)


@pytest.fixture
def second_conversation(post):
    """The offer of a third user. List it before `assigned_post` or `done_post`."""
    return create_conversation(post)


@pytest.fixture
def assigned_post(conversation, user, other_user):
    return assign_helper(post_id=conversation.post_id, user=user, helper_id=other_user.id)


@pytest.fixture
def done_post(assigned_post, user):
    return complete_post(post_id=assigned_post.id, user=user)


@pytest.fixture(params=["blocked_by_requester", "blocked_by_helper"])
def create_block(request, user, other_user):
    """Runs the test twice, with a function that creates the block in either direction."""
    if request.param == "blocked_by_requester":
        return lambda: BlockFactory(blocker=user, blocked=other_user)
    return lambda: BlockFactory(blocker=other_user, blocked=user)
