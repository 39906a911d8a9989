import re
from uuid import uuid4

import pytest

from neighborly.notifications.mail_tokens import build_confirmation_url
from neighborly.web.views.legal import LEGAL_PAGE_NAMES
from tests.factories.notifications import EmailAddressFactory

LEGAL_PATHS = [f"/legal/{page_name}" for page_name in LEGAL_PAGE_NAMES]
HEBREW_HEADERS = {"Accept-Language": "he-IL,he;q=0.9,en;q=0.8"}
HEBREW_ROOT = '<html lang="he" dir="rtl">'
ENGLISH_ROOT = '<html lang="en" dir="ltr">'


@pytest.fixture(params=[*LEGAL_PATHS, "/p/{slug}", "/p/unknown", "/email/confirm"])
def page_path(request, post):
    return request.param.format(slug=post.public_slug)


def test_page_follows_accept_language(client, page_path):
    page = client.get(page_path, headers=HEBREW_HEADERS).text

    assert HEBREW_ROOT in page
    assert "עזרה שכונתית" in page


def test_lang_parameter_overrides_accept_language(client, page_path):
    response = client.get(page_path, {"lang": "en"}, headers=HEBREW_HEADERS)

    assert ENGLISH_ROOT in response.text
    assert response["Content-Language"] == "en"


def test_unsupported_language_falls_back_to_english(client):
    response = client.get("/legal/terms", {"lang": "../fr"}, headers={"Accept-Language": "fr"})

    assert ENGLISH_ROOT in response.text


def test_language_link_keeps_the_token(client):
    url = build_confirmation_url(EmailAddressFactory())

    token = url.partition("token=")[2]
    assert f'href="?lang=he&amp;token={token}"' in client.get(url).text


def test_page_loads_only_files_that_this_server_has(client, page_path):
    page = client.get(page_path).text

    resource_urls = re.findall(r'<(?:link|img|use|script)\b[^>]*(?:href|src)="([^"#]+)', page)

    assert {url.split("/")[1] for url in resource_urls} == {"static"}
    assert {client.head(url).status_code for url in resource_urls} == {200}


def test_page_forbids_scripts_and_other_hosts(client, page_path):
    policy = client.get(page_path)["Content-Security-Policy"]

    assert "default-src 'self'; script-src 'none'" in policy


def test_conversation_link_opens_the_conversation_in_the_app(client):
    conversation_id = uuid4()

    page = client.get(f"/c/{conversation_id}").text

    assert f'href="neighborlyhelp://conversations/{conversation_id}"' in page
