"""Draws a glyph by its ID, which reportlab's text operators cannot do."""

# The pen protocol fixes the method names of OutlinePen.
# ruff: noqa: N802

from typing import Final

import uharfbuzz
from reportlab.pdfbase.pdfdoc import PDFResourceDictionary
from reportlab.pdfgen.canvas import Canvas
from reportlab.pdfgen.pathobject import PDFPathObject

from checkahead.exports.pdf.content import Point
from checkahead.exports.pdf.fonts import Font

# TrueType coordinates are 16-bit integers.
MAX_GLYPH_COORDINATE = 2**15
NONZERO_WINDING_FILL: Final = 1


class OutlinePen:
    """Receives a TrueType outline from HarfBuzz, by the fontTools pen protocol."""

    def __init__(self, path: PDFPathObject) -> None:
        self.path = path
        self.current_point: Point = (0, 0)

    def moveTo(self, point: Point) -> None:
        self.path.moveTo(*point)
        self.current_point = point

    def lineTo(self, point: Point) -> None:
        self.path.lineTo(*point)
        self.current_point = point

    def qCurveTo(self, control_point: Point, end_point: Point) -> None:
        first_control = get_cubic_control_point(self.current_point, control_point)
        second_control = get_cubic_control_point(end_point, control_point)
        self.curveTo(first_control, second_control, end_point)

    def curveTo(self, first_control: Point, second_control: Point, end_point: Point) -> None:
        self.path.curveTo(*first_control, *second_control, *end_point)
        self.current_point = end_point

    def closePath(self) -> None:
        self.path.close()


def get_cubic_control_point(end_point: Point, quadratic_control: Point) -> Point:
    """PDF has only cubic curves. This control point makes one equal to the quadratic curve."""
    (end_x, end_y), (control_x, control_y) = end_point, quadratic_control
    return (end_x + 2 * control_x) / 3, (end_y + 2 * control_y) / 3


def define_glyph_form(canvas: Canvas, form_name: str, font: Font, glyph_id: int) -> None:
    limit = MAX_GLYPH_COORDINATE
    canvas.beginForm(form_name, -limit, -limit, limit, limit)
    path = canvas.beginPath()
    font.harfbuzz_font.draw_glyph_with_pen(glyph_id, OutlinePen(path))
    canvas.drawPath(path, stroke=0, fill=1, fillMode=NONZERO_WINDING_FILL)
    # By default a form lists every font of the document, and viewers load them at each use.
    canvas.endForm(Resources=PDFResourceDictionary())


def draw_glyphs(
    canvas: Canvas, font: Font, buffer: uharfbuzz.Buffer, origin: Point, scale: float
) -> None:
    """Fill the glyphs of a shaped buffer. The document stores each outline once.

    The operators q, cm and Q are those of the canvas's saveState, transform and restoreState,
    which are too slow to call for each glyph.
    """
    x, y = origin
    canvas.addLiteral(f"q {scale:f} 0 0 {scale:f} {x:.4f} {y:.4f} cm")
    advance = 0
    for info, position in zip(buffer.glyph_infos, buffer.glyph_positions, strict=True):
        form_name = f"{font.file_name}.{info.codepoint}"
        if not canvas.hasForm(form_name):
            define_glyph_form(canvas, form_name, font, info.codepoint)
        canvas.addLiteral(f"q 1 0 0 1 {advance + position.x_offset} {position.y_offset} cm")
        canvas.doForm(form_name)
        canvas.addLiteral("Q")
        advance += position.x_advance
    canvas.addLiteral("Q")
