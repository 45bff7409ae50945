from collections.abc import Sequence

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from tillfinch.database import AnyRow, db
from tillfinch.prices.models import IS_VISIBLE, PriceEntry
from tillfinch.stores.models import Store
from tillfinch.stores.names import get_store_name_key

_SELECT_STORE = select(Store).filter_by(
    region_id=bindparam("region_id"), name_key=bindparam("name_key")
)


def _build_key(region_id: str, name: str) -> dict[str, str]:
    return {"region_id": region_id, "name_key": get_store_name_key(name)}


def find_store(region_id: str, name: str) -> Store | None:
    return db.session.scalar(_SELECT_STORE, _build_key(region_id, name))


def get_or_create_store(region_id: str, name: str) -> Store:
    if store := find_store(region_id, name):
        return store
    key = _build_key(region_id, name)
    db.session.execute(insert(Store).values(name=name, **key).on_conflict_do_nothing())
    return db.session.scalars(_SELECT_STORE, key).one()


def register_store(region_id: str, name: str, coordinates: tuple[float, float] | None) -> Store:
    """Create the store, or correct the spelling and `coordinates` of the one with that name."""
    store = get_or_create_store(region_id, name)
    store.name = name
    store.is_registered = True
    if coordinates:
        store.lat, store.lng = coordinates
    db.session.commit()
    return store


def list_stores(region_id: str) -> Sequence[AnyRow]:
    """Return the stores to choose from. A typed name is offered only while it has a price."""
    # With a limit this is a lookup per store; EXISTS may be planned as a scan of all prices.
    has_visible_price = (
        select(PriceEntry.id)
        .where(PriceEntry.store_id == Store.id, PriceEntry.is_listed, IS_VISIBLE)
        .limit(1)
        .scalar_subquery()
        .is_not(None)
    )
    return db.session.execute(
        select(Store.id, Store.name, Store.lat, Store.lng, Store.is_registered)
        .where(Store.region_id == region_id, Store.is_registered | has_visible_price)
        .order_by(Store.name_key)
    ).all()
