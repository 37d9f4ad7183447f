from datetime import date

from sqlalchemy.dialects.postgresql import insert

from roundbook.database.base import db
from roundbook.database.models import DocumentCounter
from roundbook.domain.enums import DocumentType
from roundbook.sync.context import WriteContext


def allocate_document_number(
    context: WriteContext, document_type: DocumentType, issue_date: date
) -> str:
    """Return the next number of the organisation and year, such as "2027-0014".

    The counter is a row and not a sequence, so a rollback returns the number and leaves no gap.
    """
    statement = (
        insert(DocumentCounter)
        .values(
            org_id=context.org_id, document_type=document_type, year=issue_date.year, last_number=1
        )
        .on_conflict_do_update(
            constraint="pk_document_counters",
            set_={"last_number": DocumentCounter.last_number + 1},
        )
        .returning(DocumentCounter.last_number)
    )
    return f"{issue_date.year}-{db.session.execute(statement).scalar_one():04d}"
