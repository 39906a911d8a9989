from django.db.models import QuerySet

from neighborly.accounts.models import User
from neighborly.notifications.push import PushGatewayError, send_push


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
