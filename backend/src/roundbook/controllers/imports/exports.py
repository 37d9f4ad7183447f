"""Writes the rows in service in the format that the import reads."""

from sqlalchemy import and_

from roundbook.controllers.imports.equipment_fields import SITE_FIELD_NAMES, build_equipment_fields
from roundbook.controllers.imports.parts_plan import build_part_fields
from roundbook.database.base import db
from roundbook.database.models import ChecklistTemplate, Equipment, Organisation, Part, Site, System
from roundbook.domain.money import convert_to_major_units
from roundbook.domain.scan_codes import SCAN_CODE_FIELDS
from roundbook.spreadsheets.writer import Sheet

IDENTIFIER_FIELD_NAMES = ("serial", "contact_phone", *SCAN_CODE_FIELDS)
JOINED_COLUMNS = {
    "site": Site.name,
    "system": System.name,
    "checklist": ChecklistTemplate.name,
    **{name: getattr(Site, name) for name in SITE_FIELD_NAMES},
}


def build_equipment_sheet(organisation: Organisation, *, is_template: bool) -> Sheet:
    header = [field.name for field in build_equipment_fields(organisation, None)]
    columns = [
        JOINED_COLUMNS[name] if name in JOINED_COLUMNS else getattr(Equipment, name)
        for name in header
    ]
    statement = (
        Equipment.select_in_organisation(organisation.id)
        .with_only_columns(*columns)
        .select_from(Equipment)
        .join(Site, and_(Site.id == Equipment.site_id, Site.org_id == Equipment.org_id))
        .join(System, and_(System.id == Equipment.system_id, System.org_id == Equipment.org_id))
        .outerjoin(ChecklistTemplate)
        .where(Equipment.retired_on.is_(None))
        .order_by(Site.name, Site.id, Equipment.sort_index, Equipment.id)
    )
    rows = [] if is_template else db.session.execute(statement).all()
    return Sheet("Equipment", header, rows, [header.index(name) for name in IDENTIFIER_FIELD_NAMES])


def build_parts_sheet(organisation: Organisation, *, is_template: bool) -> Sheet:
    header = [field.name for field in build_part_fields(organisation, None)]
    statement = Part.select_in_organisation(organisation.id).where(Part.retired_on.is_(None))
    parts = [] if is_template else db.session.scalars(statement.order_by(Part.code)).all()
    rows = (
        (
            part.code,
            part.name,
            convert_to_major_units(part.unit_price_minor, organisation.currency),
            part.stock,
        )
        for part in parts
    )
    return Sheet("Parts", header, rows, text_column_indexes=[header.index("code")])
