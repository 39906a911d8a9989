"""SMS, push, mail, the app link files and the web pages."""

from urllib.parse import urlsplit

from config.environment import env, get_required_variable
from config.settings.security import PUBLIC_URL


def _read_list(name: str) -> list[str]:
    """Read a comma-separated variable, ignoring spaces around the items."""
    items = env.str(name, default="").split(",")
    return [item.strip() for item in items if item.strip()]


SMS_SENDER = "neighborly.accounts.sms.GatewaySmsSender"
SMS_GATEWAY_URL: str = get_required_variable("SMS_GATEWAY_URL")
SMS_ALLOWED_REGIONS = [region.upper() for region in _read_list("SMS_ALLOWED_REGIONS")] or ["IL"]
SMS_DAILY_LIMIT: int = env.int("SMS_DAILY_LIMIT", default=2000)

PUSH_GATEWAY_URL: str = env.str("PUSH_GATEWAY_URL", default="")
PUSH_SENDER: str | None = None
if PUSH_GATEWAY_URL:
    PUSH_SENDER = "neighborly.notifications.push_senders.GatewayPushSender"

CONTACT_EMAIL: str = env.str("CONTACT_EMAIL", default="")
MODERATOR_EMAILS = _read_list("MODERATOR_EMAILS")
DEFAULT_FROM_EMAIL = CONTACT_EMAIL or f"no-reply@{urlsplit(PUBLIC_URL).hostname}"
EMAIL_TIMEOUT = 10  # Seconds.
IS_EMAIL_AVAILABLE = bool(env.str("EMAIL_URL", default=""))
if IS_EMAIL_AVAILABLE:
    vars().update(env.email_url("EMAIL_URL"))

IOS_APP_ID: str = env.str("IOS_APP_ID", default="")
ANDROID_PACKAGE: str = env.str("ANDROID_PACKAGE", default="")
ANDROID_CERT_FINGERPRINTS = _read_list("ANDROID_CERT_FINGERPRINTS")

APP_DOWNLOAD_URL: str = env.str("APP_DOWNLOAD_URL", default="")
LOCALITY_DATA_CREDIT: str = env.str("LOCALITY_DATA_CREDIT", default="")
