"""Average prices and price history. They are computed on read, so they cannot go stale.

The upper-case columns belong in a statement that selects from `products`, and that is given
`get_window_parameters`.
"""

from collections.abc import Collection, Sequence
from typing import Any

from sqlalchemy import BigInteger, any_, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by, array

from tillfinch.database import fetch_rows
from tillfinch.money import divide_half_up
from tillfinch.prices.dates import get_window_start
from tillfinch.prices.models import IS_VISIBLE, PriceEntry
from tillfinch.prices.schemas import PricePoint
from tillfinch.products.models import Product

IS_COUNTED = (
    IS_VISIBLE
    & (PriceEntry.region_id == bindparam("region"))
    & (PriceEntry.observed_at >= bindparam("window_start"))
)
_TOTAL = cast(func.sum(PriceEntry.amount_minor), BigInteger)

PRICE_TOTALS = (
    select(array([_TOTAL, func.count()]))
    .where(PriceEntry.gtin == Product.id, IS_COUNTED)
    .label("price_totals")
)

_DAYS = (
    select(PriceEntry.observed_at, _TOTAL.label("total"), func.count().label("entry_count"))
    .where(PriceEntry.gtin == Product.id, IS_COUNTED)
    .group_by(PriceEntry.observed_at)
    .correlate(Product)
    .subquery()
)
DAILY_PRICE_TOTALS = select(
    func.json_agg(aggregate_order_by(func.json_build_array(*_DAYS.c), _DAYS.c.observed_at))
).label("daily_price_totals")

_SELECT_TOTALS = select(Product.id, PRICE_TOTALS).where(Product.id == any_(bindparam("gtins")))


def get_window_parameters(region: str | None) -> dict[str, Any]:
    """No price is counted without a `region`."""
    return {"region": region, "window_start": get_window_start()}


def compute_average(price_totals: Sequence[int]) -> int | None:
    total, entry_count = price_totals
    return divide_half_up(total, entry_count) if entry_count else None


def compute_average_and_history(
    daily_price_totals: Sequence[Any] | None,
) -> tuple[int | None, list[PricePoint]]:
    """Return the average of all days' prices, and the average of each day."""
    if daily_price_totals is None:
        return None, []
    _, totals, entry_counts = zip(*daily_price_totals, strict=True)
    history = [
        PricePoint(date=day, amount_minor=divide_half_up(total, entry_count))
        for day, total, entry_count in daily_price_totals
    ]
    return divide_half_up(sum(totals), sum(entry_counts)), history


def get_average_prices(gtins: Collection[str], region: str) -> dict[str, int]:
    """Return the average of each of `gtins` that has a price in `region`."""
    rows = fetch_rows(_SELECT_TOTALS, {"gtins": list(gtins), **get_window_parameters(region)})
    return {gtin: average for gtin, totals in rows if (average := compute_average(totals))}
