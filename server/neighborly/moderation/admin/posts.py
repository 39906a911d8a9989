from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpResponse

from neighborly.moderation.admin.formatting import format_badge, format_user_text
from neighborly.moderation.admin.review import OperatorRequest, ReviewAdmin
from neighborly.moderation.admin.site import operator_site
from neighborly.moderation.services import decisions
from neighborly.posts.models import Post

POST_REMOVAL_WARNING = (
    "The post leaves the app and its link stops working. Its chats stay, marked “Post removed”. "
    "This cannot be undone."
)


@admin.register(Post, site=operator_site)
class PostAdmin(ReviewAdmin):
    list_display = ["title", "author", "category", "created_at", "format_status"]
    list_filter = ["status", "category"]
    list_select_related = ["author"]
    search_fields = ["title", "=public_slug"]
    search_help_text = "Search by title, or by the last part of a shared link"
    ordering = ["-created_at"]
    fields = ["format_body", "author", "category", "locality", "created_at", "format_status"]
    actions = ["remove_posts"]

    def list_button_actions(self, obj: Post) -> list[str]:
        return [] if obj.is_removed else ["remove_posts"]

    @admin.action(description="Remove the post", permissions=["moderate"])
    def remove_posts(self, request: OperatorRequest, posts: QuerySet[Post]) -> HttpResponse | None:
        return self.confirm_and_apply_decision(
            request, decisions.remove_post, posts, warning=POST_REMOVAL_WARNING
        )

    @admin.display(description="Description")
    def format_body(self, post: Post) -> str:
        return format_user_text(post.body)

    @admin.display(description="Status")
    def format_status(self, post: Post) -> str:
        label = "Removed" if post.is_removed else post.get_status_display()
        return format_badge(label, is_highlighted=post.is_removed)
