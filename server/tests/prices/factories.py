from datetime import timedelta

import factory

from tests.factories import ModelFactory
from tillfinch.prices.dates import get_today
from tillfinch.prices.models import PriceEntry, PriceSource
from tillfinch.stores.models import Store
from tillfinch.stores.names import get_store_name_key


class StoreFactory(ModelFactory):
    class Meta:
        model = Store

    region_id = "moscow"
    name = factory.Sequence(lambda index: f"Store {index}")
    name_key = factory.LazyAttribute(lambda store: get_store_name_key(store.name))
    is_registered = True


class PriceEntryFactory(ModelFactory):
    """Needs `gtin`. Each entry is at a new store unless `store` is given."""

    class Meta:
        model = PriceEntry

    class Params:
        age_days = 0

    store = factory.SubFactory(StoreFactory)
    amount_minor = 10000
    currency = "RUB"
    observed_at = factory.LazyAttribute(lambda entry: get_today() - timedelta(entry.age_days))
    source = PriceSource.USER
