"""Assigns a spending category to a receipt line. docs/item-categories.md describes the method."""

import re
from collections import defaultdict
from collections.abc import Iterator
from itertools import product
from typing import NamedTuple

from tillfinch.categories import Category
from tillfinch.receipts.item_vocabulary.vocabulary import (
    Role,
    Term,
    Vocabulary,
    WordMatch,
    load_vocabulary,
)

_ROLE_WEIGHTS = {
    Role.DECISIVE: 30.0,
    Role.PRODUCTS: 10.0,
    Role.AMBIGUOUS: 6.0,
    Role.BRANDS: 4.5,
    Role.HINTS: 1.5,
}
_NOUN_ROLES = (Role.PRODUCTS, Role.AMBIGUOUS)
# Nouns after the head noun usually name a flavour or a filling: "чипсы сметана лук".
_MODIFIER_FACTOR = 0.25
_TRUNCATION_FACTOR = 0.7
_PHRASE_FACTOR = 1.2
# A truncation that fits many words weighs less than this.
_MIN_HEAD_WEIGHT = 3.0
_MAX_PHRASE_SPAN = 4
_MAX_TOKEN_COUNT = 30

# Some tills print a shortened brand in capitals before the product: "ЗОЛ.КОЛ.Батон".
_BRAND_ABBREVIATION = re.compile(r"\b(?:[А-ЯЁ]{1,8}[. ]){0,3}[А-ЯЁ]{1,8}\.(?=[А-ЯЁ][а-яё])")
_CASE_BOUNDARY = re.compile(r"(?<=[а-яё]{2})(?=[А-ЯЁ])")
_TOKEN = re.compile(r"[a-zа-я]+")
_CYRILLIC_LETTER = re.compile("[а-я]")
_LATIN_LETTER = re.compile("[a-z]")
_LATIN_LOOK_ALIKES = "abcehkmoptxy"
_CYRILLIC_LOOK_ALIKES = "авсенкмортху"
_TO_CYRILLIC = str.maketrans(_LATIN_LOOK_ALIKES, _CYRILLIC_LOOK_ALIKES)
_TO_LATIN = str.maketrans(_CYRILLIC_LOOK_ALIKES, _LATIN_LOOK_ALIKES)
# A noun after one of these words names an ingredient or a purpose, not the product.
_RUSSIAN_COMPLEMENT_WORDS = {"со", "для", "д", "вкус", "вкусом", "вк"}
_ENGLISH_COMPLEMENT_WORDS = {"with", "in", "for"}


class _Evidence(NamedTuple):
    token_index: int
    role: Role
    category: Category
    weight: float


def categorize_item(name: str) -> Category:
    """Return the category of the receipt line `name`, or `UNCATEGORISED` if it is unknown."""
    tokens = _split_tokens(_BRAND_ABBREVIATION.sub(" ", name))
    evidence = list(_collect_evidence(tokens))
    if all(item.role in (Role.BRANDS, Role.HINTS) for item in evidence):
        # No product is named, so the abbreviation may have been the product: "КОЛБ.Юбилейная".
        tokens = _split_tokens(name)
        evidence = list(_collect_evidence(tokens))
    head_index = _find_head_index(tokens, evidence)
    scores: dict[Category, float] = defaultdict(float)
    for token_index, role, category, weight in sorted(evidence):
        is_modifier = role in _NOUN_ROLES and token_index != head_index
        scores[category] += weight * _MODIFIER_FACTOR if is_modifier else weight
    return max(scores, key=scores.__getitem__, default=Category.UNCATEGORISED)


def _split_tokens(name: str) -> list[str]:
    """Return the runs of letters, which drops article numbers, amounts and punctuation."""
    text = _CASE_BOUNDARY.sub(" ", name).lower().replace("ё", "е").replace("'", "")
    return _TOKEN.findall(text)[:_MAX_TOKEN_COUNT]


def _match_token(token: str, vocabulary: Vocabulary) -> dict[str, WordMatch]:
    """Match `token` as printed, or else with its look-alike letters in one alphabet."""
    cyrillic_token = token.translate(_TO_CYRILLIC)
    is_mixed = not token.isascii() and _LATIN_LETTER.search(token)
    spellings = (
        (cyrillic_token, token.translate(_TO_LATIN)) if is_mixed else (token, cyrillic_token)
    )
    return next(filter(None, map(vocabulary.match_words, spellings)), {})


