"""Converts the blocks of a document to reportlab's flowables."""

from reportlab.platypus import CondPageBreak, Flowable, Spacer

from checkahead.exports.pdf import content, theme
from checkahead.exports.pdf.flowables import CardPhotoRow, Cell, SignatureDrawing, TextRow

SECTION_GAP = 14
PARAGRAPH_GAP = 7
# Room for a heading and its first rows, so that a heading does not end a page.
MIN_SECTION_HEIGHT = 125
MIN_SUBSECTION_HEIGHT = 85

TEXT_STYLES = {
    content.Style.TITLE: theme.TITLE_STYLE,
    content.Style.SUBTITLE: theme.SUBTITLE_STYLE,
    content.Style.BODY: theme.BODY_STYLE,
    content.Style.STRONG: theme.STRONG_STYLE,
    content.Style.LABEL: theme.LABEL_STYLE,
    content.Style.SUCCESS: theme.SUCCESS_STYLE,
    content.Style.DANGER: theme.DANGER_STYLE,
}


def build_flowables(blocks: list[content.Block]) -> list[Flowable]:
    return [flowable for block in blocks for flowable in convert_block(block)]


def convert_block(block: content.Block) -> list[Flowable]:
    match block:
        case content.Heading(text):
            return build_heading(text)
        case content.Subheading(text):
            return build_subheading(text)
        case content.Paragraph(text):
            return [build_paragraph(text)]
        case content.Text(text, style):
            return [TextRow(Cell(text, TEXT_STYLES[style]))]
        case content.Notice(text):
            return [build_notice(text)]
        case content.Field():
            return [build_field(block)]
        case content.CardPhotos(photos_by_caption):
            return [CardPhotoRow(photos_by_caption)]
        case content.SignatureSection():
            return build_signature(block)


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


def build_field(field: content.Field) -> TextRow:
    return TextRow(
        Cell(field.label, theme.LABEL_STYLE, field.label_width_fraction),
        Cell(field.value, TEXT_STYLES[field.style], 1 - field.label_width_fraction),
        padding=3.5,
        has_separator=True,
    )


def build_signature(section: content.SignatureSection) -> list[Flowable]:
    drawing = SignatureDrawing(section.drawing)
    flowables = [*build_heading(section.heading), drawing, *map(build_field, section.fields)]
    for flowable in flowables:
        flowable.keepWithNext = not isinstance(flowable, CondPageBreak)
    return flowables


def build_notice(text: str) -> TextRow:
    row = TextRow(Cell(text, theme.WARNING_STYLE), padding=7, background=theme.WARNING_BACKGROUND)
    row.spaceBefore = PARAGRAPH_GAP
    return row
