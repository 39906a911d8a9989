import pytest

from neighborly.accounts.models import User
from tests.factories.geo import TownFactory
from tests.support.api import get_field_errors
from tests.support.users import build_expected_public_user


def get_push_token(user):
    return User.objects.get(id=user.id).push_token


def test_current_user_has_the_private_fields(api_client, user):
    assert api_client.get("/me").json() == {
        **build_expected_public_user(user),
        "phoneE164": user.phone_e164,
        "homePoint": {"lat": 32.08, "lng": 34.78},
        "neighborhoodLabel": "",
        "language": "system",
        "timeZone": "Asia/Jerusalem",
        "notificationSettings": {
            "offersEnabled": True,
            "messagesEnabled": True,
            "statusChangesEnabled": True,
        },
    }


@pytest.mark.parametrize(
    ("field_name", "value", "expected_value"),
    [
        ("displayName", "  נועה לוי 🌻 ", "נועה לוי 🌻"),
        ("displayName", "Noa\r\nLevi", "Noa Levi"),
        ("displayName", "a" * 40, "a" * 40),
        ("language", "he", "he"),
        ("timeZone", "America/New_York", "America/New_York"),
        ("timeZone", "Asia/Calcutta", "Asia/Calcutta"),
        ("homePoint", {"lat": 31.778412, "lng": 35.229761}, {"lat": 31.778, "lng": 35.23}),
        ("homePoint", {"lat": 0, "lng": 0}, {"lat": 0, "lng": 0}),
    ],
)
def test_field_is_normalized_and_stored(api_client, field_name, value, expected_value):
    api_client.patch("/me", {field_name: value})

    assert api_client.get("/me").json()[field_name] == expected_value


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("displayName", " a ", "min_length"),
        ("displayName", "a" * 41, "max_length"),
        ("displayName", "\u200f \u200b\u3164", "blank"),
        ("displayName", "Noa\x00", "null_characters_not_allowed"),
        ("language", "fr", "invalid_choice"),
        ("deviceLanguage", "system", "invalid_choice"),
        ("timeZone", "Asia/Atlantis", "invalid"),
        ("homePoint", {"lat": 91, "lng": 0}, "max_value"),
        ("homePoint", {"lat": "NaN", "lng": 0}, "invalid"),
        ("homePoint", {"lat": 32}, "required"),
        ("pushToken", "a" * 513, "max_length"),
        ("notificationSettings", {"offersEnabled": "sometimes"}, "invalid"),
        ("notificationSettings", None, "null"),
    ],
)
def test_invalid_field_is_refused(api_client, field_name, value, expected_code):
    response = api_client.patch("/me", {field_name: value})

    assert get_field_errors(response) == {field_name: [expected_code]}


def test_fields_outside_the_profile_are_ignored(api_client, user):
    previous_row = User.objects.values().get(id=user.id)

    response = api_client.patch("/me", {"phoneE164": "+972502345678", "isStaff": True})

    assert response.status_code == 200
    assert User.objects.values().get(id=user.id) == previous_row


def test_home_point_sets_the_neighborhood_label(api_client):
    TownFactory()

    response = api_client.patch("/me", {"homePoint": {"lat": 32.09, "lng": 34.78}})

    assert response.json()["neighborhoodLabel"] == "Tel Aviv"


def test_notification_settings_are_merged(api_client):
    api_client.patch("/me", {"notificationSettings": {"offersEnabled": False}})

    response = api_client.patch("/me", {"notificationSettings": {"messagesEnabled": False}})

    assert response.json()["notificationSettings"] == {
        "offersEnabled": False,
        "messagesEnabled": False,
        "statusChangesEnabled": True,
    }


@pytest.mark.parametrize(("language", "expected_language"), [("system", "he"), ("en", "en")])
def test_device_language_applies_only_to_system(api_client, user, language, expected_language):
    api_client.patch("/me", {"language": language, "deviceLanguage": "he"})

    user.refresh_from_db()
    assert user.preferred_language == expected_language


def test_push_token_moves_to_its_latest_user(api_client, user, other_client, other_user):
    api_client.patch("/me", {"pushToken": "ios:abc"})
    other_client.patch("/me", {"pushToken": "ios:abc"})

    assert (get_push_token(user), get_push_token(other_user)) == (None, "ios:abc")


def test_push_tokens_are_case_sensitive(api_client, user, other_client, other_user):
    api_client.patch("/me", {"pushToken": "android:abc"})
    other_client.patch("/me", {"pushToken": "android:ABC"})

    assert (get_push_token(user), get_push_token(other_user)) == ("android:abc", "android:ABC")


def test_null_clears_the_push_token(api_client, user):
    api_client.patch("/me", {"pushToken": "ios:abc"})
    api_client.patch("/me", {"pushToken": None})

    assert get_push_token(user) is None
