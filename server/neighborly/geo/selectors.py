from neighborly.geo.expressions import build_bounding_box_filter, build_distance_km_expression
from neighborly.geo.models import Locality, LocalityType
from neighborly.geo.points import Point

NEIGHBORHOOD_RADIUS_KM = 1
TOWN_RADIUS_KM = 15


def find_nearest_locality(point: Point) -> Locality | None:
    """Return the nearest neighborhood in range, else the nearest town in range, else None."""
    neighborhood = _find_nearest_of_type(point, LocalityType.NEIGHBORHOOD, NEIGHBORHOOD_RADIUS_KM)
    return neighborhood or _find_nearest_of_type(point, LocalityType.TOWN, TOWN_RADIUS_KM)


def _find_nearest_of_type(
    point: Point, locality_type: LocalityType, radius_km: float
) -> Locality | None:
    return (
        Locality.objects.filter(build_bounding_box_filter(point, radius_km))
        .alias(distance_km=build_distance_km_expression(point))
        .filter(locality_type=locality_type, distance_km__lte=radius_km)
        .order_by("distance_km", "id")
        .first()
    )
