from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from neighborly.accounts.guards import lock_users
from neighborly.accounts.models import Block, User
from neighborly.accounts.services.photos import delete_photo_file_on_commit
from neighborly.accounts.services.sessions import revoke_session

DELETED_USER_DISPLAY_NAME = "Former neighbor"


@transaction.atomic
def erase_user(user: User) -> None:
    """Remove the user's personal data. The row stays, as conversations and ratings refer to it."""
    user = lock_users(user.id)[user.id]
    delete_photo_file_on_commit(user)

    User.objects.filter(id=user.id).update(
        display_name=DELETED_USER_DISPLAY_NAME,
        phone_e164=None,
        phone_verified_at=None,
        photo="",
        home_lat=None,
        home_lng=None,
        locality=None,
        last_seen_at=None,
        deleted_at=timezone.now(),
    )
    Block.objects.filter(Q(blocker=user) | Q(blocked=user)).delete()
    revoke_session(user)
