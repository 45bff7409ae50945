"""Canonical form and validation of Global Trade Item Numbers."""

import re

from stdnum import ean

GTIN_PATTERN = r"^([0-9]{8}|[0-9]{12,14})$"

_GTIN_EXPRESSION = re.compile(GTIN_PATTERN)


def normalize_gtin(code: str) -> str | None:
    """Return the canonical 8-, 13- or 14-digit form of `code`, or None if it is not GTIN-shaped.

    The check digit is not tested; see `has_valid_check_digit`.
    """
    if not _GTIN_EXPRESSION.fullmatch(code):
        return None
    padded_code = code.zfill(14)
    if padded_code.startswith("000000"):
        return padded_code[6:]
    if padded_code.startswith("0"):
        return padded_code[1:]
    return padded_code


def has_valid_check_digit(gtin: str) -> bool:
    return bool(ean.calc_check_digit(gtin[:-1]) == gtin[-1])


def is_in_store_code(gtin: str) -> bool:
    """Return whether the canonical `gtin` is in a range that each store assigns for itself."""
    return len(gtin) < 14 and gtin.startswith(("2", "02"))
