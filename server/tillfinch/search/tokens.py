"""The lexemes of a search document: its words, their short prefixes and its category."""

from functools import lru_cache
from itertools import takewhile

from tillfinch.categories import Category
from tillfinch.search.words import APOSTROPHES, is_cyrillic, split_chunk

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
    """Return the tsvector literal of a product. PostgreSQL removes the repeated lexemes."""
    name_words, name_tokens = _tokenize_text(name)
    brand_words, brand_tokens = _tokenize_text(brand)
    keywords = [*_find_head_word(name_words), *brand_words]
    keyword_tokens = "".join([f"{format_word_token(word)}:1{KEYWORD_WEIGHT} " for word in keywords])
    return name_tokens + brand_tokens + keyword_tokens + format_category_token(category)


def _tokenize_text(text: str) -> tuple[list[str], str]:
    words: list[str] = []
    tokens = ""
    for chunk_words, chunk_tokens in map(_tokenize_chunk, text.split()):
        words += chunk_words
        tokens += chunk_tokens
    return words, tokens


# Most words of an import have occurred before.
@lru_cache(maxsize=100_000)
def _tokenize_chunk(chunk: str) -> tuple[tuple[str, ...], str]:
    words = split_chunk(chunk)
    tokens = ""
    for word in words + _list_other_spellings(chunk):
        # A lexeme without a position would match every weight.
        tokens += f"{format_word_token(word)}:1 "
        for length in range(1, min(len(word), MAX_INDEXED_PREFIX_LENGTH) + 1):
            tokens += f"{format_prefix_token(word[:length])} "
    return tuple(words), tokens


def _list_other_spellings(chunk: str) -> list[str]:
    """`L'Oréal` is found by `oreal` too, and `Coca-Cola` by `cocacola`."""
    spellings = []
    if not APOSTROPHES.isdisjoint(chunk):
        spellings += split_chunk(chunk, split_at_apostrophes=True)
    if "-" in chunk:
        spellings += filter(str.isalpha, split_chunk(chunk.replace("-", "")))
    return [spelling for spelling in spellings if len(spelling) > 1]


def _find_head_word(name_words: list[str]) -> list[str]:
    """Return the noun that a name is built on, if any.

    It is the first Russian word (`Nivea мыло детское`), and in an English name the last word
    before the size (`Whole milk 1 l`).
    """
    for word in name_words:
        if is_cyrillic(word) and len(word) >= _MIN_HEAD_WORD_LENGTH:
            return [word]
    words_before_size = takewhile(str.isalpha, name_words)
    return [word for word in words_before_size if len(word) >= _MIN_HEAD_WORD_LENGTH][-1:]
