from roundbook.errors.base import ApiError


class ReportIncompleteError(ApiError):
    code = "report_incomplete"
    message_template = "Signed inspection {inspection_id} is incomplete: {blockers}"


class ReportInconsistentError(ApiError):
    code = "report_inconsistent"
    message_template = "Signed field {field} is {actual}; expected {expected}."


class AlreadySignedError(ApiError):
    code = "already_signed"
    message_template = "Intervention {intervention_id} was signed; this report is additional."
    status_code = 409
