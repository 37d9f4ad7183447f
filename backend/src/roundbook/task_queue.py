"""The Celery application. Controllers enqueue tasks by name, so they do not import them."""

import logging
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from roundbook.config import Settings

logger = logging.getLogger(__name__)

BROKER_TIMEOUT_SECONDS = 1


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
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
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


def enqueue_task(task_name: str, *args: object) -> None:
    """Enqueue a task after a commit. A broker outage is logged and does not fail the request."""
    celery_app: Celery = current_app.extensions["celery"]
    try:
        # argsrepr keeps the arguments, such as sign-in codes, out of the worker's log.
        celery_app.send_task(task_name, args=args, argsrepr="(...)")
    except OperationalError:
        logger.exception("Task %s was not enqueued", task_name)
