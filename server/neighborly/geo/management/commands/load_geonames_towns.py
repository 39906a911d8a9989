from typing import Any

from django.core.management.base import BaseCommand

from neighborly.geo.geonames import load_geonames_towns


class Command(BaseCommand):
    help = "Load the world's towns from GeoNames. Running it again adds no duplicates."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Added {load_geonames_towns()} towns.")
