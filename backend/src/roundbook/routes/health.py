from apiflask import APIBlueprint
from sqlalchemy import select

from roundbook.database.base import db
from roundbook.schemas.sync import HealthResponse

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Answer 200 while the database is reachable. Sync does not depend on Redis."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
