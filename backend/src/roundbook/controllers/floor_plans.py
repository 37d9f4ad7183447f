"""Outbox entries that add, rename and delete a floor plan."""

from uuid import UUID, uuid4

from roundbook.controllers.attachments import add_attachment
from roundbook.controllers.equipment_rules import MARKER_FIELDS
from roundbook.database.models import Attachment, Equipment, FloorPlan, FloorPlanRevision, Site
from roundbook.domain.enums import OFFICE_ROLES, OPERATIONS_ROLES, Operation
from roundbook.schemas.common import EmptyPayload
from roundbook.schemas.floor_plans import FloorPlanCreate, FloorPlanUpdate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler


def create_floor_plan(context: WriteContext, row_id: UUID, payload: FloorPlanCreate) -> None:
    plan = context.add(
        FloorPlan(
            id=row_id,
            site_id=context.get(Site, payload.site_id).id,
            name=payload.name,
            image_attachment_id=payload.image.id,
            image_width=payload.image.width,
            image_height=payload.image.height,
            revision=1,
            annotations=[],
            updated_by=context.user.id,
            updated_at=context.now,
        )
    )
    add_attachment(context, payload.image, plan)
    context.add(
        FloorPlanRevision(
            id=uuid4(),
            plan_id=plan.id,
            revision=1,
            base_revision=0,
            markers=[],
            strokes=[],
            created_by=context.user.id,
            created_at=context.now,
        )
    )


def rename_floor_plan(context: WriteContext, row_id: UUID, payload: FloorPlanUpdate) -> None:
    context.get(FloorPlan, row_id).name = payload.name


def delete_floor_plan(context: WriteContext, row_id: UUID, _payload: EmptyPayload) -> None:
    plan = context.get(FloorPlan, row_id)
    for equipment in context.query(
        Equipment, Equipment.site_id == plan.site_id, Equipment.plan_id == plan.id
    ):
        context.update(equipment, dict.fromkeys(MARKER_FIELDS))
    for revision in context.query(FloorPlanRevision, FloorPlanRevision.plan_id == plan.id):
        context.delete(revision)
    context.delete(context.get(Attachment, plan.image_attachment_id))
    context.delete(plan)


ENTRY_HANDLERS = (
    EntryHandler(
        FloorPlan,
        Operation.INSERT,
        FloorPlanCreate,
        create_floor_plan,
        OPERATIONS_ROLES,
        is_field_work=True,
    ),
    EntryHandler(FloorPlan, Operation.UPDATE, FloorPlanUpdate, rename_floor_plan, OPERATIONS_ROLES),
    EntryHandler(FloorPlan, Operation.DELETE, EmptyPayload, delete_floor_plan, OFFICE_ROLES),
)
