"""Line-by-line reading of text files in bounded memory."""

import io
import re
from collections.abc import Iterator
from typing import IO

from tillfinch.tabular.errors import TabularFileError

DEFAULT_ENCODING = "utf-8-sig"
MAX_LINE_LENGTH = 8_000_000
ENCODING_ERROR = "the text is not in the expected encoding; save the file as UTF-8"

# NUL, which PostgreSQL cannot store, and the surrogates that stand for undecodable bytes.
_UNDECODABLE_CHARACTER = re.compile("[\x00\udc80-\udcff]")


def read_lines(stream: IO[bytes], encoding: str = DEFAULT_ENCODING) -> Iterator[tuple[int, str]]:
    """Yield each line of `stream` with its 1-based number, and close `stream` at the end.

    Undecodable bytes spoil only their own line; `has_undecodable_text` detects them.
    """
    with io.TextIOWrapper(stream, encoding=encoding, errors="surrogateescape") as text_stream:
        line_number = 0
        try:
            while line := text_stream.readline(MAX_LINE_LENGTH):
                line_number += 1
                if len(line) == MAX_LINE_LENGTH:
                    raise TabularFileError(
                        f"line {line_number} exceeds {MAX_LINE_LENGTH:,} characters"
                    )
                yield line_number, line
        except UnicodeError as error:
            raise TabularFileError(f"the file is not {encoding} text: {error}") from error


def has_undecodable_text(text: str) -> bool:
    return _UNDECODABLE_CHARACTER.search(text) is not None
