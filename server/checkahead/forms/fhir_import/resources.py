"""The FHIR R4 elements that the import reads. Other elements are ignored."""

from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field

from checkahead.forms.questions import (
    MAX_ANSWER_LENGTH,
    MAX_CODE_COUNT,
    MAX_CONDITION_COUNT,
    MAX_IDENTIFIER_LENGTH,
    MAX_URL_LENGTH,
    NullAsAbsentModel,
    UncheckedText,
)
from checkahead.web.schemas import normalize_text

# The length check of UncheckedText also rejects the lone surrogates that `json.loads` accepts.
FhirText = Annotated[UncheckedText, AfterValidator(normalize_text)]
FhirIdentifier = Annotated[FhirText, Field(max_length=MAX_IDENTIFIER_LENGTH)]
FhirLabel = Annotated[FhirText, Field(max_length=MAX_ANSWER_LENGTH)]
FhirUrl = Annotated[FhirText, Field(max_length=MAX_URL_LENGTH)]


class FhirElement(NullAsAbsentModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)


class FhirCoding(FhirElement):
    system: FhirUrl = ""
    code: FhirIdentifier = ""
    display: FhirLabel = ""

    @property
    def label(self) -> str:
        return self.display or self.code


class FhirExtension(FhirElement):
    url: FhirText = ""
    value_boolean: bool | None = None
    value_coding: FhirCoding | None = None

    @property
    def name(self) -> str:
        return self.url.rpartition("/")[2]


class FhirAnswerOption(FhirElement):
    value_coding: FhirCoding | None = None
    value_reference: FhirCoding | None = None
    value_string: FhirLabel = ""
    value_integer: FhirLabel = ""
    value_date: FhirLabel = ""
    value_time: FhirLabel = ""
    initial_selected: bool = False

    @property
    def coding(self) -> FhirCoding:
        text = self.value_string or self.value_integer or self.value_date or self.value_time
        return self.value_coding or self.value_reference or FhirCoding(display=text)


class FhirEnableWhen(FhirElement):
    question: FhirIdentifier = ""
    operator: FhirText = ""
    answer_boolean: bool | None = None
    answer_coding: FhirCoding | None = None
    answer_string: FhirLabel = ""
    answer_integer: FhirLabel = ""
    answer_decimal: FhirLabel = ""
    answer_date: FhirLabel = ""


class FhirItem(FhirElement):
    link_id: FhirIdentifier = ""
    type: FhirIdentifier = ""
    prefix: FhirText = ""
    text: FhirText = ""
    code: list[FhirCoding] = Field(default_factory=list, max_length=MAX_CODE_COUNT)
    required: bool = False
    repeats: bool = False
    read_only: bool = False
    max_length: int | None = None
    initial: list[object] = Field(default_factory=list)
    answer_option: list[FhirAnswerOption] = Field(default_factory=list)
    answer_value_set: FhirText = ""
    enable_when: list[FhirEnableWhen] = Field(default_factory=list, max_length=MAX_CONDITION_COUNT)
    enable_behavior: FhirText = ""
    extension: list[FhirExtension] = Field(default_factory=list)
    item: list["FhirItem"] = Field(default_factory=list)

    @property
    def label(self) -> str:
        """The item's text with its prefix and unit, such as "2. Weight (kg)"."""
        text = self.text or next((coding.display for coding in self.code), "")
        units = [
            f"({extension.value_coding.label})"
            for extension in self.extension
            if extension.name == "questionnaire-unit" and extension.value_coding
        ]
        return " ".join([self.prefix, text, *units]).strip() if text else ""

    def has_extension(self, *names: str) -> bool:
        return any(
            extension.name in names and extension.value_boolean is not False
            for extension in self.extension
        )


class FhirQuestionnaire(FhirElement):
    url: FhirUrl = ""
    title: FhirText = ""
    name: FhirText = ""
    item: list[FhirItem] = Field(default_factory=list)


class FhirConcept(FhirCoding):
    """A node of a CodeSystem's `concept` tree, or of an expansion's `contains` tree."""

    abstract: bool = False
    concept: list["FhirConcept"] = Field(default_factory=list)
    contains: list["FhirConcept"] = Field(default_factory=list)


class FhirConceptSet(FhirElement):
    system: FhirUrl = ""
    concept: list[FhirConcept] = Field(default_factory=list)
    filter: list[object] = Field(default_factory=list)
    value_set: list[object] = Field(default_factory=list)


class FhirCompose(FhirElement):
    include: list[FhirConceptSet] = Field(default_factory=list)
    exclude: list[object] = Field(default_factory=list)


class FhirExpansion(FhirElement):
    contains: list[FhirConcept] = Field(default_factory=list)


class FhirValueSet(FhirElement):
    id: FhirText = ""
    url: FhirText = ""
    compose: FhirCompose = Field(default_factory=FhirCompose)
    expansion: FhirExpansion = Field(default_factory=FhirExpansion)


class FhirCodeSystem(FhirElement):
    url: FhirText = ""
    concept: list[FhirConcept] = Field(default_factory=list)
