from tests.support.access import SUPPORT, Call, Rule

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


async def build_unknown_record_call(_job):
    return Call({"message_id": UNKNOWN_ID, "days_off_id": UNKNOWN_ID})


async def build_owner_call(job):
    return Call({"owner_id": job.owner.id})


RULES = {
    "get_staff_queue": Rule(SUPPORT),
    "retry_delivery": Rule(SUPPORT, build_unknown_record_call),
    "triage_request": Rule(SUPPORT),
    "cancel_plan_visit": Rule(SUPPORT),
    "release_visit": Rule(SUPPORT),
    "get_schedule": Rule(SUPPORT),
    "suggest_crews": Rule(SUPPORT),
    "preview_day_move": Rule(SUPPORT),
    "move_day": Rule(SUPPORT),
    "list_days_off": Rule(SUPPORT),
    "create_days_off": Rule(SUPPORT),
    "delete_days_off": Rule(SUPPORT, build_unknown_record_call),
    "search_records": Rule(SUPPORT),
    "get_owner_overview": Rule(SUPPORT, build_owner_call),
}
