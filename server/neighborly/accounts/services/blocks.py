from uuid import UUID

from django.db import transaction

from neighborly.accounts.guards import lock_users, require_active
from neighborly.accounts.models import Block, User
from neighborly.accounts.selectors import get_user
from neighborly.core.errors import ValidationFailedError


@transaction.atomic
def block_user(*, blocker: User, blocked_id: UUID) -> None:
    if blocked_id == blocker.id:
        raise ValidationFailedError(
            "userId must differ from the caller's id", field_errors={"user_id": ["invalid"]}
        )
    blocked_user = get_user(blocked_id)

    # The insert would lock both foreign key rows anyway, but not in id order.
    locked_users = lock_users(blocker.id, blocked_user.id)
    require_active(locked_users[blocker.id])
    Block.objects.get_or_create(blocker=blocker, blocked=blocked_user)


def unblock_user(*, blocker: User, blocked_id: UUID) -> None:
    Block.objects.filter(blocker=blocker, blocked_id=blocked_id).delete()
