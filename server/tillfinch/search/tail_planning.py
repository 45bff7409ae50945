"""Rewrites a query into the form that GIN answers fastest in the large tail tiers.

The matches are the same as for `TextQuery.build_conditions`.
"""

import math
from typing import NamedTuple

from tillfinch.search.lexicon import Frequencies
from tillfinch.search.matching import Conditions
from tillfinch.search.queries import TextQuery, format_any_word, format_prefix_match
from tillfinch.search.tokens import (
    MAX_INDEXED_PREFIX_LENGTH,
    format_category_token,
    format_word_token,
)

MIN_COMMON_DOCUMENT_COUNT = 5_000


class _Term(NamedTuple):
    document_count: float
    tsquery: str


def plan_tail_scans(query: TextQuery, frequencies: Frequencies) -> list[Conditions]:
    """Return disjoint conditions that together match `query`.

    GIN skips through a whole word's documents, but collects all of a prefix's before it applies
    any other condition. So a prefix's common completions get a scan of their own, as whole words.
    """
    terms = [
        _Term(_count_documents(group, frequencies), format_any_word(group))
        for group in query.word_groups
    ]
    if query.category:
        terms.append(_Term(math.inf, format_category_token(query.category)))
    if not query.prefix:
        return [Conditions(_sort_terms(terms))]
    if len(query.prefix) <= MAX_INDEXED_PREFIX_LENGTH:
        return [
            Conditions(_sort_terms([*terms, _Term(math.inf, format_prefix_match(query.prefix))]))
        ]

    completions = frequencies.completions
    common_words = tuple(
        word for word, count in completions.items() if count >= MIN_COMMON_DOCUMENT_COUNT
    )
    if not (common_words and frequencies.has_all_completions):
        prefix_term = _Term(sum(completions.values()), format_prefix_match(query.prefix))
        return [Conditions(_sort_terms([*terms, prefix_term]))]

    common_term = _Term(
        sum(map(completions.__getitem__, common_words)), format_any_word(common_words)
    )
    scans = [Conditions(_sort_terms([*terms, common_term]))]
    if rare_words := [word for word in completions if word not in common_words]:
        tsqueries = {_format_covering_match(word, common_words) for word in rare_words}
        rare_count = sum(map(completions.__getitem__, rare_words))
        rare_term = _Term(rare_count, " | ".join(sorted(tsqueries)))
        scans.append(Conditions(_sort_terms([*terms, rare_term]), excluded=common_term.tsquery))
    return scans


def _count_documents(words: tuple[str, ...], frequencies: Frequencies) -> float:
    """Numbers are not in the lexicon, and most are common sizes."""
    if words[0][0].isdigit():
        return math.inf
    return sum(frequencies.document_counts.get(word, 0) for word in words)


def _sort_terms(terms: list[_Term]) -> list[str]:
    """GIN takes its candidates from the first condition, so the rarest goes first."""
    return [term.tsquery for term in sorted(terms)]


def _format_covering_match(word: str, common_words: tuple[str, ...]) -> str:
    """Match `word` by its shortest prefix that no common word has, which many rare words share."""
    for length in range(MAX_INDEXED_PREFIX_LENGTH + 1, len(word) + 1):
        if not any(common_word.startswith(word[:length]) for common_word in common_words):
            return format_prefix_match(word[:length])
    return format_word_token(word)
