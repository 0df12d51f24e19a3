"""Conversion of an uploaded photo to a small, upright JPEG without metadata.

Only a child process imports this module.
"""

from io import BytesIO

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from checkahead.child_process.protocol import RejectedInputError

# Pillow has dozens of other decoders, and some of them run external programs.
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF")
MAX_MEGAPIXELS = 50
MAX_STORED_EDGE_LENGTH = 1600
JPEG_QUALITY = 85
UPRIGHT_ORIENTATION = 1

UNSUPPORTED_FORMAT_MESSAGE = (
    "We can't read this file. It may be a PDF or HEIC file, or damaged. Use a JPEG or PNG photo."
)
PIXEL_LIMIT_MESSAGE = f"This photo is too large. The limit is {MAX_MEGAPIXELS} megapixels."
CORRUPT_FILE_MESSAGE = "This photo is damaged or incomplete. Please take it again."


def convert_photo(content: bytes) -> bytes:
    try:
        return convert_to_jpeg(content)
    except UnidentifiedImageError:
        raise RejectedInputError(UNSUPPORTED_FORMAT_MESSAGE) from None
    except Image.DecompressionBombError:
        raise RejectedInputError(PIXEL_LIMIT_MESSAGE) from None
    # Pillow's decoders share no exception class for malformed data.
    except (OSError, SyntaxError, ValueError, RuntimeError, ZeroDivisionError):
        raise RejectedInputError(CORRUPT_FILE_MESSAGE) from None


def convert_to_jpeg(content: bytes) -> bytes:
    with Image.open(BytesIO(content), formats=PHOTO_FORMATS) as source:
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError(f"size={source.size} exceeds {MAX_MEGAPIXELS} MP")
        thumbnail = create_thumbnail(source)
        orientation = read_orientation(source)

    # A new image has no metadata, and its white shows through transparent pixels.
    canvas = Image.new("RGB", thumbnail.size, "white")
    canvas.paste(thumbnail, mask=thumbnail)
    canvas.getexif()[ExifTags.Base.Orientation] = orientation
    output = BytesIO()
    ImageOps.exif_transpose(canvas).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def read_orientation(image: Image.Image) -> object:
    """A photo with malformed EXIF data is still usable, and counts as upright."""
    try:
        return image.getexif().get(ExifTags.Base.Orientation, UPRIGHT_ORIENTATION)
    except (IndexError, SyntaxError):
        return UPRIGHT_ORIENTATION


def create_thumbnail(image: Image.Image) -> Image.Image:
    """Return `image` as RGBA, with no edge longer than MAX_STORED_EDGE_LENGTH."""
    if image.mode == "I;16":
        # `convert` clips 16-bit grey to white instead of scaling it.
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode in ("1", "P"):
        # Pillow resizes these modes without smoothing, which breaks up small print.
        image = image.convert("RGBA")
    scale = min(1, MAX_STORED_EDGE_LENGTH / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    # A JPEG then decodes at a fraction of its resolution, which saves time and memory.
    image.draft(None, size)
    return image.resize(size, Image.Resampling.LANCZOS).convert("RGBA")
