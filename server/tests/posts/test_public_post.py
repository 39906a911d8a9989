from datetime import UTC, date, datetime

import pytest

from tests.factories.geo import NeighborhoodFactory
from tests.factories.posts import PostFactory
from tests.support.api import get_error


def get_public_post(client, post, **kwargs):
    return client.get(f"/public/posts/{post.public_slug}", **kwargs)


def test_public_post_has_only_the_public_fields(anonymous_client):
    post = PostFactory(
        locality=NeighborhoodFactory(),
        needed_by=date(2030, 1, 10),
        created_at=datetime(2030, 1, 9, 12, tzinfo=UTC),
    )

    assert get_public_post(anonymous_client, post).json() == {
        "id": str(post.id),
        "title": "Help carrying a sofa",
        "category": "moving",
        "neighborhoodLabel": "Florentin, Tel Aviv",
        "neededBy": "2030-01-10",
        "status": "open",
        "createdAt": "2030-01-09T12:00:00Z",
    }


def test_removed_post_is_gone(anonymous_client):
    response = get_public_post(anonymous_client, PostFactory(removed=True))

    assert get_error(response) == (410, "post_removed")


def test_unknown_slug_is_not_found(anonymous_client):
    assert get_error(anonymous_client.get("/public/posts/abcdefghij")) == (404, "not_found")


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [
        ("Call 050-234-5678 today", "Call ••• today"),
        ("Call +972 (0)50 234 5678", "Call •••"),
        ("Call (03) 523 4567", "Call •••"),
        ("Call 050/234/5678", "Call •••"),
        ("Call 05.02-34.56.78", "Call •••"),
        ("Call 050.234.5678", "Call •••"),
        ("Call 050 – 234 – 5678", "Call •••"),
        ("Call 0 5 0 2 3 4 5 6 7 8", "Call •••"),
        ("Call ٠٥٠٢٣٤٥٦٧٨", "Call •••"),
        ("התקשרו ל050\u200f־234\u200e־5678", "התקשרו ל•••"),
        ("On 10.01.2030 0502345678", "On 10.01.2030 •••"),
    ],
)
def test_phone_number_in_the_title_is_masked(anonymous_client, title, expected_title):
    response = get_public_post(anonymous_client, PostFactory(title=title))

    assert response.json()["title"] == expected_title


@pytest.mark.parametrize(
    "title",
    [
        "Moving on 10.01.2030 18:00",
        "Moving on 2030-01-10",
        "Plants 10.01-12.01",
        "Plants 10/01-12/01, 10:00-12:00",
        "A 140x200 bed to floor 12",
    ],
)
def test_date_or_size_in_the_title_is_kept(anonymous_client, title):
    assert get_public_post(anonymous_client, PostFactory(title=title)).json()["title"] == title
