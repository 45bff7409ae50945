"""Finds additives that an ingredient text gives by name."""

import re

from tillfinch.additives.mentions import AdditiveMention
from tillfinch.additives.name_index import PhraseNode, load_name_index

# A comma ends a name, except inside one such as "моно-, диглицериды" or "propane-1,2-diol".
_WORD_GAP = re.compile(r"-?,\s?(?=диглиц|diglyc|[0-9]-)|[\s\-‐‑–_*#№.'’&/]+", re.IGNORECASE)
_CONJUNCTION = r"(?:\s*[&/]\s*|,?\s+(?:and/or|and|or|и|или)\s+)"
_CONJUNCTION_GAP = re.compile(_CONJUNCTION, re.IGNORECASE)
_LIST_GAP = re.compile(rf"(?:{_CONJUNCTION}|,\s*)#?", re.IGNORECASE)
_CONJUNCTION_STEMS = {"and", "и"}

_COLOUR_CONTEXT_LENGTH = 80
_COLOUR_BEFORE = re.compile(
    r"(?:colou?r(?:s|ings?|ed with)?|красител\w+(?: натуральн\w+| пищев\w+)?)"
    r"(?:[\s:\-–—«\"]+|\s*[(\[][^()\[\]]*)$",
    re.IGNORECASE,
)
_COLOUR_AFTER = re.compile(
    r"\s*[(\[]?(?:for |as |spice and )?(?:colou?r|краситель\s*\))", re.IGNORECASE
)

# The stem, start offset and end offset of a word.
_Word = tuple[str, int, int]


def find_name_mentions(text: str) -> list[AdditiveMention]:
    """Return the additive names in `text`, in order. The longest name at a position wins."""
    name_index = load_name_index()
    root = name_index.phrase_root
    words = name_index.find_words(text)
    mentions: list[AdditiveMention] = []
    # The trie node before the last word of the latest name: "yellow" after "yellow 5".
    shared_prefix = root
    covered_end = 0
    for word_index, (stem, start, end) in enumerate(words):
        if start < covered_end:
            continue
        if stem in root.children and (name := _match_longest_name(text, words, word_index, root)):
            code, last_index, shared_prefix = name
            last_stem, _, covered_end = words[last_index]
            if word_index > 0 and last_index > word_index:
                _add_coordinated_name(text, words, word_index, last_stem, mentions)
            mentions.append(AdditiveMention(code, start, covered_end))
        elif (
            # The shared first words are omitted: "yellow 5 & 6", "цитраты натрия и калия".
            shared_prefix is not root
            and (node := shared_prefix.children.get(stem))
            and node.code
            and _LIST_GAP.fullmatch(text, covered_end, start)
        ):
            mentions.append(AdditiveMention(node.code, start, end))
            covered_end = end
    return mentions


def _match_longest_name(
    text: str, words: list[_Word], first_index: int, node: PhraseNode
) -> tuple[str, int, PhraseNode] | None:
    """Return the code, last word index and parent node of the longest name at `first_index`."""
    longest_name = None
    previous_end = 0
    for word_index in range(first_index, len(words)):
        stem, start, end = words[word_index]
        child = node.children.get(stem)
        if child is None or (previous_end and not _is_word_gap(text, previous_end, start)):
            break
        if child.code and (not child.requires_colour_context or _is_colour(text, start, end)):
            longest_name = (child.code, word_index, node)
        node, previous_end = child, end
    return longest_name


def _add_coordinated_name(
    text: str, words: list[_Word], first_index: int, last_stem: str, mentions: list[AdditiveMention]
) -> None:
    """Add a preceding name that omits the shared `last_stem`: "sodium and potassium citrates"."""
    stem, start, end = words[first_index - 1]
    if stem in _CONJUNCTION_STEMS and first_index > 1:
        stem, start, end = words[first_index - 2]
    if not _CONJUNCTION_GAP.fullmatch(text, end, words[first_index][1]):
        return
    first_node = load_name_index().phrase_root.children.get(stem)
    node = first_node.children.get(last_stem) if first_node else None
    if node is None or node.code is None:
        return
    if mentions and mentions[-1].start == start:
        # "cellulose and guar gums" names cellulose gum, not cellulose.
        mentions.pop()
    if not mentions or mentions[-1].end <= start:
        mentions.append(AdditiveMention(node.code, start, end))


def _is_word_gap(text: str, start: int, end: int) -> bool:
    gap = _WORD_GAP.match(text, start)
    return gap is not None and gap.end() == end


def _is_colour(text: str, start: int, end: int) -> bool:
    return bool(
        _COLOUR_AFTER.match(text, end)
        or _COLOUR_BEFORE.search(text, max(0, start - _COLOUR_CONTEXT_LENGTH), start)
    )
