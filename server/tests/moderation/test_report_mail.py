import pytest

from neighborly.moderation.tasks import send_report_mail
from tests.factories.moderation import report_target
from tests.support.admin import get_detail_url

MODERATOR_EMAILS = ["first@example.org", "second@example.org"]


@pytest.fixture(autouse=True)
def _set_moderator_emails(settings):
    settings.MODERATOR_EMAILS = MODERATOR_EMAILS


def test_new_report_is_mailed_to_the_moderators(post, run_on_commit, mailoutbox):
    with run_on_commit():
        report = report_target(post, details="Asks for <money>")

    [mail] = mailoutbox
    assert mail.to == MODERATOR_EMAILS
    for expected_text in [get_detail_url(report), post.title, "spam", "Asks for <money>"]:
        assert expected_text in mail.body


def test_repeated_task_sends_one_mail(post, mailoutbox):
    report = report_target(post)

    send_report_mail(report_id=report.id)
    send_report_mail(report_id=report.id)

    assert len(mailoutbox) == 1


def test_nothing_is_sent_when_the_server_has_no_mail(post, settings, mailoutbox):
    settings.IS_EMAIL_AVAILABLE = False

    send_report_mail(report_id=report_target(post).id)

    assert mailoutbox == []
