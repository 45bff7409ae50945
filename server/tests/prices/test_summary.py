from datetime import timedelta

import pytest

from tests.factories import ProductFactory
from tests.prices.factories import PriceEntryFactory, StoreFactory
from tillfinch.prices.comparison import get_latest_store_prices
from tillfinch.prices.dates import get_today
from tillfinch.prices.models import PriceStatus
from tillfinch.prices.summary import get_average_prices


def get_summary(client, gtin, region="moscow"):
    return client.get(f"/products/{gtin}?region={region}").json["prices"]


def test_product_without_prices_has_no_average(client, gtin):
    assert get_summary(client, gtin) == {
        "averageMinor": None,
        "lowest": None,
        "storeCount": 0,
        "history": [],
    }


def test_average_includes_day_90_and_excludes_day_91(client, gtin):
    for age_days, amount_minor in [(0, 10000), (90, 20000), (91, 90000)]:
        PriceEntryFactory(gtin=gtin, age_days=age_days, amount_minor=amount_minor)

    assert get_summary(client, gtin)["averageMinor"] == 15000


@pytest.mark.parametrize(
    ("amounts", "expected"), [((100, 101), 101), ((102, 103), 103), ((100, 100, 101), 100)]
)
def test_average_rounds_half_up(client, gtin, amounts, expected):
    for amount_minor in amounts:
        PriceEntryFactory(gtin=gtin, amount_minor=amount_minor)

    assert get_summary(client, gtin)["averageMinor"] == expected
    assert get_average_prices([gtin], "moscow") == {gtin: expected}


def test_average_weighs_entries_rather_than_days(client, gtin):
    PriceEntryFactory.create_batch(3, gtin=gtin, amount_minor=10000)
    PriceEntryFactory(gtin=gtin, age_days=1, amount_minor=20000)

    assert get_summary(client, gtin)["averageMinor"] == 12500


@pytest.mark.parametrize("status", [PriceStatus.FLAGGED, PriceStatus.HIDDEN])
def test_average_excludes_prices_that_are_not_visible(client, gtin, status):
    PriceEntryFactory(gtin=gtin, amount_minor=10000)
    PriceEntryFactory(gtin=gtin, amount_minor=90000, status=status)

    assert get_summary(client, gtin)["averageMinor"] == 10000


def test_region_without_prices_does_not_show_the_average_of_another(client, gtin):
    PriceEntryFactory(gtin=gtin)

    assert get_summary(client, gtin, "kazan")["averageMinor"] is None
    assert get_average_prices([gtin], "kazan") == {}


def test_history_has_the_mean_of_each_day_oldest_first(client, gtin):
    for age_days, amount_minor in [(0, 10000), (0, 12000), (7, 9000)]:
        PriceEntryFactory(gtin=gtin, age_days=age_days, amount_minor=amount_minor)

    assert get_summary(client, gtin)["history"] == [
        {"date": str(get_today() - timedelta(7)), "amountMinor": 9000},
        {"date": str(get_today()), "amountMinor": 11000},
    ]


def test_lowest_price_is_among_the_latest_prices_of_the_stores(client, gtin):
    store = StoreFactory()
    PriceEntryFactory(gtin=gtin, store=store, age_days=5, amount_minor=5000)
    PriceEntryFactory(gtin=gtin, store=store, amount_minor=9000)
    PriceEntryFactory(gtin=gtin, store__name="Greenmart", amount_minor=7490)

    summary = get_summary(client, gtin)

    assert summary["lowest"] == {"amountMinor": 7490, "storeName": "Greenmart"}
    assert summary["storeCount"] == 2


def test_latest_store_prices_cover_each_product_and_store(gtin):
    other_gtin, store = ProductFactory().id, StoreFactory(name="Fairday")
    PriceEntryFactory(gtin=gtin, store=store, age_days=1, amount_minor=100)
    PriceEntryFactory(gtin=gtin, store=store, amount_minor=200)
    PriceEntryFactory(gtin=other_gtin, store=store, amount_minor=300)

    assert set(get_latest_store_prices([gtin, other_gtin], "moscow")) == {
        (gtin, store.id, "Fairday", 200),
        (other_gtin, store.id, "Fairday", 300),
    }
