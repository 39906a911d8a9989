"""What the pages for reports, users, posts and ratings share."""

from collections.abc import Callable, Iterable
from typing import Any, TypeVar

from django.contrib import admin, messages
from django.contrib.admin.helpers import ACTION_CHECKBOX_NAME
from django.db.models import Model
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse

from neighborly.accounts.models import User

ModelT = TypeVar("ModelT", bound=Model)


class OperatorRequest(HttpRequest):
    """The type of a request that has passed the admin site's sign-in."""

    user: User


class ReadOnlyAdmin(admin.ModelAdmin):
    list_per_page = 50
    show_facets = admin.ShowFacets.NEVER

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False


class ReviewAdmin(ReadOnlyAdmin):
    """Rows change only through actions, which a row's own page also offers as buttons."""

    change_form_template = "moderation/review_form.html"

    def list_button_actions(self, obj: Any) -> list[str]:
        """Return the names of the actions that apply to `obj` in its current state."""
        raise NotImplementedError

    def has_moderate_permission(self, request: HttpRequest) -> bool:
        return request.user.is_superuser

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        action_names = self.list_button_actions(context["original"])
        context["action_buttons"] = [
            (name, label)
            for name, label in self.get_action_choices(request)
            if name in action_names
        ]
        context.update(title=str(context["original"]), subtitle=None)
        return super().render_change_form(request, context, *args, **kwargs)

    def apply_decision(
        self,
        request: OperatorRequest,
        decision: Callable[[ModelT, User], bool],
        targets: Iterable[ModelT],
    ) -> None:
        changed_count = sum(decision(target, request.user) for target in targets)
        label = self._get_action_label(request)
        if changed_count:
            self.message_user(request, f"{label}: done ({changed_count}).", messages.SUCCESS)
        else:
            message = f"{label}: this does not apply to the selection. Nothing changed."
            self.message_user(request, message, messages.WARNING)

    def confirm_and_apply_decision(
        self,
        request: OperatorRequest,
        decision: Callable[[ModelT, User], bool],
        targets: Iterable[ModelT],
        *,
        warning: str,
    ) -> HttpResponse | None:
        """Return a confirmation page that submits the action again, and apply it that time."""
        if "is_confirmed" in request.POST or not targets:
            self.apply_decision(request, decision, targets)
            return None

        context = {
            **self.admin_site.each_context(request),
            "title": self._get_action_label(request),
            "opts": self.opts,
            "warning": warning,
            "targets": targets,
            "selected_ids": request.POST.getlist(ACTION_CHECKBOX_NAME),
        }
        return TemplateResponse(request, "moderation/confirm_action.html", context)

    def _get_action_label(self, request: HttpRequest) -> str:
        return dict(self.get_action_choices(request))[request.POST["action"]]
