from zoneinfo import available_timezones

from django.conf import settings
from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from neighborly.accounts.models.user import (
    DISPLAY_NAME_MAX_LENGTH,
    DISPLAY_NAME_MIN_LENGTH,
    PUSH_TOKEN_MAX_LENGTH,
    DeviceLanguage,
    Language,
)
from neighborly.api.fields import PointSerializer, SingleLineTextField
from neighborly.api.users.serializers import PublicUserSerializer
from neighborly.core.errors import PayloadTooLargeError

TIME_ZONE_NAMES = available_timezones()


class NotificationSettingsSerializer(serializers.Serializer):
    offers_enabled = serializers.BooleanField(required=False)
    messages_enabled = serializers.BooleanField(required=False)
    status_changes_enabled = serializers.BooleanField(required=False)


class CurrentUserSerializer(PublicUserSerializer):
    phone_e164 = serializers.CharField()
    home_point = PointSerializer(allow_null=True)
    neighborhood_label = serializers.CharField()
    language = serializers.ChoiceField(Language.choices)
    time_zone = serializers.CharField()
    notification_settings = NotificationSettingsSerializer(source="*")


class ProfileSerializer(serializers.Serializer):
    display_name = SingleLineTextField(
        min_length=DISPLAY_NAME_MIN_LENGTH, max_length=DISPLAY_NAME_MAX_LENGTH, required=False
    )
    language = serializers.ChoiceField(Language.choices, required=False)
    device_language = serializers.ChoiceField(DeviceLanguage.choices, required=False)
    time_zone = serializers.CharField(required=False, help_text="An IANA time zone name.")
    home_point = PointSerializer(required=False)
    push_token = serializers.CharField(
        max_length=PUSH_TOKEN_MAX_LENGTH, allow_null=True, required=False
    )
    notification_settings = NotificationSettingsSerializer(source="*", required=False)

    def validate_time_zone(self, time_zone: str) -> str:
        if time_zone not in TIME_ZONE_NAMES:
            raise serializers.ValidationError("timeZone must be an IANA time zone name")
        return time_zone


class PhotoUploadSerializer(serializers.Serializer):
    # An empty file is refused like any other file that is not an image.
    photo = serializers.FileField(allow_empty_file=True)

    def validate_photo(self, photo: UploadedFile) -> UploadedFile:
        if photo.size and photo.size > settings.MAX_UPLOAD_BYTES:
            raise PayloadTooLargeError(
                f"photo must be at most {settings.MAX_UPLOAD_BYTES} bytes, got {photo.size}"
            )
        return photo
