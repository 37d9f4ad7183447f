"""One migrated database per test process; each test works in organisations of its own."""

import pytest

from roundbook.app import create_app
from roundbook.database.base import db
from roundbook.domain.enums import Role
from tests.support.mailbox import Mailbox
from tests.support.organisation import Organisation
from tests.support.services import build_settings, create_database, migrate_database
from tests.support.task_runner import TaskRunner


@pytest.fixture(scope="session")
def smtp_server():
    with Mailbox() as server:
        yield server


@pytest.fixture(scope="session")
def settings(smtp_server, tmp_path_factory):
    with create_database() as database_url:
        yield build_settings(database_url, smtp_server.url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
def app(settings):
    app = create_app(settings)
    migrate_database(app)
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def mailbox(smtp_server):
    smtp_server.clear()
    return smtp_server


@pytest.fixture
def task_runner(app):
    runner = TaskRunner(app)
    runner.discard_queued_tasks()
    return runner


@pytest.fixture
def organisation(app):
    return Organisation(app)


@pytest.fixture
def other_organisation(app):
    return Organisation(app)


@pytest.fixture
def admin_client(organisation):
    return organisation.create_client(Role.ADMIN)


@pytest.fixture
def dispatcher_client(organisation):
    return organisation.create_client(Role.DISPATCHER)


@pytest.fixture
def technician_client(organisation):
    return organisation.create_client(Role.TECHNICIAN)


@pytest.fixture
def safety_manager_client(organisation):
    return organisation.create_client(Role.SAFETY_MANAGER)
