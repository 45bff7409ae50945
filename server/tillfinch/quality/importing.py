"""Imports agency scores and watchdog lists in one transaction."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import IO

from sqlalchemy import select, tuple_
from sqlalchemy.dialects.postgresql import insert

from tillfinch.database import db
from tillfinch.events.publishing import publish_catalogue_change
from tillfinch.quality.models import Finding, FindingKind
from tillfinch.quality.rows import COLUMNS, FindingValues, parse_findings
from tillfinch.quality.signals import products_blacklisted
from tillfinch.tabular.dates import DateOrder
from tillfinch.tabular.errors import RowError
from tillfinch.tabular.reader import read_rows

BATCH_SIZE = 5000


@dataclass
class ImportSummary:
    score_count: int = 0
    blacklisting_count: int = 0
    delisting_count: int = 0
    rejected_row_count: int = 0

    def count_finding(self, values: FindingValues) -> None:
        if values["kind"] is FindingKind.SCORE:
            self.score_count += 1
        elif values["is_delisted"]:
            self.delisting_count += 1
        else:
            self.blacklisting_count += 1


def _get_blacklisted_gtins() -> set[str]:
    return set(
        db.session.scalars(
            select(Finding.gtin).where(
                Finding.kind == FindingKind.BLACKLISTING, ~Finding.is_delisted
            )
        )
    )


def _save_findings(findings: list[FindingValues]) -> None:
    """Keep the newest finding of each agency. On the same day, a delisting outranks a listing."""
    statement = insert(Finding)
    excluded = statement.excluded
    replaced_columns = ("agency", "score", "text", "published_on", "url", "is_delisted")
    db.session.connection().execute(
        statement.on_conflict_do_update(
            index_elements=[Finding.gtin, Finding.kind, Finding.agency_key],
            set_={name: excluded[name] for name in replaced_columns},
            where=tuple_(excluded.published_on, excluded.is_delisted)
            >= tuple_(Finding.published_on, Finding.is_delisted),
        ),
        findings,
    )


def import_findings(
    stream: IO[bytes],
    *,
    report_bad_row: Callable[[int, str], None],
    date_order: DateOrder | None = None,
    is_dry_run: bool = False,
) -> ImportSummary:
    """Save the valid rows of `stream`. Raises `TabularFileError` if the file is unreadable."""
    summary = ImportSummary()
    previous_gtins = _get_blacklisted_gtins()
    batch: list[FindingValues] = []
    for row in read_rows(stream, COLUMNS):
        try:
            findings = parse_findings(row, date_order)
        except RowError as error:
            summary.rejected_row_count += 1
            report_bad_row(row.line_number, str(error))
            continue
        for values in findings:
            summary.count_finding(values)
        batch += findings
        if len(batch) >= BATCH_SIZE:
            _save_findings(batch)
            batch.clear()
    if batch:
        _save_findings(batch)

    if is_dry_run:
        db.session.rollback()
    else:
        products_blacklisted.send(_get_blacklisted_gtins() - previous_gtins)
        publish_catalogue_change()
        db.session.commit()
    return summary
