"""Response bodies for one receipt."""

from tillfinch.quality.service import get_verdicts
from tillfinch.receipts.models import Receipt
from tillfinch.receipts.preferences import find_active_products
from tillfinch.receipts.savings import find_best_savings
from tillfinch.receipts.schemas import ReceiptDetail, ReceiptLine, ReceiptSummary


def build_receipt_summary(receipt: Receipt) -> ReceiptSummary:
    return ReceiptSummary(
        id=receipt.public_id,
        store_name=receipt.store_name,
        purchased_at=receipt.purchased_at,
        total_minor=receipt.total_minor,
        op_type=receipt.op_type,
        state=receipt.state,
        item_count=receipt.item_count,
    )


def build_receipt_detail(receipt: Receipt, region: str | None) -> ReceiptDetail:
    item_total_minor = sum(item.sum_minor for item in receipt.items)
    return ReceiptDetail(
        **dict(build_receipt_summary(receipt)),
        fiscal_drive=receipt.fiscal_drive,
        doc_number=receipt.doc_number,
        fiscal_sign=receipt.fiscal_sign,
        fetch_failure=receipt.fetch_failure,
        has_fetched_items=receipt.has_fetched_items,
        items=_build_lines(receipt),
        unitemized_minor=max(receipt.total_minor - item_total_minor, 0),
        discount_minor=max(item_total_minor - receipt.total_minor, 0),
        photo_url=_build_photo_url(receipt),
        savings=find_best_savings(receipt, region) if region else None,
    )


def _build_lines(receipt: Receipt) -> list[ReceiptLine]:
    products = find_active_products(receipt.items)
    verdicts = get_verdicts({item.gtin for item in receipt.items if item.gtin})
    return [
        ReceiptLine(
            id=item.id,
            name=item.name,
            qty=float(item.qty),
            price_minor=item.price_minor,
            sum_minor=item.sum_minor,
            category=item.category,
            product_id=item.gtin,
            product_name=products[item.gtin].name if item.gtin in products else None,
            blacklist_reason=verdicts[item.gtin].blacklist_reason if item.gtin else None,
        )
        for item in receipt.items
    ]


def _build_photo_url(receipt: Receipt) -> str | None:
    if receipt.photo_file_name is None:
        return None
    # The query string gives a replaced photo a new address in the phone's image cache.
    return f"/receipts/{receipt.public_id}/photo?version={receipt.photo_file_name}"
