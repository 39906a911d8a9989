"""Renders and sends mail. These functions wait for the SMTP server, so only tasks call them."""

import logging
from smtplib import SMTPRecipientsRefused
from typing import Any

from django.conf import settings
from django.core.mail import EmailMessage, EmailMultiAlternatives
from django.db import OperationalError, transaction
from django.template.loader import render_to_string

from neighborly.core.task_queue import RetryOptions
from neighborly.notifications.mail_tokens import build_unsubscribe_url
from neighborly.notifications.models import EmailAddress, SentMail

RETRY_BACKOFF_SECONDS = 30
MAX_RETRY_COUNT = 6
MIN_PERMANENT_SMTP_CODE = 500

logger = logging.getLogger(__name__)


class MailDeliveryError(Exception):
    """The SMTP server did not accept the mail, and a retry may succeed."""


# The options of a Celery task that calls `send_mail_once`.
MAIL_TASK_OPTIONS = RetryOptions(
    autoretry_for=(MailDeliveryError, OperationalError),
    retry_backoff=RETRY_BACKOFF_SECONDS,
    max_retries=MAX_RETRY_COUNT,
)


def build_user_mail(
    address: EmailAddress, *, subject: str, template_name: str, context: dict[str, Any]
) -> EmailMultiAlternatives:
    """Render `template_name`.txt and .html in the active language, with an unsubscribe link."""
    unsubscribe_url = build_unsubscribe_url(address)
    context = {**context, "subject": subject, "unsubscribe_url": unsubscribe_url}
    mail = EmailMultiAlternatives(
        subject=subject,
        body=render_to_string(f"{template_name}.txt", context),
        to=[address.email],
        headers={
            "Auto-Submitted": "auto-generated",
            # RFC 8058: the mail client's own button unsubscribes with one POST.
            "List-Unsubscribe": f"<{unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
        },
    )
    mail.attach_alternative(render_to_string(f"{template_name}.html", context), "text/html")
    return mail


@transaction.atomic
def send_mail_once(mail: EmailMessage, *, idempotency_key: str) -> None:
    """Send `mail` unless `idempotency_key` was used. MailDeliveryError leaves the key unused."""
    if not settings.IS_EMAIL_AVAILABLE:
        return
    _, is_created = SentMail.objects.get_or_create(idempotency_key=idempotency_key)
    if not is_created:
        return

    try:
        mail.send()
    except OSError as error:
        if _is_permanent_refusal(error):
            logger.warning("Mail %s was dropped: its recipients were refused", idempotency_key)
            return
        # smtplib's messages quote the recipient, which must stay out of the logs.
        raise MailDeliveryError(f"mail {idempotency_key} failed: {type(error).__name__}") from None


def _is_permanent_refusal(error: OSError) -> bool:
    if not isinstance(error, SMTPRecipientsRefused):
        return False
    return all(code >= MIN_PERMANENT_SMTP_CODE for code, _ in error.recipients.values())
