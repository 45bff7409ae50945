from flask import Response

from tillfinch.auth.access import MEMBER, get_current_user
from tillfinch.database import get_utc_now
from tillfinch.errors import ApiError
from tillfinch.receipts import blacklist_notices, fetching, items, preferences, service, spending
from tillfinch.receipts.details import build_receipt_detail, build_receipt_summary
from tillfinch.receipts.models import Receipt
from tillfinch.receipts.schemas import (
    BlacklistNoticeList,
    CategoryItemPage,
    CategoryItemsQuery,
    MonthTotalList,
    ReceiptCreation,
    ReceiptDetail,
    ReceiptItemCreation,
    ReceiptItemPath,
    ReceiptItemUpdate,
    ReceiptListQuery,
    ReceiptPage,
    ReceiptPath,
    ReceiptPhotoForm,
    ReceiptStatus,
    ReceiptSummary,
    ReceiptUpdate,
    Spending,
    SpendingQuery,
)
from tillfinch.receipts.tasks import enqueue_fetch
from tillfinch.regions.selection import resolve_region
from tillfinch.routing import create_blueprint
from tillfinch.schemas import GtinPath, RegionQuery
from tillfinch.uploads.requests import accept_photo_uploads
from tillfinch.uploads.routes import JPEG_RESPONSE
from tillfinch.uploads.service import send_private_image

blueprint = create_blueprint("receipts")
accept_photo_uploads(blueprint)


def _lock_receipt(path: ReceiptPath) -> Receipt:
    return service.get_receipt(get_current_user().id, path.id, lock=True)


def _lock_receipt_if_present(path: ReceiptPath) -> Receipt | None:
    return service.find_receipt(get_current_user().id, path.id, lock=True)


@blueprint.post("/receipts", security=MEMBER, responses={200: ReceiptSummary})
def create_receipt(body: ReceiptCreation) -> ReceiptSummary:
    return build_receipt_summary(service.create_receipt(get_current_user().id, body))


@blueprint.get("/receipts", security=MEMBER, responses={200: ReceiptPage})
def list_receipts(query: ReceiptListQuery) -> ReceiptPage:
    receipts = service.list_receipts(get_current_user().id, query)
    fetching.settle_overdue_fetches(receipts)
    summaries = [build_receipt_summary(receipt) for receipt in receipts]
    return ReceiptPage.from_lookahead(summaries, query.page)


@blueprint.get("/receipts/<id>", security=MEMBER, responses={200: ReceiptDetail})
def get_receipt(path: ReceiptPath, query: RegionQuery) -> ReceiptDetail:
    receipt = service.get_receipt(get_current_user().id, path.id)
    fetching.settle_overdue_fetches([receipt])
    return build_receipt_detail(receipt, resolve_region(query.region))


@blueprint.patch("/receipts/<id>", security=MEMBER, responses={204: None})
def update_receipt(path: ReceiptPath, body: ReceiptUpdate) -> None:
    service.rename_store(_lock_receipt(path), body.store_name)


@blueprint.delete("/receipts/<id>", security=MEMBER, responses={204: None})
def delete_receipt(path: ReceiptPath) -> None:
    if receipt := _lock_receipt_if_present(path):
        service.delete_receipt(receipt)


@blueprint.post("/receipts/<id>/restore", security=MEMBER, responses={204: None})
def restore_receipt(path: ReceiptPath) -> None:
    service.restore_receipt(get_current_user().id, path.id)


@blueprint.get("/receipts/<id>/status", security=MEMBER, responses={200: ReceiptStatus})
def get_receipt_status(path: ReceiptPath) -> ReceiptStatus:
    user_id = get_current_user().id
    return ReceiptStatus(
        is_saved=service.find_receipt(user_id, path.id) is not None,
        store_name=preferences.find_store_name(user_id, path.fiscal_drive),
    )


@blueprint.post("/receipts/<id>/fetch-items", security=MEMBER, responses={200: ReceiptSummary})
def fetch_items(path: ReceiptPath) -> ReceiptSummary:
    receipt = _lock_receipt(path)
    if fetching.start_fetch(receipt):
        enqueue_fetch(receipt.id)
    return build_receipt_summary(receipt)


@blueprint.post("/receipts/<id>/items", security=MEMBER, responses={204: None})
def add_item(path: ReceiptPath, body: ReceiptItemCreation) -> None:
    items.add_item(_lock_receipt(path), body)


@blueprint.patch("/receipts/<id>/items/<itemId>", security=MEMBER, responses={204: None})
def update_item(path: ReceiptItemPath, body: ReceiptItemUpdate) -> None:
    items.update_item(_lock_receipt(path), path.item_id, body, get_current_user())


@blueprint.delete("/receipts/<id>/items/<itemId>", security=MEMBER, responses={204: None})
def delete_item(path: ReceiptItemPath) -> None:
    if receipt := _lock_receipt_if_present(path):
        items.delete_item(receipt, path.item_id)


@blueprint.put("/receipts/<id>/photo", security=MEMBER, responses={204: None})
def attach_photo(path: ReceiptPath, form: ReceiptPhotoForm) -> None:
    service.attach_photo(get_current_user().id, path.id, form.photo)


@blueprint.get("/receipts/<id>/photo", security=MEMBER, responses={200: JPEG_RESPONSE})
def get_photo(path: ReceiptPath) -> Response:
    file_name = service.get_receipt(get_current_user().id, path.id).photo_file_name
    if file_name is None:
        raise ApiError(404, "photo_not_found", "This receipt has no photo.")
    return send_private_image(file_name)


@blueprint.delete("/receipts/<id>/photo", security=MEMBER, responses={204: None})
def remove_photo(path: ReceiptPath) -> None:
    if receipt := _lock_receipt_if_present(path):
        service.remove_photo(receipt)


@blueprint.get("/spending", security=MEMBER, responses={200: Spending})
def get_spending(query: SpendingQuery) -> Spending:
    today = query.today or get_utc_now().date()
    return spending.get_spending(get_current_user().id, query.month, today)


@blueprint.get("/spending/months", security=MEMBER, responses={200: MonthTotalList})
def list_month_totals() -> MonthTotalList:
    return MonthTotalList(items=spending.list_month_totals(get_current_user().id))


@blueprint.get("/spending/items", security=MEMBER, responses={200: CategoryItemPage})
def list_category_items(query: CategoryItemsQuery) -> CategoryItemPage:
    category_items = spending.list_category_items(get_current_user().id, query)
    return CategoryItemPage.from_lookahead(category_items, query.page)


@blueprint.get("/blacklist-notices", security=MEMBER, responses={200: BlacklistNoticeList})
def list_blacklist_notices() -> BlacklistNoticeList:
    return BlacklistNoticeList(items=blacklist_notices.list_notices(get_current_user().id))


@blueprint.delete("/blacklist-notices/<gtin>", security=MEMBER, responses={204: None})
def dismiss_blacklist_notice(path: GtinPath) -> None:
    blacklist_notices.dismiss_notice(get_current_user().id, path.gtin)
