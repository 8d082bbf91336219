"""Gives one owner a row in every table that can hold an owner's data."""

from uuid import UUID

from jacaranda.models.training_examples import TrainingExample
from tests.support.billing import create_card, create_mandate
from tests.support.builders import create_owner, upload_file
from tests.support.chat import get_job_thread
from tests.support.harness import read_body
from tests.support.home_care import (
    create_finding,
    create_leak_alert,
    create_stay,
    fetch_report,
    update_care_settings,
)
from tests.support.jobs import create_finished_job
from tests.support.plans import create_active_key_holding, create_plan, save_access_notes
from tests.support.privacy import create_export
from tests.support.vault import create_document, create_log_entry

# Every free text of the owner holds this word, so that a copy in any table can be found.
MARKER = "Zanzibar"


async def _add_vault_records(job):
    appliances = [{"kind": f"{MARKER} boiler"}]
    patch = {"address": f"Calle {MARKER} 7", "appliances": appliances}
    read_body(await job.owner.patch(f"/properties/{job.property_id}", patch))
    await create_document(job.owner, job.property_id, title=f"{MARKER} deeds")
    await create_log_entry(job.owner, job.property_id, title=f"{MARKER} meter")
    await save_access_notes(job, f"{MARKER} gate code")


async def _add_messages(job):
    thread = await get_job_thread(job)
    await thread.send_message(job.owner, f"{MARKER} question")
    upload = read_body(await upload_file(job.agent, b"answer", "chat", f"{MARKER}.txt"))
    read_body(await job.agent.post(f"{thread.path}/messages", {"fileKey": upload["fileKey"]}))


async def _add_care_records(job):
    check, _ = await create_leak_alert(job.harness, job)
    await create_finding(check, note=f"{MARKER} cracked tile")
    [first_item, *_] = (await fetch_report(check))["checklist"]
    answers = {"answers": [{"item": first_item["item"], "result": "ok"}]}
    read_body(await check.crew.post(f"/visits/{check.visit_id}/checklist-answers", answers))
    await create_stay(job, "2027-07-01", "2027-07-14")
    await update_care_settings(job, inspectionIntervalDays=30)


async def _add_training_example(job):
    async with job.harness.runtime.open_transaction() as context:
        context.session.add(
            TrainingExample(request_id=UUID(job.request_id), category="pool", urgency="low")
        )


async def _add_account_records(owner):
    read_body(await owner.post("/devices", {"token": f"{MARKER}-device"}, key="device"))
    read_body(await owner.post("/me/email-codes", key="code"))
    await create_export(owner)


async def create_owner_with_all_data(harness):
    owner = await create_owner(harness)
    await create_card(harness, owner)
    await create_mandate(owner, holderName=f"{MARKER} Lindqvist")
    job = await create_finished_job(harness, owner=owner, description=f"{MARKER} pump hums")
    await _add_vault_records(job)
    await _add_messages(job)
    # The approval reminder is sent on the third day.
    await harness.advance_time(days=3, hours=1)
    verdict = {"rating": 5, "comment": f"{MARKER} review"}
    read_body(await owner.post(f"/visits/{job.visit_id}/approve", verdict))
    await create_plan(harness, owner, job.property_id, startDate="2027-01-20")
    await create_active_key_holding(harness, owner=owner, property_id=job.property_id)
    await _add_care_records(job)
    await _add_training_example(job)
    await _add_account_records(owner)
    return owner
