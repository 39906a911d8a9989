from collections.abc import Sequence

from django.core.mail import EmailMessage, EmailMultiAlternatives
from django.core.mail.backends.base import BaseEmailBackend

from dev.recorder import mail_recorder


class RecordingEmailBackend(BaseEmailBackend):
    """Prints each mail and records it for `GET /dev/mail`."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for mail in email_messages:
            for recipient in mail.recipients():
                print(f"Mail to {recipient}: {mail.subject}\n{mail.body}", flush=True)
                _record_mail(mail, recipient)
        return len(email_messages)


def _record_mail(mail: EmailMessage, recipient: str) -> None:
    html = mail.alternatives[0][0] if isinstance(mail, EmailMultiAlternatives) else None
    mail_recorder.add_record(
        {
            "to": recipient,
            "subject": mail.subject,
            "text": mail.body,
            "html": html,
            "headers": mail.extra_headers,
        }
    )
