"""Parsing of and arithmetic on amounts in integer minor units."""

from tillfinch.tabular.cells import parse_decimal

MAX_AMOUNT_MINOR = 99_999_999_999


class InvalidAmountError(ValueError):
    """The text is not an unambiguous, non-negative amount within `MAX_AMOUNT_MINOR`."""


def parse_amount_minor(text: str) -> int:
    """Convert an amount such as `89,90`, `89.9`, `1 234,50` or `1,234.50` to minor units."""
    try:
        numerator, denominator = parse_decimal(text).as_integer_ratio()
    except ValueError as error:
        raise InvalidAmountError(str(error)) from error
    amount_minor, remainder = divmod(numerator * 100, denominator)
    if remainder:
        raise InvalidAmountError(f"{text!r} has more than two decimals")
    if not 0 <= amount_minor <= MAX_AMOUNT_MINOR:
        raise InvalidAmountError(f"{text!r} is not between 0 and {format_amount(MAX_AMOUNT_MINOR)}")
    return amount_minor


def format_amount(amount_minor: int) -> str:
    """Return the non-negative `amount_minor` with two decimals, such as `1234.50`."""
    major, minor = divmod(amount_minor, 100)
    return f"{major}.{minor:02d}"


def divide_half_up(dividend: int, divisor: int) -> int:
    """Divide a non-negative `dividend` by a positive `divisor`, rounding halves up."""
    return (2 * dividend + divisor) // (2 * divisor)
