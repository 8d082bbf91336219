from dev.drawings.canvas import Canvas

# The end points of a seven-segment digit's strokes, and the strokes of each digit.
SEGMENTS = {
    "a": ((0, 0), (1, 0)),
    "b": ((1, 0), (1, 1)),
    "c": ((1, 1), (1, 2)),
    "d": ((0, 2), (1, 2)),
    "e": ((0, 1), (0, 2)),
    "f": ((0, 0), (0, 1)),
    "g": ((0, 1), (1, 1)),
}
DIGITS = ("abcdef", "bc", "abdeg", "abcdg", "bcfg", "acdfg", "acdefg", "abc", "abcdefg", "abcdfg")
WHOLE_DIGIT_COUNT = 4


def draw_water_meter(cubic_metres: float) -> bytes:
    """Return a JPEG of a meter that shows `cubic_metres`, with the litres in red."""
    canvas = Canvas(random_seed=0)
    canvas.fill_band("#E7DDCE")
    canvas.draw_box("#B9834A", (0, 128, 400, 172))
    canvas.draw_box("#D9A55B", (52, 114, 348, 186), 8)
    canvas.draw_circle("#2563A8", (200, 150), 126)
    canvas.draw_circle("#FFFFFF", (200, 150), 110)
    for index, digit in enumerate(f"{round(cubic_metres * 1000):07d}"):
        left = 109 + index * 26
        colour = "#1F1633" if index < WHOLE_DIGIT_COUNT else "#C62828"
        canvas.draw_box(colour, (left, 108, left + 24, 148), 3)
        for segment in DIGITS[int(digit)]:
            points = [(left + 7 + x * 10, 116 + y * 12) for x, y in SEGMENTS[segment]]
            canvas.draw_line("#FFFFFF", 3, *points)
    canvas.draw_circle("#E5E7EB", (200, 200), 30)
    canvas.draw_line("#C62828", 5, (200, 200), (216, 184))
    return canvas.encode_jpeg(zoom=1)
