from uuid import UUID

from jacaranda.models.professionals import Professional
from tests.support.access import ANY_USER, OWNER, SUPPORT, Call, Rule
from tests.support.vault import (
    build_log_entry_input,
    create_document,
    create_log_entry,
    upload_document_file,
)


async def build_upload_call(job):
    return Call(json={"title": "Deeds", "fileKey": await upload_document_file(job.owner)})


async def build_document_call(job):
    document = await create_document(job.owner, job.property_id)
    return Call({"document_id": document["id"]}, {"title": "Deeds"})


async def build_log_entry_call(job):
    entry = await create_log_entry(job.owner, job.property_id)
    return Call({"entry_id": entry["id"]}, {"colour": "red"})


async def build_professional_call(job):
    [professional] = await job.harness.list_rows(Professional, user_id=UUID(job.crew.id))
    return Call({"professional_id": professional.id})


RULES = {
    "list_timeline_items": Rule(OWNER),
    "create_document": Rule(OWNER, build_upload_call),
    "get_document": Rule(OWNER, build_document_call),
    "update_document": Rule(OWNER, build_document_call),
    "delete_document": Rule(OWNER, build_document_call),
    "list_log_entries": Rule(OWNER),
    "create_log_entry": Rule(OWNER, json=build_log_entry_input()),
    "get_log_entry": Rule(OWNER, build_log_entry_call),
    "update_log_entry": Rule(OWNER, build_log_entry_call),
    "delete_log_entry": Rule(OWNER, build_log_entry_call),
    "get_professional": Rule(OWNER | SUPPORT, build_professional_call, is_shared=True),
    "change_password": Rule(ANY_USER),
    "request_email_change": Rule(ANY_USER),
    "cancel_email_change": Rule(ANY_USER),
    "send_confirmation_code": Rule(ANY_USER),
    "confirm_email": Rule(ANY_USER),
    "request_export": Rule(ANY_USER),
    "list_exports": Rule(ANY_USER),
    "delete_account": Rule(ANY_USER),
}
