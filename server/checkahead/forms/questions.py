"""The question model. It is both the API shape and the stored JSON of a questionnaire version."""

from enum import StrEnum
from typing import Annotated, Literal
from uuid import uuid4

from pydantic import Field, TypeAdapter, model_validator

from checkahead.web.schemas import ApiModel, ResponseModel, Text

MAX_QUESTION_COUNT = 200
MAX_OPTION_COUNT = 100
MAX_CONDITION_COUNT = 100
MAX_CODE_COUNT = 20
MAX_ANSWER_LENGTH = 2000
MAX_QUESTION_LENGTH = 4000
MAX_IDENTIFIER_LENGTH = 255
MAX_URL_LENGTH = 2000
YES_NO_ANSWERS = ["yes", "no"]

Identifier = Annotated[Text, Field(min_length=1, max_length=MAX_IDENTIFIER_LENGTH)]
Url = Annotated[Text, Field(min_length=1, max_length=MAX_URL_LENGTH)]
AnswerText = Annotated[Text, Field(max_length=MAX_ANSWER_LENGTH)]
OptionText = Annotated[AnswerText, Field(min_length=1)]
# Wizard input that the submit operation validates, so that each error is keyed by its question or
# field and all are reported together.
UncheckedText = Annotated[str, Field(max_length=1024 * 1024)]
ConditionMode = Literal["all", "any"]


class QuestionType(StrEnum):
    TEXT = "text"
    YES_NO = "yesno"
    CHOICE = "choice"
    MULTIPLE_CHOICE = "multichoice"
    NUMBER = "number"
    DATE = "date"
    SECTION = "section"


class ConditionOperator(StrEnum):
    ANSWERED = "answered"
    NOT_ANSWERED = "notAnswered"
    EQUALS = "equals"
    NOT_EQUALS = "notEquals"
    GREATER_THAN = "greaterThan"
    GREATER_OR_EQUAL = "greaterOrEqual"
    LESS_THAN = "lessThan"
    LESS_OR_EQUAL = "lessOrEqual"


OPTION_TYPES = frozenset({QuestionType.CHOICE, QuestionType.MULTIPLE_CHOICE})
ORDERED_TYPES = frozenset({QuestionType.NUMBER, QuestionType.DATE})
PRESENCE_OPERATORS = frozenset({ConditionOperator.ANSWERED, ConditionOperator.NOT_ANSWERED})
EQUALITY_OPERATORS = frozenset({ConditionOperator.EQUALS, ConditionOperator.NOT_EQUALS})


class NullAsAbsentModel(ApiModel):
    """Reads a null field as an absent one, because form builders write either."""

    @model_validator(mode="before")
    @classmethod
    def remove_nulls(cls, fields: object) -> object:
        if isinstance(fields, dict):
            return {name: value for name, value in fields.items() if value is not None}
        return fields


class Coding(ApiModel):
    """A FHIR Coding, kept from an import for the export."""

    system: Url | None = None
    code: Identifier
    display: AnswerText | None = None


class Condition(ApiModel):
    """A test of the answer to an earlier question. `answered` and `notAnswered` take no `value`."""

    question_id: Identifier
    operator: ConditionOperator = ConditionOperator.EQUALS
    value: AnswerText | None = None


class Question(NullAsAbsentModel):
    id: Identifier = Field(default_factory=lambda: str(uuid4()))
    text: Annotated[Text, Field(min_length=1, max_length=MAX_QUESTION_LENGTH)]
    type: QuestionType
    options: list[OptionText] = Field(default_factory=list, max_length=MAX_OPTION_COUNT)
    required: bool = False
    carry_over: bool = False
    flagged_answers: list[OptionText] = Field(default_factory=list, max_length=MAX_OPTION_COUNT)
    conditions: list[Condition] = Field(default_factory=list, max_length=MAX_CONDITION_COUNT)
    condition_mode: ConditionMode = "all"
    is_integer: bool = Field(default=False, description="A number question refuses fractions.")
    link_id: Identifier | None = None
    codes: list[Coding] = Field(default_factory=list, max_length=MAX_CODE_COUNT)
    option_codings: dict[OptionText, Coding] = Field(
        default_factory=dict, max_length=MAX_OPTION_COUNT, description="Keyed by option text."
    )


class PatientQuestion(ResponseModel):
    """A question without the fields that only staff and exports use."""

    id: str
    text: str
    type: QuestionType
    options: list[str]
    required: bool
    carry_over: bool
    conditions: list[Condition]
    condition_mode: ConditionMode
    is_integer: bool


class Answer(ApiModel):
    """A multiple choice answer has `values`. Every other answer has `value`."""

    question_id: Identifier
    value: UncheckedText | None = None
    values: Annotated[list[UncheckedText], Field(max_length=MAX_OPTION_COUNT)] | None = None

    def list_values(self) -> list[str]:
        """Return the non-blank entries of `value` and `values`."""
        return [value for value in (self.value, *(self.values or [])) if value and value.strip()]


QUESTION_LIST = TypeAdapter(list[Question])
ANSWER_LIST = TypeAdapter(list[Answer])


def list_selectable_answers(question: Question) -> list[str]:
    return YES_NO_ANSWERS if question.type is QuestionType.YES_NO else question.options
