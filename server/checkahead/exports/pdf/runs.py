"""Measures and draws one line of plain text in any mix of the bundled scripts.

reportlab's Paragraph is not used: it parses its text as markup and has no font fallback.
"""

import unicodedata
from dataclasses import dataclass
from functools import cached_property
from itertools import groupby
from typing import Final

import regex
import uharfbuzz
from bidi import get_display
from reportlab.pdfgen.canvas import Canvas

from checkahead.exports.pdf.fonts import Font, find_font, get_character_advance
from checkahead.exports.pdf.glyphs import draw_glyph
from checkahead.exports.pdf.theme import TextStyle

MISSING_GLYPH = "□"
INVISIBLE_TEXT_MODE: Final = 3

# Direction marks, variation selectors and the like. The two joiners stay: they affect shaping.
INVISIBLE_PATTERN = regex.compile(r"(?![\s\u200c\u200d])[\p{Default_Ignorable_Code_Point}\p{Cc}]")
# `get_display` reverses right-to-left text, but keeps combining marks after their base character.
COMBINING_SEQUENCE_PATTERN = regex.compile(r".\p{M}*")
WHITE_SPACE_PATTERN = regex.compile(r"\s")
COMBINING_PATTERN = regex.compile(r"[\p{M}\p{Join_Control}]")
RIGHT_TO_LEFT_PATTERN = regex.compile(r"[\p{Bidi_Class=R}\p{Bidi_Class=AL}]")
# A character with its adjacent joiners, which must be shaped in that character's font.
JOINED_CHARACTER_PATTERN = regex.compile(r"\p{Join_Control}*(\P{Join_Control})\p{Join_Control}*")


@dataclass
class TextRun:
    """Consecutive characters in one font, drawn as PDF text."""

    text: str
    font: Font
    size: float

    @property
    def points_per_font_unit(self) -> float:
        return float(self.size / self.font.harfbuzz_font.face.upem)

    @property
    def width(self) -> float:
        advance = sum(get_character_advance(character, self.font) for character in self.text)
        return advance * self.points_per_font_unit

    def draw(self, canvas: Canvas, x: float, y: float) -> None:
        canvas.setFont(self.font.file_name, self.size)
        canvas.drawString(x, y, self.text)


class ShapedRun(TextRun):
    """Drawn as the outlines that HarfBuzz selects, with invisible text for search and copy."""

    @cached_property
    def buffer(self) -> uharfbuzz.Buffer:
        # `text` is in visual order, and HarfBuzz takes logical order.
        is_right_to_left = RIGHT_TO_LEFT_PATTERN.search(self.text)
        sequences = COMBINING_SEQUENCE_PATTERN.findall(self.text)
        buffer = uharfbuzz.Buffer()
        buffer.add_str("".join(reversed(sequences)) if is_right_to_left else self.text)
        buffer.guess_segment_properties()
        buffer.direction = "rtl" if is_right_to_left else "ltr"
        uharfbuzz.shape(self.font.harfbuzz_font, buffer)
        return buffer

    @property
    def width(self) -> float:
        advance: int = sum(position.x_advance for position in self.buffer.glyph_positions)
        return advance * self.points_per_font_unit

    def draw(self, canvas: Canvas, x: float, y: float) -> None:
        canvas.saveState()
        canvas.translate(x, y)
        self.draw_invisible_text(canvas)
        canvas.scale(self.points_per_font_unit, self.points_per_font_unit)
        advance = 0
        for info, position in zip(
            self.buffer.glyph_infos, self.buffer.glyph_positions, strict=True
        ):
            origin = (advance + position.x_offset, position.y_offset)
            draw_glyph(canvas, self.font, info.codepoint, origin)
            advance += position.x_advance
        canvas.restoreState()

    def draw_invisible_text(self, canvas: Canvas) -> None:
        text_object = canvas.beginText()
        text_object.setFont(self.font.file_name, self.size)
        text_object.setTextRenderMode(INVISIBLE_TEXT_MODE)
        if unshaped_width := super().width:
            text_object.setHorizScale(100 * self.width / unshaped_width)
        text_object.textOut(self.text)
        canvas.drawText(text_object)


def normalize_for_print(text: str) -> str:
    """Remove invisible characters, and reduce white space to spaces and line feeds."""
    lines = INVISIBLE_PATTERN.sub("", unicodedata.normalize("NFC", text)).splitlines()
    return "\n".join(WHITE_SPACE_PATTERN.sub(" ", line) for line in lines)


def split_into_runs(line: str, style: TextStyle, direction: str | None = None) -> list[TextRun]:
    """Return the runs of `line` from left to right. `direction` is its paragraph's: "L" or "R"."""

    def get_run_key(match: regex.Match[str]) -> tuple[Font | None, bool]:
        character = match[1]
        font = find_font(character, style.font)
        # Arabic digits share a font with Arabic letters, but run from left to right.
        return font, bool(font and font.needs_shaping and character.isdigit())

    visual_line = str(get_display(line, base_dir=direction))
    if visual_line.isascii():
        return [TextRun(visual_line, style.font, style.size)]
    runs: list[TextRun] = []
    for (font, _), matches in groupby(JOINED_CHARACTER_PATTERN.finditer(visual_line), get_run_key):
        characters = [match[0] for match in matches]
        text = "".join(characters)
        if font is None:
            runs.append(TextRun(MISSING_GLYPH * len(characters), style.font, style.size))
        elif font.needs_shaping or COMBINING_PATTERN.search(text):
            runs.append(ShapedRun(text, font, style.size))
        else:
            runs.append(TextRun(text, font, style.size))
    return runs


def measure_text(text: str, style: TextStyle) -> float:
    return sum(run.width for run in split_into_runs(text, style))


def draw_text(
    canvas: Canvas, x: float, y: float, line: str, style: TextStyle, direction: str | None = None
) -> None:
    canvas.setFillColor(style.color)
    for run in split_into_runs(line, style, direction):
        run.draw(canvas, x, y)
        x += run.width
