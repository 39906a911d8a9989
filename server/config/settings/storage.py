"""MySQL, Redis, uploaded files and static files."""

from urllib.parse import urlsplit

from config.environment import BASE_DIR, env, get_required_variable

DATABASE_CONNECT_TIMEOUT_SECONDS = 2
DATABASE_CONNECTION_MAX_AGE_SECONDS = 600
DATABASE_TIMEOUT_SECONDS = env.int("DATABASE_TIMEOUT_SECONDS", default=5)

_database = env.db_url_config(get_required_variable("DATABASE_URL"))
DATABASES = {
    "default": {
        **_database,
        "CONN_MAX_AGE": DATABASE_CONNECTION_MAX_AGE_SECONDS,
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {
            "charset": "utf8mb4",
            # A read that follows a row lock must see what the previous lock holder committed.
            "isolation_level": "read committed",
            "connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS,
            "read_timeout": DATABASE_TIMEOUT_SECONDS,
            "write_timeout": DATABASE_TIMEOUT_SECONDS,
            **_database.get("OPTIONS", {}),
        },
        "TEST": {"CHARSET": "utf8mb4"},
    },
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL: str = get_required_variable("REDIS_URL")
REDIS_TIMEOUT_SECONDS = 1
REDIS_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}

# Pub/sub ignores the database index, so the channel name separates servers that share a Redis.
_redis_index = urlsplit(REDIS_URL).path.strip("/") or "0"
SOCKETIO_CHANNEL = f"socketio:{_redis_index}"

MEDIA_ROOT: str = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
MEDIA_URL = "/media/"

STATIC_URL = "/static/"
# The few static files are served from their apps, so a deployment needs no collectstatic step.
WHITENOISE_USE_FINDERS = True
