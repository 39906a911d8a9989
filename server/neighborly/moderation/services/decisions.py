"""What an operator can do. Each function logs its change, and returns whether it made one."""

from django.contrib.admin.models import CHANGE, LogEntry
from django.db import transaction
from django.db.models import Model
from django.utils import timezone

from neighborly.accounts.guards import lock_users
from neighborly.accounts.models import User
from neighborly.accounts.services.sessions import revoke_session
from neighborly.core.errors import PostRemovedError
from neighborly.moderation.models import Report, ReportStatus
from neighborly.posts.models import UNFINISHED_STATUSES, Post
from neighborly.ratings.models import Rating
from neighborly.workflows.accounts import delete_account
from neighborly.workflows.locks import lock_account
from neighborly.workflows.posts import (
    remove_locked_post,
    remove_post_as_operator,
    reopen_posts_assigned_to,
)


@transaction.atomic
def dismiss_report(report: Report, operator: User) -> bool:
    if not _resolve_open_reports(ReportStatus.DISMISSED, id=report.id):
        return False
    _log_decision(operator, report, "Dismissed the report.")
    return True


@transaction.atomic
def remove_post(post: Post, operator: User) -> bool:
    """Also resolves the open reports on the post, even if its author has already removed it."""
    # Lock the author before the reports, as suspend_user does.
    lock_users(post.author_id)
    resolved_count = _resolve_open_reports(ReportStatus.POST_REMOVED, target_id=post.id)
    try:
        remove_post_as_operator(post_id=post.id)
    except PostRemovedError:
        if resolved_count == 0:
            return False
    _log_decision(operator, post, "Removed the post.")
    return True


@transaction.atomic
def suspend_user(user: User, operator: User) -> bool:
    """Also resolves the open reports against the user, even if the account is already inactive."""
    user = lock_account(user)
    resolved_count = _resolve_open_reports(ReportStatus.USER_SUSPENDED, reported_user=user)
    if user.is_active:
        _suspend_locked_user(user)
    elif resolved_count == 0:
        return False
    _log_decision(operator, user, "Suspended the user.")
    return True


@transaction.atomic
def restore_user(user: User, operator: User) -> bool:
    if not User.objects.filter(id=user.id, suspended_at__isnull=False).update(suspended_at=None):
        return False
    _log_decision(operator, user, "Restored the user.")
    return True


@transaction.atomic
def delete_user_account(user: User, operator: User) -> bool:
    """Delete the account of a user who asked for it without the app."""
    if not lock_account(user).is_active:
        return False
    delete_account(user=user)
    # The log entry must not keep the name that was just erased.
    user.refresh_from_db()
    _log_decision(operator, user, "Deleted the account.")
    return True


@transaction.atomic
def hide_rating_comment(rating: Rating, operator: User) -> bool:
    visible_ratings = Rating.objects.filter(id=rating.id, comment_hidden_at__isnull=True)
    if not visible_ratings.update(comment_hidden_at=timezone.now()):
        return False
    _log_decision(operator, rating, "Hid the comment.")
    return True


@transaction.atomic
def show_rating_comment(rating: Rating, operator: User) -> bool:
    hidden_ratings = Rating.objects.filter(id=rating.id, comment_hidden_at__isnull=False)
    if not hidden_ratings.update(comment_hidden_at=None):
        return False
    _log_decision(operator, rating, "Showed the comment again.")
    return True


def _suspend_locked_user(user: User) -> None:
    reopen_posts_assigned_to(helper=user)
    for post in user.posts.filter(status__in=UNFINISHED_STATUSES).select_for_update():
        remove_locked_post(post)

    User.objects.filter(id=user.id).update(suspended_at=timezone.now())
    revoke_session(user)


def _resolve_open_reports(status: ReportStatus, **lookups: object) -> int:
    return Report.objects.filter(status=ReportStatus.OPEN, **lookups).update(status=status)


def _log_decision(operator: User, target: Model, message: str) -> None:
    LogEntry.objects.log_actions(operator.pk, [target], CHANGE, message)
