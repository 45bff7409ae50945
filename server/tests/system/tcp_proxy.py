"""A loopback TCP proxy that a test stops to simulate an outage of the server behind it."""

import socket
from contextlib import suppress
from threading import Thread

from dev.ports import find_free_port


def _copy_bytes(source, destination):
    with suppress(OSError):
        while data := source.recv(65536):
            destination.sendall(data)
        destination.shutdown(socket.SHUT_WR)


class TcpProxy:
    def __init__(self, target_address):
        self.port = find_free_port()
        self._target_address = target_address
        self._sockets = []

    def start(self):
        listener = socket.create_server(("127.0.0.1", self.port))
        self._sockets.append(listener)
        Thread(target=self._accept_connections, args=[listener], daemon=True).start()

    def stop(self):
        while self._sockets:
            with self._sockets.pop() as open_socket, suppress(OSError):
                open_socket.shutdown(socket.SHUT_RDWR)

    def _accept_connections(self, listener):
        with suppress(OSError):
            while True:
                client, _ = listener.accept()
                target = socket.create_connection(self._target_address)
                self._sockets += [client, target]
                Thread(target=_copy_bytes, args=[client, target], daemon=True).start()
                Thread(target=_copy_bytes, args=[target, client], daemon=True).start()
