from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

from neighborly.core.public_url import override_public_url


class RequestHostMiddleware:
    """Builds links from the request's host, which differs between a phone and the preview."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        with override_public_url(f"{request.scheme}://{request.get_host()}"):
            return self.get_response(request)
