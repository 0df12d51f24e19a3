"""The headings, rows and notices that the document's sections are made of."""

from datetime import datetime
from zoneinfo import ZoneInfo

from reportlab.platypus import CondPageBreak, Flowable, Spacer

from checkahead.exports.pdf import theme
from checkahead.exports.pdf.flowables import Cell, TextRow
from checkahead.formatting import format_clock_time, format_date

SECTION_GAP = 14
PARAGRAPH_GAP = 7
LABEL_WIDTH_FRACTION = 0.24
# Room for a heading and its first rows, so that a heading does not end a page.
MIN_SECTION_HEIGHT = 125
MIN_SUBSECTION_HEIGHT = 85


def format_timestamp(instant: datetime, timezone: ZoneInfo) -> str:
    """Return text such as "Jan 11, 2027 at 9:00 AM EST"."""
    return f"{format_date(instant.astimezone(timezone))} at {format_clock_time(instant, timezone)}"


def build_heading(text: str) -> list[Flowable]:
    row = TextRow(Cell(text, theme.HEADING_STYLE), padding=5, background=theme.ACCENT_BACKGROUND)
    row.spaceBefore = SECTION_GAP
    return [CondPageBreak(MIN_SECTION_HEIGHT), row, Spacer(0, 2)]


def build_paragraph(text: str, style: theme.TextStyle = theme.BODY_STYLE) -> TextRow:
    row = TextRow(Cell(text, style))
    row.spaceBefore = PARAGRAPH_GAP
    return row


def build_subheading(text: str) -> list[Flowable]:
    return [CondPageBreak(MIN_SUBSECTION_HEIGHT), build_paragraph(text, theme.STRONG_STYLE)]


def build_field(
    label: str,
    value: str,
    style: theme.TextStyle = theme.BODY_STYLE,
    label_width_fraction: float = LABEL_WIDTH_FRACTION,
) -> TextRow:
    return TextRow(
        Cell(label, theme.LABEL_STYLE, label_width_fraction),
        Cell(value, style, 1 - label_width_fraction),
        padding=3.5,
        has_separator=True,
    )


def build_fields(values_by_label: dict[str, str]) -> list[Flowable]:
    return [
        build_field(label, value)
        if value
        else build_field(label, "Not provided", theme.LABEL_STYLE)
        for label, value in values_by_label.items()
    ]


def build_notice(text: str) -> TextRow:
    row = TextRow(Cell(text, theme.WARNING_STYLE), padding=7, background=theme.WARNING_BACKGROUND)
    row.spaceBefore = PARAGRAPH_GAP
    return row
