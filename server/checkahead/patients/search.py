"""The staff's patient directory."""

from sqlalchemy import ColumnElement, or_, select

from checkahead.accounts.actor import Actor
from checkahead.accounts.models import User
from checkahead.patients.models import Profile
from checkahead.patients.queries import HAS_ACCOUNT, IDENTITY_COLUMNS, IS_CLINIC_PATIENT
from checkahead.patients.schemas import PatientMatchQuery, PatientPage, PatientSearchQuery
from checkahead.patients.search_terms import parse_search_terms
from checkahead.web.pagination import PageQuery, Paginator

SELECT_PATIENTS = (
    select(*IDENTITY_COLUMNS, User.search_name, Profile.phone, HAS_ACCOUNT)
    .join_from(User, Profile)
    .where(IS_CLINIC_PATIENT)
)


def search_patients(actor: Actor, search: PatientSearchQuery) -> PatientPage:
    terms = parse_search_terms(search.query)
    conditions = [build_name_condition(word) for word in terms.name_words]
    if terms.phone_digits:
        conditions.append(
            or_(User.dob.in_(terms.birth_dates), Profile.phone.contains(terms.phone_digits))
        )
    return fetch_patient_page(actor, search, conditions)


def list_matching_patients(actor: Actor, match: PatientMatchQuery) -> PatientPage:
    terms = parse_search_terms(f"{match.first_name} {match.last_name}")
    conditions = [build_name_condition(word) for word in terms.name_words]
    return fetch_patient_page(actor, match, [*conditions, User.dob == match.dob])


def build_name_condition(word: str) -> ColumnElement[bool]:
    return or_(
        User.search_name.startswith(word, autoescape=True),
        User.search_name.contains(f" {word}", autoescape=True),
    )


def fetch_patient_page(
    actor: Actor, page: PageQuery, conditions: list[ColumnElement[bool]]
) -> PatientPage:
    paginator = Paginator(SELECT_PATIENTS.where(*conditions), User.search_name, User.id)
    rows, next_cursor = paginator.fetch_page(page, org_id=actor.org_id)
    return PatientPage(items=rows, next_cursor=next_cursor)
