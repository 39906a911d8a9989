import pytest
from django.core.mail import EmailMessage, EmailMultiAlternatives

from dev.recorder import mail_recorder


@pytest.fixture(autouse=True)
def _use_recording_backend(settings):
    settings.EMAIL_BACKEND = "dev.mail.RecordingEmailBackend"


def test_mail_is_recorded():
    mail = EmailMultiAlternatives("Hi", "Text", to=["dana@example.org"], headers={"X-Test": "1"})
    mail.attach_alternative("<p>Text</p>", "text/html")

    mail.send()

    assert mail_recorder.list_records("dana@example.org") == [
        {
            "to": "dana@example.org",
            "subject": "Hi",
            "text": "Text",
            "html": "<p>Text</p>",
            "headers": {"X-Test": "1"},
        }
    ]


def test_mail_is_printed(capsys):
    EmailMessage("Hi", "Text", to=["dana@example.org"]).send()

    assert capsys.readouterr().out == "Mail to dana@example.org: Hi\nText\n"
