from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    SmallInteger,
    UniqueConstraint,
    and_,
    func,
    literal_column,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tillfinch.database import Base, GtinColumn
from tillfinch.products.models import Product
from tillfinch.users.models import User


class ReviewStatus(StrEnum):
    VISIBLE = "visible"
    FLAGGED = "flagged"
    HIDDEN = "hidden"


class Review(Base):
    """A member's one review of a product.

    Deleting it erases its content and keeps the row, so a repost inherits its status and flags.
    """

    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("user_id", "product_id"),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars_range"),
        Index(
            "ix_reviews_most_thanked",
            *("product_id", "thanks_count", "created_at", "id"),
            postgresql_where=text("status = 'visible' AND NOT is_deleted"),
        ),
        Index(
            "ix_reviews_flagged",
            "updated_at",
            postgresql_where=text("status = 'flagged' AND NOT is_deleted"),
        ),
    )

    id: Mapped[UUID] = mapped_column(
        primary_key=True, default=uuid4, server_default=func.gen_random_uuid()
    )
    product_id: Mapped[str] = mapped_column(GtinColumn, ForeignKey("products.id"))
    # None once the author's account is deleted.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    stars: Mapped[int] = mapped_column(SmallInteger)
    text: Mapped[str] = mapped_column(server_default="")
    purchased: Mapped[bool] = mapped_column(server_default="false")
    thanks_count: Mapped[int] = mapped_column(server_default="0")
    status: Mapped[ReviewStatus] = mapped_column(server_default=ReviewStatus.VISIBLE)
    is_deleted: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())

    author: Mapped[User | None] = relationship()
    product: Mapped[Product] = relationship()

    @property
    def is_visible(self) -> bool:
        return self.status is ReviewStatus.VISIBLE and not self.is_deleted


# The values are inline, since a prepared statement cannot match a parameter to a partial index.
IS_VISIBLE = and_(Review.status == literal_column("'visible'"), ~Review.is_deleted)
IS_FLAGGED = and_(Review.status == literal_column("'flagged'"), ~Review.is_deleted)


class Thanks(Base):
    __tablename__ = "thanks"
    __table_args__ = (UniqueConstraint("review_id", "user_id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    review_id: Mapped[UUID] = mapped_column(ForeignKey("reviews.id", ondelete="CASCADE"))
    # None once the account is deleted; the thanks keeps counting.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class StarCount(Base):
    """One bar of a product's histogram: the number of visible reviews with `stars` stars."""

    __tablename__ = "star_counts"

    product_id: Mapped[str] = mapped_column(GtinColumn, ForeignKey("products.id"), primary_key=True)
    stars: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    review_count: Mapped[int]
