"""Development settings: the production settings with local defaults and recording senders."""

import phonenumbers
from corsheaders.defaults import default_headers

import dev.environment  # noqa: F401

# isort: split
from config import settings as production
from config.settings import *

INSTALLED_APPS = [*production.INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = [
    "corsheaders.middleware.CorsMiddleware",
    "dev.middleware.RequestHostMiddleware",
    *production.MIDDLEWARE,
]
ROOT_URLCONF = "dev.urls"

# A phone connects by this computer's LAN address, and the browser preview from another port.
ALLOWED_HOSTS = ["*"]
CORS_ALLOW_ALL_ORIGINS = True
# With X-Forwarded-For, each browser of the end-to-end tests gets its own per-address limits.
CORS_ALLOW_HEADERS = [*default_headers, "x-forwarded-for"]
SOCKETIO_ALLOWED_ORIGINS = "*"

SMS_SENDER = "dev.sms.ConsoleSmsSender"
SMS_ALLOWED_REGIONS = [*production.SMS_ALLOWED_REGIONS, *sorted(phonenumbers.SUPPORTED_REGIONS)]

PUSH_SENDER = "dev.push.RecordingPushSender"

EMAIL_BACKEND = "dev.mail.RecordingEmailBackend"
IS_EMAIL_AVAILABLE = True
CONTACT_EMAIL = production.CONTACT_EMAIL or "hello@example.org"
MODERATOR_EMAILS = production.MODERATOR_EMAILS or ["moderator@example.org"]

WHITENOISE_AUTOREFRESH = True
