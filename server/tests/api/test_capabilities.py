import pytest


@pytest.mark.parametrize("push_sender", [None, "dev.push.RecordingPushSender"])
@pytest.mark.parametrize("is_email_available", [False, True])
def test_capabilities_follow_the_settings(
    anonymous_client, settings, push_sender, is_email_available
):
    settings.PUSH_SENDER = push_sender
    settings.IS_EMAIL_AVAILABLE = is_email_available

    assert anonymous_client.get("/capabilities").json() == {
        "isPushAvailable": bool(push_sender),
        "isEmailAvailable": is_email_available,
    }
