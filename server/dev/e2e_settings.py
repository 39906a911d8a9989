"""End-to-end test settings: the development settings on their own database and Redis index."""

import os
from urllib.parse import urlsplit

import dev.environment  # noqa: F401

DATABASE_NAME_SUFFIX = "_e2e"
REDIS_INDEX = 15

_database_url = urlsplit(os.environ["DATABASE_URL"])
_database_path = _database_url.path + DATABASE_NAME_SUFFIX
os.environ["DATABASE_URL"] = _database_url._replace(path=_database_path).geturl()
os.environ["REDIS_URL"] = (
    urlsplit(os.environ["REDIS_URL"])._replace(path=f"/{REDIS_INDEX}").geturl()
)

from dev.settings import *  # noqa: E402, F403
