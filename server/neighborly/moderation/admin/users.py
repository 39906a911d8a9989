from contextlib import suppress

from django.contrib import admin
from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.utils.html import format_html

from neighborly.accounts.models import User
from neighborly.accounts.phone_numbers import normalize_phone_number
from neighborly.moderation.admin.formatting import format_badge, format_list_link
from neighborly.moderation.admin.review import OperatorRequest, ReviewAdmin
from neighborly.moderation.admin.site import operator_site
from neighborly.moderation.services import decisions

SUSPENSION_WARNING = (
    "The user is signed out and cannot sign in. Their chats become read-only and their unfinished "
    "posts are removed. You can restore the user later, but not those posts."
)
ACCOUNT_DELETION_WARNING = (
    "Do this only at the request of the phone number’s owner. It erases the name, phone number, "
    "photo, email and home location, and removes every post. This cannot be undone."
)


@admin.register(User, site=operator_site)
class UserAdmin(ReviewAdmin):
    """Shows a public profile only: no phone number, email, home point or token."""

    list_display = ["display_name", "format_rating", "created_at", "format_status"]
    list_filter = [("suspended_at", admin.EmptyFieldListFilter)]
    search_fields = ["display_name", "=phone_e164"]
    search_help_text = "Search by name or complete phone number"
    ordering = ["-created_at"]
    fields = ["format_photo", "format_rating", "created_at", "format_activity", "format_status"]
    actions = ["restore_users", "suspend_users", "delete_accounts"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return super().get_queryset(request).filter(is_staff=False)

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest | None = None) -> bool:
        # Django accepts any column as a URL filter, which reveals a token one character at a time.
        return lookup == "suspended_at__isempty"

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[User], search_term: str
    ) -> tuple[QuerySet[User], bool]:
        with suppress(ValidationError):
            search_term = normalize_phone_number(search_term)
        return super().get_search_results(request, queryset, search_term)

    def list_button_actions(self, obj: User) -> list[str]:
        if obj.is_suspended:
            return ["restore_users"]
        return [] if obj.is_deleted else ["suspend_users", "delete_accounts"]

    @admin.action(description="Restore the user", permissions=["moderate"])
    def restore_users(self, request: OperatorRequest, users: QuerySet[User]) -> None:
        self.apply_decision(request, decisions.restore_user, users)

    @admin.action(description="Suspend the user", permissions=["moderate"])
    def suspend_users(self, request: OperatorRequest, users: QuerySet[User]) -> HttpResponse | None:
        return self.confirm_and_apply_decision(
            request, decisions.suspend_user, users, warning=SUSPENSION_WARNING
        )

    @admin.action(description="Delete the account", permissions=["moderate"])
    def delete_accounts(
        self, request: OperatorRequest, users: QuerySet[User]
    ) -> HttpResponse | None:
        return self.confirm_and_apply_decision(
            request, decisions.delete_user_account, users, warning=ACCOUNT_DELETION_WARNING
        )

    @admin.display(description="Photo")
    def format_photo(self, user: User) -> str:
        if not user.photo_url:
            return "-"
        return format_html('<img class="profile-photo" src="{}" alt="Profile">', user.photo_url)

    @admin.display(description="Rating")
    def format_rating(self, user: User) -> str:
        return f"{user.rating_average} ({user.rating_count})" if user.rating_count else "New"

    @admin.display(description="Activity")
    def format_activity(self, user: User) -> str:
        user_id = str(user.id)
        reports_label = f"Reports against them ({user.reports_received.count()})"
        return format_html(
            "{} · {} · {}",
            format_list_link(
                "admin:moderation_report_changelist", reports_label, reported_user=user_id
            ),
            format_list_link("admin:posts_post_changelist", "Posts", author=user_id),
            format_list_link("admin:ratings_rating_changelist", "Comments", rater=user_id),
        )

    @admin.display(description="Status")
    def format_status(self, user: User) -> str:
        if user.is_suspended:
            return format_badge("Suspended", is_highlighted=True)
        return format_badge("Deleted" if user.is_deleted else "Active", is_highlighted=False)
