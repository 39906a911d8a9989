"""Geometry on a spherical Earth."""

import math
from dataclasses import dataclass

EARTH_RADIUS_KM = 6371.0088
MAX_LATITUDE = 90
MAX_LONGITUDE = 180
FULL_CIRCLE_DEGREES = 360


@dataclass(frozen=True)
class Point:
    lat: float
    lng: float


@dataclass(frozen=True)
class BoundingBox:
    """A box that crosses the antimeridian has two longitude ranges."""

    lat_range: tuple[float, float]
    lng_ranges: list[tuple[float, float]]


def calculate_distance_km(start: Point, end: Point) -> float:
    """Return the haversine distance."""
    lat_term = math.sin(math.radians(end.lat - start.lat) / 2) ** 2
    lng_term = math.sin(math.radians(end.lng - start.lng) / 2) ** 2
    lng_weight = math.cos(math.radians(start.lat)) * math.cos(math.radians(end.lat))
    haversine = min(1.0, lat_term + lng_weight * lng_term)
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(haversine))


def offset_point(start: Point, *, distance_km: float, bearing_degrees: float) -> Point:
    """Return the point `distance_km` from `start`, at a bearing clockwise from north."""
    angle = distance_km / EARTH_RADIUS_KM
    bearing = math.radians(bearing_degrees)
    start_lat = math.radians(start.lat)

    # A unit vector, with the start's meridian in the x-z plane, stays accurate at the poles.
    northward = math.sin(angle) * math.cos(bearing)
    x = math.cos(angle) * math.cos(start_lat) - northward * math.sin(start_lat)
    y = math.sin(angle) * math.sin(bearing)
    z = math.cos(angle) * math.sin(start_lat) + northward * math.cos(start_lat)
    return Point(
        lat=math.degrees(math.atan2(z, math.hypot(x, y))),
        lng=_wrap_longitude(start.lng + math.degrees(math.atan2(y, x))),
    )


def round_point(point: Point, *, decimal_places: int) -> Point:
    return Point(lat=round(point.lat, decimal_places), lng=round(point.lng, decimal_places))


def calculate_bounding_box(center: Point, radius_km: float) -> BoundingBox:
    """Return the smallest box that holds every point within `radius_km` of `center`."""
    angle = radius_km / EARTH_RADIUS_KM
    south = max(center.lat - math.degrees(angle), -MAX_LATITUDE)
    north = min(center.lat + math.degrees(angle), MAX_LATITUDE)

    lng_span_sine = math.sin(angle) / math.cos(math.radians(center.lat))
    contains_pole = lng_span_sine >= 1
    if contains_pole:
        return BoundingBox((south, north), [(-MAX_LONGITUDE, MAX_LONGITUDE)])

    lng_span = math.degrees(math.asin(lng_span_sine))
    west = _wrap_longitude(center.lng - lng_span)
    east = _wrap_longitude(center.lng + lng_span)
    if west > east:
        return BoundingBox((south, north), [(west, MAX_LONGITUDE), (-MAX_LONGITUDE, east)])
    return BoundingBox((south, north), [(west, east)])


def _wrap_longitude(lng: float) -> float:
    return (lng + MAX_LONGITUDE) % FULL_CIRCLE_DEGREES - MAX_LONGITUDE
