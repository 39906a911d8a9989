from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from neighborly.moderation.admin.formatting import format_badge, format_user_text
from neighborly.moderation.admin.review import OperatorRequest, ReviewAdmin
from neighborly.moderation.admin.site import operator_site
from neighborly.moderation.services import decisions
from neighborly.ratings.models import Rating


@admin.register(Rating, site=operator_site)
class RatingAdmin(ReviewAdmin):
    list_display = ["format_comment", "stars", "rater", "ratee", "created_at", "format_status"]
    list_select_related = ["rater", "ratee"]
    search_fields = ["comment", "rater__display_name", "ratee__display_name"]
    search_help_text = "Search by comment or name (only ratings with a comment are listed)"
    ordering = ["-created_at"]
    fields = ["format_comment", "stars", "rater", "ratee", "post", "created_at", "format_status"]
    actions = ["hide_comments", "show_comments"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Rating]:
        return super().get_queryset(request).exclude(comment="")

    def list_button_actions(self, obj: Rating) -> list[str]:
        return ["show_comments"] if obj.comment_hidden_at else ["hide_comments"]

    @admin.action(description="Hide the comment", permissions=["moderate"])
    def hide_comments(self, request: OperatorRequest, ratings: QuerySet[Rating]) -> None:
        self.apply_decision(request, decisions.hide_rating_comment, ratings)

    @admin.action(description="Show the comment again", permissions=["moderate"])
    def show_comments(self, request: OperatorRequest, ratings: QuerySet[Rating]) -> None:
        self.apply_decision(request, decisions.show_rating_comment, ratings)

    @admin.display(description="Comment")
    def format_comment(self, rating: Rating) -> str:
        return format_user_text(rating.comment)

    @admin.display(description="Status")
    def format_status(self, rating: Rating) -> str:
        is_hidden = rating.comment_hidden_at is not None
        return format_badge("Hidden" if is_hidden else "Visible", is_highlighted=is_hidden)
