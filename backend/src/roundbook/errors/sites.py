from roundbook.errors.base import ApiError


class DuplicateCodeError(ApiError):
    """`details` also holds `owner_name` and `site_name`."""

    code = "duplicate_code"
    message_template = "{field} {code!r} is already linked to equipment {owner_id} ({owner_name})."
    status_code = 409


class RowInUseError(ApiError):
    code = "row_in_use"
    message_template = "Row {row_id} of {table} is referenced by {referencing_table}; retire it."
    status_code = 409


class ParentRetiredError(ApiError):
    code = "parent_retired"
    message_template = "Row {row_id} of {table} is retired; restore it first."
    status_code = 409


class EquipmentReplacedError(ApiError):
    code = "equipment_replaced"
    message_template = "Equipment {equipment_id} was replaced by {replaced_by_id}."
    status_code = 409


class LastDoneInFutureError(ApiError):
    code = "last_done_in_future"
    message_template = "last_done {last_done} is after today, {today}."
