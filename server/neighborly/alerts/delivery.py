"""Sends a nearby alert once per channel, in the recipient's language."""

from django.utils import translation
from django.utils.translation import gettext

from neighborly.alerts.models import NearbyAlert
from neighborly.chat.selectors import get_unread_count
from neighborly.notifications.mail import build_user_mail, send_mail_once
from neighborly.notifications.push import send_push_once
from neighborly.notifications.selectors import find_confirmed_email_address
from neighborly.posts.labels import get_category_label


def deliver_alert_by_push(alert: NearbyAlert) -> None:
    with translation.override(alert.user.preferred_language):
        title = gettext("A neighbor near you needs help")
    send_push_once(
        NearbyAlert.objects.filter(id=alert.id),
        user=alert.user,
        title=title,
        body=alert.post.title,
        path=f"/posts/{alert.post_id}",
        badge=get_unread_count(alert.user_id),
    )


def deliver_alert_by_mail(alert: NearbyAlert) -> None:
    address = find_confirmed_email_address(alert.user_id)
    if address is None:
        return

    post = alert.post
    with translation.override(alert.user.preferred_language):
        mail = build_user_mail(
            address,
            subject=gettext("Help needed nearby: %(title)s") % {"title": post.title},
            template_name="alerts/nearby_alert_mail",
            context={
                "post_title": post.title,
                "category_label": get_category_label(post.category),
                "neighborhood_label": post.neighborhood_label,
                "post_url": f"{post.share_url}?lang={alert.user.preferred_language}",
            },
        )
    send_mail_once(mail, idempotency_key=f"nearby-alert:{alert.post_id}:{alert.user_id}")
