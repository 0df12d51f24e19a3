from uuid import UUID

from sqlalchemy import bindparam, func, select

from checkahead.accounts.actor import Actor
from checkahead.database import db
from checkahead.organisations.models import Location, Organisation
from checkahead.organisations.schemas import ClinicResponse, LocationPage, OrganisationResponse
from checkahead.scheduling.models import Provider, WeeklyHours
from checkahead.web.pagination import PageQuery, Paginator

SELECT_LOCATIONS = select(Location.__table__).where(Location.org_id == bindparam("org_id"))
SELECT_ACTIVE_LOCATIONS = SELECT_LOCATIONS.where(Location.active).order_by(
    Location.name, Location.id
)
LOCATION_PAGINATOR = Paginator(SELECT_LOCATIONS, Location.name, Location.id)

SELECT_PROVIDER_LOCATION_IDS = (
    select(WeeklyHours.location_id)
    .distinct()
    .join(Location)
    .where(WeeklyHours.provider_id == Provider.id, Location.active)
    .order_by(WeeklyHours.location_id)
)
SELECT_ACTIVE_PROVIDERS = (
    select(
        Provider.id,
        Provider.display_name,
        Provider.specialty,
        Provider.visit_minutes,
        func.array(SELECT_PROVIDER_LOCATION_IDS.scalar_subquery()).label("location_ids"),
    )
    .where(Provider.org_id == bindparam("org_id"), Provider.active)
    .order_by(Provider.display_name, Provider.id)
)


def get_organisation(org_id: UUID) -> OrganisationResponse:
    organisation = db.session.get_one(Organisation, org_id)
    connection = db.session.connection()
    return OrganisationResponse(
        id=organisation.id,
        name=organisation.name,
        timezone=organisation.timezone,
        locations=connection.execute(SELECT_ACTIVE_LOCATIONS, {"org_id": org_id}).all(),
        providers=connection.execute(SELECT_ACTIVE_PROVIDERS, {"org_id": org_id}).all(),
    )


def list_organisations() -> list[Organisation]:
    return list(db.session.scalars(select(Organisation).order_by(Organisation.name)))


def get_clinic(actor: Actor) -> ClinicResponse:
    return ClinicResponse.model_validate(db.session.get_one(Organisation, actor.org_id))


def list_locations(actor: Actor, page: PageQuery) -> LocationPage:
    rows, next_cursor = LOCATION_PAGINATOR.fetch_page(page, org_id=actor.org_id)
    return LocationPage(items=rows, next_cursor=next_cursor)
