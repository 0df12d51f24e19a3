import pytest

from checkahead.forms.answers import validate_answers
from checkahead.forms.questions import Answer, Question

OPTIONS = ["Good", "Fair", "Poor"]
NUMBER = Question(id="q", text="Weight", type="number")
INTEGER = Question(id="q", text="Children", type="number", is_integer=True)
DATE = Question(id="q", text="Last visit", type="date")
YES_NO = Question(id="q", text="Smoker", type="yesno")
CHOICE = Question(id="q", text="Health", type="choice", options=OPTIONS)
MULTIPLE_CHOICE = Question(id="q", text="Sleep", type="multichoice", options=OPTIONS)


@pytest.mark.parametrize(
    ("question", "typed_value", "expected"),
    [
        (NUMBER, " 072.50 ", "72.5"),
        (NUMBER, "72,5", "72.5"),
        (NUMBER, "0,125", "0.125"),
        (NUMBER, ".5", "0.5"),
        (NUMBER, "100.", "100"),
        (NUMBER, "1,200.5", "1200.5"),
        (NUMBER, "1\u202f200", "1200"),
        (NUMBER, "−3", "-3"),
        (NUMBER, "-0", "0"),
        (NUMBER, "７２", "72"),
        (NUMBER, "٧٢", "72"),
        (INTEGER, "2.0", "2"),
        (DATE, "2021-03-04", "2021-03-04"),
        (DATE, "2021/3/4", "2021-03-04"),
        (DATE, "3/14/2021", "2021-03-14"),
        (DATE, "14.03.2021", "2021-03-14"),
        (DATE, "3/3/2021", "2021-03-03"),
        (DATE, "march 4th, 2021", "2021-03-04"),
        (DATE, "4 Mar 2021", "2021-03-04"),
        (YES_NO, "YES ", "yes"),
        (CHOICE, " fair", "Fair"),
    ],
)
def test_typed_value_is_normalized(question, typed_value, expected):
    result = validate_answers([question], [Answer(question_id="q", value=typed_value)])

    assert result == ([Answer(question_id="q", value=expected)], {})


@pytest.mark.parametrize(
    ("question", "typed_value", "cause"),
    [
        (NUMBER, "72 kg", "without words or units"),
        (NUMBER, "NaN", "Enter a number"),
        (NUMBER, "3,250", "Enter 3250 or 3.250"),
        (NUMBER, "9" * 40, "too large"),
        (NUMBER, "0.1234567", "6 decimal places"),
        (INTEGER, "2.5", "whole number"),
        (DATE, "01/02/2024", "Enter Jan 2, 2024 or Feb 1, 2024"),
        (DATE, "2023-02-29", "real date"),
        (DATE, "3/14/21", "four-digit year"),
        (DATE, "0001-01-01", "year from 1900"),
        (YES_NO, "maybe", "Yes or No"),
        (CHOICE, "Great", "one of the options"),
    ],
)
def test_invalid_value_names_the_cause(question, typed_value, cause):
    _answers, errors = validate_answers([question], [Answer(question_id="q", value=typed_value)])

    assert cause in errors["q"]


def test_multiple_choice_is_stored_once_in_option_order():
    answer = Answer(question_id="q", values=["Poor", "Good", "poor"])

    [stored_answer], _errors = validate_answers([MULTIPLE_CHOICE], [answer])

    assert stored_answer.values == ["Good", "Poor"]


@pytest.mark.parametrize(
    ("answers", "expected_errors"),
    [
        ([Answer(question_id="q", values=OPTIONS)], {"q": "Please give only one answer."}),
        ([Answer(question_id="q", value="Good")] * 2, {"q": "This question was answered twice."}),
        ([Answer(question_id="x", value="Good")], {"x": "This question is not on the form."}),
    ],
)
def test_surplus_answer_is_an_error(answers, expected_errors):
    _answers, errors = validate_answers([CHOICE], answers)

    assert errors == expected_errors
