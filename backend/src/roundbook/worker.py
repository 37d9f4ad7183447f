"""Entry point of `celery -A roundbook.worker worker` and `celery -A roundbook.worker beat`."""

from contextlib import suppress
from typing import Any

from celery import Celery
from celery.schedules import crontab
from celery.worker.consumer import Consumer

from roundbook.app import create_app


class ReconnectingConsumer(Consumer):
    """Survives losing Redis while a task is unacknowledged.

    kombu raises AttributeError when it closes the lost connection, and when it acknowledges that
    task on it later. Either would end the worker instead of reconnecting it.
    """

    connection_errors: tuple[type[Exception], ...]

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.connection_errors += (AttributeError,)

    def on_connection_error_after_connected(self, exc: Exception) -> None:
        with suppress(AttributeError):
            super().on_connection_error_after_connected(exc)


app: Celery = create_app().extensions["celery"]
app.conf.update(
    worker_consumer=ReconnectingConsumer,
    imports=["roundbook.tasks"],
    beat_schedule={
        "enqueue_due_deliveries": {
            "task": "enqueue_due_deliveries",
            "schedule": 10,
            # Runs that no worker took in time are dropped instead of piling up.
            "options": {"expires": 10},
        },
        "delete_expired_credentials": {
            "task": "delete_expired_credentials",
            "schedule": crontab(minute="17"),
        },
        # Hourly, because the week starts at a different instant in each time zone.
        "enqueue_weekly_digests": {
            "task": "enqueue_weekly_digests",
            "schedule": crontab(minute="5"),
        },
    },
)
