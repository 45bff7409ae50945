"""A parsed query and its translation into tsquery conditions."""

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

# GIN collects every document of a prefix before it applies any other condition.
MAX_PREFIX_SCAN_DOCUMENT_COUNT = 30_000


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

    @property
    def has_long_prefix(self) -> bool:
        return len(self.prefix) > MAX_INDEXED_PREFIX_LENGTH

    def replace_word(self, word: str, spellings: tuple[str, ...]) -> Self:
        """Return the query with whole-word `spellings` in place of `word`."""
        if word == self.prefix:
            return replace(self, word_groups=(*self.word_groups, spellings), prefix="")
        groups = tuple(spellings if group == (word,) else group for group in self.word_groups)
        return replace(self, word_groups=groups)

    def build_conditions(self, prefix_document_count: int = 0) -> Conditions:
        """`prefix_document_count` selects the faster of two equivalent forms of a long prefix."""
        indexed = [" | ".join(map(format_word_token, group)) for group in self.word_groups]
        if self.category:
            indexed.append(format_category_token(self.category))
        if not self.prefix:
            return Conditions(indexed)
        short_prefix = format_prefix_token(self.prefix)
        if not self.has_long_prefix:
            return Conditions([*indexed, short_prefix])
        full_prefix = f"{format_word_token(self.prefix)}:*"
        # The short prefix would select nothing if another word of the query starts with it.
        is_selective = short_prefix not in map(format_prefix_token, self.list_whole_words())
        if prefix_document_count > MAX_PREFIX_SCAN_DOCUMENT_COUNT and is_selective:
            return Conditions([*indexed, short_prefix], filtered=[full_prefix])
        return Conditions([*indexed, full_prefix])

    def build_boosts(self) -> Boosts:
        keywords = [
            f"{format_word_token(word)}:{KEYWORD_WEIGHT}" for word in self.list_whole_words()
        ]
        if not self.prefix:
            return Boosts(whole_word="", keyword=" | ".join(keywords))
        last_word = format_word_token(self.prefix)
        keywords.append(f"{last_word}:*{KEYWORD_WEIGHT}")
        return Boosts(whole_word=last_word, keyword=" | ".join(keywords))

    def list_whole_words(self) -> list[str]:
        return [word for group in self.word_groups for word in group]
