from rest_framework import serializers

from neighborly.api.fields import TrimmedTextField
from neighborly.chat.models import MESSAGE_MAX_LENGTH


class HandshakeSerializer(serializers.Serializer):
    token = serializers.CharField()


class ConversationEventSerializer(serializers.Serializer):
    conversation_id = serializers.UUIDField()


class SendMessageSerializer(ConversationEventSerializer):
    client_id = serializers.UUIDField()
    text = TrimmedTextField(max_length=MESSAGE_MAX_LENGTH)


class ReceiptSerializer(ConversationEventSerializer):
    up_to_message_id = serializers.UUIDField()
