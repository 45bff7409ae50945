"""Derivation of a short store name from a fiscal document's free-text seller fields."""

import re

from tillfinch.stores.names import MAX_STORE_NAME_LENGTH

_QUOTED_TEXT = re.compile(r'["«“]([^"«»“”]*[^\W\d_][^"«»“”]*)["»”]')
_ADDRESS = re.compile(r"\b(?:г|ул|д|пр-к?т|пер|обл|ш)[.,]|https?://", re.IGNORECASE)
_BRANCH_NUMBER = re.compile(r"[№#]\s*\w*|\b\w*\d{2}\w*\b")
_GENERIC_WORDS = re.compile(
    r"\b(?:общество с ограниченной ответственностью|(?:публичное )?акционерное общество"
    r"|индивидуальный предприниматель|торговый (?:зал|центр|комплекс|павильон)"
    r"|(?:интернет-)?магазин|(?:супер|гипер|мини)маркет|универсам|павильон|касса|фирма"
    r"|ооо|[зопн]?ао|ип|тк|тц|азс)\b",
    re.IGNORECASE,
)
_SEPARATORS = " -–—_;:,./\"'"


def derive_store_name(retail_place: str, legal_entity: str) -> str | None:
    """Return the brand in `retail_place`, or else the name of `legal_entity`, or else None."""
    brand = "" if _ADDRESS.search(retail_place) else _extract_brand(retail_place)
    return (brand or _extract_brand(legal_entity))[:MAX_STORE_NAME_LENGTH] or None


def _extract_brand(text: str) -> str:
    if quoted_text := _QUOTED_TEXT.search(text):
        return quoted_text[1].strip()
    remainder = _GENERIC_WORDS.sub(" ", _BRANCH_NUMBER.sub(" ", text))
    brand = " ".join(remainder.split()).strip(_SEPARATORS)
    return brand if any(character.isalpha() for character in brand) else ""
