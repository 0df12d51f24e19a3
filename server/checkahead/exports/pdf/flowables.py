"""The blocks that reportlab lays out on pages. Each is as wide as the page's content."""

from dataclasses import dataclass, replace
from io import BytesIO
from tempfile import NamedTemporaryFile

from PIL import Image
from reportlab.lib.colors import Color, black
from reportlab.platypus import Flowable

from checkahead.exports.pdf import theme
from checkahead.exports.pdf.content import Drawing
from checkahead.exports.pdf.graphics import draw_strokes
from checkahead.exports.pdf.runs import (
    draw_runs,
    draw_text,
    measure_runs,
    open_text_object,
    split_into_runs,
)
from checkahead.exports.pdf.wrapping import Line, wrap_text

CORNER_RADIUS = 6
COLUMN_GAP = 14
SIDE_PADDING = 10
INNER_WIDTH = theme.CONTENT_WIDTH - 2 * SIDE_PADDING
MIN_LINES_PER_PAGE = 3


@dataclass(frozen=True)
class Cell:
    text: str
    style: theme.TextStyle = theme.BODY_STYLE
    width_fraction: float = 1


@dataclass(frozen=True)
class Column:
    x: float
    style: theme.TextStyle
    lines: list[Line]


def lay_out_columns(cells: tuple[Cell, ...]) -> list[Column]:
    columns = []
    x: float = SIDE_PADDING
    for cell in cells:
        width = (INNER_WIDTH + COLUMN_GAP) * cell.width_fraction
        columns.append(Column(x, cell.style, wrap_text(cell.text, cell.style, width - COLUMN_GAP)))
        x += width
    return columns


class TextRow(Flowable):
    """Cells of plain text side by side. A row that does not fit continues on the next page."""

    def __init__(
        self,
        *cells: Cell,
        padding: float = 0,
        background: Color | None = None,
        has_separator: bool = False,
    ) -> None:
        super().__init__()
        self.cells = cells
        self.padding = padding
        self.background = background
        self.has_separator = has_separator
        self.columns = lay_out_columns(cells)

    @property
    def line_height(self) -> float:
        return max(column.style.line_height for column in self.columns)

    @property
    def line_count(self) -> int:
        return max(len(column.lines) for column in self.columns)

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        self.height = self.line_count * self.line_height + 2 * self.padding
        return theme.CONTENT_WIDTH, self.height

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        fitting_line_count = int((available_height - 2 * self.padding) // self.line_height)
        split_index = min(fitting_line_count, self.line_count - MIN_LINES_PER_PAGE)
        if split_index < MIN_LINES_PER_PAGE:
            return []
        return [self.slice_lines(0, split_index), self.slice_lines(split_index, self.line_count)]

    def slice_lines(self, start_index: int, end_index: int) -> "TextRow":
        row = TextRow(
            padding=self.padding,
            background=self.background,
            has_separator=self.has_separator and end_index == self.line_count,
        )
        row.columns = [
            replace(column, lines=column.lines[start_index:end_index]) for column in self.columns
        ]
        return row

    def draw(self) -> None:
        canvas = self.canv
        if self.background:
            canvas.setFillColor(self.background)
            canvas.roundRect(
                0, 0, theme.CONTENT_WIDTH, self.height, CORNER_RADIUS, stroke=0, fill=1
            )
        if self.has_separator:
            canvas.setStrokeColor(theme.SEPARATOR_COLOR)
            canvas.setLineWidth(0.5)
            canvas.line(SIDE_PADDING, 0, SIDE_PADDING + INNER_WIDTH, 0)
        for column in self.columns:
            self.draw_column(column)

    def draw_column(self, column: Column) -> None:
        first_baseline = self.height - self.padding - 0.75 * self.line_height
        with open_text_object(self.canv, column.style) as text_object:
            for line_index, line in enumerate(column.lines):
                runs = split_into_runs(line.text, column.style, line.direction)
                x = column.x
                # A right-to-left paragraph is aligned right. A value stays next to its label.
                if line.direction == "R" and len(self.columns) == 1:
                    x += INNER_WIDTH - measure_runs(runs)
                baseline = first_baseline - line_index * self.line_height
                draw_runs(self.canv, text_object, x, baseline, runs)


class CardPhotoRow(Flowable):
    """Up to two JPEG photos side by side, each under its caption."""

    PHOTO_WIDTH = (INNER_WIDTH - COLUMN_GAP) / 2
    # A photo from a phone that is held upright still fills its column.
    MAX_PHOTO_HEIGHT = PHOTO_WIDTH * 4 / 3
    CAPTION_HEIGHT = 24

    def __init__(self, photos_by_caption: dict[str, bytes]) -> None:
        super().__init__()
        self.photos_by_caption = photos_by_caption
        self.width = theme.CONTENT_WIDTH
        self.photo_height = max(map(self.measure_photo_height, photos_by_caption.values()))
        self.height = self.photo_height + self.CAPTION_HEIGHT

    def measure_photo_height(self, photo: bytes) -> float:
        with Image.open(BytesIO(photo)) as image:
            return min(self.PHOTO_WIDTH * image.height / image.width, self.MAX_PHOTO_HEIGHT)

    def draw(self) -> None:
        for index, (caption, photo) in enumerate(self.photos_by_caption.items()):
            x = SIDE_PADDING + index * (self.PHOTO_WIDTH + COLUMN_GAP)
            draw_text(self.canv, x, self.photo_height + 7, caption, theme.LABEL_STYLE)
            self.draw_photo(photo, x)

    def draw_photo(self, photo: bytes, x: float) -> None:
        """reportlab embeds a JPEG file as it is, but decodes one that is given as a stream."""
        with NamedTemporaryFile(suffix=".jpg") as file:
            file.write(photo)
            file.flush()
            size = (self.PHOTO_WIDTH, self.photo_height)
            self.canv.drawImage(file.name, x, 0, *size, preserveAspectRatio=True, anchor="nw")


class SignatureDrawing(Flowable):
    PADDING = 7

    def __init__(self, drawing: Drawing) -> None:
        super().__init__()
        self.drawing = drawing
        self.width = theme.CONTENT_WIDTH
        self.height = drawing.height + 2 * self.PADDING

    def draw(self) -> None:
        self.canv.translate(SIDE_PADDING, self.height - self.PADDING)
        self.canv.scale(1, -1)
        draw_strokes(self.canv, self.drawing.strokes, black, self.drawing.stroke_width)
