"""The additive table, read from `additives.tsv`. docs/additives.md describes its columns."""

import csv
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from importlib.resources import files


@dataclass(frozen=True, slots=True)
class Additive:
    code: str
    name: str
    name_ru: str
    function: str
    hazard: int
    basis: tuple[str, ...]
    """The findings that determine `hazard`."""
    note: str
    synonyms: tuple[str, ...]


@cache
def load_additives() -> Mapping[str, Additive]:
    """Return every additive by code, in table order."""
    with (files(__package__) / "additives.tsv").open(encoding="utf-8") as table_file:
        rows = csv.DictReader(table_file, delimiter="\t", quoting=csv.QUOTE_NONE, restval="")
        return {row["code"]: _parse_row(row) for row in rows}


def get_additive(code: str) -> Additive | None:
    """Return the additive for a canonical `code` such as `E150d`, or None if it is not rated."""
    return load_additives().get(code)


def _parse_row(row: dict[str, str]) -> Additive:
    return Additive(
        code=row["code"],
        name=row["name"],
        name_ru=row["name_ru"],
        function=row["function"],
        hazard=int(row["hazard"]),
        basis=tuple(row["basis"].split()),
        note=row["note"],
        synonyms=tuple(row["synonyms"].split("; ")) if row["synonyms"] else (),
    )
