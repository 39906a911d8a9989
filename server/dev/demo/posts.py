from datetime import date, timedelta
from uuid import NAMESPACE_URL, UUID, uuid5

import time_machine
from django.utils import timezone

from dev.demo.exchanges import replay_exchange
from dev.demo.files import Record, load_data_file
from dev.demo.locations import translate_point
from dev.demo.users import get_demo_user
from neighborly.accounts.models import User
from neighborly.geo.points import Point
from neighborly.geo.selectors import find_nearest_locality
from neighborly.posts.fuzzing import get_or_create_fuzzed_point
from neighborly.posts.models import Post
from neighborly.posts.services import create_post


def create_posts(center: Point) -> None:
    steps_by_post_key = load_data_file("exchanges.toml")["exchanges"]
    for record in _load_post_records():
        post = _create_backdated_post(record, center)
        replay_exchange(post, steps_by_post_key.get(record["key"], []))


def move_posts(center: Point) -> None:
    for record in _load_post_records():
        author = get_demo_user(record["author"])
        post = author.posts.get(client_id=_build_client_id(record))
        chosen_point = _get_chosen_point(record, author, center)
        post.point = get_or_create_fuzzed_point(author=author, chosen_point=chosen_point)
        post.locality = find_nearest_locality(post.point)
        post.save(update_fields=["lat", "lng", "grid_cell", "locality"])


def _load_post_records() -> list[Record]:
    return [*load_data_file("posts_en.toml")["posts"], *load_data_file("posts_he.toml")["posts"]]


def _create_backdated_post(record: Record, center: Point) -> Post:
    author = get_demo_user(record["author"])
    needed_by = _get_needed_by(record)
    with time_machine.travel(timezone.now() - timedelta(hours=record["age_hours"])):
        post, _ = create_post(
            author=author,
            client_id=_build_client_id(record),
            category=record["category"],
            title=record["title"],
            body=record["body"],
            needed_by=needed_by,
            point=_get_chosen_point(record, author, center),
        )
    return post


def _build_client_id(record: Record) -> UUID:
    """Return a stable id, by which `move_posts` finds the post even after an edit."""
    return uuid5(NAMESPACE_URL, record["key"])


def _get_needed_by(record: Record) -> date | None:
    if "needed_in_days" not in record:
        return None
    return timezone.localdate() + timedelta(days=record["needed_in_days"])


def _get_chosen_point(record: Record, author: User, center: Point) -> Point:
    if "point" in record:
        return translate_point(record["point"], center)
    return author.home_point or center
