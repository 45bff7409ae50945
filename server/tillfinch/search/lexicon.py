"""Word frequencies and spelling corrections, from the `search_words` table."""

from string import ascii_lowercase
from typing import NamedTuple

from sqlalchemy import text

from tillfinch.database import fetch_rows
from tillfinch.search.tokens import MAX_INDEXED_PREFIX_LENGTH
from tillfinch.search.words import is_cyrillic

MAX_LONG_PREFIX_COMPLETIONS = 3_000
# A short prefix is not expanded. Its completions only show that it is no typo.
MAX_SHORT_PREFIX_COMPLETIONS = 20

_CYRILLIC_ALPHABET = "абвгдежзийклмнопрстуфхцчшщъыьэюя"
_LAST_CHARACTER = chr(0x10FFFF)
# A shorter prefix matches too many unrelated words to count as a correction.
_MIN_CORRECTED_PREFIX_LENGTH = 4
# A word one edit away is a likelier correction than a longer word that starts with an edit.
_WHOLE_WORD_BONUS = 10

_SELECT_FREQUENCIES = text("""
    SELECT word, document_count, false AS is_completion FROM search_words WHERE word = ANY(:words)
    UNION ALL (
        SELECT word, document_count, true FROM search_words
        WHERE word BETWEEN :prefix AND :prefix || :last_character
        ORDER BY word LIMIT :completion_limit
    )
""")

_SELECT_CORRECTIONS = text(f"""
    SELECT word, max(document_count) AS document_count
    FROM (
        SELECT word, document_count, {_WHOLE_WORD_BONUS} AS bonus FROM search_words
        WHERE word = ANY(string_to_array(:words, ' '))
        UNION ALL
        SELECT word, document_count, 1
        FROM unnest(string_to_array(:prefixes, ' ')) AS prefix, LATERAL (
            SELECT * FROM search_words WHERE word BETWEEN prefix AND prefix || :last_character
            ORDER BY document_count DESC, word LIMIT 1
        ) AS commonest_completion
    ) AS corrections
    WHERE NOT (word = :word OR :is_prefix AND starts_with(word, :word))
    GROUP BY word
    ORDER BY max(CAST(document_count AS bigint) * bonus) DESC, word
    LIMIT :limit
""")


class Frequencies(NamedTuple):
    """The estimated document counts of a query's whole words and of its prefix's completions."""

    document_counts: dict[str, int]
    completions: dict[str, int]
    has_all_completions: bool


def load_frequencies(words: list[str], prefix: str) -> Frequencies:
    is_long_prefix = len(prefix) > MAX_INDEXED_PREFIX_LENGTH
    limit = MAX_LONG_PREFIX_COMPLETIONS if is_long_prefix else MAX_SHORT_PREFIX_COMPLETIONS
    rows = fetch_rows(
        _SELECT_FREQUENCIES,
        {
            "words": words,
            "prefix": prefix,
            "last_character": _LAST_CHARACTER,
            "completion_limit": limit,
        },
    ).all()
    document_counts = {word: count for word, count, is_completion in rows if not is_completion}
    completions = {word: count for word, count, is_completion in rows if is_completion}
    return Frequencies(document_counts, completions, has_all_completions=len(completions) < limit)


def find_corrections(word: str, *, is_prefix: bool, limit: int) -> dict[str, int]:
    """Return the likeliest words one edit away from `word`, with their document counts."""
    edits = generate_edits(word)
    prefixes = [edit for edit in edits if is_prefix and len(edit) >= _MIN_CORRECTED_PREFIX_LENGTH]
    parameters = {
        "word": word,
        "is_prefix": is_prefix,
        "words": " ".join(edits),
        "prefixes": " ".join(prefixes),
        "last_character": _LAST_CHARACTER,
        "limit": limit,
    }
    return dict(fetch_rows(_SELECT_CORRECTIONS, parameters).all())


def generate_edits(word: str) -> list[str]:
    """Return the strings one deletion, transposition, substitution or insertion from `word`."""
    alphabet = _CYRILLIC_ALPHABET if is_cyrillic(word) else ascii_lowercase
    edits = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits.add(head + tail[1:])
        edits.add(head + tail[1:2] + tail[:1] + tail[2:])
        edits.update(head + letter + rest for letter in alphabet for rest in (tail, tail[1:]))
    return sorted(edits - {word})
