"""Conversion of an untrusted image into upright, resized JPEGs without metadata."""

from collections.abc import Sequence
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85


class UnreadableImageError(Exception):
    """The content is corrupt, truncated, too narrow to resize or not in `ACCEPTED_FORMATS`."""


class TooManyPixelsError(Exception):
    """The image header declares more than `MAX_PIXEL_COUNT` pixels."""


def convert_to_jpegs(content: bytes, max_sides: Sequence[int]) -> list[bytes]:
    """Return one JPEG per entry of `max_sides`, whose longer side is at most that many pixels."""
    image = _decode_image(content, max(max_sides))
    return [_encode_jpeg(image, max_side) for max_side in max_sides]


def _decode_image(content: bytes, max_side: int) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            # Only the header has been read at this point.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise TooManyPixelsError(f"size {image.size} exceeds {MAX_PIXEL_COUNT} pixels")
            _shrink_image(image, max_side)
            orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
            return _apply_orientation(_copy_pixels(image), orientation)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(str(error)) from error
    # Pillow's PNG and EXIF parsers report corrupt input as SyntaxError or IndexError.
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        raise UnreadableImageError(str(error)) from error


def _shrink_image(image: Image.Image, max_side: int) -> None:
    # For a JPEG, thumbnail() decodes at a reduced scale, which saves time and memory.
    image.thumbnail((max_side, max_side))
    if 0 in image.size:
        raise UnreadableImageError(f"a side rounds to 0 pixels at max_side {max_side}")


def _copy_pixels(image: Image.Image) -> Image.Image:
    """Return the pixels of `image` over white, in a new RGB image that has no metadata."""
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def _apply_orientation(image: Image.Image, orientation: int) -> Image.Image:
    # exif_transpose() re-serialises every tag and fails on a malformed one, so it gets this alone.
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def _encode_jpeg(image: Image.Image, max_side: int) -> bytes:
    resized_image = image.copy()
    _shrink_image(resized_image, max_side)
    output = BytesIO()
    resized_image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
