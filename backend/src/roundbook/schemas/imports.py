from typing import Annotated, Any
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import BaseModel, ConfigDict, Field, Json

from roundbook.domain.enums import DateOrder, FileFormat
from roundbook.schemas.common import ErrorResponse, RequestModel

ColumnMapping = dict[str, Annotated[int, Field(ge=0, le=1000)]]


class ImportQuery(RequestModel):
    dry_run: bool = False


class ImportForm(RequestModel):
    model_config = ConfigDict(arbitrary_types_allowed=True)

    file: UploadFile
    mapping: Json[ColumnMapping] | None = Field(
        None, description="Column index by field name. By default it is read from the header."
    )
    date_order: DateOrder | None = None
    skip_invalid_rows: bool = False
    progress_id: UUID | None = Field(
        None, description="Names this import for GET /imports/progress."
    )


class ImportCellError(ErrorResponse):
    row: int = Field(description="As the spreadsheet numbers it.")
    column: str | None = Field(description="The field name, or null for the whole row.")
    column_index: int | None


class ImportColumn(BaseModel):
    title: str
    example: str


class ImportField(BaseModel):
    name: str
    is_required: bool


class ImportCounts(BaseModel):
    new_count: int = 0
    existing_count: int = 0
    new_site_count: int = 0
    new_system_count: int = 0
    undated_count: int = Field(0, description="New equipment without last_done and next_due.")
    overdue_count: int = 0


class ImportResponse(BaseModel):
    is_imported: bool
    columns: list[ImportColumn]
    fields: list[ImportField]
    mapping: dict[str, int]
    date_order: DateOrder | None
    rows: list[dict[str, Any]] = Field(description="The first valid rows, as they were read.")
    errors: list[ImportCellError] = Field(description="The first errors, in row order.")
    row_count: int
    invalid_row_count: int
    is_blocked: bool = Field(description="Skipping rows does not help; an option must be set.")
    counts: ImportCounts


class ImportProgressQuery(RequestModel):
    progress_id: UUID


class ImportProgress(BaseModel):
    imported_count: int


class ExportQuery(RequestModel):
    format: FileFormat = FileFormat.XLSX
    is_template: bool = Field(False, description="Returns only the header.")
