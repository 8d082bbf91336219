from tests.support.access import ANY_USER, CREW, OWNER, SUPPORT, Call, Rule
from tests.support.harness import START_TIME
from tests.support.home_care import create_finding, create_leak_alert, create_stay

FILE_KEY = "00000000-0000-4000-8000-000000000000"


async def build_finding_call(job):
    return Call({"finding_id": (await create_finding(job))["id"]})


async def build_stay_call(job):
    return Call({"period_id": (await create_stay(job, "2027-02-01", "2027-02-08"))["id"]})


async def build_alert_call(job):
    _, alert_id = await create_leak_alert(job.harness, job)
    return Call({"alert_id": alert_id})


RULES = {
    "download_visit_record": Rule(OWNER),
    "get_home_check_offer": Rule(OWNER),
    "order_home_check": Rule(OWNER),
    "get_care_status": Rule(OWNER | SUPPORT),
    "update_care_settings": Rule(OWNER, json={"inspectionIntervalDays": 30}),
    "list_occupancy_periods": Rule(OWNER | SUPPORT),
    "create_occupancy_period": Rule(
        OWNER, json={"startDate": "2027-02-01", "endDate": "2027-02-08"}
    ),
    "delete_occupancy_period": Rule(OWNER, build_stay_call),
    "list_readings": Rule(OWNER | SUPPORT),
    "get_leak_alert": Rule(OWNER | SUPPORT, build_alert_call),
    "dismiss_leak_alert": Rule(OWNER | SUPPORT, build_alert_call),
    "create_leak_request": Rule(OWNER, build_alert_call),
    "list_visit_reports": Rule(ANY_USER),
    "get_visit_report": Rule(ANY_USER),
    "record_checklist_answers": Rule(CREW, json={"answers": [{"item": "pump", "result": "ok"}]}),
    "record_reading": Rule(
        CREW, json={"kind": "ph", "value": 7.4, "takenAt": START_TIME.isoformat()}
    ),
    "create_finding": Rule(CREW, json={"note": "Loose tile", "photoKeys": [FILE_KEY]}),
    "create_finding_request": Rule(OWNER, build_finding_call),
}
