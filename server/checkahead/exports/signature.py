"""Scales a signature, whose coordinates are those of the phone that drew it, to a fixed box."""

from checkahead.checkin.signature import Point, parse_signature_path

SIGNATURE_WIDTH = 260
SIGNATURE_HEIGHT = 48
STROKE_WIDTH = 1.3


def fit_signature(svg_path: str) -> list[list[Point]]:
    """Return the strokes, against the box's top left corner. The y axis points down."""
    strokes = parse_signature_path(svg_path)
    x_values = [x for stroke in strokes for x, _ in stroke]
    y_values = [y for stroke in strokes for _, y in stroke]
    left, top = min(x_values), min(y_values)
    # A straight horizontal or vertical signature has one side of length zero.
    width, height = max(max(x_values) - left, 1), max(max(y_values) - top, 1)
    scale = min(SIGNATURE_WIDTH / width, SIGNATURE_HEIGHT / height)
    # Repeating the first point makes a stroke of one point print as a dot.
    return [
        [((x - left) * scale, (y - top) * scale) for x, y in (stroke[0], *stroke)]
        for stroke in strokes
    ]


def render_signature_svg(svg_path: str) -> str:
    path_data = "".join(
        "M" + "L".join(f"{x:.2f} {y:.2f}" for x, y in stroke) for stroke in fit_signature(svg_path)
    )
    view_box = f"-2 -2 {SIGNATURE_WIDTH + 4} {SIGNATURE_HEIGHT + 4}"
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="{view_box}">'
        f'<path d="{path_data}" fill="none" stroke="black" stroke-width="{STROKE_WIDTH}"'
        ' stroke-linecap="round" stroke-linejoin="round"/></svg>'
    )
