import pytest
from hypothesis import given
from hypothesis import strategies as st

from tillfinch.money import (
    MAX_AMOUNT_MINOR,
    InvalidAmountError,
    divide_half_up,
    format_amount,
    parse_amount_minor,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("89,90", 8990),
        ("89.9", 8990),
        ("89", 8900),
        ("0.05", 5),
        (" 19.99 ", 1999),
        ("84.4000", 8440),
        ("1 234,50", 123450),
        ("1\u00a0234,50", 123450),
        ("1\u202f234", 123400),
        ("1,234.50", 123450),
        ("1.234,50", 123450),
        ("1'234.50", 123450),
        ("1,234,567", 123456700),
    ],
)
def test_parses_amount(text, expected):
    assert parse_amount_minor(text) == expected


@pytest.mark.parametrize(
    "text", ["", "free", "-5", "NaN", "12 34", "1.234.50", "1234.567", "1" * 10, "1" * 5000]
)
def test_rejects_text_that_is_not_an_amount(text):
    with pytest.raises(InvalidAmountError):
        parse_amount_minor(text)


@pytest.mark.parametrize("text", ["1.234", "1,200"])
def test_rejects_amount_whose_mark_is_either_decimal_or_grouping(text):
    with pytest.raises(InvalidAmountError, match="ambiguous"):
        parse_amount_minor(text)


@given(st.integers(0, MAX_AMOUNT_MINOR))
def test_formatted_amount_parses_to_itself(amount_minor):
    assert parse_amount_minor(format_amount(amount_minor)) == amount_minor


@pytest.mark.parametrize(
    ("dividend", "divisor", "expected"), [(1, 2, 1), (5, 2, 3), (4, 3, 1), (5, 3, 2), (0, 7, 0)]
)
def test_division_rounds_half_up(dividend, divisor, expected):
    assert divide_half_up(dividend, divisor) == expected
