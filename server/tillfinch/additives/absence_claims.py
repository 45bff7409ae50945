"""Removes additives that a text names only to say that the product has none."""

import re

from tillfinch.additives.mentions import AdditiveMention

# Substring tests reject most texts several times faster than `_CLAIM_START` does.
_CLAIM_KEYWORDS = ("no ", "not ", "free", "without", "без ", "не содерж")
_CLAIM_START = re.compile(
    r"\b(?:(?P<list>free (?:from|of)|contains no|not contain|не содерж\w+)|no|without|без)\b",
    re.IGNORECASE,
)
# The words that may stand between the start of a claim and an additive that it denies. Any other
# word ends the claim, so "вишня без косточки и лимонная кислота" keeps its additive.
_CLAIM_WORD = (
    r"and|or|nor|any|added|artificial|synthetic|preservatives?|colou?r\w*|flavou?r\w*|enhancers?"
    r"|sweeteners?|additives?|gluten|dairy|gmos?|nitr[ai]tes?|parabens?|и|или|добав\w+|гмо"
    r"|использования|содержания|искусственных|синтетических|консервант(?:а|ов)|красител(?:я|ей)"
    r"|ароматизаторов|усилител(?:я|ей)|вкуса|подсластител(?:я|ей)|глютена|сои|парабенов"
)
_CLAIM_GAP = re.compile(rf"(?:[\s/(]|\b(?:{_CLAIM_WORD})\b)*+", re.IGNORECASE)
_LIST_CLAIM_GAP = re.compile(rf"(?:[\s/(,:]|\b(?:{_CLAIM_WORD})\b)*+", re.IGNORECASE)
_SENTENCE_START = re.compile(
    r"(?:^|[.!(\n])\s*(?:(?:this|product|is|does|продукт) )*$", re.IGNORECASE
)
_SENTENCE_START_LENGTH = 32
_FREE_SUFFIX = re.compile(r"[ -]free\b(?![ -](?:range|flow|from|of))", re.IGNORECASE)


def remove_denied_mentions(text: str, mentions: list[AdditiveMention]) -> list[AdditiveMention]:
    """Return the ordered `mentions` that no claim such as "no MSG" or "MSG-free" covers."""
    lowercase_text = text.lower()
    if not any(keyword in lowercase_text for keyword in _CLAIM_KEYWORDS):
        return mentions
    mentions_by_start = {mention.start: mention for mention in mentions}
    for claim in _CLAIM_START.finditer(text):
        is_list = claim["list"] and _starts_sentence(text, claim.start())
        gap_pattern = _LIST_CLAIM_GAP if is_list else _CLAIM_GAP
        offset = claim.end()
        while (gap := gap_pattern.match(text, offset)) and gap.end() in mentions_by_start:
            offset = mentions_by_start.pop(gap.end()).end
    return [
        mention
        for mention in mentions_by_start.values()
        if not _FREE_SUFFIX.match(text, mention.end)
    ]


def _starts_sentence(text: str, offset: int) -> bool:
    """Detect a claim about the whole product. A comma ends a claim about one ingredient."""
    return _SENTENCE_START.search(text, max(0, offset - _SENTENCE_START_LENGTH), offset) is not None
