import pytest

from tests.support.images import upload_photo


@pytest.mark.parametrize("path", ["/me", "/conversations", "/p/{slug}", "/unknown"])
def test_response_forbids_caching(api_client, post, path):
    response = api_client.get(path.format(slug=post.public_slug))

    assert response["Cache-Control"] == "no-store"


def test_photo_may_be_cached(api_client):
    response = api_client.head(upload_photo(api_client).json()["photoUrl"])

    assert response["Cache-Control"] == "private, immutable, max-age=31536000"
