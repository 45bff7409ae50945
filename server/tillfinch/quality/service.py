"""Agencies' verdicts. A statement that selects GTINs reads their findings in the same query."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    bindparam,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from tillfinch.database import fetch_rows
from tillfinch.quality.models import Finding, FindingKind
from tillfinch.quality.schemas import BlacklistEntry, QualityRating, Verdict


def select_findings(gtin: SQLColumnExpression[str]) -> ColumnElement[Any]:
    """Return the column `findings`, which `build_verdict` takes."""
    newest_first: ColumnElement[Any] = aggregate_order_by(
        literal_column(Finding.__tablename__), Finding.published_on.desc(), Finding.agency_key
    )
    statement = select(func.json_agg(newest_first))
    return statement.where(Finding.gtin == gtin, ~Finding.is_delisted).label("findings")


_GTINS = func.unnest(bindparam("gtins", type_=ARRAY(Text))).column_valued("requested_gtin")
_SELECT_FINDINGS = select(_GTINS, select_findings(_GTINS))


def build_verdict(findings: list[dict[str, Any]] | None) -> Verdict:
    verdict = Verdict(blacklist=[], ratings=[])
    for finding in findings or []:
        if finding["kind"] == FindingKind.SCORE:
            verdict.ratings.append(QualityRating.model_validate(finding))
        else:
            verdict.blacklist.append(BlacklistEntry.model_validate(finding))
    return verdict


def get_verdicts(gtins: Collection[str]) -> dict[str, Verdict]:
    """Return a verdict for each of `gtins`, which is empty if no agency has looked at it."""
    rows = fetch_rows(_SELECT_FINDINGS, {"gtins": list(gtins)})
    return {gtin: build_verdict(findings) for gtin, findings in rows}


def get_verdict(gtin: str) -> Verdict:
    return get_verdicts([gtin])[gtin]
