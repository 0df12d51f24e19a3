"""Routes for the preview and the end-to-end tests."""

import secrets
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from checkahead.accounts.actor import Access, Actor
from checkahead.accounts.schemas import NewStaffAccount
from checkahead.accounts.staff import create_staff
from checkahead.jobs import PERIODIC_JOBS, PURGE_JOB
from checkahead.organisations.operations import create_organisation
from checkahead.organisations.schemas import NewOrganisation
from checkahead.web.routing import ApiBlueprint
from checkahead.web.schemas import ApiModel, Instant, ResponseModel
from dev.messages import send_scripted_message, send_scripted_reminder
from dev.push import fake_push_sender

blueprint = ApiBlueprint("dev")


class PushQuery(ApiModel):
    token: str


class PushList(ResponseModel):
    items: list[dict[str, object]]


class RunJobsRequest(ApiModel):
    now: Instant | None = None


class StaffLogin(ResponseModel):
    username: str
    password: str


class EmptyClinicResponse(ResponseModel):
    organisation_id: UUID
    invite_code: str
    staff: StaffLogin


@blueprint.operation("GET", "/dev/pushes", Access.PUBLIC)
def pop_pushes(query: PushQuery) -> PushList:
    """Return and remove the payloads that were sent to a device token, oldest first."""
    return PushList(items=fake_push_sender.pop_payloads(query.token))


@blueprint.operation("POST", "/dev/messages", Access.PATIENT)
def create_scripted_message(actor: Actor, now: datetime) -> None:
    """Send the calling patient a message from their clinic."""
    send_scripted_message(actor, now)


@blueprint.operation("POST", "/dev/reminders", Access.PATIENT)
def create_scripted_reminder(actor: Actor, now: datetime) -> None:
    """Send the calling patient a reminder of their next visit."""
    send_scripted_reminder(actor, now)


@blueprint.operation("POST", "/dev/jobs/run", Access.PUBLIC)
def run_periodic_jobs(body: RunJobsRequest, now: datetime) -> None:
    """Run every periodic job once, at `now` from the body or else at the current time."""
    for job in PERIODIC_JOBS:
        # A purge at a future time would end the sessions that are in use.
        job.run(body.now if body.now and job is not PURGE_JOB else now)


@blueprint.operation("POST", "/dev/clinics", Access.PUBLIC, status=HTTPStatus.CREATED)
def create_empty_clinic(body: NewOrganisation, now: datetime) -> EmptyClinicResponse:
    """Create an organisation that has one staff account and no other records."""
    organisation = create_organisation(body, now)
    login = StaffLogin(username=f"staff.{secrets.token_hex(6)}", password="front desk 42")
    account = NewStaffAccount(
        org_id=organisation.id, first_name="Rosa", last_name="Ibarra", **login.model_dump()
    )
    create_staff(account, now)
    return EmptyClinicResponse(
        organisation_id=organisation.id, invite_code=organisation.invite_code, staff=login
    )
