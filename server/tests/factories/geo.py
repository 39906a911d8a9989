import factory

from neighborly.geo.models import Locality, LocalityType
from neighborly.geo.points import Point, offset_point

TEL_AVIV = Point(lat=32.08, lng=34.78)


def get_point_north(distance_km):
    """Return the point `distance_km` north of TEL_AVIV, the factories' default location."""
    return offset_point(TEL_AVIV, distance_km=distance_km, bearing_degrees=0)


class TownFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Locality

    locality_type = LocalityType.TOWN
    name_en = factory.SelfAttribute("town_en")
    name_he = factory.SelfAttribute("town_he")
    town_en = "Tel Aviv"
    town_he = "תל אביב"
    lat = TEL_AVIV.lat
    lng = TEL_AVIV.lng


class NeighborhoodFactory(TownFactory):
    locality_type = LocalityType.NEIGHBORHOOD
    name_en = "Florentin"
    name_he = "פלורנטין"
