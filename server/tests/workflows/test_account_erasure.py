import pytest
from django.utils import timezone

from neighborly.accounts.models import Block
from neighborly.chat.presence import record_presence
from tests.factories.accounts import UserFactory
from tests.factories.geo import TownFactory
from tests.support.api import get_error
from tests.support.images import upload_photo
from tests.support.sign_in import sign_in


@pytest.fixture
def user():
    return UserFactory(push_token="ios:token", last_seen_at=timezone.now(), locality=TownFactory())


@pytest.mark.parametrize(
    "field_name", ["phone_e164", "home_point", "locality", "push_token", "last_seen_at"]
)
def test_personal_field_is_erased(user, api_client, field_name):
    assert api_client.delete("/me").status_code == 204

    user.refresh_from_db()
    assert getattr(user, field_name) is None


def test_token_stops_working(api_client):
    api_client.delete("/me")

    assert get_error(api_client.get("/me")) == (401, "not_authenticated")


def test_photo_file_is_deleted(api_client, anonymous_client, run_on_commit):
    photo_url = upload_photo(api_client).json()["photoUrl"]

    with run_on_commit():
        api_client.delete("/me")

    assert anonymous_client.get(photo_url).status_code == 404


def test_profile_has_no_photo_and_is_not_verified(user, api_client, other_client):
    upload_photo(api_client)

    api_client.delete("/me")

    profile = other_client.get(f"/users/{user.id}").json()
    assert (profile["photoUrl"], profile["isVerified"]) == (None, False)


def test_blocks_are_deleted(api_client, create_block):
    create_block()

    api_client.delete("/me")

    assert not Block.objects.exists()


def test_late_ping_does_not_restore_the_last_seen_time(user, api_client):
    api_client.delete("/me")

    record_presence(user.id)

    user.refresh_from_db()
    assert user.last_seen_at is None


def test_same_number_signs_up_as_a_new_user(user, api_client):
    api_client.delete("/me")

    new_user = sign_in(user.phone_e164).json()["user"]

    assert new_user["id"] != str(user.id)
    assert new_user["displayName"] == ""
