"""Environment variables, with `server/.env` supplying those that are not set."""

import os
from pathlib import Path

import environ
from django.core.exceptions import ImproperlyConfigured

BASE_DIR = Path(__file__).resolve().parent.parent

environ.Env.read_env(BASE_DIR / ".env")
env = environ.Env()


def get_required_variable(name: str) -> str:
    """Unlike `env.str`, refuse an empty value, as an unfilled line of a `.env` file gives."""
    value = os.environ.get(name)
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value
