"""Finds photos that show too little to be of use. CPU-bound: call it in a thread."""

from io import BytesIO

import numpy as np
from PIL import Image

from jacaranda.schemas.scan import PhotoProblem

# Both limits are grey levels from 0 to 255, measured on the thumbnail. They apply to a high
# percentile, so that a torch-lit detail or one sharp crack in a plain wall is enough.
MIN_BRIGHTNESS, BRIGHTNESS_PERCENTILE = 50, 97
MIN_EDGE_STRENGTH, EDGE_PERCENTILE = 12, 99.9


def find_photo_problem(thumbnail: bytes) -> PhotoProblem | None:
    grey = np.asarray(Image.open(BytesIO(thumbnail)).convert("L"), dtype=np.int16)
    if np.percentile(grey, BRIGHTNESS_PERCENTILE) < MIN_BRIGHTNESS:
        return PhotoProblem.DARK
    padded = np.pad(grey, 1, mode="edge")
    neighbour_sum = padded[:-2, 1:-1] + padded[2:, 1:-1] + padded[1:-1, :-2] + padded[1:-1, 2:]
    laplacian = np.abs(neighbour_sum - 4 * grey)
    is_blurred = np.percentile(laplacian, EDGE_PERCENTILE) < MIN_EDGE_STRENGTH
    return PhotoProblem.BLURRED if is_blurred else None
