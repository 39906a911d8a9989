from dataclasses import dataclass
from pathlib import Path

from django.db import transaction

from neighborly.geo.forms import LocalityForm
from neighborly.geo.locality_csv import CsvRow, LocalityCsvError, read_csv_rows
from neighborly.geo.models import Locality

COLUMN_BY_FIELD = {"lat": "latitude", "lng": "longitude"}
INSERT_BATCH_SIZE = 1000
# About 1 m. A spreadsheet drops the last digits of a longer number, which must not add a row.
COORDINATE_DECIMAL_PLACES = 5


@dataclass(frozen=True)
class ImportResult:
    row_count: int
    created_count: int


@transaction.atomic
def import_localities(path: Path) -> ImportResult:
    """Create or update a locality for each row. After a LocalityCsvError, nothing has changed."""
    localities = [_build_locality(row) for row in read_csv_rows(path)]
    if not localities:
        raise LocalityCsvError("the file has no rows below its header")

    previous_count = Locality.objects.count()
    # A row conflicts with the stored locality that has the same type, point and English name.
    Locality.objects.bulk_create(
        localities,
        batch_size=INSERT_BATCH_SIZE,
        update_conflicts=True,
        update_fields=["name_he", "town_en", "town_he"],
    )
    created_count = Locality.objects.count() - previous_count
    return ImportResult(row_count=len(localities), created_count=created_count)


def _build_locality(row: CsvRow) -> Locality:
    data = {field: row.values.get(_get_column(field), "") for field in LocalityForm.base_fields}
    form = LocalityForm({**data, "locality_type": data["locality_type"].lower()})

    # Only field errors count. The other kind reports a stored locality, which gets updated.
    for field, value in data.items():
        if form.has_error(field):
            raise LocalityCsvError(
                f"line {row.line_number}: invalid {_get_column(field)} {value!r}: "
                f"{form.errors[field][0]}"
            )

    values = form.cleaned_data
    for field in ("lat", "lng"):
        values[field] = round(values[field], COORDINATE_DECIMAL_PLACES)
    return Locality(**values)


def _get_column(field: str) -> str:
    return COLUMN_BY_FIELD.get(field, field)
