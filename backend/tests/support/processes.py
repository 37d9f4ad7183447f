"""Runs the server's real processes for the tests that need sockets or several processes."""

import os
import subprocess
import sys
import time
from contextlib import contextmanager
from queue import Queue

import requests
import socketio

from tests.support.services import find_free_port

TIMEOUT_SECONDS = 60


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"{predicate} was false for {TIMEOUT_SECONDS} s"
        time.sleep(0.05)


def build_environment(settings):
    return os.environ | {
        # Cached bytecode makes every start after the first several times faster.
        "PYTHONDONTWRITEBYTECODE": "",
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": str(settings.redis_url),
        "SMTP_URL": str(settings.smtp_url),
        "MAIL_FROM": str(settings.mail_from),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_ROOT": str(settings.media_root),
        "PUBLIC_URL": str(settings.public_url),
    }


def is_healthy(api_url):
    try:
        return requests.get(f"{api_url}/health", timeout=TIMEOUT_SECONDS).ok
    except requests.ConnectionError:
        return False


@contextmanager
def run_api_process(settings):
    """Yield the process, with its address as `url`."""
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "roundbook.asgi:app", "--port", str(port)]
    with subprocess.Popen(command, env=build_environment(settings)) as process:
        try:
            process.url = f"http://127.0.0.1:{port}"
            wait_until(lambda: is_healthy(process.url))
            yield process
        finally:
            process.kill()


class DeviceSocket:
    """A Socket.IO client that queues the events that it receives."""

    def __init__(self, api_url, token):
        self._events = Queue()
        self.client = socketio.Client(reconnection=False)
        self.client.on("*", lambda event, data: self._events.put((event, data)))
        self.client.connect(
            api_url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    def receive_event(self):
        return self._events.get(timeout=TIMEOUT_SECONDS)

    def join_intervention(self, intervention_id):
        return self.client.call("presence:join", {"intervention_id": str(intervention_id)})
