import pytest

from tests.factories import BlacklistingFactory, ProductFactory, QualityScoreFactory
from tests.prices.factories import PriceEntryFactory, StoreFactory
from tillfinch.products.models import ProductStatus

CODES_BY_HAZARD = {None: [], 0: [], 1: ["E202"], 3: ["E250"]}


def create_sausages(hazard, score=None, region="moscow", price_age_days=0, **fields):
    defaults = {"product_type": "sausages", "additive_codes": CODES_BY_HAZARD[hazard]}
    product = ProductFactory(max_hazard=hazard, **(defaults | fields))
    PriceEntryFactory(
        gtin=product.id, store=StoreFactory(region_id=region), age_days=price_age_days
    )
    if score is not None:
        QualityScoreFactory(gtin=product.id, score=score)
    return product


def list_alternatives(client, product):
    return client.get(f"/products/{product.id}/alternatives?region=moscow").json["items"]


@pytest.mark.parametrize(
    ("own", "candidate", "expected_reason"),
    [
        ({"hazard": 3}, {"hazard": 0}, "noRiskyAdditives"),
        ({"hazard": 3}, {"hazard": 1}, "saferAdditives"),
        ({"hazard": 0, "score": 3.5}, {"hazard": 0, "score": 4.5}, "higherQuality"),
        ({"hazard": None, "score": 0}, {"hazard": 0, "score": 4}, "higherQuality"),
    ],
)
def test_better_product_is_offered_with_the_reason(client, own, candidate, expected_reason):
    product = create_sausages(**own)
    create_sausages(**candidate)

    assert [item["reason"] for item in list_alternatives(client, product)] == [expected_reason]


@pytest.mark.parametrize(
    "candidate",
    [
        pytest.param({"hazard": 1, "score": 4}, id="equal"),
        pytest.param({"hazard": 0, "product_type": "hams"}, id="another type"),
        pytest.param({"hazard": None, "score": 5}, id="unknown composition"),
        pytest.param({"hazard": 0, "additive_codes": ["E699"]}, id="unrated additive"),
        pytest.param({"hazard": 3, "score": 5}, id="riskier additives"),
        pytest.param({"hazard": 0, "score": 3.5}, id="lower quality"),
        pytest.param({"hazard": 0, "region": "kazan"}, id="not sold in the region"),
        pytest.param({"hazard": 0, "price_age_days": 120}, id="no recent price"),
        pytest.param({"hazard": 0, "status": ProductStatus.HIDDEN}, id="hidden"),
    ],
)
def test_poor_match_is_not_offered(client, candidate):
    product = create_sausages(hazard=1, score=4)
    create_sausages(**candidate)

    assert list_alternatives(client, product) == []


def test_blacklisted_product_is_not_offered(client):
    product = create_sausages(hazard=3)
    BlacklistingFactory(gtin=create_sausages(hazard=0).id)

    assert list_alternatives(client, product) == []


def test_well_rated_product_is_better_than_a_blacklisted_one(client):
    product = create_sausages(hazard=0, score=5)
    BlacklistingFactory(gtin=product.id)
    create_sausages(hazard=0, score=4)

    assert [item["reason"] for item in list_alternatives(client, product)] == ["higherQuality"]


def test_product_without_a_type_has_no_alternatives(client):
    product = create_sausages(hazard=3, product_type=None)
    create_sausages(hazard=0, product_type=None)

    assert list_alternatives(client, product) == []


def test_the_best_five_are_offered_with_their_prices(client):
    product = create_sausages(hazard=3)
    for score in (3.5, 4, 5, 4.2, 4.8, 4.5):
        create_sausages(hazard=0, score=score)

    summaries = [item["product"] for item in list_alternatives(client, product)]

    assert [summary["qualityScore"] for summary in summaries] == [5, 4.8, 4.5, 4.2, 4]
    assert {summary["avgPrice"] for summary in summaries} == {10000}
