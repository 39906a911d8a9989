"""Replaces the point that an author chose with one that is safe to publish."""

from random import SystemRandom

from neighborly.accounts.models import User
from neighborly.geo.expressions import build_bounding_box_filter
from neighborly.geo.points import (
    FULL_CIRCLE_DEGREES,
    Point,
    calculate_distance_km,
    offset_point,
    round_point,
)

MIN_OFFSET_KM = 0.06
MAX_OFFSET_KM = 0.15
REUSE_RADIUS_KM = 0.2
POINT_DECIMAL_PLACES = 6

_secure_random = SystemRandom()


def get_or_create_fuzzed_point(*, author: User, chosen_point: Point) -> Point:
    """Return the author's oldest fuzzed point near `chosen_point`, or store a new one.

    Independent offsets would average out, so many posts from one home would reveal it.
    The caller holds the author's row lock.
    """
    box_filter = build_bounding_box_filter(chosen_point, REUSE_RADIUS_KM)
    for candidate in author.fuzzed_points.filter(box_filter).order_by("id"):
        if calculate_distance_km(chosen_point, candidate.point) <= REUSE_RADIUS_KM:
            return candidate.point

    point = _apply_random_offset(chosen_point)
    author.fuzzed_points.create(lat=point.lat, lng=point.lng)
    return point


def _apply_random_offset(point: Point) -> Point:
    moved_point = offset_point(
        point,
        distance_km=_secure_random.uniform(MIN_OFFSET_KM, MAX_OFFSET_KM),
        bearing_degrees=_secure_random.uniform(0, FULL_CIRCLE_DEGREES),
    )
    return round_point(moved_point, decimal_places=POINT_DECIMAL_PLACES)
