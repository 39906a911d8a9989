from rest_framework import serializers

from neighborly.api.fields import TrimmedTextField
from neighborly.api.pagination import PageSerializer
from neighborly.api.users.serializers import PublicUserSerializer
from neighborly.core.serializers import RowSerializer, TimestampField
from neighborly.ratings.models import COMMENT_MAX_LENGTH, MAX_STARS, MIN_STARS


class CreateRatingSerializer(serializers.Serializer):
    stars = serializers.IntegerField(min_value=MIN_STARS, max_value=MAX_STARS)
    comment = TrimmedTextField(
        max_length=COMMENT_MAX_LENGTH, required=False, allow_blank=True, allow_null=True
    )

    def validate_comment(self, comment: str | None) -> str:
        return comment or ""


class RatingSerializer(RowSerializer):
    id = serializers.UUIDField()
    rater = PublicUserSerializer()
    stars = serializers.IntegerField()
    comment = serializers.CharField(
        source="public_comment", help_text="Empty if omitted, or hidden by a moderator."
    )
    created_at = TimestampField()


class RatingPageSerializer(PageSerializer):
    results = RatingSerializer(many=True)
