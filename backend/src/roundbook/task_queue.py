"""The Celery application. Controllers enqueue tasks by name, so they do not import them."""

import logging
from contextlib import suppress
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from roundbook.config import Settings
from roundbook.errors.base import ServiceUnavailableError

logger = logging.getLogger(__name__)

BROKER_CONNECT_TIMEOUT_SECONDS = 1
# Above the second for which a worker's poll blocks.
BROKER_READ_TIMEOUT_SECONDS = 2
# A killed worker's tasks are redelivered after this time. It exceeds the longest retry delay.
REDELIVERY_TIMEOUT_SECONDS = 15 * 60


def init_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery("roundbook", task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=str(settings.redis_url),
        broker_transport_options={
            "global_keyprefix": settings.redis_prefix,
            "socket_connect_timeout": BROKER_CONNECT_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_READ_TIMEOUT_SECONDS,
            "visibility_timeout": REDELIVERY_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_acks_late=True,
        task_publish_retry=False,
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app


def enqueue_task_or_raise(task_name: str, *args: object) -> None:
    """Enqueue a task that nothing would enqueue again, so its caller must learn of an outage."""
    celery_app: Celery = current_app.extensions["celery"]
    try:
        # argsrepr keeps the arguments, such as sign-in codes, out of the worker's log.
        celery_app.send_task(task_name, args=args, argsrepr="(...)")
    except OperationalError as error:
        logger.error("Task %s was not enqueued: %s", task_name, error)
        raise ServiceUnavailableError(service="task queue") from error


def enqueue_task(task_name: str, *args: object) -> None:
    """Enqueue a task after a commit. A broker outage is logged and does not fail the request."""
    with suppress(ServiceUnavailableError):
        enqueue_task_or_raise(task_name, *args)
