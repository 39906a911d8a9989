from django.conf import settings
from django.http import HttpRequest


def get_client_address(request: HttpRequest) -> str:
    """Return the address that the outermost trusted proxy saw, or else the peer's address.

    Each proxy appends to X-Forwarded-For, so entries further left are the client's own claims.
    """
    proxy_count = settings.TRUSTED_PROXY_COUNT
    addresses = request.headers.get("X-Forwarded-For", "").replace(",", " ").split()
    if 0 < proxy_count <= len(addresses):
        return addresses[-proxy_count]
    return str(request.META.get("REMOTE_ADDR", ""))
