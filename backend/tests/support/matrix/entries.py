"""Who may perform each outbox action. Stated from the role table, not read from the handlers."""

from tests.support.matrix.field_entries import FIELD_ENTRY_CASES
from tests.support.matrix.office_entries import OFFICE_ENTRY_CASES

ENTRY_CASES = [*OFFICE_ENTRY_CASES, *FIELD_ENTRY_CASES]
