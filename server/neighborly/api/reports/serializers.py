from rest_framework import serializers

from neighborly.api.fields import SingleLineTextField, TrimmedTextField
from neighborly.moderation.models import DETAILS_MAX_LENGTH, REASON_MAX_LENGTH, ReportTargetType


class ReportSerializer(serializers.Serializer):
    id = serializers.UUIDField(read_only=True)
    target_type = serializers.ChoiceField(ReportTargetType.choices)
    target_id = serializers.UUIDField()
    reason = SingleLineTextField(max_length=REASON_MAX_LENGTH)
    details = TrimmedTextField(max_length=DETAILS_MAX_LENGTH, required=False, allow_blank=True)
    created_at = serializers.DateTimeField(read_only=True)
