from dev.recorder import sms_recorder


class ConsoleSmsSender:
    """Prints each SMS and records it for `GET /dev/sms`."""

    def send_sms(self, *, phone_e164: str, text: str) -> None:
        print(f"SMS to {phone_e164}: {text}", flush=True)
        sms_recorder.add_record({"to": phone_e164, "text": text})
