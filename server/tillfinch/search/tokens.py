"""The lexemes of a search document: its words, their short prefixes and its category."""

from functools import lru_cache
from itertools import takewhile

from tillfinch.categories import Category
from tillfinch.search.words import is_cyrillic, split_words, split_words_at_apostrophes

# A prefix this short has too many completions to merge at query time, so it is a lexeme itself.
MAX_INDEXED_PREFIX_LENGTH = 3
# The tsvector weight of the words that say what a product is or who makes it.
KEYWORD_WEIGHT = "A"

_MIN_HEAD_WORD_LENGTH = 3


def format_word_token(word: str) -> str:
    """Quote a word from `split_words`, which holds no quote or backslash, for tsvector input."""
    return f"'{word}'"


def format_prefix_token(word: str) -> str:
    return f"'*{word[:MAX_INDEXED_PREFIX_LENGTH]}'"


def format_category_token(category: Category) -> str:
    return f"'#{category}'"


def build_tokens(name: str, brand: str, category: Category) -> str:
    """Return the tsvector literal of a product."""
    name_words = split_words(name)
    brand_words = split_words(brand)
    words = {*name_words, *brand_words}
    words.update(word for word in split_words_at_apostrophes(f"{name} {brand}") if len(word) > 1)
    keywords = [*_find_head_word(name_words), *brand_words]
    return " ".join(
        [
            *map(_format_word_with_prefixes, words),
            *(f"{format_word_token(word)}:1{KEYWORD_WEIGHT}" for word in keywords),
            format_category_token(category),
        ]
    )


@lru_cache(maxsize=100_000)
def _format_word_with_prefixes(word: str) -> str:
    lengths = range(1, min(len(word), MAX_INDEXED_PREFIX_LENGTH) + 1)
    prefix_tokens = [format_prefix_token(word[:length]) for length in lengths]
    return " ".join([format_word_token(word), *prefix_tokens])


def _find_head_word(name_words: list[str]) -> list[str]:
    """Return the noun that a name is built on, if any.

    It opens a Russian name (`Молоко топлёное`) and precedes the size in an English one
    (`Whole milk 1 l`).
    """
    if name_words and is_cyrillic(name_words[0]):
        return name_words[:1]
    words_before_size = takewhile(str.isalpha, name_words)
    return [word for word in words_before_size if len(word) >= _MIN_HEAD_WORD_LENGTH][-1:]
