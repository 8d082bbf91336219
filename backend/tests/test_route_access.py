"""Walks every route as every role, and as a second owner and crew member."""

import pytest

from jacaranda.core.modules import import_submodules
from jacaranda.main import build_api
from tests.support.access import Call
from tests.support.builders import create_crew, create_owner
from tests.support.harness import ApiUser
from tests.support.jobs import create_finished_job

OPERATIONS = {
    operation["operationId"]: (method.upper(), path)
    for path, path_item in build_api().openapi()["paths"].items()
    for method, operation in path_item.items()
}
RULES = {
    operation_id: rule
    for module in import_submodules("tests.access")
    for operation_id, rule in module.RULES.items()
}


def test_every_route_has_an_access_rule():
    assert set(RULES) == set(OPERATIONS)


def describe_outcome(caller, status_code):
    if caller.startswith("other_"):
        return {403: "forbidden", 404: "hidden"}.get(status_code, "admitted")
    return {401: "unauthenticated", 403: "forbidden"}.get(status_code, "admitted")


def get_expected_outcome(rule, path, caller):
    role = caller.removeprefix("other_")
    if role not in rule.roles:
        return "unauthenticated" if caller == "anonymous" else "forbidden"
    names_foreign_record = caller != role and "{" in path and not rule.is_shared
    return "hidden" if names_foreign_record else "admitted"


@pytest.mark.parametrize("operation_id", sorted(RULES))
async def test_route_admits_only_its_roles_and_their_own_records(harness, operation_id):
    rule, (method, path) = RULES[operation_id], OPERATIONS[operation_id]
    job = await create_finished_job(harness)
    call = await rule.build_call(job) if rule.build_call else Call(json=rule.json)
    callers = {
        "anonymous": ApiUser(harness.client, "", "", "unknown-token"),
        "other_owner": await create_owner(harness),
        "other_crew": await create_crew(harness),
        "owner": job.owner,
        "crew": job.crew,
        "support": job.agent,
    }

    outcomes = {}
    for caller, user in callers.items():
        response = await user.send_request(method, path.format(**vars(job) | call.ids), call.json)
        outcomes[caller] = describe_outcome(caller, response.status_code)

    assert outcomes == {caller: get_expected_outcome(rule, path, caller) for caller in callers}
