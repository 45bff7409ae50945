"""A parsed query and its translation into tsquery literals."""

from dataclasses import dataclass, replace
from typing import Self

from tillfinch.categories import Category
from tillfinch.search.matching import Boosts, Conditions
from tillfinch.search.tokens import (
    KEYWORD_WEIGHT,
    MAX_INDEXED_PREFIX_LENGTH,
    format_category_token,
    format_prefix_token,
    format_word_token,
)
from tillfinch.search.words import split_words


def format_any_word(words: tuple[str, ...]) -> str:
    return " | ".join(map(format_word_token, words))


def format_prefix_match(prefix: str) -> str:
    if len(prefix) <= MAX_INDEXED_PREFIX_LENGTH:
        return format_prefix_token(prefix)
    return f"{format_word_token(prefix)}:*"


@dataclass(frozen=True)
class TextQuery:
    # A document needs one spelling from each group.
    word_groups: tuple[tuple[str, ...], ...]
    # The last word typed, which may be incomplete. Empty if there is none.
    prefix: str
    category: Category | None

    @classmethod
    def parse(cls, query_text: str, category: Category | None) -> Self:
        *words, prefix = split_words(query_text) or [""]
        return cls(tuple((word,) for word in dict.fromkeys(words)), prefix, category)

    def list_whole_words(self) -> list[str]:
        return [word for group in self.word_groups for word in group]

    def replace_word(self, word: str, spellings: tuple[str, ...]) -> Self:
        """Return the query with whole-word `spellings` in place of `word`."""
        if word == self.prefix:
            return replace(self, word_groups=(*self.word_groups, spellings), prefix="")
        groups = tuple(spellings if group == (word,) else group for group in self.word_groups)
        return replace(self, word_groups=groups)

    def build_conditions(self) -> Conditions:
        required = list(map(format_any_word, self.word_groups))
        if self.prefix:
            required.append(format_prefix_match(self.prefix))
        if self.category:
            required.append(format_category_token(self.category))
        return Conditions(required)

    def build_boosts(self) -> Boosts:
        words = self.list_whole_words()
        keywords = [f"{format_word_token(word)}:{KEYWORD_WEIGHT}" for word in words]
        if not self.prefix:
            return Boosts(whole_word="", keyword=" | ".join(keywords))
        last_word = format_word_token(self.prefix)
        keywords.append(f"{last_word}:*{KEYWORD_WEIGHT}")
        return Boosts(whole_word=last_word, keyword=" | ".join(keywords))
