from typing import Any

from django.contrib import admin
from django.db.models import Case, Count, OuterRef, QuerySet, Subquery, When
from django.http import HttpRequest, HttpResponse
from django.utils.text import Truncator
from django.utils.timesince import timesince

from neighborly.accounts.models import User
from neighborly.moderation.admin.formatting import (
    format_badge,
    format_list_link,
    format_object_link,
    format_user_text,
)
from neighborly.moderation.admin.posts import POST_REMOVAL_WARNING
from neighborly.moderation.admin.review import OperatorRequest, ReviewAdmin
from neighborly.moderation.admin.site import operator_site
from neighborly.moderation.admin.users import SUSPENSION_WARNING
from neighborly.moderation.models import Report, ReportStatus, ReportTargetType
from neighborly.moderation.services import decisions
from neighborly.posts.models import Post

EXCERPT_LENGTH = 120


@admin.register(Report, site=operator_site)
class ReportAdmin(ReviewAdmin):
    list_display = [
        "format_excerpt",
        "format_status",
        "reason",
        "reported_user",
        "format_report_count",
        "format_age",
    ]
    list_filter = ["status", "target_type"]
    list_select_related = ["reported_user"]
    fields = [
        "format_snapshot",
        "reason",
        "format_details",
        "format_target",
        "reported_user",
        "format_report_count",
        "reporter",
        "format_age",
        "format_status",
    ]
    actions = ["dismiss_reports", "remove_posts", "suspend_users"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Report]:
        report_counts = (
            Report.objects.filter(reported_user=OuterRef("reported_user"))
            .values("reported_user")
            .annotate(report_count=Count("id"))
            .values("report_count")
        )
        return Report.objects.annotate(report_count=Subquery(report_counts))

    def get_ordering(self, request: HttpRequest) -> list[Any]:
        return [Case(When(status=ReportStatus.OPEN, then=0), default=1).asc(), "-created_at"]

    def list_button_actions(self, obj: Report) -> list[str]:
        if obj.status != ReportStatus.OPEN:
            return []
        if obj.target_type == ReportTargetType.POST:
            return ["dismiss_reports", "remove_posts", "suspend_users"]
        return ["dismiss_reports", "suspend_users"]

    @admin.action(description="Dismiss", permissions=["moderate"])
    def dismiss_reports(self, request: OperatorRequest, reports: QuerySet[Report]) -> None:
        self.apply_decision(request, decisions.dismiss_report, reports)

    @admin.action(description="Remove the post", permissions=["moderate"])
    def remove_posts(
        self, request: OperatorRequest, reports: QuerySet[Report]
    ) -> HttpResponse | None:
        posts = Post.objects.filter(id__in=reports.values("target_id"))
        return self.confirm_and_apply_decision(
            request, decisions.remove_post, posts, warning=POST_REMOVAL_WARNING
        )

    @admin.action(description="Suspend the user", permissions=["moderate"])
    def suspend_users(
        self, request: OperatorRequest, reports: QuerySet[Report]
    ) -> HttpResponse | None:
        users = User.objects.filter(id__in=reports.values("reported_user"))
        return self.confirm_and_apply_decision(
            request, decisions.suspend_user, users, warning=SUSPENSION_WARNING
        )

    @admin.display(description="Reported text")
    def format_excerpt(self, report: Report) -> str:
        lines = [line for line in report.snapshot.splitlines() if line.strip()]
        return format_user_text(Truncator("\n".join(lines)).chars(EXCERPT_LENGTH))

    @admin.display(description="Reported text")
    def format_snapshot(self, report: Report) -> str:
        return format_user_text(report.snapshot)

    @admin.display(description="Details")
    def format_details(self, report: Report) -> str:
        return format_user_text(report.details)

    @admin.display(description="Found in")
    def format_target(self, report: Report) -> str:
        if report.target_type == ReportTargetType.MESSAGE:
            return "A chat with the reporter"
        if report.target_type == ReportTargetType.USER:
            return "The user’s profile"
        return format_object_link(Post.objects.get(id=report.target_id))

    @admin.display(description="Reports against user", ordering="report_count")
    def format_report_count(self, report: Report) -> str:
        return format_list_link(
            "admin:moderation_report_changelist",
            str(report.report_count),  # type: ignore[attr-defined]
            reported_user=str(report.reported_user_id),
        )

    @admin.display(description="Reported", ordering="created_at")
    def format_age(self, report: Report) -> str:
        return f"{timesince(report.created_at, depth=1)} ago"

    @admin.display(description="Status")
    def format_status(self, report: Report) -> str:
        return format_badge(
            report.get_status_display(), is_highlighted=report.status == ReportStatus.OPEN
        )
