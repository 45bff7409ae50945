class TabularFileError(ValueError):
    """The file as a whole cannot be read. The message names the cause."""


class RowError(ValueError):
    """One row or cell is invalid. The message names the cause; other rows are unaffected."""
