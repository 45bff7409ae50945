"""Validation of the offers that a feed lists, whatever its format."""

import enum
from collections.abc import Sequence
from typing import NamedTuple

from tillfinch.gtin import is_in_store_code
from tillfinch.money import InvalidAmountError, parse_amount_minor
from tillfinch.schemas import is_web_url
from tillfinch.tabular.cells import parse_boolean, parse_gtin
from tillfinch.tabular.errors import RowError

MAX_ORDER_URL_LENGTH = 2000

_CURRENCY_ALIASES = {
    "RUR": "RUB",
    "РУБ": "RUB",
    "Р": "RUB",
    "₽": "RUB",
    "$": "USD",
    "€": "EUR",
    "£": "GBP",
    "₸": "KZT",
}


class SkipReason(enum.StrEnum):
    """Why an offer gave no price. An offer counts under the first reason that applies."""

    MALFORMED = "malformed"
    UNAVAILABLE = "unavailable"
    OTHER_CURRENCY = "other_currency"
    INVALID_PRICE = "invalid_price"
    ZERO_PRICE = "zero_price"
    NO_BARCODE = "no_barcode"
    INVALID_BARCODE = "invalid_barcode"
    UNKNOWN_PRODUCT = "unknown_product"
    DUPLICATE = "duplicate"


class RawOffer(NamedTuple):
    """An offer's fields as the feed spells them. An absent field is an empty string."""

    line_number: int
    barcodes: Sequence[str] = ()
    price: str = ""
    currency: str = ""
    available: str = ""
    url: str = ""
    error: str | None = None


class ValidOffer(NamedTuple):
    gtins: set[str]
    amount_minor: int
    order_url: str | None


class SkippedOfferError(Exception):
    def __init__(self, reason: SkipReason, detail: str) -> None:
        super().__init__(detail)
        self.reason = reason


def validate_offer(offer: RawOffer, currency: str) -> ValidOffer:
    """Return the values of `offer`, or raise `SkippedOfferError`."""
    if offer.error:
        raise SkippedOfferError(SkipReason.MALFORMED, offer.error)
    _check_availability(offer.available)
    _check_currency(offer.currency, currency)
    amount_minor = _parse_price(offer.price)
    return ValidOffer(_parse_barcodes(offer.barcodes), amount_minor, _parse_order_url(offer.url))


def _check_availability(text: str) -> None:
    try:
        is_available = not text or parse_boolean(text)
    except RowError as error:
        raise SkippedOfferError(SkipReason.MALFORMED, f"available: {error}") from error
    if not is_available:
        raise SkippedOfferError(SkipReason.UNAVAILABLE, f"available is {text!r}")


def _check_currency(text: str, expected_currency: str) -> None:
    code = text.upper().rstrip(".")
    if code and _CURRENCY_ALIASES.get(code, code) != expected_currency:
        raise SkippedOfferError(SkipReason.OTHER_CURRENCY, f"{text!r} is not {expected_currency}")


def _parse_price(text: str) -> int:
    try:
        amount_minor = parse_amount_minor(text)
    except InvalidAmountError as error:
        raise SkippedOfferError(SkipReason.INVALID_PRICE, str(error)) from error
    if amount_minor == 0:
        raise SkippedOfferError(SkipReason.ZERO_PRICE, f"price is {text!r}")
    return amount_minor


def _parse_barcodes(barcodes: Sequence[str]) -> set[str]:
    """Return the GTINs among `barcodes`. An in-store code identifies no catalogue product."""
    if not barcodes:
        raise SkippedOfferError(SkipReason.NO_BARCODE, "the offer has no barcode")
    gtins = set()
    detail = ""
    for barcode in barcodes:
        try:
            gtin = parse_gtin(barcode)
        except RowError as error:
            detail = str(error)
            continue
        if is_in_store_code(gtin):
            detail = f"{barcode!r} is an in-store code"
        else:
            gtins.add(gtin)
    if not gtins:
        raise SkippedOfferError(SkipReason.INVALID_BARCODE, detail)
    return gtins


def _parse_order_url(text: str) -> str | None:
    """Return `text` if it is an http or https URL. Any other link is dropped, not its price."""
    url = text.replace(" ", "%20")
    return url if url and len(url) <= MAX_ORDER_URL_LENGTH and is_web_url(url) else None
