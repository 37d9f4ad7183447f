from datetime import UTC, date, datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import select

from roundbook.controllers.sessions import create_session
from roundbook.database import models
from roundbook.database.base import db
from roundbook.domain.enums import InterventionStatus
from roundbook.sync.context import create_sync_counter, open_write
from tests.support.client import ApiClient


class Organisation:
    """Arranges and inspects one organisation's rows without going through the API."""

    def __init__(self, app, **values):
        self.app = app
        self.id = uuid4()
        with app.app_context():
            create_sync_counter(self.id)
            db.session.commit()
        defaults = {
            "name": "Northlight Fire Services",
            "currency": "EUR",
            "tax_rate_pct": Decimal(22),
            "labour_rate_minor": 4000,
            "time_zone": "Europe/Rome",
            "created_at": datetime.now(UTC),
        }
        self.add_row(models.Organisation, id=self.id, **defaults | values)

    def add_row(self, model, **values):
        with self.app.app_context(), open_write(self.id) as context:
            return context.add(model(**{"id": uuid4()} | values))

    def update_row(self, model, row_id, **values):
        with self.app.app_context(), open_write(self.id) as context:
            context.update(context.get(model, UUID(str(row_id))), values)

    def get_row(self, model, row_id):
        with self.app.app_context():
            return db.session.get(model, (UUID(str(row_id)), self.id))

    def get_rows(self, model):
        with self.app.app_context():
            return db.session.scalars(select(model).where(model.org_id == self.id)).all()

    def create_client(self, role, name="Sam Rivera"):
        user = self.add_row(models.User, name=name, email=f"{uuid4().hex}@example.com", role=role)
        with self.app.app_context():
            token = create_session(user.email)
            db.session.commit()
        return ApiClient(self.app, user, token)

    def add_site(self, **values):
        return self.add_row(models.Site, **{"name": "Harbour Hotel"} | values)

    def add_equipment(self, site=None, **values):
        site = site or self.add_site()
        system = self.add_row(models.System, site_id=site.id, name="Extinguishers")
        defaults = {
            "system_id": system.id,
            "site_id": site.id,
            "type": "Powder 6 kg",
            "interval_days": 180,
            "next_due": date(2027, 1, 20),
            "created_on": date(2026, 7, 24),
        }
        return self.add_row(models.Equipment, **defaults | values)

    def add_intervention(self, creator, site=None, **values):
        defaults = {
            "site_id": (site or self.add_site()).id,
            "status": InterventionStatus.IN_PROGRESS,
            "started_at": datetime.now(UTC),
            "created_by": creator.id,
            "creator_ids": [creator.id],
            "created_at": datetime.now(UTC),
        }
        return self.add_row(models.Intervention, **defaults | values)
