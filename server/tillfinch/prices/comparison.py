"""Each store's latest price."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from tillfinch.database import fetch_rows
from tillfinch.prices.models import PriceEntry, PriceStatus
from tillfinch.prices.schemas import PriceComparison, StorePrice
from tillfinch.prices.summary import (
    IS_COUNTED,
    PRICE_TOTALS,
    compute_average,
    get_window_parameters,
)
from tillfinch.products.lookup import get_visible_row, select_product
from tillfinch.products.models import Product
from tillfinch.stores.models import Store
from tillfinch.stores.schemas import StoreDetail
from tillfinch.users.models import Viewer

# On the same day, the price recorded last wins. The order is that of `ix_price_entries_latest`.
_SELECT_LATEST = (
    select(PriceEntry.id, PriceEntry.gtin, PriceEntry.store_id, PriceEntry.amount_minor)
    .where(IS_COUNTED, PriceEntry.is_listed)
    .ext(distinct_on(PriceEntry.gtin, PriceEntry.store_id))
    .order_by(
        PriceEntry.gtin.desc(),
        PriceEntry.store_id.desc(),
        PriceEntry.observed_at.desc(),
        PriceEntry.created_at.desc(),
    )
)
_LATEST = _SELECT_LATEST.where(PriceEntry.gtin == bindparam("gtin")).subquery()
_LATEST_OF_MANY = _SELECT_LATEST.where(PriceEntry.gtin == any_(bindparam("gtins"))).subquery()

# The amount, the store's name and the number of stores, for a statement from `select_product`.
LOWEST_PRICE = (
    select(func.json_build_array(_LATEST.c.amount_minor, Store.name, func.count().over()))
    .join_from(_LATEST, Store, Store.id == _LATEST.c.store_id)
    .order_by(_LATEST.c.amount_minor, Store.name_key)
    .limit(1)
    .label("lowest_price")
)

_OWN_FLAGGED_COUNT = (
    select(func.count())
    .where(
        PriceEntry.gtin == Product.id,
        PriceEntry.region_id == bindparam("region"),
        PriceEntry.user_id == bindparam("viewer_id"),
        PriceEntry.status == PriceStatus.FLAGGED,
    )
    .label("own_flagged_count")
)
_SELECT_PRODUCT = select_product(PRICE_TOTALS, _OWN_FLAGGED_COUNT)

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


class LatestStorePrice(NamedTuple):
    gtin: str
    store_id: UUID
    store_name: str
    amount_minor: int


def get_latest_store_prices(gtins: Collection[str], region: str) -> list[LatestStorePrice]:
    """Return the prices that Compare Prices shows for `gtins`, in no particular order."""
    parameters = {"gtins": list(gtins), **get_window_parameters(region)}
    return [LatestStorePrice(*row) for row in fetch_rows(_SELECT_STORE_PRICES, parameters)]


def get_price_comparison(gtin: str, region: str | None, viewer: Viewer | None) -> PriceComparison:
    product = get_visible_row(_SELECT_PRODUCT, gtin, viewer, **get_window_parameters(region))
    average_minor = compute_average(product.price_totals)
    return PriceComparison(
        average_minor=average_minor,
        items=_list_store_prices(gtin, region, viewer) if average_minor else [],
        own_flagged_count=product.own_flagged_count,
    )


def _list_store_prices(gtin: str, region: str | None, viewer: Viewer | None) -> list[StorePrice]:
    rows = fetch_rows(_SELECT_COMPARISON, {"gtin": gtin, **get_window_parameters(region)})
    return [
        StorePrice(
            id=entry_id,
            store=StoreDetail(id=store_id, name=name, lat=lat, lng=lng),
            amount_minor=amount_minor,
            observed_at=day,
            source=source,
            order_url=url,
            is_own=viewer is not None and user_id == viewer.id,
        )
        for entry_id, amount_minor, day, source, url, user_id, store_id, name, lat, lng in rows
    ]
