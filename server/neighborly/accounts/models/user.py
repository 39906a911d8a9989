import uuid
from decimal import ROUND_HALF_UP, Decimal
from typing import ClassVar

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models import Q
from django.utils import timezone

from neighborly.core.public_url import build_public_url
from neighborly.geo.models import Locality
from neighborly.geo.points import Point

DISPLAY_NAME_MIN_LENGTH = 2
DISPLAY_NAME_MAX_LENGTH = 40
PHONE_E164_MAX_LENGTH = 16
PUSH_TOKEN_MAX_LENGTH = 512
PHOTO_DIRECTORY = "photos"
RATING_AVERAGE_PRECISION = Decimal("0.1")


class Language(models.TextChoices):
    HEBREW = "he"
    ENGLISH = "en"
    SYSTEM = "system"


class DeviceLanguage(models.TextChoices):
    HEBREW = "he"
    ENGLISH = "en"


def generate_auth_subject() -> str:
    return uuid.uuid4().hex


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, auth_subject: str, password: str | None = None) -> "User":
        """Create an operator, who has a password and no phone number."""
        operator = self.model(auth_subject=auth_subject, is_staff=True, is_superuser=True)
        operator.set_password(password)
        operator.save()
        return operator


class User(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    auth_subject = models.CharField(
        "username", max_length=64, unique=True, default=generate_auth_subject
    )
    is_staff = models.BooleanField(default=False)

    # NULL for operators and deleted accounts, because MySQL has no conditional unique constraint.
    phone_e164 = models.CharField(
        max_length=PHONE_E164_MAX_LENGTH, unique=True, null=True, blank=True
    )
    phone_verified_at = models.DateTimeField(null=True, blank=True)

    display_name = models.CharField(max_length=DISPLAY_NAME_MAX_LENGTH, blank=True)
    photo = models.FileField(upload_to=PHOTO_DIRECTORY, blank=True)
    home_lat = models.FloatField(null=True, blank=True)
    home_lng = models.FloatField(null=True, blank=True)
    locality = models.ForeignKey(
        Locality, null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    rating_sum = models.PositiveIntegerField(default=0)
    rating_count = models.PositiveIntegerField(default=0)

    language = models.CharField(max_length=6, choices=Language, default=Language.SYSTEM)
    device_language = models.CharField(
        max_length=2, choices=DeviceLanguage, default=DeviceLanguage.ENGLISH
    )
    time_zone = models.CharField(max_length=64, default="Asia/Jerusalem")

    push_token = models.CharField(  # noqa: DJ001 (the unique constraint needs NULL)
        max_length=PUSH_TOKEN_MAX_LENGTH, null=True, blank=True, db_collation="utf8mb4_bin"
    )
    offers_enabled = models.BooleanField("notify of offers", default=True)
    messages_enabled = models.BooleanField("notify of messages", default=True)
    status_changes_enabled = models.BooleanField("notify of status changes", default=True)

    last_seen_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    suspended_at = models.DateTimeField(null=True, blank=True)
    deleted_at = models.DateTimeField(null=True, blank=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "auth_subject"

    class Meta:
        indexes = [models.Index(fields=["home_lat", "home_lng"], name="user_home_point")]
        constraints = [
            models.UniqueConstraint(fields=["push_token"], name="user_unique_push_token"),
            models.CheckConstraint(
                condition=Q(home_lat__isnull=True, home_lng__isnull=True)
                | Q(home_lat__isnull=False, home_lng__isnull=False),
                name="user_home_point_complete",
            ),
        ]

    def __str__(self) -> str:
        return self.display_name or self.auth_subject

    @property
    def is_active(self) -> bool:  # type: ignore[override]
        """Django and DRF refuse to authenticate a user for whom this is false."""
        return not self.is_deleted and not self.is_suspended

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None

    @property
    def is_suspended(self) -> bool:
        return self.suspended_at is not None

    @property
    def is_verified(self) -> bool:
        return self.phone_verified_at is not None

    @property
    def home_point(self) -> Point | None:
        if self.home_lat is None or self.home_lng is None:
            return None
        return Point(lat=self.home_lat, lng=self.home_lng)

    @property
    def neighborhood_label(self) -> str:
        return self.locality.label if self.locality else ""

    @property
    def photo_url(self) -> str | None:
        return build_public_url(f"{settings.MEDIA_URL}{self.photo}") if self.photo else None

    @property
    def preferred_language(self) -> str:
        """The language of push notifications and mail: "he" or "en"."""
        return self.device_language if self.language == Language.SYSTEM else self.language

    @property
    def rating_average(self) -> float | None:
        if self.rating_count == 0:
            return None
        average = Decimal(self.rating_sum) / self.rating_count
        return float(average.quantize(RATING_AVERAGE_PRECISION, rounding=ROUND_HALF_UP))
