import html
import re

import pytest
from django.contrib.admin.models import LogEntry
from rest_framework.authtoken.models import Token

from neighborly.accounts.models import User
from neighborly.geo.models import Locality
from neighborly.moderation.models import Report
from neighborly.posts.models import Post
from neighborly.ratings.models import Rating
from tests.factories.accounts import UserFactory
from tests.factories.chat import create_conversation, send_text
from tests.factories.moderation import report_target
from tests.factories.notifications import EmailAddressFactory
from tests.factories.ratings import RatingFactory
from tests.support.admin import get_detail_url, get_list_url, run_action


def crawl_admin_site(client):
    """Return the text of every page that is reachable by links."""
    pages_by_url = {}
    pending_urls = {"/admin/"}
    while pending_urls:
        url = pending_urls.pop()
        response = client.get(html.unescape(url))
        assert response.status_code == 200, url
        pages_by_url[url] = response.text
        pending_urls |= set(re.findall(r'href="(/admin/[^"]*)"', response.text))
        pending_urls -= pages_by_url.keys()
    return "".join(pages_by_url.values())


def test_admin_site_shows_no_token_or_contact_details(operator_client):
    user = UserFactory(push_token="ios:secret-push-token", home_lat=31.987, home_lng=34.876)
    email = EmailAddressFactory(user=user).email
    token = Token.objects.create(user=user)
    report_target(RatingFactory(rater=user).post)
    run_action(operator_client, "dismiss_reports", Report.objects.get())

    site_text = crawl_admin_site(operator_client)

    assert user.display_name in site_text
    for private_text in [token.key, user.push_token, user.phone_e164[4:], email, "31.987"]:
        assert private_text not in site_text


@pytest.mark.parametrize(
    "lookup", ["auth_token__key__startswith", "phone_e164__startswith", "home_lat__gt"]
)
def test_users_cannot_be_filtered_by_a_private_field(operator_client, lookup):
    assert operator_client.get(get_list_url(User), {lookup: "1"}).status_code == 400


def test_admin_site_shows_only_the_reported_message(operator_client, post):
    conversation = create_conversation(post)
    reported_message = send_text(conversation, conversation.helper, "Reported words")
    send_text(conversation, conversation.helper, "Private words")
    report_target(reported_message, post.author)

    site_text = crawl_admin_site(operator_client)

    assert "Reported words" in site_text
    assert "Private words" not in site_text


def test_rows_cannot_be_edited_directly(operator_client, user):
    assert operator_client.post(get_detail_url(user), {"is_staff": "on"}).status_code == 403


def test_admin_site_stays_english_in_a_hebrew_browser(operator_client):
    response = operator_client.get("/admin/", headers={"Accept-Language": "he"})

    assert '<html lang="en" dir="ltr">' in response.text


def test_operator_adds_a_town_without_repeating_its_name(operator_client):
    fields = {"locality_type": "town", "name_en": "Oak", "name_he": "אלון", "lat": 32, "lng": 35}

    operator_client.post(f"{get_list_url(Locality)}add/", fields)

    assert Locality.objects.get().label == "Oak"


@pytest.mark.parametrize("model", [Locality, LogEntry, Post, Rating, User])
def test_search_box_has_a_text_label(operator_client, model):
    assert '<label for="searchbar">Search ' in operator_client.get(get_list_url(model)).text
