from ipaddress import AddressValueError, IPv6Address, IPv6Network

from django.conf import settings
from django.http import HttpRequest

# An IPv6 client can switch between all the addresses of a network with this prefix length.
IPV6_CLIENT_PREFIX_BITS = 64


def get_client_address(request: HttpRequest) -> str:
    """Return the address by which rate limits identify the client."""
    address = _read_remote_address(request)
    try:
        ipv6_address = IPv6Address(address)
    except AddressValueError:
        return address

    network = IPv6Network((ipv6_address, IPV6_CLIENT_PREFIX_BITS), strict=False)
    return str(ipv6_address.ipv4_mapped or network.network_address)


def _read_remote_address(request: HttpRequest) -> str:
    """Return the address that the outermost trusted proxy saw, or else the peer's address.

    Each proxy appends to X-Forwarded-For, so entries further left are the client's own claims.
    """
    proxy_count = settings.TRUSTED_PROXY_COUNT
    addresses = request.headers.get("X-Forwarded-For", "").replace(",", " ").split()
    if 0 < proxy_count <= len(addresses):
        return addresses[-proxy_count]
    return str(request.META.get("REMOTE_ADDR", ""))
