from uuid import UUID

from django.db.models import Q

from neighborly.accounts.models import Block, User
from neighborly.core.errors import NotFoundError
from neighborly.core.pagination import Cursor, Page, paginate_queryset

# The ORM's cost grows with each selected column, and most requests read only these of a user.
CALLER_FIELDS = ("display_name", "home_lat", "home_lng", "suspended_at", "deleted_at")
PUBLIC_USER_FIELDS = (
    "display_name",
    "photo",
    "rating_sum",
    "rating_count",
    "phone_verified_at",
    "deleted_at",
)


def get_user(user_id: UUID) -> User:
    """Return an app user, deleted ones included. Operators are not visible to the app."""
    try:
        return User.objects.get(id=user_id, is_staff=False)
    except User.DoesNotExist:
        raise NotFoundError(f"user {user_id} does not exist") from None


def get_own_profile(user_id: UUID) -> User:
    return User.objects.select_related("locality").get(id=user_id)


def find_user_by_token(token_key: str) -> User | None:
    """Return the token's user with CALLER_FIELDS, unless the account is deleted or suspended."""
    try:
        user = User.objects.only(*CALLER_FIELDS).get(auth_token__key=token_key)
    except User.DoesNotExist:
        return None
    return user if user.is_active else None


def list_public_user_fields(relation: str) -> list[str]:
    """Return the arguments of `only()` for a related user who is shown to other users."""
    return [f"{relation}__{field_name}" for field_name in PUBLIC_USER_FIELDS]


def has_blocked(*, blocker_id: UUID, blocked_id: UUID) -> bool:
    return Block.objects.filter(blocker_id=blocker_id, blocked_id=blocked_id).exists()


def is_blocked_between(first_user_id: UUID, second_user_id: UUID) -> bool:
    """Return whether either user has blocked the other."""
    user_ids = [first_user_id, second_user_id]
    return Block.objects.filter(blocker_id__in=user_ids, blocked_id__in=user_ids).exists()


def get_blocked_user_ids(user_id: UUID) -> set[UUID]:
    """Return the users who have blocked `user_id`, and those whom that user has blocked."""
    blocks = Block.objects.filter(Q(blocker_id=user_id) | Q(blocked_id=user_id))
    return {
        blocked_id if blocker_id == user_id else blocker_id
        for blocker_id, blocked_id in blocks.values_list("blocker_id", "blocked_id")
    }


def list_users_blocked_by(blocker: User, *, cursor: Cursor | None) -> Page[User]:
    """Return a page of blocked users, the most recently blocked first."""
    page = paginate_queryset(blocker.blocks_created.select_related("blocked"), cursor=cursor)
    return Page(results=[block.blocked for block in page.results], next_cursor=page.next_cursor)
