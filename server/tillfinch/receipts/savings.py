"""What a receipt's items cost at the other stores of a region."""

from collections import defaultdict

from tillfinch.prices.comparison import get_latest_store_prices
from tillfinch.receipts.models import PURCHASE_OP_TYPE, Receipt, ReceiptItem
from tillfinch.receipts.schemas import ComparedItem, ReceiptSavings
from tillfinch.stores.names import get_store_name_key


def find_best_savings(receipt: Receipt, region: str) -> ReceiptSavings | None:
    """Return the store that saves most or, if none saves, the one that has most of the items."""
    # A store's price is for one pack, so it cannot be compared with goods sold by weight.
    items = [item for item in receipt.items if item.gtin and item.qty >= 1 and item.qty % 1 == 0]
    if receipt.op_type != PURCHASE_OP_TYPE or not items:
        return None
    prices_by_store: dict[str, dict[str, int]] = defaultdict(dict)
    for price in get_latest_store_prices({item.gtin for item in items if item.gtin}, region):
        prices_by_store[price.store_name][price.gtin] = price.amount_minor
    candidates = [
        _compare_items(store_name, prices, items)
        for store_name, prices in sorted(prices_by_store.items())
        if get_store_name_key(store_name) != get_store_name_key(receipt.store_name or "")
    ]
    return max(
        candidates,
        key=lambda savings: (savings.saved_minor, len(savings.items), -savings.store_minor),
        default=None,
    )


def _compare_items(
    store_name: str, price_by_gtin: dict[str, int], items: list[ReceiptItem]
) -> ReceiptSavings:
    compared_items = [
        ComparedItem(
            id=item.id,
            name=item.name,
            product_id=item.gtin,
            paid_minor=item.spent_minor,
            store_minor=price_by_gtin[item.gtin] * int(item.qty),
        )
        for item in items
        if item.gtin is not None and item.gtin in price_by_gtin
    ]
    paid_minor = sum(item.paid_minor for item in compared_items)
    store_minor = sum(item.store_minor for item in compared_items)
    return ReceiptSavings(
        store_name=store_name,
        items=compared_items,
        paid_minor=paid_minor,
        store_minor=store_minor,
        saved_minor=max(paid_minor - store_minor, 0),
    )
