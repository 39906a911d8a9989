"""Checks and resets the MySQL and Redis servers that DATABASE_URL and REDIS_URL name."""

import os
import re
from contextlib import closing

import MySQLdb
from django.db import connection
from redis import RedisError

from neighborly.core.redis_client import get_redis_client

DATABASE_URL_PATTERN = re.compile(r"mysql://(.*@)?(\[.+\]|[^:@]*)(:\d+)?/[^/?]+(\?.*)?")
URL_FORMATS = {
    "DATABASE_URL": "mysql://USER:PASSWORD@HOST:PORT/DATABASE",
    "REDIS_URL": "redis://:PASSWORD@HOST:PORT/0",
}


class ServiceSetupError(Exception):
    """Its message is one line: the cause, and how to set the variable."""

    def __init__(self, variable_name: str, cause: str) -> None:
        super().__init__(
            f"{cause.rstrip('.')}. Start the server, or set "
            f"{variable_name}={URL_FORMATS[variable_name]} in the environment or in server/.env."
        )


def prepare_redis(*, should_reset: bool) -> None:
    try:
        get_redis_client().ping()
        if should_reset:
            get_redis_client().flushdb()
    except (RedisError, ValueError) as error:
        raise ServiceSetupError("REDIS_URL", f"Cannot use Redis: {error}") from error


def prepare_database(*, should_reset: bool) -> None:
    """Create the database if it is missing, after dropping it if `should_reset` is set."""
    parameters = connection.get_connection_params()
    quoted_name = connection.ops.quote_name(parameters.pop("database"))
    try:
        with closing(MySQLdb.connect(**parameters)) as server, server.cursor() as cursor:
            if should_reset:
                cursor.execute(f"DROP DATABASE IF EXISTS {quoted_name}")
            cursor.execute(f"CREATE DATABASE IF NOT EXISTS {quoted_name} CHARACTER SET utf8mb4")
    except MySQLdb.Error as error:
        raise ServiceSetupError("DATABASE_URL", f"Cannot use MySQL: {error.args[-1]}") from error


def check_database_url() -> None:
    """Run before Django loads its settings, where a malformed URL ends in a traceback."""
    if not DATABASE_URL_PATTERN.fullmatch(os.environ["DATABASE_URL"]):
        raise ServiceSetupError("DATABASE_URL", "Cannot use MySQL: its URL is malformed")
