"""Outbox entries of sites and systems.

Retiring a row retires its children on the same date. Restoring it restores the children that have
that date, so equipment that was retired earlier stays retired.
"""

from datetime import date
from uuid import UUID

from roundbook.controllers.deletion import delete_unreferenced_row
from roundbook.controllers.equipment_rules import change_equipment
from roundbook.controllers.scan_codes import ScanCodeIndex
from roundbook.database.models import (
    Defect,
    Equipment,
    FloorPlan,
    Intervention,
    PartOrder,
    RoundStop,
    Site,
    System,
)
from roundbook.domain.enums import OFFICE_ROLES, Operation
from roundbook.errors.sites import ParentRetiredError
from roundbook.schemas.common import EmptyPayload
from roundbook.schemas.sites import SiteCreate, SiteUpdate, SystemCreate, SystemUpdate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler


def create_site(context: WriteContext, row_id: UUID, payload: SiteCreate) -> None:
    context.add(Site(id=row_id, **payload.model_dump()))


def update_site(context: WriteContext, row_id: UUID, payload: SiteUpdate) -> None:
    site = context.get(Site, row_id)
    previous_retired_on = site.retired_on
    context.update(site, payload.get_set_fields())
    if site.retired_on == previous_retired_on:
        return
    for system in context.query(System, System.site_id == site.id):
        if system.retired_on == previous_retired_on:
            system.retired_on = site.retired_on
            _propagate_retirement(context, system, previous_retired_on)


def delete_site(context: WriteContext, row_id: UUID, _payload: EmptyPayload) -> None:
    delete_unreferenced_row(
        context,
        context.get(Site, row_id),
        System.site_id,
        Intervention.site_id,
        RoundStop.site_id,
        FloorPlan.site_id,
        Defect.site_id,
        PartOrder.site_id,
    )


def create_system(context: WriteContext, row_id: UUID, payload: SystemCreate) -> None:
    _require_site_in_service(context, payload.site_id)
    context.add(System(id=row_id, **payload.model_dump()))


def update_system(context: WriteContext, row_id: UUID, payload: SystemUpdate) -> None:
    system = context.get(System, row_id)
    previous_retired_on = system.retired_on
    context.update(system, payload.get_set_fields())
    if system.retired_on == previous_retired_on:
        return
    if system.retired_on is None:
        _require_site_in_service(context, system.site_id)
    _propagate_retirement(context, system, previous_retired_on)


def delete_system(context: WriteContext, row_id: UUID, _payload: EmptyPayload) -> None:
    delete_unreferenced_row(context, context.get(System, row_id), Equipment.system_id)


def _require_site_in_service(context: WriteContext, site_id: UUID) -> None:
    if context.get(Site, site_id).retired_on is not None:
        raise ParentRetiredError(table="sites", row_id=site_id)


def _propagate_retirement(
    context: WriteContext, system: System, previous_retired_on: date | None
) -> None:
    code_index = ScanCodeIndex(context)
    for equipment in context.query(Equipment, Equipment.system_id == system.id):
        if equipment.retired_on == previous_retired_on and equipment.replaced_by_id is None:
            change_equipment(context, code_index, equipment, {"retired_on": system.retired_on})


ENTRY_HANDLERS = (
    EntryHandler(Site, Operation.INSERT, SiteCreate, create_site, OFFICE_ROLES),
    EntryHandler(Site, Operation.UPDATE, SiteUpdate, update_site, OFFICE_ROLES),
    EntryHandler(Site, Operation.DELETE, EmptyPayload, delete_site, OFFICE_ROLES),
    EntryHandler(System, Operation.INSERT, SystemCreate, create_system, OFFICE_ROLES),
    EntryHandler(System, Operation.UPDATE, SystemUpdate, update_system, OFFICE_ROLES),
    EntryHandler(System, Operation.DELETE, EmptyPayload, delete_system, OFFICE_ROLES),
)
