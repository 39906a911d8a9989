"""Request bodies and query strings."""

from typing import Any

from rest_framework import serializers

from neighborly.api.fields import (
    CoordinateField,
    PointSerializer,
    SingleLineTextField,
    TrimmedTextField,
)
from neighborly.api.pagination import PageQuerySerializer
from neighborly.geo.points import MAX_LATITUDE, MAX_LONGITUDE, Point
from neighborly.posts.feed import DEFAULT_RADIUS_KM, RADIUS_CHOICES_KM
from neighborly.posts.models import (
    BODY_MAX_LENGTH,
    TITLE_MAX_LENGTH,
    TITLE_MIN_LENGTH,
    PostCategory,
    PostStatus,
)

SEARCH_QUERY_MAX_LENGTH = 100


class PostContentSerializer(serializers.Serializer):
    category = serializers.ChoiceField(PostCategory.choices)
    title = SingleLineTextField(min_length=TITLE_MIN_LENGTH, max_length=TITLE_MAX_LENGTH)
    body = TrimmedTextField(max_length=BODY_MAX_LENGTH, allow_blank=True, required=False)
    needed_by = serializers.DateField(allow_null=True, required=False)
    point = PointSerializer()


class PostCreationSerializer(PostContentSerializer):
    client_id = serializers.UUIDField(
        required=False, help_text="Repeating it returns the post that it first created."
    )


class PostChangesSerializer(PostContentSerializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        # `partial=True` would also accept a point with only one coordinate.
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return fields


class ViewerPointQuerySerializer(serializers.Serializer):
    lat = CoordinateField(max_degrees=MAX_LATITUDE, required=False)
    lng = CoordinateField(max_degrees=MAX_LONGITUDE, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Add `point`, which is None if neither coordinate is given."""
        missing_names = [name for name in ("lat", "lng") if name not in attrs]
        if len(missing_names) == 1:
            message = "lat and lng must be given together"
            raise serializers.ValidationError({missing_names[0]: message}, code="required")
        point = None if missing_names else Point(lat=attrs["lat"], lng=attrs["lng"])
        return {**attrs, "point": point}


class FeedFilterQuerySerializer(ViewerPointQuerySerializer):
    radius_km = serializers.ChoiceField(RADIUS_CHOICES_KM, default=DEFAULT_RADIUS_KM)
    category = serializers.ChoiceField(PostCategory.choices, required=False)
    search_query = TrimmedTextField(
        max_length=SEARCH_QUERY_MAX_LENGTH,
        allow_blank=True,
        default="",
        help_text="Each word must occur in the title or the body, in any letter case.",
    )


class FeedQuerySerializer(FeedFilterQuerySerializer, PageQuerySerializer):
    pass


class OwnPostsQuerySerializer(PageQuerySerializer):
    status = serializers.ChoiceField(PostStatus.choices, required=False)
