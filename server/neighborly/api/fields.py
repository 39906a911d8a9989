"""Serializer fields that several resources share."""

import math
from typing import Any

from rest_framework import serializers
from rest_framework.fields import empty

from neighborly.core.serializers import RowSerializer
from neighborly.core.text import clean_text
from neighborly.geo.points import MAX_LATITUDE, MAX_LONGITUDE, Point


class TrimmedTextField(serializers.CharField):
    """Text typed by a user. It is trimmed before validation, and blank if nothing is visible."""

    def run_validation(self, data: Any = empty) -> Any:
        if isinstance(data, str):
            data = clean_text(data)
        return super().run_validation(data)


class SingleLineTextField(TrimmedTextField):
    """Replaces pasted line breaks with spaces, so the text is safe in a mail subject too."""

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).splitlines())


class CoordinateField(serializers.FloatField):
    def __init__(self, *, max_degrees: int, **kwargs: Any) -> None:
        super().__init__(min_value=-max_degrees, max_value=max_degrees, **kwargs)

    def to_internal_value(self, data: Any) -> float:
        degrees = super().to_internal_value(data)
        # NaN passes both range validators, and float() accepts a boolean.
        if math.isnan(degrees) or isinstance(data, bool):
            self.fail("invalid")
        return degrees


class CoordinatesSerializer(RowSerializer):
    lat = CoordinateField(max_degrees=MAX_LATITUDE)
    lng = CoordinateField(max_degrees=MAX_LONGITUDE)


class PointSerializer(CoordinatesSerializer):
    def validate(self, attrs: dict[str, float]) -> Point:
        return Point(**attrs)
