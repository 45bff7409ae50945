"""The search index over additive names: an automaton of word forms and a trie of phrases."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import cache
from itertools import permutations

import ahocorasick  # type: ignore[import-not-found]

from tillfinch.additives.table import load_additives

# The endings that names in the table have, longest first so that `_get_stem` removes a whole one.
_DICTIONARY_ENDINGS = (
    *("ого", "ая", "ой", "ый", "ий", "ое", "ые", "ие", "ых", "ов", "ия"),
    *("а", "я", "ы", "и", "е", "о", "ь", ""),
)
# Never removed from a name, because they also end nominatives such as "аспартам" and "лизоцим".
_OBLIQUE_ENDINGS = (
    *("его", "ому", "ыми", "ими", "ами", "ями", "ием", "ую", "их", "ым", "им", "ом", "ем"),
    *("ей", "ам", "ах", "ию", "ью", "у", "ю"),
)
# Marks a synonym that is an ordinary food, unless the text calls it a colour.
_COLOUR_CONTEXT_SUFFIX = " (colour)"
_MIN_STEM_LENGTH = 3
_MAX_PERMUTED_WORD_COUNT = 3
_US_SPELLINGS = {"sulph": "sulf", "colour": "color", "aluminium": "aluminum", "ised": "ized"}
_LOOK_ALIKE_LETTERS = str.maketrans("аеёкорсух", "aeekopcyx")
_CYRILLIC_LETTER = re.compile("[а-я]")
_WORD = re.compile(r"\w+")

# Windows-1251 has one byte for each English and Russian letter. Translating those bytes keeps
# offsets and is several times faster than `str.translate`.
_FOLDED_BYTES = "".join(
    character.lower().translate(_LOOK_ALIKE_LETTERS)
    if character.isalnum() or character == "%"
    else " "
    for character in bytes(range(256)).decode("cp1251", errors="replace")
).encode("cp1251")


@dataclass(slots=True)
class PhraseNode:
    """A trie node. `code` is set where the stems from the root form a complete name."""

    code: str | None = None
    requires_colour_context: bool = False
    children: dict[str, "PhraseNode"] = field(default_factory=dict)


@dataclass(frozen=True, slots=True)
class NameIndex:
    word_automaton: ahocorasick.Automaton
    phrase_root: PhraseNode

    def find_words(self, text: str) -> list[tuple[str, int, int]]:
        """Return `(stem, start, end)` for each word of `text` that occurs in an additive name."""
        return [
            (stem, last_index - length - 1, last_index - 1)
            for last_index, (stem, length) in self.word_automaton.iter(_fold_text(text))
        ]


@cache
def load_name_index() -> NameIndex:
    word_automaton = ahocorasick.Automaton()
    phrase_root = PhraseNode()
    words: set[str] = set()
    for additive in load_additives().values():
        for name in (additive.name, additive.name_ru, *additive.synonyms):
            for phrase in _generate_phrases(name.removesuffix(_COLOUR_CONTEXT_SUFFIX)):
                words.update(phrase)
                node = _add_phrase(phrase_root, phrase, additive.code)
                node.requires_colour_context = name.endswith(_COLOUR_CONTEXT_SUFFIX)
    for stem in sorted({_get_stem(word) for word in words}):
        for form in _generate_forms(stem):
            word_automaton.add_word(_fold_text(form), (stem, len(form)))
    word_automaton.make_automaton()
    return NameIndex(word_automaton, phrase_root)


def _fold_text(text: str) -> str:
    """Fold case and look-alike letters, blank out punctuation, and pad each end with a space."""
    return f" {text} ".encode("cp1251", errors="replace").translate(_FOLDED_BYTES).decode("latin-1")


def _generate_phrases(name: str) -> Iterator[tuple[str, ...]]:
    """Yield the words of `name` in each spelling (English) or word order (Russian)."""
    name = name.lower().replace("ё", "е")
    words = tuple(_WORD.findall(name))
    if _CYRILLIC_LETTER.search(name) and len(words) <= _MAX_PERMUTED_WORD_COUNT:
        yield from permutations(words)
        return
    yield words
    for british, american in _US_SPELLINGS.items():
        name = name.replace(british, american)
    yield tuple(_WORD.findall(name))


def _add_phrase(root: PhraseNode, phrase: tuple[str, ...], code: str) -> PhraseNode:
    node = root
    for word in phrase:
        node = node.children.setdefault(_get_stem(word), PhraseNode())
    if node.code not in (None, code):
        raise ValueError(f"The name {' '.join(phrase)!r} belongs to both {node.code} and {code}")
    node.code = code
    return node


def _get_endings(word: str) -> tuple[str, ...]:
    if len(word) < _MIN_STEM_LENGTH or not word.isalpha():
        return ("",)
    return _DICTIONARY_ENDINGS if _CYRILLIC_LETTER.search(word) else ("s", "")


def _get_stem(word: str) -> str:
    stems = (word.removesuffix(ending) for ending in _get_endings(word) if word.endswith(ending))
    return next((stem for stem in stems if len(stem) >= _MIN_STEM_LENGTH), word)


def _generate_forms(stem: str) -> list[str]:
    endings = _get_endings(stem)
    if endings is _DICTIONARY_ENDINGS:
        endings += _OBLIQUE_ENDINGS
    return [stem + ending for ending in endings]
