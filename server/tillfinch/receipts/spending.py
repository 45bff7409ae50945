"""Monthly totals and category shares. docs/receipts.md explains how spending is counted."""

from collections import Counter
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    SQLColumnExpression,
    and_,
    cast,
    func,
    null,
    select,
)

from tillfinch.categories import Category
from tillfinch.database import db
from tillfinch.money import divide_half_up
from tillfinch.receipts.allocation import distribute_proportionally
from tillfinch.receipts.models import (
    IS_NOT_DELETED,
    IS_PURCHASE,
    REFUND_OP_TYPE,
    Receipt,
    ReceiptItem,
)
from tillfinch.receipts.months import (
    get_first_day,
    get_last_day,
    is_purchased_between,
    is_purchased_in,
)
from tillfinch.receipts.schemas import (
    CategoryItem,
    CategoryItemsQuery,
    CategoryShare,
    MonthTotal,
    Spending,
    SpendingComparison,
)
from tillfinch.schemas import PAGE_SIZE


def _is_owned_by(user_id: UUID) -> ColumnElement[bool]:
    return and_(Receipt.user_id == user_id, IS_NOT_DELETED)


def _sum_amounts(
    column: SQLColumnExpression[int], *conditions: ColumnElement[bool]
) -> ColumnElement[int]:
    return cast(func.coalesce(func.sum(column).filter(*conditions), 0), BigInteger)


_SELECT_TOTALS = select(
    func.count(),
    _sum_amounts(Receipt.total_minor, IS_PURCHASE),
    _sum_amounts(Receipt.total_minor, Receipt.op_type == REFUND_OP_TYPE),
    *(
        _sum_amounts(cast(Receipt.category_amounts[category.value], BigInteger), IS_PURCHASE)
        for category in Category
    ),
)


def get_spending(user_id: UUID, month: str, today: date) -> Spending:
    # One statement reads one snapshot, so the categories agree with the total during a write.
    receipt_count, total_minor, refund_minor, *amounts = db.session.execute(
        _SELECT_TOTALS.where(_is_owned_by(user_id), is_purchased_in(month))
    ).one()
    item_amounts = dict(zip(Category, amounts, strict=True))
    return Spending(
        month=month,
        total_minor=total_minor,
        refund_minor=refund_minor,
        net_minor=total_minor - refund_minor,
        receipt_count=receipt_count,
        categories=_rank_categories(total_minor, item_amounts),
        comparison=_compare_with_previous_month(user_id, month, today, total_minor),
    )


def _rank_categories(total_minor: int, item_amounts: dict[Category, int]) -> list[CategoryShare]:
    if total_minor == 0:
        return []
    unitemized_minor = total_minor - sum(item_amounts.values())
    amounts = Counter(item_amounts) + Counter({Category.UNCATEGORISED: unitemized_minor})
    categories = sorted(amounts, key=lambda category: (-amounts[category], category))
    percents = distribute_proportionally(100, [amounts[category] for category in categories])
    return [
        CategoryShare(category=category, amount_minor=amounts[category], share_percent=percent)
        for category, percent in zip(categories, percents, strict=True)
    ]


def _compare_with_previous_month(
    user_id: UUID, month: str, today: date, total_minor: int
) -> SpendingComparison | None:
    """Compare a month in progress with the same days of the previous month, any other with all."""
    last_day = get_first_day(month) - timedelta(days=1)
    is_in_progress = get_first_day(month) <= today < get_last_day(month)
    through_date = (
        last_day.replace(day=min(today.day, last_day.day)) if is_in_progress else last_day
    )
    previous_minor = db.session.scalars(
        select(_sum_amounts(Receipt.total_minor, IS_PURCHASE)).where(
            _is_owned_by(user_id), is_purchased_between(last_day.replace(day=1), through_date)
        )
    ).one()
    if previous_minor == 0 or total_minor == 0:
        return None
    change_percent = divide_half_up(abs(total_minor - previous_minor) * 100, previous_minor)
    return SpendingComparison(
        through_date=through_date,
        is_whole_month=through_date == last_day,
        total_minor=previous_minor,
        change_percent=change_percent if total_minor >= previous_minor else -change_percent,
    )


def list_month_totals(user_id: UUID) -> list[MonthTotal]:
    month = func.to_char(Receipt.purchased_at, "YYYY-MM").label("month")
    rows = db.session.execute(
        select(
            month,
            _sum_amounts(Receipt.total_minor, IS_PURCHASE).label("total_minor"),
            func.count().label("receipt_count"),
        )
        .where(_is_owned_by(user_id))
        .group_by(month)
        .order_by(month.desc())
    )
    return [MonthTotal.model_validate(row) for row in rows]


def list_category_items(user_id: UUID, query: CategoryItemsQuery) -> list[CategoryItem]:
    """Return a page of the category's amounts, largest first, and one more if there is one."""
    purchases = select(
        Receipt.public_id.label("receipt_id"), Receipt.store_name, Receipt.purchased_at
    ).where(_is_owned_by(user_id), IS_PURCHASE, is_purchased_in(query.month))
    items = (
        purchases.add_columns(
            ReceiptItem.id.label("item_id"),
            ReceiptItem.name,
            ReceiptItem.spent_minor.label("amount_minor"),
        )
        .join(Receipt.items)
        .where(ReceiptItem.category == query.category)
    )
    unitemized_minor = Receipt.total_minor - _sum_amounts(ReceiptItem.spent_minor)
    unitemized_parts = (
        purchases.add_columns(null(), null(), unitemized_minor)
        .outerjoin(Receipt.items)
        .group_by(Receipt.id)
        .having(unitemized_minor > 0)
    )
    is_uncategorised = query.category is Category.UNCATEGORISED
    entries = (items.union_all(unitemized_parts) if is_uncategorised else items).subquery()
    rows = db.session.execute(
        select(entries)
        .order_by(entries.c.amount_minor.desc(), entries.c.receipt_id, entries.c.item_id)
        .offset(query.offset)
        .limit(PAGE_SIZE + 1)
    )
    return [CategoryItem.model_validate(row) for row in rows]
