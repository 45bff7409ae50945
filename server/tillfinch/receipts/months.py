"""Calendar months, written as `yyyy-MM`, on the stores' wall clocks."""

from datetime import date, datetime, time, timedelta

from sqlalchemy import ColumnElement, and_

from tillfinch.receipts.models import Receipt

MONTH_PATTERN = r"^[12][0-9]{3}-(0[1-9]|1[0-2])$"


def get_first_day(month: str) -> date:
    return date.fromisoformat(f"{month}-01")


def get_last_day(month: str) -> date:
    next_month_day = get_first_day(month) + timedelta(days=31)
    return next_month_day - timedelta(days=next_month_day.day)


def is_purchased_between(first_day: date, last_day: date) -> ColumnElement[bool]:
    """Return the condition for receipts from `first_day` through the end of `last_day`."""
    return and_(
        Receipt.purchased_at >= datetime.combine(first_day, time.min),
        Receipt.purchased_at <= datetime.combine(last_day, time.max),
    )


def is_purchased_in(month: str) -> ColumnElement[bool]:
    return is_purchased_between(get_first_day(month), get_last_day(month))
