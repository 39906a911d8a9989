from rest_framework import serializers

from neighborly.posts.models import PostCategory, PostStatus


class PublicPostSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField(help_text="Phone numbers in the title are masked.")
    category = serializers.ChoiceField(PostCategory.choices)
    neighborhood_label = serializers.CharField()
    needed_by = serializers.DateField(allow_null=True)
    status = serializers.ChoiceField(PostStatus.choices)
    created_at = serializers.DateTimeField()
