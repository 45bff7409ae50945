from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tillfinch.database import Base


class Offer(Base):
    """A partner's coupon. It is deactivated or expires, and is never deleted."""

    __tablename__ = "offers"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    store_name: Mapped[str]
    title: Mapped[str]
    code: Mapped[str | None]
    url: Mapped[str | None]
    # The last day on which the offer applies, in the shopper's own time zone.
    valid_until: Mapped[date] = mapped_column(index=True)
    active: Mapped[bool]


class SavedOffer(Base):
    __tablename__ = "saved_offers"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"), primary_key=True)
