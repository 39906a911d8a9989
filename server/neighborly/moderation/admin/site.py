from typing import Any

from django.contrib.admin import AdminSite
from django.http import HttpRequest
from django.urls import reverse

MENU_ORDER = ["Report", "User", "Post", "Rating", "LogEntry", "Locality"]


class OperatorSite(AdminSite):
    """Separate from the default site, on which libraries register tokens and sign-in attempts."""

    site_header = "Neighborly Help"
    site_title = "Neighborly Help"
    index_title = "Moderation"
    site_url = None

    def get_app_list(self, request: HttpRequest, app_label: str | None = None) -> list[Any]:
        """Return one menu section, instead of a section with a single model for each app."""
        models = [model for app in super().get_app_list(request) for model in app["models"]]
        models.sort(key=lambda model: MENU_ORDER.index(model["object_name"]))
        return [
            {
                "name": "Moderation",
                "app_label": "moderation",
                "app_url": reverse("admin:index"),
                "models": models,
            }
        ]


operator_site = OperatorSite()
