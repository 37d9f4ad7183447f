from importlib import import_module


class TaskRunner:
    """Runs, in this process, the tasks that the API put on the real Redis queue."""

    def __init__(self, app):
        import_module("roundbook.tasks")
        self._celery_app = app.extensions["celery"]

    def _pop_messages(self):
        with self._celery_app.connection_for_read() as connection:
            queue = self._celery_app.amqp.queues["celery"](connection)
            queue.declare()
            while message := queue.get(no_ack=True, accept=["application/json"]):
                yield message

    def discard_queued_tasks(self):
        self._celery_app.control.purge()

    def run_queued_tasks(self):
        for message in self._pop_messages():
            args, kwargs, _ = message.payload
            self.run_task(message.headers["task"], *args, **kwargs)

    def run_task(self, task_name, *args, **kwargs):
        self._celery_app.tasks[task_name].apply(args, kwargs, throw=True)
