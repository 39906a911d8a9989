from email import message_from_bytes, policy

import pytest

from neighborly.notifications.mail import MailDeliveryError
from neighborly.notifications.models import EmailAddress
from neighborly.notifications.tasks import send_confirmation_mail
from tests.factories.notifications import EmailAddressFactory
from tests.support.smtp import run_smtp_server

EMAIL = "dana@example.org"


@pytest.fixture
def smtp_handler(settings):
    with run_smtp_server() as smtp_server:
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST = smtp_server.hostname
        settings.EMAIL_PORT = smtp_server.port
        yield smtp_server.handler


@pytest.fixture
def task_arguments():
    address = EmailAddressFactory(email=EMAIL, confirmed_at=None, user__language="he")
    return {"user_id": address.user_id, "idempotency_key": "confirmation:1"}


def test_hebrew_mail_arrives_intact(smtp_handler, task_arguments):
    send_confirmation_mail(**task_arguments)

    [envelope] = smtp_handler.envelopes
    mail = message_from_bytes(envelope.content, policy=policy.default)
    assert envelope.rcpt_tos == [EMAIL]
    assert mail["Subject"].strip() == "אישור כתובת האימייל בעזרה שכונתית"
    assert "אישור האימייל" in mail.get_body(["html"]).get_content()


def test_unsubscribe_header_is_a_working_url_without_decoding(smtp_handler, task_arguments, client):
    send_confirmation_mail(**task_arguments)
    raw_header = message_from_bytes(smtp_handler.envelopes[0].content)["List-Unsubscribe"]

    client.post(raw_header.strip().removeprefix("<").removesuffix(">"))

    assert not EmailAddress.objects.exists()


def test_task_retries_until_the_server_accepts_the_mail(smtp_handler, task_arguments):
    smtp_handler.remaining_failure_count = 2

    send_confirmation_mail.delay(**task_arguments)

    assert len(smtp_handler.envelopes) == 1


def test_delivery_error_does_not_quote_the_recipient(smtp_handler, task_arguments):
    smtp_handler.remaining_failure_count = 1

    with pytest.raises(MailDeliveryError, match=r"^mail confirmation:1 failed: SMTPDataError$"):
        send_confirmation_mail(**task_arguments)


@pytest.mark.parametrize(("reply", "expected_count"), [("450 Try later", 1), ("550 No mailbox", 0)])
def test_only_a_temporary_refusal_is_retried(smtp_handler, task_arguments, reply, expected_count):
    smtp_handler.recipient_reply = reply
    send_confirmation_mail.delay(**task_arguments)
    smtp_handler.recipient_reply = "250 OK"

    send_confirmation_mail.delay(**task_arguments)

    assert len(smtp_handler.envelopes) == expected_count
