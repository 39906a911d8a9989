from dataclasses import asdict

import pytest

from tests.factories.geo import TEL_AVIV, NeighborhoodFactory, TownFactory, get_point_north
from tests.support.api import get_field_errors


def get_neighborhood(client, point, language="en"):
    headers = {"Accept-Language": language}
    return client.get("/neighborhoods/nearest", asdict(point), headers=headers).json()


@pytest.mark.parametrize(
    ("distance_km", "expected_label"),
    [(0.99, "Florentin, Tel Aviv"), (1.01, "Tel Aviv"), (14.99, "Tel Aviv"), (15.01, "")],
)
def test_label_depends_on_the_distance(api_client, distance_km, expected_label):
    TownFactory()
    NeighborhoodFactory()

    assert get_neighborhood(api_client, get_point_north(distance_km))["label"] == expected_label


def test_nearest_town_is_chosen(api_client):
    TownFactory()
    TownFactory(town_en="Herzliya", **asdict(get_point_north(9)))

    assert get_neighborhood(api_client, get_point_north(5))["town"] == "Herzliya"


def test_names_are_in_the_requested_language(api_client):
    NeighborhoodFactory()

    assert get_neighborhood(api_client, TEL_AVIV, language="he") == {
        "label": "פלורנטין, תל אביב",
        "neighborhood": "פלורנטין",
        "town": "תל אביב",
    }


def test_every_field_is_empty_far_from_any_town(api_client):
    assert get_neighborhood(api_client, TEL_AVIV) == {"label": "", "neighborhood": "", "town": ""}


def test_both_coordinates_are_required(api_client):
    response = api_client.get("/neighborhoods/nearest", {"lat": 32})

    assert get_field_errors(response) == {"lng": ["required"]}
