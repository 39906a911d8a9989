import pytest
from django.utils import timezone

from tests.support.api import get_error, get_field_errors
from tests.support.users import update_user


def patch_raw_body(client, body, content_type="application/json"):
    return client.generic("PATCH", "/me", body, content_type=content_type)


@pytest.mark.parametrize("authorization", ["", "Token", "Token unknown", "Token a b", "Token \xff"])
def test_missing_or_invalid_token_is_not_authenticated(anonymous_client, authorization):
    response = anonymous_client.get("/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "not_authenticated")


def test_token_of_a_suspended_user_is_not_authenticated(api_client, user):
    update_user(user, suspended_at=timezone.now())

    assert get_error(api_client.get("/me")) == (401, "not_authenticated")


@pytest.mark.parametrize("path", ["/unknown", "/me/", "/posts/not-a-uuid"])
def test_unknown_path_is_not_found(api_client, path):
    assert get_error(api_client.get(path)) == (404, "not_found")


def test_unsupported_method_is_not_allowed(api_client):
    assert get_error(api_client.post("/me")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b"null", b'"text"', b"\xff", b'{"homePoint": NaN}', b"[" * 5000 + b"]" * 5000],
    ids=["truncated", "array", "null", "string", "not_utf8", "nan", "deeply_nested"],
)
def test_malformed_body_fails_validation(api_client, body):
    assert get_error(patch_raw_body(api_client, body)) == (400, "validation_failed")


def test_unsupported_content_type_fails_validation(api_client):
    assert get_error(patch_raw_body(api_client, "text", "text/plain")) == (400, "validation_failed")


def test_lone_surrogate_fails_validation(api_client):
    response = patch_raw_body(api_client, rb'{"displayName": "Noa \ud83d"}')

    assert get_field_errors(response) == {"displayName": ["surrogate_characters_not_allowed"]}


def test_message_is_english_in_any_request_language(api_client):
    response = api_client.patch("/me", {"displayName": "a"}, headers={"Accept-Language": "he"})

    assert response.json()["message"] == "invalid fields: displayName (min_length)"


def test_unexpected_exception_is_logged_and_not_disclosed(api_client, monkeypatch, caplog):
    def raise_error(**kwargs):
        raise RuntimeError("internal detail")

    monkeypatch.setattr("neighborly.api.me.views.update_profile", raise_error)

    response = api_client.patch("/me", {})

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "internal server error"}
    assert "RuntimeError: internal detail" in caplog.text
