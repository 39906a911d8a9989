import re

import pytest
from PIL import Image

from tests.support.api import get_error, get_field_errors
from tests.support.images import encode_image, upload_photo

INVALID_FILES = {
    "heic": b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(64),
    "svg": b"<svg xmlns='http://www.w3.org/2000/svg'/>",
    "empty": b"",
    "truncated": encode_image(Image.effect_noise((256, 256), 64), "JPEG")[:2000],
    "over_50_megapixels": encode_image(Image.new("1", (10_000, 5_001))),
}


@pytest.fixture
def photo_url(api_client):
    return upload_photo(api_client).json()["photoUrl"]


def test_photo_url_is_absolute_and_unguessable(photo_url):
    assert re.fullmatch(r"http://testserver/media/photos/[0-9a-f]{32}\.jpg", photo_url)


def test_photo_is_served_without_a_token(anonymous_client, photo_url):
    response = anonymous_client.get(photo_url)

    assert response["Content-Type"] == "image/jpeg"
    assert response.getvalue().startswith(b"\xff\xd8")


def test_other_users_see_the_photo(other_client, user, photo_url):
    assert other_client.get(f"/users/{user.id}").json()["photoUrl"] == photo_url


def test_replacing_the_photo_deletes_the_old_file(api_client, photo_url, run_on_commit):
    with run_on_commit():
        response = upload_photo(api_client)

    assert response.json()["photoUrl"] != photo_url
    assert api_client.get(photo_url).status_code == 404


def test_removing_the_photo_deletes_the_file(api_client, photo_url, run_on_commit):
    with run_on_commit():
        response = api_client.delete("/me/photo")

    assert response.json()["photoUrl"] is None
    assert api_client.get(photo_url).status_code == 404


@pytest.mark.parametrize("file_kind", INVALID_FILES)
def test_invalid_file_is_refused_and_the_old_photo_stays(api_client, photo_url, file_kind):
    response = upload_photo(api_client, INVALID_FILES[file_kind])

    assert get_field_errors(response) == {"photo": ["invalid_image"]}
    assert api_client.get("/me").json()["photoUrl"] == photo_url


def test_missing_file_is_refused(api_client):
    response = api_client.put("/me/photo", {}, format="multipart")

    assert get_field_errors(response) == {"photo": ["required"]}


def test_file_of_exactly_10_mib_is_accepted(api_client):
    content = encode_image(Image.new("RGB", (64, 64)), "JPEG").ljust(10 * 1024 * 1024, b"\0")

    assert upload_photo(api_client, content).status_code == 200


def test_file_over_10_mib_is_too_large(api_client):
    response = upload_photo(api_client, bytes(10 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "payload_too_large")
