"""Turns cells into product fields, by the rules that every format shares."""

import html
import re
from collections.abc import Iterable
from typing import Any

from tillfinch.additives.extraction import extract_additive_codes
from tillfinch.additives.table import get_additive
from tillfinch.products.importing.categories import Classification
from tillfinch.schemas import is_web_url
from tillfinch.tabular.cells import parse_decimal
from tillfinch.tabular.errors import RowError

# Values by `Product` column. A column that is left out keeps its stored value.
ProductFields = dict[str, Any]

MAX_LABEL_LENGTH = 500
MAX_INGREDIENTS_LENGTH = 20_000
MAX_URL_LENGTH = 2_000
MAX_POPULARITY = 1_000_000_000
# An additive that the table does not rate is never counted as safe.
UNRATED_ADDITIVE_HAZARD = 1

_HTML_TAG = re.compile(r"</?(a|b|br|div|em|i|li|p|span|strong|u|ul)(\s[^<>]*|/)?>", re.IGNORECASE)
_CHARACTER_REFERENCE = re.compile(r"&#?\w{1,8};")


def parse_label(text: str) -> str:
    return _clean_text(text, MAX_LABEL_LENGTH)


def parse_name(text: str) -> str:
    if not (name := parse_label(text)):
        raise RowError(f"{text!r} holds only markup")
    return name


def parse_ingredients(text: str) -> str:
    return _clean_text(text, MAX_INGREDIENTS_LENGTH)


def parse_image_url(text: str) -> str:
    if len(text) > MAX_URL_LENGTH or not is_web_url(text):
        raise RowError(f"{text[:100]!r} is not an http or https address")
    return text


def parse_popularity(text: str) -> int:
    popularity = parse_decimal(text)
    if popularity < 0:
        raise RowError(f"{text!r} is negative")
    return min(round(popularity), MAX_POPULARITY)


def build_composition_fields(ingredients: str | None) -> ProductFields:
    if not ingredients:
        return {"ingredients": None, "additive_codes": [], "max_hazard": None}
    codes = extract_additive_codes(ingredients)
    return {
        "ingredients": ingredients,
        "additive_codes": codes,
        "max_hazard": get_max_hazard(codes),
    }


def get_max_hazard(additive_codes: Iterable[str]) -> int:
    additives = map(get_additive, additive_codes)
    return max(
        (additive.hazard if additive else UNRATED_ADDITIVE_HAZARD for additive in additives),
        default=0,
    )


def build_category_fields(classification: Classification) -> ProductFields:
    """Leave out what the source does not know, so that it replaces no stored value."""
    return {name: value for name, value in classification._asdict().items() if value}


def _clean_text(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise RowError(f"the text has {len(text):,} characters; the limit is {max_length:,}")
    if "<" in text:
        text = _HTML_TAG.sub(" ", text)
    if "&" in text:
        text = _CHARACTER_REFERENCE.sub(lambda match: html.unescape(match[0]), text)
    return " ".join(text.split())
