from django.db.models import Model
from django.urls import reverse
from django.utils.html import format_html


def format_user_text(text: str) -> str:
    """Escape `text`, and keep its own direction and line breaks."""
    return format_html('<div class="user-text" dir="auto">{}</div>', text or "-")


def format_object_link(obj: Model) -> str:
    url = reverse(f"admin:{obj._meta.app_label}_{obj._meta.model_name}_change", args=[obj.pk])
    return format_html('<a href="{}" dir="auto">{}</a>', url, obj)


def format_list_link(view_name: str, label: str, **lookups: str) -> str:
    return format_html('<a href="{}">{}</a>', reverse(view_name, query=lookups), label)


def format_badge(label: str, *, is_highlighted: bool) -> str:
    class_names = "badge badge-highlighted" if is_highlighted else "badge"
    return format_html('<span class="{}">{}</span>', class_names, label)
