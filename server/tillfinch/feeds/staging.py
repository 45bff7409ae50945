"""Loading of a feed's offers into the temporary table `offered_prices`, in bounded memory."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import cast

import psycopg
from sqlalchemy import text

from tillfinch.database import db
from tillfinch.feeds.models import SkippedOffers
from tillfinch.feeds.offers import RawOffer, SkippedOfferError, SkipReason, validate_offer

MAX_DETAIL_LENGTH = 300

_CREATE_STAGED_OFFERS = text("""
    CREATE TEMPORARY TABLE staged_offers (
        offer_index integer, line_number integer, gtin text COLLATE "C",
        amount_minor bigint, order_url text
    )
""")
_SELECT_LOWEST_PRICES = text("""
    CREATE TEMPORARY TABLE offered_prices AS
    SELECT DISTINCT ON (gtin) gtin, amount_minor, order_url, offer_index
    FROM staged_offers JOIN products ON products.id = gtin
    ORDER BY gtin, amount_minor, order_url IS NULL, offer_index
""")
_COUNT_UNUSED_OFFERS = text("""
    WITH unused_offers AS (
        SELECT min(staged.line_number) AS line_number, min(gtin) AS gtin,
               bool_or(offered.offer_index IS NOT NULL) AS is_duplicate
        FROM staged_offers staged LEFT JOIN offered_prices offered USING (gtin)
        GROUP BY staged.offer_index
        HAVING bool_or(offered.offer_index = staged.offer_index) IS NOT TRUE
    )
    SELECT DISTINCT ON (is_duplicate)
        is_duplicate, line_number, gtin, count(*) OVER (PARTITION BY is_duplicate)
    FROM unused_offers
    ORDER BY is_duplicate, line_number, gtin
""")


@dataclass
class OfferCounts:
    offer_count: int = 0
    skipped_offers: dict[str, SkippedOffers] = field(default_factory=dict)

    @property
    def accepted_count(self) -> int:
        return self.offer_count - sum(skipped["count"] for skipped in self.skipped_offers.values())

    def add_skipped(
        self, reason: SkipReason, line_number: int, detail: str, count: int = 1
    ) -> None:
        first = SkippedOffers(count=0, line_number=line_number, detail=detail[:MAX_DETAIL_LENGTH])
        self.skipped_offers.setdefault(reason.value, first)["count"] += count


def stage_offers(offers: Iterable[RawOffer], currency: str, counts: OfferCounts) -> None:
    """Fill `offered_prices` with the lowest valid price of each catalogue product in `offers`.

    `counts` is updated while reading, so it also describes a feed that fails part-way.
    """
    db.session.execute(text("SET LOCAL work_mem = '64MB'"))
    db.session.execute(_CREATE_STAGED_OFFERS)
    _copy_valid_offers(offers, currency, counts)
    db.session.execute(text("ANALYZE staged_offers"))
    db.session.execute(_SELECT_LOWEST_PRICES)
    db.session.execute(text("ALTER TABLE offered_prices ADD PRIMARY KEY (gtin)"))
    db.session.execute(text("ANALYZE offered_prices"))
    for is_duplicate, line_number, gtin, count in db.session.execute(_COUNT_UNUSED_OFFERS):
        if is_duplicate:
            reason, detail = SkipReason.DUPLICATE, f"{gtin} has another offer, priced no higher"
        else:
            reason, detail = SkipReason.UNKNOWN_PRODUCT, f"{gtin} is not in the catalogue"
        counts.add_skipped(reason, line_number, detail, count)


def drop_staging_tables() -> None:
    db.session.execute(text("DROP TABLE staged_offers, offered_prices"))


def _copy_valid_offers(offers: Iterable[RawOffer], currency: str, counts: OfferCounts) -> None:
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy("COPY staged_offers FROM STDIN") as copy:
        for offer_index, raw_offer in enumerate(offers):
            counts.offer_count += 1
            try:
                gtins, amount_minor, order_url = validate_offer(raw_offer, currency)
            except SkippedOfferError as error:
                counts.add_skipped(error.reason, raw_offer.line_number, str(error))
                continue
            for gtin in gtins:
                copy.write_row((offer_index, raw_offer.line_number, gtin, amount_minor, order_url))
