import logging
from http import HTTPStatus

import httpx
from django.conf import settings

from neighborly.notifications.push import PushGatewayError, PushNotification, PushTokenExpiredError

GATEWAY_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)


class GatewayPushSender:
    """Posts each notification to the operator's gateway at PUSH_GATEWAY_URL."""

    def send_notification(self, notification: PushNotification) -> None:
        try:
            response = httpx.post(
                settings.PUSH_GATEWAY_URL,
                json=notification.to_dict(),
                timeout=GATEWAY_TIMEOUT_SECONDS,
            )
        except httpx.ReadTimeout:
            # The gateway has the request and may still deliver it, so a retry could send it twice.
            logger.warning("Push gateway did not respond within %d s", GATEWAY_TIMEOUT_SECONDS)
            return
        except httpx.HTTPError as error:
            # The cause is dropped because it can hold the URL, which carries credentials.
            raise PushGatewayError(f"push gateway request failed: {type(error).__name__}") from None

        if response.status_code == HTTPStatus.GONE:
            raise PushTokenExpiredError("push gateway responded with status 410")
        if not response.is_success:
            raise PushGatewayError(f"push gateway responded with status {response.status_code}")
