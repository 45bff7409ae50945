"""The transitions of "Fetch items": parsed → fetching → itemized or fetchFailed."""

from collections.abc import Iterable

import structlog
from sqlalchemy import select

from tillfinch.config import get_settings
from tillfinch.database import allow_writing, db, get_utc_now
from tillfinch.events.publishing import AccountTopic, publish_account_change
from tillfinch.receipts import preferences
from tillfinch.receipts.failures import FetchFailure, ReceiptLookupError
from tillfinch.receipts.fiscal_documents import FiscalDocument
from tillfinch.receipts.items import merge_fetched_items
from tillfinch.receipts.lookup import request_fiscal_document
from tillfinch.receipts.models import Receipt, ReceiptState
from tillfinch.receipts.service import commit_receipt

RETRY_DELAYS_SECONDS = (2, 4, 8, 16)

logger = structlog.get_logger()


def start_fetch(receipt: Receipt) -> bool:
    """Move the locked `receipt` to `fetching`, and return whether a task must be enqueued."""
    is_in_progress = receipt.state is ReceiptState.FETCHING and not receipt.is_fetch_overdue
    if is_in_progress or receipt.has_fetched_items:
        return False
    if get_settings().receipt_lookup_url is None:
        receipt.set_state(ReceiptState.FETCH_FAILED, FetchFailure.NOT_CONFIGURED)
    else:
        receipt.set_state(ReceiptState.FETCHING)
    commit_receipt(receipt)
    return receipt.state is ReceiptState.FETCHING


def attempt_fetch(receipt_id: int, retry_count: int) -> int | None:
    """Make one lookup. Return the delay in seconds before the next, or None if there is none."""
    settings = get_settings()
    receipt = _lock_fetching_receipt(receipt_id)
    # The row lock and the connection are released for the duration of the HTTP request.
    db.session.commit()
    if receipt is None or receipt.fetch_deadline is None:
        return None
    if settings.receipt_lookup_url is None:
        fail_fetch(receipt_id, FetchFailure.NOT_CONFIGURED)
        return None
    try:
        document = request_fiscal_document(
            receipt.code, settings.receipt_lookup_url, settings.receipt_lookup_token
        )
    except ReceiptLookupError as error:
        logger.warning("receipt_lookup_failed", failure=error.failure, retry_count=retry_count)
        if error.is_transient and retry_count < len(RETRY_DELAYS_SECONDS):
            delay_seconds = max(RETRY_DELAYS_SECONDS[retry_count], error.retry_after_seconds)
            if delay_seconds < (receipt.fetch_deadline - get_utc_now()).total_seconds():
                return delay_seconds
        fail_fetch(receipt_id, error.failure)
    else:
        complete_fetch(receipt_id, document)
    return None


def complete_fetch(receipt_id: int, document: FiscalDocument) -> None:
    receipt = _lock_fetching_receipt(receipt_id)
    if receipt is None:
        return
    if receipt.store_name is None:
        remembered_name = preferences.find_store_name(receipt.user_id, receipt.fiscal_drive)
        if store_name := remembered_name or document.store_name:
            preferences.set_store_name(receipt, store_name)
    merge_fetched_items(receipt, document.items)
    receipt.set_state(ReceiptState.ITEMIZED)
    commit_receipt(receipt)


def fail_fetch(receipt_id: int, failure: FetchFailure) -> None:
    if receipt := _lock_fetching_receipt(receipt_id):
        receipt.set_state(ReceiptState.FETCH_FAILED, failure)
        commit_receipt(receipt)


def fail_overdue_fetches() -> None:
    overdue_receipts = db.session.scalars(
        select(Receipt)
        .where(Receipt.fetch_deadline <= get_utc_now())
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    for receipt in overdue_receipts:
        receipt.set_state(ReceiptState.FETCH_FAILED, FetchFailure.TIMEOUT)
        publish_account_change(receipt.user_id, AccountTopic.RECEIPTS)
    db.session.commit()


def settle_overdue_fetches(receipts: Iterable[Receipt]) -> None:
    """Time out `receipts` on read, since no sweep runs while the worker is down."""
    if any(receipt.is_fetch_overdue for receipt in receipts):
        with allow_writing():
            fail_overdue_fetches()


def _lock_fetching_receipt(receipt_id: int) -> Receipt | None:
    return db.session.scalar(
        select(Receipt)
        .filter_by(id=receipt_id, state=ReceiptState.FETCHING)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
