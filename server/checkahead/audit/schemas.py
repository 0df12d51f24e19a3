from datetime import datetime
from uuid import UUID

from checkahead.accounts.actor import Role
from checkahead.audit.models import AuditAction, AuditResource
from checkahead.web.pagination import Page
from checkahead.web.schemas import ResponseModel


class AuditEventResponse(ResponseModel):
    """For a kiosk, `actorName` is the staff member who started it."""

    id: UUID
    actor_name: str
    actor_role: Role
    action: AuditAction
    resource: AuditResource
    resource_id: UUID | None
    occurred_at: datetime


class AuditEventPage(Page[AuditEventResponse]):
    pass
