from uuid import UUID

from checkahead.accounts.actor import Access, Actor
from checkahead.audit import queries
from checkahead.audit.schemas import AuditEventPage
from checkahead.web.pagination import PageQuery
from checkahead.web.routing import ApiBlueprint

blueprint = ApiBlueprint("audit")


@blueprint.operation(
    "GET", "/staff/patients/<uuid:patient_id>/audit-events", Access.STAFF, read_only=True
)
def list_audit_events(actor: Actor, patient_id: UUID, query: PageQuery) -> AuditEventPage:
    """List this organisation's events for a patient and their merged records, newest first."""
    return queries.list_audit_events(actor, patient_id, query)
