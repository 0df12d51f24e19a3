"""Breaks plain text into lines of a given width."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import cache

import regex
from bidi import get_base_level

from checkahead.exports.pdf.runs import measure_text, normalize_for_print
from checkahead.exports.pdf.theme import TextStyle

IDEOGRAPHS = r"\p{Han}\p{Hiragana}\p{Katakana}"
# A line can break after spaces, and after each ideograph with its closing punctuation.
WORD_PATTERN = regex.compile(rf"[{IDEOGRAPHS}][\p{{M}}\p{{Pe}}\p{{Po}}]* *|[^ {IDEOGRAPHS}]+ *| +")
GRAPHEME_PATTERN = regex.compile(r"\X")
ELLIPSIS = "…"


@dataclass(frozen=True)
class Line:
    text: str
    # The direction of the line's paragraph: "L" or "R".
    direction: str


def wrap_text(text: str, style: TextStyle, max_width: float) -> list[Line]:
    @cache
    def measure_segment(segment: str) -> float:
        return measure_text(segment, style)

    lines: list[Line] = []
    for paragraph in normalize_for_print(text).split("\n"):
        direction = "R" if paragraph and get_base_level(paragraph) else "L"
        line_texts = wrap_paragraph(paragraph, measure_segment, max_width)
        lines.extend(Line(line_text.rstrip(), direction) for line_text in line_texts)
    return lines


def wrap_paragraph(
    paragraph: str, measure_segment: Callable[[str], float], max_width: float
) -> Iterator[str]:
    """Yield at least one line. A word wider than `max_width` breaks between graphemes."""
    space_width = measure_segment(" ")
    line, line_width = "", 0.0
    for word in WORD_PATTERN.findall(paragraph):
        is_too_wide = measure_segment(word.rstrip()) > max_width
        for segment in GRAPHEME_PATTERN.findall(word) if is_too_wide else [word]:
            visible_text = segment.rstrip()
            visible_width = measure_segment(visible_text)
            if line and line_width + visible_width > max_width:
                yield line
                line, line_width = "", 0.0
            line += segment
            line_width += visible_width + space_width * (len(segment) - len(visible_text))
    yield line


def truncate_text(text: str, style: TextStyle, max_width: float) -> str:
    first_line, *other_lines = wrap_text(text, style, max_width - measure_text(ELLIPSIS, style))
    return first_line.text + ELLIPSIS if other_lines else first_line.text
