"""The bundled fonts, and the choice of a font for each character. Each is read on first use."""

from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from functools import cached_property, lru_cache
from io import BytesIO
from pathlib import Path

import uharfbuzz
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = Path(__file__).parent / "font_files"


@dataclass(eq=False)
class Font:
    file_name: str
    # The script's letters join, reorder or stack, so a character does not map to one fixed glyph.
    needs_shaping: bool = False

    @cached_property
    def harfbuzz_font(self) -> uharfbuzz.Font:
        """Memory-maps the file, so a coverage test costs almost no memory."""
        blob = uharfbuzz.Blob.from_file_path(FONT_DIRECTORY / self.file_name)
        return uharfbuzz.Font(uharfbuzz.Face(blob))

    @cached_property
    def units_per_em(self) -> int:
        return int(self.harfbuzz_font.face.upem)

    def build_subset(self, characters: set[str]) -> TTFont:
        subset_input = uharfbuzz.SubsetInput()
        subset_input.unicode_set.update({ord(character) for character in characters})
        subset_input.flags = uharfbuzz.SubsetFlags.NO_LAYOUT_CLOSURE
        face = uharfbuzz.subset(self.harfbuzz_font.face, subset_input)
        return TTFont(self.file_name, BytesIO(face.blob.data), shapable=False)

    def has_glyph(self, character: str) -> bool:
        return bool(self.harfbuzz_font.get_nominal_glyph(ord(character)))

    def read_advance(self, character: str) -> int:
        """Return the unshaped width of `character`, in font units."""
        glyph_id = self.harfbuzz_font.get_nominal_glyph(ord(character))
        return int(self.harfbuzz_font.get_glyph_h_advance(glyph_id)) if glyph_id else 0

    @cached_property
    def get_cached_advance(self) -> Callable[[str], int]:
        return lru_cache(maxsize=4096)(self.read_advance)

    def measure_unshaped_text(self, text: str, size: float) -> float:
        return sum(map(self.get_cached_advance, text)) * size / self.units_per_em


REGULAR_FONT = Font("Inter-Regular.ttf")
BOLD_FONT = Font("Inter-SemiBold.ttf")

UNSHAPED_SCRIPTS = ("Armenian", "Ethiopic", "Georgian")
SHAPED_SCRIPTS = (
    "Arabic",
    "Hebrew",
    "Devanagari",
    "Bengali",
    "Gujarati",
    "Gurmukhi",
    "Tamil",
    "Telugu",
    "Khmer",
    "Lao",
    "Myanmar",
    "Thai",
)
FALLBACK_FONTS = (
    *(Font(f"NotoSans{script}-Regular.ttf") for script in UNSHAPED_SCRIPTS),
    *(Font(f"NotoSans{script}-Regular.ttf", needs_shaping=True) for script in SHAPED_SCRIPTS),
    # Chinese, Japanese and Korean.
    Font("wqy-microhei.ttc"),
)


@lru_cache(maxsize=4096)
def find_font(character: str, preferred_font: Font = REGULAR_FONT) -> Font | None:
    fonts = (preferred_font, *FALLBACK_FONTS)
    return next((font for font in fonts if font.has_glyph(character)), None)


@contextmanager
def register_font_subsets(characters: set[str]) -> Iterator[None]:
    """Let reportlab draw `characters`, with each font's `file_name` as its name.

    reportlab parses every glyph of a font that it is given, which takes tens of megabytes for the
    CJK font. Its font registry is global, so only one document can be drawn at a time.
    """
    used_fonts = {find_font(character) for character in characters}
    with ExitStack() as stack:
        for font in {REGULAR_FONT, BOLD_FONT, *filter(None, used_fonts)}:
            subset = font.build_subset(characters)
            registerFont(subset)
            stack.callback(subset.unregister)
        yield
