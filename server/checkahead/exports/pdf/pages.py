"""The header and footer of every page."""

from reportlab.pdfgen.canvas import Canvas

from checkahead.exports.pdf import theme
from checkahead.exports.pdf.content import PageText
from checkahead.exports.pdf.graphics import draw_logo
from checkahead.exports.pdf.runs import draw_text, measure_text
from checkahead.exports.pdf.wrapping import truncate_text

LEFT_EDGE = theme.SIDE_MARGIN
RIGHT_EDGE = theme.PAGE_WIDTH - theme.SIDE_MARGIN
LOGO_SIZE = 24
CLINIC_NAME_LEFT = LEFT_EDGE + LOGO_SIZE + 8
MAX_NAME_WIDTH = 228
NAME_BASELINE = theme.PAGE_HEIGHT - 50
CAPTION_BASELINE = NAME_BASELINE - 12
FOOTER_BASELINE = 38
COMMON_FORM_NAME = "headerAndFooter"


def draw_right_aligned_text(canvas: Canvas, y: float, text: str, style: theme.TextStyle) -> None:
    draw_text(canvas, RIGHT_EDGE - measure_text(text, style), y, text, style)


def format_page_form_name(page_number: int) -> str:
    return f"pageNumber{page_number}"


class NumberedCanvas(Canvas):
    """Defines each page's "Page 1 of 3" form last, when the page count is known."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            self.beginForm(format_page_form_name(page_number))
            label = f"Page {page_number} of {page_count}"
            draw_right_aligned_text(self, FOOTER_BASELINE, label, theme.CAPTION_STYLE)
            self.endForm()
        super().save()


def draw_header_and_footer(canvas: Canvas, text: PageText) -> None:
    if not canvas.hasForm(COMMON_FORM_NAME):
        canvas.beginForm(COMMON_FORM_NAME)
        draw_common_parts(canvas, text)
        canvas.endForm()
    canvas.doForm(COMMON_FORM_NAME)
    canvas.doForm(format_page_form_name(canvas.getPageNumber()))


def draw_common_parts(canvas: Canvas, text: PageText) -> None:
    clinic_name = truncate_text(text.clinic_name, theme.STRONG_STYLE, MAX_NAME_WIDTH)
    patient_name = truncate_text(text.patient_name, theme.STRONG_STYLE, MAX_NAME_WIDTH)

    draw_logo(canvas, LEFT_EDGE, CAPTION_BASELINE - 3, LOGO_SIZE)
    draw_text(canvas, CLINIC_NAME_LEFT, NAME_BASELINE, clinic_name, theme.STRONG_STYLE)
    draw_text(canvas, CLINIC_NAME_LEFT, CAPTION_BASELINE, text.clinic_caption, theme.CAPTION_STYLE)
    draw_right_aligned_text(canvas, NAME_BASELINE, patient_name, theme.STRONG_STYLE)
    draw_right_aligned_text(canvas, CAPTION_BASELINE, text.patient_caption, theme.CAPTION_STYLE)
    draw_text(canvas, LEFT_EDGE, FOOTER_BASELINE, text.footer, theme.CAPTION_STYLE)
