"""Responses. The context of a PostDetail holds `viewer`."""

from uuid import UUID

from rest_framework import serializers

from neighborly.api.fields import PointSerializer
from neighborly.api.pagination import PageSerializer
from neighborly.api.users.serializers import PublicUserSerializer
from neighborly.core.serializers import RowSerializer, TimestampField
from neighborly.posts.models import Post, PostCategory, PostStatus


class PostSerializer(RowSerializer):
    id = serializers.UUIDField()
    author = PublicUserSerializer()
    category = serializers.ChoiceField(PostCategory.choices)
    title = serializers.CharField()
    body = serializers.CharField()
    point = PointSerializer()
    neighborhood_label = serializers.CharField()
    needed_by = serializers.DateField(allow_null=True)
    status = serializers.ChoiceField(PostStatus.choices)
    offer_count = serializers.IntegerField()
    public_slug = serializers.CharField()
    share_url = serializers.CharField()
    distance_km = serializers.FloatField(allow_null=True, read_only=True)
    created_at = TimestampField()
    updated_at = TimestampField()


class PostDetailSerializer(PostSerializer):
    helper_id = serializers.SerializerMethodField()
    conversation_id = serializers.UUIDField(allow_null=True)
    has_rated = serializers.BooleanField()

    def get_helper_id(self, post: Post) -> UUID | None:
        """Null unless the caller is the author or the assigned helper."""
        is_participant = self.context["viewer"].id in (post.author_id, post.helper_id)
        return post.helper_id if is_participant else None


class PostPageSerializer(PageSerializer):
    results = PostSerializer(many=True)


class PostDetailPageSerializer(PageSerializer):
    results = PostDetailSerializer(many=True)


class PinSerializer(RowSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    category = serializers.ChoiceField(PostCategory.choices)
    point = PointSerializer()


class PinListSerializer(serializers.Serializer):
    results = PinSerializer(many=True)
    is_truncated = serializers.BooleanField()
