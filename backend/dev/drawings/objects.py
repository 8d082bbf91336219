"""The palette, and objects that several scenes share."""

from dev.drawings.canvas import Canvas, Point

WHITE, INK, STEEL, PALE_STEEL = "#FFFFFF", "#3B3355", "#94A3B8", "#CBD5E1"
VIOLET, DEEP_VIOLET, LILAC, PALE_LILAC = "#7C3AED", "#5B21B6", "#A78BFA", "#EDE9FE"
PINK, PALE_PINK, SUN, AMBER, RED = "#EC4899", "#F472B6", "#FDE68A", "#F59E0B", "#EF4444"
WATER, PALE_WATER, SKY = "#38BDF8", "#7DD3FC", "#DDF1FD"
LAWN, HEDGE, DARK_LEAF = "#86C99E", "#6FB58A", "#4F9D72"
SAND, DARK_SAND, TERRACOTTA, WOOD = "#F5E6D0", "#E8D3B4", "#E8795A", "#B07A4F"


def draw_bush(canvas: Canvas, colours: tuple[str, str], centre: Point, radius: float) -> None:
    x, y = centre
    canvas.draw_circle(colours[0], (x - radius * 0.6, y + radius * 0.25), radius * 0.7)
    canvas.draw_circle(colours[1], (x, y - radius * 0.2), radius * 0.8)
    canvas.draw_circle(colours[0], (x + radius * 0.6, y + radius * 0.3), radius * 0.65)


def draw_potted_plant(canvas: Canvas, base: Point) -> None:
    x, y = base
    for offset, height, colour in ((-12, 44, HEDGE), (12, 46, HEDGE), (0, 56, DARK_LEAF)):
        canvas.draw_ellipse(colour, (x + offset, y - height), 9, 24)
    canvas.draw_polygon(TERRACOTTA, (x - 19, y - 30), (x + 19, y - 30), (x + 13, y), (x - 13, y))
    canvas.draw_box("#D9653F", (x - 22, y - 34, x + 22, y - 25), 3)


def draw_toolbox(canvas: Canvas, base: Point) -> None:
    x, y = base
    canvas.draw_line(INK, 4, (x - 13, y - 34), (x - 13, y - 45), (x + 13, y - 45), (x + 13, y - 34))
    canvas.draw_box(VIOLET, (x - 34, y - 36, x + 34, y), 6)
    canvas.draw_box(DEEP_VIOLET, (x - 34, y - 25, x + 34, y - 21))
    canvas.draw_box(SUN, (x - 5, y - 28, x + 5, y - 16), 2)


def draw_bucket(canvas: Canvas, base: Point) -> None:
    x, y = base
    canvas.draw_polygon(PINK, (x - 24, y - 38), (x + 24, y - 38), (x + 17, y), (x - 17, y))
    canvas.draw_ellipse(PALE_PINK, (x, y - 38), 25, 7)
    canvas.draw_ellipse(PALE_WATER, (x, y - 38), 20, 4)


def draw_drop(canvas: Canvas, centre: Point) -> None:
    x, y = centre
    canvas.draw_polygon(WATER, (x, y - 10), (x + 4.2, y - 2), (x - 4.2, y - 2))
    canvas.draw_circle(WATER, centre, 4.5)
