from uuid import UUID

from sqlalchemy import bindparam, select

from checkahead.accounts.actor import Actor
from checkahead.accounts.models import User
from checkahead.accounts.queries import USER_DISPLAY_NAME
from checkahead.audit.models import AuditEvent
from checkahead.audit.schemas import AuditEventPage
from checkahead.database import db
from checkahead.patients.queries import get_patient_record
from checkahead.web.pagination import PageQuery, Paginator

AUDIT_EVENT_PAGINATOR = Paginator(
    select(AuditEvent.__table__, USER_DISPLAY_NAME.label("actor_name"))
    .join_from(AuditEvent, User, User.id == AuditEvent.actor_id)
    .where(
        AuditEvent.org_id == bindparam("org_id"),
        AuditEvent.patient_id.in_(bindparam("patient_ids")),
    ),
    AuditEvent.occurred_at,
    AuditEvent.id,
    descending=True,
)


def list_audit_events(actor: Actor, patient_id: UUID, page: PageQuery) -> AuditEventPage:
    patient = get_patient_record(actor, patient_id)
    merged_ids = db.session.scalars(select(User.id).filter_by(merged_into_id=patient.id))
    rows, next_cursor = AUDIT_EVENT_PAGINATOR.fetch_page(
        page, org_id=actor.org_id, patient_ids=[patient.id, *merged_ids]
    )
    return AuditEventPage(items=rows, next_cursor=next_cursor)
