"""One row of each kind, stored when a request first refers to it."""

from datetime import UTC, datetime
from functools import cached_property
from uuid import uuid4

from roundbook.database import models
from roundbook.database.base import db
from roundbook.domain.enums import Role
from tests.support.accounts import create_unique_email
from tests.support.client import build_entry, build_file_metadata
from tests.support.interventions import add_checklist_version, add_inspection, add_stop
from tests.support.matrix.actors import Actor
from tests.support.money import build_collection_entry, build_order_entry, build_priced_part
from tests.support.signing import PDF_CONTENT, Visit, build_pdf_metadata


def build_plan_payload(site):
    image = build_file_metadata(width=1600, height=1200)
    return {"site_id": site.id, "name": "Ground floor", "image": image}


class Rows:
    """The work of `Actor.TECHNICIAN` in `organisation`."""

    def __init__(self, organisation, clients):
        self.organisation = organisation
        self.clients = clients
        self.admin = clients[Actor.ADMIN]
        self.technician = clients[Actor.TECHNICIAN]

    def store_all(self):
        for name, attribute in vars(Rows).items():
            if isinstance(attribute, cached_property):
                getattr(self, name)
        return self

    def push_row(self, model, entry, client=None):
        result = (client or self.technician).push_entry(entry)
        assert result["status"] == "accepted", result
        return self.organisation.get_row(model, entry["row_id"])

    @cached_property
    def colleague(self):
        values = {"name": "Noor Haddad", "email": create_unique_email(), "role": Role.TECHNICIAN}
        return self.organisation.add_row(models.User, **values)

    def add_invitation(self, email):
        return self.organisation.add_row(
            models.Invitation,
            email=email,
            name="Noor Haddad",
            role=Role.TECHNICIAN,
            status="pending",
            invited_by=self.admin.user.id,
            created_at=datetime.now(UTC),
        )

    def add_passkey(self, user):
        with self.organisation.app.app_context():
            passkey = models.Passkey(
                id=uuid4(),
                org_id=self.organisation.id,
                user_id=user.id,
                name="Phone",
                credential_id=uuid4().bytes,
                public_key=b"public key",
                sign_count=0,
                created_at=datetime.now(UTC),
            )
            db.session.add(passkey)
            db.session.commit()
        return passkey

    @cached_property
    def site(self):
        return self.organisation.add_site()

    @cached_property
    def system(self):
        return self.organisation.add_row(models.System, site_id=self.site.id, name="Sprinklers")

    @cached_property
    def equipment(self):
        return self.organisation.add_equipment(self.site)

    @cached_property
    def deadline(self):
        return self.organisation.add_row(
            models.EquipmentDeadline,
            equipment_id=self.equipment.id,
            label="Overhaul",
            interval_months=60,
            next_due=self.equipment.next_due,
        )

    @cached_property
    def defect(self):
        return self.visit.add_defect(self.equipment.id)

    @cached_property
    def plan(self):
        entry = build_entry("floor_plans", "insert", build_plan_payload(self.site))
        return self.push_row(models.FloorPlan, entry, self.admin)

    @cached_property
    def checklist_version(self):
        return add_checklist_version(self.organisation)

    @cached_property
    def stop(self):
        return add_stop(self.organisation, self.site, [self.technician.user])

    @cached_property
    def visit(self):
        return Visit(self.organisation, self.technician, self.site)

    @property
    def intervention(self):
        return self.visit.intervention

    @cached_property
    def inspection(self):
        return add_inspection(self.organisation, self.intervention, self.checklist_version)

    @cached_property
    def time_entry(self):
        return self.visit.add_time_entry()

    @cached_property
    def attachment(self):
        """Its bytes, `PDF_CONTENT`, are not uploaded."""
        owner = {"owner_table": "interventions", "owner_id": self.intervention.id}
        entry = build_entry("attachments", "insert", build_pdf_metadata() | owner)
        return self.push_row(models.Attachment, entry)

    def upload_pdf(self, attachment_id):
        assert self.technician.upload_file(attachment_id, PDF_CONTENT).status_code in (200, 201)
        return attachment_id

    @cached_property
    def part(self):
        values = {"code": uuid4().hex, "name": "Gauge", "unit_price_minor": 1500, "stock": 10}
        return self.organisation.add_row(models.Part, **values)

    @cached_property
    def part_line(self):
        return self.visit.add_part_line()

    @cached_property
    def order(self):
        entry = build_order_entry(
            [build_priced_part(self.part)], intervention_id=self.intervention.id
        )
        return self.push_row(models.PartOrder, entry)

    @cached_property
    def invoice(self):
        """Of a second, signed visit."""
        return Visit(self.organisation, self.technician, self.site).issue_invoice()

    @cached_property
    def report(self):
        return self.organisation.get_row(models.Report, self.invoice.report_id)

    @cached_property
    def collection(self):
        return self.push_row(models.Collection, build_collection_entry(self.invoice, 5000))

    def build_invoice_delivery(self):
        return {
            "document_type": "invoice",
            "document_id": self.invoice.id,
            "recipients": ["customer@example.com"],
            "language": "en",
            "pdf": build_pdf_metadata(),
        }

    @cached_property
    def failed_delivery(self):
        """Of the invoice, so its PDF holds prices."""
        entry = build_entry("deliveries", "insert", self.build_invoice_delivery())
        delivery = self.push_row(models.Delivery, entry)
        self.organisation.update_row(models.Delivery, delivery.id, send_state="failed")
        return delivery

    @cached_property
    def attention_item(self):
        """A collection above the outstanding amount."""
        self.technician.push_entry(build_collection_entry(self.invoice, 9000))
        items = self.organisation.get_rows(models.AttentionItem)
        return max(items, key=lambda item: item.seq)
