import re
from datetime import UTC, date, datetime
from io import BytesIO

import pytest
from PIL import Image

from neighborly.posts.models import PostStatus
from tests.factories.geo import NeighborhoodFactory
from tests.factories.posts import PostFactory

ANDROID_HEADERS = {"User-Agent": "Mozilla/5.0 (Linux; Android 14; Pixel 8) Chrome/130.0"}


def get_open_graph_value(response, name):
    return re.search(rf'property="og:{name}" content="([^"]*)"', response.text).group(1)


def test_preview_shows_the_title_category_neighborhood_and_date(client):
    post = PostFactory(locality=NeighborhoodFactory(), needed_by=date(2030, 1, 10))

    page_body = client.get(post.share_url).text.partition("<body>")[2]

    for expected_text in [post.title, "Moving", "Florentin, Tel Aviv", "Needed by 10 January"]:
        assert expected_text in page_body


def test_preview_omits_the_author_body_and_point(client, post):
    page = client.get(post.share_url).text

    for private_text in [post.author.display_name, post.body, str(post.lat), str(post.lng)]:
        assert private_text not in page


def test_posted_date_is_the_date_in_the_time_zone_of_the_author(client):
    post = PostFactory(created_at=datetime(2030, 1, 9, 22, 30, tzinfo=UTC))

    assert "Posted 10 January" in client.get(post.share_url).text


def test_html_in_the_title_stays_text(client):
    post = PostFactory(title='"></title><script>alert(1)</script>')

    page = client.get(post.share_url).text

    assert "<script" not in page
    assert "&quot;&gt;&lt;/title&gt;&lt;script&gt;alert(1)&lt;/script&gt;" in page


def test_phone_number_is_masked_in_the_whole_page(client):
    page = client.get(PostFactory(title="Call 0502345678").share_url).text

    assert "Call •••" in page
    assert "2345678" not in page


def test_preview_is_not_indexed(client, post):
    assert '<meta name="robots" content="noindex">' in client.get(post.share_url).text


def test_open_graph_tags_describe_the_post(client):
    post = PostFactory(locality=NeighborhoodFactory())

    response = client.get(post.share_url)

    assert get_open_graph_value(response, "title") == post.title
    assert get_open_graph_value(response, "url") == post.share_url
    assert get_open_graph_value(response, "description").endswith("Moving · Florentin, Tel Aviv")


def test_open_graph_image_fits_the_limits_of_messengers(client, post):
    image_url = get_open_graph_value(client.get(post.share_url), "image")

    image_bytes = client.get(image_url).getvalue()

    assert Image.open(BytesIO(image_bytes)).size == (1200, 630)
    assert len(image_bytes) < 300_000


def test_open_in_app_uses_the_custom_scheme(client, post):
    assert f'href="neighborlyhelp://p/{post.public_slug}"' in client.get(post.share_url).text


def test_open_in_app_uses_an_intent_on_android(client, post, settings):
    settings.ANDROID_PACKAGE = "org.example.help"

    page = client.get(post.share_url, headers=ANDROID_HEADERS).text

    parameters = "scheme=neighborlyhelp;package=org.example.help"
    assert f'href="intent://p/{post.public_slug}#Intent;{parameters};end"' in page


def test_preview_links_to_the_app_download(client, post, settings):
    settings.APP_DOWNLOAD_URL = "https://example.org/app"

    assert 'href="https://example.org/app"' in client.get(post.share_url).text


@pytest.mark.parametrize(
    ("status", "expected_text"),
    [
        (PostStatus.IN_PROGRESS, "A neighbor is already helping"),
        (PostStatus.DONE, "Done, with a neighbor’s help"),
        (PostStatus.CLOSED, "This request is closed"),
    ],
)
def test_preview_states_that_a_post_needs_no_more_help(client, status, expected_text):
    page = client.get(PostFactory(status=status).share_url).text

    assert expected_text in page
    assert "asking for help" not in page


def test_removed_post_has_a_page_without_its_title(client):
    post = PostFactory(removed=True)

    response = client.get(post.share_url)

    assert response.status_code == 410
    assert "This request was removed" in response.text
    assert post.title not in response.text


def test_preview_is_gone_after_account_deletion(client, api_client, post):
    api_client.delete("/me")

    assert client.get(post.share_url).status_code == 410


@pytest.mark.parametrize("slug", ["abcdefghij", "abc", "", "שלום"])
def test_unknown_slug_has_a_page(client, slug):
    response = client.get(f"/p/{slug}")

    assert response.status_code == 404
    assert "We couldn’t find this request" in response.text


@pytest.mark.parametrize("suffix", ["/", ".", ")", "\u200f"])
def test_link_survives_a_trailing_character(client, post, suffix):
    assert post.title in client.get(post.share_url + suffix).text
