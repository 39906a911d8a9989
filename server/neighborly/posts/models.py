import uuid

from django.db import models
from django.db.models import F, Q
from django.utils import timezone
from django.utils.crypto import get_random_string

from neighborly.accounts.models import User
from neighborly.core.public_url import build_public_url
from neighborly.geo.grid import get_grid_cell
from neighborly.geo.models import Locality
from neighborly.geo.points import Point

TITLE_MIN_LENGTH = 5
TITLE_MAX_LENGTH = 80
BODY_MAX_LENGTH = 1000
# Both databases have this collation. Under MariaDB's default, any emoji matches any other.
SEARCH_COLLATION = "utf8mb4_unicode_520_ci"
PUBLIC_SLUG_LENGTH = 10
# Lowercase only, because the column's collation ignores case.
PUBLIC_SLUG_ALPHABET = "abcdefghijkmnpqrstuvwxyz23456789"


class PostCategory(models.TextChoices):
    HANDYMAN = "handyman"
    TECH = "tech"
    SHOPPING = "shopping"
    MOVING = "moving"
    ADVICE = "advice"
    OTHER = "other"


class PostStatus(models.TextChoices):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    DONE = "done"
    CLOSED = "closed"


UNFINISHED_STATUSES = (PostStatus.OPEN, PostStatus.IN_PROGRESS)


def generate_public_slug() -> str:
    return get_random_string(PUBLIC_SLUG_LENGTH, PUBLIC_SLUG_ALPHABET)


class Post(models.Model):
    """A request for help. `lat` and `lng` are fuzzed; the chosen point is never stored."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="posts")
    client_id = models.UUIDField(null=True, blank=True, editable=False)
    public_slug = models.CharField(
        max_length=PUBLIC_SLUG_LENGTH, unique=True, default=generate_public_slug, editable=False
    )

    category = models.CharField(max_length=8, choices=PostCategory)
    title = models.CharField(max_length=TITLE_MAX_LENGTH, db_collation=SEARCH_COLLATION)
    body = models.CharField(max_length=BODY_MAX_LENGTH, blank=True, db_collation=SEARCH_COLLATION)
    needed_by = models.DateField(null=True, blank=True)

    lat = models.FloatField()
    lng = models.FloatField()
    grid_cell = models.PositiveIntegerField(editable=False)
    locality = models.ForeignKey(
        Locality, null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )

    status = models.CharField(max_length=11, choices=PostStatus, default=PostStatus.OPEN)
    helper = models.ForeignKey(
        User, null=True, blank=True, on_delete=models.PROTECT, related_name="assigned_posts"
    )
    offer_count = models.PositiveIntegerField(default=0)

    created_at = models.DateTimeField(default=timezone.now, editable=False)
    updated_at = models.DateTimeField(auto_now=True)
    removed_at = models.DateTimeField(null=True, blank=True)

    # Not stored: `set_distances` measures it for one viewer.
    distance_km: float | None = None

    class Meta:
        # Do not add an index on (status, created_at): MySQL prefers it to the two feed indexes,
        # and then scans every open post for a feed with few results.
        indexes = [
            models.Index(
                fields=["status", "grid_cell", "created_at", "lat", "lng", "author"],
                name="post_feed",
            ),
            models.Index(
                fields=["status", "category", "grid_cell", "created_at", "lat", "lng", "author"],
                name="post_feed_by_category",
            ),
            models.Index(fields=["author", "status", "created_at"], name="post_by_author"),
        ]
        constraints = [
            models.UniqueConstraint(fields=["author", "client_id"], name="post_unique_client_id"),
            models.CheckConstraint(
                condition=Q(category__in=PostCategory.values), name="post_valid_category"
            ),
            models.CheckConstraint(
                condition=Q(status__in=PostStatus.values), name="post_valid_status"
            ),
            models.CheckConstraint(condition=~Q(helper=F("author")), name="post_helper_not_author"),
            # The feed relies on this: it filters by status and never reads removed_at.
            models.CheckConstraint(
                condition=Q(removed_at__isnull=True)
                | Q(status__in=[PostStatus.DONE, PostStatus.CLOSED]),
                name="post_removed_is_final",
            ),
        ]

    def __str__(self) -> str:
        return self.title

    @property
    def point(self) -> Point:
        return Point(lat=self.lat, lng=self.lng)

    @point.setter
    def point(self, point: Point) -> None:
        self.lat = point.lat
        self.lng = point.lng
        self.grid_cell = get_grid_cell(point)

    @property
    def is_removed(self) -> bool:
        return self.removed_at is not None

    @property
    def neighborhood_label(self) -> str:
        return self.locality.label if self.locality else ""

    @property
    def share_url(self) -> str:
        return build_public_url(f"/p/{self.public_slug}")


class FuzzedPoint(models.Model):
    """A point that an author has published. It outlives the move or removal of its post."""

    author = models.ForeignKey(User, on_delete=models.CASCADE, related_name="fuzzed_points")
    lat = models.FloatField()
    lng = models.FloatField()

    def __str__(self) -> str:
        return f"Fuzzed point {self.pk} of user {self.author_id}"

    @property
    def point(self) -> Point:
        return Point(lat=self.lat, lng=self.lng)
