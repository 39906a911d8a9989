import pytest
from django.contrib.admin.models import LogEntry
from django.utils import timezone

from tests.factories.accounts import UserFactory
from tests.factories.moderation import report_target
from tests.factories.posts import PostFactory
from tests.factories.ratings import RatingFactory
from tests.support.admin import get_list_url, run_action


@pytest.mark.parametrize(
    ("action", "create_target", "expected_message"),
    [
        ("dismiss_reports", lambda: report_target(PostFactory()), "Dismissed the report."),
        ("remove_posts", PostFactory, "Removed the post."),
        ("suspend_users", UserFactory, "Suspended the user."),
        ("restore_users", lambda: UserFactory(suspended_at=timezone.now()), "Restored the user."),
        ("delete_accounts", UserFactory, "Deleted the account."),
        ("hide_comments", RatingFactory, "Hid the comment."),
        (
            "show_comments",
            lambda: RatingFactory(comment_hidden_at=timezone.now()),
            "Showed the comment again.",
        ),
    ],
)
def test_repeated_action_is_logged_once(
    operator_client, operator, action, create_target, expected_message
):
    target = create_target()

    run_action(operator_client, action, target)
    run_action(operator_client, action, target)

    entry = LogEntry.objects.get()
    assert (entry.user, entry.get_edited_object()) == (operator, target)
    assert expected_message in operator_client.get(get_list_url(LogEntry)).text


def test_log_entry_cannot_be_deleted(operator_client, post):
    run_action(operator_client, "remove_posts", post)
    url = f"{get_list_url(LogEntry)}{LogEntry.objects.get().pk}/delete/"

    assert operator_client.post(url, {"post": "yes"}).status_code == 403
