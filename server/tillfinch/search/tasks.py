from typing import Any

from celery import shared_task

from tillfinch.search.tiers import rebalance_tiers

REBALANCE_INTERVAL_SECONDS = 60 * 60


@shared_task
def rebalance_search_tiers() -> None:
    rebalance_tiers()


def get_schedule() -> dict[str, Any]:
    return {
        "rebalance-search-tiers": {
            "task": rebalance_search_tiers.name,
            "schedule": REBALANCE_INTERVAL_SECONDS,
        }
    }
