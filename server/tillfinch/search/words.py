"""Splits product names and queries into normalised words.

This runs in Python, so that results do not depend on the database's locale.
"""

import re
import unicodedata
from functools import cache

MAX_WORD_LENGTH = 50

_LETTER_REPLACEMENTS = {"й": "й", "æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ı": "i"}
APOSTROPHES = frozenset("'’‘`´ʼ")
_PLAIN_WORD = re.compile("[a-z]+|[а-я]+")
_NUMBER_OR_WORD = re.compile(r"[0-9]+(?:[.,][0-9]+)?|[^\W_0-9]+(?:'[^\W_0-9]+)*")

_LATIN_LETTER = re.compile("[a-z]")
_CYRILLIC_LETTER = re.compile("[а-я]")
_LATIN_HOMOGLYPHS = "abcehkmoptxy"
_CYRILLIC_HOMOGLYPHS = "авсенкмортху"
_TO_CYRILLIC = str.maketrans(_LATIN_HOMOGLYPHS, _CYRILLIC_HOMOGLYPHS)
_TO_LATIN = str.maketrans(_CYRILLIC_HOMOGLYPHS, _LATIN_HOMOGLYPHS)
_SINGLE_SCRIPT_RUN = re.compile("[a-z]+|[^a-z]+")


def split_words(text: str) -> list[str]:
    """Return the words of `text` in order: `L'Oréal 0,5л` gives `loreal`, `0.5` and `л`."""
    return [word for chunk in text.split() for word in split_chunk(chunk)]


def split_chunk(chunk: str, *, split_at_apostrophes: bool = False) -> list[str]:
    """Split text that holds no whitespace."""
    if _PLAIN_WORD.fullmatch(lowercase_chunk := chunk.lower()):
        return [lowercase_chunk[:MAX_WORD_LENGTH]]
    folded_chunk = "".join(map(_fold_character, unicodedata.normalize("NFC", chunk)))
    return [
        word[:MAX_WORD_LENGTH]
        for match in _NUMBER_OR_WORD.findall(folded_chunk)
        for part in match.replace(",", ".")
        .replace("'", " " if split_at_apostrophes else "")
        .split()
        for word in _unify_script(part)
    ]


def is_cyrillic(word: str) -> bool:
    return "а" <= word[:1] <= "я"


@cache
def _fold_character(character: str) -> str:
    """Fold case and remove accents, so `Ё` becomes `е`. `й` is a letter of its own."""
    if character in APOSTROPHES:
        return "'"
    # Symbols such as ™ and № would decompose into letters.
    if unicodedata.category(character).startswith("S"):
        return " "
    if character.lower() in _LETTER_REPLACEMENTS:
        return _LETTER_REPLACEMENTS[character.lower()]
    return "".join(
        part
        for part in unicodedata.normalize("NFKD", character).casefold()
        if unicodedata.category(part) not in ("Mn", "Cf")
    )


def _unify_script(word: str) -> list[str]:
    """Repair a word that mixes Latin and Cyrillic look-alikes, or else split it by script."""
    latin_count = len(_LATIN_LETTER.findall(word))
    cyrillic_count = len(_CYRILLIC_LETTER.findall(word))
    if not (latin_count and cyrillic_count):
        return [word]
    attempts = [(_TO_CYRILLIC, _LATIN_LETTER), (_TO_LATIN, _CYRILLIC_LETTER)]
    for table, foreign_letter in attempts if cyrillic_count >= latin_count else attempts[::-1]:
        if not foreign_letter.search(unified_word := word.translate(table)):
            return [unified_word]
    return _SINGLE_SCRIPT_RUN.findall(word)
