from tests.feeds.documents import build_offer, build_yml
from tillfinch.feeds.models import FeedFormat
from tillfinch.feeds.service import list_runs, save_feed
from tillfinch.feeds.tasks import MAX_RETRY_COUNT, refresh_feed


def count_attempts(store, url):
    """Run the task in this process, where retries follow without their delay."""
    feed = save_feed(store, url, FeedFormat.YML)
    refresh_feed.apply([feed.id]).get()
    return len(list_runs(feed, limit=100))


def test_server_error_is_retried_until_the_feed_loads(store, feed_server, list_amounts, gtin):
    feed_server.add_response(b"", status=503)
    url = feed_server.add_response(build_yml(build_offer(gtin, "10")))

    assert count_attempts(store, url) == 2
    assert list_amounts(gtin) == [1000]


def test_retries_are_bounded(store, feed_server):
    assert count_attempts(store, feed_server.add_response(b"", status=503)) == 1 + MAX_RETRY_COUNT


def test_invalid_content_is_not_retried(store, feed_server):
    assert count_attempts(store, feed_server.add_response(build_yml())) == 1
