"""Creating, finding, editing and deleting receipts."""

from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, select
from sqlalchemy.dialects.postgresql import insert
from werkzeug.datastructures import FileStorage

from tillfinch.database import db, get_utc_now, run_after_commit
from tillfinch.errors import ApiError
from tillfinch.events.publishing import AccountTopic, publish_account_change
from tillfinch.receipts import preferences, quotas
from tillfinch.receipts.codes import build_receipt_id
from tillfinch.receipts.models import DELETED_RECEIPT_RETENTION, IS_NOT_DELETED, Receipt
from tillfinch.receipts.months import is_purchased_in
from tillfinch.receipts.schemas import ReceiptCreation, ReceiptListQuery
from tillfinch.schemas import PAGE_SIZE
from tillfinch.uploads.service import delete_private_image, store_private_image
from tillfinch.users.models import User
from tillfinch.users.signals import account_deleting


def _select_receipt(user_id: UUID, public_id: str) -> Select[Receipt]:
    return select(Receipt).filter_by(user_id=user_id, public_id=public_id)


def _require_receipt(receipt: Receipt | None) -> Receipt:
    if receipt is None:
        raise ApiError(404, "receipt_not_found", "This receipt has been deleted.")
    return receipt


def find_receipt(user_id: UUID, public_id: str, *, lock: bool = False) -> Receipt | None:
    """With `lock`, the receipt and its items can be changed safely until the commit."""
    statement = _select_receipt(user_id, public_id).where(IS_NOT_DELETED)
    if lock:
        statement = statement.with_for_update().execution_options(populate_existing=True)
    return db.session.scalar(statement)


def get_receipt(user_id: UUID, public_id: str, *, lock: bool = False) -> Receipt:
    return _require_receipt(find_receipt(user_id, public_id, lock=lock))


def list_receipts(user_id: UUID, query: ReceiptListQuery) -> Sequence[Receipt]:
    """Return a page of receipts, latest first, and one more if a next page exists."""
    return db.session.scalars(
        select(Receipt)
        .where(Receipt.user_id == user_id, IS_NOT_DELETED, is_purchased_in(query.month))
        .order_by(Receipt.purchased_at.desc(), Receipt.id.desc())
        .offset(query.offset)
        .limit(PAGE_SIZE + 1)
    ).all()


def commit_receipt(receipt: Receipt) -> None:
    publish_account_change(receipt.user_id, AccountTopic.RECEIPTS)
    db.session.commit()


def create_receipt(user_id: UUID, creation: ReceiptCreation) -> Receipt:
    """Store a receipt, or return the user's existing one with the same fiscal numbers."""
    public_id = build_receipt_id(creation.fiscal_drive, creation.doc_number, creation.fiscal_sign)
    _purge_receipts(Receipt.user_id == user_id, Receipt.public_id == public_id, ~IS_NOT_DELETED)
    inserted_id = db.session.scalar(
        insert(Receipt)
        .values(
            **creation.model_dump(exclude={"store_name"}),
            user_id=user_id,
            public_id=public_id,
            store_name=preferences.find_store_name(user_id, creation.fiscal_drive),
        )
        .on_conflict_do_nothing()
        .returning(Receipt.id)
    )
    receipt = get_receipt(user_id, public_id, lock=True)
    if inserted_id is not None:
        quotas.check_receipt_quota(receipt)
    if creation.store_name and (inserted_id is not None or receipt.store_name is None):
        preferences.set_store_name(receipt, creation.store_name)
    commit_receipt(receipt)
    return receipt


def rename_store(receipt: Receipt, store_name: str) -> None:
    preferences.set_store_name(receipt, store_name)
    commit_receipt(receipt)


def attach_photo(user_id: UUID, public_id: str, photo: FileStorage) -> None:
    # A large photo takes seconds to convert, so that follows a first check and holds no connection.
    quotas.check_photo_quota(get_receipt(user_id, public_id))
    db.session.commit()
    file_name = store_private_image(photo)
    try:
        receipt = get_receipt(user_id, public_id, lock=True)
        quotas.check_photo_quota(receipt)
        _delete_photo_file(receipt.photo_file_name)
        receipt.photo_file_name = file_name
        commit_receipt(receipt)
    except Exception:
        delete_private_image(file_name)
        raise


def remove_photo(receipt: Receipt) -> None:
    _delete_photo_file(receipt.photo_file_name)
    receipt.photo_file_name = None
    commit_receipt(receipt)


def delete_receipt(receipt: Receipt) -> None:
    receipt.deleted_at = get_utc_now()
    commit_receipt(receipt)


def restore_receipt(user_id: UUID, public_id: str) -> None:
    statement = _select_receipt(user_id, public_id).with_for_update()
    receipt = _require_receipt(db.session.scalar(statement))
    receipt.deleted_at = None
    commit_receipt(receipt)


def purge_deleted_receipts() -> None:
    _purge_receipts(Receipt.deleted_at < get_utc_now() - DELETED_RECEIPT_RETENTION)
    db.session.commit()


@account_deleting.connect
def purge_account_receipts(user: User) -> None:
    _purge_receipts(Receipt.user_id == user.id)


def _purge_receipts(*conditions: ColumnElement[bool]) -> None:
    statement = delete(Receipt).where(*conditions).returning(Receipt.photo_file_name)
    for photo_file_name in db.session.scalars(statement):
        _delete_photo_file(photo_file_name)


def _delete_photo_file(file_name: str | None) -> None:
    if file_name is not None:
        run_after_commit(partial(delete_private_image, file_name))
