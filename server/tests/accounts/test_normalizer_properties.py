import unicodedata
from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from pydantic import TypeAdapter

from checkahead.accounts.fields import NewPassword, NewUsername, RequiredName
from checkahead.accounts.search_names import build_search_name
from checkahead.codes import CODE_ALPHABET, Code
from checkahead.patients.search_terms import parse_search_terms
from checkahead.web.contact_fields import PhoneNumber
from checkahead.web.schemas import normalize_line

seeded = settings(derandomize=True, deadline=None)

letters = st.text(st.characters(categories=["L"]), min_size=1, max_size=5)
names = st.builds(str.join, st.sampled_from(" -'’"), st.lists(letters, min_size=1, max_size=3))
padding = st.text(" \t\n\xa0\u200b\u200e\ufeff", max_size=3)


def validate_field(field_type, value):
    return TypeAdapter(field_type).validate_python(value)


def insert_separators(data, text, separators):
    return "".join(data.draw(st.text(separators, max_size=2)) + character for character in text)


@seeded
@given(st.text(st.characters(exclude_categories=["Cc", "Cs"])))
def test_line_normalization_is_idempotent(text):
    line = normalize_line(text)

    assert normalize_line(line) == line


@seeded
@given(names, padding)
def test_name_in_any_script_is_accepted_as_nfc(name, whitespace):
    typed_name = whitespace + unicodedata.normalize("NFD", name) + whitespace

    assert validate_field(RequiredName, typed_name) == unicodedata.normalize("NFC", name)


@seeded
@given(names, names)
def test_each_word_of_a_typed_name_starts_a_word_of_its_search_name(first_name, last_name):
    search_name = " " + build_search_name(first_name, "", last_name)

    name_words = parse_search_terms(f"{first_name} {last_name}").name_words

    assert [word for word in name_words if f" {word}" not in search_name] == []


@seeded
@given(st.from_regex(r"[a-z0-9._]{4,30}", fullmatch=True), padding)
def test_username_ignores_case_and_padding(username, whitespace):
    assert validate_field(NewUsername, whitespace + username.upper() + whitespace) == username


@seeded
@given(st.text(min_size=6, max_size=126))
def test_password_is_never_altered(text):
    password = f"{text[:3]}a1{text[3:]}"

    assert validate_field(NewPassword, password) == password


@seeded
@given(st.from_regex(r"\+?[0-9]{7,15}", fullmatch=True), st.data())
def test_phone_number_ignores_separators_and_invisible_marks(phone, data):
    typed_phone = insert_separators(data, phone, " ().-/\xa0\u2011\u2013\u202c\u202d")

    assert validate_field(PhoneNumber, typed_phone) == phone


@seeded
@given(st.text(CODE_ALPHABET, min_size=8, max_size=8), st.data())
def test_code_ignores_case_spaces_and_hyphens(code, data):
    assert validate_field(Code, insert_separators(data, code.lower(), " -\u2013\u200b")) == code


@pytest.mark.parametrize(
    "date_format",
    ["%Y-%m-%d", "%m/%d/%Y", "%d.%m.%Y", "%m/%d/%y", "%m%d%Y", "%B %d, %Y", "%d %b %Y"],
)
@seeded
@given(dob=st.dates(date(1906, 1, 1), date(2027, 1, 1)))
def test_search_reads_a_birth_date_in_common_formats(date_format, dob):
    terms = parse_search_terms(dob.strftime(date_format))

    assert (dob in terms.birth_dates, terms.name_words) == (True, [])
