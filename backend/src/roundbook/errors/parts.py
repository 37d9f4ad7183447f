from roundbook.errors.base import ApiError


class DuplicatePartCodeError(ApiError):
    code = "duplicate_part_code"
    message_template = "code {code!r} belongs to part {owner_id} ({owner_name})."
    status_code = 409


class PartAlreadyOrderedError(ApiError):
    code = "part_already_ordered"
    message_template = "Part line {part_line_id} ({name}) is in order {order_id}."
    status_code = 409


class OrderTransitionError(ApiError):
    code = "order_transition"
    message_template = "An order with status {status} cannot become {requested_status}."
    status_code = 409


class OrderNotDraftError(ApiError):
    code = "order_not_draft"
    message_template = "An order with status {status} cannot be edited."
    status_code = 409


class OrderOwnerError(ApiError):
    code = "order_owner"
    message_template = "Order {order_id} was created by another user."
    status_code = 403
