from io import BytesIO

from flask import Response, send_file

from roundbook.domain.enums import FileFormat

MIME_TYPES = {
    FileFormat.CSV: "text/csv",
    FileFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


def send_spreadsheet(content: bytes, file_stem: str, file_format: FileFormat) -> Response:
    """`file_stem` reaches a header, so it must not hold users' text."""
    return send_file(
        BytesIO(content),
        mimetype=MIME_TYPES[file_format],
        as_attachment=True,
        download_name=f"{file_stem}.{file_format}",
    )
