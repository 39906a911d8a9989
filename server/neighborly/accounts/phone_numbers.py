import phonenumbers
from django.conf import settings
from django.core.exceptions import ValidationError
from phonenumbers import PhoneNumberFormat, PhoneNumberType

from neighborly.core.text import split_words

# Some numbering plans, such as North America's, do not distinguish mobile numbers.
SMS_CAPABLE_TYPES = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)


def normalize_phone_number(text: str) -> str:
    """Return the E.164 form of a typed or pasted mobile number, or raise ValidationError."""
    default_region = settings.SMS_ALLOWED_REGIONS[0]
    try:
        number = phonenumbers.parse(" ".join(split_words(text)), default_region)
    except phonenumbers.NumberParseException:
        raise ValidationError("text is not a phone number", code="invalid") from None

    if not phonenumbers.is_valid_number(number):
        raise ValidationError("phone number is not in any numbering plan", code="invalid")
    if phonenumbers.region_code_for_number(number) not in settings.SMS_ALLOWED_REGIONS:
        raise ValidationError("region is not in SMS_ALLOWED_REGIONS", code="region_not_allowed")
    if phonenumbers.number_type(number) not in SMS_CAPABLE_TYPES:
        raise ValidationError("phone number cannot receive an SMS", code="not_mobile")
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)
