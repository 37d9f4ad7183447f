from roundbook.errors.base import ApiError


class FileTooLargeError(ApiError):
    code = "file_too_large"
    message_template = "The file has {size_bytes} bytes; the limit is {max_size_bytes}."
    status_code = 413


class HashMismatchError(ApiError):
    code = "hash_mismatch"
    message_template = "The file's SHA-256 is {actual_sha256}; expected {expected_sha256}."


class FileNotUploadedError(ApiError):
    code = "file_not_uploaded"
    message_template = "The bytes of attachment {attachment_id} have not been uploaded."
    status_code = 404
