from uuid import UUID

from rest_framework.authtoken.models import Token
from rest_framework.test import APIClient


def get_token_key(user):
    token, _ = Token.objects.get_or_create(user=user)
    return token.key


def build_auth_headers(user):
    return {"Authorization": f"Token {get_token_key(user)}"}


def create_api_client(user):
    return APIClient(headers=build_auth_headers(user))


def get_error(response):
    """Return the status and the error code, for comparison with a pair like (404, "not_found")."""
    return response.status_code, response.json().get("code")


def get_field_errors(response):
    assert get_error(response) == (400, "validation_failed"), response.content
    return response.json()["fieldErrors"]


def get_result_ids(response):
    assert response.status_code == 200, response.content
    return [UUID(row["id"]) for row in response.json()["results"]]


def read_all_pages(client, path, **query):
    """Follow `nextCursor` to the end, and return each page's ids."""
    pages = []
    cursor = ""
    while cursor is not None:
        response = client.get(path, {**query, "cursor": cursor})
        pages.append(get_result_ids(response))
        cursor = response.json()["nextCursor"]
    return pages
