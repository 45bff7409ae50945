"""Three months of receipts for the member login, dated from today."""

from datetime import datetime, time, timedelta
from random import Random

from sqlalchemy import select

from dev.demo.accounts import MEMBER_EMAIL
from dev.demo.baskets import Line, build_basket, build_product_line
from dev.demo.catalogue import get_demo_product
from tillfinch.database import db, get_utc_now
from tillfinch.receipts.failures import FetchFailure
from tillfinch.receipts.fiscal_documents import FiscalItem
from tillfinch.receipts.items import merge_fetched_items
from tillfinch.receipts.models import PURCHASE_OP_TYPE, REFUND_OP_TYPE, Receipt, ReceiptState
from tillfinch.receipts.schemas import ReceiptCreation
from tillfinch.receipts.service import create_receipt
from tillfinch.users.models import User
from tillfinch.users.service import get_or_create_user

_FISCAL_DRIVES = {
    "Greenmart": "9999078911110001",
    "Basket Lane": "9999078911110002",
    "Cornerly": "9999078911110003",
    "Dom Market": "9999078911110004",
    "Fairday": "9999078911110005",
    None: "9999078911110006",
}
_STORE_NAMES = [store_name for store_name in _FISCAL_DRIVES if store_name]


def load_receipts() -> None:
    member = get_or_create_user(MEMBER_EMAIL)
    if db.session.scalar(select(Receipt.id).filter_by(user_id=member.id).limit(1)):
        return
    random = Random(6)
    for days_ago in (0, *range(6, 84, 3)):
        lines = build_basket(random, random.randint(8, 11))
        _add_itemized_receipt(member, random.choice(_STORE_NAMES), days_ago, lines)

    sausages = build_product_line(get_demo_product("Milk sausages"))
    _add_itemized_receipt(member, "Cornerly", 2, [sausages, *build_basket(random, 5)])
    batteries = build_product_line(get_demo_product("AA batteries"))
    _add_itemized_receipt(member, "Dom Market", 1, [batteries], REFUND_OP_TYPE)
    failed_receipt = _add_receipt(member, None, 4, 121040, PURCHASE_OP_TYPE)
    failed_receipt.set_state(ReceiptState.FETCH_FAILED, FetchFailure.NOT_READY)
    db.session.commit()


def _add_receipt(
    member: User, store_name: str | None, days_ago: int, total_minor: int, op_type: int
) -> Receipt:
    purchase_date = get_utc_now().date() - timedelta(days=days_ago)
    purchase_time = time(hour=9 + days_ago * 5 % 12, minute=(30 + days_ago * 16) % 60)
    creation = ReceiptCreation(
        fiscal_drive=_FISCAL_DRIVES[store_name],
        doc_number=str(50_000 - days_ago),
        fiscal_sign=str(3_100_000_000 + days_ago * 7919),
        purchased_at=datetime.combine(purchase_date, purchase_time),
        total_minor=total_minor,
        op_type=op_type,
        store_name=store_name,
    )
    return create_receipt(member.id, creation)


def _add_itemized_receipt(
    member: User, store_name: str, days_ago: int, lines: list[Line], op_type: int = PURCHASE_OP_TYPE
) -> None:
    receipt = _add_receipt(
        member, store_name, days_ago, sum(line["sum"] for line in lines), op_type
    )
    merge_fetched_items(receipt, [FiscalItem.model_validate(line) for line in lines])
    receipt.set_state(ReceiptState.ITEMIZED)
