from dataclasses import dataclass
from datetime import date, datetime
from uuid import uuid4

from checkahead.accounts.actor import Actor, Role
from checkahead.accounts.operations import sign_up
from checkahead.accounts.schemas import SignUpRequest
from checkahead.organisations.operations import link_patient
from checkahead.organisations.schemas import LocationRequest
from checkahead.patients.operations import register_patient, update_profile
from checkahead.patients.schemas import PatientRecordRequest, ProfileRequest
from dev.demo.clinics import Clinic
from dev.demo.logins import LOGINS

CHILD_AGE = 8
INSURANCE_PAYERS = ("Pacific Crest Health", "Golden Bay Mutual", "Redwood Care Plan")


@dataclass(frozen=True)
class Person:
    first_name: str
    last_name: str
    dob: str
    address_line: str
    # None for a patient whom staff registered at the desk.
    username: str | None
    middle_name: str = ""


def list_main_clinic_people(today: date) -> list[Person]:
    demo_username = LOGINS["patient"]["username"]
    child_dob = f"{today.year - CHILD_AGE}-04-17"
    return [
        Person("Ada", "Quinlan", "1956-03-14", "418 Ashbury Street", demo_username, "Rose"),
        Person("Tomas", "Verel", "1981-07-02", "77 Carl Street", "tomas.verel"),
        Person("June", "Halloway", "1948-10-30", "1520 Waller Street", "june.halloway"),
        Person("Samir", "Delacroix", "1993-05-09", "655 Baker Street", "samir.delacroix"),
        Person("Noor", "Bellamy", "1974-08-22", "212 Downey Street", "noor.bellamy"),
        Person("José", "Núñez-Peña", "1967-11-05", "1830 Page Street", "jose.nunez"),
        Person("Siobhán", "O’Dell", "1988-02-29", "39 Alma Street", "siobhan.odell"),
        Person("Finn", "O’Dell", child_dob, "39 Alma Street", "finn.odell"),
        Person("Linh", "Nguyễn", "1990-12-12", "940 Hayes Street", "linh.nguyen"),
        Person("Marcus", "Adeyemi", "1985-06-18", "301 Lyon Street", "marcus.adeyemi"),
        Person("Zoë", "Kowalczyk", "2001-09-27", "126 Belvedere Street", "zoe.kowalczyk"),
        Person("Walter", "D'Amico", "1941-01-23", "58 Buena Vista Terrace", None),
    ]


OTHER_CLINIC_PEOPLE = [
    Person("Greta", "Lindgren", "1979-04-03", "1144 Jenifer Street", "greta.lindgren"),
    Person("Harold", "Vang", "1952-12-08", "27 Few Street", None),
]


def build_profile(person: Person, index: int, location: LocationRequest) -> ProfileRequest:
    """Phone numbers are in the range reserved for fiction, with the area code of `location`."""
    return ProfileRequest(
        first_name=person.first_name,
        middle_name=person.middle_name,
        last_name=person.last_name,
        address_line=person.address_line,
        city=location.city,
        postcode=location.postcode,
        email=f"{person.username}@example.com" if person.username else "",
        phone=f"{location.phone[:3]} 555 01{60 + index}",
        insurance_payer=INSURANCE_PAYERS[index % len(INSURANCE_PAYERS)],
        member_id=f"MX{48210375 + 70913 * index}",
        group_number=f"{20418 + 311 * index}",
    )


def add_patient(clinic: Clinic, person: Person, profile: ProfileRequest, now: datetime) -> Actor:
    fields = {**dict(profile), "dob": person.dob}
    if person.username is None:
        record = register_patient(clinic.staff, PatientRecordRequest(**fields), now)
        return Actor(uuid4(), record.id, Role.PATIENT, clinic.staff.membership)

    password = LOGINS["patient"]["password"]
    session = sign_up(SignUpRequest(username=person.username, password=password, **fields), now)
    unlinked_patient = Actor(uuid4(), session.user.id, Role.PATIENT, membership=None)
    patient = link_patient(unlinked_patient, clinic.organisation, now)
    update_profile(patient, profile, now)
    return patient


def add_patients(
    clinic: Clinic, people: list[Person], location: LocationRequest, now: datetime
) -> None:
    for index, person in enumerate(people):
        profile = build_profile(person, index, location)
        clinic.patients[person.first_name] = add_patient(clinic, person, profile, now)
