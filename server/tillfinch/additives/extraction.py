"""Finds additives in an English or Russian ingredient text, by code and by name."""

from operator import attrgetter

from tillfinch.additives.absence_claims import remove_denied_mentions
from tillfinch.additives.code_matching import find_code_mentions
from tillfinch.additives.mentions import AdditiveMention
from tillfinch.additives.name_matching import find_name_mentions

__all__ = ["AdditiveMention", "extract_additive_codes", "find_additive_mentions"]


def extract_additive_codes(ingredients: str) -> list[str]:
    """Return the distinct codes in `ingredients`, such as `E250`, in order of first mention."""
    return list(dict.fromkeys(mention.code for mention in find_additive_mentions(ingredients)))


def find_additive_mentions(ingredients: str) -> list[AdditiveMention]:
    """Return the mentions in `ingredients`, ordered by offset and never overlapping."""
    mentions = find_name_mentions(ingredients)
    if code_mentions := find_code_mentions(ingredients):
        mentions = _merge_mentions(mentions, code_mentions)
    return remove_denied_mentions(ingredients, mentions) if mentions else mentions


def _merge_mentions(
    name_mentions: list[AdditiveMention], code_mentions: list[AdditiveMention]
) -> list[AdditiveMention]:
    """Order both lists as one. A name takes the subtype that a code gives: E150 becomes E150d."""
    subtype_codes = {code[:-1]: code for code, _, _ in code_mentions if code[-1].isalpha()}
    refined_mentions = [
        mention._replace(code=subtype_codes[mention.code])
        if mention.code in subtype_codes
        else mention
        for mention in name_mentions
    ]
    merged: list[AdditiveMention] = []
    for mention in sorted(refined_mentions + code_mentions, key=attrgetter("start")):
        if not merged or mention.start >= merged[-1].end:
            merged.append(mention)
    return merged
