from datetime import timedelta

import pytest
from django.utils import timezone

from neighborly.notifications.models import EmailAddress, SentMail
from neighborly.notifications.tasks import delete_expired_sent_mails, send_confirmation_mail
from tests.factories.notifications import EmailAddressFactory
from tests.support.mail import find_link, get_html


@pytest.fixture
def address():
    return EmailAddressFactory(confirmed_at=None)


def run_task(address):
    send_confirmation_mail(user_id=address.user_id, idempotency_key="confirmation:1")


def test_link_in_the_mail_confirms_the_address(address, client, mailoutbox):
    run_task(address)

    client.post(find_link(mailoutbox[0], "/email/confirm"))

    assert EmailAddress.objects.get().is_confirmed


def test_mail_has_one_click_unsubscribe_headers(address, mailoutbox):
    run_task(address)

    [mail] = mailoutbox
    assert mail.extra_headers["List-Unsubscribe"] == f"<{find_link(mail, '/email/unsubscribe')}>"
    assert mail.extra_headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_mail_is_in_the_language_of_the_user(mailoutbox):
    run_task(EmailAddressFactory(confirmed_at=None, user__device_language="he"))

    [mail] = mailoutbox
    assert mail.subject == "אישור כתובת האימייל בעזרה שכונתית"
    assert 'dir="rtl"' in get_html(mail)


def test_repeated_task_sends_one_mail(address, mailoutbox):
    run_task(address)
    run_task(address)

    assert len(mailoutbox) == 1


def test_removed_address_gets_no_mail(address, mailoutbox):
    EmailAddress.objects.all().delete()

    run_task(address)

    assert mailoutbox == []


def test_cleanup_deletes_only_expired_records():
    SentMail.objects.create(idempotency_key="old", created_at=timezone.now() - timedelta(days=31))
    SentMail.objects.create(idempotency_key="recent")

    delete_expired_sent_mails()

    assert SentMail.objects.get().idempotency_key == "recent"
