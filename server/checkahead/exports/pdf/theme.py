"""Page geometry, colours and text styles. Lengths are in points."""

from dataclasses import dataclass

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.pagesizes import LETTER

from checkahead.exports.pdf.fonts import BOLD_FONT, REGULAR_FONT, Font

PAGE_WIDTH, PAGE_HEIGHT = LETTER
SIDE_MARGIN = 54
TOP_MARGIN = 82
BOTTOM_MARGIN = 58
CONTENT_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN

TEXT_COLOR = HexColor("#17292F")
SUBTLE_COLOR = HexColor("#4F6068")
ACCENT_COLOR = HexColor("#0B7A92")
ACCENT_LINE_COLOR = HexColor("#B8E4EE")
ACCENT_BACKGROUND = HexColor("#E6F6FA")
SEPARATOR_COLOR = HexColor("#E1E8EB")
SUCCESS_COLOR = HexColor("#1A6B39")
DANGER_COLOR = HexColor("#B3261E")
WARNING_COLOR = HexColor("#854A00")
WARNING_BACKGROUND = HexColor("#FFF4DA")


@dataclass(frozen=True)
class TextStyle:
    font: Font = REGULAR_FONT
    size: float = 9
    color: Color = TEXT_COLOR

    @property
    def line_height(self) -> float:
        return self.size * 1.42


TITLE_STYLE = TextStyle(BOLD_FONT, 22)
SUBTITLE_STYLE = TextStyle(size=11, color=SUBTLE_COLOR)
HEADING_STYLE = TextStyle(BOLD_FONT, 11, HexColor("#096A80"))
BODY_STYLE = TextStyle()
STRONG_STYLE = TextStyle(BOLD_FONT)
LABEL_STYLE = TextStyle(color=SUBTLE_COLOR)
CAPTION_STYLE = TextStyle(size=8, color=SUBTLE_COLOR)
SUCCESS_STYLE = TextStyle(BOLD_FONT, color=SUCCESS_COLOR)
DANGER_STYLE = TextStyle(BOLD_FONT, color=DANGER_COLOR)
WARNING_STYLE = TextStyle(color=WARNING_COLOR)
