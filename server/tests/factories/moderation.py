from neighborly.moderation.services.reports import create_report
from tests.factories.accounts import UserFactory


def report_target(target, reporter=None, **report_fields):
    """Report a Post, User or Message through the service, which takes the snapshot."""
    report, _ = create_report(
        reporter=reporter or UserFactory(),
        target_type=target._meta.model_name,
        target_id=target.id,
        **{"reason": "spam", **report_fields},
    )
    return report
