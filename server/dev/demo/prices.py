"""Stores and 90 days of prices. Today's feed prices come through the real feed refresh."""

from datetime import timedelta
from random import Random
from typing import Any
from uuid import NAMESPACE_URL, uuid5

from sqlalchemy import insert

from dev.demo.accounts import HOME_REGION, get_shoppers
from dev.demo.catalogue import DemoProduct, get_demo_product, get_demo_products
from dev.demo.stores import CONSTANT_PRICE_PRODUCT, DEMO_STORES, DemoStore, get_demo_amount
from tillfinch.config import get_settings
from tillfinch.database import db
from tillfinch.feeds.models import FeedFormat
from tillfinch.feeds.refresh import refresh_feed
from tillfinch.feeds.service import list_runs, save_feed
from tillfinch.gtin import has_valid_check_digit
from tillfinch.money import format_amount
from tillfinch.prices.dates import WINDOW_DAYS, get_today
from tillfinch.prices.models import PriceEntry, PriceSource
from tillfinch.prices.schemas import PriceSubmission
from tillfinch.prices.service import submit_price
from tillfinch.stores.models import Store
from tillfinch.stores.service import find_store, register_store
from tillfinch.users.models import User


def load_prices() -> None:
    shoppers = get_shoppers()
    for demo_store in DEMO_STORES:
        store = find_store(demo_store.region_id, demo_store.name)
        if store is None:
            store = register_store(demo_store.region_id, demo_store.name, demo_store.coordinates)
            _insert_history(demo_store, store, shoppers)
        if demo_store.feed_format:
            _run_feed(demo_store, store, demo_store.feed_format)
    _submit_outlier(shoppers[0])


def _insert_history(demo_store: DemoStore, store: Store, shoppers: list[User]) -> None:
    random = Random(demo_store.name)
    today = get_today()
    store_values = {
        "store_id": store.id,
        "region_id": store.region_id,
        "currency": get_settings().currency,
        "source": PriceSource.FEED if demo_store.feed_format else PriceSource.USER,
        "is_listed": demo_store.feed_format is None,
    }
    rows: list[dict[str, Any]] = [
        store_values
        | {
            "gtin": product.gtin,
            "amount_minor": get_demo_amount(demo_store, product, age_days),
            "observed_at": today - timedelta(age_days),
            "user_id": None if demo_store.feed_format else random.choice(shoppers).id,
        }
        for product in get_demo_products()
        for age_days in _choose_ages(demo_store, product, random)
    ]
    db.session.connection().execute(insert(PriceEntry), rows)
    db.session.commit()


def _choose_ages(demo_store: DemoStore, product: DemoProduct, random: Random) -> range:
    """Shoppers report on days that also have feed prices, which keeps the chart smooth."""
    if demo_store.feed_format:
        return range(2, WINDOW_DAYS, 2)
    if product.name.startswith(CONSTANT_PRICE_PRODUCT):
        return range(4, 5)
    return range(random.randrange(2, 10, 2), WINDOW_DAYS, random.randrange(18, 30, 2))


def _run_feed(demo_store: DemoStore, store: Store, feed_format: FeedFormat) -> None:
    file_name = f"{store.region_id}-{store.name_key}.{feed_format}"
    path = get_settings().uploads_directory / "demo-feeds" / file_name
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(_render_feed(demo_store, store), encoding="utf-8")
    feed = save_feed(store, str(path), feed_format)
    if not any(run.started_at.date() >= get_today() for run in list_runs(feed, limit=1)):
        refresh_feed(feed.id)


def _render_feed(demo_store: DemoStore, store: Store) -> str:
    shop_url = f"https://example.com/{store.name_key}"
    offers = [
        (
            product.gtin,
            format_amount(get_demo_amount(demo_store, product, age_days=0)),
            f"{shop_url}/{product.gtin}" if demo_store.has_order_links else "",
        )
        for product in get_demo_products()
        if has_valid_check_digit(product.gtin)
    ]
    if demo_store.feed_format is FeedFormat.CSV:
        return "gtin,price,url\n" + "".join(",".join(offer) + "\n" for offer in offers)
    elements = "".join(
        f"<offer><barcode>{gtin}</barcode><price>{price}</price><url>{url}</url></offer>\n"
        for gtin, price, url in offers
    )
    return f"<yml_catalog><shop><offers>\n{elements}</offers></shop></yml_catalog>\n"


def _submit_outlier(author: User) -> None:
    """Leave a price with a misplaced decimal point in the moderation queue."""
    product = get_demo_product("Blueberry yogurt")
    submission = PriceSubmission(
        id=uuid5(NAMESPACE_URL, "tillfinch:demo-outlier"),
        product_id=product.gtin,
        region=HOME_REGION,
        store_name="Basket Lane",
        amount_minor=product.price_minor * 10,
        observed_at=get_today(),
    )
    submit_price(author, submission)
