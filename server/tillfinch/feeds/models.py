from datetime import datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tillfinch.database import Base
from tillfinch.stores.models import Store


class FeedFormat(StrEnum):
    YML = "yml"
    CSV = "csv"


class SkippedOffers(TypedDict):
    """How many offers were skipped for one reason, and the first of them."""

    count: int
    line_number: int
    detail: str


class Feed(Base):
    __tablename__ = "feeds"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), unique=True)
    # An http or https URL, or an absolute file path.
    location: Mapped[str]
    format: Mapped[FeedFormat]
    # CSV only; XML declares its own.
    encoding: Mapped[str | None]

    store: Mapped[Store] = relationship()


class FeedRun(Base):
    __tablename__ = "feed_runs"
    __table_args__ = (Index(None, "feed_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    feed_id: Mapped[int] = mapped_column(ForeignKey("feeds.id", ondelete="CASCADE"))
    started_at: Mapped[datetime]
    finished_at: Mapped[datetime]
    # None if the run succeeded. A failed run changed no price.
    error: Mapped[str | None]
    is_retryable: Mapped[bool] = mapped_column(default=False)
    offer_count: Mapped[int]
    accepted_count: Mapped[int]
    # Keyed by `SkipReason`.
    skipped_offers: Mapped[dict[str, SkippedOffers]] = mapped_column(JSONB)
