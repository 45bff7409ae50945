from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    DateTime,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    SmallInteger,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tillfinch.categories import Category
from tillfinch.database import Base, GtinColumn, get_utc_now
from tillfinch.receipts.codes import ReceiptCode
from tillfinch.receipts.failures import FetchFailure

PURCHASE_OP_TYPE = 1
REFUND_OP_TYPE = 2
FETCH_TIMEOUT = timedelta(seconds=60)
# Long enough for an undo that waits in the queue of a phone without signal.
DELETED_RECEIPT_RETENTION = timedelta(days=7)


class ReceiptState(StrEnum):
    PARSED = "parsed"
    FETCHING = "fetching"
    ITEMIZED = "itemized"
    FETCH_FAILED = "fetchFailed"


class Receipt(Base):
    __tablename__ = "receipts"
    __table_args__ = (
        UniqueConstraint("user_id", "public_id"),
        CheckConstraint("total_minor >= 0", name="non_negative_total"),
        CheckConstraint(
            "(state = 'fetching') = (fetch_deadline IS NOT NULL)", name="deadline_while_fetching"
        ),
        Index(None, "user_id", "purchased_at"),
        Index(None, "fetch_deadline", postgresql_where=text("fetch_deadline IS NOT NULL")),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    # Internal, so that task messages and logs hold no fiscal number. The API uses `public_id`.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    public_id: Mapped[str]
    fiscal_drive: Mapped[str]
    doc_number: Mapped[str]
    fiscal_sign: Mapped[str]
    # The store's wall clock. It is never converted to or from a time zone.
    purchased_at: Mapped[datetime] = mapped_column(DateTime(timezone=False))
    total_minor: Mapped[int] = mapped_column(BigInteger)
    op_type: Mapped[int] = mapped_column(SmallInteger)
    store_name: Mapped[str | None]
    state: Mapped[ReceiptState] = mapped_column(server_default=ReceiptState.PARSED)
    fetch_failure: Mapped[FetchFailure | None]
    fetch_deadline: Mapped[datetime | None]
    item_count: Mapped[int] = mapped_column(server_default="0")
    # The items' `spent_minor` summed by category, so that a month's spending reads no item.
    category_amounts: Mapped[dict[str, int]] = mapped_column(JSONB, server_default="{}")
    photo_file_name: Mapped[str | None]
    # Set while the deletion can still be undone.
    deleted_at: Mapped[datetime | None]

    items: Mapped[list["ReceiptItem"]] = relationship(
        order_by="ReceiptItem.position", cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def code(self) -> ReceiptCode:
        return ReceiptCode(
            fiscal_drive=self.fiscal_drive,
            doc_number=self.doc_number,
            fiscal_sign=self.fiscal_sign,
            purchased_at=self.purchased_at,
            total_minor=self.total_minor,
            op_type=self.op_type,
        )

    @property
    def has_fetched_items(self) -> bool:
        return any(item.is_fetched for item in self.items)

    @property
    def is_fetch_overdue(self) -> bool:
        return self.fetch_deadline is not None and self.fetch_deadline <= get_utc_now()

    def set_state(self, state: ReceiptState, failure: FetchFailure | None = None) -> None:
        self.state = state
        self.fetch_failure = failure
        is_fetching = state is ReceiptState.FETCHING
        self.fetch_deadline = get_utc_now() + FETCH_TIMEOUT if is_fetching else None


class ReceiptItem(Base):
    __tablename__ = "receipt_items"
    __table_args__ = (
        CheckConstraint("spent_minor BETWEEN 0 AND sum_minor", name="spent_within_sum"),
        Index(None, "gtin", "receipt_id", postgresql_where=text("gtin IS NOT NULL")),
    )

    receipt_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("receipts.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    position: Mapped[int]
    name: Mapped[str]
    qty: Mapped[Decimal] = mapped_column(Numeric(13, 6))
    price_minor: Mapped[int] = mapped_column(BigInteger)
    sum_minor: Mapped[int] = mapped_column(BigInteger)
    # `sum_minor`, prorated when the receipt's items add up to more than its total.
    spent_minor: Mapped[int] = mapped_column(BigInteger)
    category: Mapped[Category]
    # Not a foreign key: the catalogue may gain the product, or a blacklist its GTIN, later.
    gtin: Mapped[str | None] = mapped_column(GtinColumn)
    # False for an item that was entered by hand and matches no line of the fiscal document.
    is_fetched: Mapped[bool]


class FiscalDriveStore(Base):
    """The store name that a user's receipts from one till get."""

    __tablename__ = "fiscal_drive_stores"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    fiscal_drive: Mapped[str] = mapped_column(primary_key=True)
    store_name: Mapped[str]


class CategoryCorrection(Base):
    """The category that a user chose for an item name."""

    __tablename__ = "category_corrections"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    name_key: Mapped[str] = mapped_column(primary_key=True)
    category: Mapped[Category]


class ProductLink(Base):
    """The product that a user picked for an item name at one store."""

    __tablename__ = "product_links"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    store_key: Mapped[str] = mapped_column(primary_key=True)
    name_key: Mapped[str] = mapped_column(primary_key=True)
    gtin: Mapped[str] = mapped_column(GtinColumn)


class DismissedBlacklistNotice(Base):
    __tablename__ = "dismissed_blacklist_notices"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    gtin: Mapped[str] = mapped_column(GtinColumn, primary_key=True)


IS_NOT_DELETED = Receipt.deleted_at.is_(None)
IS_PURCHASE = Receipt.op_type == PURCHASE_OP_TYPE
