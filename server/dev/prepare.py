"""Prepare the development database: create it, migrate it, and load towns and demo data once."""

import argparse
import os
import sys

import django
from django.apps import apps
from django.core.management import CommandError, call_command

import dev.environment  # noqa: F401
from dev.backing_services import (
    ServiceSetupError,
    check_database_url,
    prepare_database,
    prepare_redis,
)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.prepare", description=__doc__)
    parser.add_argument(
        "--reset", action="store_true", help="drop the database and flush the Redis index first"
    )
    parser.add_argument("--no-demo-data", action="store_true", help="create no demo users or posts")
    parser.add_argument(
        "--demo-center",
        metavar="LAT,LNG",
        help="create or move the demo data here, for example --demo-center=-33.87,151.21",
    )
    return parser.parse_args()


def prepare_server(arguments: argparse.Namespace) -> None:
    check_database_url()
    django.setup()
    prepare_redis(should_reset=arguments.reset)
    prepare_database(should_reset=arguments.reset)

    call_command("compilemessages", ignore=[".*"], verbosity=0)
    call_command("migrate", verbosity=0)
    if not apps.get_model("geo.Locality").objects.exists():
        call_command("load_geonames_towns")
    if not arguments.no_demo_data:
        call_command("seed_demo_data", center=arguments.demo_center)


if __name__ == "__main__":
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")
    # Migrations run longer than the query timeout of a request.
    os.environ.setdefault("DATABASE_TIMEOUT_SECONDS", "600")
    try:
        prepare_server(parse_arguments())
    except (ServiceSetupError, CommandError) as error:
        sys.exit(str(error))
