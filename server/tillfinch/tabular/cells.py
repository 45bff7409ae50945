"""Parsers for cell values as people and spreadsheets write them. Each raises `RowError`."""

import re
from decimal import Decimal

from tillfinch.gtin import has_valid_check_digit, normalize_gtin
from tillfinch.tabular.errors import RowError

_TRUE_WORDS = frozenset({"true", "t", "yes", "y", "1", "1.0", "x", "+", "да", "истина"})
_FALSE_WORDS = frozenset({"false", "f", "no", "n", "0", "0.0", "-", "нет", "ложь"})

_AMBIGUOUS_NUMBER = re.compile(r"[+-]?[1-9][0-9]{0,2}[.,][0-9]{3}")
_PLAIN_NUMBER = re.compile(r"[+-]?([0-9]+([.,][0-9]*)?|[.,][0-9]+)([eE][+-]?[0-9]{1,2})?")
_GROUPED_NUMBER = re.compile(
    r"[+-]?[0-9]{1,3}(?P<grouping>[\s.,'’])[0-9]{3}((?P=grouping)[0-9]{3})*"
    r"((?!(?P=grouping))[.,][0-9]+)?"
)

_SCIENTIFIC_NOTATION = re.compile(r"([0-9])(?:[.,]([0-9]+))?[eE]\+?([0-9]{1,2})")
_ZERO_FRACTION = re.compile(r"[.,]00?$")
_GTIN_DECORATION = re.compile(r"""[\s.,'’"=-]""")
_MIN_GTIN_LENGTH_WITHOUT_ZEROS = 6


def parse_boolean(text: str) -> bool:
    word = text.strip().casefold()
    if word not in _TRUE_WORDS | _FALSE_WORDS:
        raise RowError(f"{text!r} is not a boolean; write yes or no")
    return word in _TRUE_WORDS


def parse_decimal(text: str) -> Decimal:
    """Parse a number with a decimal point or comma and optional thousands separators."""
    number = text.strip().replace("−", "-")
    if _AMBIGUOUS_NUMBER.fullmatch(number):
        raise RowError(
            f"{text!r} is ambiguous: its separator may mark thousands or decimals; "
            "remove it or change the number of decimal places"
        )
    if not _PLAIN_NUMBER.fullmatch(number):
        match = _GROUPED_NUMBER.fullmatch(number)
        if not match:
            raise RowError(f"{text!r} is not a number")
        number = number.replace(match["grouping"], "")
    return Decimal(number.replace(",", "."))


def parse_gtin(text: str) -> str:
    """Return the canonical GTIN, undoing the spreadsheet formatting that loses no digits."""
    digits = text if text.isdigit() else _remove_number_formatting(text.strip())
    if _MIN_GTIN_LENGTH_WITHOUT_ZEROS <= len(digits) < 12 and len(digits) != 8:
        # A numeric cell drops leading zeros; the check digit confirms the repair.
        digits = digits.zfill(12)
    gtin = normalize_gtin(digits)
    if gtin is None or not gtin.strip("0"):
        raise RowError(f"{text!r} is not a GTIN of 8, 12, 13 or 14 digits")
    if has_valid_check_digit(gtin):
        return gtin
    if len(gtin) == 8 and gtin[0] in "01" and has_valid_check_digit(upc_a := _expand_upc_e(gtin)):
        return upc_a.zfill(13)
    raise RowError(f"{text!r} has a wrong check digit")


def _remove_number_formatting(text: str) -> str:
    if match := _SCIENTIFIC_NOTATION.fullmatch(text):
        fraction = match[2] or ""
        if len(fraction) != int(match[3]):
            raise RowError(
                f"{text!r} lost digits to a spreadsheet's scientific notation; "
                "format the column as text and enter the barcodes again"
            )
        return match[1] + fraction
    return _GTIN_DECORATION.sub("", _ZERO_FRACTION.sub("", text))


def _expand_upc_e(code: str) -> str:
    """Return the 12-digit UPC-A that the 8-digit, zero-suppressed `code` stands for."""
    body, mode = code[1:6], code[6]
    if mode in "012":
        expanded_body = f"{body[:2]}{mode}0000{body[2:]}"
    elif mode in "34":
        expanded_body = f"{body[: int(mode)]}00000{body[int(mode) :]}"
    else:
        expanded_body = f"{body}0000{mode}"
    return code[0] + expanded_body + code[7]
