from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponse

from neighborly.api.errors import build_error_response
from neighborly.core.errors import PayloadTooLargeError, ValidationFailedError


class BodySizeLimitMiddleware:
    """Refuses an oversized body by its Content-Length, before any of it is read.

    Django never reads past Content-Length, so a false header cannot bypass the limit.
    """

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        max_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        if request.content_type == "multipart/form-data":
            max_bytes += settings.MAX_UPLOAD_BYTES

        content_length = str(request.META.get("CONTENT_LENGTH", ""))
        if not content_length and "HTTP_TRANSFER_ENCODING" in request.META:
            # Django reads a chunked body as empty, so a PATCH would succeed and change nothing.
            message = "a request with a body must have a Content-Length header"
            return build_error_response(ValidationFailedError(message))
        if content_length.isdecimal() and int(content_length) > max_bytes:
            message = f"Content-Length must be at most {max_bytes}, got {content_length}"
            return build_error_response(PayloadTooLargeError(message))
        return self.get_response(request)


class NoStoreMiddleware:
    """Forbids caching, unless the view has set Cache-Control itself.

    A phone's HTTP client would otherwise keep responses on disk, also after sign-out.
    """

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        response = self.get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response
