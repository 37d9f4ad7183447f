"""The processes of docs/deployment.md, and an app through which the test helpers reach them."""

import sys
from pathlib import Path

import requests
from flask import Flask, Response, request
from flask_migrate import Migrate

from roundbook.app import MIGRATIONS_DIRECTORY
from roundbook.database.base import db
from roundbook.sync.publisher import init_publisher
from tests.support.daemons import Daemon
from tests.support.processes import TIMEOUT_SECONDS, build_environment, is_healthy
from tests.support.services import find_free_port

BIN_DIRECTORY = Path(sys.executable).parent


def create_database_app(settings):
    """An app without routes. `create_app` would repoint this process's limiter and Celery app."""
    app = Flask(__name__)
    app.config.update(
        TESTING=True,
        SETTINGS=settings,
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS={"pool_pre_ping": True},
    )
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    init_publisher(app, settings)
    return app


class Deployment:
    """An API, a worker and a scheduler. Test clients of `app` send their requests to the API."""

    def __init__(self, settings, directory, bin_directory=BIN_DIRECTORY):
        port = find_free_port()
        self.settings = settings
        self.api_url = f"http://127.0.0.1:{port}"
        self.app = create_database_app(settings)
        self.app.before_request(self._forward_request)

        def create_daemon(name, command_line, is_ready):
            # `poetry -C backend install` writes scripts that run only from the backend directory.
            return Daemon(
                [bin_directory / "python", "-m", *command_line.split()],
                directory / f"{name}.log",
                is_ready,
                cwd=directory,
                env=build_environment(settings),
            )

        celery = "celery --app roundbook.worker"
        self.api = create_daemon(
            "api", f"uvicorn roundbook.asgi:app --port {port}", lambda: is_healthy(self.api_url)
        )
        # Tasks wait in Redis, so a test need not wait for these two to start.
        self.worker = create_daemon(
            "worker",
            f"{celery} worker --pool threads --concurrency 4 --loglevel info --without-mingle",
            lambda: True,
        )
        self.scheduler = create_daemon("scheduler", f"{celery} beat --loglevel info", lambda: True)

    def _forward_request(self):
        response = requests.request(
            request.method,
            self.api_url + request.full_path,
            headers=dict(request.headers),
            data=request.get_data(),
            timeout=TIMEOUT_SECONDS,
        )
        content_type = response.headers.get("Content-Type")
        return Response(response.content, response.status_code, content_type=content_type)

    def stop(self):
        for daemon in (self.api, self.worker, self.scheduler):
            daemon.kill()
        with self.app.app_context():
            db.engine.dispose()
