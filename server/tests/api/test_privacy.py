"""No response, event or notification reveals one user's private data to anyone else."""

import re

import pytest
from django.urls import URLResolver, get_resolver

from dev.recorder import push_recorder
from tests.factories.accounts import UserFactory
from tests.factories.notifications import EmailAddressFactory
from tests.support.mail import get_html
from tests.support.route_walk import RouteWalk

CHOSEN_POINT = {"lat": 32.07123456, "lng": 34.77123456}
PRIVATE_DATA_PATTERNS = {
    "phone number": r"54\W?987\W?6543",
    "home point": r"32\.091|34\.793",
    "chosen point": r"32\.0712345|34\.7712345",
    "email": r"subject@example\.org",
    "push token": r"subject-push-token",
    "auth subject": r"subject-username",
    "last seen time": r"2030-01-08",
}
HTTP_METHODS = ("get", "post", "put", "patch", "delete")


@pytest.fixture
def responses(user, run_on_commit, time_machine, event_subscriber):
    # Nearby alerts are sent only in the daytime.
    time_machine.move_to("2030-01-09T12:00:00+02:00", tick=False)
    subject = UserFactory(
        phone_e164="+972549876543",
        home_lat=32.091,
        home_lng=34.793,
        push_token="ios:subject-push-token",
        auth_subject="subject-username",
        last_seen_at="2030-01-08T12:00:00Z",
    )
    EmailAddressFactory(user=subject, email="subject@example.org")

    walk = RouteWalk(viewer=user, subject=subject, run_on_commit=run_on_commit)
    walk.call_all_routes(chosen_point=CHOSEN_POINT)
    return walk.responses


def find_private_data(content):
    patterns = PRIVATE_DATA_PATTERNS.items()
    return [name for name, pattern in patterns if re.search(pattern, str(content))]


def iterate_views(resolver):
    """Yield each route and its view, except those of the admin site."""
    for pattern in resolver.url_patterns:
        if not isinstance(pattern, URLResolver):
            yield str(pattern.pattern), pattern.callback
        elif pattern.app_name != "admin":
            yield from iterate_views(pattern)


def list_methods(view):
    if not hasattr(view, "view_class"):
        return ["get"]
    return [method for method in HTTP_METHODS if hasattr(view.view_class, method)]


def test_walk_covers_every_route(responses):
    calls = {
        (response.wsgi_request.method.lower(), response.wsgi_request.resolver_match.func)
        for response in responses
    }

    uncovered_routes = [
        (method, route)
        for route, view in iterate_views(get_resolver())
        for method in list_methods(view)
        if (method, view) not in calls
    ]

    assert uncovered_routes == [], "Add these routes to RouteWalk"


def test_no_response_holds_private_data(responses):
    for response in responses:
        assert find_private_data([response.headers, response.getvalue()]) == [], response.request


def test_no_socket_event_holds_private_data(responses, event_subscriber):
    events = event_subscriber.read_events()

    assert events
    assert find_private_data(events) == []


def test_no_push_holds_private_data(responses):
    pushes = push_recorder.list_records("ios:viewer")

    assert pushes
    assert find_private_data(pushes) == []


def test_no_mail_holds_private_data(responses, mailoutbox):
    viewer_mails = [mail for mail in mailoutbox if mail.to == ["viewer@example.org"]]

    assert viewer_mails
    for mail in viewer_mails:
        assert find_private_data([mail.subject, mail.body, get_html(mail)]) == []
