from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework import serializers

from neighborly.chat.models import Message, MessageType


class MessageSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    conversation_id = serializers.UUIDField()
    sender_id = serializers.UUIDField()
    client_id = serializers.UUIDField(allow_null=True)
    sequence_number = serializers.IntegerField()
    message_type = serializers.ChoiceField(MessageType.choices)
    text = serializers.CharField()
    created_at = serializers.DateTimeField()
    delivered_at = serializers.DateTimeField(allow_null=True)
    read_at = serializers.DateTimeField(allow_null=True)


# One instance serves every event, as a new one would copy all of its fields.
_message_serializer = MessageSerializer()


def serialize_message(message: Message) -> dict[str, Any]:
    """Return `message` as the payload of a socket event or acknowledgement."""
    return dict(camelize(_message_serializer.to_representation(message)))
