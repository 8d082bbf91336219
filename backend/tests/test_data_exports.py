import pytest

from jacaranda.services import data_exports
from tests.support.builders import create_owner
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_approved_job, create_finished_job
from tests.support.privacy import (
    create_export,
    delete_account,
    download_archive,
    download_records,
    fetch_export,
)
from tests.support.vault import (
    PDF_CONTENT,
    create_document,
    create_vault,
    list_stored_paths,
    upload_document_file,
)


@pytest.fixture
def failing_archive(monkeypatch):
    async def raise_disk_error(*_):
        raise OSError("the temporary directory is full")

    monkeypatch.setattr(data_exports, "write_archive", raise_disk_error)


async def test_export_is_pending_in_the_response_and_then_notifies(harness):
    owner = await create_owner(harness)

    export = read_body(await owner.post("/me/exports"))

    assert (export["status"], export["fileKey"]) == ("pending", None)
    assert (await fetch_export(owner))["status"] == "ready"
    assert harness.list_push_titles(owner) == ["Your data is ready to download"]


async def test_archive_keeps_the_names_and_bytes_of_equally_named_files(harness):
    owner, property_id = await create_vault(harness)
    contents = [PDF_CONTENT, PDF_CONTENT + b"second"]
    for content in contents:
        file_key = await upload_document_file(owner, content, "Försäkring nº 2.v1.pdf")
        await create_document(owner, property_id, file_key)

    export = await create_export(owner)

    archive = await download_archive(owner, export)
    paths = [row["archivePath"] for row in (await download_records(owner, export))["storedFiles"]]
    assert [archive.read(path) for path in paths] == contents
    assert all(path.endswith("_Försäkring nº 2.v1.pdf") for path in paths)


async def test_archive_holds_the_crews_photos_of_the_owners_visit(harness):
    job = await create_finished_job(harness)

    archive = await download_archive(job.owner, await create_export(job.owner))

    # The request's photo, and the crew's before and after photos.
    assert len(archive.namelist()) == 3


async def test_archive_holds_the_invoice_pdf(harness):
    job = await create_approved_job(harness)

    archive = await download_archive(job.owner, await create_export(job.owner))

    assert archive.read("invoice/S2027-00001.pdf").startswith(b"%PDF")


async def test_export_holds_no_record_of_another_owner(harness):
    await create_finished_job(harness)
    owner = await create_owner(harness)

    records = await download_records(owner, await create_export(owner))

    assert [name for name, value in records.items() if value] == ["exportedAt", "users"]


async def test_crew_export_holds_own_evidence_but_not_the_owners_records(harness):
    job = await create_finished_job(harness)

    records = await download_records(job.crew, await create_export(job.crew))

    assert (len(records["checkIns"]), len(records["professionals"])) == (1, 1)
    assert records["properties"] == records["serviceRequests"] == records["visits"] == []


async def test_another_user_cannot_download_an_export(harness):
    job = await create_finished_job(harness)
    export = await create_export(job.owner)

    assert read_error(await job.agent.get(f"/files/{export['fileKey']}")) == (404, "not_found")


async def test_export_and_its_files_expire_after_seven_days(harness):
    owner = await create_owner(harness)
    export = await create_export(owner)

    await harness.advance_time(days=7, seconds=1)

    assert read_error(await owner.get(f"/files/{export['fileKey']}")) == (404, "not_found")
    assert read_body(await owner.get("/me/exports"))["items"] == []
    assert list_stored_paths(harness) == set()


async def test_new_export_replaces_the_files_of_the_last(harness):
    owner = await create_owner(harness)
    await create_export(owner)

    export = await create_export(owner)

    expected_paths = {f"files/{export[name]}" for name in ("fileKey", "archiveKey")}
    assert list_stored_paths(harness) == expected_paths


@pytest.mark.usefixtures("failing_archive")
async def test_failed_build_is_retried(harness, monkeypatch):
    owner = await create_owner(harness)
    await create_export(owner)
    monkeypatch.undo()

    await harness.advance_time(minutes=1)

    assert (await fetch_export(owner))["status"] == "ready"


@pytest.mark.usefixtures("failing_archive")
async def test_request_during_a_build_returns_the_same_export(harness):
    owner = await create_owner(harness)

    assert await create_export(owner) == await create_export(owner)


@pytest.mark.usefixtures("failing_archive")
async def test_export_that_is_not_built_within_a_day_is_failed(harness):
    owner = await create_owner(harness)
    await create_export(owner)

    await harness.advance_time(hours=24)

    assert (await fetch_export(owner))["status"] == "failed"


async def test_account_deletion_during_a_build_leaves_no_file(harness, monkeypatch):
    owner = await create_owner(harness)

    async def delete_owner(*_):
        read_body(await delete_account(owner))

    monkeypatch.setattr(data_exports, "write_archive", delete_owner)

    read_body(await owner.post("/me/exports"))

    assert list_stored_paths(harness) == set()


@pytest.mark.parametrize("key_name", ["fileKey", "archiveKey"])
async def test_export_download_is_not_cached(harness, key_name):
    owner, property_id = await create_vault(harness)
    await create_document(owner, property_id)
    export = await create_export(owner)

    response = await owner.get(f"/files/{export[key_name]}")

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")
