"""Renders a document. Only a child process imports this module."""

import pickle
import string
import unicodedata
from io import BytesIO

from reportlab import rl_config
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from checkahead.exports.pdf import theme
from checkahead.exports.pdf.blocks import build_flowables, build_notice
from checkahead.exports.pdf.content import Document, PageText
from checkahead.exports.pdf.flowables import TextRow
from checkahead.exports.pdf.fonts import find_font, register_font_subsets
from checkahead.exports.pdf.pages import NumberedCanvas, draw_header_and_footer
from checkahead.exports.pdf.runs import MISSING_GLYPH, normalize_for_print
from checkahead.exports.pdf.wrapping import ELLIPSIS

MAX_LISTED_CHARACTER_COUNT = 20
# The characters of the title, notices, header and footer, besides names.
TEMPLATE_CHARACTERS = string.printable + ELLIPSIS + MISSING_GLYPH

# ASCII85 makes every stream a quarter larger, and reportlab encodes it in pure Python.
rl_config.useA85 = 0


def render_pdf(pickled_document: bytes) -> bytes:
    document: Document = pickle.loads(pickled_document)
    title_section = build_flowables(document.title_blocks)
    sections = build_flowables(document.blocks)
    characters = collect_characters(document.page_text, sections)
    notices = build_unprintable_notices(characters)
    with register_font_subsets(characters):
        return draw_document(document, [*title_section, *notices, *sections])


def collect_characters(page_text: PageText, sections: list[Flowable]) -> set[str]:
    texts = [cell.text for row in sections if isinstance(row, TextRow) for cell in row.cells]
    all_text = "\n".join([TEMPLATE_CHARACTERS, page_text.clinic_name, *texts])
    return set(normalize_for_print(all_text)) - {"\n"}


def draw_document(document: Document, flowables: list[Flowable]) -> bytes:
    output = BytesIO()
    template = BaseDocTemplate(
        output,
        pagesize=(theme.PAGE_WIDTH, theme.PAGE_HEIGHT),
        pageTemplates=[build_page_template(document.page_text)],
        title=f"{document.title}: {document.page_text.patient_name}",
        author=document.page_text.clinic_name,
        subject=document.title,
        creator="CheckAhead",
        lang="en",
        initialFontName=theme.BODY_STYLE.font.file_name,
    )
    template.build(flowables, canvasmaker=NumberedCanvas)
    return output.getvalue()


def build_page_template(page_text: PageText) -> PageTemplate:
    frame = Frame(
        theme.SIDE_MARGIN,
        theme.BOTTOM_MARGIN,
        theme.CONTENT_WIDTH,
        theme.PAGE_HEIGHT - theme.TOP_MARGIN - theme.BOTTOM_MARGIN,
        leftPadding=0,
        bottomPadding=0,
        rightPadding=0,
        topPadding=0,
    )
    return PageTemplate(
        frames=[frame], onPage=lambda canvas, _document: draw_header_and_footer(canvas, page_text)
    )


def describe_character(character: str) -> str:
    return f"U+{ord(character):04X} {unicodedata.name(character, '').lower()}".strip()


def build_unprintable_notices(characters: set[str]) -> list[Flowable]:
    """Return a notice that names the characters that no bundled font has, if there are any."""
    unprintable = sorted(character for character in characters if find_font(character) is None)
    if not unprintable:
        return []
    listing = ", ".join(map(describe_character, unprintable[:MAX_LISTED_CHARACTER_COUNT]))
    if unlisted_characters := unprintable[MAX_LISTED_CHARACTER_COUNT:]:
        listing += f" and {len(unlisted_characters)} more"
    return [
        build_notice(
            f"Some characters could not be printed and appear as {MISSING_GLYPH}: {listing}. "
            "The CheckAhead app shows the exact text."
        )
    ]
