from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from tillfinch.database import Base


class CardFormat(StrEnum):
    EAN13 = "EAN13"
    CODE128 = "CODE128"
    QR = "QR"


class LoyaltyCard(Base):
    """The phone chooses `id`. It is scoped to `user_id`, so it never names another's card."""

    __tablename__ = "loyalty_cards"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    store_name: Mapped[str]
    number: Mapped[str]
    format: Mapped[CardFormat]
    color: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # Both come from the phone's clock, because a write may wait offline for days.
    edited_at: Mapped[datetime]
    last_used_at: Mapped[datetime]


class CardTombstone(Base):
    """All that remains of a deleted card: its id, which no later write can use again."""

    __tablename__ = "card_tombstones"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    card_id: Mapped[UUID] = mapped_column(primary_key=True)
