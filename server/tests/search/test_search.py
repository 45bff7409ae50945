import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.factories import BlacklistingFactory
from tests.prices.factories import PriceEntryFactory
from tests.search.factories import create_indexed_product, create_indexed_products, move_to_tier
from tillfinch.categories import Category
from tillfinch.database import db
from tillfinch.products.models import ProductStatus
from tillfinch.search.indexing import index_product

# Sorted tiers, word counts and tail; corrections, sorted tiers and tail; then the products.
MAX_STATEMENT_COUNT = 7


@pytest.fixture
def search_names(client):
    def search(query_text="", **parameters):
        response = client.get("/search", query_string={"q": query_text, **parameters})
        assert response.status_code == 200
        return [item["name"] for item in response.json["items"]]

    return search


@pytest.mark.parametrize(
    "query_text",
    [
        *("молоко", "МОЛОКО ТОПЛЁНОЕ", "топленое молоко", "lugovo молоко", "молоко 3.2"),
        *("м", "мо", "мол", "моло", "молоко т", "молоко топл", "creme lug", "  молоко,  "),
    ],
)
def test_finds_by_name_and_brand_with_the_last_word_as_a_prefix(search_names, query_text):
    create_indexed_product("Молоко топлёное 3,2%", "Crème Lugovo")
    create_indexed_product("Хлеб ржаной")

    assert search_names(query_text) == ["Молоко топлёное 3,2%"]


@pytest.mark.parametrize("query_text", ["l'oreal", "loreal", "oreal", "antiage", "anti age"])
def test_punctuation_inside_a_word_is_optional(search_names, query_text):
    create_indexed_product("Anti-age cream", "L’Oréal")

    assert search_names(query_text) == ["Anti-age cream"]


def test_every_word_must_match(search_names):
    create_indexed_product("Green tea")
    create_indexed_product("Black coffee")

    assert search_names("green coffee") == []


@pytest.mark.parametrize(
    "query_text",
    [
        pytest.param("шакаладный", id="two typos"),
        pytest.param("шоколадный 86", id="another number"),
    ],
)
def test_does_not_correct(search_names, query_text):
    create_indexed_product("Батончик шоколадный 85")

    assert search_names(query_text) == []


@pytest.mark.parametrize(
    "query_text",
    ["шаколад", "шоклад", "шоколлад", "шооклад", "шакол", "шаколад горький", "шоколад горкий"],
)
def test_forgives_one_typo(search_names, query_text):
    create_indexed_product("Шоколад горький")

    assert search_names(query_text) == ["Шоколад горький"]


def test_other_words_choose_among_corrections(search_names):
    create_indexed_products([{"name": "Cheap beer"}] * 3 + [{"name": "Roast beef"}])

    assert search_names("beeg roast") == ["Roast beef"]


def test_corrects_a_typo_that_is_a_word_of_another_product(search_names):
    create_indexed_products([{"name": "Green bear"}, {"name": "Green tea"}, {"name": "Lager beer"}])
    create_indexed_product("Lager glass")

    assert search_names("bear lager") == ["Lager beer"]


def test_typo_in_the_catalogue_is_followed_by_the_common_spelling(search_names):
    create_indexed_products([{"name": "Молоко"}] * 100 + [{"name": "Малоко"}])

    assert search_names("малоко")[:2] == ["Малоко", "Молоко"]


def test_correct_word_does_not_find_its_neighbours(search_names):
    create_indexed_products([{"name": "Beer"}] * 5 + [{"name": "Beef"}])

    assert search_names("beef") == ["Beef"]


@pytest.mark.parametrize(
    "barcode", ["0049000006346", "049000006346", " 0 49000-00634 6", "04963406"]
)
def test_finds_a_pasted_barcode(search_names, barcode):
    create_indexed_product("Cola", id="0049000006346")

    assert search_names(barcode) == ["Cola"]


def test_category_filters_words_and_barcodes_or_lists_its_products(search_names):
    create_indexed_product("Milk", category=Category.DAIRY_EGGS)
    chocolate = create_indexed_product("Milk chocolate", category=Category.SWEETS_SNACKS)

    assert search_names("milk", category="dairy_eggs") == ["Milk"]
    assert search_names(chocolate.id, category="dairy_eggs") == []
    assert search_names(category="sweets_snacks") == ["Milk chocolate"]


@pytest.mark.parametrize("query_text", ["", " ", "?!"])
def test_query_without_words_or_category_finds_nothing(search_names, query_text):
    create_indexed_product("Milk")

    assert search_names(query_text, category="") == []


def test_well_known_products_come_first(search_names):
    create_indexed_product("Milk")
    create_indexed_product("Reviewed milk", rating_count=3, rating_sum=12)
    create_indexed_product("Often scanned milk drink", popularity=500)

    assert search_names("milk") == ["Often scanned milk drink", "Reviewed milk", "Milk"]


def test_equally_known_products_are_ranked_by_relevance_across_sorted_tiers(search_names):
    create_indexed_product("Сырок")
    create_indexed_product("Чипсы сыр")
    move_to_tier([create_indexed_product("Сыр твёрдый выдержанный")], 1)

    assert search_names("сыр") == ["Сыр твёрдый выдержанный", "Чипсы сыр", "Сырок"]


@pytest.mark.parametrize(
    ("initial_status", "status", "expected"),
    [
        (ProductStatus.PENDING, ProductStatus.ACTIVE, ["Kvass"]),
        (ProductStatus.ACTIVE, ProductStatus.PENDING, []),
        (ProductStatus.ACTIVE, ProductStatus.HIDDEN, []),
    ],
)
def test_status_change_shows_at_once(search_names, initial_status, status, expected):
    product = create_indexed_product("Kvass", status=initial_status)

    product.status = status
    index_product(product)
    db.session.commit()

    assert search_names("kvass") == search_names(product.id) == expected


def test_renamed_product_is_found_only_by_its_new_name(search_names):
    product = create_indexed_product("Kvass")

    product.name = "Lemonade"
    index_product(product)
    db.session.commit()

    assert (search_names("kvass"), search_names("lemonade")) == ([], ["Lemonade"])


def test_result_holds_rating_regional_price_and_blacklist_mark(client):
    product = create_indexed_product("Milk", rating_count=2, rating_sum=9)
    PriceEntryFactory(gtin=product.id, amount_minor=8990)
    BlacklistingFactory(gtin=product.id)

    [item] = client.get("/search?q=milk&region=moscow").json["items"]

    assert (item["ratingAvg"], item["avgPrice"], item["blacklisted"]) == (4.5, 8990, True)


@pytest.mark.parametrize("query", ["q=" + "a" * 201, "q=a%00", "category=toys", "q=a&page=0"])
def test_invalid_request_is_refused(client, query):
    assert client.get(f"/search?{query}").status_code == 422


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    st.text(st.characters(codec="utf-8", exclude_characters="\0") | st.sampled_from("'\\:*&|!%"))
)
def test_any_text_is_searched_as_text(search_names, query_text):
    assert search_names(query_text[:200]) == []


@pytest.mark.parametrize("query_text", ["milk", "fresh milk", "frash milk", "fresh mulk"])
def test_statement_count_is_small_and_independent_of_the_result_count(
    client, record_statements, query_text
):
    statement_counts = []
    for product_count in (1, 18):
        for product in create_indexed_products([{"name": "Fresh milk"}] * product_count):
            PriceEntryFactory(gtin=product.id)
        with record_statements() as statements:
            client.get("/search", query_string={"q": query_text, "region": "moscow"})
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1] <= MAX_STATEMENT_COUNT
