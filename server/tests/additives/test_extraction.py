from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tillfinch.additives.extraction import extract_additive_codes, find_additive_mentions
from tillfinch.additives.table import load_additives


def get_highlights(text):
    return [(code, text[start:end]) for code, start, end in find_additive_mentions(text)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("E471", "E471"),
        ("e471", "E471"),
        ("E 339", "E339"),
        ("E-250", "E250"),
        ("Е250", "E250"),
        ("INS 330", "E330"),
        ("E1422", "E1422"),
        ("E450(iii)", "E450"),
        ("E500ii", "E500"),
        ("E160a(ii)", "E160a"),
        ("E150D", "E150d"),
        ("E150 d", "E150d"),
        ("Е472е", "E472e"),
        ("E307b", "E307"),
        ("ЕЗ3О", "E330"),
        ("консервантЕ202", "E202"),
        ("preservative e 250", "E250"),
        ("preservative (202)", "E202"),
        ("vitamin E306", "E306"),
    ],
)
def test_normalizes_a_code(text, expected):
    assert extract_additive_codes(text) == [expected]


def test_keeps_a_code_that_is_missing_from_the_table():
    assert extract_additive_codes("colour E199") == ["E199"]


def test_finds_numbers_that_continue_a_list_of_codes():
    assert extract_additive_codes("Е450, 451 и 452, соль") == ["E450", "E451", "E452"]


@pytest.mark.parametrize(
    "text",
    [
        "Net weight e 500",
        "500 g ℮ 250",
        "E 330 ml",
        "vitamin E 400",
        "vitamins A, D and E 400",
        "витамин Е 200",
        "PRICE 250",
        "batch E25012",
        "E14 bulb",
        "preservative 200 mg",
    ],
)
def test_ignores_numbers_that_are_not_codes(text):
    assert extract_additive_codes(text) == []


def test_finds_every_name_in_the_table():
    for additive in load_additives().values():
        for name in (additive.name, additive.name_ru, *additive.synonyms):
            assert extract_additive_codes(name) == [additive.code], name


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("SODIUM\n  NITRITE", "E250"),
        ("sulfur dioxide", "E220"),
        ("sodium citrate", "E331"),
        ("FD&C Yellow No. 5", "E102"),
        ("red #40 lake", "E129"),
        ("_soy_ lecithin", "E322"),
        ("с лимонной кислотой", "E330"),
        ("кислота лимонная", "E330"),
        ("с аспартамом", "E951"),
        ("натрия бензоат", "E211"),
        ("обработано диоксидом серы", "E220"),
        ("желтый хинолиновый", "E104"),
        ("cоpбат кaлия", "E202"),
    ],
)
def test_finds_a_variant_of_a_name(text, expected):
    assert extract_additive_codes(text) == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("yellow 5 & 6", ["E102", "E110"]),
        ("цитраты натрия и калия", ["E331", "E332"]),
        ("sodium and potassium phosphates", ["E339", "E340"]),
        ("cellulose and guar gums", ["E466", "E412"]),
        ("blue 1, 2% or less of salt", ["E133"]),
    ],
)
def test_expands_coordinated_names(text, expected):
    assert extract_additive_codes(text) == expected


def test_prefers_the_longest_name():
    assert extract_additive_codes("citric acid esters of mono- and diglycerides") == ["E472c"]


@pytest.mark.parametrize(
    "text",
    ["maltodextrin", "sodium, citrate", "кислота, лимонная цедра", "содержит сою", "cream soda"],
)
def test_a_name_is_whole_words_of_one_ingredient(text):
    assert extract_additive_codes(text) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("turmeric, paprika, caramel, amaranth", []),
        ("turmeric (for color)", ["E100"]),
        ("colours (caramel, paprika), turmeric", ["E150", "E160c"]),
        ("краситель: куркума", ["E100"]),
    ],
)
def test_a_food_counts_only_where_it_is_called_a_colour(text, expected):
    assert extract_additive_codes(text) == expected


def test_a_generic_name_takes_the_subtype_of_its_code():
    assert extract_additive_codes("caramel colour (E150d)") == ["E150d"]


@pytest.mark.parametrize(
    "text",
    [
        "No added MSG",
        "MSG-free",
        "Free from gluten, aspartame and E621",
        "без глутамата натрия",
        "Без консервантов и диоксида титана",
        "Не содержит аспартама, сахарина",
    ],
)
def test_ignores_an_additive_that_the_text_denies(text):
    assert extract_additive_codes(text) == []


@pytest.mark.parametrize(
    "text",
    [
        "No MSG. Pork, sodium nitrite",
        "gluten-free starch, sodium nitrite",
        "свинина без кости, нитрит натрия",
        "свинина без кости и нитрит натрия",
        "белок (не содержит ГМО), нитрит натрия",
        "белок не содержит ГМО, нитрит натрия",
        "без глутамата натрия, нитрит натрия",
    ],
)
def test_a_denial_does_not_hide_later_ingredients(text):
    assert extract_additive_codes(text) == ["E250"]


def test_lists_each_code_once_in_order_of_first_mention():
    assert extract_additive_codes("pectin, E330, citric acid, E440") == ["E440", "E330"]


def test_offsets_refer_to_the_original_text():
    assert get_highlights("İ 🍋 Кислота  лимонная (Е-330), E450(iii).") == [
        ("E330", "Кислота  лимонная"),
        ("E330", "Е-330"),
        ("E450", "E450(iii)"),
    ]


FRAGMENTS = ["E", "330", "red", "40", "sodium", "citrate", "guar", "gum", "and", "no", " ", ", "]


@given(st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=3)).map(" ".join))
def test_mentions_are_ordered_and_disjoint_for_any_text(text):
    offsets = [offset for _, *span in find_additive_mentions(text) for offset in span]

    assert all(first <= second for first, second in pairwise([0, *offsets, len(text)]))
