from datetime import date
from decimal import Decimal

import pytest

from tillfinch.tabular.cells import parse_boolean, parse_decimal, parse_gtin
from tillfinch.tabular.dates import parse_date
from tillfinch.tabular.errors import RowError


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("4.5", "4.5"),
        ("4,5", "4.5"),
        ("0,125", "0.125"),
        ("−3", "-3"),
        ("1 234,50", "1234.5"),
        ("1\u00a0234", "1234"),
        ("1,234.50", "1234.5"),
        ("1.234,50", "1234.5"),
        ("1,234,567", "1234567"),
        ("1.5E+3", "1500"),
    ],
)
def test_parses_decimals(text, expected):
    assert parse_decimal(text) == Decimal(expected)


@pytest.mark.parametrize("text", ["1,234", "1.234"])
def test_separator_before_three_digits_is_ambiguous(text):
    with pytest.raises(RowError, match="ambiguous"):
        parse_decimal(text)


@pytest.mark.parametrize("text", ["NaN", "Infinity", "1,2,3", "12 34", "1e999", "four"])
def test_rejects_other_text_as_a_decimal(text):
    with pytest.raises(RowError, match="not a number"):
        parse_decimal(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("TRUE", True), ("Да", True), ("1", True), ("no", False), ("ЛОЖЬ", False)],
)
def test_parses_booleans(text, expected):
    assert parse_boolean(text) is expected


def test_rejects_other_text_as_a_boolean():
    with pytest.raises(RowError, match="write yes or no"):
        parse_boolean("maybe")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("4600000000015", "4600000000015"),
        ("04600000000015", "4600000000015"),
        ("4 600000 000015", "4600000000015"),
        ("4,600,000,000,015", "4600000000015"),
        ("4600000000015.0", "4600000000015"),
        ('="4600000000015"', "4600000000015"),
        ("'4600000000015", "4600000000015"),
        ("4.600000000015E+12", "4600000000015"),
        ("036000291452", "0036000291452"),
        pytest.param("36000291452", "0036000291452", id="UPC-A without its leading zero"),
        pytest.param("1234565", "01234565", id="EAN-8 without its leading zero"),
        pytest.param("04963406", "0049000006346", id="UPC-E"),
        pytest.param("01264904", "0012000006494", id="UPC-E that ends its data with 0"),
    ],
)
def test_parses_gtins(text, expected):
    assert parse_gtin(text) == expected


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("4.6E+12", "scientific notation"),
        ("4,60001E+12", "scientific notation"),
        ("4600000000016", "check digit"),
        ("123", "not a GTIN"),
        ("0000000000000", "not a GTIN"),
        ("46000000000AB", "not a GTIN"),
    ],
)
def test_invalid_gtin_names_the_cause(text, cause):
    with pytest.raises(RowError, match=cause):
        parse_gtin(text)


@pytest.mark.parametrize(
    "text",
    [
        *("2026-03-15", "2026/3/15", "20260315", "2026-03-15T10:30:00Z", "15.03.2026 0:00"),
        *("15.03.26", "15/03/2026", "3/15/2026", "15-Mar-26", "March 15th, 2026"),
        "15 марта 2026 г.",
    ],
)
def test_parses_dates(text):
    assert parse_date(text) == date(2026, 3, 15)


def test_dotted_date_is_day_first():
    assert parse_date("01.02.2026") == date(2026, 2, 1)


@pytest.mark.parametrize(
    ("order", "expected"), [("dmy", date(2026, 2, 1)), ("mdy", date(2026, 1, 2))]
)
def test_order_resolves_an_ambiguous_date(order, expected):
    assert parse_date("01/02/2026", order) == expected


@pytest.mark.parametrize(
    ("text", "cause"),
    [("01/02/2026", "ambiguous"), ("30.02.2026", "not a calendar date"), ("46096", "not a date")],
)
def test_invalid_date_names_the_cause(text, cause):
    with pytest.raises(RowError, match=cause):
        parse_date(text)
