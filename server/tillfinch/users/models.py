from datetime import datetime
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from tillfinch.database import Base

EXPERT_REVIEW_COUNT = 10
EXPERT_THANKS_COUNT = 50


class Role(StrEnum):
    MEMBER = "member"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # None until the member has chosen one.
    display_name: Mapped[str | None]
    region: Mapped[str | None] = mapped_column(ForeignKey("regions.id"))
    role: Mapped[Role] = mapped_column(server_default=Role.MEMBER)
    # Both counters cover visible reviews only.
    review_count: Mapped[int] = mapped_column(server_default="0")
    thanks_received: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @hybrid_property
    def is_expert(self) -> bool:
        has_enough_reviews = self.review_count >= EXPERT_REVIEW_COUNT
        return has_enough_reviews & (self.thanks_received >= EXPERT_THANKS_COUNT)

    @hybrid_property
    def is_moderator(self) -> bool:
        return self.role == Role.MODERATOR


class Viewer(NamedTuple):
    """What a route that guests can also call needs to know about a member."""

    id: UUID
    region: str | None
    is_moderator: bool


class WriteSequence(Base):
    """The position of the latest write that was accepted from a member's write queue."""

    __tablename__ = "write_sequences"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    stream_id: Mapped[str]
    number: Mapped[int]
