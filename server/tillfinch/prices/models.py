from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    func,
    literal_column,
    text,
    true,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tillfinch.database import Base, GtinColumn
from tillfinch.stores.models import Store


class PriceSource(StrEnum):
    FEED = "feed"
    USER = "user"


class PriceStatus(StrEnum):
    VISIBLE = "visible"
    FLAGGED = "flagged"
    HIDDEN = "hidden"


class PriceFlagReason(StrEnum):
    """Why an entry was saved as flagged."""

    OUTLIER = "outlier"
    # It replaced a price that a moderator had hidden or had yet to review after reports.
    RESUBMITTED = "resubmitted"


class PriceEntry(Base):
    """One observed price.

    The amount never changes. A replacement is a new row, so flags and moderators' decisions
    always refer to the amount that was on screen.
    """

    __tablename__ = "price_entries"
    __table_args__ = (
        ForeignKeyConstraint(["store_id", "region_id"], ["stores.id", "stores.region_id"]),
        CheckConstraint("amount_minor > 0", name="positive_amount"),
        Index(
            "uq_price_entries_user_day",
            *("user_id", "gtin", "store_id", "observed_at"),
            unique=True,
            postgresql_where=text("user_id IS NOT NULL"),
        ),
        Index(
            "uq_price_entries_feed_day",
            *("store_id", "gtin", "observed_at"),
            unique=True,
            postgresql_where=text("source = 'feed'"),
        ),
        Index(
            "ix_price_entries_history",
            *("gtin", "region_id", "observed_at"),
            postgresql_include=["amount_minor"],
            postgresql_where=text("status = 'visible'"),
        ),
        Index(
            "ix_price_entries_latest",
            *("gtin", "region_id", "store_id", "observed_at", "created_at"),
            postgresql_include=["id", "amount_minor"],
            postgresql_where=text("status = 'visible' AND is_listed"),
        ),
        Index("ix_price_entries_listed", "store_id", "gtin", postgresql_where=text("is_listed")),
        Index(
            "ix_price_entries_moderated",
            *("status", "created_at"),
            postgresql_where=text("status <> 'visible'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(
        primary_key=True, default=uuid4, server_default=func.gen_random_uuid()
    )
    # Products are never deleted. A foreign key would lock, and so rewrite, a catalogue page for
    # each price that a feed inserts.
    gtin: Mapped[str] = mapped_column(GtinColumn)
    store_id: Mapped[UUID]
    region_id: Mapped[str]
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str]
    observed_at: Mapped[date]
    source: Mapped[PriceSource]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    order_url: Mapped[str | None]
    status: Mapped[PriceStatus] = mapped_column(server_default=PriceStatus.VISIBLE)
    flag_reason: Mapped[PriceFlagReason | None]
    # False for a feed price that the feed's latest successful run superseded or left out.
    is_listed: Mapped[bool] = mapped_column(server_default=true())
    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())

    store: Mapped[Store] = relationship()


# The values are inline, since a prepared statement cannot match a parameter to a partial index.
IS_VISIBLE = PriceEntry.status == literal_column("'visible'")
IS_FROM_FEED = PriceEntry.source == literal_column("'feed'")
