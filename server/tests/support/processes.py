"""Real server and worker processes, with production settings, on the test database and Redis.

They see only committed rows, so a test needs `@pytest.mark.django_db(transaction=True)`.
"""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from urllib.parse import urlsplit

from django.db import connection

from config.environment import BASE_DIR
from tests.support.network import find_free_port
from tests.support.waiting import wait_until


@dataclass(frozen=True)
class Server:
    process: subprocess.Popen
    port: int
    url: str


@contextmanager
def run_server(**variables):
    """Run uvicorn on a free port. `variables` override its environment."""
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    arguments = ["uvicorn", "config.asgi:application", f"--port={port}"]
    with _run_module(arguments, {"PUBLIC_URL": url, **variables}) as process:
        wait_until(lambda: process.poll() is not None or _is_listening(port))
        assert process.poll() is None, f"uvicorn exited with status {process.returncode}"
        yield Server(process=process, port=port, url=url)


def run_worker(**variables):
    """Run a Celery worker. `variables` override its environment."""
    arguments = ["celery", "--app=config", "worker", "--pool=threads", "--without-mingle"]
    return _run_module(arguments, variables)


def get_test_database_url():
    database_url = urlsplit(os.environ["DATABASE_URL"])
    return database_url._replace(path=f"/{connection.settings_dict['NAME']}").geturl()


@contextmanager
def _run_module(arguments, variables):
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATABASE_URL": get_test_database_url(),
        # Never the gateways of a developer's .env file.
        "EMAIL_URL": "",
        "PUSH_GATEWAY_URL": "",
        "SMS_GATEWAY_URL": f"http://127.0.0.1:{find_free_port()}",
        **variables,
    }
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, cwd=BASE_DIR, env=environment) as process:
        try:
            yield process
        finally:
            process.kill()


def _is_listening(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0
