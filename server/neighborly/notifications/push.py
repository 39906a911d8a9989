import logging
from dataclasses import dataclass
from typing import Any, Protocol

from django.conf import settings
from django.db import OperationalError
from django.db.models import QuerySet
from django.utils.module_loading import import_string

from neighborly.accounts.models import User
from neighborly.core.task_queue import RetryOptions

RETRY_BACKOFF_SECONDS = 5
MAX_RETRY_COUNT = 5

logger = logging.getLogger(__name__)


class PushGatewayError(Exception):
    """The gateway did not accept the notification, so a retry cannot duplicate it."""


class PushTokenExpiredError(Exception):
    """The device no longer receives notifications at this token."""


# The options of a Celery task that calls `send_push`.
PUSH_TASK_OPTIONS = RetryOptions(
    autoretry_for=(PushGatewayError, OperationalError),
    retry_backoff=RETRY_BACKOFF_SECONDS,
    max_retries=MAX_RETRY_COUNT,
)


@dataclass(frozen=True)
class PushNotification:
    token: str
    title: str
    body: str
    badge: int
    path: str

    def to_dict(self) -> dict[str, Any]:
        return {
            "token": self.token,
            "title": self.title,
            "body": self.body,
            "badge": self.badge,
            "data": {"path": self.path},
        }


class PushSender(Protocol):
    def send_notification(self, notification: PushNotification) -> None:
        """Deliver `notification`, or raise PushGatewayError or PushTokenExpiredError."""


def send_push(*, user: User, title: str, body: str, path: str, badge: int) -> None:
    """Notify the user's device, if it has a push token and the server has a PUSH_SENDER.

    `path` is the app route that the notification opens. May raise PushGatewayError.
    """
    if not settings.PUSH_SENDER or not user.push_token:
        return

    sender: PushSender = import_string(settings.PUSH_SENDER)()
    try:
        sender.send_notification(
            PushNotification(token=user.push_token, title=title, body=body, badge=badge, path=path)
        )
    except PushTokenExpiredError:
        logger.info("Clearing the expired push token of user %s", user.id)
        # Match on the token: the user may have registered a new one in the meantime.
        User.objects.filter(push_token=user.push_token).update(push_token=None)


def send_push_once(
    source_rows: QuerySet, *, user: User, title: str, body: str, path: str, badge: int
) -> None:
    """Call `send_push` unless `is_push_sent` is set. PushGatewayError leaves it unset.

    `source_rows` selects the one message or alert that the notification is about.
    """
    # The conditional update admits one of several concurrent runs.
    if not source_rows.filter(is_push_sent=False).update(is_push_sent=True):
        return

    try:
        send_push(user=user, title=title, body=body, path=path, badge=badge)
    except PushGatewayError:
        source_rows.update(is_push_sent=False)
        raise
