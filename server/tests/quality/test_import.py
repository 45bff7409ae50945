from decimal import Decimal

import pytest

from tillfinch.quality.service import get_verdict
from tillfinch.quality.signals import products_blacklisted

GTIN = "4600000000015"
HEADER = "gtin,agency,date,score,scale,blacklisted,delisted,reason,link\n"
LISTING = f"{GTIN},Shelf Watch,2026-03-01,,,yes,,Undeclared soy,https://example.com/1\n"
DELISTING = f"{GTIN},shelf watch,2026-06-01,,,,yes,,\n"


@pytest.fixture
def run_import(app, tmp_path):
    def run(content, *options):
        path = tmp_path / "findings.csv"
        path.write_text(content, encoding="utf-8")
        return app.test_cli_runner().invoke(args=["quality", "import", str(path), *options])

    return run


def test_blacklist_entry_keeps_its_agency_date_and_link(run_import):
    run_import(HEADER + LISTING)

    assert get_verdict(GTIN).blacklist[0].model_dump(mode="json") == {
        "agency": "Shelf Watch",
        "text": "Undeclared soy",
        "published_on": "2026-03-01",
        "url": "https://example.com/1",
    }


@pytest.mark.parametrize(
    ("score", "scale", "expected"), [("4.8", 5, "4.8"), ("87", 100, "4.35"), ("0", 10, "0")]
)
def test_score_is_converted_to_the_five_point_scale(run_import, score, scale, expected):
    run_import(HEADER + f"{GTIN},Bureau,2026-03-01,{score},{scale},,,,\n")

    assert Decimal(str(get_verdict(GTIN).quality_score)) == Decimal(expected)


def test_reason_beside_a_score_does_not_blacklist(run_import):
    run_import(HEADER + f"{GTIN},Bureau,2026-03-01,5,5,,,Excellent,\n")

    assert get_verdict(GTIN).blacklist == []


def test_plain_watchdog_list_needs_no_blacklisted_column(run_import):
    run_import(f"gtin,agency,date,reason\n{GTIN},Shelf Watch,2026-03-01,Undeclared soy\n")

    assert get_verdict(GTIN).blacklist_reason == "Undeclared soy"


@pytest.mark.parametrize("rows", [LISTING + DELISTING, DELISTING + LISTING])
def test_later_delisting_ends_the_entry_in_any_row_order(run_import, rows):
    run_import(HEADER + rows)

    assert get_verdict(GTIN).blacklist == []


def test_delisting_leaves_another_agency_s_entry(run_import):
    run_import(HEADER + LISTING.replace("Shelf Watch", "Bureau") + DELISTING)

    assert [entry.agency for entry in get_verdict(GTIN).blacklist] == ["Bureau"]


def test_dry_run_saves_nothing(run_import):
    result = run_import(HEADER + LISTING, "--dry-run")

    assert "1 blacklist entries" in result.output
    assert get_verdict(GTIN).blacklist == []


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("4600000000013,Bureau,2026-03-01,4,5,,,,", "gtin:"),
        (f"{GTIN},,2026-03-01,4,5,,,,", "agency is empty"),
        (f"{GTIN},Bureau,2026-03-01,7,5,,,,", "score 7 is outside the scale 0 to 5"),
        (f"{GTIN},Bureau,2026-03-01,4,,,,,", "scale is empty"),
        (f"{GTIN},Bureau,2999-03-01,4,5,,,,", "date: '2999-03-01' is in the future"),
        (f"{GTIN},Bureau,01/02/2026,4,5,,,,", "date:"),
        (f"{GTIN},Bureau,2026-03-01,,,yes,,,", "reason is empty"),
        (f"{GTIN},Bureau,2026-03-01,,,,,Test pending,", "expected a score"),
        (f"{GTIN},Bureau,2026-03-01,4,5,,,,ftp://example.com", "link:"),
    ],
)
def test_bad_row_is_reported_with_its_line_and_reason(run_import, row, expected_reason):
    result = run_import(HEADER + row + "\n")

    assert f"line 2: {expected_reason}" in result.output
    assert result.exit_code == 1


def test_bad_row_does_not_stop_the_rest(run_import):
    run_import(HEADER + "nonsense,,,,,,,,\n" + LISTING)

    assert get_verdict(GTIN).blacklist_reason == "Undeclared soy"


def test_spreadsheet_export_gives_the_same_result(run_import):
    run_import(
        f"\ufeffScores for March;;\n\nGTIN;Agency;Date;Score\n\n{GTIN};Bureau;01.03.2026;4,8\n"
    )

    assert get_verdict(GTIN).quality_score == 4.8


def test_missing_column_is_named(run_import):
    assert "missing: agency" in run_import("gtin,date\n").output


def test_only_a_new_blacklisting_is_signalled(run_import):
    signalled = []

    with products_blacklisted.connected_to(signalled.append):
        run_import(HEADER + LISTING)
        run_import(HEADER + LISTING)

    assert signalled == [{GTIN}, set()]
