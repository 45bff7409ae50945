import pytest
from sqlalchemy import select, text

from tests.search.factories import create_indexed_product, create_indexed_products, move_to_tier
from tillfinch.database import db
from tillfinch.search.indexing import index_product
from tillfinch.search.models import SORTED_TIER_SIZES, SearchDocument, SearchWord
from tillfinch.search.tasks import get_schedule
from tillfinch.search.tiers import rebalance_tiers


def get_tiers(products):
    tiers = dict(db.session.execute(select(SearchDocument.gtin, SearchDocument.tier)).all())
    return [tiers[product.id] for product in products]


@pytest.fixture
def set_document_count(app):
    def set_count(count):
        statement = text("SELECT setval('search_document_numbers', :number, false)")
        db.session.execute(statement, {"number": count + 1})

    yield set_count
    set_count(0)


@pytest.mark.parametrize(
    ("document_count", "expected_tiers"),
    [(SORTED_TIER_SIZES[0] - 1, [0, 1]), (sum(SORTED_TIER_SIZES) - 1, [1, 2]), (10**9, [11, 11])],
)
def test_new_documents_fill_the_tiers_in_order(set_document_count, document_count, expected_tiers):
    set_document_count(document_count)

    assert get_tiers(create_indexed_products([{}, {}])) == expected_tiers


def test_rebalancing_swaps_popular_documents_into_the_sorted_tiers(app):
    products = create_indexed_products({"popularity": value} for value in (0, 5, 9, 7, 1))
    move_to_tier(products[2:], 6)

    rebalance_tiers(sorted_tier_sizes=(1, 2))

    assert get_tiers(products) == [2, 1, 0, 1, 6]


def test_rebalancing_leaves_ties_in_their_tiers(app):
    products = create_indexed_products([{"popularity": 3}] * 3)
    move_to_tier(products[:1], 4)
    move_to_tier(products[1:2], 1)

    rebalance_tiers(sorted_tier_sizes=(1, 1))

    assert get_tiers(products) == [4, 1, 0]


def test_beat_rebalances_the_tiers(app):
    assert get_schedule().items() <= app.extensions["celery"].conf.beat_schedule.items()


def test_reindexing_counts_only_the_added_words(app):
    product = create_indexed_product("Green tea 100")

    product.name = "Black tea 100"
    product.popularity = 5
    index_product(product)

    counts = dict(db.session.execute(select(SearchWord.word, SearchWord.document_count)).all())
    assert counts == {"green": 1, "black": 1, "tea": 1}
