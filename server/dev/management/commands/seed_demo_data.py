from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from dev.demo.locations import TEL_AVIV_CENTER
from dev.demo.seeding import create_demo_data, has_demo_data, move_demo_data
from dev.demo.users import OPERATOR_PASSWORD, OPERATOR_USERNAME
from neighborly.api.fields import PointSerializer
from neighborly.geo.points import Point


class Command(BaseCommand):
    help = "Create the demo users, posts, conversations and ratings, unless they exist."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--center",
            metavar="LAT,LNG",
            help="Create the demo data around this point, or move it there. "
            "Write a negative latitude as --center=-33.87,151.21.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        center = parse_center(options["center"]) if options["center"] else None
        if not has_demo_data():
            create_demo_data(center or TEL_AVIV_CENTER)
            self.stdout.write("Created the demo data.")
        elif center:
            move_demo_data(center)
            self.stdout.write(f"Moved the demo data to {center.lat},{center.lng}.")
        self.stdout.write(
            f"Demo login for the admin site: {OPERATOR_USERNAME} / {OPERATOR_PASSWORD}"
        )


def parse_center(text: str) -> Point:
    lat, _, lng = text.partition(",")
    serializer = PointSerializer(data={"lat": lat, "lng": lng})
    if not serializer.is_valid():
        raise CommandError(f"center must be LAT,LNG in degrees, such as 51.5,-0.12; got {text!r}")
    center: Point = serializer.validated_data
    return center
