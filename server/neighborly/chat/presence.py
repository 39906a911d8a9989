from datetime import timedelta
from uuid import UUID

from django.db.models import TextChoices
from django.utils import timezone

from neighborly.accounts.models import User

ONLINE_MAX_AGE = timedelta(seconds=60)
RECENT_MAX_AGE = timedelta(days=7)


class Presence(TextChoices):
    ONLINE = "online"
    RECENT = "recent"


def record_presence(user_id: UUID) -> None:
    # A ping in flight during account deletion must not restore the erased timestamp.
    User.objects.filter(id=user_id, deleted_at=None).update(last_seen_at=timezone.now())


def get_presence(user: User) -> Presence | None:
    if user.last_seen_at is None:
        return None
    age = timezone.now() - user.last_seen_at
    if age < ONLINE_MAX_AGE:
        return Presence.ONLINE
    return Presence.RECENT if age <= RECENT_MAX_AGE else None
