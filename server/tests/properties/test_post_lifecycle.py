"""Random sequences of actions on one post, compared with a model of the rules."""

from contextlib import ExitStack

from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from neighborly.accounts.models import User
from neighborly.posts.models import Post
from tests.factories.accounts import UserFactory
from tests.support.api import create_api_client
from tests.support.chat import get_last_message
from tests.support.examples import isolate_example
from tests.support.posts import submit_post
from tests.support.sockets import build_receipt_payload, build_send_payload, dispatch_as

AUTHOR = "author"
HELPERS = ["first_helper", "second_helper"]
# Closing and removal are final, so they are enabled only after this many other requests.
MIN_REQUEST_COUNT_BEFORE_ENDING = 10

helpers = st.sampled_from(HELPERS)
actors = st.just(AUTHOR) | helpers
may_end = precondition(lambda machine: machine.request_count >= MIN_REQUEST_COUNT_BEFORE_ENDING)


class PostLifecycle(RuleBasedStateMachine):
    def __init__(self):
        super().__init__()
        self.exit_stack = ExitStack()
        self.exit_stack.enter_context(isolate_example())
        self.users = {name: UserFactory() for name in [AUTHOR, *HELPERS]}
        self.clients = {name: create_api_client(user) for name, user in self.users.items()}
        self.post = Post.objects.get(id=submit_post(self.clients[AUTHOR]).json()["id"])
        self.request_count = 0

        self.status = "open"
        self.is_removed = False
        self.assigned_helper = None
        self.offering_helpers = set()
        self.blocked_helpers = set()
        self.stars_by_ratee = {}

    def teardown(self):
        self.exit_stack.close()

    def send_request(self, actor, method, subpath, *, is_allowed, body=None):
        """Assert that the server agrees with `is_allowed`, and return it."""
        self.request_count += 1
        response = getattr(self.clients[actor], method)(f"/posts/{self.post.id}{subpath}", body)
        expected_statuses = (200, 201, 204) if is_allowed else (400, 403, 409, 410)
        assert response.status_code in expected_statuses, response.content
        return is_allowed

    def has_status(self, *statuses):
        return not self.is_removed and self.status in statuses

    def find_conversation(self, helper):
        return self.post.conversations.filter(helper=self.users[helper]).first()

    @initialize(status=st.sampled_from(["open", "in_progress", "done"]))
    def advance_to_status(self, status):
        """Random actions alone would seldom reach a done post."""
        self.offer_help(HELPERS[0])
        if status != "open":
            self.assign_helper(AUTHOR, HELPERS[0])
        if status == "done":
            self.complete_post(AUTHOR)

    @rule(actor=actors)
    def offer_help(self, actor):
        is_repeat = actor in self.offering_helpers and not self.is_removed
        may_offer = actor != AUTHOR and actor not in self.blocked_helpers
        is_allowed = may_offer and (self.has_status("open") or is_repeat)
        if self.send_request(actor, "post", "/offers", is_allowed=is_allowed):
            self.offering_helpers.add(actor)

    @rule(actor=actors, helper=helpers)
    def assign_helper(self, actor, helper):
        is_available = helper in self.offering_helpers - self.blocked_helpers
        is_assignable = self.has_status("open") and is_available
        is_repeat = self.has_status("in_progress") and helper == self.assigned_helper
        is_allowed = actor == AUTHOR and (is_assignable or is_repeat)
        body = {"helperId": self.users[helper].id}
        if self.send_request(actor, "put", "/helper", is_allowed=is_allowed, body=body):
            self.status, self.assigned_helper = "in_progress", helper

    @rule(actor=actors)
    def unassign_helper(self, actor):
        is_allowed = actor == AUTHOR and self.has_status("in_progress", "open")
        if self.send_request(actor, "delete", "/helper", is_allowed=is_allowed):
            self.status, self.assigned_helper = "open", None

    @rule(actor=actors)
    def complete_post(self, actor):
        is_party = actor in (AUTHOR, self.assigned_helper)
        is_allowed = is_party and self.has_status("in_progress", "done")
        if self.send_request(actor, "post", "/complete", is_allowed=is_allowed):
            self.status = "done"

    @may_end
    @rule(actor=actors)
    def close_post(self, actor):
        is_allowed = actor == AUTHOR and self.has_status("open", "in_progress", "closed")
        if self.send_request(actor, "post", "/close", is_allowed=is_allowed):
            self.status = "closed"

    @may_end
    @rule(actor=actors)
    def remove_post(self, actor):
        is_allowed = actor == AUTHOR and not self.is_removed
        if self.send_request(actor, "delete", "", is_allowed=is_allowed):
            self.is_removed = True
            self.status = "done" if self.status == "done" else "closed"

    @rule(actor=actors, stars=st.integers(1, 5))
    def create_rating(self, actor, stars):
        ratee = self.assigned_helper if actor == AUTHOR else AUTHOR
        is_party = actor in (AUTHOR, self.assigned_helper)
        is_allowed = is_party and self.status == "done" and ratee not in self.stars_by_ratee
        body = {"stars": stars}
        if self.send_request(actor, "post", "/ratings", is_allowed=is_allowed, body=body):
            self.stars_by_ratee[ratee] = stars

    @rule(helper=helpers)
    def toggle_block(self, helper):
        method = "DELETE" if helper in self.blocked_helpers else "PUT"
        self.clients[helper].generic(method, f"/me/blocks/{self.post.author_id}")
        self.blocked_helpers ^= {helper}

    @rule(actor=actors, helper=helpers)
    def send_message(self, actor, helper):
        if conversation := self.find_conversation(helper):
            payload = build_send_payload(conversation)
            is_allowed = actor in (AUTHOR, helper) and helper not in self.blocked_helpers
            assert dispatch_as(self.users[actor], "message:send", payload)["ok"] == is_allowed

    @rule(actor=actors, helper=helpers)
    def read_messages(self, actor, helper):
        if conversation := self.find_conversation(helper):
            payload = build_receipt_payload(get_last_message(conversation))
            is_allowed = actor in (AUTHOR, helper)
            assert dispatch_as(self.users[actor], "message:read", payload)["ok"] == is_allowed

    @invariant()
    def check_post(self):
        self.post.refresh_from_db()
        assert (self.post.status, self.post.is_removed) == (self.status, self.is_removed)
        assert self.post.helper == self.users.get(self.assigned_helper)
        assert self.post.offer_count == len(self.offering_helpers)

    @invariant()
    def check_rating_counters(self):
        stored_users = User.objects.in_bulk()
        for name, user in self.users.items():
            assert stored_users[user.id].rating_sum == self.stars_by_ratee.get(name, 0)
            assert stored_users[user.id].rating_count == int(name in self.stars_by_ratee)

    @invariant()
    def check_conversation_counters(self):
        for conversation in self.post.conversations.all():
            messages = list(conversation.messages.order_by("sequence_number"))
            expected_numbers = list(range(1, conversation.last_sequence_number + 1))
            assert [message.sequence_number for message in messages] == expected_numbers
            assert conversation.last_message_type == messages[-1].message_type

            sender_ids = [message.sender_id for message in messages if message.read_at is None]
            assert conversation.requester_unread_count == sender_ids.count(conversation.helper_id)
            assert conversation.helper_unread_count == sender_ids.count(conversation.requester_id)


def test_post_and_counters_follow_the_model():
    run_state_machine_as_test(PostLifecycle)
