import pytest

from neighborly.web.views.legal import LEGAL_PAGE_NAMES


@pytest.mark.parametrize("language", ["en", "he"])
@pytest.mark.parametrize("page_name", LEGAL_PAGE_NAMES)
def test_legal_page_names_the_contact_email(client, settings, page_name, language):
    settings.CONTACT_EMAIL = "hello@example.org"

    assert "mailto:hello@example.org" in client.get(f"/legal/{page_name}", {"lang": language}).text


@pytest.mark.parametrize("language", ["en", "he"])
def test_privacy_page_credits_the_locality_data(client, settings, language):
    settings.LOCALITY_DATA_CREDIT = "© OpenStreetMap contributors"

    page = client.get("/legal/privacy", {"lang": language}).text

    assert "GeoNames" in page
    assert "© OpenStreetMap contributors" in page


def test_unknown_legal_page_is_not_found(client):
    assert client.get("/legal/base").status_code == 404
