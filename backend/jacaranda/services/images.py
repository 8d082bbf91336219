"""Image decoding."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from jacaranda.core.errors import InvalidInputError, TooLargeError
from jacaranda.core.rendering import run_rendering

MAX_IMAGE_PIXELS = 60_000_000
PHOTO_EDGE_PIXELS = 2048
THUMBNAIL_EDGE_PIXELS = 512
JPEG_QUALITY = 85
IMAGE_MIME_TYPES = {"image/jpeg", "image/png", "image/webp", "image/gif", "image/heic"}

register_heif_opener()


@dataclass(frozen=True)
class RenderedImage:
    """Upright JPEG renditions without metadata. `width` and `height` are those of `photo`."""

    photo: bytes
    thumbnail: bytes
    width: int
    height: int


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def _decode_upright(content: bytes) -> Image.Image:
    image = Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP", "GIF", "HEIF"])
    if image.width * image.height > MAX_IMAGE_PIXELS:
        raise Image.DecompressionBombError
    image.thumbnail((PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS))
    upright = ImageOps.exif_transpose(image)
    if upright.has_transparency_data:
        background = Image.new("RGBA", upright.size, "white")
        upright = Image.alpha_composite(background, upright.convert("RGBA"))
    upright.info.clear()
    return upright.convert("RGB")


def _render_image(content: bytes) -> RenderedImage:
    try:
        image = _decode_upright(content)
    except Image.DecompressionBombError as error:
        detail = f"image exceeds max_pixels={MAX_IMAGE_PIXELS}"
        raise TooLargeError("image_too_large", detail) from error
    except (OSError, ValueError, SyntaxError, EOFError) as error:
        raise InvalidInputError("unreadable_image", f"image cannot be decoded: {error}") from error
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return RenderedImage(_encode_jpeg(image), _encode_jpeg(thumbnail), image.width, image.height)


async def render_image(content: bytes) -> RenderedImage:
    return await run_rendering(_render_image, content)
