from rest_framework import serializers

from neighborly.posts.feed import RADIUS_CHOICES_KM
from neighborly.posts.models import PostCategory


class AlertSubscriptionSerializer(serializers.Serializer):
    is_enabled = serializers.BooleanField()
    categories = serializers.ListField(child=serializers.ChoiceField(PostCategory.choices))
    radius_km = serializers.ChoiceField(RADIUS_CHOICES_KM)
