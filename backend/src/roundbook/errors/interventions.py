from roundbook.errors.base import ApiError


class DerivedIdMismatchError(ApiError):
    code = "derived_id_mismatch"
    message_template = "row_id is {row_id}; expected the derived id {expected_id}."


class SiteMismatchError(ApiError):
    code = "site_mismatch"
    message_template = "Row {row_id} of table {table} does not belong to site {site_id}."


class FollowUpOfUnfinishedError(ApiError):
    code = "follow_up_of_unfinished"
    message_template = (
        "follow_up_of_id {intervention_id} is {status}; expected closed or cancelled."
    )


class StatusTransitionError(ApiError):
    code = "intervention_transition_invalid"
    message_template = "An intervention cannot change from {status} to {requested_status}."


class InterventionIncompleteError(ApiError):
    code = "intervention_incomplete"
    message_template = "Inspection {inspection_id} blocks signing: {reason} (item {item_key})."


class NotesConflictError(ApiError):
    code = "notes_conflict"
    message_template = "notes changed since the edit began; the current version is {version}."
    status_code = 409


class OutcomeIsDerivedError(ApiError):
    code = "outcome_is_derived"
    message_template = "outcome {outcome} cannot be set on an inspection that has checklist items."


class InspectionHasWorkError(ApiError):
    code = "inspection_has_work"
    message_template = "Inspection {inspection_id} has answers, files or an outcome."


class UnknownChecklistItemError(ApiError):
    code = "checklist_item_unknown"
    message_template = "The checklist of inspection {inspection_id} has no item {item_key}."


class InvalidAnswerError(ApiError):
    code = "answer_invalid"
    message_template = "value is not valid for item {item_key} of type {item_type}."


class TimeRangeError(ApiError):
    code = "time_range_invalid"
    message_template = "stopped_at {stopped_at} is before started_at {started_at}."


class TimeEntryOwnerError(ApiError):
    code = "time_entry_not_own"
    message_template = "Time entry {time_entry_id} belongs to another user."
    status_code = 403
