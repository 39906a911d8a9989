from rest_framework import serializers

from neighborly.accounts.models import User
from neighborly.accounts.selectors import has_blocked
from neighborly.api.pagination import PageSerializer
from neighborly.core.serializers import RowSerializer, TimestampField
from neighborly.posts.selectors import count_helped_posts


class PublicUserSerializer(RowSerializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    photo_url = serializers.CharField(allow_null=True)
    rating_average = serializers.FloatField(allow_null=True)
    rating_count = serializers.IntegerField()
    is_verified = serializers.BooleanField()
    is_deleted = serializers.BooleanField()


class PublicUserPageSerializer(PageSerializer):
    results = PublicUserSerializer(many=True)


class UserProfileSerializer(PublicUserSerializer):
    created_at = TimestampField()
    helped_count = serializers.SerializerMethodField()
    is_blocked_by_me = serializers.SerializerMethodField()

    def get_helped_count(self, user: User) -> int:
        return count_helped_posts(user)

    def get_is_blocked_by_me(self, user: User) -> bool:
        return has_blocked(blocker_id=self.context["viewer"].id, blocked_id=user.id)
