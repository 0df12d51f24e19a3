"""The walk over a Questionnaire's items. Each one becomes a question or a skipped item."""

from uuid import NAMESPACE_URL, uuid5

from checkahead.forms.fhir_import.conditions import (
    VisibilityRule,
    build_answered_rule,
    combine_rules,
    convert_enable_when,
)
from checkahead.forms.fhir_import.document import FhirDocument, InvalidFileError, parse_document
from checkahead.forms.fhir_import.items import (
    build_question,
    find_skip_reason,
    find_subtree_skip_reason,
    list_conversion_warnings,
)
from checkahead.forms.fhir_import.options import list_options
from checkahead.forms.fhir_import.resources import FhirItem
from checkahead.forms.question_rules import normalize_questions
from checkahead.forms.questions import MAX_QUESTION_COUNT, ConditionOperator, Question, QuestionType
from checkahead.forms.schemas import MAX_TITLE_LENGTH, ImportNotice, ImportPreview

DEFAULT_TITLE = "Imported questionnaire"
WIDENED_RULE_WARNING = (
    "A rule for when to show it couldn't be kept. Patients may see it when it doesn't apply, "
    "so it is optional."
)
NOT_EQUALS_WARNING = "It stays hidden while the question that it depends on is left blank."
DUPLICATE_LINK_ID_WARNING = "Another item has the same linkId, so exports use a new one for it."


def import_questionnaire(content: bytes) -> ImportPreview:
    """Return a preview that can be published unchanged, or raise InvalidFileError."""
    return QuestionnaireConverter(parse_document(content)).build_preview()


class QuestionnaireConverter:
    def __init__(self, document: FhirDocument) -> None:
        self.document = document
        self.title = document.questionnaire.title or document.questionnaire.name or DEFAULT_TITLE
        # Importing a form again gives the same IDs, so its answers still carry over.
        self.id_namespace = uuid5(NAMESPACE_URL, document.questionnaire.url or self.title)
        self.questions: dict[str, Question] = {}
        self.sources_by_link_id: dict[str, Question] = {}
        self.skipped_items: list[ImportNotice] = []
        self.warnings: list[ImportNotice] = []

    def build_preview(self) -> ImportPreview:
        title = self.title[:MAX_TITLE_LENGTH].strip()
        if title != self.title:
            reason = f"The title was shortened to {MAX_TITLE_LENGTH} characters."
            self.warnings.append(ImportNotice(link_id="", text=title, reason=reason))
        for item in self.document.questionnaire.item:
            self.convert_item(item, VisibilityRule())
        self.check_has_questions()
        return ImportPreview(
            title=title,
            source_url=self.document.questionnaire.url or None,
            questions=normalize_questions(list(self.questions.values())),
            skipped_items=self.skipped_items,
            warnings=self.warnings,
        )

    def convert_item(self, item: FhirItem, inherited_rule: VisibilityRule) -> None:
        if reason := find_subtree_skip_reason(item):
            self.skip_subtree(item, reason)
            return
        own_rule = convert_enable_when(item, self.sources_by_link_id)
        rule = combine_rules(inherited_rule, own_rule, self.questions)
        child_rule = rule
        if reason := find_skip_reason(item):
            self.skipped_items.append(build_notice(item, reason))
        else:
            question = self.add_question(item, rule)
            if question.type is not QuestionType.SECTION:
                child_rule = build_answered_rule(question)
        for child in item.item:
            # Under a question, a display item is help text and any other item is a follow-up.
            self.convert_item(child, rule if child.type == "display" else child_rule)

    def skip_subtree(self, item: FhirItem, reason: str) -> None:
        self.skipped_items.append(build_notice(item, reason))
        for child in item.item:
            self.skip_subtree(child, reason)

    def add_question(self, item: FhirItem, rule: VisibilityRule) -> Question:
        if len(self.questions) == MAX_QUESTION_COUNT:
            raise InvalidFileError(
                "This questionnaire is too long. "
                f"The limit is {MAX_QUESTION_COUNT} questions, including headings."
            )
        options = list_options(item, self.document)
        question = build_question(item, options)
        question.conditions = list(rule.conditions)
        question.condition_mode = rule.mode
        question.required = item.required and not rule.is_widened
        reasons = list_conversion_warnings(item, options, question) + self.list_rule_warnings(rule)
        if any(item.link_id == other.link_id for other in self.questions.values()):
            question.link_id = None
            reasons.append(DUPLICATE_LINK_ID_WARNING)
        self.warnings += [build_notice(item, reason) for reason in reasons]

        question.id = self.generate_question_id(question.link_id)
        self.questions[question.id] = question
        if question.link_id:
            self.sources_by_link_id[question.link_id] = question
        return question

    def generate_question_id(self, link_id: str | None) -> str:
        name = f"linkId:{link_id}" if link_id else f"index:{len(self.questions)}"
        return str(uuid5(self.id_namespace, name))

    def list_rule_warnings(self, rule: VisibilityRule) -> list[str]:
        warnings = [WIDENED_RULE_WARNING] if rule.is_widened else []
        # FHIR's "!=" holds for an unanswered question, and `notEquals` does not.
        if any(
            condition.operator is ConditionOperator.NOT_EQUALS
            and not self.questions[condition.question_id].required
            for condition in rule.conditions
        ):
            warnings.append(NOT_EQUALS_WARNING)
        return warnings

    def check_has_questions(self) -> None:
        if any(question.type is not QuestionType.SECTION for question in self.questions.values()):
            return
        message = "This questionnaire has no questions that patients can answer."
        if self.skipped_items:
            notice = self.skipped_items[-1]
            message += f" “{notice.text}” was skipped. {notice.reason}"
        raise InvalidFileError(message)


def build_notice(item: FhirItem, reason: str) -> ImportNotice:
    text = item.label or item.link_id or "Untitled item"
    return ImportNotice(link_id=item.link_id, text=text, reason=reason)
