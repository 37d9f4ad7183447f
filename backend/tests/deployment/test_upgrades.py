"""Migrates the stored database of each released schema to the current one."""

from pathlib import Path
from types import SimpleNamespace

import psycopg
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from psycopg.rows import dict_row
from sqlalchemy import select

from roundbook.database.base import db
from roundbook.database.models import User
from roundbook.domain.enums import Role
from roundbook.sync.pull import pull_changes
from tests.support.deployment import create_database_app
from tests.support.services import create_database, migrate_database

DUMP_PATHS = sorted((Path(__file__).parent / "dumps").glob("*.sql"))


def read_tables(database_url):
    """Return the rows by table name, without Alembic's own table."""
    with psycopg.connect(database_url, row_factory=dict_row) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        names = {table["tablename"] for table in tables} - {"alembic_version"}
        return {name: connection.execute(f"SELECT * FROM {name}").fetchall() for name in names}


def list_schema_differences(app):
    with app.app_context(), db.engine.connect() as connection:
        return compare_metadata(MigrationContext.configure(connection), db.metadata)


@pytest.fixture(scope="module", params=DUMP_PATHS, ids=lambda path: path.stem)
def upgrade(request, settings):
    with create_database() as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(request.param.read_text())
        tables_before = read_tables(database_url)
        app = create_database_app(settings.model_copy(update={"database_url": database_url}))
        migrate_database(app)
        yield SimpleNamespace(app=app, before=tables_before, after=read_tables(database_url))
        with app.app_context():
            db.engine.dispose()


def test_migrations_build_the_schema_of_the_models(app):
    assert list_schema_differences(app) == []


def test_stored_database_has_rows_in_every_table(upgrade):
    assert [name for name, rows in upgrade.before.items() if not rows] == []


def test_upgrade_builds_the_schema_of_the_models(upgrade):
    assert list_schema_differences(upgrade.app) == []


def test_upgrade_keeps_every_stored_value(upgrade):
    lost_rows = [
        (name, row)
        for name, rows in upgrade.before.items()
        for row in rows
        if not any(row.items() <= new_row.items() for new_row in upgrade.after[name])
    ]

    assert lost_rows == []


def test_first_sync_reads_the_upgraded_rows(upgrade):
    with upgrade.app.app_context():
        dispatcher = db.session.scalars(select(User).where(User.role == Role.DISPATCHER)).one()
        changes = pull_changes(dispatcher, None)["changes"]

    site_ids = {change["row_id"] for change in changes if change["table"] == "sites"}
    assert site_ids == {str(site["id"]) for site in upgrade.before["sites"]}
