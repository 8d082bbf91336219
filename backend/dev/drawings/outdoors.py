from dev.drawings import objects
from dev.drawings.canvas import Canvas, Point
from dev.drawings.objects import (
    DARK_LEAF,
    DARK_SAND,
    DEEP_VIOLET,
    HEDGE,
    INK,
    LAWN,
    LILAC,
    PALE_PINK,
    PALE_STEEL,
    PALE_WATER,
    PINK,
    SAND,
    SKY,
    STEEL,
    SUN,
    TERRACOTTA,
    VIOLET,
    WATER,
    WHITE,
    WOOD,
)
from jacaranda.models.visit_evidence import PhotoPhase

BEFORE, DURING, AFTER = PhotoPhase.BEFORE, PhotoPhase.DURING, PhotoPhase.AFTER


def _draw_horizon(canvas: Canvas, horizon_y: float) -> None:
    canvas.fill_band(SKY)
    canvas.draw_circle(SUN, (268, horizon_y - 26), 17)
    canvas.fill_band(PALE_WATER, horizon_y)


def draw_pool(canvas: Canvas, phase: PhotoPhase) -> None:
    water, deep_water, leaf_count = {
        BEFORE: ("#7A9A52", "#64854A", 30),
        DURING: ("#5BB8AE", "#47A39C", 9),
        AFTER: (WATER, "#1FA9E8", 0),
    }[phase]
    _draw_horizon(canvas, 52)
    canvas.draw_box(HEDGE, (-20, 70, 420, 140), 14)
    objects.draw_bush(canvas, (DARK_LEAF, "#5FAB7E"), (62, 78), 44)
    objects.draw_bush(canvas, (PALE_PINK, PINK), (345, 76), 40)
    canvas.fill_band(SAND, 118)
    canvas.draw_polygon(WHITE, (76, 136), (324, 136), (392, 282), (8, 282))
    canvas.draw_polygon(water, (83, 144), (317, 144), (374, 271), (26, 271))
    canvas.draw_polygon(deep_water, (83, 144), (317, 144), (323, 157), (77, 157))
    for x in (258, 280):
        canvas.draw_line(
            PALE_STEEL, 4, (x, 136), (x, 116), (x + 4, 112), (x + 8, 116), (x + 8, 166)
        )
    for y in (150, 161):
        canvas.draw_line(PALE_STEEL, 3, (266, y), (288, y))
    for point in canvas.choose_points(leaf_count, (76, 172, 324, 260)):
        canvas.draw_ellipse(canvas.random.choice(["#8A5A24", "#B5852F"]), point, 7, 3)
    if phase is DURING:
        canvas.draw_line(STEEL, 4, (400, 128), (212, 212))
        canvas.draw_ellipse(VIOLET, (186, 218), 32, 14)
        canvas.draw_ellipse("#D6F0EC", (186, 218), 27, 10)
        objects.draw_toolbox(canvas, (152, 130))
    if phase is AFTER:
        for x, y, length in ((112, 182, 52), (222, 200, 46), (84, 240, 60), (236, 248, 70)):
            canvas.draw_line(WHITE, 3.5, (x, y), (x + length, y))
        canvas.draw_ellipse(PALE_PINK, (182, 218), 26, 13)
        canvas.draw_ellipse(deep_water, (182, 217), 12, 5)


def _draw_grass_tuft(canvas: Canvas, base: Point) -> None:
    x, y = base
    colour = canvas.random.choice(["#7F9A4A", "#A39A4A", "#6B8A45"])
    for lean, height in ((-10, 17), (0, 25), (11, 19)):
        canvas.draw_polygon(colour, (x - 3, y), (x + lean, y - height), (x + 3, y))


