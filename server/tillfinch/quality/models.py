from datetime import date
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import CheckConstraint, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from tillfinch.database import Base, GtinColumn


class FindingKind(StrEnum):
    SCORE = "score"
    BLACKLISTING = "blacklisting"


class Finding(Base):
    """An agency's latest score, or its latest blacklist entry, for a GTIN.

    There is no foreign key to `products`: the catalogue may not hold the product yet.
    """

    __tablename__ = "quality_findings"
    __table_args__ = (
        CheckConstraint("score BETWEEN 0 AND 5", name="score_range"),
        CheckConstraint("(kind = 'score') = (score IS NOT NULL)", name="score_matches_kind"),
    )

    gtin: Mapped[str] = mapped_column(GtinColumn, primary_key=True)
    kind: Mapped[FindingKind] = mapped_column(primary_key=True)
    # `agency` in lower case, so that spellings of one name share a row.
    agency_key: Mapped[str] = mapped_column(primary_key=True)
    agency: Mapped[str]
    score: Mapped[Decimal | None] = mapped_column(Numeric(3, 2))
    text: Mapped[str]
    published_on: Mapped[date]
    url: Mapped[str | None]
    # A delisted entry is kept, so that importing an older list does not bring it back.
    is_delisted: Mapped[bool] = mapped_column(server_default="false")
