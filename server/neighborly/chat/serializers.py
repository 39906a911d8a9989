from typing import Any

from rest_framework import serializers

from neighborly.chat.models import Message, MessageType
from neighborly.core.camel_case import camelize_keys
from neighborly.core.serializers import RowSerializer, TimestampField, serialize_instance


class MessageSerializer(RowSerializer):
    id = serializers.UUIDField()
    conversation_id = serializers.UUIDField()
    sender_id = serializers.UUIDField()
    client_id = serializers.UUIDField(allow_null=True)
    sequence_number = serializers.IntegerField()
    message_type = serializers.ChoiceField(MessageType.choices)
    text = serializers.CharField()
    created_at = TimestampField()
    delivered_at = TimestampField(allow_null=True)
    read_at = TimestampField(allow_null=True)


def serialize_message(message: Message) -> dict[str, Any]:
    """Return `message` as the payload of a socket event or acknowledgement."""
    return dict(camelize_keys(serialize_instance(MessageSerializer, message)))
