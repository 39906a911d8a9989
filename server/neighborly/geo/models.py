from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils.translation import get_language

from neighborly.geo.points import MAX_LATITUDE, MAX_LONGITUDE

LOCALITY_NAME_MAX_LENGTH = 120


class LocalityType(models.TextChoices):
    TOWN = "town"
    NEIGHBORHOOD = "neighborhood"


class Locality(models.Model):
    """A named point. A large town can have several rows; for a town, `town_*` equals `name_*`."""

    locality_type = models.CharField(max_length=12, choices=LocalityType)
    name_en = models.CharField("English name", max_length=LOCALITY_NAME_MAX_LENGTH)
    name_he = models.CharField("Hebrew name", max_length=LOCALITY_NAME_MAX_LENGTH)
    town_en = models.CharField("English town name", max_length=LOCALITY_NAME_MAX_LENGTH)
    town_he = models.CharField("Hebrew town name", max_length=LOCALITY_NAME_MAX_LENGTH)
    lat = models.FloatField(
        "latitude", validators=[MinValueValidator(-MAX_LATITUDE), MaxValueValidator(MAX_LATITUDE)]
    )
    lng = models.FloatField(
        "longitude",
        validators=[MinValueValidator(-MAX_LONGITUDE), MaxValueValidator(MAX_LONGITUDE)],
    )

    class Meta:
        verbose_name_plural = "localities"
        constraints = [
            # Also the index of the nearest-locality query.
            models.UniqueConstraint(
                fields=["locality_type", "lat", "lng", "name_en"], name="locality_unique_point"
            ),
        ]

    def __str__(self) -> str:
        return self.label

    @property
    def town(self) -> str:
        """The town's name in the active language."""
        return self.town_he if get_language() == "he" else self.town_en

    @property
    def neighborhood(self) -> str:
        """The neighborhood's name in the active language; empty for a town."""
        if self.locality_type == LocalityType.TOWN:
            return ""
        return self.name_he if get_language() == "he" else self.name_en

    @property
    def label(self) -> str:
        return ", ".join(name for name in (self.neighborhood, self.town) if name)
