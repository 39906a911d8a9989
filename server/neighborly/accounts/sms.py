from typing import Protocol

import httpx
from django.conf import settings
from django.utils.module_loading import import_string

GATEWAY_TIMEOUT_SECONDS = 5
# Without these, Kannel accepts Hebrew text and delivers it garbled.
UNICODE_PARAMETERS = {"coding": "2", "charset": "UTF-8"}


class SmsGatewayError(Exception):
    """The SMS was not accepted for delivery."""


class SmsSender(Protocol):
    def send_sms(self, *, phone_e164: str, text: str) -> None:
        """Send `text`, or raise SmsGatewayError."""


class GatewaySmsSender:
    """Sends through SMS_GATEWAY_URL, which implements Kannel's `sendsms` interface."""

    def send_sms(self, *, phone_e164: str, text: str) -> None:
        parameters = {"to": phone_e164, "text": text, **UNICODE_PARAMETERS}
        url = httpx.URL(settings.SMS_GATEWAY_URL).copy_merge_params(parameters)
        # The URL holds credentials, the phone number and the code, so no error quotes it.
        try:
            response = httpx.get(url, timeout=GATEWAY_TIMEOUT_SECONDS)
        except httpx.HTTPError as error:
            raise SmsGatewayError(f"SMS gateway request failed: {type(error).__name__}") from None
        if not response.is_success:
            raise SmsGatewayError(f"SMS gateway answered with status {response.status_code}")


def get_sms_sender() -> SmsSender:
    sender_class: type[SmsSender] = import_string(settings.SMS_SENDER)
    return sender_class()
