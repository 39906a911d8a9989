"""The newest open posts around a point.

The ids are selected first, from the feed index alone, and the rows are loaded afterwards.
"""

import re
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import chain
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from neighborly.accounts.selectors import get_blocked_user_ids
from neighborly.core.pagination import (
    PAGE_SIZE,
    Cursor,
    Page,
    build_page,
    load_in_order,
    order_from_cursor,
)
from neighborly.core.text import split_words
from neighborly.geo.expressions import build_circle_filter
from neighborly.geo.grid import list_grid_cell_ranges
from neighborly.geo.points import Point
from neighborly.posts.models import Post, PostStatus
from neighborly.posts.selectors import select_posts_for_display, set_distances

RADIUS_CHOICES_KM = (1, 3, 5, 10)
DEFAULT_RADIUS_KM = 3
MAX_PIN_COUNT = 300
MAX_LISTED_CELL_COUNT = 1000
FIRST_WINDOW_AGE = timedelta(days=1)
SECOND_WINDOW_AGE = timedelta(days=30)
# Each keyboard types these differently, so a search treats them as word separators.
QUOTATION_MARK_PATTERN = re.compile("['\"‘’“”׳״]")


@dataclass(frozen=True)
class FeedFilter:
    viewer_id: UUID
    center: Point
    radius_km: int = DEFAULT_RADIUS_KM
    category: str | None = None
    search_query: str = ""


@dataclass(frozen=True)
class PinList:
    results: list[Post]
    is_truncated: bool


def get_feed_page(feed_filter: FeedFilter, *, cursor: Cursor | None = None) -> Page[Post]:
    post_ids = _find_newest_post_ids(feed_filter, cursor=cursor, limit=PAGE_SIZE + 1)
    posts = load_in_order(select_posts_for_display(), post_ids)
    set_distances(posts, feed_filter.center)
    return build_page(posts)


def list_pins(feed_filter: FeedFilter) -> PinList:
    post_ids = _find_newest_post_ids(feed_filter, cursor=None, limit=MAX_PIN_COUNT + 1)
    pin_rows = Post.objects.only("title", "category", "lat", "lng")
    return PinList(
        results=load_in_order(pin_rows, post_ids[:MAX_PIN_COUNT]),
        is_truncated=len(post_ids) > MAX_PIN_COUNT,
    )


def _find_newest_post_ids(
    feed_filter: FeedFilter, *, cursor: Cursor | None, limit: int
) -> list[UUID]:
    """Search ever older time windows, so that a dense area sorts only its recent posts."""
    matching_posts = order_from_cursor(_filter_posts(feed_filter), cursor=cursor)
    matching_ids = matching_posts.values_list("id", flat=True)
    post_ids: list[UUID] = []
    for window in _list_time_windows(cursor.timestamp if cursor else timezone.now()):
        remaining_count = limit - len(post_ids)
        post_ids += matching_ids.filter(window)[:remaining_count]
        if len(post_ids) == limit:
            break
    return post_ids


def _list_time_windows(newest_time: datetime) -> list[Q]:
    first_boundary = newest_time - FIRST_WINDOW_AGE
    second_boundary = newest_time - SECOND_WINDOW_AGE
    return [
        Q(created_at__gt=first_boundary),
        Q(created_at__lte=first_boundary, created_at__gt=second_boundary),
        Q(created_at__lte=second_boundary),
    ]


def _filter_posts(feed_filter: FeedFilter) -> QuerySet[Post]:
    center, radius_km = feed_filter.center, feed_filter.radius_km
    posts = Post.objects.filter(
        _build_grid_cell_filter(center, radius_km),
        build_circle_filter(center, radius_km),
        status=PostStatus.OPEN,
    )
    if feed_filter.category:
        posts = posts.filter(category=feed_filter.category)
    if blocked_user_ids := get_blocked_user_ids(feed_filter.viewer_id):
        posts = posts.exclude(author_id__in=blocked_user_ids)
    for word in split_words(QUOTATION_MARK_PATTERN.sub(" ", feed_filter.search_query)):
        posts = posts.filter(Q(title__icontains=word) | Q(body__icontains=word))
    return posts


def _build_grid_cell_filter(center: Point, radius_km: int) -> Q:
    cell_ranges = list_grid_cell_ranges(center, radius_km)
    # Only with a list of cells can MySQL also seek on created_at, the next index column.
    if sum(len(cell_range) for cell_range in cell_ranges) <= MAX_LISTED_CELL_COUNT:
        return Q(grid_cell__in=list(chain(*cell_ranges)))

    # Near a pole, a circle covers up to 180,000 narrow cells.
    range_filter = Q()
    for cell_range in cell_ranges:
        range_filter |= Q(grid_cell__gte=cell_range.start, grid_cell__lt=cell_range.stop)
    return range_filter
