"""Importing this module gives each required environment variable its development default."""

import os
from urllib.parse import urlsplit

from config.environment import env

DEFAULT_VARIABLES = {
    "DATABASE_URL": "mysql://root@127.0.0.1:3306/neighborly_help",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "SECRET_KEY": "django-insecure-development-only",
    "PUBLIC_URL": "http://localhost:8000",
    "SMS_GATEWAY_URL": "http://localhost/unused",
}


def replace_url_path(variable_name: str, path: str) -> None:
    """Point the URL in an environment variable at another database or Redis index."""
    os.environ[variable_name] = urlsplit(os.environ[variable_name])._replace(path=path).geturl()


for name, value in DEFAULT_VARIABLES.items():
    os.environ[name] = env.str(name, default="") or value
