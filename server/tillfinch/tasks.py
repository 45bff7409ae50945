"""The Celery application. Tasks are `shared_task`s in each package's `tasks.py`."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from tillfinch.config import Settings
from tillfinch.feeds import tasks as feed_tasks
from tillfinch.receipts import tasks as receipt_tasks
from tillfinch.search import tasks as search_tasks

BROKER_TIMEOUT_SECONDS = 1


def register_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:  # noqa: ANN401
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery("tillfinch", task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url or "memory://",
        broker_connection_max_retries=None,
        broker_transport_options={
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 1,
            "interval_start": 0,
            **({} if settings.redis_url else {"polling_interval": 0.05}),
        },
        task_publish_retry=False,
        task_ignore_result=True,
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        beat_schedule=feed_tasks.get_schedule(settings)
        | receipt_tasks.get_schedule()
        | search_tasks.get_schedule(),
    )
    celery.set_default()
    app.extensions["celery"] = celery
