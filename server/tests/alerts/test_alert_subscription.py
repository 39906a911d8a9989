import pytest

from neighborly.alerts.models import AlertSubscription, NearbyAlert
from tests.factories.accounts import UserFactory
from tests.factories.posts import PostFactory
from tests.support.api import create_api_client, get_field_errors

ENABLED = {"isEnabled": True, "categories": ["tech", "moving"], "radiusKm": 5}
DISABLED = {"isEnabled": False, "categories": [], "radiusKm": 3}


def test_alerts_are_disabled_by_default(api_client):
    assert api_client.get("/me/alerts").json() == DISABLED


def test_subscription_is_stored(api_client):
    response = api_client.put("/me/alerts", ENABLED)

    assert response.json() == ENABLED
    assert api_client.get("/me/alerts").json() == ENABLED


def test_subscription_can_be_disabled_without_a_category(api_client):
    api_client.put("/me/alerts", ENABLED)

    api_client.put("/me/alerts", DISABLED)

    assert api_client.get("/me/alerts").json() == DISABLED


def test_repeated_category_is_stored_once(api_client):
    response = api_client.put("/me/alerts", {**ENABLED, "categories": ["tech", "tech"]})

    assert response.json()["categories"] == ["tech"]


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"categories": []}, {"categories": ["empty"]}),
        ({"categories": ["cooking"]}, {"categories": ["invalid_choice"]}),
        ({"radiusKm": 7}, {"radiusKm": ["invalid_choice"]}),
    ],
)
def test_invalid_field_is_named(api_client, fields, expected_errors):
    assert get_field_errors(api_client.put("/me/alerts", {**ENABLED, **fields})) == expected_errors


def test_enabling_requires_a_home_point():
    client = create_api_client(UserFactory(home_lat=None, home_lng=None))

    assert get_field_errors(client.put("/me/alerts", ENABLED)) == {"homePoint": ["required"]}


def test_account_deletion_erases_the_subscription_and_alerts(api_client, user):
    api_client.put("/me/alerts", ENABLED)
    NearbyAlert.objects.create(user=user, post=PostFactory())

    api_client.delete("/me")

    assert not AlertSubscription.objects.exists()
    assert not NearbyAlert.objects.exists()
