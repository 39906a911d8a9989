from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from dev.demo.files import Record, load_data_file
from dev.demo.locations import translate_point
from neighborly.accounts.models import User
from neighborly.accounts.services.profile import update_profile
from neighborly.geo.points import Point

AUTH_SUBJECT_PREFIX = "demo-"
OPERATOR_USERNAME = "operator"
OPERATOR_PASSWORD = "operator"
FIRST_USER_AGE = timedelta(days=400)
SIGN_UP_INTERVAL = timedelta(days=30)


def select_demo_users() -> QuerySet[User]:
    """Return the demo users who can still sign in, in the order of the data file."""
    return User.objects.filter(
        auth_subject__startswith=AUTH_SUBJECT_PREFIX, deleted_at=None, suspended_at=None
    ).order_by("created_at")


def get_demo_user(key: str) -> User:
    return User.objects.get(auth_subject=AUTH_SUBJECT_PREFIX + key)


def load_user_records() -> list[Record]:
    return list(load_data_file("users.toml")["users"])


def create_operator() -> None:
    if not User.objects.filter(auth_subject=OPERATOR_USERNAME).exists():
        User.objects.create_superuser(OPERATOR_USERNAME, OPERATOR_PASSWORD)


def create_users() -> None:
    now = timezone.now()
    for index, record in enumerate(load_user_records()):
        created_at = now - FIRST_USER_AGE + index * SIGN_UP_INTERVAL
        User.objects.create(
            auth_subject=AUTH_SUBJECT_PREFIX + record["key"],
            display_name=record["display_name"],
            phone_e164=record["phone_e164"],
            phone_verified_at=created_at,
            created_at=created_at,
            device_language=record["language"],
            last_seen_at=now,
        )


def move_users(center: Point) -> None:
    for record in load_user_records():
        user = get_demo_user(record["key"])
        if user.is_active:
            update_profile(user=user, home_point=translate_point(record["home_point"], center))
