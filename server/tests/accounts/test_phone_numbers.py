import pytest

from neighborly.accounts.models import User
from tests.support.api import get_field_errors
from tests.support.sign_in import request_code, sign_in


@pytest.mark.parametrize(
    "typed_number",
    [
        "+972502345678",
        "0502345678",
        "050-234-5678",
        "(050) 234 5678",
        "+972 050 2345678",
        "972502345678",
        "00972502345678",
        " 050\u00a0234\u20115678\n",
        "\u202a+972 50-234-5678\u202c",
        "\u200f050\u200e-234\u200e-5678",
        "٠٥٠٢٣٤٥٦٧٨",
    ],
)
def test_typed_number_is_normalized(typed_number):
    assert request_code(typed_number).json()["phoneE164"] == "+972502345678"


@pytest.mark.parametrize(
    ("typed_number", "expected_code"),
    [
        ("03-6123456", "not_mobile"),
        ("+14155552671", "region_not_allowed"),
        ("050-234", "invalid"),
        ("not a number", "invalid"),
        ("5" * 500, "invalid"),
        ("", "blank"),
        (None, "null"),
    ],
)
def test_unusable_number_is_refused_with_its_cause(typed_number, expected_code):
    assert get_field_errors(request_code(typed_number)) == {"phoneE164": [expected_code]}


def test_additional_allowed_region_is_accepted(settings):
    settings.SMS_ALLOWED_REGIONS = ["IL", "US"]

    assert request_code("+14155552671").status_code == 200


def test_local_number_is_parsed_in_the_first_allowed_region(settings):
    settings.SMS_ALLOWED_REGIONS = ["US", "IL"]

    assert request_code("(415) 555-2671").json()["phoneE164"] == "+14155552671"


def test_two_forms_of_a_number_share_one_account():
    first_user = sign_in("050-234-5678").json()["user"]
    second_user = sign_in("+972 050 2345678").json()["user"]

    assert first_user["id"] == second_user["id"]
    assert User.objects.get().phone_e164 == "+972502345678"
