from rest_framework import serializers


class AssignHelperSerializer(serializers.Serializer):
    helper_id = serializers.UUIDField(help_text="A user who has offered help on the post.")
