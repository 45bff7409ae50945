"""Parsing of dates as people write them, without guessing the order of day and month."""

import re
from datetime import date
from typing import Literal

from tillfinch.tabular.errors import RowError

DateOrder = Literal["dmy", "mdy"]

_MONTH_PREFIXES = (
    ("jan", "янв"),
    ("feb", "фев"),
    ("mar", "мар"),
    ("apr", "апр"),
    ("may", "май", "мая"),
    ("jun", "июн"),
    ("jul", "июл"),
    ("aug", "авг"),
    ("sep", "сен"),
    ("oct", "окт"),
    ("nov", "ноя"),
    ("dec", "дек"),
)
_MONTHS_BY_PREFIX = {
    prefix: month for month, prefixes in enumerate(_MONTH_PREFIXES, 1) for prefix in prefixes
}

_TIME_OR_YEAR_SUFFIX = re.compile(r"(,?\s|(?<=\d)t)\d{1,2}:\d{2}.*$|\s?г(ода|\.)?$")
_YEAR_FIRST = re.compile(r"(\d{4})[-./](\d{1,2})[-./](\d{1,2})|(\d{4})(\d{2})(\d{2})")
_YEAR_LAST = re.compile(r"(\d{1,2})([-./])(\d{1,2})\2(\d{4}|\d{2})")
_DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
_MONTH_NAME = r"(?P<month>[a-zа-я]{3,9})"
_YEAR = r"(?P<year>\d{4}|\d{2})"
_NAMED_MONTH_FORMATS = (
    re.compile(rf"{_DAY}\W+{_MONTH_NAME}\W+{_YEAR}"),
    re.compile(rf"{_MONTH_NAME}\W+{_DAY}\W+{_YEAR}"),
)


def parse_date(text: str, order: DateOrder | None = None) -> date:
    """Parse a date, ignoring any time of day. Raises `RowError`.

    Dotted dates are day-first. `01/02/2024` needs `order`, since both readings are in use.
    """
    year, month, day = _split_date(text, order)
    try:
        return date(year if year >= 100 else 2000 + year, month, day)
    except ValueError:
        raise RowError(f"{text!r} is not a calendar date") from None


def _split_date(text: str, order: DateOrder | None) -> tuple[int, int, int]:
    value = _TIME_OR_YEAR_SUFFIX.sub("", " ".join(text.casefold().split()))
    if match := _YEAR_FIRST.fullmatch(value):
        year, month, day = (int(part) for part in match.groups() if part)
        return year, month, day
    if match := _YEAR_LAST.fullmatch(value):
        first, second, year = int(match[1]), int(match[3]), int(match[4])
        if order is None and match[2] != "." and first != second and max(first, second) <= 12:
            raise RowError(f"{text!r} is ambiguous: day or month may come first; write YYYY-MM-DD")
        is_month_first = order == "mdy" if order else match[2] != "." and second > 12
        return (year, first, second) if is_month_first else (year, second, first)
    for date_format in _NAMED_MONTH_FORMATS:
        match = date_format.fullmatch(value)
        if match and match["month"][:3] in _MONTHS_BY_PREFIX:
            return int(match["year"]), _MONTHS_BY_PREFIX[match["month"][:3]], int(match["day"])
    raise RowError(f"{text!r} is not a date; write YYYY-MM-DD")
