from uuid import uuid4

import pytest

from neighborly.moderation.models import Report, ReportStatus
from tests.factories.accounts import BlockFactory, UserFactory
from tests.factories.chat import create_conversation, send_text
from tests.factories.moderation import report_target
from tests.factories.posts import PostFactory
from tests.support.api import get_error, get_field_errors
from tests.support.concurrency import THREAD_COUNT, run_concurrently


def send_report(client, target_type, target_id, **fields):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "spam", **fields}
    return client.post("/reports", body)


def test_post_report_is_stored_against_the_author(other_client, other_user, post):
    response = send_report(other_client, "post", post.id, details=" Asks for money ")

    report = Report.objects.get()
    assert response.status_code == 201
    assert (report.reporter, report.reported_user) == (other_user, post.author)
    assert (report.reason, report.details) == ("spam", "Asks for money")


def test_post_snapshot_survives_an_edit(api_client, other_client, post):
    send_report(other_client, "post", post.id)

    response = api_client.patch(f"/posts/{post.id}", {"title": "Harmless title", "body": ""})

    assert response.status_code == 200
    assert Report.objects.get().snapshot == "Help carrying a sofa\n\nSecond floor, no elevator."


def test_user_snapshot_is_the_display_name(api_client, other_user):
    send_report(api_client, "user", other_user.id)

    assert Report.objects.get().snapshot == other_user.display_name


def test_message_report_is_stored_against_the_sender(api_client, post, other_user):
    message = send_text(create_conversation(post, other_user), other_user, "Send me the code")

    send_report(api_client, "message", message.id)

    report = Report.objects.get()
    assert (report.reported_user, report.snapshot) == (other_user, "Send me the code")


def test_message_of_another_conversation_is_not_found(api_client, other_user):
    message = send_text(create_conversation(helper=other_user), other_user)

    assert get_error(send_report(api_client, "message", message.id)) == (404, "not_found")


def test_status_event_cannot_be_reported(api_client, post):
    status_event = create_conversation(post).messages.get()

    assert get_error(send_report(api_client, "message", status_event.id)) == (404, "not_found")


@pytest.mark.parametrize("target_type", ["post", "user", "message"])
def test_unknown_target_is_not_found(api_client, target_type):
    assert get_error(send_report(api_client, target_type, uuid4())) == (404, "not_found")


def test_removed_post_can_be_reported(api_client):
    assert send_report(api_client, "post", PostFactory(removed=True).id).status_code == 201


def test_user_can_be_reported_across_a_block(api_client, user, other_user):
    BlockFactory(blocker=other_user, blocked=user)

    assert send_report(api_client, "user", other_user.id).status_code == 201


def test_own_post_cannot_be_reported(api_client, post):
    assert get_error(send_report(api_client, "post", post.id)) == (403, "permission_denied")


def test_repeated_report_returns_the_stored_one(other_client, post):
    first_response = send_report(other_client, "post", post.id)

    second_response = send_report(other_client, "post", post.id)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


def test_target_can_be_reported_again_after_a_dismissal(other_client, post):
    send_report(other_client, "post", post.id)
    Report.objects.update(status=ReportStatus.DISMISSED)

    assert send_report(other_client, "post", post.id).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_store_one_report(post, other_user):
    run_concurrently([lambda: report_target(post, other_user)] * THREAD_COUNT)

    assert Report.objects.count() == 1


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"targetType": "rating"}, {"targetType": ["invalid_choice"]}),
        ({"targetId": "abc"}, {"targetId": ["invalid"]}),
        ({"reason": " \u200f "}, {"reason": ["blank"]}),
        ({"details": "x" * 501}, {"details": ["max_length"]}),
    ],
)
def test_invalid_field_is_named(other_client, post, fields, expected_errors):
    assert get_field_errors(send_report(other_client, "post", post.id, **fields)) == expected_errors


def test_twenty_first_report_in_a_day_is_rate_limited(api_client, user, other_user):
    for target in UserFactory.create_batch(20):
        report_target(target, user)

    assert get_error(send_report(api_client, "user", other_user.id)) == (429, "rate_limited")
