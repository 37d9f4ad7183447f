from roundbook.errors.base import ApiError


class NotAssignedError(ApiError):
    code = "not_assigned"
    message_template = "The user neither created nor is assigned to intervention {intervention_id}."
    status_code = 403


class InterventionClosedError(ApiError):
    code = "intervention_closed"
    message_template = "Intervention {intervention_id} is {status} and read-only."
    status_code = 409
