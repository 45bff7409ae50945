"""The calendar of prices. The server's day is the UTC day."""

from datetime import date, timedelta

from tillfinch.database import get_utc_now

WINDOW_DAYS = 90

_LARGEST_UTC_OFFSET = timedelta(hours=14)


def get_today() -> date:
    return get_utc_now().date()


def get_window_start() -> date:
    """Return the earliest date that counts: a price 90 days old does, one 91 days old does not."""
    return get_today() - timedelta(days=WINDOW_DAYS)


def get_latest_date_on_earth() -> date:
    return (get_utc_now() + _LARGEST_UTC_OFFSET).date()
