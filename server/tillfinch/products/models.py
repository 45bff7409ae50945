from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tillfinch.categories import Category
from tillfinch.database import Base, GtinColumn
from tillfinch.money import divide_half_up


class ProductStatus(StrEnum):
    ACTIVE = "active"
    PENDING = "pending"
    HIDDEN = "hidden"


class ProductSource(StrEnum):
    CATALOGUE = "catalogue"
    USER = "user"


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (
        Index(
            "ix_products_product_type_popularity",
            "product_type",
            "popularity",
            postgresql_include=["id", "max_hazard"],
            postgresql_where=text("product_type IS NOT NULL AND max_hazard IS NOT NULL"),
        ),
        Index(
            "ix_products_submitted_by_id",
            "submitted_by_id",
            postgresql_where=text("submitted_by_id IS NOT NULL"),
        ),
        Index("ix_products_pending", "submitted_at", postgresql_where=text("status = 'pending'")),
    )

    # The canonical GTIN.
    id: Mapped[str] = mapped_column(GtinColumn, primary_key=True)
    name: Mapped[str]
    brand: Mapped[str] = mapped_column(server_default="")
    manufacturer: Mapped[str] = mapped_column(server_default="")
    category: Mapped[Category]
    # The source's most specific category, such as "sausages". Alternatives share it.
    product_type: Mapped[str | None]
    image_url: Mapped[str | None]
    thumbnail_url: Mapped[str | None]
    ingredients: Mapped[str | None]
    additive_codes: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    # The highest hazard among `additive_codes`; None if the composition is unknown.
    max_hazard: Mapped[int | None] = mapped_column(SmallInteger)
    # How well known the source says the product is, such as its number of scans.
    popularity: Mapped[int] = mapped_column(server_default="0")
    # The credit that the source's licence asks for.
    attribution: Mapped[str | None]
    # Both counters cover visible reviews only.
    rating_sum: Mapped[int] = mapped_column(server_default="0")
    rating_count: Mapped[int] = mapped_column(server_default="0")
    status: Mapped[ProductStatus] = mapped_column(server_default=ProductStatus.ACTIVE)
    source: Mapped[ProductSource] = mapped_column(server_default=ProductSource.CATALOGUE)
    submitted_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL")
    )
    submitted_at: Mapped[datetime | None]


def compute_rating_average(rating_sum: int, rating_count: int) -> float | None:
    """Return the mean number of stars, rounded half-up to one decimal."""
    if rating_count == 0:
        return None
    return divide_half_up(rating_sum * 10, rating_count) / 10
