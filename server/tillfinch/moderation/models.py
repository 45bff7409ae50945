from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tillfinch.database import Base
from tillfinch.users.models import User


class FlagReason(StrEnum):
    SPAM = "spam"
    OFFENSIVE = "offensive"
    MISLEADING = "misleading"
    WRONG_PRODUCT = "wrongProduct"
    WRONG_PRICE = "wrongPrice"
    NOT_SOLD_HERE = "notSoldHere"
    OTHER = "other"


class Decision(StrEnum):
    APPROVE = "approve"
    HIDE = "hide"


class ModerationAction(Base):
    """One entry of the moderation log."""

    __tablename__ = "moderation_actions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Not a foreign key: the entry outlives its target. See `moderation.targets` for the format.
    target_id: Mapped[str] = mapped_column(index=True)
    decision: Mapped[Decision]
    previous_status: Mapped[str]
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp(), index=True)
    undone_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    undone_at: Mapped[datetime | None]

    moderator: Mapped[User | None] = relationship(foreign_keys=[moderator_id])


class Flag(Base):
    """A member's report of one review or one price."""

    __tablename__ = "flags"
    __table_args__ = (
        CheckConstraint("num_nonnulls(review_id, price_entry_id) = 1", name="one_target"),
        UniqueConstraint("review_id", "user_id"),
        UniqueConstraint("price_entry_id", "user_id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    review_id: Mapped[UUID | None] = mapped_column(ForeignKey("reviews.id", ondelete="CASCADE"))
    price_entry_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("price_entries.id", ondelete="CASCADE")
    )
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[FlagReason]
    # A cleared flag no longer counts. The row stays, so that the approval can be undone and the
    # same members cannot overrule it by flagging again.
    cleared_by_action_id: Mapped[UUID | None] = mapped_column(ForeignKey("moderation_actions.id"))
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
