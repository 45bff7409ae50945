from random import Random

import pytest

from tests.search.factories import create_indexed_products, move_to_tier
from tillfinch.categories import Category
from tillfinch.schemas import PAGE_SIZE
from tillfinch.search import lexicon, tail_planning
from tillfinch.search.models import TAIL_TIERS
from tillfinch.search.service import MAX_PAGE

WORDS = ["молоко", "молочный", "молотый", "моль", "сыр", "сырок", "milk", "milky", "mild", "tea"]
RARE_WORDS = ["моло", "молок", "молокозавод", "молоковый", "молодой", "молотилка", "milka"]
CATEGORIES = [Category.DAIRY_EGGS, Category.DRINKS]
QUERIES = [
    *("м", "мо", "мол", "моло", "молоч", "молоко", "сыр", "mil", "milk"),
    *("сыр мол", "tea молок", "молоко моло", "молотый сырок milk", ""),
]


def collect_pages(client, **parameters):
    pages = []
    page = 1
    while page:
        body = client.get("/search", query_string={**parameters, "page": page}).json
        pages.append([item["id"] for item in body["items"]])
        page = body["nextPage"]
    return pages


def scan_products(products, query_text, category):
    *words, prefix = query_text.split() or [""]
    gtins = []
    for product in products:
        product_words = f"{product.name} {product.brand}".split()
        has_words = all(word in product_words for word in words)
        has_prefix = any(word.startswith(prefix) for word in product_words)
        if has_words and has_prefix and category in ("", product.category):
            gtins.append(product.id)
    return gtins


@pytest.fixture
def products(app):
    """A catalogue with ties in popularity, half of it in the first tier and some in every other."""
    random = Random(4)
    products = create_indexed_products(
        {
            "name": " ".join(random.sample(WORDS, 2)),
            "brand": random.choice(WORDS + RARE_WORDS),
            "category": random.choice(CATEGORIES),
            "popularity": random.choice([0, 0, 1, 50]),
        }
        for _ in range(330)
    )
    for tier in range(1, TAIL_TIERS.stop):
        move_to_tier(products[(tier - 1) * 15 : tier * 15], tier)
    return products


@pytest.mark.parametrize(
    ("min_common_count", "max_completion_count"),
    [
        pytest.param(1_000, 100, id="no common completion"),
        pytest.param(1, 100, id="only common completions"),
        pytest.param(50, 100, id="common and rare completions"),
        pytest.param(50, 3, id="too many completions"),
    ],
)
def test_paging_yields_what_a_brute_force_scan_matches_once(
    client, products, monkeypatch, min_common_count, max_completion_count
):
    monkeypatch.setattr(tail_planning, "MIN_COMMON_DOCUMENT_COUNT", min_common_count)
    monkeypatch.setattr(lexicon, "MAX_LONG_PREFIX_COMPLETIONS", max_completion_count)
    cases = [(text, "") for text in QUERIES if text] + [(text, "drinks") for text in QUERIES]

    for query_text, category in cases:
        pages = collect_pages(client, q=query_text, category=category)

        gtins = [gtin for page in pages for gtin in page]
        assert sorted(gtins) == scan_products(products, query_text, category), query_text
        assert all(len(page) == PAGE_SIZE for page in pages[:-1]), query_text


def test_paging_a_misspelt_query_yields_the_matches_of_the_correct_one_once(client, products):
    gtins = [gtin for page in collect_pages(client, q="малотый") for gtin in page]

    assert sorted(gtins) == scan_products(products, "молотый", "")


def test_full_last_page_has_no_next_page(client):
    create_indexed_products([{"name": "Milk"}] * PAGE_SIZE)

    assert client.get("/search?q=milk").json["nextPage"] is None


def test_paging_ends_at_the_page_limit(client):
    create_indexed_products([{"name": "Milk"}] * (MAX_PAGE * PAGE_SIZE + 1))

    last_page = client.get(f"/search?q=milk&page={MAX_PAGE}").json

    assert (len(last_page["items"]), last_page["nextPage"]) == (PAGE_SIZE, None)
    assert client.get(f"/search?q=milk&page={MAX_PAGE + 1}").json["items"] == []
