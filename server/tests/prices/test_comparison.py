from tests.factories import ProductFactory
from tests.prices.factories import PriceEntryFactory, StoreFactory
from tillfinch.prices.dates import get_today
from tillfinch.prices.models import PriceSource, PriceStatus
from tillfinch.products.models import ProductStatus


def get_comparison(client, gtin):
    return client.get(f"/products/{gtin}/prices?region=moscow").json


def list_amounts(client, gtin):
    return [item["amountMinor"] for item in get_comparison(client, gtin)["items"]]


def test_describes_store_date_source_and_order_link(client, gtin):
    store = StoreFactory(name="Greenmart", lat=55.76, lng=37.61)
    url = "https://greenmart.example.com/1"
    entry = PriceEntryFactory(gtin=gtin, store=store, source=PriceSource.FEED, order_url=url)

    assert get_comparison(client, gtin)["items"] == [
        {
            "id": str(entry.id),
            "store": {"id": str(store.id), "name": "Greenmart", "lat": 55.76, "lng": 37.61},
            "amountMinor": 10000,
            "observedAt": str(get_today()),
            "source": "feed",
            "orderUrl": url,
            "isOwn": False,
        }
    ]


def test_lists_cheapest_first(client, gtin):
    for amount_minor in (300, 100, 200):
        PriceEntryFactory(gtin=gtin, amount_minor=amount_minor)

    assert list_amounts(client, gtin) == [100, 200, 300]


def test_shows_the_latest_visible_price_of_a_store(client, gtin):
    store = StoreFactory()
    PriceEntryFactory(gtin=gtin, store=store, age_days=1, amount_minor=200)
    PriceEntryFactory(gtin=gtin, store=store, age_days=2, amount_minor=100)
    PriceEntryFactory(gtin=gtin, store=store, amount_minor=300, status=PriceStatus.HIDDEN)

    assert list_amounts(client, gtin) == [200]


def test_price_recorded_last_wins_within_a_day(client, gtin):
    store = StoreFactory()
    for amount_minor in (100, 300, 200):
        PriceEntryFactory(gtin=gtin, store=store, amount_minor=amount_minor)

    assert list_amounts(client, gtin) == [200]


def test_includes_day_90_and_excludes_day_91(client, gtin):
    PriceEntryFactory(gtin=gtin, age_days=90, amount_minor=900)
    PriceEntryFactory(gtin=gtin, age_days=91, amount_minor=910)

    assert list_amounts(client, gtin) == [900]


def test_excludes_other_regions(client, gtin):
    PriceEntryFactory(gtin=gtin, store__region_id="kazan")

    assert get_comparison(client, gtin) == {"averageMinor": None, "items": [], "ownFlaggedCount": 0}


def test_defaults_to_the_home_region_of_a_member(member_client, gtin):
    PriceEntryFactory(gtin=gtin)

    assert member_client.get(f"/products/{gtin}/prices").json["averageMinor"] == 10000


def test_marks_a_price_as_own_for_its_author_only(member, member_client, moderator_client, gtin):
    PriceEntryFactory(gtin=gtin, user_id=member.id)

    assert get_comparison(member_client, gtin)["items"][0]["isOwn"]
    assert not get_comparison(moderator_client, gtin)["items"][0]["isOwn"]


def test_counts_flagged_prices_for_their_author_only(member, member_client, client, gtin):
    PriceEntryFactory(gtin=gtin, user_id=member.id, status=PriceStatus.FLAGGED)

    assert get_comparison(member_client, gtin)["ownFlaggedCount"] == 1
    assert get_comparison(client, gtin)["ownFlaggedCount"] == 0


def test_hidden_product_is_not_found(client):
    gtin = ProductFactory(status=ProductStatus.HIDDEN).id

    assert client.get(f"/products/{gtin}/prices?region=moscow").status_code == 404


def test_statement_count_does_not_grow_with_stores(client, gtin, record_statements):
    PriceEntryFactory.create_batch(10, gtin=gtin)

    with record_statements() as statements:
        get_comparison(client, gtin)

    assert len(statements) == 2
