import math

from dev.demo.files import load_data_file
from neighborly.geo.models import Locality, LocalityType
from neighborly.geo.points import Point, calculate_distance_km, offset_point

# The points in the data files lie around this one.
TEL_AVIV_CENTER = Point(lat=32.077, lng=34.78)


def create_neighborhoods() -> None:
    for record in load_data_file("neighborhoods.toml")["neighborhoods"]:
        lat, lng = record["point"]
        Locality.objects.get_or_create(
            locality_type=LocalityType.NEIGHBORHOOD,
            lat=lat,
            lng=lng,
            name_en=record["name_en"],
            defaults={"name_he": record["name_he"], "town_en": "Tel Aviv", "town_he": "תל אביב"},
        )


def translate_point(coordinates: list[float], center: Point) -> Point:
    """Return the point that lies from `center` as `coordinates` lie from TEL_AVIV_CENTER."""
    point = Point(*coordinates)
    northward = point.lat - TEL_AVIV_CENTER.lat
    eastward = (point.lng - TEL_AVIV_CENTER.lng) * math.cos(math.radians(point.lat))
    return offset_point(
        center,
        distance_km=calculate_distance_km(TEL_AVIV_CENTER, point),
        bearing_degrees=math.degrees(math.atan2(eastward, northward)),
    )
