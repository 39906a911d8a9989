from dev.recorder import push_recorder
from neighborly.notifications.push import PushNotification


class RecordingPushSender:
    """Records each notification for `GET /dev/push`."""

    def send_notification(self, notification: PushNotification) -> None:
        push_recorder.add_record(notification.to_dict())
