from dataclasses import dataclass
from pathlib import Path
from typing import Any

from django.db import transaction

from neighborly.geo.forms import LocalityForm
from neighborly.geo.locality_csv import CsvRow, LocalityCsvError, read_csv_rows
from neighborly.geo.models import Locality

COLUMN_BY_FIELD = {"lat": "latitude", "lng": "longitude"}
IDENTITY_FIELDS = ("locality_type", "lat", "lng", "name_en")
# About 1 m. A spreadsheet drops the last digits of a longer number, which must not add a row.
COORDINATE_DECIMAL_PLACES = 5


@dataclass(frozen=True)
class ImportResult:
    row_count: int
    created_count: int


@transaction.atomic
def import_localities(path: Path) -> ImportResult:
    """Create or update a locality for each row. After a LocalityCsvError, nothing has changed."""
    localities = [_validate_row(row) for row in read_csv_rows(path)]
    if not localities:
        raise LocalityCsvError("the file has no rows below its header")

    created_count = 0
    for values in localities:
        identity = {field: values[field] for field in IDENTITY_FIELDS}
        _, is_created = Locality.objects.update_or_create(**identity, defaults=values)
        created_count += is_created
    return ImportResult(row_count=len(localities), created_count=created_count)


def _validate_row(row: CsvRow) -> dict[str, Any]:
    """Return the row's values by model field."""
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
    return values


def _get_column(field: str) -> str:
    return COLUMN_BY_FIELD.get(field, field)
