"""Keyset pagination, newest first, over a timestamp with the UUID primary key as tiebreaker."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Generic, Self, TypeVar
from uuid import UUID

from django.db.models import Model, Q, QuerySet

PAGE_SIZE = 20
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

ModelT = TypeVar("ModelT", bound=Model)


@dataclass(frozen=True)
class Cursor:
    """The sort key of the last row of a page."""

    timestamp: datetime
    row_id: UUID

    @classmethod
    def decode(cls, text: str) -> Self:
        """Raise ValueError or OverflowError if `text` is not a result of `encode`."""
        microseconds, row_id = text.split("-")
        return cls(timestamp=EPOCH + int(microseconds) * MICROSECOND, row_id=UUID(row_id))

    def encode(self) -> str:
        return f"{(self.timestamp - EPOCH) // MICROSECOND}-{self.row_id.hex}"


@dataclass(frozen=True)
class Page(Generic[ModelT]):
    results: Sequence[ModelT]
    next_cursor: str | None


def paginate_queryset(queryset: QuerySet[ModelT], *, cursor: Cursor | None) -> Page[ModelT]:
    remaining_rows = order_from_cursor(queryset, cursor=cursor)
    return build_page(list(remaining_rows[: PAGE_SIZE + 1]))


def order_from_cursor(
    queryset: QuerySet[ModelT], *, cursor: Cursor | None, timestamp_field: str = "created_at"
) -> QuerySet[ModelT]:
    """Sort newest first, and keep the rows that follow `cursor`."""
    ordered_rows = queryset.order_by(f"-{timestamp_field}", "-pk")
    if cursor is None:
        return ordered_rows
    is_older = Q(**{f"{timestamp_field}__lt": cursor.timestamp})
    is_tied = Q(**{timestamp_field: cursor.timestamp}, pk__lt=cursor.row_id)
    return ordered_rows.filter(is_older | is_tied)


def load_in_order(queryset: QuerySet[ModelT], row_ids: Sequence[UUID]) -> list[ModelT]:
    rows_by_id = queryset.in_bulk(row_ids)
    return [rows_by_id[row_id] for row_id in row_ids]


def build_page(rows: Sequence[ModelT], *, timestamp_field: str = "created_at") -> Page[ModelT]:
    """Build a page from up to PAGE_SIZE + 1 `rows`; the extra row shows that a next page exists."""
    if len(rows) <= PAGE_SIZE:
        return Page(results=rows, next_cursor=None)
    last_row = rows[PAGE_SIZE - 1]
    cursor = Cursor(timestamp=getattr(last_row, timestamp_field), row_id=last_row.pk)
    return Page(results=rows[:PAGE_SIZE], next_cursor=cursor.encode())
