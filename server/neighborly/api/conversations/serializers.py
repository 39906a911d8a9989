from typing import Any

from rest_framework import serializers

from neighborly.api.pagination import PageQuerySerializer, PageSerializer
from neighborly.api.users.serializers import PublicUserSerializer
from neighborly.chat.models import MAX_SEQUENCE_NUMBER, MessageType
from neighborly.chat.presence import Presence
from neighborly.chat.serializers import MessageSerializer
from neighborly.core.serializers import RowSerializer, TimestampField
from neighborly.posts.models import Post, PostCategory, PostStatus


class ConversationQuerySerializer(PageQuerySerializer):
    post_id = serializers.UUIDField(required=False)


class ConversationPostSerializer(RowSerializer):
    id = serializers.UUIDField()
    title = serializers.SerializerMethodField(help_text="Empty once the post is removed.")
    category = serializers.ChoiceField(PostCategory.choices)
    status = serializers.ChoiceField(PostStatus.choices)
    offer_count = serializers.IntegerField()
    is_removed = serializers.BooleanField()

    def get_title(self, post: Post) -> str:
        return "" if post.is_removed else post.title


class ConversationSerializer(RowSerializer):
    id = serializers.UUIDField(source="conversation.id")
    post = ConversationPostSerializer(source="conversation.post")
    requester_id = serializers.UUIDField(source="conversation.requester_id")
    helper_id = serializers.UUIDField(source="conversation.helper_id")
    other_user = PublicUserSerializer()
    presence = serializers.ChoiceField(Presence.choices, allow_null=True)
    is_assigned_helper = serializers.BooleanField(help_text="Whether `helperId` is assigned.")
    has_rated = serializers.BooleanField()
    can_send = serializers.BooleanField()
    is_blocked_by_me = serializers.BooleanField()
    last_message_at = TimestampField(source="conversation.last_message_at")
    last_message_preview = serializers.CharField(source="conversation.last_message_preview")
    last_message_type = serializers.ChoiceField(
        MessageType.choices, source="conversation.last_message_type"
    )
    last_message_sender_id = serializers.UUIDField(source="conversation.last_message_sender_id")
    last_sequence_number = serializers.IntegerField(source="conversation.last_sequence_number")
    unread_count = serializers.IntegerField()
    last_delivered_sequence_number = serializers.IntegerField(help_text="The other participant's.")
    last_read_sequence_number = serializers.IntegerField(help_text="The other participant's.")


class ConversationPageSerializer(PageSerializer):
    results = ConversationSerializer(many=True)


class UnreadCountSerializer(serializers.Serializer):
    unread_count = serializers.IntegerField()


class MessageQuerySerializer(serializers.Serializer):
    before_sequence_number = serializers.IntegerField(
        required=False, min_value=0, max_value=MAX_SEQUENCE_NUMBER
    )
    after_sequence_number = serializers.IntegerField(
        required=False,
        min_value=0,
        max_value=MAX_SEQUENCE_NUMBER,
        help_text="Cannot be combined with `beforeSequenceNumber`.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "before_sequence_number" in attrs and "after_sequence_number" in attrs:
            raise serializers.ValidationError(
                {"after_sequence_number": "cannot be combined with beforeSequenceNumber"}
            )
        return attrs


class MessagePageSerializer(serializers.Serializer):
    results = MessageSerializer(many=True)
    has_more = serializers.BooleanField(help_text="Whether more follow in the paging direction.")
