from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from tests.uploads.factories import create_image_bytes, create_png_header
from tillfinch.uploads.images import TooManyPixelsError, UnreadableImageError, convert_to_jpegs


def convert_image(content, max_side=100):
    [jpeg] = convert_to_jpegs(content, [max_side])
    return Image.open(BytesIO(jpeg))


def create_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    return exif


def test_returns_one_jpeg_per_size_and_keeps_the_aspect_ratio():
    jpegs = convert_to_jpegs(create_image_bytes((4000, 3000)), [1000, 200])

    assert [Image.open(BytesIO(jpeg)).size for jpeg in jpegs] == [(1000, 750), (200, 150)]


def test_does_not_enlarge_a_small_image():
    assert convert_image(create_image_bytes((64, 48))).size == (64, 48)


def test_applies_the_exif_orientation():
    content = create_image_bytes((400, 200), exif=create_exif(orientation=6))

    assert convert_image(content).size == (50, 100)


def test_removes_all_metadata():
    content = create_image_bytes(
        exif=create_exif(orientation=1), comment=b"home", xmp=b"<x/>", icc_profile=b"profile"
    )

    assert [marker for marker, _ in convert_image(content).applist] == ["APP0"]


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_level"),
    [
        ("JPEG", "L", 128, 128),
        ("JPEG", "CMYK", (0, 0, 0, 127), 128),
        ("PNG", "RGBA", (0, 0, 0, 0), 255),
        ("PNG", "P", (128, 128, 128), 128),
        ("PNG", "I;16", 32768, 128),
        ("WEBP", "RGB", (128, 128, 128), 128),
    ],
)
def test_converts_each_color_mode(image_format, mode, color, expected_level):
    image = convert_image(create_image_bytes((800, 800), image_format, mode, color))

    assert image.getpixel((0, 0)) == pytest.approx((expected_level,) * 3, abs=3)


def test_accepts_exactly_50_megapixels():
    content = create_image_bytes((10_000, 5_000), mode="L", color=0)

    assert convert_image(content).size == (100, 50)


@pytest.mark.parametrize("size", [(10_000, 5_001), (60_000, 60_000)])
def test_refuses_more_than_50_megapixels_before_decoding(size):
    with pytest.raises(TooManyPixelsError):
        convert_image(create_png_header(*size))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(create_image_bytes(image_format="TIFF"), id="tiff"),
        pytest.param(create_image_bytes((800, 600))[:2000], id="truncated"),
        pytest.param(create_image_bytes((600, 1)), id="one pixel high"),
    ],
)
def test_refuses_unreadable_content(content):
    with pytest.raises(UnreadableImageError):
        convert_image(content)


def test_refuses_an_image_that_is_too_narrow_for_its_thumbnail():
    with pytest.raises(UnreadableImageError):
        convert_to_jpegs(create_image_bytes((1, 600)), [1200, 256])


@pytest.mark.filterwarnings("ignore")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@settings(derandomize=True, deadline=None, max_examples=150)
@given(corruptions=st.dictionaries(st.integers(0, 159), st.integers(0, 255), max_size=4))
def test_corrupt_content_is_converted_or_refused(image_format, corruptions):
    content = bytearray(create_image_bytes((16, 16), image_format, exif=create_exif(6)))
    for offset, value in corruptions.items():
        content[offset % len(content)] = value

    try:
        image = convert_image(bytes(content))
    except (TooManyPixelsError, UnreadableImageError):
        return
    assert image.format == "JPEG"
