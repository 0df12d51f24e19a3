from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from checkahead.accounts.actor import Access, Actor
from checkahead.scheduling import operations, queries
from checkahead.scheduling.schemas import (
    AffectedVisitPage,
    CreatedTimeOff,
    OverlappingVisitsQuery,
    ProviderRequest,
    SlotList,
    SlotQuery,
    StaffProviderPage,
    StaffProviderResponse,
    TimeOffPage,
    TimeOffRequest,
)
from checkahead.scheduling.slots import list_free_slots
from checkahead.web.pagination import PageQuery
from checkahead.web.routing import ApiBlueprint

blueprint = ApiBlueprint("scheduling")

PROVIDER_PATH = "/staff/providers/<uuid:provider_id>"
TIME_OFF_PATH = "/staff/time-off/<uuid:time_off_id>"


@blueprint.operation("GET", "/slots", Access.PATIENT_OR_STAFF, read_only=True)
def list_slots(actor: Actor, query: SlotQuery, now: datetime) -> SlotList:
    """List a provider's free start times at a location, up to 90 days ahead."""
    return SlotList(items=list_free_slots(actor, query, now))


@blueprint.operation("GET", "/staff/providers", Access.STAFF, read_only=True)
def list_providers(actor: Actor, query: PageQuery) -> StaffProviderPage:
    """List active and inactive providers by name."""
    return queries.list_providers(actor, query)


@blueprint.operation("POST", "/staff/providers", Access.STAFF, status=HTTPStatus.CREATED)
def create_provider(actor: Actor, body: ProviderRequest) -> StaffProviderResponse:
    """Add a provider with weekly hours."""
    provider = operations.create_provider(actor, body)
    return queries.get_provider_response(actor, provider.id)


@blueprint.operation("GET", PROVIDER_PATH, Access.STAFF, read_only=True)
def get_provider(actor: Actor, provider_id: UUID) -> StaffProviderResponse:
    """Return a provider with weekly hours."""
    return queries.get_provider_response(actor, provider_id)


@blueprint.operation("PUT", PROVIDER_PATH, Access.STAFF)
def update_provider(
    actor: Actor, provider_id: UUID, body: ProviderRequest
) -> StaffProviderResponse:
    """Replace a provider's details and weekly hours. Booked visits do not change."""
    operations.update_provider(actor, provider_id, body)
    return queries.get_provider_response(actor, provider_id)


@blueprint.operation("GET", f"{PROVIDER_PATH}/overlapping-visits", Access.STAFF, read_only=True)
def list_overlapping_visits(
    actor: Actor, provider_id: UUID, query: OverlappingVisitsQuery, now: datetime
) -> AffectedVisitPage:
    """List the booked visits that time off over this range would affect."""
    return queries.list_overlapping_visits(actor, provider_id, query, now)


@blueprint.operation("GET", f"{PROVIDER_PATH}/time-off", Access.STAFF, read_only=True)
def list_time_off(actor: Actor, provider_id: UUID, query: PageQuery, now: datetime) -> TimeOffPage:
    """List a provider's time off until it ends, or for 7 more days if it cancelled visits."""
    return queries.list_time_off(actor, provider_id, query, now)


@blueprint.operation("POST", f"{PROVIDER_PATH}/time-off", Access.STAFF, status=HTTPStatus.CREATED)
def create_time_off(
    actor: Actor, provider_id: UUID, body: TimeOffRequest, now: datetime
) -> CreatedTimeOff:
    """Add time off. With `cancelVisits`, cancel the visits in it and message their patients."""
    return operations.create_time_off(actor, provider_id, body, now)


@blueprint.operation("GET", f"{TIME_OFF_PATH}/visits", Access.STAFF, read_only=True)
def list_time_off_visits(
    actor: Actor, time_off_id: UUID, query: PageQuery, now: datetime
) -> AffectedVisitPage:
    """List the visits that this time off cancelled, and those still booked during it."""
    return queries.list_time_off_visits(actor, time_off_id, query, now)


@blueprint.operation("DELETE", TIME_OFF_PATH, Access.STAFF)
def delete_time_off(actor: Actor, time_off_id: UUID) -> None:
    """Remove time off. The visits that it cancelled stay cancelled."""
    operations.delete_time_off(actor, time_off_id)
