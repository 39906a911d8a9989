from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from neighborly.geo.locality_csv import COLUMNS, LocalityCsvError
from neighborly.geo.locality_import import import_localities


class Command(BaseCommand):
    help = f"Add or update localities from a UTF-8 CSV file with the columns {', '.join(COLUMNS)}."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)

    def handle(self, *args: Any, file: Path, **options: Any) -> None:
        try:
            result = import_localities(file)
        except LocalityCsvError as error:
            raise CommandError(f"{file}: {error}\nNothing was imported.") from None

        existing_count = result.row_count - result.created_count
        self.stdout.write(
            f"Imported {result.row_count} rows: {result.created_count} new, "
            f"{existing_count} already stored."
        )
