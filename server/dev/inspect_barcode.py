"""Read a PNG from stdin, and print what zxing-cpp decodes from it as JSON."""

import json
import sys
from io import BytesIO

import zxingcpp
from PIL import Image


def inspect_image(image: Image.Image) -> dict[str, object]:
    barcodes = zxingcpp.read_barcodes(image, text_mode=zxingcpp.TextMode.Plain)
    pixels = image.convert("RGB").tobytes()
    return {
        "barcodes": [{"format": code.format.name.upper(), "text": code.text} for code in barcodes],
        "isBlackAndWhite": set(pixels) == {0, 255},
    }


if __name__ == "__main__":
    json.dump(inspect_image(Image.open(BytesIO(sys.stdin.buffer.read()))), sys.stdout)
