from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from neighborly.core.pagination import Cursor


@extend_schema_field(str)
class CursorField(serializers.Field):
    default_error_messages = {"invalid": "cursor must be the nextCursor of a previous page"}

    def to_internal_value(self, data: Any) -> Cursor:
        try:
            return Cursor.decode(data)
        except (ValueError, OverflowError):
            self.fail("invalid")

    def to_representation(self, value: Cursor) -> str:
        return value.encode()


class PageQuerySerializer(serializers.Serializer):
    cursor = CursorField(required=False, help_text="The `nextCursor` of the previous page.")


class PageSerializer(serializers.Serializer):
    # Each subclass declares `results` with the serializer of its rows.
    next_cursor = serializers.CharField(allow_null=True)
