"""Importing this module isolates the tests from a development server and its configuration."""

import os
from urllib.parse import urlsplit

import dev.environment  # noqa: F401

# Index 0 is the development server's and 15 the end-to-end tests'. Workers count down from here.
HIGHEST_REDIS_INDEX = 14

worker_index = int(os.environ.get("PYTEST_XDIST_WORKER", "gw0").removeprefix("gw"))
if worker_index >= HIGHEST_REDIS_INDEX:
    raise RuntimeError(f"pytest -n must be at most {HIGHEST_REDIS_INDEX}")

redis_url = urlsplit(os.environ["REDIS_URL"])
os.environ["REDIS_URL"] = redis_url._replace(path=f"/{HIGHEST_REDIS_INDEX - worker_index}").geturl()
os.environ["PUBLIC_URL"] = "http://testserver"
os.environ.setdefault("DATABASE_TIMEOUT_SECONDS", "60")