def _collect_evidence(tokens: list[str]) -> Iterator[_Evidence]:
    """Yield the evidence of each phrase, then of each token that is in no phrase."""
    vocabulary = load_vocabulary()
    token_matches = [_match_token(token, vocabulary) for token in tokens]
    phrase_indexes: set[int] = set()
    for term, indexes in _find_phrases(token_matches, vocabulary):
        phrase_indexes.update(indexes)
        weight = _ROLE_WEIGHTS[term.role] * _PHRASE_FACTOR
        yield _Evidence(min(indexes), term.role, term.category, weight)
    for token_index, matches in enumerate(token_matches):
        if token_index not in phrase_indexes:
            yield from _weigh_token(token_index, matches, vocabulary)


def _find_phrases(
    token_matches: list[dict[str, WordMatch]], vocabulary: Vocabulary
) -> Iterator[tuple[Term, tuple[int, ...]]]:
    """Yield each phrase whose words stand near each other, in any order, with their indexes."""
    indexes_by_word: dict[str, list[int]] = defaultdict(list)
    for token_index, matches in enumerate(token_matches):
        for word in matches:
            indexes_by_word[word].append(token_index)
    for first_word in indexes_by_word:
        for term in vocabulary.phrases_by_first_word.get(first_word, ()):
            for indexes in product(*(indexes_by_word.get(word, ()) for word in term.words)):
                if _is_phrase_occurrence(term, indexes):
                    yield term, indexes
                    break


def _is_phrase_occurrence(term: Term, indexes: tuple[int, ...]) -> bool:
    if term.requires_adjacency:
        return indexes == tuple(range(indexes[0], indexes[0] + len(indexes)))
    return len(set(indexes)) == len(indexes) and max(indexes) - min(indexes) <= _MAX_PHRASE_SPAN


def _weigh_token(
    token_index: int, matches: dict[str, WordMatch], vocabulary: Vocabulary
) -> Iterator[_Evidence]:
    """Yield the evidence of the closest kind of match, divided among the terms that share it."""
    terms_by_match: dict[WordMatch, list[Term]] = defaultdict(list)
    for word, match in matches.items():
        if word in vocabulary.terms_by_word:
            terms_by_match[match].extend(vocabulary.terms_by_word[word])
    if not terms_by_match:
        return
    match = min(terms_by_match)
    terms = terms_by_match[match]
    for term in terms:
        role, weight = term.role, _ROLE_WEIGHTS[term.role]
        if match is WordMatch.DERIVED:
            role, weight = Role.HINTS, _ROLE_WEIGHTS[Role.HINTS]
        elif match is WordMatch.TRUNCATED:
            weight = min(weight, _ROLE_WEIGHTS[Role.PRODUCTS]) * _TRUNCATION_FACTOR
        yield _Evidence(token_index, role, term.category, weight / len(terms))


def _find_head_index(tokens: list[str], evidence: list[_Evidence]) -> int | None:
    """Return the index of the noun that names the product: first in Russian, last in English."""
    nouns = [item for item in evidence if item.role in _NOUN_ROLES]
    if any(len(token) > 2 and _CYRILLIC_LETTER.match(token) for token in tokens):
        return _find_russian_head_index(tokens, nouns)
    return _find_english_head_index(tokens, nouns)


def _find_russian_head_index(tokens: list[str], nouns: list[_Evidence]) -> int | None:
    complement_indexes = {
        index + 1 for index, token in enumerate(tokens) if token in _RUSSIAN_COMPLEMENT_WORDS
    }
    nouns = [noun for noun in nouns if noun.token_index not in complement_indexes]
    # A Latin word in a Russian line is usually a brand: "LUCKY FISH Сухарики".
    strong_nouns = [
        noun
        for noun in nouns
        if noun.weight >= _MIN_HEAD_WEIGHT and not tokens[noun.token_index].isascii()
    ]
    return min((noun.token_index for noun in strong_nouns or nouns), default=None)


def _find_english_head_index(tokens: list[str], nouns: list[_Evidence]) -> int | None:
    complement_index = next(
        (index for index, token in enumerate(tokens) if token in _ENGLISH_COMPLEMENT_WORDS),
        len(tokens),
    )
    head_candidates = [noun for noun in nouns if noun.token_index < complement_index] or nouns
    return max((noun.token_index for noun in head_candidates), default=None)
