from roundbook.errors.base import ApiError


class DefectResolvedError(ApiError):
    code = "defect_resolved"
    message_template = "Defect {defect_id} is resolved and cannot be changed."
    status_code = 409
