import pytest

from tests.factories import ProductFactory
from tests.prices.factories import PriceEntryFactory, StoreFactory
from tests.receipts.factories import create_receipt


@pytest.fixture
def milk(app):
    return ProductFactory()


@pytest.fixture
def bread(app):
    return ProductFactory()


def list_prices(store_name, prices, **store_fields):
    store = StoreFactory(name=store_name, **store_fields)
    for product, amount_minor in prices.items():
        PriceEntryFactory(gtin=product.id, store=store, amount_minor=amount_minor)


def request_savings(client, items, **fields):
    return client.get(create_receipt(client, items=items, **fields)).json["savings"]


def test_the_store_that_saves_most_is_shown_with_the_items_it_covers(member_client, milk, bread):
    list_prices("Cornerly", {milk: 8000})
    list_prices("Fairday", {milk: 7500, bread: 5500})
    items = [
        {"name": "Milk", "product": milk, "qty": 2, "sumMinor": 18000},
        {"name": "Bread", "product": bread, "sumMinor": 5000},
        {"name": "Bag", "sumMinor": 700},
    ]

    savings = request_savings(member_client, items)

    assert (savings["storeName"], len(savings["items"])) == ("Fairday", 2)
    assert (savings["paidMinor"], savings["storeMinor"]) == (23000, 20500)
    assert savings["savedMinor"] == 2500


def test_nothing_is_saved_if_every_store_costs_more(member_client, milk):
    list_prices("Cornerly", {milk: 12000})
    list_prices("Fairday", {milk: 11000})

    savings = request_savings(member_client, [{"product": milk, "sumMinor": 10000}])

    assert (savings["storeName"], savings["savedMinor"]) == ("Fairday", 0)


def test_the_store_of_the_receipt_is_not_suggested(member_client, milk):
    list_prices("Cornerly", {milk: 8000})

    assert request_savings(member_client, [{"product": milk}], storeName="CORNERLY") is None


def test_another_region_is_not_compared(member_client, milk):
    list_prices("Cornerly", {milk: 8000}, region_id="kazan")

    assert request_savings(member_client, [{"product": milk}]) is None


def test_goods_sold_by_weight_are_not_compared(member_client, milk):
    list_prices("Cornerly", {milk: 100})

    assert request_savings(member_client, [{"product": milk, "qty": 1.2}]) is None


def test_a_refund_is_not_compared(member_client, milk):
    list_prices("Cornerly", {milk: 100})

    assert request_savings(member_client, [{"product": milk}], opType=2) is None
