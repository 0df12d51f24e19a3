"""Measures and draws one line of plain text in any mix of the bundled scripts.

reportlab's Paragraph is not used: it parses its text as markup and has no font fallback.
"""

import unicodedata
from collections.abc import Iterator
from contextlib import contextmanager
from functools import lru_cache, partial
from itertools import groupby, repeat
from typing import Final

import regex
import uharfbuzz
from bidi import get_display
from reportlab.pdfgen.canvas import Canvas
from reportlab.pdfgen.textobject import PDFTextObject

from checkahead.exports.pdf.fonts import Font, find_font
from checkahead.exports.pdf.glyphs import draw_glyphs
from checkahead.exports.pdf.theme import TextStyle

MISSING_GLYPH = "□"
JOINERS = "\u200c\u200d"
VISIBLE_TEXT_MODE: Final = 0
INVISIBLE_TEXT_MODE: Final = 3

# Direction marks, variation selectors and the like. The two joiners stay: they affect shaping.
INVISIBLE_PATTERN = regex.compile(r"(?![\s\u200c\u200d])[\p{Default_Ignorable_Code_Point}\p{Cc}]")
# `get_display` reverses right-to-left text, but keeps combining marks after their base character.
COMBINING_SEQUENCE_PATTERN = regex.compile(r".\p{M}*")
WHITE_SPACE_PATTERN = regex.compile(r"\s")
COMBINING_PATTERN = regex.compile(r"[\p{M}\p{Join_Control}]")
RIGHT_TO_LEFT_PATTERN = regex.compile(r"[\p{Bidi_Class=R}\p{Bidi_Class=AL}]")
# A character with its adjacent joiners, which must be shaped in that character's font.
JOINED_CHARACTER_PATTERN = regex.compile(r"\p{Join_Control}*\P{Join_Control}\p{Join_Control}*")


class TextRun:
    """Consecutive characters in one font, drawn as PDF text."""

    def __init__(self, text: str, font: Font, size: float) -> None:
        self.text = text
        self.font = font
        self.size = size
        self.width = font.measure_unshaped_text(text, size)

    def draw(self, canvas: Canvas, text_object: PDFTextObject, x: float, y: float) -> None:
        text_object.setTextOrigin(x, y)
        text_object.setFont(self.font.file_name, self.size)
        # Unlike textOut and drawString, textLine does not measure the text again.
        text_object.textLine(self.text)


class ShapedRun(TextRun):
    """Drawn as the outlines that HarfBuzz selects, with invisible text for search and copy."""

    def __init__(self, text: str, font: Font, size: float) -> None:
        super().__init__(text, font, size)
        self.unshaped_width = self.width
        self.points_per_font_unit = size / font.units_per_em
        self.buffer = shape_text(text, font)
        advance = sum(position.x_advance for position in self.buffer.glyph_positions)
        self.width = advance * self.points_per_font_unit

    def draw(self, canvas: Canvas, text_object: PDFTextObject, x: float, y: float) -> None:
        draw_glyphs(canvas, self.font, self.buffer, (x, y), self.points_per_font_unit)
        text_object.setTextRenderMode(INVISIBLE_TEXT_MODE)
        if self.unshaped_width:
            text_object.setHorizScale(100 * self.width / self.unshaped_width)
        super().draw(canvas, text_object, x, y)
        text_object.setHorizScale(100)
        text_object.setTextRenderMode(VISIBLE_TEXT_MODE)


def shape_text(visual_text: str, font: Font) -> uharfbuzz.Buffer:
    buffer = uharfbuzz.Buffer()
    if RIGHT_TO_LEFT_PATTERN.search(visual_text):
        # HarfBuzz takes logical order.
        buffer.add_str("".join(reversed(COMBINING_SEQUENCE_PATTERN.findall(visual_text))))
        buffer.direction = "rtl"
    else:
        buffer.add_str(visual_text)
        buffer.direction = "ltr"
    buffer.guess_segment_properties()
    uharfbuzz.shape(font.harfbuzz_font, buffer)
    return buffer


def normalize_for_print(text: str) -> str:
    """Remove invisible characters, and reduce white space to spaces and line feeds."""
    lines = INVISIBLE_PATTERN.sub("", unicodedata.normalize("NFC", text)).splitlines()
    return "\n".join(WHITE_SPACE_PATTERN.sub(" ", line) for line in lines)


@lru_cache(maxsize=4096)
def is_simple_character(character: str, font: Font) -> bool:
    return font.has_glyph(character) and not COMBINING_PATTERN.match(character)


def is_simple_text(text: str, font: Font) -> bool:
    """Report whether `font` can draw all of `text` without shaping."""
    return text.isascii() or all(map(is_simple_character, set(text), repeat(font)))


@lru_cache(maxsize=4096)
def get_run_key(preferred_font: Font, joined_character: str) -> tuple[Font | None, bool]:
    character = joined_character.strip(JOINERS)
    font = find_font(character, preferred_font)
    # Arabic digits share a font with Arabic letters, but run from left to right.
    return font, bool(font and font.needs_shaping and character.isdigit())


def split_into_runs(line: str, style: TextStyle, direction: str | None = None) -> list[TextRun]:
    """Return the runs of `line` from left to right. `direction` is its paragraph's: "L" or "R"."""
    visual_line = str(get_display(line, base_dir=direction))
    if is_simple_text(visual_line, style.font):
        return [TextRun(visual_line, style.font, style.size)]
    runs: list[TextRun] = []
    joined_characters = JOINED_CHARACTER_PATTERN.findall(visual_line)
    for (font, _), group in groupby(joined_characters, partial(get_run_key, style.font)):
        characters = list(group)
        text = "".join(characters)
        if font is None:
            runs.append(TextRun(MISSING_GLYPH * len(characters), style.font, style.size))
        elif font.needs_shaping or COMBINING_PATTERN.search(text):
            runs.append(ShapedRun(text, font, style.size))
        else:
            runs.append(TextRun(text, font, style.size))
    return runs


def measure_runs(runs: list[TextRun]) -> float:
    return sum(run.width for run in runs)


def measure_text(text: str, style: TextStyle) -> float:
    if is_simple_text(text, style.font):
        return style.font.measure_unshaped_text(text, style.size)
    return measure_runs(split_into_runs(text, style))


@contextmanager
def open_text_object(canvas: Canvas, style: TextStyle) -> Iterator[PDFTextObject]:
    """A text object takes longer to create than a run takes to draw, so many runs share one."""
    canvas.setFillColor(style.color)
    text_object = canvas.beginText()
    yield text_object
    canvas.drawText(text_object)


def draw_runs(
    canvas: Canvas, text_object: PDFTextObject, x: float, y: float, runs: list[TextRun]
) -> None:
    for run in runs:
        run.draw(canvas, text_object, x, y)
        x += run.width


def draw_text(canvas: Canvas, x: float, y: float, line: str, style: TextStyle) -> None:
    with open_text_object(canvas, style) as text_object:
        draw_runs(canvas, text_object, x, y, split_into_runs(line, style))
