import pytest

from tillfinch.receipts.store_names import derive_store_name

LEGAL_ENTITY = 'ОБЩЕСТВО С ОГРАНИЧЕННОЙ ОТВЕТСТВЕННОСТЬЮ "Северторг"'


@pytest.mark.parametrize(
    ("retail_place", "expected_name"),
    [
        ("Greenmart", "Greenmart"),
        ("ТК Рябина-042", "Рябина"),
        ("07K1 12345-Рябина", "Рябина"),
        ("012H; 54321 - Рябина;", "Рябина"),
        ("Магазин «Дом и сад» №7", "Дом и сад"),
        ("7Я семья", "7Я семья"),
    ],
)
def test_the_brand_is_taken_from_the_retail_place(retail_place, expected_name):
    assert derive_store_name(retail_place, LEGAL_ENTITY) == expected_name


@pytest.mark.parametrize(
    "retail_place",
    ["", "Магазин", "Торговый зал АЗС №12", "г. Тверь, ул. Лесная, д. 4", "https://shop.example"],
)
def test_a_retail_place_without_a_brand_gives_the_legal_entity(retail_place):
    assert derive_store_name(retail_place, LEGAL_ENTITY) == "Северторг"


def test_a_document_without_a_seller_gives_no_name():
    assert derive_store_name("", "") is None
