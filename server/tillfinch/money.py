"""Parsing of and arithmetic on amounts in integer minor units."""

import re

MAX_AMOUNT_MINOR = 99_999_999_999

# Digit groups are separated by spaces or apostrophes, or by the mark that is not the decimal one.
_AMOUNT_EXPRESSION = re.compile(
    r"""
    (?P<major>
        [0-9]+
        | [1-9][0-9]{0,2} (?P<group_mark>[\s'’.,]) [0-9]{3} (?: (?P=group_mark) [0-9]{3} )*
    )
    (?: (?P<decimal_mark>[.,]) (?P<minor>[0-9]{1,2}) 0* )?
    """,
    re.VERBOSE,
)
_AMBIGUOUS_EXPRESSION = re.compile(r"[1-9][0-9]{0,2}[.,][0-9]{3}")
_MAX_TEXT_LENGTH = 32


class InvalidAmountError(ValueError):
    """The text is not an unambiguous, non-negative amount within `MAX_AMOUNT_MINOR`."""


def parse_amount_minor(text: str) -> int:
    """Convert an amount such as `89,90`, `89.9`, `1 234,50` or `1,234.50` to minor units."""
    text = text.strip()
    if len(text) > _MAX_TEXT_LENGTH:
        raise InvalidAmountError(f"amount is longer than {_MAX_TEXT_LENGTH} characters")
    if _AMBIGUOUS_EXPRESSION.fullmatch(text):
        raise InvalidAmountError(f"amount {text!r} is ambiguous; write it with two decimals")
    match = _AMOUNT_EXPRESSION.fullmatch(text)
    if match is None or (match["group_mark"] and match["group_mark"] == match["decimal_mark"]):
        raise InvalidAmountError(f"{text!r} is not an amount with at most two decimals")
    amount_minor = int(re.sub(r"\D", "", match["major"]) + (match["minor"] or "").ljust(2, "0"))
    if amount_minor > MAX_AMOUNT_MINOR:
        raise InvalidAmountError(f"amount {text!r} exceeds {format_amount(MAX_AMOUNT_MINOR)}")
    return amount_minor


def format_amount(amount_minor: int) -> str:
    """Return the non-negative `amount_minor` with two decimals, such as `1234.50`."""
    major, minor = divmod(amount_minor, 100)
    return f"{major}.{minor:02d}"


def divide_half_up(dividend: int, divisor: int) -> int:
    """Divide a non-negative `dividend` by a positive `divisor`, rounding halves up."""
    return (2 * dividend + divisor) // (2 * divisor)
