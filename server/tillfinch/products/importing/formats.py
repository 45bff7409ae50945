"""Recognises a catalogue file's format by its content."""

import gzip
import zlib
from collections.abc import Callable, Iterator
from io import BufferedReader
from itertools import chain, islice
from typing import IO, NamedTuple, cast

from tillfinch.products.importing import open_food_facts, plain_csv
from tillfinch.products.importing.fields import ProductFields
from tillfinch.tabular.errors import TabularFileError
from tillfinch.tabular.header import MAX_HEADER_LINE_NUMBER, find_header
from tillfinch.tabular.lines import read_lines
from tillfinch.tabular.reader import Row, parse_rows

_GZIP_SIGNATURE = b"\x1f\x8b"

FieldParser = Callable[[Row], ProductFields]


class CatalogueFile(NamedTuple):
    rows: Iterator[Row]
    gtin_column: str
    parse_fields: FieldParser


def open_catalogue(stream: BufferedReader, encoding: str) -> CatalogueFile:
    """Iterating over the result's `rows` raises `TabularFileError` for an unreadable file."""
    remaining_lines = _read_decompressed_lines(stream, encoding)
    first_lines = list(islice(remaining_lines, MAX_HEADER_LINE_NUMBER))
    lines = chain(first_lines, remaining_lines)
    if _is_json_lines(first_lines):
        rows = open_food_facts.parse_json_rows(lines)
    elif _has_open_food_facts_header(first_lines):
        rows = parse_rows(lines, open_food_facts.COLUMNS)
    else:
        return CatalogueFile(parse_rows(lines, plain_csv.COLUMNS), "gtin", plain_csv.parse_fields)
    return CatalogueFile(rows, "code", open_food_facts.parse_fields)


def _read_decompressed_lines(stream: BufferedReader, encoding: str) -> Iterator[tuple[int, str]]:
    is_compressed = stream.peek().startswith(_GZIP_SIGNATURE)
    content = cast(IO[bytes], gzip.GzipFile(fileobj=stream)) if is_compressed else stream
    try:
        yield from read_lines(content, encoding)
    except (EOFError, zlib.error, gzip.BadGzipFile) as error:
        raise TabularFileError(f"the gzip file is truncated or corrupt: {error}") from error


def _is_json_lines(first_lines: list[tuple[int, str]]) -> bool:
    """The first line or the majority decides, so that a damaged first record is only a bad row."""
    texts = [text for _, line in first_lines if (text := line.lstrip())]
    if not texts:
        return False
    if texts[0].startswith(("[\n", "[{", "{\n")):
        raise TabularFileError("the file is one JSON document; JSONL has one object on each line")
    object_count = sum(text.startswith("{") for text in texts)
    return texts[0].startswith("{") or object_count * 2 >= len(texts)


def _has_open_food_facts_header(first_lines: list[tuple[int, str]]) -> bool:
    try:
        find_header(iter(first_lines), open_food_facts.COLUMNS)
    except TabularFileError:
        return False
    return True
