import codecs

import pytest

from tests.factories import create_gtin
from tests.feeds.documents import build_offer, build_yml


@pytest.mark.parametrize(
    ("price", "expected"), [("84.4", 8440), ("89,90", 8990), ("129.900", 12990), ("1 200", 120000)]
)
def test_reads_price(run_feed, list_amounts, gtin, price, expected):
    run_feed(build_yml(build_offer(gtin, price)))

    assert list_amounts(gtin) == [expected]


def test_reads_declared_encoding_and_allows_a_doctype(run_feed, list_prices, gtin):
    url = "https://example.com/йогурт"
    offer = build_offer(gtin, children=f"<url>{url}</url><description>a&nbsp;b</description>")
    doctype = '<!DOCTYPE yml_catalog SYSTEM "shops.dtd">'

    run_feed(build_yml(offer, encoding="windows-1251", doctype=doctype))

    assert list_prices(gtin)[0]["orderUrl"] == url


def test_allows_a_byte_order_mark(run_feed, gtin):
    assert run_feed(codecs.BOM_UTF8 + build_yml(build_offer(gtin))).accepted_count == 1


def test_does_not_load_a_dtd_or_an_external_entity(run_feed, gtin, other_gtin, tmp_path):
    (tmp_path / "price.txt").write_text("10")
    (tmp_path / "shops.dtd").write_text('<!ENTITY declared "10">')
    doctype = (
        f'<!DOCTYPE yml_catalog SYSTEM "{tmp_path}/shops.dtd" '
        f'[<!ENTITY external SYSTEM "{tmp_path}/price.txt">]>'
    )
    offers = build_offer(gtin, "&declared;"), build_offer(other_gtin, "&external;")

    run = run_feed(build_yml(*offers, doctype=doctype))

    assert run.skipped_offers["invalid_price"]["count"] == 2


def test_an_entity_does_not_cut_a_price_short(run_feed, gtin):
    doctype = '<!DOCTYPE yml_catalog SYSTEM "shops.dtd">'

    run = run_feed(build_yml(build_offer(gtin, "1&nbsp;200"), doctype=doctype))

    assert run.skipped_offers["invalid_price"]["detail"] == "'1&nbsp;200' is not a number"


def test_category_inside_an_offer_does_not_affect_its_fields(run_feed, list_amounts, gtin):
    run_feed(build_yml(build_offer(gtin, "10", children="<category>Dairy</category>")))

    assert list_amounts(gtin) == [1000]


def test_offer_with_several_barcodes_prices_each_product(run_feed, list_amounts, gtin, other_gtin):
    children = f"<barcode>n/a, {other_gtin}</barcode>"

    run = run_feed(build_yml(build_offer(gtin, "10", children=children)))

    assert (list_amounts(gtin), list_amounts(other_gtin)) == ([1000], [1000])
    assert run.accepted_count == 1


@pytest.mark.parametrize("url", ["javascript:void(0)", "ftp://example.com/1", "/item/1", ""])
def test_drops_a_link_that_is_not_http_and_keeps_its_price(run_feed, list_prices, gtin, url):
    run_feed(build_yml(build_offer(gtin, children=f"<url>{url}</url>")))

    assert list_prices(gtin)[0]["orderUrl"] is None


def test_offer_without_a_currency_is_in_that_of_the_shop(run_feed, gtin):
    run = run_feed(build_yml(build_offer(gtin), currency="BYN"))

    assert list(run.skipped_offers) == ["other_currency"]


def test_counts_each_skipped_offer_by_reason(run_feed, gtin):
    run = run_feed(
        build_yml(
            build_offer(gtin, "10"),
            build_offer(gtin, "20"),
            build_offer(gtin, attributes='available="false"'),
            build_offer(gtin, children="<disabled>true</disabled>"),
            build_offer(gtin, attributes='available="soon"'),
            build_offer(gtin, children="<currencyId>USD</currencyId>"),
            build_offer(gtin, "on request"),
            build_offer(gtin, "0"),
            build_offer(None),
            build_offer("4600000000013"),
            build_offer("2000000000008"),
            build_offer(create_gtin(999_999)),
        )
    )

    assert (run.offer_count, run.accepted_count) == (12, 1)
    assert {reason: skipped["count"] for reason, skipped in run.skipped_offers.items()} == {
        "duplicate": 1,
        "unavailable": 2,
        "malformed": 1,
        "other_currency": 1,
        "invalid_price": 1,
        "zero_price": 1,
        "no_barcode": 1,
        "invalid_barcode": 2,
        "unknown_product": 1,
    }
