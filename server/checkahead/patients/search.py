"""The staff's patient directory."""

from sqlalchemy import ColumnElement, any_, func, or_, select

from checkahead.accounts.actor import Actor
from checkahead.accounts.models import User
from checkahead.patients.models import Profile
from checkahead.patients.queries import HAS_ACCOUNT, IDENTITY_COLUMNS, IS_CLINIC_PATIENT
from checkahead.patients.schemas import PatientMatchQuery, PatientPage, PatientSearchQuery
from checkahead.patients.search_terms import SearchTerms, parse_search_terms
from checkahead.web.pagination import PageQuery, Paginator

MIN_SELECTIVE_WORD_LENGTH = 3

# Unlike a join, the subquery runs only for the rows of the page.
PHONE = select(Profile.phone).where(Profile.user_id == User.id).label("phone")
SELECT_PATIENTS = select(*IDENTITY_COLUMNS, PHONE, HAS_ACCOUNT).where(IS_CLINIC_PATIENT)

INDEXED_SORT_KEY = User.search_name.label("sort_key")
# PostgreSQL assumes that matches are spread evenly, so it would walk the sorted index from "a" to
# find "williams". No index provides this order, which makes it use the trigram index and sort.
UNINDEXED_SORT_KEY = User.search_name.concat("").label("sort_key")


def search_patients(actor: Actor, search: PatientSearchQuery) -> PatientPage:
    return fetch_patient_page(actor, search, parse_search_terms(search.query))


def list_matching_patients(actor: Actor, match: PatientMatchQuery) -> PatientPage:
    name_words = parse_search_terms(f"{match.first_name} {match.last_name}").name_words
    return fetch_patient_page(actor, match, SearchTerms(name_words, birth_dates={match.dob}))


def fetch_patient_page(actor: Actor, page: PageQuery, terms: SearchTerms) -> PatientPage:
    conditions = [build_name_condition(word) for word in terms.name_words]
    if terms.birth_dates or terms.phone_digits:
        conditions.append(build_number_condition(terms))
    is_selective = any(len(word) >= MIN_SELECTIVE_WORD_LENGTH for word in terms.name_words)
    sort_key = UNINDEXED_SORT_KEY if is_selective else INDEXED_SORT_KEY

    statement = SELECT_PATIENTS.add_columns(sort_key).where(*conditions)
    paginator = Paginator(statement, sort_key, User.id)
    rows, next_cursor = paginator.fetch_page(page, org_id=actor.org_id)
    return PatientPage(items=rows, next_cursor=next_cursor)


def build_name_condition(word: str) -> ColumnElement[bool]:
    return or_(
        User.search_name.startswith(word, autoescape=True),
        User.search_name.contains(f" {word}", autoescape=True),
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
