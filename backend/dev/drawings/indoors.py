from dev.drawings import objects
from dev.drawings.canvas import Canvas
from dev.drawings.objects import (
    AMBER,
    DARK_LEAF,
    DARK_SAND,
    DEEP_VIOLET,
    INK,
    LILAC,
    PALE_LILAC,
    PALE_PINK,
    PALE_STEEL,
    PALE_WATER,
    RED,
    SAND,
    SKY,
    STEEL,
    SUN,
    VIOLET,
    WATER,
    WHITE,
    WOOD,
)
from jacaranda.models.visit_evidence import PhotoPhase

BEFORE, DURING, AFTER = PhotoPhase.BEFORE, PhotoPhase.DURING, PhotoPhase.AFTER


def draw_sink(canvas: Canvas, phase: PhotoPhase) -> None:
    canvas.fill_band("#EAF6FD")
    for x in range(-18, 400, 44):
        for y in range(-22, 240, 44):
            canvas.draw_box("#CDE9F8", (x, y, x + 41, y + 41), 3)
    canvas.fill_band(SAND, 238)
    canvas.draw_line(STEEL, 9, (184, 88), (184, 54), (192, 46), (210, 46), (216, 52), (216, 62))
    canvas.draw_line(VIOLET, 6, (168, 76), (180, 76))
    pipe_colour = WHITE if phase is AFTER else STEEL
    canvas.draw_line(pipe_colour, 15, (190, 130), (190, 162))
    canvas.draw_line(pipe_colour, 15, (228, 172), (236, 164), (274, 164))
    if phase is not DURING:
        trap = ((190, 162), (190, 186), (199, 197), (219, 197), (228, 186), (228, 172))
        canvas.draw_line(pipe_colour, 15, *trap)
    joint_colour = "#B45309" if phase is BEFORE else VIOLET
    canvas.draw_box(joint_colour, (179, 158, 201, 169), 3)
    canvas.draw_box(joint_colour, (270, 151, 281, 177), 3)
    canvas.draw_box(WHITE, (120, 90, 280, 140), 24)
    canvas.draw_box(PALE_LILAC, (108, 86, 292, 100), 6)
    if phase is BEFORE:
        canvas.draw_ellipse(PALE_WATER, (204, 262), 104, 17)
        canvas.draw_ellipse(PALE_WATER, (262, 277), 66, 12)
        canvas.draw_line(WHITE, 3, (150, 260), (186, 260))
        for point in ((174, 186), (208, 221), (206, 246)):
            objects.draw_drop(canvas, point)
    elif phase is DURING:
        objects.draw_bucket(canvas, (190, 268))
        objects.draw_toolbox(canvas, (286, 272))
        objects.draw_drop(canvas, (190, 200))
    else:
        canvas.draw_line(WATER, 4, (216, 70), (216, 84))
        canvas.draw_box(LILAC, (140, 256, 262, 282), 12)
    objects.draw_potted_plant(canvas, (82, 262))


def draw_fuse_board(canvas: Canvas, phase: PhotoPhase) -> None:
    canvas.fill_band({BEFORE: "#8F86B3", DURING: "#D9D2F2", AFTER: "#FEF3D7"}[phase])
    for x in (150, 200, 250):
        canvas.draw_line(PALE_STEEL, 10, (x, 0), (x, 60))
    canvas.draw_box(WHITE, (84, 50, 316, 244), 14)
    canvas.draw_box(INK if phase is DURING else PALE_LILAC, (97, 63, 303, 231), 7)
    wire_colours = (WATER, AMBER, PALE_PINK)
    for index in range(12):
        x, y = 110 + index % 6 * 31, 78 + index // 6 * 80
        if phase is DURING and index < 6:
            wire = ((x + 12, 134), (x + 12, 146), (x + 20, 148), (x + 20, 160))
            canvas.draw_line(wire_colours[index % 3], 3, *wire)
        if phase is DURING and index in (2, 3):
            canvas.draw_line(wire_colours[index % 3], 3, (x + 12, 136), (x + 6, 112), (x + 16, 96))
            continue
        is_tripped = phase is BEFORE and index in (2, 3)
        if is_tripped:
            canvas.draw_ellipse("#B9AFC4", (x + 12, y + 4), 24, 16)
        canvas.draw_box(WHITE, (x, y, x + 25, y + 58), 4)
        canvas.draw_box(PALE_STEEL, (x + 6, y + 18, x + 19, y + 50), 3)
        lever_y = y + (35 if is_tripped or phase is DURING else 18)
        lever_colour = RED if is_tripped else VIOLET
        canvas.draw_box(lever_colour, (x + 4, lever_y, x + 21, lever_y + 15), 3)
        canvas.draw_circle(DARK_LEAF if phase is AFTER else STEEL, (x + 12.5, y + 9), 3)
    if phase is BEFORE:
        bolt = ((318, 24), (292, 66), (308, 66), (298, 100), (334, 54), (316, 54), (330, 24))
        canvas.draw_polygon(SUN, *bolt)
    elif phase is DURING:
        objects.draw_toolbox(canvas, (306, 292))


def draw_living_room(canvas: Canvas, phase: PhotoPhase) -> None:
    canvas.fill_band("#E4DCD2" if phase is BEFORE else "#FFF8F0")
    canvas.fill_band(DARK_SAND, 218)
    canvas.draw_box(WHITE, (132, 28, 268, 132), 8)
    canvas.draw_box(SKY, (139, 35, 261, 125))
    canvas.draw_circle(SUN, (232, 66), 13)
    canvas.draw_box(PALE_WATER, (139, 92, 261, 125))
    canvas.draw_line(WHITE, 5, (200, 35), (200, 125))
    curtain_width = 64 if phase is BEFORE else 26
    canvas.draw_box(PALE_PINK, (118, 22, 118 + curtain_width, 142), 6)
    canvas.draw_box(PALE_PINK, (282 - curtain_width, 22, 282, 142), 6)
    canvas.draw_line(WOOD, 5, (110, 22), (290, 22))
    canvas.draw_ellipse(SAND, (200, 264), 124, 22)
    canvas.draw_box(DEEP_VIOLET, (116, 150, 284, 226), 16)
    canvas.draw_box(LILAC, (120, 192, 280, 216), 8)
    for x in (102, 272):
        canvas.draw_box(VIOLET, (x, 176, x + 26, 234), 11)
    objects.draw_potted_plant(canvas, (66, 238))
    if phase is BEFORE:
        canvas.draw_polygon("#F4F1EC", (112, 148), (240, 146), (262, 238), (190, 228), (96, 240))
        for point in canvas.choose_points(26, (50, 244, 360, 292)):
            canvas.draw_ellipse("#B9A58A", point, canvas.random.uniform(3, 9), 2.5)
        return
    canvas.draw_box(SUN, (136, 164, 170, 196), 8)
    canvas.draw_box(PALE_PINK, (230, 164, 264, 196), 8)
    if phase is DURING:
        canvas.draw_line(WOOD, 5, (332, 132), (316, 240))
        objects.draw_bucket(canvas, (314, 276))
