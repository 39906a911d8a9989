"""End-to-end test settings: the development settings on their own database and Redis index."""

import os
from urllib.parse import urlsplit

from dev.environment import replace_url_path

DATABASE_NAME_SUFFIX = "_e2e"
REDIS_INDEX = 15

_database_path = urlsplit(os.environ["DATABASE_URL"]).path
replace_url_path("DATABASE_URL", _database_path + DATABASE_NAME_SUFFIX)
replace_url_path("REDIS_URL", f"/{REDIS_INDEX}")

from dev.settings import *  # noqa: E402, F403
