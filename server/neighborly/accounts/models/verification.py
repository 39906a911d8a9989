from django.db import models

from neighborly.accounts.models.user import PHONE_E164_MAX_LENGTH


class PhoneVerification(models.Model):
    """The sign-in state of one phone number. Its row lock serializes that number's attempts."""

    phone_e164 = models.CharField(primary_key=True, max_length=PHONE_E164_MAX_LENGTH)
    failure_count = models.PositiveSmallIntegerField(default=0)
    locked_until = models.DateTimeField(null=True, blank=True)
    updated_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return f"Phone verification with {self.failure_count} failures"


class VerificationCode(models.Model):
    verification = models.ForeignKey(
        PhoneVerification, on_delete=models.CASCADE, related_name="codes"
    )
    code_hash = models.CharField(max_length=64)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Verification code created at {self.created_at}"
