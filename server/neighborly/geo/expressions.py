"""ORM expressions over a pair of latitude and longitude columns."""

import math

from django.db.models import Expression, F, Lookup, Q
from django.db.models.functions import ACos, Cos, Least, Radians, Sin
from django.db.models.lookups import GreaterThanOrEqual

from neighborly.geo.points import EARTH_RADIUS_KM, Point, calculate_bounding_box


def build_bounding_box_filter(
    center: Point, radius_km: float, *, lat_field: str = "lat", lng_field: str = "lng"
) -> Q:
    """Match the box around a circle. Unlike a distance, an index can answer this."""
    box = calculate_bounding_box(center, radius_km)
    lng_filter = Q()
    for lng_range in box.lng_ranges:
        lng_filter |= Q(**{f"{lng_field}__range": lng_range})
    return Q(**{f"{lat_field}__range": box.lat_range}) & lng_filter


def build_circle_filter(center: Point, radius_km: float) -> Lookup:
    """Match the rows within `radius_km` of `center`, with less to compile than a distance."""
    min_cosine = math.cos(radius_km / EARTH_RADIUS_KM)
    return GreaterThanOrEqual(_build_angle_cosine(center, "lat", "lng"), min_cosine)


def build_distance_km_expression(
    center: Point, *, lat_field: str = "lat", lng_field: str = "lng"
) -> Expression:
    """Return the great-circle distance from `center`, computed by the database."""
    # Rounding can take the cosine just above 1, where ACOS returns NULL.
    cosine = Least(_build_angle_cosine(center, lat_field, lng_field), 1.0)
    return ACos(cosine) * EARTH_RADIUS_KM


def _build_angle_cosine(center: Point, lat_field: str, lng_field: str) -> Expression:
    """Apply the spherical law of cosines. At 1 km, it is within 0.1 mm of the haversine formula."""
    center_lat = math.radians(center.lat)
    lat = Radians(lat_field)
    lng_difference = Radians(F(lng_field) - center.lng)
    return Sin(lat) * math.sin(center_lat) + Cos(lat) * Cos(lng_difference) * math.cos(center_lat)
