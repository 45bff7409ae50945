"""Streaming reader of CSV feeds."""

import re
from collections.abc import Iterator
from typing import IO

from tillfinch.feeds.errors import FeedError
from tillfinch.feeds.offers import RawOffer
from tillfinch.tabular.errors import TabularFileError
from tillfinch.tabular.header import Column
from tillfinch.tabular.reader import Row, read_rows

_COLUMNS = (
    Column("gtin", required=True, aliases=("barcode", "ean", "штрихкод")),
    Column("price", required=True, aliases=("цена",)),
    Column("currency", aliases=("валюта",)),
    Column("available", aliases=("наличие", "в наличии")),
    Column("url", aliases=("order url", "link", "ссылка")),
)
# A spreadsheet's currency format puts a symbol or a code before or after the number.
_MARK_PATTERN = r"(?:[₽$€£₸]|[a-z]{3}|руб\.?|р\.?)"
_CURRENCY_MARK = re.compile(
    rf"^{_MARK_PATTERN}\s*(?=[0-9])|(?<=[0-9])\s*{_MARK_PATTERN}$", re.IGNORECASE
)
# Only a separator between two whole barcodes splits a cell; `4,600,000,000,015` is one number.
_BARCODE_SEPARATOR = re.compile(r"(?<=[0-9]{8})[,;|\s]+(?=[0-9]{8})")


def read_csv_offers(stream: IO[bytes], encoding: str) -> Iterator[RawOffer]:
    try:
        for row in read_rows(stream, _COLUMNS, encoding):
            yield RawOffer(row.line_number, error=row.error) if row.error else _read_offer(row)
    except TabularFileError as error:
        raise FeedError(str(error)) from error


def _read_offer(row: Row) -> RawOffer:
    price, currency = row.get_text("price"), row.get_text("currency")
    if currency_mark := _CURRENCY_MARK.search(price):
        price, currency = price.replace(currency_mark[0], ""), currency_mark[0].strip()
    return RawOffer(
        line_number=row.line_number,
        barcodes=list(filter(None, _BARCODE_SEPARATOR.split(row.get_text("gtin")))),
        price=price,
        currency=currency,
        available=row.get_text("available"),
        url=row.get_text("url"),
    )
