"""Word frequencies and spelling corrections, from the `search_words` table."""

from collections.abc import Sequence
from string import ascii_lowercase

from sqlalchemy import text

from tillfinch.database import db
from tillfinch.search.words import is_cyrillic

_CYRILLIC_ALPHABET = "абвгдежзийклмнопрстуфхцчшщъыьэюя"
_LAST_CHARACTER = chr(0x10FFFF)
# A shorter prefix matches too many unrelated words to count as a correction.
_MIN_CORRECTED_PREFIX_LENGTH = 4
# A word one edit away is a likelier correction than a longer word that starts with an edit.
_WHOLE_WORD_BONUS = 10
_MAX_COUNTED_COMPLETIONS = 2_000

# The commonest prefixes have too many completions to add up, and need no exact count.
_COUNT_DOCUMENTS = text(f"""
    SELECT first_word, (
        SELECT coalesce(sum(document_count), 0) FROM (
            SELECT document_count FROM search_words
            WHERE word BETWEEN first_word AND last_word LIMIT {_MAX_COUNTED_COMPLETIONS}
        ) AS completions
    )
    FROM unnest(CAST(:first_words AS text[]), CAST(:last_words AS text[]))
        AS bounds(first_word, last_word)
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


def count_documents(words: Sequence[str], prefix: str) -> dict[str, int]:
    """Estimate the number of documents with each of `words`, and with `prefix` unless empty."""
    last_words = {word: word for word in words}
    if prefix:
        last_words[prefix] = prefix + _LAST_CHARACTER
    parameters = {"first_words": list(last_words), "last_words": list(last_words.values())}
    return dict(db.session.execute(_COUNT_DOCUMENTS, parameters).all())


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
    return dict(db.session.execute(_SELECT_CORRECTIONS, parameters).all())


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
