"""Factories that commit rows directly, for arranging a test."""

from datetime import time, timedelta

import factory
from factory.alchemy import SQLAlchemyModelFactory
from werkzeug.security import generate_password_hash

from checkahead.accounts.actor import Role
from checkahead.accounts.models import Credentials, User
from checkahead.appointments.models import Appointment, AppointmentStatus
from checkahead.database import db
from checkahead.organisations.models import Location, Organisation
from checkahead.patients.models import Profile
from checkahead.scheduling.models import Provider, WeeklyHours
from tests.support.clock import CLINIC_TIMEZONE, NOW, parse_clinic_time

PASSWORD = "correct horse 9"
FAST_HASH_METHOD = "pbkdf2:sha256:1"


class BaseFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class OrganisationFactory(BaseFactory):
    class Meta:
        model = Organisation

    name = "Riverside Family Health"
    invite_code = factory.Faker("lexify", text="????????", letters="ABCDEFGHJKLMNPQRSTUVWXYZ")
    timezone = CLINIC_TIMEZONE.key
    created_at = NOW


class LocationFactory(BaseFactory):
    class Meta:
        model = Location

    name = "Main Street Clinic"
    address_line = "12 Main Street"
    city = "Washington, DC"
    postcode = "20001"
    phone = "2025550100"
    lat = 38.9
    lng = -77.03


class ProviderFactory(BaseFactory):
    class Meta:
        model = Provider

    display_name = "Dr. Maya Okafor"
    specialty = "Family medicine"
    visit_minutes = 30


class WeeklyHoursFactory(BaseFactory):
    class Meta:
        model = WeeklyHours

    start_time = time(9)
    end_time = time(17)


def create_weekday_provider(location):
    """Works at `location` from Monday to Friday, 09:00 to 17:00, with 30-minute visits."""
    provider = ProviderFactory(org_id=location.org_id)
    for weekday in range(5):
        WeeklyHoursFactory(provider_id=provider.id, location_id=location.id, weekday=weekday)
    return provider


class CredentialsFactory(BaseFactory):
    class Meta:
        model = Credentials

    username = factory.Sequence(lambda index: f"user{index}")
    password_hash = generate_password_hash(PASSWORD, FAST_HASH_METHOD)


class UserFactory(BaseFactory):
    class Meta:
        model = User

    auth_id = factory.LazyFunction(lambda: CredentialsFactory().id)
    search_name = factory.LazyAttribute(lambda user: f"{user.last_name} {user.first_name}".lower())
    created_at = NOW


class StaffFactory(UserFactory):
    role = Role.STAFF
    first_name = "Rosa"
    last_name = "Ibarra"


class PatientFactory(UserFactory):
    role = Role.PATIENT
    first_name = "Ada"
    last_name = "Quinlan"
    dob = parse_clinic_time("1956-03-14 12:00").date()

    @factory.post_generation
    def profile(self, _create, _extracted, **fields):
        """Set profile fields with `profile__phone=...`."""
        db.session.add(Profile(user_id=self.id, updated_at=NOW, **fields))
        db.session.commit()


class AppointmentFactory(BaseFactory):
    """Takes `patient`, `provider` and `location`. A Requested visit has no `scheduled_at`."""

    class Meta:
        model = Appointment
        exclude = ("patient", "provider", "location")

    org_id = factory.SelfAttribute("provider.org_id")
    patient_id = factory.SelfAttribute("patient.id")
    provider_id = factory.SelfAttribute("provider.id")
    location_id = factory.SelfAttribute("location.id")
    reason = "Check-up"
    status = AppointmentStatus.CONFIRMED
    preferred_slots = factory.LazyFunction(lambda: [parse_clinic_time("2027-01-18 10:00")])
    created_at = NOW
    updated_at = NOW

    @factory.lazy_attribute
    def scheduled_at(self):
        is_unscheduled = self.status in (AppointmentStatus.REQUESTED, AppointmentStatus.DECLINED)
        return None if is_unscheduled else self.preferred_slots[0]

    @factory.lazy_attribute
    def ends_at(self):
        return self.scheduled_at and self.scheduled_at + timedelta(minutes=30)

    @factory.lazy_attribute
    def booked_at(self):
        return self.scheduled_at and NOW
