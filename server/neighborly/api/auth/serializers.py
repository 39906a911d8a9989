from typing import Any

from rest_framework import serializers

from neighborly.accounts.phone_numbers import normalize_phone_number
from neighborly.accounts.verification_codes import CODE_LENGTH
from neighborly.api.me.serializers import CurrentUserSerializer


class PhoneNumberField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        return normalize_phone_number(super().to_internal_value(data))


class VerificationCodeSerializer(serializers.Serializer):
    phone_e164 = PhoneNumberField(help_text="In international or local form.")


class CodeDeliverySerializer(serializers.Serializer):
    phone_e164 = serializers.CharField()
    resend_after_seconds = serializers.IntegerField()


class SignInSerializer(serializers.Serializer):
    phone = PhoneNumberField()
    code = serializers.RegexField(f"^[0-9]{{{CODE_LENGTH}}}$")


class SessionSerializer(serializers.Serializer):
    token = serializers.CharField(source="key")
    user = CurrentUserSerializer()
