"""A loopback proxy through which a test interrupts a process's connections to MySQL or Redis."""

import socket
from contextlib import contextmanager, suppress
from selectors import EVENT_READ, DefaultSelector
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event, Thread
from urllib.parse import urlsplit

BUFFER_SIZE_BYTES = 64 * 1024
POLL_INTERVAL_SECONDS = 0.05
DEFAULT_PORT_BY_SCHEME = {"mysql": 3306, "redis": 6379}


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        if self.server.is_cut:
            self.server.refused_connection_count += 1
            return
        with suppress(OSError), socket.create_connection(self.server.target_address) as upstream:
            self._forward_until_closed({self.request: upstream, upstream: self.request})

    def _forward_until_closed(self, destinations_by_source):
        with DefaultSelector() as selector:
            for source in destinations_by_source:
                source.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
                selector.register(source, EVENT_READ)

            while not self.server.is_cut:
                for key, _ in selector.select(POLL_INTERVAL_SECONDS):
                    data = key.fileobj.recv(BUFFER_SIZE_BYTES)
                    self.server.wait_while_frozen()
                    if not data or self.server.is_cut:
                        return
                    destinations_by_source[key.fileobj].sendall(data)


class TcpProxy(ThreadingTCPServer):
    """`url` is `target_url` with the proxy's host and port."""

    request_queue_size = socket.SOMAXCONN

    def __init__(self, target_url):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        target = urlsplit(target_url)
        target_port = target.port or DEFAULT_PORT_BY_SCHEME[target.scheme]
        credentials, separator, _ = target.netloc.rpartition("@")
        host, port = self.server_address

        self.target_address = (target.hostname, target_port)
        self.url = target._replace(netloc=f"{credentials}{separator}{host}:{port}").geturl()
        self.refused_connection_count = 0
        self._is_unfrozen = Event()
        self.restore_connections()

    def cut_connections(self):
        """Close every connection, and each new one, as a crashed server does."""
        self.is_cut = True
        self._is_unfrozen.set()

    def freeze_connections(self):
        """Keep connections open and forward nothing, as a network partition does."""
        self._is_unfrozen.clear()

    def restore_connections(self):
        self.is_cut = False
        self._is_unfrozen.set()

    def wait_while_frozen(self):
        self._is_unfrozen.wait()


@contextmanager
def run_proxy(target_url):
    with TcpProxy(target_url) as proxy:
        Thread(target=proxy.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        try:
            yield proxy
        finally:
            proxy.cut_connections()
            proxy.shutdown()
