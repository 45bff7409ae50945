from uuid import UUID

import pytest
from sqlalchemy import select

from tests.feeds.documents import build_offer, build_yml
from tests.prices.factories import PriceEntryFactory
from tillfinch.database import db
from tillfinch.feeds.models import Feed
from tillfinch.feeds.refresh import refresh_feed
from tillfinch.prices.dates import get_today
from tillfinch.prices.models import PriceEntry, PriceStatus
from tillfinch.prices.service import set_price_status


@pytest.fixture
def run_price(run_feed, gtin):
    """Runs a feed whose only offer is `gtin` at `price`."""
    return lambda price, **options: run_feed(build_yml(build_offer(gtin, price)), **options)


@pytest.fixture
def list_history(client, gtin):
    def list_daily_amounts():
        history = client.get(f"/products/{gtin}?region=moscow").json["prices"]["history"]
        return [point["amountMinor"] for point in history]

    return list_daily_amounts


@pytest.fixture
def moderate_price(list_prices, gtin):
    """Sets the status of the price that Compare Prices shows, and returns its entry."""

    def moderate(status):
        entry = db.session.get(PriceEntry, UUID(list_prices(gtin)[0]["id"]))
        set_price_status(entry, status)
        db.session.commit()
        return entry

    return moderate


def test_lowest_of_several_offers_wins(run_feed, list_amounts, gtin):
    run_feed(build_yml(*(build_offer(gtin, price) for price in ("30", "10", "20"))))

    assert list_amounts(gtin) == [1000]


def test_second_run_of_the_same_content_changes_no_row(run_price):
    select_rows = select(PriceEntry.__table__)
    run_price("10")
    rows = db.session.execute(select_rows).all()

    run_price("10")

    assert db.session.execute(select_rows).all() == rows


def test_later_run_replaces_the_price_of_the_same_day(run_price, list_history):
    run_price("10")
    run_price("12")

    assert list_history() == [1200]


def test_each_day_adds_to_the_history(run_price, list_history, list_amounts, gtin):
    for days_ago, price in [(3, "10"), (2, "10"), (1, "12"), (0, "12")]:
        run_price(price, days_ago=days_ago)

    assert list_history() == [1000, 1000, 1200, 1200]
    assert list_amounts(gtin) == [1200]


def test_unchanged_price_keeps_its_id_so_that_flags_accumulate(run_price, list_prices, gtin):
    run_price("10", days_ago=1)
    [previous_item] = list_prices(gtin)

    run_price("10")

    assert list_prices(gtin) == [previous_item | {"observedAt": str(get_today())}]


def test_changed_order_link_is_updated(run_price, run_feed, list_prices, gtin):
    run_price("10")

    run_feed(build_yml(build_offer(gtin, "10", children="<url>https://example.com/a b</url>")))

    assert list_prices(gtin)[0]["orderUrl"] == "https://example.com/a%20b"


@pytest.mark.parametrize("days_ago", [0, 1])
def test_absent_offer_leaves_the_comparison_and_stays_in_the_history(
    run_price, run_feed, list_amounts, list_history, gtin, other_gtin, days_ago
):
    run_price("10", days_ago=days_ago)

    run_feed(build_yml(build_offer(other_gtin)))

    assert (list_amounts(gtin), list_history()) == ([], [1000])


def test_feed_whose_offers_are_all_unavailable_succeeds(run_price, run_feed, list_amounts, gtin):
    run_price("10")

    run = run_feed(build_yml(build_offer(gtin, attributes='available="false"')))

    assert (run.error, list_amounts(gtin)) == (None, [])


def test_offer_that_returns_is_listed_again(run_price, run_feed, list_amounts, gtin, other_gtin):
    run_price("10")
    run_feed(build_yml(build_offer(other_gtin)))

    run_price("10")

    assert list_amounts(gtin) == [1000]


