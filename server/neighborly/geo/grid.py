"""A fixed latitude-longitude grid, which lets one index find recent rows near a point."""

from neighborly.geo.points import (
    FULL_CIRCLE_DEGREES,
    MAX_LATITUDE,
    MAX_LONGITUDE,
    Point,
    calculate_bounding_box,
)

CELL_SIZE_DEGREES = 0.02
# Longitude 180 has a column of its own.
COLUMN_COUNT = round(FULL_CIRCLE_DEGREES / CELL_SIZE_DEGREES) + 1


def get_grid_cell(point: Point) -> int:
    return _get_row(point.lat) * COLUMN_COUNT + _get_column(point.lng)


def list_grid_cell_ranges(center: Point, radius_km: float) -> list[range]:
    """Return the runs of consecutive cells that cover the circle."""
    box = calculate_bounding_box(center, radius_km)
    south, north = box.lat_range
    cell_ranges = []
    for row in range(_get_row(south), _get_row(north) + 1):
        for west, east in box.lng_ranges:
            first_cell = row * COLUMN_COUNT + _get_column(west)
            last_cell = row * COLUMN_COUNT + _get_column(east)
            cell_ranges.append(range(first_cell, last_cell + 1))
    return cell_ranges


def _get_row(lat: float) -> int:
    return int((lat + MAX_LATITUDE) / CELL_SIZE_DEGREES)


def _get_column(lng: float) -> int:
    return int((lng + MAX_LONGITUDE) / CELL_SIZE_DEGREES)
