import uuid

from django.db import models
from django.utils import timezone

from neighborly.accounts.models import User

REASON_MAX_LENGTH = 500
DETAILS_MAX_LENGTH = 500


class ReportTargetType(models.TextChoices):
    POST = "post"
    USER = "user"
    MESSAGE = "message"


class ReportStatus(models.TextChoices):
    OPEN = "open"
    DISMISSED = "dismissed"
    POST_REMOVED = "post_removed", "Post removed"
    USER_SUSPENDED = "user_suspended", "User suspended"


class Report(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    reporter = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    target_type = models.CharField(max_length=7, choices=ReportTargetType)
    target_id = models.UUIDField(db_index=True)
    # The target itself, or its author.
    reported_user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="reports_received"
    )
    # The target's text at the time of the report, which a later edit or removal cannot change.
    snapshot = models.TextField(blank=True)
    reason = models.CharField(max_length=REASON_MAX_LENGTH)
    details = models.CharField(max_length=DETAILS_MAX_LENGTH, blank=True)
    status = models.CharField(max_length=14, choices=ReportStatus, default=ReportStatus.OPEN)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=~models.Q(reporter=models.F("reported_user")), name="report_not_self"
            ),
        ]

    def __str__(self) -> str:
        return f"Report on a {self.target_type}"
