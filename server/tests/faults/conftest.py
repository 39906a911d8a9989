import pytest
from django.conf import settings

from tests.support.gateway import run_gateway
from tests.support.network import find_free_port
from tests.support.processes import get_test_database_url, run_server
from tests.support.smtp import run_smtp_server
from tests.support.tcp_proxy import TcpProxy, run_proxy
from tests.support.traffic import run_traffic


# A server takes seconds to start, so the tests of a module share one, and its proxies.
@pytest.fixture(scope="module")
def database_proxy(django_db_setup):
    with run_proxy(get_test_database_url()) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def redis_proxy():
    with run_proxy(settings.REDIS_URL) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def server(django_db_setup, redis_proxy):
    """Reaches Redis through its proxy, and enqueues pushes and mail, which only a worker sends."""
    unused_address = f"127.0.0.1:{find_free_port()}"
    with run_server(
        REDIS_URL=redis_proxy.url,
        PUSH_GATEWAY_URL=f"http://{unused_address}",
        EMAIL_URL=f"smtp://{unused_address}",
    ) as server:
        yield server


@pytest.fixture(autouse=True)
def _end_outages(exit_stack, database_proxy, redis_proxy):
    yield
    database_proxy.restore_connections()
    redis_proxy.restore_connections()


@pytest.fixture
def http_client(create_http_client, server, user):
    return create_http_client(server, user)


@pytest.fixture(params=[TcpProxy.cut_connections, TcpProxy.freeze_connections])
def start_outage(request):
    """Runs the test twice, with a `start_outage(proxy)` that cuts or freezes the connections."""
    return request.param


@pytest.fixture
def start_traffic(exit_stack):
    return lambda server: exit_stack.enter_context(run_traffic(server))


@pytest.fixture
def push_gateway(exit_stack):
    return exit_stack.enter_context(run_gateway())


@pytest.fixture
def smtp_server(exit_stack):
    return exit_stack.enter_context(run_smtp_server())


@pytest.fixture
def gateway_variables(push_gateway, smtp_server):
    """The environment of a worker that sends to `push_gateway` and `smtp_server`."""
    return {
        "PUSH_GATEWAY_URL": push_gateway.url,
        "EMAIL_URL": f"smtp://{smtp_server.hostname}:{smtp_server.port}",
        "MODERATOR_EMAILS": "moderator@example.org",
    }


@pytest.fixture
def report_body(other_user):
    return {"targetType": "user", "targetId": str(other_user.id), "reason": "spam"}
