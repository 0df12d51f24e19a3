import pytest

from checkahead.checkin.signature import parse_signature_path


@pytest.mark.parametrize(
    "svg_path",
    ["M1 2 L3.5 -4 M5 6", "M1,2L3.5,-4M5,6", " M 1 2\n3.5-4 M 5.0 6 ", "M1 2 L35e-1 -4 M+5 6"],
)
def test_path_is_split_into_strokes(svg_path):
    assert parse_signature_path(svg_path) == [[(1, 2), (3.5, -4)], [(5, 6)]]


@pytest.mark.parametrize(
    "svg_path",
    [
        "L1 2",
        "M12",
        "M1 2 L3",
        "m1 2 l3 4",
        "M1 2 C1 2 3 4 5 6",
        "M1 2 Z",
        "M1 NaN",
        "M1 1e999",
        'M1 2"/><script>',
        pytest.param("M" + "1" * 1_000_000, id="one long number"),
        pytest.param(" " * 1_000_000 + "x", id="long separator"),
    ],
)
def test_other_path_data_is_rejected(svg_path):
    with pytest.raises(ValueError, match="couldn't read"):
        parse_signature_path(svg_path)


def test_path_at_the_point_limit_is_accepted():
    [stroke] = parse_signature_path("M0 0" + " L1 1" * 9_999)

    assert len(stroke) == 10_000


def test_path_past_the_point_limit_names_the_limit():
    with pytest.raises(ValueError, match="10,000 points"):
        parse_signature_path("M0 0" + " L1 1" * 10_000)
