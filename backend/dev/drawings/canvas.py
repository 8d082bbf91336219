"""Flat shapes in a 400 x 300 coordinate space, antialiased by supersampling."""

from collections.abc import Sequence
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 400, 300
SUPERSAMPLING_SCALE = 4
OUTPUT_SIZE = (800, 600)

# Left, top, right and bottom.
Box = tuple[float, float, float, float]
Point = tuple[float, float]


def _scale_coordinates(values: Sequence[float]) -> list[float]:
    return [value * SUPERSAMPLING_SCALE for value in values]


class Canvas:
    def __init__(self, random_seed: int) -> None:
        self.random = Random(random_seed)
        self._image = Image.new("RGB", (WIDTH * SUPERSAMPLING_SCALE, HEIGHT * SUPERSAMPLING_SCALE))
        self._draw = ImageDraw.Draw(self._image)

    def fill_band(self, colour: str, top: float = 0, bottom: float = HEIGHT) -> None:
        self.draw_box(colour, (0, top, WIDTH, bottom))

    def draw_box(self, colour: str, box: Box, radius: float = 0) -> None:
        self._draw.rounded_rectangle(_scale_coordinates(box), radius * SUPERSAMPLING_SCALE, colour)

    def draw_ellipse(self, colour: str, centre: Point, radius_x: float, radius_y: float) -> None:
        x, y = centre
        self._draw.ellipse(
            _scale_coordinates((x - radius_x, y - radius_y, x + radius_x, y + radius_y)), colour
        )

    def draw_circle(self, colour: str, centre: Point, radius: float) -> None:
        self.draw_ellipse(colour, centre, radius, radius)

    def draw_polygon(self, colour: str, *points: Point) -> None:
        self._draw.polygon(
            _scale_coordinates([value for point in points for value in point]), colour
        )

    def draw_line(self, colour: str, width: float, *points: Point) -> None:
        """Draw a polyline with round joints and caps."""
        coordinates = _scale_coordinates([value for point in points for value in point])
        self._draw.line(coordinates, colour, round(width * SUPERSAMPLING_SCALE))
        for point in points:
            self.draw_circle(colour, point, width / 2 - 0.15)

    def choose_points(self, count: int, box: Box) -> list[Point]:
        left, top, right, bottom = box
        uniform = self.random.uniform
        return [(uniform(left, right), uniform(top, bottom)) for _ in range(count)]

    def encode_jpeg(self, zoom: float) -> bytes:
        width, height = self._image.size
        margin_x, margin_y = (width - width / zoom) / 2, (height - height / zoom) / 2
        crop_box = (margin_x, margin_y, width - margin_x, height - margin_y)
        image = self._image.resize(OUTPUT_SIZE, Image.Resampling.BILINEAR, crop_box)
        buffer = BytesIO()
        image.save(buffer, "JPEG", quality=95, subsampling=0)
        return buffer.getvalue()
