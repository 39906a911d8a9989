"""The public address, TLS and operator sign-in."""

from datetime import timedelta
from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured

from config.environment import env, get_required_variable

SECRET_KEY = get_required_variable("SECRET_KEY")

PUBLIC_URL: str = get_required_variable("PUBLIC_URL").rstrip("/")
_public_url = urlsplit(PUBLIC_URL)
if _public_url.scheme not in ("http", "https") or not _public_url.hostname or _public_url.path:
    raise ImproperlyConfigured(
        f"PUBLIC_URL must be an origin such as https://help.example.org, got {PUBLIC_URL!r}"
    )

ALLOWED_HOSTS = [_public_url.hostname]
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
SOCKETIO_ALLOWED_ORIGINS: list[str] | str = [PUBLIC_URL]
TRUSTED_PROXY_COUNT: int = env.int("TRUSTED_PROXY_COUNT", default=0)

if _public_url.scheme == "https":
    CSRF_COOKIE_SECURE = True
    SESSION_COOKIE_SECURE = True
    SECURE_HSTS_SECONDS = int(timedelta(days=365).total_seconds())
    SECURE_HSTS_INCLUDE_SUBDOMAINS = True
    SECURE_HSTS_PRELOAD = True
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
    SECURE_REDIRECT_EXEMPT = [r"^health$"]
    SECURE_SSL_REDIRECT = True

AUTH_USER_MODEL = "accounts.User"
AUTHENTICATION_BACKENDS = [
    "axes.backends.AxesStandaloneBackend",
    "django.contrib.auth.backends.ModelBackend",
]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

AXES_CLIENT_IP_CALLABLE = "neighborly.core.client_address.get_client_address"
AXES_COOLOFF_TIME = timedelta(minutes=15)
AXES_FAILURE_LIMIT = 5
AXES_LOCKOUT_TEMPLATE = "moderation/lockout.html"
AXES_RESET_ON_SUCCESS = True
