from uuid import UUID

from celery import shared_task
from django.conf import settings
from django.core.mail import EmailMessage
from django.template.loader import render_to_string
from django.urls import reverse

from neighborly.core.public_url import build_public_url
from neighborly.moderation.models import Report
from neighborly.notifications.mail import MAIL_TASK_OPTIONS, send_mail_once


@shared_task(**MAIL_TASK_OPTIONS)
def send_report_mail(*, report_id: UUID) -> None:
    report = Report.objects.select_related("reported_user").get(id=report_id)
    context = {
        "report": report,
        "report_count": report.reported_user.reports_received.count(),
        "report_url": build_public_url(reverse("admin:moderation_report_change", args=[report.id])),
    }
    mail = EmailMessage(
        subject=f"Neighborly Help: a {report.target_type} was reported",
        body=render_to_string("moderation/report_mail.txt", context),
        to=settings.MODERATOR_EMAILS,
    )
    send_mail_once(mail, idempotency_key=f"report:{report.id}")
