"""Invented agencies' findings, loaded through the real importer."""

from pathlib import Path
from typing import NoReturn

from tillfinch.quality.importing import import_findings


def _raise_bad_row(line_number: int, reason: str) -> NoReturn:
    raise ValueError(f"quality.csv, line {line_number}: {reason}")


def load_quality() -> None:
    with Path(__file__).with_name("quality.csv").open("rb") as file:
        import_findings(file, report_bad_row=_raise_bad_row)
