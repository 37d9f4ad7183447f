from roundbook.errors.base import ApiError


class UnreadableFileError(ApiError):
    code = "unreadable_file"
    message_template = "The file is not a readable CSV or XLSX file: {reason}."


class EmptyFileError(ApiError):
    code = "empty_file"
    message_template = "The file has no row with content."


class UnpackedFileTooLargeError(ApiError):
    code = "unpacked_file_too_large"
    message_template = "The workbook unpacks to {size_bytes} bytes; the limit is {max_size_bytes}."
    status_code = 413


class TooManyRowsError(ApiError):
    code = "too_many_rows"
    message_template = "The file has more than {max_row_count} rows."
    status_code = 413


class ImportInProgressError(ApiError):
    code = "import_in_progress"
    message_template = "Another import of this organisation is running."
    status_code = 409


class MissingColumnError(ApiError):
    code = "missing_column"
    message_template = "No column is mapped to the required field {field}."


class AmbiguousDateOrderError(ApiError):
    code = "ambiguous_date_order"
    message_template = "{value!r} may be day-first or month-first; set date_order."


class MissingValueError(ApiError):
    code = "missing_value"
    message_template = "The cell is empty, but a value is required."


class ExtraCellsError(ApiError):
    code = "extra_cells"
    message_template = "{value!r} is beyond the header's last column."


class InvalidTextError(ApiError):
    code = "invalid_text"
    message_template = "The text has a NUL character or more than {max_length} characters."


class InvalidEmailError(ApiError):
    code = "invalid_email_cell"
    message_template = "{value!r} is not an e-mail address."


class InvalidDateError(ApiError):
    code = "invalid_date"
    message_template = "{value!r} is not a date."


class FutureDateError(ApiError):
    code = "future_date"
    message_template = "{value!r} is in the future."


class InvalidNumberError(ApiError):
    code = "invalid_number"
    message_template = "{value!r} is not a number with at most {decimal_count} decimals."


class AmbiguousNumberError(ApiError):
    code = "ambiguous_number"
    message_template = "The separator in {value!r} may be a decimal or a thousands separator."


class NumberOutOfRangeError(ApiError):
    code = "number_out_of_range"
    message_template = "{value!r} is not between {minimum} and {maximum}."


class CorruptedIdentifierError(ApiError):
    code = "corrupted_identifier"
    message_template = "{value!r} was stored as a number, which lost some of its digits."


class SpreadsheetErrorValueError(ApiError):
    code = "spreadsheet_error_value"
    message_template = "The cell holds the formula error {value!r}."


class RepeatedCodeError(ApiError):
    code = "repeated_code"
    message_template = "Code {value!r} is also in row {first_row}."


class AmbiguousSiteError(ApiError):
    code = "ambiguous_site"
    message_template = "Several sites are named {value!r}; the row needs an address."


class UnknownChecklistError(ApiError):
    code = "unknown_checklist"
    message_template = "No checklist template is named {value!r}."


class CodeOwnedError(ApiError):
    code = "code_owned"
    message_template = "Code {value!r} belongs to other equipment: {owner_name}."


class MissingIntervalError(ApiError):
    code = "missing_interval"
    message_template = "New equipment needs interval_days, or a checklist with a default interval."
