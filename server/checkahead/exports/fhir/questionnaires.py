"""A questionnaire as the patient saw it, and the items of their response."""

from string import punctuation
from urllib.parse import quote
from uuid import UUID

from checkahead.checkin.schemas import SubmittedQuestionnaire
from checkahead.exports.fhir.datatypes import Element, build_identifier, format_urn
from checkahead.forms.questions import Coding, Question, QuestionType

ITEM_TYPES = {
    QuestionType.TEXT: "text",
    QuestionType.YES_NO: "boolean",
    QuestionType.CHOICE: "choice",
    QuestionType.MULTIPLE_CHOICE: "choice",
    QuestionType.NUMBER: "decimal",
    QuestionType.DATE: "date",
    QuestionType.SECTION: "display",
}


def index_by_link_id(questions: list[Question]) -> dict[str, Question]:
    """Use the imported linkIds, unless two are equal: FHIR requires unique ones."""
    by_link_id = {question.link_id or question.id: question for question in questions}
    if len(by_link_id) == len(questions):
        return by_link_id
    return {question.id: question for question in questions}


def build_coding(coding: Coding) -> Element:
    """A FHIR URI has no white space, and a code has only single spaces."""
    return {
        "system": quote(coding.system or "", safe=punctuation),
        "code": " ".join(coding.code.split()),
        "display": coding.display,
    }


def build_answer(question: Question, value: str) -> Element:
    if coding := question.option_codings.get(value):
        return {"valueCoding": build_coding(coding) | {"display": coding.display or value}}
    match question.type:
        case QuestionType.YES_NO:
            return {"valueBoolean": value == "yes"}
        case QuestionType.NUMBER if question.is_integer:
            return {"valueInteger": int(value)}
        case QuestionType.NUMBER:
            return {"valueDecimal": float(value)}
        case QuestionType.DATE:
            return {"valueDate": value}
        case _:
            return {"valueString": value}


def build_question_item(link_id: str, question: Question) -> Element:
    item: Element = {"linkId": link_id, "text": question.text, "type": ITEM_TYPES[question.type]}
    if question.type is QuestionType.SECTION:
        # R4 forbids the other elements on a display item.
        return item
    if question.type is QuestionType.NUMBER and question.is_integer:
        item["type"] = "integer"
    return item | {
        "code": [build_coding(coding) for coding in question.codes],
        "required": question.required,
        "repeats": question.type is QuestionType.MULTIPLE_CHOICE,
        "answerOption": [build_answer(question, option) for option in question.options],
    }


def build_questionnaire(resource_id: UUID, questionnaire: SubmittedQuestionnaire) -> Element:
    questions = index_by_link_id(questionnaire.questions)
    return {
        "resourceType": "Questionnaire",
        "id": str(resource_id),
        "url": format_urn(resource_id),
        "identifier": [build_identifier(questionnaire.id)],
        "version": str(questionnaire.version),
        "title": questionnaire.title,
        "derivedFrom": [quote(questionnaire.source_url or "", safe=punctuation)],
        "status": "active",
        "item": [build_question_item(link_id, question) for link_id, question in questions.items()],
    }


def build_response_items(questionnaire: SubmittedQuestionnaire) -> list[Element]:
    """Return an item for each answered question."""
    answers = {answer.question_id: answer for answer in questionnaire.answers}
    return [
        {
            "linkId": link_id,
            "text": question.text,
            "answer": [build_answer(question, value) for value in answer.list_values()],
        }
        for link_id, question in index_by_link_id(questionnaire.questions).items()
        if (answer := answers.get(question.id))
    ]
