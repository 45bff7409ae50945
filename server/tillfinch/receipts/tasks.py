from datetime import timedelta
from typing import Any

import structlog
from celery import shared_task
from kombu.exceptions import OperationalError

from tillfinch.logs import describe_exception
from tillfinch.receipts import fetching, service
from tillfinch.receipts.failures import FetchFailure

logger = structlog.get_logger()


@shared_task
def fetch_items(receipt_id: int, retry_count: int) -> None:
    delay_seconds = fetching.attempt_fetch(receipt_id, retry_count)
    if delay_seconds is not None:
        enqueue_fetch(receipt_id, retry_count + 1, delay_seconds)


@shared_task
def fail_overdue_fetches() -> None:
    fetching.fail_overdue_fetches()


@shared_task
def purge_deleted_receipts() -> None:
    service.purge_deleted_receipts()


def enqueue_fetch(receipt_id: int, retry_count: int = 0, delay_seconds: int = 0) -> None:
    """Enqueue a lookup for a committed `fetching` receipt, or fail it if the broker is down."""
    try:
        fetch_items.apply_async((receipt_id, retry_count), countdown=delay_seconds)
    except OperationalError as error:
        logger.error("receipt_fetch_not_enqueued", **describe_exception(error))
        fetching.fail_fetch(receipt_id, FetchFailure.UNREACHABLE)


def get_schedule() -> dict[str, Any]:
    intervals = {
        fail_overdue_fetches.name: timedelta(seconds=30),
        purge_deleted_receipts.name: timedelta(hours=1),
    }
    # A run that no worker takes within its interval expires, so that runs do not pile up.
    return {
        name: {"task": name, "schedule": interval, "options": {"expires": interval.total_seconds()}}
        for name, interval in intervals.items()
    }
