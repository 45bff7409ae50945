import threading
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest

from tests.factories import ProductFactory
from tests.prices.factories import StoreFactory
from tillfinch.database import db
from tillfinch.feeds import refresh
from tillfinch.feeds.models import FeedFormat
from tillfinch.feeds.service import save_feed
from tillfinch.prices.dates import get_today


@pytest.fixture
def gtin(app):
    return ProductFactory().id


@pytest.fixture
def other_gtin(app):
    return ProductFactory().id


@pytest.fixture
def store(app):
    return StoreFactory(name="Greenmart")


@pytest.fixture
def run_feed(store, tmp_path, monkeypatch):
    """Runs `content` as the feed of `store`, as if `days_ago` days ago, and returns the run."""

    def run(content, feed_format=FeedFormat.YML, *, days_ago=0, encoding=None):
        path = tmp_path / "feed"
        path.write_bytes(content)
        feed = save_feed(store, str(path), feed_format, encoding)
        monkeypatch.setattr(refresh, "get_today", lambda: get_today() - timedelta(days_ago))
        feed_run = refresh.refresh_feed(feed.id)
        db.session.expire_all()
        return feed_run

    return run


@pytest.fixture
def list_prices(client):
    """Returns the items that Compare Prices shows for a product."""
    return lambda gtin: client.get(f"/products/{gtin}/prices?region=moscow").json["items"]


@pytest.fixture
def list_amounts(list_prices):
    return lambda gtin: [item["amountMinor"] for item in list_prices(gtin)]


class FeedRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        responses = self.server.responses_by_path[self.path]
        status, headers, body = responses.pop(0) if len(responses) > 1 else responses[0]
        if body is None:
            self.server.is_stopping.wait()
            return
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)

    def log_message(self, *args):
        pass


class FeedServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), FeedRequestHandler)
        self.responses_by_path = {}
        self.is_stopping = threading.Event()

    def add_response(self, body, *, path="/feed", status=200, headers=None):
        """Queue a response and return its URL. The last one repeats; a None body never comes."""
        self.responses_by_path.setdefault(path, []).append((status, headers or {}, body))
        return f"http://127.0.0.1:{self.server_port}{path}"


@pytest.fixture
def feed_server():
    with FeedServer() as server:
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.is_stopping.set()
        server.shutdown()
