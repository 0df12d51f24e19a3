from datetime import datetime
from uuid import UUID

from sqlalchemy import insert

from checkahead.accounts.actor import Actor
from checkahead.audit.models import AuditAction, AuditEvent, AuditResource
from checkahead.database import db

INSERT_AUDIT_EVENT = insert(AuditEvent)


def record_audit_event(
    actor: Actor,
    action: AuditAction,
    resource: AuditResource,
    now: datetime,
    *,
    patient_id: UUID,
    resource_id: UUID | None = None,
) -> None:
    db.session.connection().execute(
        INSERT_AUDIT_EVENT,
        {
            "org_id": actor.org_id if actor.membership else None,
            "patient_id": patient_id,
            "actor_id": actor.user_id,
            "actor_role": actor.role,
            "action": action,
            "resource": resource,
            "resource_id": resource_id,
            "occurred_at": now,
        },
    )
