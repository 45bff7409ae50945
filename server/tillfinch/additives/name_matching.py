"""Finds additives that an ingredient text gives by name."""

import re

from tillfinch.additives.mentions import AdditiveMention
from tillfinch.additives.name_index import PhraseNode, load_name_index

_WORD_GAP = re.compile(r"[\s\-‐‑–_*#№.'’&/]+|-?,\s?(?=ди|di|[0-9]-)", re.IGNORECASE)
_CONJUNCTIONS = {"and", "or", "и", "или"}
_COORDINATION_GAP = re.compile(r"\s*(?:[,&/]|,?\s(?:and|or|и|или)\s)[\s#]*", re.IGNORECASE)

_Word = tuple[str, int, int]


def find_name_mentions(text: str) -> list[AdditiveMention]:
    """Return the additive names in `text`, in order. The longest name at a position wins."""
    name_index = load_name_index()
    first_words = name_index.phrase_root.children
    words = name_index.find_words(text)
    mentions: list[AdditiveMention] = []
    # The trie node before the last word of the latest name: "yellow" after "yellow 5".
    shared_prefix = name_index.phrase_root
    covered_end = 0
    for word_index, (stem, start, end) in enumerate(words):
        if start < covered_end or stem in _CONJUNCTIONS:
            continue
        name = None
        if stem in first_words:
            name = _match_longest_name(text, words, word_index, name_index.phrase_root)
        if name:
            code, covered_end, shared_prefix = name
            mentions.append(AdditiveMention(code, start, covered_end))
        elif mentions and (node := shared_prefix.children.get(stem)) and node.code:
            # Coordinated names omit their shared words: "yellow 5 & 6", "цитраты натрия и калия".
            if _COORDINATION_GAP.fullmatch(text, covered_end, start):
                mentions.append(AdditiveMention(node.code, start, end))
                covered_end = end
    return mentions


def _match_longest_name(
    text: str, words: list[_Word], first_index: int, node: PhraseNode
) -> tuple[str, int, PhraseNode] | None:
    """Return the code, end offset and parent trie node of the longest name at `first_index`."""
    longest_name = None
    previous_end = None
    for word_index in range(first_index, len(words)):
        stem, start, end = words[word_index]
        child = node.children.get(stem)
        if child is None or (previous_end and not _WORD_GAP.fullmatch(text, previous_end, start)):
            break
        if child.code:
            longest_name = (child.code, end, node)
        node, previous_end = child, end
    return longest_name
