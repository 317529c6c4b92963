"""A loopback TCP proxy that can cut or stall its connections, leaving the service untouched."""

import socket
from contextlib import suppress
from threading import Event, Thread

from dev.production.processes import HOST

BUFFER_BYTES = 65_536


def shut_down_socket(connection: socket.socket) -> None:
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)


class Proxy:
    def __init__(self, upstream: int | str) -> None:
        """`upstream` is a loopback port or the path of a Unix socket."""
        self._upstream = upstream
        self._listener = socket.create_server((HOST, 0))
        self.port: int = self._listener.getsockname()[1]
        self._clients: set[socket.socket] = set()
        self._is_cut = False
        self._is_forwarding = Event()
        self._is_forwarding.set()
        Thread(target=self._accept_clients, daemon=True).start()

    def cut_connections(self) -> None:
        """Close the open connections, and each new one at once."""
        self._is_cut = True
        for client in self._clients.copy():
            shut_down_socket(client)

    def stall_connections(self) -> None:
        """Keep accepting connections, but discard their bytes, so that no reply ever comes."""
        self._is_forwarding.clear()

    def restore_connections(self) -> None:
        self._is_cut = False
        self._is_forwarding.set()

    def _accept_clients(self) -> None:
        while True:
            client, _address = self._listener.accept()
            Thread(target=self._serve_client, args=[client], daemon=True).start()

    def _connect_upstream(self) -> socket.socket:
        if isinstance(self._upstream, int):
            return socket.create_connection((HOST, self._upstream))
        connection = socket.socket(socket.AF_UNIX)
        connection.connect(self._upstream)
        return connection

    def _serve_client(self, client: socket.socket) -> None:
        client.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        self._clients.add(client)
        if not self._is_cut:
            with self._connect_upstream() as upstream:
                replies = Thread(target=self._forward_bytes, args=[upstream, client], daemon=True)
                replies.start()
                self._forward_bytes(client, upstream)
                replies.join()
        self._clients.remove(client)
        client.close()

    def _forward_bytes(self, source: socket.socket, target: socket.socket) -> None:
        with suppress(OSError):
            while data := source.recv(BUFFER_BYTES):
                if self._is_forwarding.is_set():
                    target.sendall(data)
        shut_down_socket(target)
