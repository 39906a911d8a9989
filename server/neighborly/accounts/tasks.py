from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from neighborly.accounts.models import PhoneVerification, VerificationCode
from neighborly.accounts.verification_codes import CODE_TTL

# Longer than a lockout, and long enough that waiting is no practical way to reset a failure count.
VERIFICATION_RETENTION = timedelta(days=1)


@shared_task
def delete_expired_codes() -> None:
    """Delete expired codes, and the phone numbers of abandoned sign-ins."""
    now = timezone.now()
    VerificationCode.objects.filter(created_at__lte=now - CODE_TTL).delete()

    abandoned_rows = PhoneVerification.objects.filter(updated_at__lte=now - VERIFICATION_RETENTION)
    with transaction.atomic():
        # The lock keeps a parallel request from adding a code to a row that is being deleted.
        phone_numbers = list(abandoned_rows.select_for_update().values_list("pk", flat=True))
        PhoneVerification.objects.filter(pk__in=phone_numbers).delete()
