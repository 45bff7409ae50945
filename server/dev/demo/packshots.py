"""Draws a flat picture of a demo product's package."""

from collections.abc import Callable
from io import BytesIO

from PIL import Image, ImageColor, ImageDraw, ImageFont

# Shapes are described on a 100 × 100 grid, drawn large and reduced for smooth edges.
SCALE = 10
OUTPUT_SIDE = 500

Color = tuple[int, ...]
WHITE = (255, 255, 255)
CREAM = (240, 235, 228)


def _mix_colors(first: Color, second: Color, first_share: float) -> Color:
    return tuple(
        round(left * first_share + right * (1 - first_share))
        for left, right in zip(first, second, strict=True)
    )


class Canvas:
    def __init__(self, color: Color) -> None:
        self.color = color
        self.light_color = _mix_colors(color, WHITE, 0.5)
        self.image = Image.new("RGB", (100 * SCALE,) * 2, _mix_colors(color, CREAM, 0.16))
        self._draw = ImageDraw.Draw(self.image)

    def draw_rectangle(self, box: tuple[float, ...], fill: Color, radius: float = 0) -> None:
        self._draw.rounded_rectangle([value * SCALE for value in box], radius * SCALE, fill)

    def draw_ellipse(self, box: tuple[float, ...], fill: Color) -> None:
        self._draw.ellipse([value * SCALE for value in box], fill)

    def draw_polygon(self, points: tuple[float, ...], fill: Color) -> None:
        self._draw.polygon([value * SCALE for value in points], fill)

    def draw_label(self, brand: str, center_y: float, width: float) -> None:
        """Pillow's built-in font has Latin letters only; other brands get an emblem."""
        if not brand.isascii():
            self.draw_ellipse((45, center_y - 5, 55, center_y + 5), self.color)
            self.draw_ellipse((48, center_y - 2, 52, center_y + 2), WHITE)
            return
        font = ImageFont.load_default(min(8, width * 1.35 / len(brand)) * SCALE)
        position = (50 * SCALE, center_y * SCALE)
        self._draw.text(position, brand.upper(), self.color, font, anchor="mm", stroke_width=2)


def _draw_cup(canvas: Canvas, brand: str) -> None:
    canvas.draw_polygon((24, 33, 76, 33, 70, 81, 30, 81), WHITE)
    canvas.draw_polygon((27.7, 63, 72.3, 63, 70, 81, 30, 81), canvas.color)
    canvas.draw_rectangle((20, 25, 80, 34), canvas.color, 3)
    canvas.draw_label(brand, 49, 40)


def _draw_tray(canvas: Canvas, brand: str) -> None:
    canvas.draw_rectangle((20, 22, 80, 81), WHITE, 6)
    canvas.draw_rectangle((20, 22, 80, 36), canvas.color, 6)
    canvas.draw_rectangle((20, 30, 80, 37), canvas.color)
    canvas.draw_rectangle((28, 56, 72, 64), canvas.light_color, 4)
    canvas.draw_rectangle((28, 67, 72, 75), canvas.light_color, 4)
    canvas.draw_label(brand, 46, 48)


def _draw_carton(canvas: Canvas, brand: str) -> None:
    canvas.draw_rectangle((31, 30, 69, 81), WHITE)
    canvas.draw_polygon((31, 30, 38, 18, 62, 18, 69, 30), canvas.color)
    canvas.draw_rectangle((38, 13, 62, 19), canvas.color, 1)
    canvas.draw_rectangle((31, 62, 69, 81), canvas.color)
    canvas.draw_ellipse((31, 57, 52, 68), canvas.color)
    canvas.draw_ellipse((50, 55, 69, 66), WHITE)
    canvas.draw_label(brand, 45, 32)


def _draw_bottle(canvas: Canvas, brand: str) -> None:
    canvas.draw_rectangle((44, 18, 56, 36), WHITE)
    canvas.draw_rectangle((33, 30, 67, 70), WHITE, 12)
    canvas.draw_rectangle((33, 55, 67, 81), WHITE, 4)
    canvas.draw_rectangle((33, 59, 67, 75), canvas.color)
    canvas.draw_rectangle((42, 12, 58, 20), canvas.color, 2)
    canvas.draw_label(brand, 49, 29)


def _draw_box(canvas: Canvas, brand: str) -> None:
    canvas.draw_rectangle((26, 18, 74, 81), canvas.color, 3)
    canvas.draw_rectangle((26, 28, 74, 47), WHITE)
    canvas.draw_ellipse((40, 54, 60, 74), canvas.light_color)
    canvas.draw_label(brand, 37.5, 41)


def _draw_can(canvas: Canvas, brand: str) -> None:
    canvas.draw_rectangle((35, 19, 65, 81), (205, 207, 210), 2)
    canvas.draw_rectangle((32, 23, 68, 78), canvas.color, 4)
    canvas.draw_rectangle((32, 41, 68, 59), WHITE)
    canvas.draw_label(brand, 50, 31)


def _draw_bag(canvas: Canvas, brand: str) -> None:
    canvas.draw_polygon((28, 22, 72, 22, 76, 81, 24, 81), canvas.color)
    canvas.draw_rectangle((27, 17, 73, 24), canvas.light_color, 1)
    canvas.draw_ellipse((30, 37, 70, 67), WHITE)
    canvas.draw_label(brand, 52, 33)


def _draw_jar(canvas: Canvas, brand: str) -> None:
    canvas.draw_rectangle((28, 31, 72, 81), canvas.light_color, 9)
    canvas.draw_rectangle((32, 22, 68, 32), canvas.color, 2)
    canvas.draw_rectangle((28, 45, 72, 67), WHITE)
    canvas.draw_label(brand, 56, 37)


_SHAPES: dict[str, Callable[[Canvas, str], None]] = {
    "cup": _draw_cup,
    "tray": _draw_tray,
    "carton": _draw_carton,
    "bottle": _draw_bottle,
    "box": _draw_box,
    "can": _draw_can,
    "bag": _draw_bag,
    "jar": _draw_jar,
}


def draw_packshot(shape: str, color: str, brand: str) -> bytes:
    """Return a JPEG of a `shape` package in the CSS `color`, labelled with `brand`."""
    canvas = Canvas(ImageColor.getrgb(color))
    canvas.draw_ellipse((24, 78, 76, 85), _mix_colors(canvas.color, (205, 200, 195), 0.16))
    _SHAPES[shape](canvas, brand)
    output = BytesIO()
    canvas.image.reduce(100 * SCALE // OUTPUT_SIDE).save(output, "JPEG", quality=95)
    return output.getvalue()
