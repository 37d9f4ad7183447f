from apiflask import APIBlueprint

from roundbook.controllers.organisations import create_organisation
from roundbook.domain.regional_options import get_currency_names, get_time_zone_names
from roundbook.routes.auth import describe_current_session
from roundbook.routes.guards import get_identity, require_session
from roundbook.routes.language import get_request_language
from roundbook.schemas.auth import SessionResponse
from roundbook.schemas.organisations import OrganisationCreate, RegionalOptions

blueprint = APIBlueprint("organisations", __name__)


@blueprint.post("/organisations")
@require_session
@blueprint.input(OrganisationCreate, arg_name="body")
@blueprint.output(SessionResponse, status_code=201)
def post_organisation(body: OrganisationCreate) -> SessionResponse:
    """Create an organisation with the session's address as its first admin."""
    create_organisation(get_identity().email, body, get_request_language())
    return describe_current_session()


@blueprint.get("/regional-options")
@require_session
@blueprint.output(RegionalOptions)
def get_regional_options() -> RegionalOptions:
    """Return the currencies and time zones, named in the language of Accept-Language."""
    language = get_request_language()
    return RegionalOptions(
        currencies=get_currency_names(language), time_zones=get_time_zone_names(language)
    )
