from sqlalchemy import Index, Sequence, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from tillfinch.database import Base, GtinColumn

# The sorted tiers hold the best-known products and are small enough to sort for each query.
SORTED_TIER_SIZES = (30_000, 270_000)
TAIL_TIER_SIZE = 3_000_000
TAIL_TIER_COUNT = 10

SORTED_TIERS = range(len(SORTED_TIER_SIZES))
TAIL_TIERS = range(SORTED_TIERS.stop, SORTED_TIERS.stop + TAIL_TIER_COUNT)
TOKEN_INDEX_NAMES = [f"ix_search_documents_tier_{tier}" for tier in range(TAIL_TIERS.stop)]

# Numbers new documents, which fill one tier after another.
document_numbers = Sequence("search_document_numbers", metadata=Base.metadata)


class SearchDocument(Base):
    """The searchable form of an active product.

    `gtin` has no foreign key: products are never deleted, and the check would slow imports.
    """

    __tablename__ = "search_documents"
    __table_args__ = (
        *(
            Index(name, "tokens", postgresql_using="gin", postgresql_where=text(f"tier = {tier}"))
            for tier, name in enumerate(TOKEN_INDEX_NAMES)
        ),
        Index(
            "ix_search_documents_tail_popularity",
            "popularity",
            postgresql_where=text(f"tier >= {TAIL_TIERS.start} AND popularity > 0"),
        ),
    )

    gtin: Mapped[str] = mapped_column(GtinColumn, primary_key=True)
    tier: Mapped[int] = mapped_column(SmallInteger)
    popularity: Mapped[int]
    tokens: Mapped[str] = mapped_column(TSVECTOR)


class SearchWord(Base):
    """A word of the catalogue. The count is an estimate: it never decreases."""

    __tablename__ = "search_words"

    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    document_count: Mapped[int]
