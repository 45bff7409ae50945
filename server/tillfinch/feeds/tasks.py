"""The periodic refresh. Each feed has its own task, so a slow one holds up no other."""

from typing import Any

from celery import Task, shared_task
from sqlalchemy.exc import OperationalError

from tillfinch.config import Settings
from tillfinch.feeds import refresh, service

MAX_RETRY_COUNT = 3
FIRST_RETRY_DELAY_SECONDS = 60


def get_schedule(settings: Settings) -> dict[str, Any]:
    interval_seconds = settings.feed_refresh_interval_seconds
    return {
        "refresh-all-feeds": {
            "task": refresh_all_feeds.name,
            "schedule": interval_seconds,
            # Requests that accumulate while no worker runs collapse into the latest.
            "options": {"expires": interval_seconds},
        }
    }


@shared_task(name="feeds.refresh_all_feeds")
def refresh_all_feeds() -> None:
    for feed in service.list_feeds():
        refresh_feed.delay(feed.id)


@shared_task(
    name="feeds.refresh_feed",
    bind=True,
    max_retries=MAX_RETRY_COUNT,
    autoretry_for=(OperationalError,),
    retry_backoff=FIRST_RETRY_DELAY_SECONDS,
)
def refresh_feed(task: "Task[[int], None]", feed_id: int) -> None:
    run = refresh.refresh_feed(feed_id)
    if run and run.is_retryable and task.request.retries < MAX_RETRY_COUNT:
        raise task.retry(countdown=FIRST_RETRY_DELAY_SECONDS * 2**task.request.retries)
