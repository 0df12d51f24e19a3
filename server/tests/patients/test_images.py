from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from checkahead.errors import InvalidInputError
from checkahead.patients.images import normalize_photo
from tests.support.photos import encode_image

RED = pytest.approx((255, 0, 0), abs=8)
HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


def open_normalized(content):
    return Image.open(BytesIO(normalize_photo(BytesIO(content))), formats=["JPEG"])


def get_rejection_message(content):
    with pytest.raises(InvalidInputError) as rejection:
        normalize_photo(BytesIO(content))
    return rejection.value.fields["file"]


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("JPEG", "RGB"),
        ("JPEG", "CMYK"),
        ("PNG", "RGBA"),
        ("PNG", "P"),
        ("WEBP", "RGB"),
        ("AVIF", "RGB"),
    ],
)
def test_colour_survives_conversion(image_format, mode):
    content = encode_image(Image.new("RGB", (64, 40), "red").convert(mode), image_format)

    assert open_normalized(content).getpixel((5, 5)) == RED


def test_jpeg_with_a_depth_map_keeps_its_main_picture():
    picture, depth_map = Image.new("RGB", (64, 40), "red"), Image.new("RGB", (16, 10))

    content = encode_image(picture, "MPO", save_all=True, append_images=[depth_map])

    assert open_normalized(content).getpixel((5, 5)) == RED


def test_16_bit_scan_keeps_its_grey_levels():
    content = encode_image(Image.new("I;16", (64, 40), 0x8000), "PNG")

    assert open_normalized(content).getpixel((5, 5)) == (128, 128, 128)


@pytest.mark.parametrize(
    ("mode", "options"), [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0})]
)
def test_transparent_pixels_become_white(mode, options):
    content = encode_image(Image.new(mode, (64, 40)), "PNG", **options)

    assert open_normalized(content).getpixel((5, 5)) == (255, 255, 255)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF"])
@pytest.mark.parametrize(
    ("orientation", "expected_position"), [(1, (4, 4)), (3, (91, 59)), (6, (59, 4)), (8, (4, 91))]
)
def test_exif_orientation_is_applied(image_format, orientation, expected_position):
    image = Image.new("RGB", (96, 64), "blue")
    image.paste("red", (0, 0, 32, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    result = open_normalized(encode_image(image, image_format, exif=exif))

    assert result.getpixel(expected_position) == RED


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize(
    "tiff_data",
    [
        pytest.param(b"not TIFF data", id="invalid header"),
        pytest.param(
            bytes.fromhex("4d4d002a 00000008 0001 0112 0003 00000000 00060000 00000000"),
            id="orientation without a value",
        ),
    ],
)
def test_malformed_exif_data_is_ignored(image_format, tiff_data):
    content = encode_image(image_format=image_format, exif=b"Exif\0\0" + tiff_data)

    assert open_normalized(content).size == (64, 40)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = "Phone"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (38, 54, 0)}
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = encode_image(exif=exif, icc_profile=icc_profile, comment="Home", xmp=b"<place/>")

    segment_names = [name for name, _content in open_normalized(content).applist]

    assert segment_names == ["APP0"]


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4032, 3024), (1600, 1200)), ((640, 400), (640, 400)), ((9000, 2), (1600, 1))],
)
def test_photo_is_scaled_down_and_never_up(size, expected_size):
    assert open_normalized(encode_image(Image.new("RGB", size))).size == expected_size


def test_photo_of_50_megapixels_is_accepted():
    assert open_normalized(encode_image(Image.new("L", (10_000, 5_000)))).size == (1600, 800)


@pytest.mark.parametrize("size", [(10_000, 5_001), (14_000, 14_000)])
def test_larger_photo_is_rejected_with_the_limit(size):
    assert "50 megapixels" in get_rejection_message(encode_image(Image.new("1", size), "PNG"))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF"])
def test_truncated_photo_is_reported_as_damaged(image_format):
    content = encode_image(Image.effect_noise((200, 200), 64), image_format)

    assert "damaged" in get_rejection_message(content[: len(content) // 2])


def test_avif_sequence_with_a_zero_timescale_is_reported_as_damaged():
    second_frame = Image.new("RGB", (64, 40))
    content = bytearray(encode_image(image_format="AVIF", append_images=[second_frame]))
    timescale_offset = content.index(b"mdhd") + 24
    content[timescale_offset : timescale_offset + 4] = bytes(4)

    assert "damaged" in get_rejection_message(content)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"%PDF-1.7\n1 0 obj<<>>endobj\n%%EOF", id="PDF"),
        pytest.param(HEIC_HEADER + bytes(200), id="HEIC"),
        pytest.param(b'<svg xmlns="http://www.w3.org/2000/svg"/>', id="SVG"),
        pytest.param(encode_image(image_format="EPS"), id="EPS"),
        pytest.param(encode_image(image_format="TIFF"), id="TIFF"),
    ],
)
def test_other_formats_are_rejected_with_the_accepted_ones(content):
    assert "JPEG or PNG" in get_rejection_message(content)
