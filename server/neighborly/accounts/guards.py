"""Row locks and preconditions on users.

Every transaction takes its locks in one order: users by id, then the post, then conversations.
"""

from uuid import UUID

from neighborly.accounts.models import User
from neighborly.accounts.selectors import is_blocked_between
from neighborly.core.errors import NotAuthenticatedError, ProfileIncompleteError, UserBlockedError


def lock_users(*user_ids: UUID) -> dict[UUID, User]:
    """Lock the users' rows and return their current state by id."""
    users = User.objects.select_for_update().filter(id__in=user_ids).order_by("id")
    return {user.id: user for user in users}


def lock_active_user(user_id: UUID) -> User:
    """Lock the caller, whose account may have been deleted or suspended since authentication."""
    user = lock_users(user_id)[user_id]
    require_active(user)
    return user


def require_active(user: User) -> None:
    if not user.is_active:
        raise NotAuthenticatedError(f"user {user.id} is deleted or suspended")


def require_complete_profile(user: User) -> None:
    if not user.display_name:
        raise ProfileIncompleteError(f"user {user.id} has no displayName")


def require_not_blocked(user_id: UUID, other_user_id: UUID) -> None:
    if user_id != other_user_id and is_blocked_between(user_id, other_user_id):
        raise UserBlockedError(f"user {other_user_id} is unavailable to user {user_id}")
