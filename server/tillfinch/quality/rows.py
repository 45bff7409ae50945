"""Turns the rows of an agency's CSV file into findings. docs/quality.md describes the columns."""

from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from tillfinch.database import get_utc_now
from tillfinch.quality.models import FindingKind
from tillfinch.schemas import is_web_url
from tillfinch.tabular.cells import parse_boolean, parse_decimal, parse_gtin
from tillfinch.tabular.dates import DateOrder, parse_date
from tillfinch.tabular.errors import RowError
from tillfinch.tabular.header import Column
from tillfinch.tabular.reader import Row

MAX_SCORE = Decimal(5)
MAX_AGENCY_LENGTH = 200
MAX_REASON_LENGTH = 2000

COLUMNS = (
    Column("gtin", required=True, aliases=("barcode", "ean", "штрихкод")),
    Column("agency", required=True, aliases=("организация",)),
    Column("date", required=True, aliases=("дата",)),
    Column("score", aliases=("оценка",)),
    Column("scale", aliases=("шкала",)),
    Column("reason", aliases=("finding", "причина")),
    Column("link", aliases=("url", "ссылка")),
    Column("blacklisted"),
    Column("delisted"),
)

FindingValues = dict[str, Any]


def _parse_link(text: str) -> str:
    if not is_web_url(text):
        raise ValueError(f"{text!r} is not an http or https address")
    return text


def _parse_publication_date(text: str, date_order: DateOrder | None) -> date:
    published_on = parse_date(text, date_order)
    # A future date would outrank every later correction.
    if published_on > get_utc_now().date() + timedelta(days=1):
        raise ValueError(f"{text!r} is in the future")
    return published_on


def _get_limited_text(row: Row, column_name: str, max_length: int) -> str:
    text = " ".join(row.get_text(column_name).split())
    if len(text) > max_length:
        raise RowError(f"{column_name} has {len(text)} characters; the limit is {max_length}")
    return text


def _parse_score(row: Row) -> Decimal | None:
    """Return the row's score converted to the 0-5 scale."""
    score = row.parse_optional("score", parse_decimal)
    if score is None:
        return None
    scale = row.parse_required("scale", parse_decimal) if "scale" in row.cells else MAX_SCORE
    if scale <= 0 or not 0 <= score <= scale:
        raise RowError(f"score {score} is outside the scale 0 to {scale}")
    return (score * MAX_SCORE / scale).quantize(Decimal("0.01"), ROUND_HALF_UP)


def _is_blacklist_row(row: Row) -> bool:
    """A file with neither a score nor a blacklisted column is a plain watchdog list."""
    is_watchdog_list = "score" not in row.cells and "blacklisted" not in row.cells
    return is_watchdog_list or bool(row.parse_optional("blacklisted", parse_boolean))


def parse_findings(row: Row, date_order: DateOrder | None) -> list[FindingValues]:
    """Return the row's score, its blacklist entry, or both. Raises `RowError`."""
    agency = _get_limited_text(row, "agency", MAX_AGENCY_LENGTH)
    if not agency:
        raise RowError("agency is empty")
    common_values = {
        "gtin": row.parse_required("gtin", parse_gtin),
        "agency": agency,
        "agency_key": agency.casefold(),
        "text": _get_limited_text(row, "reason", MAX_REASON_LENGTH),
        "published_on": row.parse_required(
            "date", lambda text: _parse_publication_date(text, date_order)
        ),
        "url": row.parse_optional("link", _parse_link),
        "score": None,
        "is_delisted": False,
    }
    findings: list[FindingValues] = []
    if (score := _parse_score(row)) is not None:
        findings.append(common_values | {"kind": FindingKind.SCORE, "score": score})
    if row.parse_optional("delisted", parse_boolean):
        findings.append(common_values | {"kind": FindingKind.BLACKLISTING, "is_delisted": True})
    elif _is_blacklist_row(row):
        if not common_values["text"]:
            raise RowError("reason is empty; a blacklist entry needs one")
        findings.append(common_values | {"kind": FindingKind.BLACKLISTING})
    if not findings:
        raise RowError("expected a score, or 'yes' in the blacklisted or delisted column")
    return findings
