from django.db import transaction

from dev.demo.locations import create_neighborhoods
from dev.demo.posts import create_posts, move_posts
from dev.demo.users import AUTH_SUBJECT_PREFIX, create_operator, create_users, move_users
from neighborly.accounts.models import User
from neighborly.geo.points import Point


def has_demo_data() -> bool:
    return User.objects.filter(auth_subject__startswith=AUTH_SUBJECT_PREFIX).exists()


@transaction.atomic
def create_demo_data(center: Point) -> None:
    create_neighborhoods()
    create_operator()
    create_users()
    move_users(center)
    create_posts(center)


@transaction.atomic
def move_demo_data(center: Point) -> None:
    """Move the demo users and posts, and keep everything that was done with them since."""
    move_users(center)
    move_posts(center)
