from django.db import models
from django.utils import timezone

from neighborly.accounts.models import User

EMAIL_MAX_LENGTH = 254


class EmailAddress(models.Model):
    """A user's optional address. Until it is confirmed, it receives only the confirmation mail."""

    user = models.OneToOneField(
        User, on_delete=models.CASCADE, primary_key=True, related_name="email_address"
    )
    email = models.EmailField(max_length=EMAIL_MAX_LENGTH)
    confirmed_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return f"Email address of user {self.user_id}"

    @property
    def is_confirmed(self) -> bool:
        return self.confirmed_at is not None


class SentMail(models.Model):
    """Records that a mail was sent, so that a task that runs again does not repeat it."""

    idempotency_key = models.CharField(max_length=128, unique=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return self.idempotency_key
