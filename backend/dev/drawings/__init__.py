"""Drawn photos for the dev seed."""

from enum import StrEnum
from functools import cache

from dev.drawings import indoors, outdoors
from dev.drawings.canvas import Canvas
from jacaranda.models.visit_evidence import PhotoPhase


class Scene(StrEnum):
    POOL = "pool"
    GARDEN = "garden"
    SHUTTERS = "shutters"
    SINK = "sink"
    FUSE_BOARD = "fuse_board"
    LIVING_ROOM = "living_room"


_DRAW_FUNCTIONS = {
    Scene.POOL: outdoors.draw_pool,
    Scene.GARDEN: outdoors.draw_garden,
    Scene.SHUTTERS: outdoors.draw_shutters,
    Scene.SINK: indoors.draw_sink,
    Scene.FUSE_BOARD: indoors.draw_fuse_board,
    Scene.LIVING_ROOM: indoors.draw_living_room,
}


@cache
def draw_photo(scene: Scene, phase: PhotoPhase, variant: int = 0) -> bytes:
    """Return a JPEG of `scene`. A nonzero `variant` is a closer view with other details."""
    canvas = Canvas(random_seed=variant)
    _DRAW_FUNCTIONS[scene](canvas, phase)
    return canvas.encode_jpeg(zoom=1.35 if variant else 1)
