"""Test settings, also for the server and worker processes that tests start."""

import tests.environment  # noqa: F401

# isort: split
from config import settings as production
from config.settings import *

INSTALLED_APPS = [*production.INSTALLED_APPS, "dev"]
ALLOWED_HOSTS = ["testserver", "127.0.0.1", "localhost"]
TRUSTED_PROXY_COUNT = 0
REST_FRAMEWORK = {**production.REST_FRAMEWORK, "TEST_REQUEST_DEFAULT_FORMAT": "json"}

SMS_SENDER = "dev.sms.ConsoleSmsSender"
SMS_ALLOWED_REGIONS = ["IL"]
PUSH_SENDER = "dev.push.RecordingPushSender"
EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"
IS_EMAIL_AVAILABLE = True

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
# Otherwise every test client scans the static files when it loads the middleware.
WHITENOISE_AUTOREFRESH = True
