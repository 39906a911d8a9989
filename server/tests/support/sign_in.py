from rest_framework.test import APIClient

from dev.recorder import sms_recorder

PHONE_E164 = "+972502345678"


def request_code(phone=PHONE_E164, **request_options):
    return APIClient().post("/auth/request-code", {"phoneE164": phone}, **request_options)


def verify_code(code, phone=PHONE_E164):
    return APIClient().post("/auth/verify", {"phone": phone, "code": code})


def get_latest_sms_text():
    return sms_recorder.list_records()[0]["text"]


def receive_code(phone=PHONE_E164):
    """Request a code, and read it from the SMS."""
    response = request_code(phone)
    assert response.status_code == 200, response.content
    return get_latest_sms_text().split()[0]


def sign_in(phone=PHONE_E164):
    return verify_code(receive_code(phone), phone)


def submit_wrong_codes(attempt_count):
    """Return the response to the last attempt. The test needs the `sequential_codes` fixture."""
    responses = [verify_code("000000") for _ in range(attempt_count)]
    return responses[-1]
