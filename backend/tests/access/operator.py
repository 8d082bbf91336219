from tests.support.access import SUPPORT, Call, Rule


async def build_member_call(job):
    return Call(ids={"user_id": job.crew.id}, json={})


RULES = {
    "list_audit_entries": Rule(SUPPORT),
    "list_team_members": Rule(SUPPORT),
    "invite_team_member": Rule(SUPPORT),
    "get_team_member": Rule(SUPPORT, build_member_call),
    "update_team_member": Rule(SUPPORT, build_member_call),
    "resend_invitation": Rule(SUPPORT, build_member_call),
    "deactivate_team_member": Rule(SUPPORT, build_member_call),
    "reactivate_team_member": Rule(SUPPORT, build_member_call),
}
