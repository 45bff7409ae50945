from datetime import date

import pytest

from tests.factories import BlacklistingFactory, ProductFactory, QualityScoreFactory, UserFactory
from tillfinch.products.models import ProductStatus


def get_product(client, product):
    return client.get(f"/products/{product.id}?region=moscow").json


@pytest.mark.parametrize(
    ("code", "gtin"),
    [
        ("04600000000015", "4600000000015"),
        ("036000291452", "0036000291452"),
        ("00000096385074", "96385074"),
        ("14600000000012", "14600000000012"),
    ],
)
def test_code_is_normalized(client, code, gtin):
    ProductFactory(id=gtin)

    assert client.get(f"/products/{code}").json["id"] == gtin


def test_check_digit_is_not_tested(client):
    ProductFactory(id="4600000000013")

    assert client.get("/products/4600000000013").status_code == 200


def test_unknown_gtin_is_not_found(client):
    response = client.get("/products/4600000000015")

    assert (response.status_code, response.json["error"]["code"]) == (404, "product_not_found")


def test_malformed_gtin_is_refused(client):
    assert client.get("/products/46000").status_code == 422


def test_composition_is_split_at_each_additive(client):
    product = ProductFactory(ingredients="🥛 Молоко, Е250, соль")

    assert get_product(client, product)["composition"] == [
        {"text": "🥛 Молоко, ", "additiveCode": None},
        {"text": "Е250", "additiveCode": "E250"},
        {"text": ", соль", "additiveCode": None},
    ]


def test_additives_are_ordered_by_hazard(client):
    product = ProductFactory(ingredients="pectin, sodium nitrite")

    additives = get_product(client, product)["additives"]

    assert [(item["code"], item["hazard"]) for item in additives] == [("E250", 3), ("E440", 0)]


def test_additive_missing_from_the_table_is_listed_as_not_rated(client):
    product = ProductFactory(ingredients="water, E699")

    additives = get_product(client, product)["additives"]

    assert [(item["code"], item["hazard"]) for item in additives] == [("E699", None)]


def test_missing_quality_score_is_null(client):
    assert get_product(client, ProductFactory())["qualityScore"] is None


def test_quality_score_of_zero_is_not_null(client):
    product = ProductFactory()
    QualityScoreFactory(gtin=product.id, score=0)

    assert get_product(client, product)["qualityScore"] == 0


def test_newest_quality_score_is_shown(client):
    product = ProductFactory()
    QualityScoreFactory(gtin=product.id, agency="A", score=2, published_on=date(2025, 1, 1))
    QualityScoreFactory(gtin=product.id, agency="B", score=4, published_on=date(2026, 1, 1))

    assert get_product(client, product)["qualityScore"] == 4


def test_blacklisted_product_has_its_reason(client):
    product = ProductFactory()
    BlacklistingFactory(gtin=product.id, text="Undeclared soy.")

    detail = get_product(client, product)

    assert (detail["blacklisted"], detail["blacklistReason"]) == (True, "Undeclared soy.")


def test_status_shows_the_blacklisting_of_an_uncatalogued_gtin(client):
    BlacklistingFactory(gtin="4600000000015", text="Counterfeit.")

    assert (
        client.get("/products/4600000000015/status").json["blacklist"][0]["text"] == "Counterfeit."
    )


def test_pending_product_is_visible_to_its_author_and_moderators_only(
    client, member, member_client, moderator_client, create_client
):
    product = ProductFactory(status=ProductStatus.PENDING, submitted_by_id=member.id)
    clients = [member_client, moderator_client, create_client(UserFactory()), client]

    statuses = [viewer.get(f"/products/{product.id}").status_code for viewer in clients]

    assert statuses == [200, 200, 404, 404]


def test_status_reports_a_pending_submission(client):
    product = ProductFactory(status=ProductStatus.PENDING)

    assert client.get(f"/products/{product.id}/status").json["awaitingReview"] is True


def test_hidden_product_is_not_found(client):
    product = ProductFactory(status=ProductStatus.HIDDEN)

    assert client.get(f"/products/{product.id}").status_code == 404


def test_member_without_a_region_parameter_gets_the_home_region(member_client):
    assert member_client.get(f"/products/{ProductFactory().id}").json["region"] == "moscow"


def test_lookup_takes_one_statement(client, record_statements):
    product = ProductFactory(ingredients="E250, E440, E202")

    with record_statements() as statements:
        get_product(client, product)

    assert len(statements) == 1
