"""Products as lists show them, each list in one statement."""

from collections.abc import Collection, Sequence

from sqlalchemy import any_, bindparam, select

from tillfinch.database import AnyRow, fetch_rows
from tillfinch.prices.summary import PRICE_TOTALS, compute_average, get_window_parameters
from tillfinch.products.models import Product, ProductStatus, compute_rating_average
from tillfinch.products.schemas import ProductSummary
from tillfinch.quality.schemas import Verdict
from tillfinch.quality.service import build_verdict, select_findings

FINDINGS = select_findings(Product.id)
SUMMARY_COLUMNS = (
    *(Product.id, Product.name, Product.brand, Product.category),
    *(Product.thumbnail_url, Product.image_url, Product.rating_sum, Product.rating_count),
    FINDINGS,
)
SELECT_SUMMARIES = select(*SUMMARY_COLUMNS, PRICE_TOTALS)

_SELECT_BY_GTINS = SELECT_SUMMARIES.where(Product.id == any_(bindparam("gtins")))
_SELECT_ACTIVE_BY_GTINS = _SELECT_BY_GTINS.where(Product.status == ProductStatus.ACTIVE)


def build_summary(row: AnyRow, verdict: Verdict, average_minor: int | None) -> ProductSummary:
    """`row` has `SUMMARY_COLUMNS`."""
    return ProductSummary(
        id=row.id,
        name=row.name,
        brand=row.brand,
        category=row.category,
        thumbnail_url=row.thumbnail_url or row.image_url,
        rating_avg=compute_rating_average(row.rating_sum, row.rating_count),
        rating_count=row.rating_count,
        avg_price=average_minor,
        quality_score=verdict.quality_score,
        blacklisted=bool(verdict.blacklist),
        blacklist_reason=verdict.blacklist_reason,
    )


def build_listed_summary(row: AnyRow) -> ProductSummary:
    """`row` has the columns of `SELECT_SUMMARIES`."""
    return build_summary(row, build_verdict(row.findings), compute_average(row.price_totals))


def get_summaries_without_prices(gtins: Collection[str]) -> dict[str, ProductSummary]:
    """Return the products of `gtins` in any status."""
    rows = fetch_rows(_SELECT_BY_GTINS, {"gtins": list(gtins), **get_window_parameters(None)})
    return {row.id: build_listed_summary(row) for row in rows}


def list_active_summaries(gtins: Sequence[str], region: str | None) -> list[ProductSummary]:
    """Return the active products among `gtins`, in the same order."""
    if not gtins:
        return []
    parameters = {"gtins": list(gtins), **get_window_parameters(region)}
    rows = fetch_rows(_SELECT_ACTIVE_BY_GTINS, parameters).all()
    return sorted(map(build_listed_summary, rows), key=lambda summary: gtins.index(summary.id))
