"""The application factory."""

from importlib.metadata import version
from pathlib import Path

from apiflask import APIFlask
from flask import Response
from flask_migrate import Migrate

from roundbook.config import Settings, load_settings
from roundbook.database.base import db
from roundbook.json_provider import OrjsonProvider
from roundbook.rate_limits import limiter
from roundbook.request import ApiRequest
from roundbook.routes.blueprints import BLUEPRINTS
from roundbook.routes.error_handlers import register_error_handlers
from roundbook.routes.guards import add_renewed_token
from roundbook.routes.openapi import configure_openapi
from roundbook.sync.publisher import REDIS_OPTIONS, init_publisher
from roundbook.task_queue import init_celery

MAX_JSON_BODY_BYTES = 8 * 1024 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent / "database" / "migrations"
# Threads that serve HTTP requests in one API process; each may hold a database connection.
REQUEST_THREAD_COUNT = 10


def prevent_caching(response: Response) -> Response:
    """Keep responses out of the HTTP cache of iOS, which stores them on disk by default."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def create_app(settings: Settings | None = None) -> APIFlask:
    settings = settings or load_settings()
    app = APIFlask(
        "roundbook",
        title="Roundbook API",
        version=version("roundbook"),
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.request_class = ApiRequest
    app.json = OrjsonProvider(app)
    app.config.update(
        SETTINGS=settings,
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": REQUEST_THREAD_COUNT,
            "max_overflow": 2,
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC -c jit=off"},
        },
        RATELIMIT_STORAGE_URI=str(settings.redis_url),
        RATELIMIT_STORAGE_OPTIONS=REDIS_OPTIONS,
        RATELIMIT_KEY_PREFIX=settings.redis_prefix,
    )

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    limiter.init_app(app)
    init_celery(app, settings)
    init_publisher(app, settings)

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.after_request(add_renewed_token)
    app.after_request(prevent_caching)
    register_error_handlers(app)
    configure_openapi(app)
    return app
