from uuid import UUID

from django.db import transaction

from neighborly.accounts.guards import lock_users
from neighborly.accounts.models import User
from neighborly.core.errors import PermissionDeniedError
from neighborly.core.rate_limits import RateLimit, enforce_rate_limit
from neighborly.core.tasks import enqueue_durably
from neighborly.moderation.models import Report, ReportStatus
from neighborly.moderation.targets import get_report_target
from neighborly.moderation.tasks import send_report_mail

REPORT_LIMIT = RateLimit("create_report", "20/day")


@transaction.atomic
def create_report(
    *, reporter: User, target_type: str, target_id: UUID, reason: str, details: str = ""
) -> tuple[Report, bool]:
    """Return the report and whether it is new. A reporter has one open report per target."""
    target = get_report_target(reporter=reporter, target_type=target_type, target_id=target_id)
    if target.user_id == reporter.id:
        raise PermissionDeniedError(f"{target_type} {target_id} belongs to the reporter")

    # The lock keeps the lookup valid until the insert, whose foreign keys lock both users.
    lock_users(reporter.id, target.user_id)
    open_report = Report.objects.filter(
        reporter=reporter, target_id=target_id, status=ReportStatus.OPEN
    ).first()
    if open_report:
        return open_report, False

    enforce_rate_limit(REPORT_LIMIT, reporter.id)
    report = Report.objects.create(
        reporter=reporter,
        target_type=target_type,
        target_id=target_id,
        reported_user_id=target.user_id,
        snapshot=target.text,
        reason=reason,
        details=details,
    )
    enqueue_durably(send_report_mail, report_id=report.id)
    return report, True
