"""Streaming reader of YML (Yandex Market Language) feeds."""

import re
from collections.abc import Iterator
from typing import IO

from lxml import etree

from tillfinch.feeds.errors import FeedError
from tillfinch.feeds.offers import RawOffer

# Every element that a feed repeats without bound is listed, so that it is freed once read.
_REPEATED_TAGS = ("{*}offer", "{*}currency", "{*}category", "{*}promo", "{*}gift", "{*}collection")
_OFFER_FIELD_TAGS = ("{*}barcode", "{*}price", "{*}currencyId", "{*}url", "{*}disabled")
# YML never groups digits with a point, so `129.900` is not ambiguous here.
_PADDED_DECIMALS = re.compile(r"(?<=\.[0-9]{2})0+$")
_BARCODE_SEPARATOR = re.compile(r"[,;\s]+")


def read_yml_offers(stream: IO[bytes]) -> Iterator[RawOffer]:
    """Yield the offers of `stream`. A DOCTYPE is allowed, but no DTD or entity is loaded."""
    events = etree.iterparse(
        stream,
        tag=_REPEATED_TAGS,
        load_dtd=False,
        no_network=True,
        resolve_entities=False,
        remove_comments=True,
    )
    shop_currency = ""
    try:
        for _, element in events:
            tag = _get_local_name(element)
            if tag == "offer":
                yield _read_offer(element, shop_currency)
            elif next(element.iterancestors("{*}offer"), None) is not None:
                # Freeing it would delete the fields before it in an offer that is not read yet.
                continue
            elif tag == "currency" and element.get("rate") == "1":
                shop_currency = shop_currency or element.get("id", "")
            _free_element(element)
    except etree.XMLSyntaxError as error:
        raise FeedError(f"the XML is truncated or malformed: {error.msg}") from error


def _read_offer(element: etree._Element, shop_currency: str) -> RawOffer:
    barcodes: list[str] = []
    fields: dict[str, str] = {}
    for child in element.iterchildren(*_OFFER_FIELD_TAGS):
        # `child.text` would stop at an unresolved entity, and read `1&nbsp;200` as 1.
        content = "".join(child.itertext()) if len(child) else child.text or ""
        name, text = _get_local_name(child), content.strip()
        if name == "barcode":
            barcodes += filter(None, _BARCODE_SEPARATOR.split(text))
        else:
            fields.setdefault(name, text)
    return RawOffer(
        line_number=element.sourceline or 0,
        barcodes=barcodes,
        price=_PADDED_DECIMALS.sub("", fields.get("price", "")),
        currency=fields.get("currencyId") or shop_currency,
        available="false" if fields.get("disabled") == "true" else element.get("available", ""),
        url=fields.get("url", ""),
    )


def _get_local_name(element: etree._Element) -> str:
    return str(element.tag).rpartition("}")[2]


def _free_element(element: etree._Element) -> None:
    element.clear()
    parent = element.getparent()
    while parent is not None and element.getprevious() is not None:
        del parent[0]
