from tests.support.access import SUPPORT, Call, Rule
from tests.support.harness import read_body


async def build_member_call(job):
    return Call(ids={"user_id": job.crew.id}, json={})


async def build_price_item_call(job):
    item = read_body(await job.agent.get("/price-items"))["items"][0]
    return Call(ids={"item_id": item["id"]}, json={})


RULES = {
    "get_operator_settings": Rule(SUPPORT),
    "update_operator_settings": Rule(SUPPORT, json={}),
    "list_price_items": Rule(SUPPORT),
    "create_price_item": Rule(SUPPORT),
    "list_fixed_prices": Rule(SUPPORT),
    "export_price_items": Rule(SUPPORT),
    "import_price_items": Rule(SUPPORT),
    "get_price_item": Rule(SUPPORT, build_price_item_call),
    "update_price_item": Rule(SUPPORT, build_price_item_call),
    "list_audit_entries": Rule(SUPPORT),
    "list_team_members": Rule(SUPPORT),
    "invite_team_member": Rule(SUPPORT),
    "get_team_member": Rule(SUPPORT, build_member_call),
    "update_team_member": Rule(SUPPORT, build_member_call),
    "resend_invitation": Rule(SUPPORT, build_member_call),
    "deactivate_team_member": Rule(SUPPORT, build_member_call),
    "reactivate_team_member": Rule(SUPPORT, build_member_call),
}
