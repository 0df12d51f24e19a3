"""The staff's patient directory."""

from sqlalchemy import ColumnElement, any_, func, or_, select

from checkahead.accounts.actor import Actor
from checkahead.accounts.models import User
from checkahead.patients.models import NamePrefix, Profile
from checkahead.patients.queries import HAS_ACCOUNT, IDENTITY_COLUMNS, IS_CLINIC_PATIENT
from checkahead.patients.schemas import PatientMatchQuery, PatientPage, PatientSearchQuery
from checkahead.patients.search_terms import SearchTerms, parse_search_terms
from checkahead.web.pagination import PageQuery, Paginator

# The longest prefix that the trigger function `replace_name_prefixes` stores.
MAX_PREFIX_LENGTH = 3

# Unlike a join, the subquery runs only for the rows of the page.
PHONE = select(Profile.phone).where(Profile.user_id == User.id).label("phone")
SELECT_PATIENTS = select(*IDENTITY_COLUMNS, PHONE, HAS_ACCOUNT).where(IS_CLINIC_PATIENT)
SELECT_PATIENTS_BY_PREFIX = SELECT_PATIENTS.join_from(
    User, NamePrefix, (NamePrefix.user_id == User.id) & (NamePrefix.org_id == User.org_id)
)


def search_patients(actor: Actor, search: PatientSearchQuery) -> PatientPage:
    return fetch_patient_page(actor, search, parse_search_terms(search.query))


def list_matching_patients(actor: Actor, match: PatientMatchQuery) -> PatientPage:
    name_words = parse_search_terms(f"{match.first_name} {match.last_name}").name_words
    return fetch_patient_page(actor, match, SearchTerms(name_words, birth_dates={match.dob}))


def fetch_patient_page(actor: Actor, page: PageQuery, terms: SearchTerms) -> PatientPage:
    statement = SELECT_PATIENTS
    sort_columns = (User.search_name, User.id)
    if terms.name_words:
        prefix = max(terms.name_words, key=len)[:MAX_PREFIX_LENGTH]
        statement = SELECT_PATIENTS_BY_PREFIX.where(
            NamePrefix.prefix == prefix, *map(build_name_condition, terms.name_words)
        )
        sort_columns = (NamePrefix.search_name, NamePrefix.user_id)
    if terms.birth_dates or terms.phone_digits:
        statement = statement.where(build_number_condition(terms))

    paginator = Paginator(statement.add_columns(*sort_columns), *sort_columns)
    rows, next_cursor = paginator.fetch_page(page, org_id=actor.org_id)
    return PatientPage(items=rows, next_cursor=next_cursor)


def build_name_condition(word: str) -> ColumnElement[bool]:
    return or_(
        NamePrefix.search_name.startswith(word, autoescape=True),
        NamePrefix.search_name.contains(f" {word}", autoescape=True),
    )


def build_number_condition(terms: SearchTerms) -> ColumnElement[bool]:
    has_birth_date = User.dob.in_(terms.birth_dates)
    ids_by_phone = select(Profile.user_id).where(Profile.phone.contains(terms.phone_digits))
    if not terms.phone_digits:
        return has_birth_date
    if not terms.birth_dates:
        return User.id.in_(ids_by_phone)
    # Under OR, PostgreSQL uses indexes for ANY(ARRAY(...)) but scans the table for IN (...).
    return or_(has_birth_date, User.id == any_(func.array(ids_by_phone.scalar_subquery())))
