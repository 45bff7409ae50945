"""Merging of the staged `offered_prices` into a store's price entries.

Each offer has one listed entry. While its amount is unchanged, that row moves forward from day to
day and leaves unlisted copies as history, so its id, flags and moderation status last as long as
the price does.
"""

from datetime import date

from sqlalchemy import text

from tillfinch.database import db
from tillfinch.stores.models import Store

_DELETE_REPRICED_TODAY = text("""
    DELETE FROM price_entries entry USING offered_prices offer
    WHERE entry.store_id = :store_id AND entry.source = 'feed' AND entry.observed_at = :today
        AND entry.gtin = offer.gtin AND entry.amount_minor <> offer.amount_minor
""")
_UNLIST_ABSENT_OR_REPRICED = text("""
    UPDATE price_entries entry SET is_listed = false
    WHERE entry.store_id = :store_id AND entry.source = 'feed' AND entry.is_listed
        AND NOT EXISTS (
            SELECT FROM offered_prices offer
            WHERE offer.gtin = entry.gtin AND offer.amount_minor = entry.amount_minor
        )
""")
# An offer cannot escape moderation by leaving the feed for a while.
_RELIST_MODERATED = text("""
    UPDATE price_entries entry SET is_listed = true
    FROM offered_prices offer
    WHERE entry.store_id = :store_id AND entry.source = 'feed' AND entry.status <> 'visible'
        AND NOT entry.is_listed
        AND entry.gtin = offer.gtin AND entry.amount_minor = offer.amount_minor
        AND entry.observed_at = (
            SELECT max(observed_at) FROM price_entries
            WHERE store_id = entry.store_id AND gtin = entry.gtin AND source = 'feed'
        )
""")
_MOVE_UNCHANGED_TO_TODAY = text("""
    WITH moved AS (
        UPDATE price_entries entry SET observed_at = :today
        FROM price_entries previous
        WHERE previous.store_id = :store_id AND previous.source = 'feed' AND previous.is_listed
            AND previous.observed_at < :today AND entry.id = previous.id
        RETURNING entry.gtin, entry.amount_minor, entry.currency, entry.status, previous.observed_at
    )
    INSERT INTO price_entries
        (gtin, store_id, region_id, amount_minor, currency, observed_at, source, status, is_listed)
    SELECT gtin, :store_id, :region_id, amount_minor, currency, observed_at, 'feed',
        CASE status WHEN 'visible' THEN 'visible' ELSE 'hidden' END, false
    FROM moved
    ORDER BY gtin
""")
# ON CONFLICT would lock, and so write to, each unchanged row; NOT EXISTS leaves those out.
_UPSERT_TODAY = text("""
    INSERT INTO price_entries
        (gtin, store_id, region_id, amount_minor, currency, observed_at, source, order_url)
    SELECT gtin, :store_id, :region_id, amount_minor, :currency, :today, 'feed', order_url
    FROM offered_prices offer
    WHERE NOT EXISTS (
        SELECT FROM price_entries
        WHERE store_id = :store_id AND source = 'feed' AND observed_at = :today AND is_listed
            AND gtin = offer.gtin AND order_url IS NOT DISTINCT FROM offer.order_url
    )
    ORDER BY gtin
    ON CONFLICT (store_id, gtin, observed_at) WHERE source = 'feed'
    DO UPDATE SET order_url = excluded.order_url, is_listed = true
""")


def merge_offered_prices(store: Store, currency: str, today: date) -> bool:
    """Make `offered_prices` the feed prices of `store`. Return whether any entry changed."""
    parameters = {
        "store_id": store.id,
        "region_id": store.region_id,
        "currency": currency,
        "today": today,
    }
    row_counts = [
        db.session.connection().execute(statement, parameters).rowcount
        for statement in (
            _DELETE_REPRICED_TODAY,
            _UNLIST_ABSENT_OR_REPRICED,
            _RELIST_MODERATED,
            _MOVE_UNCHANGED_TO_TODAY,
            _UPSERT_TODAY,
        )
    ]
    return any(row_counts)
