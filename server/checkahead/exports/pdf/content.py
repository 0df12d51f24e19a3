"""What a PDF says, without its layout.

The API worker builds a `Document`, and a child process renders it. This module imports only the
standard library, so that the worker loads no PDF library and the child loads none of the server.
"""

from dataclasses import dataclass
from enum import Enum, auto

LABEL_WIDTH_FRACTION = 0.24

Point = tuple[float, float]


class Style(Enum):
    TITLE = auto()
    SUBTITLE = auto()
    BODY = auto()
    STRONG = auto()
    LABEL = auto()
    SUCCESS = auto()
    DANGER = auto()


@dataclass(frozen=True)
class Heading:
    text: str


@dataclass(frozen=True)
class Subheading:
    text: str


@dataclass(frozen=True)
class Paragraph:
    text: str


@dataclass(frozen=True)
class Text:
    """Unlike a paragraph, it has no space above it."""

    text: str
    style: Style = Style.BODY


@dataclass(frozen=True)
class Notice:
    text: str


@dataclass(frozen=True)
class Field:
    label: str
    value: str
    style: Style = Style.BODY
    label_width_fraction: float = LABEL_WIDTH_FRACTION


@dataclass(frozen=True)
class CardPhotos:
    photos_by_caption: dict[str, bytes]


@dataclass(frozen=True)
class Drawing:
    strokes: list[list[Point]]
    height: float
    stroke_width: float


@dataclass(frozen=True)
class SignatureSection:
    """It stays on one page."""

    heading: str
    drawing: Drawing
    fields: list[Field]


Block = Heading | Subheading | Paragraph | Text | Notice | Field | CardPhotos | SignatureSection


@dataclass(frozen=True)
class PageText:
    """The header and footer of every page."""

    clinic_name: str
    clinic_caption: str
    patient_name: str
    patient_caption: str
    footer: str


@dataclass(frozen=True)
class Document:
    title: str
    page_text: PageText
    title_blocks: list[Block]
    blocks: list[Block]


def build_fields(values_by_label: dict[str, str]) -> list[Field]:
    return [
        Field(label, value) if value else Field(label, "Not provided", Style.LABEL)
        for label, value in values_by_label.items()
    ]
