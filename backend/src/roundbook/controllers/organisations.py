from uuid import UUID, uuid4

from roundbook.controllers.attachments import add_attachment
from roundbook.controllers.members import add_member
from roundbook.database.base import db
from roundbook.database.models import Invoice, Organisation
from roundbook.domain.enums import ADMIN_ROLES, Language, Operation, Role
from roundbook.errors.accounts import CurrencyLockedError
from roundbook.schemas.organisations import OrganisationCreate, OrganisationUpdate
from roundbook.sync.context import WriteContext, create_sync_counter, open_write
from roundbook.sync.handlers import EntryHandler


def create_organisation(email: str, body: OrganisationCreate, language: Language) -> None:
    """Create an empty organisation with `email` as its first admin."""
    org_id = uuid4()
    create_sync_counter(org_id)
    with open_write(org_id) as context:
        values = body.model_dump(exclude={"user_name"})
        context.add(Organisation(id=org_id, created_at=context.now, **values))
        add_member(context, email=email, name=body.user_name, role=Role.ADMIN, language=language)


def _has_invoices(org_id: UUID) -> bool:
    return db.session.scalar(Invoice.select_in_organisation(org_id).limit(1)) is not None


def update_organisation(context: WriteContext, row_id: UUID, payload: OrganisationUpdate) -> None:
    organisation = context.get(Organisation, row_id)
    values = payload.get_set_fields()
    is_currency_change = values.get("currency", organisation.currency) != organisation.currency
    if is_currency_change and _has_invoices(context.org_id):
        raise CurrencyLockedError(currency=organisation.currency)
    if "logo" in values:
        # The previous logo's file stays, since signed documents may refer to it.
        logo = values.pop("logo")
        values["logo_attachment_id"] = (
            add_attachment(context, logo, organisation).id if logo else None
        )
    context.update(organisation, values)


ENTRY_HANDLERS = (
    EntryHandler(
        Organisation, Operation.UPDATE, OrganisationUpdate, update_organisation, ADMIN_ROLES
    ),
)
