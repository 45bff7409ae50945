from threading import Thread

from flask import Flask
from werkzeug.serving import BaseWSGIServer, make_server


def serve_in_background(app: Flask, port: int = 0) -> BaseWSGIServer:
    """Serve `app` on loopback from a daemon thread. A `port` of 0 selects a free one."""
    server = make_server("127.0.0.1", port, app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    return server
