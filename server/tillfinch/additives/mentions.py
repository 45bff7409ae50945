from typing import NamedTuple


class AdditiveMention(NamedTuple):
    """An additive's code or name at `text[start:end]`. Offsets count Unicode code points."""

    code: str
    start: int
    end: int
