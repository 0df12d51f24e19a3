"""An item's answer options, from `answerOption` or from a ValueSet in the same file."""

from collections.abc import Iterator
from itertools import islice

from checkahead.forms.fhir_import.document import FhirDocument, InvalidFileError
from checkahead.forms.fhir_import.resources import FhirCoding, FhirConcept, FhirConceptSet, FhirItem
from checkahead.forms.questions import MAX_OPTION_COUNT


def list_options(item: FhirItem, document: FhirDocument) -> list[FhirCoding]:
    """Return an empty list unless `document` lists every option of `item`."""
    options = [option.coding for option in item.answer_option]
    if not options:
        codings = expand_value_set(item.answer_value_set, document)
        options = list(islice(codings, MAX_OPTION_COUNT + 1))
    if len(options) > MAX_OPTION_COUNT:
        raise InvalidFileError(
            f"“{item.label}” has too many options. The limit is {MAX_OPTION_COUNT}."
        )
    return options


def expand_value_set(reference: str, document: FhirDocument) -> Iterator[FhirCoding]:
    unversioned_reference = reference.partition("|")[0]
    value_set = document.value_sets.get(unversioned_reference)
    if value_set is None:
        return
    if value_set.expansion.contains:
        yield from flatten_concepts(value_set.expansion.contains)
        return
    includes = value_set.compose.include
    concept_lists = [list_included_concepts(include, document) for include in includes]
    if all(concept_lists) and not value_set.compose.exclude:
        for include, concepts in zip(includes, concept_lists, strict=True):
            yield from flatten_concepts(concepts, include.system)


def list_included_concepts(include: FhirConceptSet, document: FhirDocument) -> list[FhirConcept]:
    """Return an empty list when `include` needs a terminology server."""
    if include.filter or include.value_set:
        return []
    return include.concept or document.concepts_by_system.get(include.system, [])


def flatten_concepts(concepts: list[FhirConcept], system: str = "") -> Iterator[FhirCoding]:
    for concept in concepts:
        if not concept.abstract:
            yield concept.model_copy(update={"system": concept.system or system})
        yield from flatten_concepts(concept.concept + concept.contains, system)
