from tests.support.access import ANY_USER, CREW, OWNER, SUPPORT, Call, Rule
from tests.support.builders import PROPERTY_POSITION
from tests.support.harness import START_TIME
from tests.support.jobs import QUOTE_INPUT

AT = START_TIME.isoformat()
FILE_KEY = "00000000-0000-4000-8000-000000000000"


async def build_download_call(job):
    return Call({"file_key": (await job.fetch_request())["photoKeys"][0]})


async def build_review_call(job):
    return Call({"check_in_id": (await job.fetch_visit())["checkIn"]["id"]}, {"verified": True})


RULES = {
    "get_home": Rule(OWNER),
    "list_categories": Rule(ANY_USER),
    "list_quotable_items": Rule(SUPPORT),
    "list_professionals": Rule(OWNER | SUPPORT),
    "upload_file": Rule(ANY_USER),
    "download_file": Rule(ANY_USER, build_download_call),
    "list_properties": Rule(OWNER),
    "create_property": Rule(OWNER),
    "get_property": Rule(OWNER | SUPPORT),
    "update_property": Rule(OWNER, json={"name": "Casa Nueva"}),
    "delete_property": Rule(OWNER),
    "scan_request": Rule(OWNER),
    "list_requests": Rule(OWNER | SUPPORT),
    "create_request": Rule(OWNER),
    "get_request": Rule(OWNER | SUPPORT),
    "cancel_request": Rule(OWNER | SUPPORT),
    "request_new_quote": Rule(OWNER),
    "close_request": Rule(SUPPORT),
    "send_quote": Rule(SUPPORT, json=QUOTE_INPUT),
    "accept_quote": Rule(OWNER),
    "decline_quote": Rule(OWNER),
    "book_visit": Rule(SUPPORT),
    "book_follow_up": Rule(SUPPORT),
    "reassign_visit": Rule(SUPPORT),
    "list_visits": Rule(ANY_USER),
    "get_visit": Rule(ANY_USER),
    "approve_visit": Rule(OWNER),
    "request_revision": Rule(OWNER, json={"reason": "It still hums"}),
    "record_departure": Rule(CREW),
    "record_check_in": Rule(CREW, json=PROPERTY_POSITION | {"at": AT}),
    "review_check_in": Rule(SUPPORT, build_review_call),
    "record_visit_event": Rule(CREW, json={"type": "pause", "at": AT, "photoKey": FILE_KEY}),
    "add_visit_photo": Rule(CREW, json={"phase": "after", "takenAt": AT, "fileKey": FILE_KEY}),
    "set_visit_note": Rule(CREW, json={"note": "Replaced the seal"}),
    "abandon_visit": Rule(CREW, json={"reason": "No access", "at": AT, "photoKey": FILE_KEY}),
}
