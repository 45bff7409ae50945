from collections import Counter

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tillfinch.categories import Category
from tillfinch.receipts.categorization import categorize_item
from tillfinch.receipts.item_vocabulary.vocabulary import read_terms

EXAMPLE_NAMES = {
    "dairy_eggs": ("Кефир Луговой 1% 900г", "Free range eggs x6"),
    "meat_fish": ("Сардельки говяжьи 400г", "Salmon fillets 240g"),
    "fruit_vegetables": ("Мандарины вес", "Baby spinach 200g"),
    "bakery": ("Батон дорожный 300г", "Sourdough loaf"),
    "pantry": ("Крупа гречневая 800г", "Basmati rice 1kg"),
    "sweets_snacks": ("Зефир ванильный 250г", "Potato chips sea salt"),
    "drinks": ("Вода негаз. 1,5л", "Orange juice 1L"),
    "alcohol": ("Вино красное сухое 0,75л", "Pale ale 4x330ml"),
    "ready_meals": ("Салат Мимоза 200г", "Chicken sandwich"),
    "household": ("Мешки для мусора 35л", "Toilet paper 9 rolls"),
    "cosmetics": ("Шампунь Крапива 400мл", "Shower gel lime"),
    "health": ("Парацетамол таб. 500мг №20", "Ibuprofen 200mg"),
    "baby": ("Подгузники 4-9кг 50шт", "Nappies size 4"),
    "pets": ("Корм для кошек с лососем", "Dog food beef 400g"),
    "tobacco": ("Сигареты Полюс синие", "Cigarettes king size"),
    "other": ("Носки мужские р.27", "Parking 2 hours"),
}


@pytest.mark.parametrize(
    ("name", "expected"),
    [(name, category) for category, names in EXAMPLE_NAMES.items() for name in names],
)
def test_recognizes_each_category_in_russian_and_english(name, expected):
    assert categorize_item(name) is Category(expected)


@pytest.mark.parametrize("name", ["*1234567 Сметана 15%", "7:765 Сметана", "300Г СМЕТАНА"])
def test_ignores_article_numbers_and_amounts(name):
    assert categorize_item(name) is Category.DAIRY_EGGS


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Колб.вар.мол.400г", Category.MEAT_FISH),
        ("МАРМЕЛ ЖЕВ 70Г", Category.SWEETS_SNACKS),
        ("З/ПАСТА МЯТА 75МЛ", Category.COSMETICS),
        ("Паштет д/кош курица", Category.PETS),
        ("ЛугСметана20%", Category.DAIRY_EGGS),
        ("WHL MLK 1GAL", Category.DAIRY_EGGS),
    ],
)
def test_expands_till_abbreviations(name, expected):
    assert categorize_item(name) is expected


def test_skips_an_abbreviated_brand_before_the_product():
    assert categorize_item("КОЛБ.ДВОР.Батон 300г") is Category.BAKERY


def test_uses_an_uppercase_abbreviation_when_no_product_follows():
    assert categorize_item("КОЛБ.Юбилейн 300г") is Category.MEAT_FISH


@pytest.mark.parametrize(
    ("name", "expected"),
    [("MOЛOKO 3,2%", Category.DAIRY_EGGS), ("COK 1Л", Category.DRINKS), ("Вееr", Category.ALCOHOL)],
)
def test_reads_look_alike_letters_from_the_other_alphabet(name, expected):
    assert categorize_item(name) is expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Крекер сыр лук", Category.SWEETS_SNACKS),
        ("Шоколадное молоко", Category.DAIRY_EGGS),
        ("Молочный шоколад", Category.SWEETS_SNACKS),
        ("Chocolate milk", Category.DAIRY_EGGS),
        ("Milk chocolate", Category.SWEETS_SNACKS),
        ("Tuna in olive oil", Category.MEAT_FISH),
    ],
)
def test_the_head_noun_outweighs_flavours(name, expected):
    assert categorize_item(name) is expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Масло Луговое слив. 180г", Category.DAIRY_EGGS),
        ("Масло подсолн. 1л", Category.PANTRY),
        ("Масло моторное 4л", Category.OTHER),
        ("Крем для рук", Category.COSMETICS),
        ("Крем для обуви", Category.HOUSEHOLD),
    ],
)
def test_a_phrase_resolves_an_ambiguous_noun(name, expected):
    assert categorize_item(name) is expected


@pytest.mark.parametrize("name", ["", "  ", "1234567", "Товар", "Позиция 1", "Zzyzx"])
def test_an_unknown_name_is_uncategorised(name):
    assert categorize_item(name) is Category.UNCATEGORISED


@given(st.text())
def test_any_text_gives_a_category(name):
    assert isinstance(categorize_item(name), Category)


def test_vocabulary_terms_are_in_the_form_that_tokens_take():
    for term in read_terms():
        assert term.words, f"{term.category} has an empty term"
        for word in term.words:
            assert word.removesuffix(".").isalpha(), word
            assert word == word.lower().replace("ё", "е")


def test_no_term_is_repeated_within_a_category():
    term_counts = Counter((term.category, term.words) for term in read_terms())
    assert [term for term, count in term_counts.items() if count > 1] == []
