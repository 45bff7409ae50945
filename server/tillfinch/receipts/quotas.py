"""What one member may store. A deleted receipt counts, with its photo, until it is purged."""

from sqlalchemy import ColumnElement, func, select

from tillfinch.database import db
from tillfinch.errors import ApiError
from tillfinch.receipts.models import DELETED_RECEIPT_RETENTION, Receipt

MAX_RECEIPT_COUNT = 50_000
MAX_PHOTO_COUNT = 5_000


def _count_other_receipts(receipt: Receipt, *conditions: ColumnElement[bool]) -> int:
    return db.session.scalars(
        select(func.count()).where(
            Receipt.user_id == receipt.user_id, Receipt.public_id != receipt.public_id, *conditions
        )
    ).one()


def check_receipt_quota(new_receipt: Receipt) -> None:
    if _count_other_receipts(new_receipt) >= MAX_RECEIPT_COUNT:
        raise ApiError(
            409,
            "too_many_receipts",
            f"You can keep up to {MAX_RECEIPT_COUNT:,} receipts. Delete old ones, and you can add "
            f"more {DELETED_RECEIPT_RETENTION.days} days later.",
        )


def check_photo_quota(receipt: Receipt) -> None:
    """A receipt's photo can always be replaced, so a replay succeeds."""
    if receipt.photo_file_name is not None:
        return
    if _count_other_receipts(receipt, Receipt.photo_file_name.is_not(None)) >= MAX_PHOTO_COUNT:
        raise ApiError(
            409,
            "too_many_photos",
            f"You can keep up to {MAX_PHOTO_COUNT:,} receipt photos. Remove one from an older "
            "receipt to add this one.",
        )
