import struct
import zlib
from io import BytesIO

from PIL import Image


def create_image_bytes(size=(64, 48), image_format="JPEG", mode="RGB", color="red", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def create_png_header(width, height):
    """Return a PNG that declares `width` x `height` pixels and holds no pixel data."""

    def create_chunk(content):
        return (
            struct.pack(">I", len(content) - 4) + content + struct.pack(">I", zlib.crc32(content))
        )

    header = b"IHDR" + struct.pack(">IIBBBBB", width, height, 8, 2, 0, 0, 0)
    return b"\x89PNG\r\n\x1a\n" + create_chunk(header) + create_chunk(b"IDAT")
