from roundbook.errors.base import ApiError


class PlanConflictError(ApiError):
    code = "plan_conflict"
    message_template = (
        "{user_name} saved plan {plan_id} after base_revision {base_revision}; "
        "revision {revision} holds the edits of both."
    )
    status_code = 409


class TooManyMarkersError(ApiError):
    code = "too_many_markers"
    message_template = "The plan would have {marker_count} markers; the limit is {limit}."


class TooManyStrokesError(ApiError):
    code = "too_many_strokes"
    message_template = "The plan would have {stroke_count} strokes; the limit is {limit}."
