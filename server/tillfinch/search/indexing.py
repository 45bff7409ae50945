"""Keeps search documents in step with products, inside the caller's transaction."""

from collections.abc import Sequence
from itertools import accumulate
from operator import attrgetter
from typing import Protocol

import orjson
from sqlalchemy import Connection, delete, text

from tillfinch.categories import Category
from tillfinch.database import db
from tillfinch.products.models import Product, ProductStatus
from tillfinch.search.models import (
    SORTED_TIER_SIZES,
    TAIL_TIER_COUNT,
    TAIL_TIER_SIZE,
    SearchDocument,
)
from tillfinch.search.tokens import build_tokens

# A review shows as much interest in a product as this many scans.
POPULARITY_PER_REVIEW = 10

_TIER_OFFSETS = list(accumulate([*SORTED_TIER_SIZES, *[TAIL_TIER_SIZE] * (TAIL_TIER_COUNT - 1)]))

# Words sort from 'a' upwards, after numbers, prefix tokens and category tokens. They are locked
# in order and, through the count of `written`, last, so writers wait briefly and never deadlock.
_UPSERT_DOCUMENTS = text("""
    WITH incoming AS (
        SELECT input.*, stored.tier, stored.tokens AS stored_tokens,
            stored.popularity AS stored_popularity
        FROM json_to_recordset(CAST(:documents AS json))
            AS input(gtin text, popularity integer, tokens tsvector)
        LEFT JOIN LATERAL (
            SELECT * FROM search_documents WHERE gtin = input.gtin LIMIT 1
        ) AS stored ON true
    ), written AS (
        INSERT INTO search_documents (gtin, tier, popularity, tokens)
        SELECT gtin, coalesce(tier, width_bucket(
            nextval('search_document_numbers') - 1, CAST(:tier_offsets AS bigint[])
        )), popularity, tokens
        FROM incoming
        WHERE (popularity, tokens) IS DISTINCT FROM (stored_popularity, stored_tokens)
        ON CONFLICT (gtin) DO UPDATE SET popularity = excluded.popularity, tokens = excluded.tokens
        RETURNING gtin
    )
    INSERT INTO search_words (word, document_count)
    SELECT word, count(*)
    FROM (
        SELECT unnest(tsvector_to_array(
            ts_delete(tokens, coalesce(tsvector_to_array(stored_tokens), '{}'))
        )) COLLATE "C" AS word
        FROM incoming
    ) AS added_tokens
    WHERE word >= 'a' AND (SELECT count(*) FROM written) > 0
    GROUP BY word
    ORDER BY word
    ON CONFLICT (word) DO UPDATE
    SET document_count = search_words.document_count + excluded.document_count
""")


class SearchableProduct(Protocol):
    id: str
    name: str
    brand: str
    category: Category
    popularity: int
    rating_count: int


def index_product(product: Product) -> None:
    """Add, update or remove the product's document.

    Call this after changing its status, name, brand, category or rating count.
    """
    db.session.flush()
    if product.status == ProductStatus.ACTIVE:
        index_active_products(db.session.connection(), [product])
    else:
        db.session.execute(delete(SearchDocument).where(SearchDocument.gtin == product.id))


def index_active_products(connection: Connection, products: Sequence[SearchableProduct]) -> None:
    # Similar products are stored side by side, so that GIN can skip whole runs of them when a
    # query combines common words that rarely occur together.
    sorted_products = sorted(products, key=attrgetter("category", "name"))
    documents = [
        {
            "gtin": product.id,
            "popularity": product.popularity + POPULARITY_PER_REVIEW * product.rating_count,
            "tokens": build_tokens(product.name, product.brand, product.category),
        }
        for product in sorted_products
    ]
    connection.execute(
        _UPSERT_DOCUMENTS,
        {"documents": orjson.dumps(documents).decode(), "tier_offsets": _TIER_OFFSETS},
    )
