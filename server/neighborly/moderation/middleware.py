from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils import translation

ADMIN_PATH_PREFIX = "/admin/"


class AdminLanguageMiddleware:
    """Keeps the admin site in English. In a Hebrew browser, only Django's half would translate."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        if request.path_info.startswith(ADMIN_PATH_PREFIX):
            translation.activate("en")
        return self.get_response(request)
