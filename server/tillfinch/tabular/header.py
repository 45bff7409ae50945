"""Detection of a table's header row and separator."""

import csv
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from tillfinch.tabular.errors import TabularFileError
from tillfinch.tabular.lines import ENCODING_ERROR, has_undecodable_text

SEPARATORS = ("\t", ",", ";", "|")
MAX_HEADER_LINE_NUMBER = 50

_ZIP_SIGNATURE = "PK\x03\x04"


@dataclass(frozen=True)
class Column:
    """A column that the caller reads. Headers match in any case, spacing and punctuation."""

    name: str
    required: bool = False
    aliases: tuple[str, ...] = ()


@dataclass(frozen=True)
class Header:
    separator: str
    titles: list[str]
    column_indexes: dict[str, int]


def find_header(lines: Iterator[tuple[int, str]], columns: Sequence[Column]) -> Header:
    """Consume `lines` up to and including the first that names every required column."""
    required_names = [column.name for column in columns if column.required]
    closest_missing_names = required_names
    skipped_text = ""
    for line_number, line in islice(lines, MAX_HEADER_LINE_NUMBER):
        for separator in SEPARATORS:
            titles = _split_titles(line, separator)
            matches = _match_columns(titles, columns)
            missing_names = [name for name in required_names if name not in matches]
            if matches and not missing_names and not has_undecodable_text(line):
                return Header(separator, titles, _get_unique_indexes(matches, line_number))
            closest_missing_names = min(closest_missing_names, missing_names, key=len)
        skipped_text += line[:1000]
    raise TabularFileError(_describe_missing_header(skipped_text, closest_missing_names))


def _split_titles(line: str, separator: str) -> list[str]:
    try:
        return next(csv.reader([line], delimiter=separator, skipinitialspace=True), [])
    except csv.Error:
        return []


def _normalize_title(title: str) -> str:
    return re.sub(r"[\W_]", "", title).casefold()


def _match_columns(titles: list[str], columns: Sequence[Column]) -> dict[str, list[int]]:
    """Return the indexes of the titles that match each column. A name outranks its aliases."""
    normalized_titles = [_normalize_title(title) for title in titles]

    def find_indexes(*names: str) -> list[int]:
        normalized_names = set(map(_normalize_title, names))
        return [index for index, title in enumerate(normalized_titles) if title in normalized_names]

    return {
        column.name: indexes
        for column in columns
        if (indexes := find_indexes(column.name) or find_indexes(*column.aliases))
    }


def _get_unique_indexes(matches: dict[str, list[int]], line_number: int) -> dict[str, int]:
    for name, indexes in matches.items():
        if len(indexes) > 1:
            positions = " and ".join(str(index + 1) for index in indexes)
            raise TabularFileError(
                f"line {line_number}: columns {positions} both hold {name!r}; remove or rename one"
            )
    return {name: indexes[0] for name, indexes in matches.items()}


def _describe_missing_header(skipped_text: str, missing_names: list[str]) -> str:
    if not skipped_text.strip():
        return "the file is empty"
    if skipped_text.startswith(_ZIP_SIGNATURE):
        return "the file is a workbook or ZIP archive; save it as CSV in UTF-8"
    if has_undecodable_text(skipped_text):
        return ENCODING_ERROR
    return (
        f"the first {MAX_HEADER_LINE_NUMBER} lines hold no header row with the required columns "
        f"(missing: {', '.join(missing_names)}), separated by comma, semicolon, tab or '|'"
    )
