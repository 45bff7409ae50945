"""Loads the terms in this package's TOML files and matches tokens against their words."""

import re
import tomllib
from collections import defaultdict
from collections.abc import Iterable, Iterator
from enum import IntEnum, StrEnum
from functools import cache
from importlib.resources import files
from typing import NamedTuple

from tillfinch.categories import Category

_NOUN_ENDINGS = ("а", "я", "ы", "и", "е", "о", "ь", "й", "у", "ов", "ей", "ом", "ами", "")
_ADJECTIVE_ENDINGS = ("ый", "ий", "ой", "ая", "яя", "ое", "ее", "ые", "ие", "ых", "их", "ого")
_ENGLISH_ENDINGS = ("s", "es", "")
_ADJECTIVE = re.compile(r"(.{3,})(?:ый|ий|ой|ая|ое|ые)")
_NOUN = re.compile(r"(.{3,})[аяыиеоьй]")
_VOWEL_OR_REPEATED_LETTER = re.compile(r"(?<=.)[aeiou]|(.)(?=\1)")
_MIN_TRUNCATED_LENGTH = 3
_MIN_DERIVED_STEM_LENGTH = 4
_MIN_ENGLISH_PARTIAL_LENGTH = 5
_MAX_FUNCTION_WORD_LENGTH = 2
_ABBREVIATION_MARK = "."


class Role(StrEnum):
    """How strongly a term indicates its category. The values are the keys of the TOML files."""

    DECISIVE = "decisive"
    PRODUCTS = "products"
    AMBIGUOUS = "ambiguous"
    BRANDS = "brands"
    HINTS = "hints"


class WordMatch(IntEnum):
    """How a token relates to a vocabulary word, closest first."""

    EXACT = 0
    INFLECTED = 1
    TRUNCATED = 2
    DERIVED = 3


class Term(NamedTuple):
    words: tuple[str, ...]
    category: Category
    role: Role

    @property
    def requires_adjacency(self) -> bool:
        """Whether the words must be consecutive, because they are too common to match apart."""
        return self.role is Role.BRANDS or any(
            word.isascii() or word == "для" or len(word) <= _MAX_FUNCTION_WORD_LENGTH
            for word in self.words
        )


class Vocabulary:
    def __init__(self, terms: Iterable[Term]) -> None:
        self.terms_by_word: dict[str, list[Term]] = defaultdict(list)
        self.phrases_by_first_word: dict[str, list[Term]] = defaultdict(list)
        self._matches_by_token: dict[str, dict[str, WordMatch]] = defaultdict(dict)
        self._words_by_stem: dict[str, list[str]] = defaultdict(list)
        words: set[str] = set()
        for term in terms:
            index = self.terms_by_word if len(term.words) == 1 else self.phrases_by_first_word
            index[term.words[0]].append(term)
            words.update(term.words)
        for word in sorted(words):
            self._add_word(word)
        self._matches_by_token["д"]["для"] = WordMatch.EXACT

    def match_words(self, token: str) -> dict[str, WordMatch]:
        """Return the vocabulary words that `token` may stand for."""
        matches: dict[str, WordMatch] = {}
        for length in range(len(token) - 1, _MIN_DERIVED_STEM_LENGTH - 1, -1):
            if derived_from := self._words_by_stem.get(token[:length]):
                matches = dict.fromkeys(derived_from, WordMatch.DERIVED)
                break
        return matches | self._matches_by_token.get(token, {})

    def _add_word(self, word: str) -> None:
        if word.endswith(_ABBREVIATION_MARK) or len(word) <= _MAX_FUNCTION_WORD_LENGTH:
            self._matches_by_token[word.removesuffix(_ABBREVIATION_MARK)][word] = WordMatch.EXACT
            return
        stem, endings = _split_inflection(word)
        min_length = _MIN_ENGLISH_PARTIAL_LENGTH if word.isascii() else _MIN_TRUNCATED_LENGTH
        for length in range(min_length, len(word)):
            self._matches_by_token[word[:length]][word] = WordMatch.TRUNCATED
        if word.isascii() and len(contraction := _contract_word(word)) >= _MIN_TRUNCATED_LENGTH:
            self._matches_by_token[contraction][word] = WordMatch.TRUNCATED
        for ending in endings:
            self._matches_by_token[stem + ending][word] = WordMatch.INFLECTED
        self._matches_by_token[word][word] = WordMatch.EXACT
        if len(stem) >= min_length:
            self._words_by_stem[stem].append(word)


@cache
def load_vocabulary() -> Vocabulary:
    return Vocabulary(read_terms())


def read_terms() -> Iterator[Term]:
    """Yield the terms of every category's file, such as `dairy_eggs.toml`."""
    for category in Category:
        if category is Category.UNCATEGORISED:
            continue
        source = (files(__package__) / f"{category}.toml").read_text(encoding="utf-8")
        for role, term_list in tomllib.loads(source).items():
            for term in term_list.split(","):
                yield Term(tuple(term.split()), category, Role(role))


def _split_inflection(word: str) -> tuple[str, tuple[str, ...]]:
    """Return the stem of `word` and the endings that its inflected forms take."""
    if word.isascii():
        return (word[:-1], ("y", "ies")) if word.endswith("y") else (word, _ENGLISH_ENDINGS)
    if adjective := _ADJECTIVE.fullmatch(word):
        return adjective[1], _ADJECTIVE_ENDINGS
    noun = _NOUN.fullmatch(word)
    return noun[1] if noun else word, _NOUN_ENDINGS


def _contract_word(word: str) -> str:
    """Return an English `word` as tills shorten it: `btr` for butter."""
    return _VOWEL_OR_REPEATED_LETTER.sub("", word)
