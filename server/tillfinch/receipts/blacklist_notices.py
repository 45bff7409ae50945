"""Notices about bought products that are on a blacklist.

A notice derives from the receipts and the current blacklist, so a member who was offline during
the import still gets it, and a delisting withdraws it. Only dismissals are stored.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Text, any_, delete, exists, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, distinct_on, insert

from tillfinch.database import db
from tillfinch.events.publishing import AccountTopic, Notice, publish_account_change
from tillfinch.quality.models import Finding, FindingKind
from tillfinch.quality.signals import products_blacklisted
from tillfinch.receipts.models import (
    IS_NOT_DELETED,
    IS_PURCHASE,
    DismissedBlacklistNotice,
    Receipt,
    ReceiptItem,
)
from tillfinch.receipts.schemas import BlacklistNotice


def list_notices(user_id: UUID) -> list[BlacklistNotice]:
    """Return one notice for each blacklisted product, latest purchase first."""
    is_dismissed = exists().where(
        DismissedBlacklistNotice.user_id == user_id,
        DismissedBlacklistNotice.gtin == ReceiptItem.gtin,
    )
    rows = db.session.execute(
        select(
            ReceiptItem.gtin.label("product_id"),
            ReceiptItem.name.label("item_name"),
            Finding.text.label("reason"),
            Receipt.public_id.label("receipt_id"),
            Receipt.purchased_at,
        )
        .join_from(Receipt, ReceiptItem)
        .join(Finding, Finding.gtin == ReceiptItem.gtin)
        .where(Receipt.user_id == user_id, IS_NOT_DELETED, IS_PURCHASE, ~is_dismissed)
        .where(Finding.kind == FindingKind.BLACKLISTING, ~Finding.is_delisted)
        .ext(distinct_on(ReceiptItem.gtin))
        .order_by(ReceiptItem.gtin, Receipt.purchased_at.desc(), Finding.published_on.desc())
    )
    notices = [BlacklistNotice.model_validate(row) for row in rows]
    return sorted(notices, key=lambda notice: notice.purchased_at, reverse=True)


def dismiss_notice(user_id: UUID, gtin: str) -> None:
    db.session.execute(
        insert(DismissedBlacklistNotice).values(user_id=user_id, gtin=gtin).on_conflict_do_nothing()
    )
    publish_account_change(user_id, AccountTopic.RECEIPTS)
    db.session.commit()


@products_blacklisted.connect
def notify_buyers(gtins: Collection[str]) -> None:
    """Send each buyer of `gtins` one live notice, which opens their latest such receipt."""
    any_gtin = any_(literal(list(gtins), ARRAY(Text)))
    # A dismissal covered an earlier listing of the product, which has since been withdrawn.
    db.session.execute(
        delete(DismissedBlacklistNotice).where(DismissedBlacklistNotice.gtin == any_gtin)
    )
    purchases = db.session.execute(
        select(Receipt.user_id, Receipt.public_id, ReceiptItem.name)
        .join(Receipt.items)
        .where(ReceiptItem.gtin == any_gtin, IS_NOT_DELETED, IS_PURCHASE)
        .ext(distinct_on(Receipt.user_id))
        .order_by(Receipt.user_id, Receipt.purchased_at.desc())
    )
    for user_id, public_id, item_name in purchases:
        notice = Notice(f"You bought {item_name}. It is now blacklisted.", f"receipt/{public_id}")
        publish_account_change(user_id, AccountTopic.RECEIPTS, notice)
