"""The scheduled refresh, with production Celery processes on a real Redis."""

import pytest
from sqlalchemy import func, select, text

from dev.processes import build_environment, kill_process_group, run_celery, run_redis, wait_until
from tests.feeds.documents import build_offer, build_yml
from tests.prices.factories import StoreFactory
from tillfinch.database import db
from tillfinch.feeds.models import FeedFormat, FeedRun
from tillfinch.feeds.service import save_feed
from tillfinch.prices.models import PriceEntry
from tillfinch.stores.models import Store

SELECT_BLOCKED_STATEMENT = text("""
    SELECT query FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


@pytest.fixture
def environment(app, tmp_path):
    """The environment of a worker, with Redis and a beat that asks for a refresh every second."""
    with run_redis() as redis_url:
        variables = build_environment(
            app.config["SETTINGS"], redis_url=redis_url, feed_refresh_interval_seconds=1
        )
        with run_celery(variables, "beat", "--schedule", str(tmp_path / "schedule")):
            yield variables


def read_scalar(statement):
    with db.engine.connect() as connection:
        return connection.scalar(statement)


def test_beat_refreshes_a_feed_while_another_hangs(
    environment, feed_server, store, list_amounts, gtin
):
    hanging_url = feed_server.add_response(None, path="/hanging")
    hanging_feed = save_feed(StoreFactory(), hanging_url, FeedFormat.YML)
    save_feed(store, feed_server.add_response(build_yml(build_offer(gtin, "10"))), FeedFormat.YML)

    with run_celery(environment, "worker", "--concurrency", "2"):
        amounts = wait_until(lambda: list_amounts(gtin))

    assert amounts == [1000]
    assert read_scalar(select(func.count(FeedRun.id)).filter_by(feed_id=hanging_feed.id)) == 0


def test_worker_killed_mid_feed_leaves_no_partial_prices(
    environment, feed_server, store, run_feed, list_amounts, gtin, other_gtin
):
    run_feed(build_yml(build_offer(gtin, "10")))
    content = build_yml(build_offer(gtin, "20"), build_offer(other_gtin, "30"))
    save_feed(store, feed_server.add_response(content), FeedFormat.YML)

    # The lock stalls the run in its last statement, when it has already replaced the first price.
    with db.engine.begin() as connection:
        connection.execute(select(Store.id).filter_by(id=store.id).with_for_update())
        with run_celery(environment, "worker", "--concurrency", "1") as worker:
            blocked_statement = wait_until(lambda: read_scalar(SELECT_BLOCKED_STATEMENT))
            kill_process_group(worker)

    assert "INSERT INTO price_entries" in blocked_statement
    assert db.session.scalars(select(PriceEntry.amount_minor)).all() == [1000]

    with run_celery(environment, "worker", "--concurrency", "1"):
        wait_until(lambda: list_amounts(other_gtin))

    assert (list_amounts(gtin), list_amounts(other_gtin)) == ([2000], [3000])
