from rest_framework import serializers


class HealthSerializer(serializers.Serializer):
    status = serializers.CharField()


class CapabilitiesSerializer(serializers.Serializer):
    is_push_available = serializers.BooleanField()
    is_email_available = serializers.BooleanField()
