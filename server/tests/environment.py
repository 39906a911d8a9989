"""Importing this module isolates the tests from a development server and its configuration."""

import os

from dev.environment import replace_url_path

# Index 0 is the development server's and 15 the end-to-end tests'. Workers count down from here.
HIGHEST_REDIS_INDEX = 14

worker_index = int(os.environ.get("PYTEST_XDIST_WORKER", "gw0").removeprefix("gw"))
if worker_index >= HIGHEST_REDIS_INDEX:
    raise RuntimeError(f"pytest -n must be at most {HIGHEST_REDIS_INDEX}")

replace_url_path("REDIS_URL", f"/{HIGHEST_REDIS_INDEX - worker_index}")
os.environ["PUBLIC_URL"] = "http://testserver"
os.environ.setdefault("DATABASE_TIMEOUT_SECONDS", "60")
