import gzip

import pytest

from dev.ports import find_free_port
from tillfinch.feeds import sources
from tillfinch.feeds.errors import FeedError


def read_feed(location):
    with sources.open_feed(location) as stream:
        return stream.read()


def get_error(location):
    with pytest.raises(FeedError) as error_info:
        read_feed(location)
    return error_info.value


def test_follows_a_redirect(feed_server):
    target_url = feed_server.add_response(b"content", path="/moved")
    url = feed_server.add_response(b"", status=302, headers={"Location": target_url})

    assert read_feed(url) == b"content"


@pytest.mark.parametrize(
    ("status", "expected_is_retryable"), [(404, False), (403, False), (429, True), (503, True)]
)
def test_error_status_is_named(feed_server, status, expected_is_retryable):
    error = get_error(feed_server.add_response(b"", status=status))

    assert f"HTTP {status}" in str(error)
    assert error.is_retryable == expected_is_retryable


def test_refused_connection_is_retryable_and_hides_the_url():
    error = get_error(f"http://127.0.0.1:{find_free_port()}/feed?token=secret")

    assert error.is_retryable
    assert "secret" not in str(error)


def test_body_shorter_than_its_declared_length_is_retryable(feed_server):
    url = feed_server.add_response(b"gtin,price\n", headers={"Content-Length": "1000"})

    assert get_error(url).is_retryable


def test_silent_server_times_out(feed_server, monkeypatch):
    monkeypatch.setattr(sources, "NETWORK_TIMEOUT_SECONDS", 0.05)

    assert "Timeout" in str(get_error(feed_server.add_response(None)))


def test_download_has_an_overall_timeout(feed_server, monkeypatch):
    monkeypatch.setattr(sources, "DOWNLOAD_TIMEOUT_SECONDS", 0)

    assert "exceeded 0 seconds" in str(get_error(feed_server.add_response(b"content")))


def test_declared_length_over_the_limit_is_refused_unread(feed_server):
    url = feed_server.add_response(b"", headers={"Content-Length": "500000001"})

    assert "limit of 500,000,000 bytes" in str(get_error(url))


def test_limit_applies_to_decompressed_bytes(feed_server, monkeypatch):
    monkeypatch.setattr(sources, "MAX_FEED_BYTES", 1000)
    url = feed_server.add_response(gzip.compress(bytes(1001)), headers={"Content-Encoding": "gzip"})

    assert "limit of 1,000 bytes" in str(get_error(url))


def test_file_over_the_limit_is_refused(tmp_path, monkeypatch):
    monkeypatch.setattr(sources, "MAX_FEED_BYTES", 1000)
    (tmp_path / "feed").write_bytes(bytes(1001))

    assert "limit of 1,000 bytes" in str(get_error(str(tmp_path / "feed")))


def test_missing_file_is_named(tmp_path):
    assert "feed.xml: No such file" in str(get_error(str(tmp_path / "feed.xml")))
