from io import BytesIO
from urllib.parse import unquote

from PIL import Image

from tests.support.builders import build_jpeg, create_owner, create_photo
from tests.support.harness import read_body, read_error
from tests.support.vault import (
    PDF_CONTENT,
    create_document,
    create_vault,
    list_stored_paths,
    upload_document_file,
)


async def test_document_keeps_its_file_name_and_bytes(harness):
    owner, property_id = await create_vault(harness)
    file_key = await upload_document_file(owner, name="Försäkring nº 2.v1.pdf")

    document = await create_document(owner, property_id, file_key)

    download = await owner.get(f"/files/{document['fileKey']}")
    assert (document["fileName"], download.content) == ("Försäkring nº 2.v1.pdf", PDF_CONTENT)
    assert unquote(download.headers["Content-Disposition"]).endswith(document["fileName"])


async def test_document_date_defaults_to_today_in_spain(harness):
    owner, property_id = await create_vault(harness)
    # 23:30 UTC on 11 January.
    await harness.advance_time(hours=14.5)

    assert (await create_document(owner, property_id))["date"] == "2027-01-12"


async def test_rotated_image_document_has_an_upright_thumbnail(harness):
    owner, property_id = await create_vault(harness)
    exif = Image.Exif()
    exif[0x0112] = 6
    file_key = await upload_document_file(owner, build_jpeg((400, 300), exif=exif), "deed.jpg")

    document = await create_document(owner, property_id, file_key)

    thumbnail = await owner.get(f"/files/{file_key}?size=thumbnail")
    assert document["hasThumbnail"]
    assert Image.open(BytesIO(thumbnail.content)).size == (300, 400)


async def test_create_document_returns_404_for_another_owners_file(harness):
    owner, property_id = await create_vault(harness)
    body = {"title": "Deeds", "fileKey": await upload_document_file(await create_owner(harness))}

    response = await owner.post(f"/properties/{property_id}/documents", body)

    assert read_error(response) == (404, "not_found")


async def test_create_document_refuses_a_file_uploaded_for_another_purpose(harness):
    owner, property_id = await create_vault(harness)
    body = {"title": "Deeds", "fileKey": await create_photo(owner)}

    response = await owner.post(f"/properties/{property_id}/documents", body)

    assert read_error(response) == (422, "unsupported_file_type")


async def test_repeated_create_document_adds_one_document(harness):
    owner, property_id = await create_vault(harness)
    body = {"title": "Deeds", "fileKey": await upload_document_file(owner)}

    for _ in range(3):
        read_body(await owner.post(f"/properties/{property_id}/documents", body, key="upload-1"))

    assert len(read_body(await owner.get(f"/properties/{property_id}/timeline"))["items"]) == 1


async def test_rename_keeps_the_date(harness):
    owner, property_id = await create_vault(harness)
    document = await create_document(owner, property_id, date="2024-03-01")

    response = await owner.patch(f"/documents/{document['id']}", {"title": "Policy"})

    assert read_body(response) == document | {"title": "Policy", "date": "2024-03-01"}


async def test_delete_document_removes_its_file_and_thumbnail(harness):
    owner, property_id = await create_vault(harness)
    file_key = await upload_document_file(owner, build_jpeg(), "deed.jpg")
    document = await create_document(owner, property_id, file_key)

    read_body(await owner.delete(f"/documents/{document['id']}"))

    assert list_stored_paths(harness) == set()


async def test_delete_document_keeps_a_file_that_another_document_uses(harness):
    owner, property_id = await create_vault(harness)
    document = await create_document(owner, property_id)
    await create_document(owner, property_id, document["fileKey"])

    read_body(await owner.delete(f"/documents/{document['id']}"))

    assert (await owner.get(f"/files/{document['fileKey']}")).content == PDF_CONTENT


async def test_delete_property_removes_the_files_of_its_documents(harness):
    owner, property_id = await create_vault(harness)
    await create_document(owner, property_id)

    read_body(await owner.delete(f"/properties/{property_id}"))

    assert list_stored_paths(harness) == set()
