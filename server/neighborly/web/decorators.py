from collections.abc import Callable
from functools import wraps
from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils import translation

CONTENT_SECURITY_POLICY = "default-src 'self'; script-src 'none'; base-uri 'none'"


def public_page(view: Callable[..., HttpResponse]) -> Callable[..., HttpResponse]:
    """Render the view's page in the language of `?lang=`, or else of Accept-Language."""

    @wraps(view)
    def render_page(request: HttpRequest, **kwargs: Any) -> HttpResponse:
        language = request.GET.get("lang", "")
        if language not in dict(settings.LANGUAGES):
            language = translation.get_language()

        with translation.override(language):
            response = view(request, **kwargs)
        response["Content-Language"] = language
        response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
        return response

    return render_page
