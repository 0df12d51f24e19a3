from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from checkahead.accounts.actor import Access, Actor
from checkahead.accounts.limits import limit_code_failures
from checkahead.organisations import commands, operations, queries
from checkahead.organisations.schemas import (
    ClinicResponse,
    LinkOrganisationRequest,
    LocationPage,
    LocationRequest,
    LocationResponse,
    OrganisationResponse,
)
from checkahead.web.pagination import PageQuery
from checkahead.web.routing import ApiBlueprint

blueprint = ApiBlueprint("organisations")
blueprint.cli.add_command(commands.create_organisation)
blueprint.cli.add_command(commands.list_organisations)


@blueprint.operation("POST", "/org/link", Access.PATIENT)
def link_organisation(
    actor: Actor, body: LinkOrganisationRequest, now: datetime
) -> OrganisationResponse:
    """Link the patient to the clinic of an invite code. Visits at another clinic make it 409."""
    with limit_code_failures(actor.user_id):
        linked_actor = operations.redeem_invite_code(actor, body.invite_code, now)
    return queries.get_organisation(linked_actor.org_id)


@blueprint.operation("GET", "/org", Access.PATIENT_OR_STAFF, read_only=True)
def get_organisation(actor: Actor) -> OrganisationResponse:
    """Return the user's organisation, with its active locations and providers."""
    return queries.get_organisation(actor.org_id)


@blueprint.operation("GET", "/staff/clinic", Access.STAFF, read_only=True)
def get_clinic(actor: Actor) -> ClinicResponse:
    """Return the organisation with its invite code."""
    return queries.get_clinic(actor)


@blueprint.operation("POST", "/staff/clinic/invite-code", Access.STAFF)
def rotate_invite_code(actor: Actor) -> ClinicResponse:
    """Replace the invite code. Patients who are linked stay linked."""
    return ClinicResponse.model_validate(operations.rotate_invite_code(actor))


@blueprint.operation("GET", "/staff/locations", Access.STAFF, read_only=True)
def list_locations(actor: Actor, query: PageQuery) -> LocationPage:
    """List active and inactive locations by name."""
    return queries.list_locations(actor, query)


@blueprint.operation("POST", "/staff/locations", Access.STAFF, status=HTTPStatus.CREATED)
def create_location(actor: Actor, body: LocationRequest) -> LocationResponse:
    """Add a location."""
    return LocationResponse.model_validate(operations.create_location(actor, body))


@blueprint.operation("PUT", "/staff/locations/<uuid:location_id>", Access.STAFF)
def update_location(actor: Actor, location_id: UUID, body: LocationRequest) -> LocationResponse:
    """Change a location. An inactive one takes no new bookings and keeps its visits."""
    return LocationResponse.model_validate(operations.update_location(actor, location_id, body))
