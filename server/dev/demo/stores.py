"""The invented stores, and the price that each of them asks on a given day."""

from dataclasses import dataclass
from datetime import timedelta
from random import Random

from dev.demo.accounts import HOME_REGION
from dev.demo.catalogue import DemoProduct
from tillfinch.feeds.models import FeedFormat
from tillfinch.money import divide_half_up
from tillfinch.prices.dates import WINDOW_DAYS, get_today


@dataclass(frozen=True)
class DemoStore:
    region_id: str
    name: str
    coordinates: tuple[float, float]
    # The store's usual price, as a percentage of the product's.
    price_percent: int
    # None for a store whose prices come from shoppers.
    feed_format: FeedFormat | None = None
    has_order_links: bool = False


DEMO_STORES = (
    DemoStore(HOME_REGION, "Greenmart", (55.7601, 37.6102), 90, FeedFormat.YML, True),
    DemoStore(HOME_REGION, "Basket Lane", (55.7468, 37.6280), 94),
    DemoStore(HOME_REGION, "Cornerly", (55.7580, 37.6200), 100, FeedFormat.CSV, True),
    DemoStore(HOME_REGION, "Dom Market", (55.7380, 37.5960), 106),
    DemoStore(HOME_REGION, "Fairday", (55.7860, 37.6550), 110, FeedFormat.YML),
    DemoStore("saint-petersburg", "Greenmart", (59.9343, 30.3351), 93, FeedFormat.YML, True),
    DemoStore("saint-petersburg", "Cornerly", (59.9560, 30.3100), 99),
)

# Its prices never move, so its average in the home region is exactly its list price.
CONSTANT_PRICE_PRODUCT = "Buckwheat"

_REPRICING_INTERVAL_DAYS = 14


def get_demo_amount(store: DemoStore, product: DemoProduct, age_days: int) -> int:
    """Return the price of `age_days` ago. It drifts, changes fortnightly and ends in .90."""
    if product.name.startswith(CONSTANT_PRICE_PRODUCT):
        return divide_half_up(product.price_minor * store.price_percent, 100)
    offer_random = Random(f"{store.name} {product.gtin}")
    day_number = (get_today() - timedelta(age_days)).toordinal() + offer_random.randrange(100)
    period_random = Random(f"{store.name} {product.gtin} {day_number // _REPRICING_INTERVAL_DAYS}")
    inflation_percent = Random(product.gtin).randint(-3, 9)
    percent = (
        store.price_percent
        + offer_random.randint(-7, 7)
        + period_random.randint(-2, 2)
        + inflation_percent * (WINDOW_DAYS // 2 - age_days) // WINDOW_DAYS
    )
    return product.price_minor * percent // 10_000 * 100 + 90
