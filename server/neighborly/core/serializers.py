"""Serialization of the rows that responses and socket events carry."""

from collections.abc import Callable
from datetime import UTC
from functools import cache, cached_property
from operator import attrgetter
from typing import Any

from rest_framework import serializers


class TimestampField(serializers.DateTimeField):
    """Always in UTC, which spares each value a lookup of the active time zone."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(default_timezone=UTC, **kwargs)


class RowSerializer(serializers.Serializer):
    # Each `source` must be an attribute. DRF also checks every value of every row for being a
    # mapping, a method or a relation, which takes as long as the conversion itself.

    def to_representation(self, instance: Any) -> dict[str, Any]:
        data = {}
        for field_name, field, get_value in self._field_getters:
            value = get_value(instance)
            data[field_name] = None if value is None else field.to_representation(value)
        return data

    @cached_property
    def _field_getters(self) -> list[tuple[str, serializers.Field, Callable[[Any], Any]]]:
        return [(name, field, _build_getter(field)) for name, field in self.fields.items()]


def serialize_instance(
    serializer_class: type[serializers.Serializer], instance: Any
) -> dict[str, Any]:
    """Return `serializer_class(instance).data`, for a serializer that needs no context."""
    return _get_shared_serializer(serializer_class).to_representation(instance)


@cache
def _get_shared_serializer(
    serializer_class: type[serializers.Serializer],
) -> serializers.Serializer:
    """One instance serves every call, because a new one would copy all of its fields."""
    return serializer_class()


def _build_getter(field: serializers.Field) -> Callable[[Any], Any]:
    if field.source == "*":
        return lambda instance: instance
    return attrgetter(str(field.source))
