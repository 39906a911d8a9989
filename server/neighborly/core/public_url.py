from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar

from django.conf import settings

_public_url: ContextVar[str] = ContextVar("public_url")


def build_public_url(path: str) -> str:
    """Return the absolute URL of `path`, which starts with a slash."""
    return _public_url.get(settings.PUBLIC_URL) + path


@contextmanager
def override_public_url(origin: str) -> Iterator[None]:
    """Use `origin` instead of PUBLIC_URL inside the block."""
    reset_token = _public_url.set(origin)
    try:
        yield
    finally:
        _public_url.reset(reset_token)
