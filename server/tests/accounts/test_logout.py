import pytest

from neighborly.accounts.services.profile import update_profile
from neighborly.core.errors import NotAuthenticatedError
from neighborly.core.events import SESSION_REVOKED_EVENT, get_user_room
from tests.support.api import get_error
from tests.support.events import EmittedEvent


def test_logout_revokes_the_token(api_client):
    assert api_client.post("/auth/logout").status_code == 204

    assert get_error(api_client.get("/me")) == (401, "not_authenticated")


def test_logout_does_not_affect_another_user(api_client, other_client):
    api_client.post("/auth/logout")

    assert other_client.get("/me").status_code == 200


def test_logout_clears_the_push_token(api_client, user):
    api_client.patch("/me", {"pushToken": "ios:abc"})

    api_client.post("/auth/logout")

    user.refresh_from_db()
    assert user.push_token is None


def test_push_token_registration_in_flight_during_logout_is_refused(api_client, user):
    api_client.post("/auth/logout")

    with pytest.raises(NotAuthenticatedError):
        update_profile(user=user, push_token="ios:abc")


def test_logout_disconnects_the_sockets(api_client, user, run_on_commit, event_subscriber):
    with run_on_commit():
        api_client.post("/auth/logout")

    expected_event = EmittedEvent(SESSION_REVOKED_EVENT, {}, {get_user_room(user.id)})
    assert event_subscriber.read_events() == [expected_event]


def test_logout_works_without_redis(api_client, run_on_commit, redis_outage):
    with run_on_commit():
        assert api_client.post("/auth/logout").status_code == 204
