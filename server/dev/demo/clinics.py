from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from checkahead.accounts.actor import Actor, Membership, Role
from checkahead.accounts.schemas import NewStaffAccount
from checkahead.accounts.staff import create_staff
from checkahead.organisations.models import Location, Organisation
from checkahead.organisations.operations import create_location, create_organisation
from checkahead.organisations.schemas import LocationRequest, NewOrganisation
from checkahead.scheduling.operations import create_provider
from checkahead.scheduling.schemas import ProviderRequest, WeeklyInterval
from dev.demo.logins import LOGINS

DAILY_HOURS = (("08:00", "12:00"), ("13:00", "18:00"))
VISIT_MINUTES = 30

HAIGHT_STREET = LocationRequest(
    name="Haight Street Clinic",
    address_line="1268 Haight Street",
    city="San Francisco, CA",
    postcode="94117",
    phone="(415) 555-0142",
    lat=37.77045,
    lng=-122.44440,
)
COLE_VALLEY = LocationRequest(
    name="Cole Valley Clinic",
    address_line="940 Cole Street",
    city="San Francisco, CA",
    postcode="94117",
    phone="(415) 555-0142",
    lat=37.76535,
    lng=-122.44965,
)
# The app bundles no map tiles for this location.
LAKESIDE = LocationRequest(
    name="Lakeside Office",
    address_line="410 Williamson Street",
    city="Madison, WI",
    postcode="53703",
    phone="(608) 555-0117",
    lat=43.07572,
    lng=-89.37581,
)


@dataclass
class Clinic:
    organisation: Organisation
    staff: Actor
    # The `provider_id` and `location_id` of a visit, keyed by the provider's last name.
    booking_ids: dict[str, dict[str, UUID]] = field(default_factory=dict)
    # Keyed by first name.
    patients: dict[str, Actor] = field(default_factory=dict)

    def add_provider(self, display_name: str, specialty: str, location: Location) -> None:
        """The provider works every day, so that the demo has visits on any date."""
        weekly_hours = [
            WeeklyInterval(location_id=location.id, weekday=weekday, start_time=start, end_time=end)
            for weekday in range(7)
            for start, end in DAILY_HOURS
        ]
        body = ProviderRequest(
            display_name=display_name,
            specialty=specialty,
            visit_minutes=VISIT_MINUTES,
            weekly_hours=weekly_hours,
        )
        provider = create_provider(self.staff, body)
        last_name = display_name.split()[-1]
        self.booking_ids[last_name] = {"provider_id": provider.id, "location_id": location.id}


def create_clinic(details: NewOrganisation, staff_fields: dict[str, str], now: datetime) -> Clinic:
    organisation = create_organisation(details, now)
    user = create_staff(NewStaffAccount(org_id=organisation.id, **staff_fields), now)
    membership = Membership(organisation.id, ZoneInfo(organisation.timezone))
    return Clinic(organisation, Actor(uuid4(), user.id, Role.STAFF, membership))


def create_main_clinic(now: datetime) -> Clinic:
    clinic = create_clinic(
        NewOrganisation(name="Buena Vista Family Health", timezone="America/Los_Angeles"),
        {"first_name": "Rosa", "last_name": "Ibarra", **LOGINS["staff"]},
        now,
    )
    # The operation generates a random code, and the demo needs a documented one.
    clinic.organisation.invite_code = LOGINS["inviteCode"]
    haight_street = create_location(clinic.staff, HAIGHT_STREET)
    cole_valley = create_location(clinic.staff, COLE_VALLEY)
    clinic.add_provider("Dr. Maya Okafor", "Family medicine", haight_street)
    clinic.add_provider("Dr. Priya Raman", "Sports medicine", haight_street)
    clinic.add_provider("Dr. Leo Marchetti", "Cardiology", cole_valley)
    clinic.add_provider("Dr. Hana Lindqvist", "Pediatrics", cole_valley)
    return clinic


def create_other_clinic(now: datetime) -> Clinic:
    clinic = create_clinic(
        NewOrganisation(name="Monona Shore Medical", timezone="America/Chicago"),
        {"first_name": "Owen", "last_name": "Whitlock", **LOGINS["otherClinicStaff"]},
        now,
    )
    lakeside = create_location(clinic.staff, LAKESIDE)
    clinic.add_provider("Dr. Ingrid Solheim", "Internal medicine", lakeside)
    return clinic
