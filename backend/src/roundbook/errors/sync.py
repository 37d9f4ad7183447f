from roundbook.errors.base import ApiError


class UnsupportedEntryError(ApiError):
    code = "unsupported_entry"
    message_template = "Operation {op} is not supported on table {table}."


class EntryIdTakenError(ApiError):
    code = "entry_id_taken"
    message_template = "Entry id {entry_id} was used by another user."


class RowExistsError(ApiError):
    code = "row_exists"
    message_template = "Table {table} already has a row {row_id}."


class ConstraintViolationError(ApiError):
    code = "constraint_violation"
    message_template = "The entry violates database constraint {constraint}."


class BatchTooLargeError(ApiError):
    code = "batch_too_large"
    message_template = "entries has {entry_count} items; the limit is {max_entry_count}."
    status_code = 413


class CursorExpiredError(ApiError):
    code = "cursor_expired"
    message_template = "The cursor's {reason} no longer matches the server; pull without since."
    status_code = 409


class EntryDeferredError(ApiError):
    code = "entry_deferred"
    message_template = "The entry met {cause} while is_recovering is true; send it again later."