def test_price_of_a_shopper_is_untouched(run_price, list_amounts, store, other_gtin):
    PriceEntryFactory(gtin=other_gtin, store=store, age_days=1, amount_minor=700)

    run_price("10")

    assert list_amounts(other_gtin) == [700]


@pytest.mark.parametrize("status", [PriceStatus.HIDDEN, PriceStatus.FLAGGED])
def test_moderated_price_stays_out_while_its_amount_is_unchanged(
    run_price, moderate_price, list_amounts, list_history, gtin, status
):
    run_price("10", days_ago=2)
    moderate_price(status)

    for days_ago in (2, 1, 0):
        run_price("10", days_ago=days_ago)

    assert (list_amounts(gtin), list_history()) == ([], [])


def test_flagged_price_stays_one_item_of_the_moderation_queue(run_price, moderate_price):
    run_price("10", days_ago=1)
    entry = moderate_price(PriceStatus.FLAGGED)

    run_price("10")

    select_flagged = select(PriceEntry.id).filter_by(status=PriceStatus.FLAGGED)
    assert db.session.scalars(select_flagged).all() == [entry.id]


def test_hidden_price_stays_hidden_after_an_absence(
    run_price, run_feed, moderate_price, list_amounts, gtin, other_gtin
):
    run_price("10", days_ago=2)
    moderate_price(PriceStatus.HIDDEN)
    run_feed(build_yml(build_offer(other_gtin)), days_ago=1)

    run_price("10")

    assert list_amounts(gtin) == []


@pytest.mark.parametrize("days_ago", [0, 1])
def test_new_amount_after_a_hidden_one_is_visible(
    run_price, moderate_price, list_amounts, gtin, days_ago
):
    run_price("10", days_ago=days_ago)
    moderate_price(PriceStatus.HIDDEN)

    run_price("100")

    assert list_amounts(gtin) == [10000]


def test_hiding_covers_the_days_since_the_amount_changed(run_price, moderate_price, list_history):
    for days_ago, price in [(3, "1"), (2, "100"), (1, "1"), (0, "1")]:
        run_price(price, days_ago=days_ago)

    moderate_price(PriceStatus.HIDDEN)

    assert list_history() == [100, 10000]


def test_restoring_a_hidden_price_restores_its_days(run_price, moderate_price, list_history):
    run_price("10", days_ago=1)
    entry = moderate_price(PriceStatus.HIDDEN)
    run_price("10")

    set_price_status(entry, PriceStatus.VISIBLE)
    db.session.commit()

    assert list_history() == [1000, 1000]


@pytest.mark.parametrize(
    ("build_content", "expected_error"),
    [
        (lambda gtin: build_yml(build_offer(gtin, "99"))[:-20], "truncated or malformed"),
        (lambda gtin: b"", "truncated or malformed"),
        (lambda gtin: b"<html><body>Maintenance</body></html>", "lists no offers"),
        (lambda gtin: build_yml(), "lists no offers"),
        (lambda gtin: build_yml(build_offer(gtin, "0")), "every offer was skipped"),
    ],
    ids=["truncated", "no bytes", "web page", "no offers", "all skipped"],
)
def test_failed_run_leaves_earlier_prices_intact(
    run_price, run_feed, list_amounts, gtin, build_content, expected_error
):
    run_price("10")

    run = run_feed(build_content(gtin))

    assert expected_error in run.error
    assert run.accepted_count == 0
    assert list_amounts(gtin) == [1000]


def test_apps_are_notified_only_of_a_run_that_changed_prices(run_price, connect_socket):
    socket = connect_socket()

    run_price("10")
    run_price("10")

    assert [event["name"] for event in socket.get_received()] == ["catalogueChanged"]


def test_feed_that_is_already_running_is_not_run_again(run_price):
    feed_id = run_price("10").feed_id

    with db.engine.begin() as connection:
        connection.execute(select(Feed).with_for_update(key_share=True))

        assert refresh_feed(feed_id) is None
