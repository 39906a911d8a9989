"""Logging to standard error, with a request id and without personal data."""

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"request_id": {"()": "neighborly.core.request_logging.RequestIdFilter"}},
    "formatters": {
        "default": {
            "class": "neighborly.core.request_logging.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s",
        },
    },
    "handlers": {
        "console": {
            "class": "logging.StreamHandler",
            "filters": ["request_id"],
            "formatter": "default",
        },
    },
    "root": {"handlers": ["console"], "level": "INFO"},
    "loggers": {
        # Its warnings hold the client address and whatever was typed as the username.
        "axes": {"level": "ERROR"},
        "django": {"handlers": [], "level": "INFO"},
        # It logs paths, which can hold a mail token. RequestLoggingMiddleware logs each response
        # and convert_exception each unhandled exception.
        "django.request": {"level": "CRITICAL"},
        # At INFO, httpx logs the SMS gateway URL: credentials, phone number and code.
        "httpx": {"level": "WARNING"},
        # Without a level, these add a handler of their own, which repeats each line unredacted.
        "engineio.server": {"level": "ERROR"},
        "socketio.server": {"level": "ERROR"},
        # At INFO, uvicorn logs client addresses and query strings, which hold coordinates.
        "uvicorn.access": {"handlers": [], "propagate": False},
        "uvicorn.error": {"level": "WARNING"},
    },
}
