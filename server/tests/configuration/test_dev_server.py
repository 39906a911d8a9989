import pytest

from dev import settings as dev_settings
from dev.recorder import mail_recorder, push_recorder, sms_recorder
from tests.support.sign_in import request_code

PHONE_HEADERS = {"Host": "192.168.1.20:8000", "Origin": "http://192.168.1.20:8081"}


@pytest.fixture
def dev_server(settings):
    for name in ("ALLOWED_HOSTS", "CORS_ALLOW_ALL_ORIGINS", "MIDDLEWARE", "ROOT_URLCONF"):
        setattr(settings, name, getattr(dev_settings, name))


def test_sign_in_accepts_the_host_and_origin_of_a_phone(dev_server):
    response = request_code(headers=PHONE_HEADERS)

    assert (response.status_code, response["Access-Control-Allow-Origin"]) == (200, "*")


def test_links_use_the_host_of_the_request(dev_server, api_client, post):
    response = api_client.get(f"/posts/{post.id}", headers=PHONE_HEADERS)

    assert response.json()["shareUrl"] == f"http://192.168.1.20:8000/p/{post.public_slug}"


@pytest.mark.parametrize(
    ("path", "recorder", "parameter"),
    [
        ("/dev/sms", sms_recorder, "to"),
        ("/dev/push", push_recorder, "token"),
        ("/dev/mail", mail_recorder, "to"),
    ],
)
def test_records_of_a_recipient_are_listed_newest_first(
    dev_server, anonymous_client, path, recorder, parameter
):
    for index, recipient in enumerate(["first", "second", "first"]):
        recorder.add_record({parameter: recipient, "index": index})

    records = anonymous_client.get(path, {parameter: "first"}).json()["results"]

    assert [record["index"] for record in records] == [2, 0]


def test_production_refuses_an_unknown_host():
    assert request_code(headers=PHONE_HEADERS).status_code == 400


def test_production_links_ignore_the_host_of_the_request(api_client, post):
    response = api_client.get(f"/posts/{post.id}", headers={"Host": "localhost"})

    assert response.json()["shareUrl"] == f"http://testserver/p/{post.public_slug}"


def test_production_has_no_dev_routes(anonymous_client):
    assert anonymous_client.get("/dev/sms").status_code == 404
