import pytest

from checkahead.exports.pdf.runs import (
    ShapedRun,
    measure_runs,
    measure_text,
    normalize_for_print,
    split_into_runs,
)
from checkahead.exports.pdf.theme import BODY_STYLE
from checkahead.exports.pdf.wrapping import truncate_text, wrap_text


def list_glyph_names(word):
    [run] = split_into_runs(word, BODY_STYLE)
    return [
        run.font.harfbuzz_font.glyph_to_string(info.codepoint) for info in run.buffer.glyph_infos
    ]


def list_line_texts(text, widest_line):
    max_width = measure_text(widest_line, BODY_STYLE) + 0.01
    return [line.text for line in wrap_text(text, BODY_STYLE, max_width)]


@pytest.mark.parametrize(
    "name",
    [
        "Արամ",
        "ნინო",
        "محمد",
        "שרה",
        "प्रिया",
        "রহমান",
        "પટેલ",
        "ਸਿੰਘ",
        "லட்சுமி",
        "శ్రీ",
        "សុខា",
        "ສົມ",
        "အောင်",
        "น้ำ",
    ],
)
def test_name_in_a_documented_script_needs_no_placeholder(exports, save_profile, name):
    save_profile(lastName=name)

    assert "□" not in exports.get_pdf_text()


def test_arabic_letters_join_from_right_to_left():
    final_dal, medial_meem, medial_hah, initial_meem = "uniFEAA", "uniFEE4", "uniFEA4", "uniFEE3"

    assert list_glyph_names("محمد") == [final_dal, medial_meem, medial_hah, initial_meem]


def test_persian_non_joiner_separates_letters():
    expected = list_glyph_names("علی")

    assert list_glyph_names("علی\u200cرضا")[-len(expected) :] == expected


def test_hebrew_vowel_point_stays_with_its_letter():
    pointed_bet, nun = "\u05d1\u05b6", "\u05df"

    assert list_glyph_names(pointed_bet + nun) == list_glyph_names(nun) + list_glyph_names(
        pointed_bet
    )


def test_devanagari_vowel_sign_moves_before_its_consonant():
    assert list_glyph_names("कि")[1] == list_glyph_names("क")[0]


def test_arabic_digits_keep_their_order_beside_letters():
    assert split_into_runs("٥٠٠ملغ", BODY_STYLE)[-1].text == "٥٠٠"


@pytest.mark.parametrize("text", ["Ada", "Nguyễn “Шевченко”", "AVq\u0301", "李 محمد", "A🥜"])
def test_measured_width_is_the_drawn_width(text):
    drawn_width = measure_runs(split_into_runs(text, BODY_STYLE))

    assert measure_text(text, BODY_STYLE) == pytest.approx(drawn_width)


def test_combining_mark_on_a_latin_letter_is_shaped():
    [run] = split_into_runs("q\u0301", BODY_STYLE)

    assert isinstance(run, ShapedRun)


def test_invisible_characters_are_not_printed():
    assert normalize_for_print("\u202dA\tB\u200d\ufe0f\u00ad\u2028C\u202c") == "A B\u200d\nC"


@pytest.mark.parametrize(
    ("text", "widest_line", "expected"),
    [
        ("one two three", "one two", ["one two", "three"]),
        ("one\n\ntwo", "one two", ["one", "", "two"]),
        ("aaaaaaa", "aaa", ["aaa", "aaa", "a"]),
        ("我对青霉素。好", "我对青霉素", ["我对青霉", "素。好"]),
        ("किकिकि", "किकि", ["किकि", "कि"]),
    ],
)
def test_text_wraps_at_break_opportunities(text, widest_line, expected):
    assert list_line_texts(text, widest_line) == expected


def test_wrapped_lines_keep_their_paragraph_direction():
    lines = wrap_text("שלום aspirin", BODY_STYLE, measure_text("aspirin ", BODY_STYLE))

    assert [line.direction for line in lines] == ["R", "R"]


def test_truncated_text_ends_with_an_ellipsis():
    max_width = measure_text("Ada Rose Qui", BODY_STYLE)

    assert truncate_text("Ada Rose Quinlan", BODY_STYLE, max_width) == "Ada Rose…"
