from uuid import UUID

from roundbook.schemas.common import RequestModel


class PresenceRequest(RequestModel):
    intervention_id: UUID
    inspection_id: UUID | None = None
