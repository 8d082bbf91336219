from io import BytesIO
from zipfile import ZipFile

from tests.support.builders import PASSWORD
from tests.support.harness import read_body


async def fetch_export(user):
    [export] = read_body(await user.get("/me/exports"))["items"]
    return export


async def create_export(user):
    read_body(await user.post("/me/exports"))
    return await fetch_export(user)


async def download_records(user, export):
    return read_body(await user.get(f"/files/{export['fileKey']}"))


async def download_archive(user, export):
    return ZipFile(BytesIO((await user.get(f"/files/{export['archiveKey']}")).content))


async def delete_account(user, **overrides):
    body = {"confirmation": "DELETE", "password": PASSWORD} | overrides
    return await user.post("/me/deletion", body)
