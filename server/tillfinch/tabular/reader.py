"""The streaming CSV reader that every importer uses."""

import csv
from collections import deque
from collections.abc import Callable, Iterator, Sequence
from typing import IO, NamedTuple, TypeVar

from tillfinch.tabular.errors import RowError
from tillfinch.tabular.header import Column, Header, find_header
from tillfinch.tabular.lines import (
    DEFAULT_ENCODING,
    ENCODING_ERROR,
    has_undecodable_text,
    read_lines,
)

# Fixed-width exports pad with NUL.
_PADDING = " \t\n\0\u00a0\u200b\u202f\u3000\ufeff"

ValueT = TypeVar("ValueT")


class Row(NamedTuple):
    """One data row. `cells` holds the stripped text of the requested columns that the file has.

    Every accessor raises `RowError` if the row itself is malformed, so one `except` clause
    covers both malformed rows and invalid cells.
    """

    line_number: int
    cells: dict[str, str]
    error: str | None = None

    def get_text(self, column_name: str) -> str:
        """Return the cell's text, which is empty if the file lacks the column."""
        if self.error:
            raise RowError(self.error)
        return self.cells.get(column_name, "")

    def parse_optional(self, column_name: str, parser: Callable[[str], ValueT]) -> ValueT | None:
        return self.parse_required(column_name, parser) if self.get_text(column_name) else None

    def parse_required(self, column_name: str, parser: Callable[[str], ValueT]) -> ValueT:
        text = self.get_text(column_name)
        if not text:
            raise RowError(f"{column_name} is empty")
        try:
            return parser(text)
        except ValueError as error:
            raise RowError(f"{column_name}: {error}") from error


def read_rows(
    stream: IO[bytes], columns: Sequence[Column], encoding: str = DEFAULT_ENCODING
) -> Iterator[Row]:
    """Yield the data rows of `stream`, skipping title rows, empty rows and repeated headers.

    Raises `TabularFileError` during iteration if the file as a whole cannot be read.
    """
    return parse_rows(read_lines(stream, encoding), columns)


def parse_rows(lines: Iterator[tuple[int, str]], columns: Sequence[Column]) -> Iterator[Row]:
    """Like `read_rows`, for numbered lines that are already decoded."""
    header = find_header(lines, columns)
    for line_number, values in _RecordSplitter(lines, header):
        if values is None:
            yield Row(line_number, {}, 'a quotation mark is unbalanced; write " in a cell as ""')
        elif values != header.titles and any(map(str.strip, values)):
            yield _build_row(line_number, values, header)


def _build_row(line_number: int, values: list[str], header: Header) -> Row:
    column_count = len(header.titles)
    if any(map(str.strip, values[column_count:])):
        return Row(
            line_number,
            {},
            f"the row has {len(values)} cells but the header has {column_count}; "
            f"quote cells that contain {header.separator!r}",
        )
    values += [""] * (column_count - len(values))
    cells = {name: values[index].strip(_PADDING) for name, index in header.column_indexes.items()}
    if has_undecodable_text("".join(cells.values())):
        return Row(line_number, {}, ENCODING_ERROR)
    return Row(line_number, cells)


class _RecordSplitter:
    """Splits lines into records, so that a stray quotation mark affects only its own line."""

    def __init__(self, lines: Iterator[tuple[int, str]], header: Header) -> None:
        self._lines = lines
        self._unread_lines: deque[tuple[int, str]] = deque()
        self._separator = header.separator
        self._column_count = len(header.titles)

    def __iter__(self) -> Iterator[tuple[int, list[str] | None]]:
        while numbered_line := self._read_line():
            line_number, line = numbered_line
            values = self._split_quoted(line) if '"' in line else None
            # Tab-separated database exports do not quote, so their quotation marks are text.
            if values is None and ('"' not in line or self._separator == "\t"):
                values = line.rstrip("\n").split(self._separator)
            yield line_number, values

    def _read_line(self) -> tuple[int, str] | None:
        return self._unread_lines.popleft() if self._unread_lines else next(self._lines, None)

    def _split_quoted(self, first_line: str) -> list[str] | None:
        """Return the record that starts at `first_line`, or None if its quoting is invalid."""
        continuation_lines: list[tuple[int, str]] = []

        def generate_lines() -> Iterator[str]:
            yield first_line
            while numbered_line := self._read_line():
                continuation_lines.append(numbered_line)
                yield numbered_line[1]

        reader = csv.reader(
            generate_lines(), delimiter=self._separator, skipinitialspace=True, strict=True
        )
        try:
            values: list[str] | None = next(reader)
        except csv.Error:
            values = None
        if continuation_lines and self._are_complete_rows(first_line, continuation_lines[0][1]):
            values = None
        if values is None:
            self._unread_lines.extendleft(reversed(continuation_lines))
        return values

    def _are_complete_rows(self, *lines: str) -> bool:
        """Return whether each line is a row by itself, and not part of a multi-line cell."""
        return self._separator == "\t" and all(
            line.count(self._separator) == self._column_count - 1 for line in lines
        )
