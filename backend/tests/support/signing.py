"""Builds the entries that a device sends when an intervention is signed."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal
from types import SimpleNamespace
from uuid import uuid4

from roundbook.database import models
from roundbook.domain.derived_ids import derive_inspection_id
from roundbook.domain.money import calculate_estimate
from tests.support.client import build_entry, build_file_metadata

SIGNED_AT = datetime(2026, 3, 10, 10, 0, tzinfo=UTC)
PDF_CONTENT = b"%PDF-1.7 signed report"
SEAL_ITEM = {"key": "seal", "label": "Seal intact", "type": "bool", "required": True}


def build_pdf_metadata(content=PDF_CONTENT):
    return build_file_metadata(
        content, kind="document", file_name="report.pdf", mime_type="application/pdf"
    )


class Visit:
    """An intervention in progress. `add_*` store a row; `build_*` give its signed form."""

    def __init__(self, organisation, client, site=None, **intervention_values):
        self.organisation = organisation
        self.client = client
        self.site = site or organisation.add_site()
        self.intervention = organisation.add_intervention(
            client.user, self.site, **intervention_values
        )

    def add_inspection(self, **equipment_values):
        """Add a unit whose checklist has the one required item `SEAL_ITEM`."""
        version_id = uuid4()
        template = self.organisation.add_row(
            models.ChecklistTemplate, name="Seal", items=[SEAL_ITEM], current_version_id=version_id
        )
        self.organisation.add_row(
            models.ChecklistVersion,
            id=version_id,
            template_id=template.id,
            version=1,
            items=[SEAL_ITEM],
        )
        equipment = self.organisation.add_equipment(self.site, **equipment_values)
        return self.organisation.add_row(
            models.Inspection,
            id=derive_inspection_id(self.intervention.id, equipment.id),
            intervention_id=self.intervention.id,
            equipment_id=equipment.id,
            checklist_version_id=version_id,
        )

    def add_part_line(self, qty=2, unit_price_minor=1500, **values):
        part_values = {"code": "PG-23", "name": "Gauge", "unit_price_minor": unit_price_minor}
        return self.organisation.add_row(
            models.PartLine,
            intervention_id=self.intervention.id,
            part_id=self.organisation.add_row(models.Part, **part_values).id,
            qty=qty,
            created_by=self.client.user.id,
            created_at=SIGNED_AT,
            **part_values | values,
        )

    def add_time_entry(self, minutes=60, **values):
        defaults = {"started_at": SIGNED_AT - timedelta(minutes=minutes), "stopped_at": SIGNED_AT}
        return self.organisation.add_row(
            models.TimeEntry,
            intervention_id=self.intervention.id,
            user_id=self.client.user.id,
            **defaults | values,
        )

    def add_defect(self, equipment_id, **values):
        return self.organisation.add_row(
            models.Defect,
            equipment_id=equipment_id,
            site_id=self.site.id,
            severity="minor",
            description="Bracket loose",
            raised_by=self.client.user.id,
            raised_at=SIGNED_AT,
            **values,
        )

    def build_signing_entry(self, *, part_lines=(), time_entries=(), content=None, **overrides):
        """Report and bill `part_lines` and `time_entries` at 40.00 an hour and 22 % tax."""
        lines = [_pick(line, "id part_id code name qty unit_price_minor") for line in part_lines]
        intervals = [_pick(entry, "id started_at stopped_at") for entry in time_entries]
        durations = [(row["stopped_at"] or SIGNED_AT) - row["started_at"] for row in intervals]
        labour_minutes = sum(durations, timedelta()) // timedelta(minutes=1)
        payload = {
            "intervention_id": self.intervention.id,
            "signer_name": "Robin Example",
            "signed_at": SIGNED_AT,
            "content": {
                "organisation": {"name": "Northlight Fire Services", "time_zone": "Europe/Rome"},
                "site": {"name": self.site.name},
                "prepared_at": SIGNED_AT,
                "part_lines": lines,
                "time_entries": intervals,
                "labour_minutes": labour_minutes,
            }
            | (content or {}),
            "billing": _build_billing(lines, labour_minutes),
            "signature": build_file_metadata(mime_type="image/svg+xml"),
            "pdf": build_pdf_metadata(),
        }
        return build_entry("reports", "insert", payload | overrides)

    def sign(self, *inspections, content=None, **options):
        """Push a signing of `inspections` (from `build_signed_inspection`); return its result."""
        content = {"inspections": inspections} | (content or {})
        return self.client.push_entry(self.build_signing_entry(content=content, **options))

    def issue_invoice(self):
        """Sign for 2 parts at 15.00 and 60 minutes, and return the invoice of 85.40."""
        self.sign(part_lines=[self.add_part_line()], time_entries=[self.add_time_entry()])
        invoices = self.organisation.get_rows(models.Invoice)
        return next(row for row in invoices if row.intervention_id == self.intervention.id)


def _pick(row, field_names):
    return {name: getattr(row, name) for name in field_names.split()}


def _build_billing(lines, labour_minutes):
    rates = {"labour_minutes": labour_minutes, "labour_rate_minor": 4000}
    rates["tax_rate_pct"] = Decimal(22)
    estimate = calculate_estimate(lines=[SimpleNamespace(**line) for line in lines], **rates)
    return {
        "currency": "EUR",
        "seller": {"name": "Northlight Fire Services"},
        "customer": {"name": "Harbour Hotel Ltd"},
        "lines": lines,
        **rates,
        **_pick(estimate, "net_minor tax_minor total_minor"),
    }


def build_signed_inspection(inspection, outcome="passed", **overrides):
    answer = {"id": uuid4(), "item_key": "seal", "value": outcome == "passed"}
    is_reached = outcome in ("passed", "failed")
    return {
        **_pick(inspection, "id equipment_id checklist_version_id"),
        "equipment": {"type": "Powder 6 kg"},
        "outcome": outcome,
        "note": None if is_reached else "Room locked",
        "failure_description": "Seal intact: No" if outcome == "failed" else None,
        "answers": [answer] if is_reached else [],
    } | overrides


def build_signed_defect(defect, state):
    fields = _pick(defect, "id equipment_id severity description")
    return fields | {"equipment": {"type": "Powder 6 kg"}, "state": state}
