"""Finds additives that an ingredient text gives by number."""

import re

from tillfinch.additives.mentions import AdditiveMention
from tillfinch.additives.table import get_additive

_CODE_NUMBERS = range(100, 1600)
_CONTEXT_LENGTH = 32
_MAX_PREFIX_LENGTH = len("INS - ")
# Riboflavin, ascorbates and tocopherols: the codes that may follow the word "vitamin".
_VITAMIN_NUMBERS = {101, *range(300, 310)}
_LATIN_SUFFIXES = str.maketrans("абвсде", "abbcde")
_DIGIT_LOOK_ALIKES = str.maketrans("ЗОO", "300")

_MISREAD_CODE = re.compile(r"[EЕ](?=[ЗОO]{0,2}[0-9])[0-9ЗОO]{3,4}\b")
_NUMBER = re.compile(
    r"(?P<number>[0-9](?<![0-9]{2})[0-9]{2,3})(?![0-9])"
    r"(?:(?P<letter>[a-hабвсде])(?=[iv]*(?![^\W\d]))|[ (](?P<detached>[a-f])(?=\s*(?:[,;).]|$)))?"
    r"(?:[iv]{1,4}\b|\s?\([iv]{1,4}(?:[,.] ?[iv]{1,4})*\))?",
    re.IGNORECASE,
)
_PREFIX = re.compile(r"(?:[EЕ]|(?<![^\W\d])(?:[eе]|INS|ins))(?P<separator>[\s\-‐‑–—]{0,3})$")
_UNIT = re.compile(
    r"(?:[.,][0-9]+)?\s?(?:%|(?:[mk]?g|gr|grams?|[mc]?l|oz|iu|kcal|kj|[мк]?г|гр|грамм\w*|м?л|ме"
    r"|ккал|кдж)(?![\w-]))",
    re.IGNORECASE,
)
_VITAMIN = re.compile(
    r"(?:vitamins?|vit\.?|витамин\w*|вит\.?)[\s:(]*(?:\w[0-9]{0,2}(?:,\s*|\s+(?:and|и)\s+))*$"
)
_FUNCTION_NAME = re.compile(
    r"(?:colou?r|preservative|emulsifier|stabili[sz]er|thickener|antioxidant|sweetener|acid"
    r"|regulator|agent|enhancer|humectant|mineral salt|красител|консервант|эмульгатор|стабилизатор"
    r"|загустител|окислител|антиоксидант|сластител|кислот|разрыхлител|агент|вкуса|аромата|окраски)"
    r"\w{0,3}[\s:(\[\-–—]+$",
    re.IGNORECASE,
)
_LIST_SEPARATOR = re.compile(r"\s*(?:[,;/&]|and|и)\s*", re.IGNORECASE)
_LIST_ITEM_END = re.compile(r"\s*(?:[,;/&)\]]|\.(?![0-9])|and\b|и\b|$)", re.IGNORECASE)


def find_code_mentions(text: str) -> list[AdditiveMention]:
    """Return the E-numbers in `text`, in order, including those missing from the table."""
    text = _replace_digit_look_alikes(text)
    mentions: list[AdditiveMention] = []
    for match in _NUMBER.finditer(text):
        if int(match["number"]) not in _CODE_NUMBERS or _UNIT.match(text, match.end("number")):
            continue
        code, end = _resolve_code(match)
        prefix = _search_before(_PREFIX, text, match.start(), _MAX_PREFIX_LENGTH)
        start = prefix.start() if prefix else match.start()
        if prefix and not _is_ambiguous_prefix(text, prefix):
            is_additive = not _is_vitamin_dose(text, start, int(match["number"]))
        else:
            is_additive = (
                get_additive(code) is not None
                and (prefix is not None or _LIST_ITEM_END.match(text, end) is not None)
                and _is_in_additive_list(text, start, mentions)
            )
        if is_additive:
            mentions.append(AdditiveMention(code, start, end))
    return mentions


def _replace_digit_look_alikes(text: str) -> str:
    """Repair codes that character recognition spelled with letters, such as `ЕЗ3О`."""
    if "З" not in text and "О" not in text and "O" not in text:
        return text
    return _MISREAD_CODE.sub(lambda match: match[0].translate(_DIGIT_LOOK_ALIKES), text)


def _resolve_code(match: re.Match[str]) -> tuple[str, int]:
    """Return the canonical code and the end offset. Roman numerals name subtypes of one code."""
    base_code = f"E{match['number']}"
    letter = match["letter"] or match["detached"] or ""
    code = base_code + letter.lower().translate(_LATIN_SUFFIXES)
    if get_additive(code):
        return code, match.end()
    if match["detached"]:
        return base_code, match.end("number")
    return base_code if get_additive(base_code) else code, match.end()


def _is_ambiguous_prefix(text: str, prefix: re.Match[str]) -> bool:
    """Detect the estimated-weight mark (`e 500`) and the last letter of a word (`PURPLE 100`)."""
    is_word_ending = text[prefix.start() - 1 : prefix.start()].isalpha()
    is_weight_mark = prefix[0].rstrip() in ("e", "е")
    return bool(prefix["separator"]) and (is_word_ending or is_weight_mark)


def _is_vitamin_dose(text: str, start: int, number: int) -> bool:
    context = text[max(0, start - _CONTEXT_LENGTH) : start].lower()
    if number in _VITAMIN_NUMBERS or ("vit" not in context and "вит" not in context):
        return False
    return _VITAMIN.search(context) is not None


def _is_in_additive_list(text: str, start: int, previous: list[AdditiveMention]) -> bool:
    """Detect a number after a function name (`preservative (202)`) or a code (`E450, 451`)."""
    if previous and _LIST_SEPARATOR.fullmatch(text, previous[-1].end, start):
        return True
    return _search_before(_FUNCTION_NAME, text, start) is not None


def _search_before(
    pattern: re.Pattern[str], text: str, offset: int, length: int = _CONTEXT_LENGTH
) -> re.Match[str] | None:
    return pattern.search(text, max(0, offset - length), offset)