def draw_garden(canvas: Canvas, phase: PhotoPhase) -> None:
    # The lawn and the hedge are overgrown to the right of this coordinate.
    overgrown_x = {BEFORE: 0, DURING: 210, AFTER: 440}[phase]
    _draw_horizon(canvas, 78)
    canvas.draw_box(DARK_LEAF, (-20, 104, 420, 190), 12)
    for x in range(overgrown_x + 10, 420, 26):
        y = canvas.random.uniform(98, 118)
        canvas.draw_line("#5C8A50", 3, (x, y), (x + canvas.random.uniform(-14, 14), y - 36))
        canvas.draw_circle(canvas.random.choice(["#5C8A50", DARK_LEAF]), (x, y), 22)
    canvas.fill_band(LAWN, 168)
    for y in (186, 222, 262):
        canvas.fill_band("#98D4AC", y, y + 17)
    if phase is not AFTER:
        canvas.draw_box("#B5BD72", (overgrown_x, 168, 400, 300))
        for point in canvas.choose_points((400 - overgrown_x) // 8, (overgrown_x, 182, 400, 300)):
            _draw_grass_tuft(canvas, point)
    canvas.draw_line(INK, 8, (104, 200), (106, 140), (94, 100))
    canvas.draw_line(INK, 5, (106, 142), (128, 106))
    objects.draw_bush(canvas, (VIOLET, LILAC), (106, 82), 48)
    objects.draw_bush(canvas, (LILAC, "#C4B5FD"), (100, 74), 30)
    if phase is DURING:
        canvas.draw_line(INK, 4, (176, 228), (148, 186), (136, 186))
        canvas.draw_box(INK, (186, 210, 212, 228), 5)
        canvas.draw_box(TERRACOTTA, (166, 222, 232, 246), 10)
        for x in (178, 220):
            canvas.draw_circle(INK, (x, 248), 10)
            canvas.draw_circle(WHITE, (x, 248), 3.5)
    if phase is AFTER:
        objects.draw_bush(canvas, (PALE_PINK, PINK), (296, 160), 26)
        objects.draw_potted_plant(canvas, (232, 196))
        for x, y in ((214, 216), (198, 242), (210, 272)):
            canvas.draw_ellipse(SAND, (x, y), 24, 8)


def _draw_shutter(canvas: Canvas, left: float, colour: str, drop: float = 0) -> None:
    """`drop` lowers the right edge, as with a broken hinge."""
    right = left + 54
    canvas.draw_polygon(colour, (left, 66), (right, 66 + drop), (right, 206 + drop), (left, 206))
    for y in range(80, 200, 14):
        canvas.draw_line(DEEP_VIOLET, 3, (left + 9, y + drop / 6), (right - 9, y + drop * 5 / 6))


def draw_shutters(canvas: Canvas, phase: PhotoPhase) -> None:
    canvas.fill_band("#FFF8F0")
    canvas.fill_band(TERRACOTTA, 0, 18)
    for x in range(0, 420, 25):
        canvas.draw_circle(TERRACOTTA, (x, 17), 12.5)
    canvas.fill_band(DARK_SAND, 268)
    canvas.draw_box(DARK_SAND, (144, 60, 256, 212), 5)
    canvas.draw_box(PALE_WATER, (152, 68, 248, 204))
    canvas.draw_polygon(SKY, (152, 150), (222, 68), (244, 68), (152, 178))
    canvas.draw_line(WHITE, 5, (200, 70), (200, 202))
    canvas.draw_line(WHITE, 5, (154, 120), (246, 120))
    canvas.draw_box(WHITE if phase is AFTER else SAND, (134, 206, 266, 217), 4)
    colour = VIOLET if phase is AFTER else "#A99BCB"
    _draw_shutter(canvas, 88, colour)
    objects.draw_bush(canvas, (PALE_PINK, PINK), (26, 64), 42)
    objects.draw_potted_plant(canvas, (52, 282))
    if phase is BEFORE:
        _draw_shutter(canvas, 258, colour, drop=34)
        for point in canvas.choose_points(9, (98, 78, 132, 196)):
            canvas.draw_ellipse(DARK_SAND, point, 6, 3)
    elif phase is DURING:
        for x in (272, 312):
            canvas.draw_line(WOOD, 6, (x, 84), (x + 16, 280))
        for step in range(1, 6):
            y, lean = 84 + step * 33, step * 2.7
            canvas.draw_line(WOOD, 5, (272 + lean, y), (312 + lean, y))
        objects.draw_toolbox(canvas, (200, 282))
    else:
        _draw_shutter(canvas, 258, colour)
        for x in (168, 200, 232):
            objects.draw_bush(canvas, (HEDGE, PINK), (x, 196), 14)
        canvas.draw_box(TERRACOTTA, (148, 202, 252, 226), 5)
