"""The merge rule of floor plans. `contract/floor-plan-merge.json` keeps it equal to the app's."""

from collections.abc import Mapping, Sequence
from typing import Any

MAX_MARKER_COUNT = 2000
MAX_STROKE_COUNT = 300
MAX_STROKE_POINT_COUNT = 200
MAX_IMAGE_EDGE_PX = 4096

Item = dict[str, Any]


def _merge_items(
    items: Sequence[Item], added_items: Sequence[Item], removed_ids: Sequence[str], id_field: str
) -> list[Item]:
    items_by_id = {item[id_field]: item for item in (*items, *added_items)}
    for removed_id in removed_ids:
        items_by_id.pop(removed_id, None)
    return list(items_by_id.values())


def apply_plan_edits(
    drawing: Mapping[str, Sequence[Item]], edits: Mapping[str, Any]
) -> dict[str, list[Item]]:
    """Return the `markers` and `strokes` of `drawing` after `edits`, which may have an older base.

    Whatever `edits` does not name is kept. For a marker that it names, its version wins.
    """
    return {
        "markers": _merge_items(
            drawing["markers"], edits["placed_markers"], edits["removed_marker_ids"], "equipment_id"
        ),
        "strokes": _merge_items(
            drawing["strokes"], edits["added_strokes"], edits["removed_stroke_ids"], "id"
        ),
    }
