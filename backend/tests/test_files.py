import struct
import zlib
from io import BytesIO
from urllib.parse import quote

import pytest
from PIL import ExifTags, Image

from jacaranda.services.files import MEGABYTE
from tests.support.builders import build_jpeg, create_owner, create_photo, upload_file
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_submitted_job

PDF_CONTENT = b"%PDF-1.7\n1 0 obj<<>>endobj\n%%EOF"


@pytest.fixture
async def owner(harness):
    return await create_owner(harness)


def encode_image(image, image_format):
    buffer = BytesIO()
    image.save(buffer, image_format)
    return buffer.getvalue()


def build_png_declaring(width, height):
    """Return a one-pixel PNG whose header declares another size."""
    content = encode_image(Image.new("L", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


async def upload_and_open(user, content, query="", purpose="photo"):
    file_key = read_body(await upload_file(user, content, purpose))["fileKey"]
    return Image.open(BytesIO((await user.get(f"/files/{file_key}{query}")).content))


@pytest.mark.parametrize("query", ["", "?size=thumbnail"])
async def test_rotated_photo_is_served_upright(owner, query):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = await upload_and_open(owner, build_jpeg((400, 300), exif=exif), query)

    assert image.size == (300, 400)


@pytest.mark.parametrize(("query", "expected_width"), [("", 2048), ("?size=thumbnail", 512)])
async def test_large_photo_is_scaled_down(owner, query, expected_width):
    image = await upload_and_open(owner, build_jpeg((3000, 300)), query)

    assert image.width == expected_width


async def test_photo_loses_its_metadata(owner):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Karin"

    image = await upload_and_open(owner, build_jpeg(exif=exif, comment="Karin"))

    assert b"Karin" not in image.fp.getvalue()


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "GIF", "HEIF"])
async def test_photo_in_another_format_is_served_as_jpeg(owner, image_format):
    content = encode_image(Image.new("RGB", (64, 48), "teal"), image_format)

    assert (await upload_and_open(owner, content)).format == "JPEG"


async def test_transparent_photo_gets_a_white_background(owner):
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert (await upload_and_open(owner, content)).getpixel((4, 4)) == (255, 255, 255)


async def test_type_is_detected_by_content_and_not_by_name(owner):
    response = await upload_file(owner, PDF_CONTENT, "document", name="scan.jpg")

    assert response.json()["mime"] == "application/pdf"


@pytest.mark.parametrize(
    ("content", "purpose", "expected_error"),
    [
        (PDF_CONTENT, "photo", (422, "unsupported_file_type")),
        (b"<svg onload='alert(1)'/>", "document", (422, "unsupported_file_type")),
        (build_jpeg((400, 300))[:700], "photo", (422, "unreadable_image")),
        (b"", "chat", (422, "empty_file")),
        (PDF_CONTENT, "export", (422, "invalid_input")),
        (build_png_declaring(10_000, 6_001), "photo", (413, "image_too_large")),
        (build_png_declaring(90_000, 90_000), "chat", (413, "image_too_large")),
    ],
    ids=["pdf", "svg", "truncated", "empty", "purpose", "60_megapixels", "8_gigapixels"],
)
async def test_upload_refuses_unusable_content(owner, content, purpose, expected_error):
    assert read_error(await upload_file(owner, content, purpose)) == expected_error


@pytest.mark.parametrize(("purpose", "max_megabytes"), [("document", 20), ("chat", 10)])
async def test_size_limit_is_exact(owner, purpose, max_megabytes):
    content = PDF_CONTENT.ljust(max_megabytes * MEGABYTE)

    at_limit = await upload_file(owner, content, purpose)
    over_limit = await upload_file(owner, content + b" ", purpose)

    assert (at_limit.status_code, read_error(over_limit)) == (201, (413, "file_too_large"))


@pytest.mark.parametrize("encode_name", [str, quote], ids=["browser", "react_native"])
async def test_download_preserves_name_and_bytes(owner, encode_name):
    name = "Försäkring nº 2.v1.pdf"
    stored_file = read_body(await upload_file(owner, PDF_CONTENT, "chat", encode_name(name)))

    response = await owner.get(f"/files/{stored_file['fileKey']}")

    assert response.headers["content-disposition"] == f"attachment; filename*=UTF-8''{quote(name)}"
    assert response.content == PDF_CONTENT


async def test_upload_drops_directories_and_control_characters_from_the_name(owner):
    response = await upload_file(owner, PDF_CONTENT, "chat", "..%2F..%2Fplan%0D%0A%00.pdf")

    assert response.json()["name"] == "plan.pdf"


async def test_pdf_has_no_thumbnail(owner):
    file_key = read_body(await upload_file(owner, PDF_CONTENT, "document"))["fileKey"]

    assert (await owner.get(f"/files/{file_key}?size=thumbnail")).status_code == 404


async def test_repeated_upload_stores_one_copy(owner, tmp_path):
    responses = [await upload_file(owner, PDF_CONTENT, "document", key="tap") for _ in range(2)]

    stored_names = [path.name for path in (tmp_path / "files" / "files").iterdir()]
    assert [response.json()["fileKey"] for response in responses] == stored_names * 2


async def test_unattached_upload_is_hidden_from_support(harness):
    job = await create_submitted_job(harness)

    response = await job.agent.get(f"/files/{await create_photo(job.owner)}")

    assert response.status_code == 404
