"""Changes to the items of a receipt. The caller holds the receipt's row lock."""

from collections import Counter
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from tillfinch.categories import Category
from tillfinch.errors import ApiError
from tillfinch.money import MAX_AMOUNT_MINOR, divide_half_up
from tillfinch.products.lookup import get_visible_product
from tillfinch.receipts import preferences
from tillfinch.receipts.allocation import prorate_item_sums
from tillfinch.receipts.fiscal_documents import MAX_ITEM_COUNT, FiscalItem
from tillfinch.receipts.models import Receipt, ReceiptItem, ReceiptState
from tillfinch.receipts.schemas import ReceiptItemCreation, ReceiptItemUpdate
from tillfinch.receipts.service import commit_receipt
from tillfinch.users.models import User

UNNAMED_ITEM_NAME = "Unnamed item"


def add_item(receipt: Receipt, creation: ReceiptItemCreation) -> None:
    """Add an item that was entered by hand. An id that the receipt already holds is ignored."""
    if _find_item(receipt, creation.id) is not None:
        return
    if len(receipt.items) >= MAX_ITEM_COUNT:
        raise ApiError(422, "too_many_items", f"A receipt can have up to {MAX_ITEM_COUNT} items.")
    item = ReceiptItem(
        id=creation.id,
        name=creation.name,
        qty=creation.qty,
        price_minor=_calculate_unit_price(creation.sum_minor, creation.qty),
        sum_minor=creation.sum_minor,
        is_fetched=False,
    )
    preferences.classify_items(receipt, [item])
    if creation.category is not None:
        preferences.correct_category(receipt, item, creation.category)
    _set_items(receipt, [*receipt.items, item])
    if receipt.state is not ReceiptState.FETCHING:
        receipt.set_state(ReceiptState.ITEMIZED)
    commit_receipt(receipt)


def update_item(receipt: Receipt, item_id: UUID, update: ReceiptItemUpdate, user: User) -> None:
    item = _find_item(receipt, item_id)
    if item is None:
        raise ApiError(404, "item_not_found", "This item has been deleted.")
    if update.name is not None:
        item.name = update.name
        if item.category is Category.UNCATEGORISED:
            preferences.classify_items(receipt, [item])
    if update.product_id is not None:
        preferences.link_product(receipt, item, get_visible_product(update.product_id, user))
    elif "product_id" in update.model_fields_set:
        preferences.unlink_product(receipt, item)
    if update.category is not None:
        preferences.correct_category(receipt, item, update.category)
    if update.qty is not None or update.sum_minor is not None:
        item.qty = update.qty or item.qty
        item.sum_minor = item.sum_minor if update.sum_minor is None else update.sum_minor
        item.price_minor = _calculate_unit_price(item.sum_minor, item.qty)
    _set_items(receipt, receipt.items)
    commit_receipt(receipt)


def delete_item(receipt: Receipt, item_id: UUID) -> None:
    _set_items(receipt, [item for item in receipt.items if item.id != item_id])
    if not receipt.items and receipt.state is ReceiptState.ITEMIZED:
        receipt.set_state(ReceiptState.PARSED)
    commit_receipt(receipt)


def merge_fetched_items(receipt: Receipt, fiscal_items: Sequence[FiscalItem]) -> None:
    """Add a fiscal document's lines to `receipt` and keep the items that were entered by hand.

    An entered item stands in for the first line with the same sum, so that it is counted once.
    """
    entered_items = list(receipt.items)
    fetched_items = [_build_fetched_item(fiscal_item) for fiscal_item in fiscal_items]
    preferences.classify_items(receipt, fetched_items)
    merged_items = []
    for fetched_item in fetched_items:
        item = next(
            (item for item in entered_items if item.sum_minor == fetched_item.sum_minor), None
        )
        if item is None:
            merged_items.append(fetched_item)
            continue
        entered_items.remove(item)
        item.is_fetched = True
        item.gtin = item.gtin or fetched_item.gtin
        if item.category is Category.UNCATEGORISED:
            item.category = fetched_item.category
        merged_items.append(item)
    _set_items(receipt, merged_items + entered_items)


def _build_fetched_item(fiscal_item: FiscalItem) -> ReceiptItem:
    return ReceiptItem(
        name=fiscal_item.name or UNNAMED_ITEM_NAME,
        qty=fiscal_item.quantity,
        price_minor=fiscal_item.price,
        sum_minor=fiscal_item.sum,
        gtin=fiscal_item.gtin,
        is_fetched=True,
    )


def _find_item(receipt: Receipt, item_id: UUID) -> ReceiptItem | None:
    return next((item for item in receipt.items if item.id == item_id), None)


def _calculate_unit_price(sum_minor: int, quantity: Decimal) -> int:
    if quantity == 0:
        return sum_minor
    numerator, denominator = quantity.as_integer_ratio()
    price_minor = divide_half_up(sum_minor * denominator, numerator)
    if price_minor > MAX_AMOUNT_MINOR:
        raise ApiError(422, "invalid_quantity", "That quantity is too small for the amount.")
    return price_minor


def _set_items(receipt: Receipt, items: Sequence[ReceiptItem]) -> None:
    """Replace the items, and update every stored value that derives from them."""
    spent_amounts = prorate_item_sums(receipt.total_minor, [item.sum_minor for item in items])
    category_amounts: Counter[str] = Counter()
    for position, (item, spent_minor) in enumerate(zip(items, spent_amounts, strict=True)):
        item.position = position
        item.spent_minor = spent_minor
        category_amounts[item.category] += spent_minor
    receipt.items = list(items)
    receipt.item_count = len(items)
    receipt.category_amounts = dict(category_amounts)
