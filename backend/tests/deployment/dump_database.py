"""Stores a database of the current schema, with rows in every table, for the upgrade test.

Run `python -m tests.deployment.dump_database` once for each release that has a new migration.
"""

import subprocess
from datetime import date
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import text

from roundbook.app import create_app
from roundbook.database.base import db
from roundbook.database.models import DigestDelivery
from tests.support.accounts import create_unique_email
from tests.support.matrix.actors import Actor, create_actor_clients
from tests.support.matrix.entries import ENTRY_CASES
from tests.support.matrix.rows import Rows
from tests.support.organisation import Organisation
from tests.support.services import build_settings, create_database, migrate_database

DUMP_DIRECTORY = Path(__file__).parent / "dumps"
# Beside the `Rows`, these actions fill the remaining tables.
CASE_NAMES = (
    "checklist_answers insert",
    "credit_notes insert",
    "equipment update: link a code",
    "floor_plan_revisions insert",
    "rounds insert",
    "time_entries delete",
)


def store_rows(app):
    organisation = Organisation(app)
    rows = Rows(organisation, create_actor_clients(organisation)).store_all()
    cases = {case.name: case for case in ENTRY_CASES}
    for name in CASE_NAMES:
        result = rows.admin.push_entry(cases[name].build_entry(rows, rows.admin.user))
        assert result["status"] == "accepted", result
    rows.add_invitation(create_unique_email())
    rows.add_passkey(rows.technician.user)
    rows.admin.post("/passkeys/options")
    rows.admin.post("/auth/codes", json={"email": rows.admin.user.email})
    recipient = rows.clients[Actor.SAFETY_MANAGER].user
    with app.app_context():
        db.session.add(
            DigestDelivery(
                user_id=recipient.id, org_id=organisation.id, week_start=date(2027, 1, 4)
            )
        )
        db.session.commit()


def dump_database():
    with create_database() as database_url, TemporaryDirectory() as media_root:
        app = create_app(build_settings(database_url, "smtp://127.0.0.1", media_root))
        migrate_database(app)
        store_rows(app)
        with app.app_context():
            revision = db.session.scalar(text("SELECT version_num FROM alembic_version"))
        command = ["pg_dump", "--no-owner", "--no-privileges", "--inserts", database_url]
        lines = subprocess.check_output(command, text=True).splitlines(keepends=True)
    # Without comments and psql's own commands, a driver can run the file.
    statements = [line for line in lines if not line.startswith(("--", "\\", "\n"))]
    DUMP_DIRECTORY.mkdir(exist_ok=True)
    (DUMP_DIRECTORY / f"{revision}.sql").write_text("".join(statements))


if __name__ == "__main__":
    dump_database()
