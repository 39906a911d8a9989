from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone, translation
from django.utils.translation import gettext

from neighborly.notifications.mail import MAIL_TASK_OPTIONS, build_user_mail, send_mail_once
from neighborly.notifications.mail_tokens import build_confirmation_url
from neighborly.notifications.models import SentMail
from neighborly.notifications.selectors import find_email_address

SENT_MAIL_RETENTION = timedelta(days=30)


@shared_task(**MAIL_TASK_OPTIONS)
def send_confirmation_mail(*, user_id: UUID, idempotency_key: str) -> None:
    address = find_email_address(user_id)
    if address is None or address.is_confirmed:
        return

    with translation.override(address.user.preferred_language):
        mail = build_user_mail(
            address,
            subject=gettext("Confirm your email for Neighborly Help"),
            template_name="notifications/confirmation_mail",
            context={"confirmation_url": build_confirmation_url(address)},
        )
    send_mail_once(mail, idempotency_key=idempotency_key)


@shared_task
def delete_expired_sent_mails() -> None:
    SentMail.objects.filter(created_at__lt=timezone.now() - SENT_MAIL_RETENTION).delete()
