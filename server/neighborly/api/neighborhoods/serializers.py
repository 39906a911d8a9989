from rest_framework import serializers


class NeighborhoodSerializer(serializers.Serializer):
    # DRF moves declared fields off the class, so this does not shadow Field.label.
    label = serializers.CharField()  # type: ignore[assignment]
    neighborhood = serializers.CharField()
    town = serializers.CharField()
