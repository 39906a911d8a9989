"""Reads the rows of a locality list from a CSV file, as a spreadsheet saves it."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from neighborly.core.text import split_words

COLUMNS = ("locality_type", "name_en", "name_he", "town_en", "town_he", "latitude", "longitude")
# A spreadsheet chooses the delimiter by the computer's regional settings.
DELIMITERS = (",", ";", "\t")


class LocalityCsvError(Exception):
    """The file is unreadable or invalid. The message names the cause."""


@dataclass(frozen=True)
class CsvRow:
    line_number: int
    values: dict[str, str]


def read_csv_rows(path: Path) -> Iterator[CsvRow]:
    """Yield the non-empty rows below the header, or raise LocalityCsvError."""
    lines = io.StringIO(_read_text(path)).readlines()
    header_index = _find_header_index(lines)
    delimiter = max(DELIMITERS, key=lines[header_index].count)
    reader = csv.reader(
        lines[header_index:], delimiter=delimiter, skipinitialspace=True, strict=True
    )

    line_number = header_index + 1
    try:
        header = _parse_header(next(reader), line_number)
        line_number += reader.line_num
        for raw_cells in reader:
            cells = [_normalize_cell(cell) for cell in raw_cells]
            if any(cells):
                yield _build_row(header, cells, line_number)
            line_number = header_index + reader.line_num + 1
    except csv.Error as error:
        raise LocalityCsvError(f"line {line_number}: invalid quoting: {error}") from None


def _read_text(path: Path) -> str:
    try:
        return path.read_text(encoding="utf-8-sig")
    except OSError as error:
        raise LocalityCsvError(f"cannot read the file: {error.strerror}") from None
    except UnicodeDecodeError:
        raise LocalityCsvError('the file is not UTF-8 text; save it as "CSV UTF-8"') from None


def _find_header_index(lines: list[str]) -> int:
    """Skip the title and the empty lines that a sheet may have above its header."""
    for index, line in enumerate(lines):
        normalized_line = _normalize_column_name(line)
        if sum(column in normalized_line for column in COLUMNS) > len(COLUMNS) / 2:
            return index
    raise LocalityCsvError(f"the file has no header row with the columns {', '.join(COLUMNS)}")


def _parse_header(cells: list[str], line_number: int) -> list[str]:
    header = [_normalize_column_name(cell) for cell in cells]
    for column in COLUMNS:
        if header.count(column) != 1:
            raise LocalityCsvError(
                f"line {line_number}: the header must have one column named {column}, "
                f"got {header.count(column)}; separate columns by commas, semicolons or tabs"
            )
    return header


def _build_row(header: list[str], cells: list[str], line_number: int) -> CsvRow:
    # An unquoted delimiter shifts the later cells, which may still be valid in their new columns.
    if any(cells[len(header) :]):
        raise LocalityCsvError(
            f"line {line_number}: expected {len(header)} cells, got {len(cells)}; "
            "quote any value that contains the delimiter"
        )
    return CsvRow(line_number, dict(zip(header, cells, strict=False)))


def _normalize_cell(cell: str) -> str:
    return " ".join(split_words(unicodedata.normalize("NFC", cell)))


def _normalize_column_name(name: str) -> str:
    return re.sub(r"[\s-]+", "_", _normalize_cell(name).lower())
