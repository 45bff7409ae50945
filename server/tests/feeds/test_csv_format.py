import pytest

from tillfinch.feeds.models import FeedFormat


@pytest.fixture
def run_csv(run_feed):
    return lambda text: run_feed(text.encode(), FeedFormat.CSV)


@pytest.mark.parametrize(
    "template",
    [
        "gtin,price\n{gtin},1234.50\n",
        "gtin,price\n{gtin},1234.50",
        "\ufeffGTIN;Price\r\n{gtin};1234,50\r\n",
        "Prices for January\n\nbarcode\tPRICE\n\n{gtin}\t1 234,5\n",
        "Штрихкод;Цена;Валюта;В наличии\n{gtin};1234,50;руб.;да\n",
        "gtin;price\n{gtin};1 234,50 ₽\n",
        "gtin;price\n{gtin};1234,50р.\n",
        'name,price,gtin\n"Yogurt, 290 g","RUB 1,234.50",{gtin}\n',
    ],
)
def test_spellings_of_a_file_give_the_same_price(run_csv, list_amounts, gtin, template):
    run_csv(template.format(gtin=gtin))

    assert list_amounts(gtin) == [123450]


def test_reads_the_configured_encoding(run_feed, list_amounts, gtin):
    run_feed(f"Штрихкод;Цена\n{gtin};10\n".encode("cp1251"), FeedFormat.CSV, encoding="cp1251")

    assert list_amounts(gtin) == [1000]


def test_cell_may_hold_several_barcodes(run_csv, list_amounts, gtin, other_gtin):
    run_csv(f"gtin;price\n{gtin}, {other_gtin};10\n")

    assert (list_amounts(gtin), list_amounts(other_gtin)) == ([1000], [1000])


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("{gtin},$10,", "other_currency"),
        ("{gtin},1.234,", "invalid_price"),
        ("{gtin},#REF!,", "invalid_price"),
        ("{gtin},10,no", "unavailable"),
        ("4.69E+12,10,", "invalid_barcode"),
        ("{gtin},89,90,yes", "malformed"),
    ],
)
def test_reports_the_line_of_a_skipped_row(run_csv, gtin, row, expected_reason):
    run = run_csv(f"gtin,price,available\n{row.format(gtin=gtin)}\n")

    assert run.skipped_offers[expected_reason]["line_number"] == 2


def test_names_a_missing_column(run_csv, gtin):
    assert "missing: price" in run_csv(f"gtin,cost\n{gtin},10\n").error


def test_file_that_shrank_and_ends_mid_line_changes_nothing(
    run_csv, list_amounts, gtin, other_gtin
):
    run_csv(f"gtin,price\n{gtin},129.90\n{other_gtin},20\n")

    run = run_csv(f"gtin,price\n{gtin},12")

    assert "truncated" in run.error
    assert (list_amounts(gtin), list_amounts(other_gtin)) == ([12990], [2000])
