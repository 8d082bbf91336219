import json

from jacaranda.models.files import StoredFile
from jacaranda.models.home_care import CareSettings, LeakAlert, OccupancyPeriod
from jacaranda.models.notifications import Notification
from jacaranda.models.visit_reports import ChecklistAnswer, Finding, Reading
from tests.support.harness import read_body
from tests.support.home_care import (
    create_finding,
    create_leak_alert,
    create_stay,
    update_care_settings,
)
from tests.support.privacy import create_export, delete_account, download_records

MODELS = (CareSettings, OccupancyPeriod, LeakAlert, ChecklistAnswer, Reading, Finding)


async def create_all_care_records(harness):
    job, _ = await create_leak_alert(harness)
    await update_care_settings(job, inspectionIntervalDays=30)
    await create_stay(job, "2027-06-01", "2027-06-14")
    await create_finding(job)
    answers = {"answers": [{"item": "damp", "result": "ok"}]}
    read_body(await job.crew.post(f"/visits/{job.visit_id}/checklist-answers", answers))
    return job


async def test_export_holds_every_care_record(harness):
    job = await create_all_care_records(harness)

    text = json.dumps(await download_records(job.owner, await create_export(job.owner)))

    for model in MODELS:
        assert str((await harness.list_rows(model))[0].id) in text, model


async def test_account_deletion_removes_every_care_record_and_photo(harness):
    job = await create_all_care_records(harness)

    read_body(await delete_account(job.owner))

    for model in (*MODELS, StoredFile):
        assert await harness.list_rows(model) == [], model


async def test_account_deletion_removes_the_leak_notifications_of_support(harness):
    job, _ = await create_leak_alert(harness)

    read_body(await delete_account(job.owner))

    assert await harness.list_rows(Notification, resource="leak-alerts") == []
