"""TCP ports on loopback."""

import socket

_returned_ports: set[int] = set()


def find_free_port() -> int:
    """No port is returned twice, since an earlier caller may not have bound its port yet."""
    while True:
        with socket.create_server(("127.0.0.1", 0)) as server:
            port = int(server.getsockname()[1])
        if port not in _returned_ports:
            _returned_ports.add(port)
            return port


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0
