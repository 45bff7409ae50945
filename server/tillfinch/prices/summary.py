"""Averages and latest prices. They are computed on read, so they cannot go stale."""

from collections.abc import Collection
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, any_, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from tillfinch.database import db
from tillfinch.money import divide_half_up
from tillfinch.prices.dates import get_window_start
from tillfinch.prices.models import IS_VISIBLE, PriceEntry, PriceStatus
from tillfinch.prices.schemas import (
    LowestPrice,
    PriceComparison,
    PricePoint,
    PriceSummary,
    StorePrice,
)
from tillfinch.stores.models import Store
from tillfinch.stores.schemas import StoreDetail

_IS_COUNTED = (
    IS_VISIBLE
    & (PriceEntry.region_id == bindparam("region"))
    & (PriceEntry.observed_at >= bindparam("window_start"))
)
_HAS_GTIN = PriceEntry.gtin == bindparam("gtin")
_HAS_ANY_GTIN = PriceEntry.gtin == any_(bindparam("gtins"))
_TOTAL = cast(func.sum(PriceEntry.amount_minor), BigInteger)

_SELECT_TOTALS = (
    select(PriceEntry.gtin, _TOTAL, func.count())
    .where(_HAS_ANY_GTIN, _IS_COUNTED)
    .group_by(PriceEntry.gtin)
)
_SELECT_DAILY_TOTALS = (
    select(PriceEntry.observed_at, _TOTAL, func.count())
    .where(_HAS_GTIN, _IS_COUNTED)
    .group_by(PriceEntry.observed_at)
    .order_by(PriceEntry.observed_at)
)

# On the same day, the price recorded last wins. The order is that of `ix_price_entries_latest`.
_SELECT_LATEST = (
    select(PriceEntry.id, PriceEntry.gtin, PriceEntry.store_id, PriceEntry.amount_minor)
    .where(_IS_COUNTED, PriceEntry.is_listed)
    .ext(distinct_on(PriceEntry.gtin, PriceEntry.store_id))
    .order_by(
        PriceEntry.gtin.desc(),
        PriceEntry.store_id.desc(),
        PriceEntry.observed_at.desc(),
        PriceEntry.created_at.desc(),
    )
)
_LATEST = _SELECT_LATEST.where(_HAS_GTIN).subquery()
_LATEST_OF_MANY = _SELECT_LATEST.where(_HAS_ANY_GTIN).subquery()

_SELECT_LOWEST = (
    select(_LATEST.c.amount_minor, Store.name, func.count().over())
    .join_from(_LATEST, Store, Store.id == _LATEST.c.store_id)
    .order_by(_LATEST.c.amount_minor, Store.name_key)
    .limit(1)
)
# The planner overestimates the rows of DISTINCT ON and would scan the table for a join to them.
_LATEST_IDS = func.array(select(_LATEST.c.id).scalar_subquery())
_SELECT_COMPARISON = (
    select(
        *(PriceEntry.id, PriceEntry.amount_minor, PriceEntry.observed_at, PriceEntry.source),
        *(PriceEntry.order_url, PriceEntry.user_id, PriceEntry.store_id),
        *(Store.name, Store.lat, Store.lng),
    )
    .join(Store, Store.id == PriceEntry.store_id)
    .where(PriceEntry.id == any_(_LATEST_IDS))
    .order_by(PriceEntry.amount_minor, Store.name_key)
)
_SELECT_STORE_PRICES = select(
    _LATEST_OF_MANY.c.gtin, Store.id, Store.name, _LATEST_OF_MANY.c.amount_minor
).join_from(_LATEST_OF_MANY, Store, Store.id == _LATEST_OF_MANY.c.store_id)
_SELECT_FLAGGED_COUNT = select(func.count()).where(
    _HAS_GTIN,
    PriceEntry.region_id == bindparam("region"),
    PriceEntry.user_id == bindparam("user_id"),
    PriceEntry.status == PriceStatus.FLAGGED,
)


class LatestStorePrice(NamedTuple):
    gtin: str
    store_id: UUID
    store_name: str
    amount_minor: int


def _get_window_parameters(region: str) -> dict[str, Any]:
    return {"region": region, "window_start": get_window_start()}


def get_average_prices(gtins: Collection[str], region: str) -> dict[str, int]:
    """Return the average of each of `gtins` that has a price in `region`."""
    parameters = {"gtins": list(gtins), **_get_window_parameters(region)}
    rows = db.session.execute(_SELECT_TOTALS, parameters)
    return {gtin: divide_half_up(total, count) for gtin, total, count in rows}


def get_price_summary(gtin: str, region: str) -> PriceSummary:
    parameters = {"gtin": gtin, **_get_window_parameters(region)}
    days = db.session.execute(_SELECT_DAILY_TOTALS, parameters).all()
    if not days:
        return PriceSummary()
    summary = PriceSummary(
        average_minor=divide_half_up(
            sum(total for _, total, _ in days), sum(count for _, _, count in days)
        ),
        history=[
            PricePoint(date=day, amount_minor=divide_half_up(total, count))
            for day, total, count in days
        ],
    )
    if lowest := db.session.execute(_SELECT_LOWEST, parameters).first():
        amount_minor, store_name, summary.store_count = lowest
        summary.lowest = LowestPrice(amount_minor=amount_minor, store_name=store_name)
    return summary


def get_latest_store_prices(gtins: Collection[str], region: str) -> list[LatestStorePrice]:
    """Return the prices that Compare Prices shows for `gtins`, in no particular order."""
    parameters = {"gtins": list(gtins), **_get_window_parameters(region)}
    return [LatestStorePrice(*row) for row in db.session.execute(_SELECT_STORE_PRICES, parameters)]


def get_price_comparison(gtin: str, region: str, viewer_id: UUID | None) -> PriceComparison:
    rows = db.session.execute(_SELECT_COMPARISON, {"gtin": gtin, **_get_window_parameters(region)})
    items = [
        StorePrice(
            id=entry_id,
            store=StoreDetail(id=store_id, name=name, lat=lat, lng=lng),
            amount_minor=amount_minor,
            observed_at=day,
            source=source,
            order_url=url,
            is_own=viewer_id is not None and user_id == viewer_id,
        )
        for entry_id, amount_minor, day, source, url, user_id, store_id, name, lat, lng in rows
    ]
    return PriceComparison(
        average_minor=get_average_prices([gtin], region).get(gtin),
        items=items,
        own_flagged_count=_count_flagged_prices(gtin, region, viewer_id) if viewer_id else 0,
    )


def _count_flagged_prices(gtin: str, region: str, user_id: UUID) -> int:
    parameters = {"gtin": gtin, "region": region, "user_id": user_id}
    return db.session.scalars(_SELECT_FLAGGED_COUNT, parameters).one()
