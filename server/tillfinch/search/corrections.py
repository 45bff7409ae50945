"""Decides whether a query holds a typo, and which words to search for instead."""

from tillfinch.search.lexicon import Frequencies, find_corrections
from tillfinch.search.queries import TextQuery

MIN_WORD_LENGTH = 3
MAX_WORD_LENGTH = 24
# The other words of a query choose among this many corrections.
MAX_CORRECTION_COUNT = 5
# Catalogues hold typos too. A word that has matches is a typo if a neighbour is this much commoner.
TYPO_FREQUENCY_RATIO = 100


def correct_query(
    query: TextQuery, frequencies: Frequencies, *, has_matches: bool
) -> tuple[TextQuery, Frequencies] | None:
    """Correct the query's rarest word, or return None if no correction is plausible."""
    words = query.list_whole_words()
    if has_matches and words:
        return None
    typed_counts = {word: frequencies.document_counts.get(word, 0) for word in words}
    typed_counts[query.prefix] = sum(frequencies.completions.values())
    candidates = [word for word in typed_counts if _is_correctable(word)]
    if not candidates:
        return None
    rarest_word = min(candidates, key=typed_counts.__getitem__)
    corrections = find_corrections(
        rarest_word,
        is_prefix=rarest_word == query.prefix,
        limit=MAX_CORRECTION_COUNT if words or query.category else 1,
    )
    min_count = typed_counts[rarest_word] * (TYPO_FREQUENCY_RATIO if has_matches else 1)
    # Another word of the query is no correction: it would make the misspelt word optional.
    spellings = tuple(
        word
        for word, count in corrections.items()
        if count >= min_count and word not in typed_counts
    )
    if not spellings:
        return None
    document_counts = frequencies.document_counts | corrections
    return (
        query.replace_word(rarest_word, spellings),
        frequencies._replace(document_counts=document_counts),
    )


def _is_correctable(word: str) -> bool:
    return word.isalpha() and MIN_WORD_LENGTH <= len(word) <= MAX_WORD_LENGTH
