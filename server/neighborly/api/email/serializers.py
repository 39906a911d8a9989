from typing import Any

from rest_framework import serializers

from neighborly.core.text import split_words
from neighborly.notifications.models import EMAIL_MAX_LENGTH


class NormalizedEmailField(serializers.EmailField):
    """Drops what a phone adds to an address: a capital letter, spaces and direction marks."""

    def to_internal_value(self, data: Any) -> str:
        return " ".join(split_words(super().to_internal_value(data))).lower()


class SetEmailAddressSerializer(serializers.Serializer):
    email = NormalizedEmailField(max_length=EMAIL_MAX_LENGTH)


class EmailAddressSerializer(serializers.Serializer):
    email = serializers.CharField(allow_null=True)
    is_confirmed = serializers.BooleanField()
