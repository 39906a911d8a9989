"""ORM expressions over a pair of latitude and longitude columns."""

import math

from django.db.models import Expression, F, Q
from django.db.models.functions import ASin, Cos, Least, Power, Radians, Sin, Sqrt

from neighborly.geo.points import EARTH_RADIUS_KM, Point, calculate_bounding_box

HALF_RADIANS_PER_DEGREE = math.radians(1) / 2


def build_bounding_box_filter(
    center: Point, radius_km: float, *, lat_field: str = "lat", lng_field: str = "lng"
) -> Q:
    """Match the box around a circle. Unlike a distance, an index can answer this."""
    box = calculate_bounding_box(center, radius_km)
    lng_filter = Q()
    for lng_range in box.lng_ranges:
        lng_filter |= Q(**{f"{lng_field}__range": lng_range})
    return Q(**{f"{lat_field}__range": box.lat_range}) & lng_filter


def build_distance_km_expression(
    center: Point, *, lat_field: str = "lat", lng_field: str = "lng"
) -> Expression:
    """Return the haversine distance from `center`, computed by the database."""
    lat_term = Power(Sin((F(lat_field) - center.lat) * HALF_RADIANS_PER_DEGREE), 2)
    lng_term = Power(Sin((F(lng_field) - center.lng) * HALF_RADIANS_PER_DEGREE), 2)
    lng_weight = Cos(Radians(lat_field)) * math.cos(math.radians(center.lat))
    haversine = Least(lat_term + lng_weight * lng_term, 1.0)
    return ASin(Sqrt(haversine)) * (2 * EARTH_RADIUS_KM)
