from typing import Final

from reportlab.lib.colors import Color, white
from reportlab.pdfgen.canvas import Canvas

from checkahead.exports.pdf import theme
from checkahead.exports.pdf.content import Point

ROUND_LINE_STYLE: Final = 1
LOGO_VIEW_SIZE = 96


def draw_strokes(canvas: Canvas, strokes: list[list[Point]], color: Color, width: float) -> None:
    path = canvas.beginPath()
    for first_point, *other_points in strokes:
        path.moveTo(*first_point)
        for point in other_points:
            path.lineTo(*point)
    canvas.setStrokeColor(color)
    canvas.setLineWidth(width)
    canvas.setLineCap(ROUND_LINE_STYLE)
    canvas.setLineJoin(ROUND_LINE_STYLE)
    canvas.drawPath(path)


def draw_logo(canvas: Canvas, x: float, y: float, size: float) -> None:
    """Draw the app's logo. The coordinates below are those of its SVG source."""
    canvas.saveState()
    canvas.translate(x, y + size)
    canvas.scale(size / LOGO_VIEW_SIZE, -size / LOGO_VIEW_SIZE)
    canvas.setFillColor(theme.ACCENT_COLOR)
    canvas.roundRect(0, 0, 96, 96, 26, stroke=0, fill=1)
    canvas.setFillColor(white)
    canvas.circle(0, 48, 8, stroke=0, fill=1)
    canvas.circle(96, 48, 8, stroke=0, fill=1)
    draw_strokes(canvas, [[(23, 52), (37, 66)]], theme.ACCENT_LINE_COLOR, 9)
    draw_strokes(canvas, [[(37, 66), (72, 31)], [(53, 30), (73, 30), (73, 50)]], white, 9)
    canvas.restoreState()
