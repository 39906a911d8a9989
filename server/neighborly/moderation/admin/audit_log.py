from django.contrib import admin
from django.contrib.admin.models import LogEntry
from django.utils.html import format_html

from neighborly.moderation.admin.review import ReadOnlyAdmin
from neighborly.moderation.admin.site import operator_site


@admin.register(LogEntry, site=operator_site)
class LogEntryAdmin(ReadOnlyAdmin):
    list_display = ["action_time", "format_operator", "format_action", "format_target"]
    list_display_links = None
    list_select_related = ["user", "content_type"]
    search_fields = ["object_repr", "change_message"]
    search_help_text = "Search by action or target"

    @admin.display(description="Operator")
    def format_operator(self, entry: LogEntry) -> str:
        return str(entry.user)

    @admin.display(description="Action")
    def format_action(self, entry: LogEntry) -> str:
        return entry.get_change_message() or entry.get_action_flag_display()

    @admin.display(description="Target")
    def format_target(self, entry: LogEntry) -> str:
        return format_html(
            '<a href="{}" dir="auto">{}</a>', entry.get_admin_url(), entry.object_repr
        )
