import pytest

from tests.factories import BlacklistingFactory, ProductFactory
from tests.prices.factories import PriceEntryFactory
from tillfinch.database import db
from tillfinch.products.importing.writing import write_products
from tillfinch.products.models import Product, ProductSource, ProductStatus

GTIN = "4600000000015"


def write_product(**fields):
    with db.engine.begin() as connection:
        result = write_products(connection, {GTIN: fields})
    db.session.expire_all()
    return result


def search_gtins(client, query_text):
    return [item["id"] for item in client.get(f"/search?q={query_text}").json["items"]]


def test_row_is_added_then_unchanged_then_updated(app):
    outcomes = [write_product(name=name).outcomes for name in ("Milk", "Milk", "Kefir")]

    assert outcomes == [{"added": 1}, {"unchanged": 1}, {"updated": 1}]


def test_text_with_copy_and_array_syntax_is_stored_as_it_is(app):
    write_product(name='A\\N {"b"} \\', additive_codes=["E450(i)", "E150d"])

    product = db.session.get(Product, GTIN)
    assert (product.name, product.additive_codes) == ('A\\N {"b"} \\', ["E450(i)", "E150d"])


def test_absent_fields_keep_their_stored_values_and_stay_searchable(client):
    write_product(name="Milk", brand="Lugovo", ingredients="milk")

    write_product(name="Kefir")

    assert db.session.get(Product, GTIN).ingredients == "milk"
    assert search_gtins(client, "lugovo kefir") == [GTIN]


def test_update_keeps_ratings_prices_and_quality_data(client):
    ProductFactory(id=GTIN, rating_count=2, rating_sum=9)
    PriceEntryFactory(gtin=GTIN, amount_minor=8990)
    BlacklistingFactory(gtin=GTIN)

    write_product(name="Kefir")

    body = client.get(f"/products/{GTIN}?region=moscow").json
    assert body["name"] == "Kefir"
    assert (body["ratingAvg"], body["avgPrice"], body["blacklisted"]) == (4.5, 8990, True)


def test_hidden_catalogue_product_stays_hidden(client):
    ProductFactory(id=GTIN, status=ProductStatus.HIDDEN)

    write_product(name="Kefir")

    assert db.session.get(Product, GTIN).status is ProductStatus.HIDDEN
    assert search_gtins(client, "kefir") == []


@pytest.mark.parametrize("status", [ProductStatus.PENDING, ProductStatus.HIDDEN])
def test_row_replaces_a_pending_or_rejected_submission(client, member, status):
    product = ProductFactory(
        id=GTIN,
        status=status,
        source=ProductSource.USER,
        submitted_by_id=member.id,
        brand="Unreviewed",
        image_url="/uploads/photo.jpg",
    )

    result = write_product(name="Kefir")

    assert (product.status, product.source) == (ProductStatus.ACTIVE, ProductSource.CATALOGUE)
    assert (product.brand, product.image_url, product.submitted_by_id) == ("", None, None)
    assert "/uploads/photo.jpg" in result.replaced_image_urls
    assert search_gtins(client, "kefir") == [GTIN]


def test_approved_submission_keeps_its_photo(app):
    product = ProductFactory(id=GTIN, source=ProductSource.USER, image_url="/uploads/photo.jpg")

    result = write_product(name="Kefir")

    assert (product.name, product.image_url) == ("Kefir", "/uploads/photo.jpg")
    assert result.replaced_image_urls == []
