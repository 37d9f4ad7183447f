"""Saves a floor plan as a new revision, and pages through the old ones."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import select

from roundbook.controllers.equipment_rules import MARKER_FIELDS
from roundbook.controllers.lookups import get_row
from roundbook.controllers.paging import build_changes_page
from roundbook.database.base import JsonObject, db
from roundbook.database.models import Equipment, FloorPlan, FloorPlanRevision, User
from roundbook.domain.enums import OPERATIONS_ROLES, Operation
from roundbook.domain.floor_plans import MAX_MARKER_COUNT, MAX_STROKE_COUNT, apply_plan_edits
from roundbook.errors.floor_plans import (
    PlanConflictError,
    TooManyMarkersError,
    TooManyStrokesError,
)
from roundbook.schemas.floor_plans import FloorPlanRevisionCreate
from roundbook.sync.changes import read_changes
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import Conflict, EntryHandler
from roundbook.sync.publisher import publish_event

REVISION_PAGE_SIZE = 10


def save_floor_plan(
    context: WriteContext, row_id: UUID, payload: FloorPlanRevisionCreate
) -> Conflict | None:
    plan = context.get(FloorPlan, payload.plan_id)
    # A device numbers its unsent saves itself, so it is ahead if one of them was rejected.
    base_revision = min(payload.base_revision, plan.revision)
    other_author = _find_other_author(context, plan, base_revision)

    # A unit that was deleted, replaced or moved to another site meanwhile is absent here, so its
    # marker is dropped and the rest of the save is kept.
    units = context.query(
        Equipment, Equipment.site_id == plan.site_id, Equipment.replaced_by_id.is_(None)
    )
    drawing = apply_plan_edits(
        {"markers": _list_markers(plan, units), "strokes": plan.annotations},
        payload.model_dump(mode="json"),
    )
    unit_ids = {str(unit.id) for unit in units}
    markers = [marker for marker in drawing["markers"] if marker["equipment_id"] in unit_ids]
    _validate_limits(markers, drawing["strokes"])

    _write_marker_fields(context, plan, units, markers)
    plan.revision += 1
    plan.annotations = drawing["strokes"]
    plan.updated_by = context.user.id
    plan.updated_at = context.now
    context.add(
        FloorPlanRevision(
            id=row_id,
            plan_id=plan.id,
            revision=plan.revision,
            base_revision=base_revision,
            markers=markers,
            strokes=drawing["strokes"],
            created_by=context.user.id,
            created_at=context.now,
        )
    )
    event = {"plan_id": str(plan.id), "revision": plan.revision, "user_id": str(context.user.id)}
    context.after_commit(publish_event, context.org_id, "plan:saved", event)

    if other_author is None:
        return None
    error = PlanConflictError(
        plan_id=plan.id,
        base_revision=base_revision,
        revision=plan.revision,
        user_name=other_author.name,
    )
    return Conflict(error, is_applied=True)


def _find_other_author(context: WriteContext, plan: FloorPlan, base_revision: int) -> User | None:
    """Return the last other user who saved after `base_revision`."""
    user_id = db.session.scalar(
        select(FloorPlanRevision.created_by)
        .where(
            FloorPlanRevision.org_id == context.org_id,
            FloorPlanRevision.plan_id == plan.id,
            FloorPlanRevision.revision > base_revision,
            FloorPlanRevision.created_by != context.user.id,
        )
        .order_by(FloorPlanRevision.revision.desc())
        .limit(1)
    )
    return None if user_id is None else context.get(User, user_id)


def _list_markers(plan: FloorPlan, units: Iterable[Equipment]) -> list[JsonObject]:
    return [
        {"equipment_id": str(unit.id), "x": unit.plan_x, "y": unit.plan_y}
        for unit in units
        if unit.plan_id == plan.id
    ]


def _validate_limits(markers: list[JsonObject], strokes: list[JsonObject]) -> None:
    if len(markers) > MAX_MARKER_COUNT:
        raise TooManyMarkersError(marker_count=len(markers), limit=MAX_MARKER_COUNT)
    if len(strokes) > MAX_STROKE_COUNT:
        raise TooManyStrokesError(stroke_count=len(strokes), limit=MAX_STROKE_COUNT)


def _write_marker_fields(
    context: WriteContext, plan: FloorPlan, units: Iterable[Equipment], markers: list[JsonObject]
) -> None:
    markers_by_id = {marker["equipment_id"]: marker for marker in markers}
    for unit in units:
        if marker := markers_by_id.get(str(unit.id)):
            context.update(unit, {"plan_id": plan.id, "plan_x": marker["x"], "plan_y": marker["y"]})
        elif unit.plan_id == plan.id:
            context.update(unit, dict.fromkeys(MARKER_FIELDS))


def get_revision_page(user: User, plan_id: UUID, cursor: int | None) -> dict[str, Any]:
    """Revisions have no gaps, so `cursor` is the number of the page's newest one."""
    plan = get_row(FloorPlan, user.org_id, plan_id)
    newest_revision = cursor or plan.revision
    next_revision = newest_revision - REVISION_PAGE_SIZE
    changes = read_changes(
        FloorPlanRevision,
        user.org_id,
        FloorPlanRevision.plan_id == plan_id,
        FloorPlanRevision.revision.between(next_revision + 1, newest_revision),
    )
    return build_changes_page(user, changes, str(next_revision) if next_revision > 0 else None)


ENTRY_HANDLERS = (
    EntryHandler(
        FloorPlanRevision,
        Operation.INSERT,
        FloorPlanRevisionCreate,
        save_floor_plan,
        OPERATIONS_ROLES,
        is_field_work=True,
    ),
)
