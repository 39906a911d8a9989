import pytest

from neighborly.core.client_address import get_client_address


@pytest.mark.parametrize(
    ("trusted_proxy_count", "expected_address"),
    [(0, "127.0.0.1"), (1, "192.0.2.2"), (2, "192.0.2.1"), (3, "127.0.0.1")],
)
def test_address_is_counted_from_the_right(rf, settings, trusted_proxy_count, expected_address):
    settings.TRUSTED_PROXY_COUNT = trusted_proxy_count
    request = rf.get("/", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    assert get_client_address(request) == expected_address


@pytest.mark.parametrize(
    ("address", "expected_address"),
    [
        ("2001:db8:0:1:aaaa::1", "2001:db8:0:1::"),
        ("2001:db8:0:1:bbbb::2", "2001:db8:0:1::"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
    ],
)
def test_addresses_of_one_ipv6_client_count_as_one(rf, address, expected_address):
    assert get_client_address(rf.get("/", REMOTE_ADDR=address)) == expected_address
