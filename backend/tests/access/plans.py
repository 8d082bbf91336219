from tests.support.access import CREW, OWNER, SUPPORT, Call, Rule
from tests.support.jobs import create_scheduled_job
from tests.support.plans import create_key_holding, create_plan


async def build_plan_call(job):
    plan = await create_plan(job.harness, job.owner, job.property_id)
    return Call({"plan_id": plan.record["id"]})


async def build_owner_call(job):
    return Call({"owner_id": job.owner.id})


async def build_key_holding_call(job):
    holding = await create_key_holding(job.harness, job.owner, job.property_id)
    return Call({"holding_id": holding.record["id"]})


async def build_access_notes_call(job):
    await create_scheduled_job(
        job.harness, owner=job.owner, property_id=job.property_id, crew=job.crew
    )
    return Call()


RULES = {
    "list_plans": Rule(OWNER | SUPPORT),
    "preview_plans": Rule(OWNER),
    "create_plan": Rule(OWNER),
    "get_plan": Rule(OWNER | SUPPORT, build_plan_call),
    "pause_plan": Rule(OWNER | SUPPORT, build_plan_call),
    "resume_plan": Rule(OWNER | SUPPORT, build_plan_call),
    "cancel_plan": Rule(OWNER | SUPPORT, build_plan_call),
    "pause_owner_plans": Rule(SUPPORT, build_owner_call),
    "list_key_holdings": Rule(OWNER | SUPPORT),
    "get_key_holding_offer": Rule(OWNER),
    "create_key_holding": Rule(OWNER),
    "get_key_holding": Rule(OWNER | SUPPORT, build_key_holding_call),
    "confirm_key_receipt": Rule(SUPPORT, build_key_holding_call),
    "end_key_holding": Rule(OWNER | SUPPORT, build_key_holding_call),
    "confirm_key_return": Rule(SUPPORT, build_key_holding_call),
    "list_carried_key_sets": Rule(CREW),
    "sign_out_keys": Rule(CREW | SUPPORT),
    "sign_in_keys": Rule(CREW | SUPPORT),
    "get_access_notes": Rule(OWNER | CREW, build_access_notes_call),
    "set_access_notes": Rule(OWNER, json={"text": "Gate 4821"}),
    "list_access_events": Rule(OWNER | SUPPORT),
    "list_visit_access": Rule(CREW),
}
