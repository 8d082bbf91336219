"""Random sequences of every action on a job, through the API, keep its invariants."""

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from jacaranda.models.invoices import Invoice
from jacaranda.models.log_entries import LogEntry
from tests.support.jobs import QUOTE_INPUT, create_quoted_job

CLOSURE_INPUT = {"reason": "Done as quoted", "issueInvoice": True}
ACTIONS = {
    "send_quote": lambda job: job.agent.post(f"/requests/{job.request_id}/quotes", QUOTE_INPUT),
    "accept_quote": lambda job: job.owner.post(f"/quotes/{job.quote_id}/accept"),
    "decline_quote": lambda job: job.owner.post(f"/quotes/{job.quote_id}/decline"),
    "request_new_quote": lambda job: job.owner.post(f"/requests/{job.request_id}/requote"),
    "cancel": lambda job: job.owner.post(f"/requests/{job.request_id}/cancel"),
    "schedule_visit": lambda job: job.agent.post(
        f"/requests/{job.request_id}/visits", job.build_assignment()
    ),
    "close": lambda job: job.agent.post(f"/requests/{job.request_id}/close", CLOSURE_INPUT),
    "reassign": lambda job: job.agent.post(
        f"/visits/{job.visit_id}/reassign", job.build_assignment()
    ),
    "approve": lambda job: job.owner.post(f"/visits/{job.visit_id}/approve"),
    "request_revision": lambda job: job.post_revision(),
}
# The server publishes no `allowedActions` for these.
CREW_ACTIONS = {
    "check_in": lambda job: job.post_check_in(),
    "abandon": lambda job: job.post_abandonment(),
} | {
    event_type: lambda job, event_type=event_type: job.post_event(event_type)
    for event_type in ("start", "pause", "resume", "finish")
}
VISIT_STEPS = ["schedule_visit", "check_in", "start", "finish"]
MAIN_STEPS = ["accept_quote", *VISIT_STEPS, "request_revision", *VISIT_STEPS, "approve"]
# The statuses that the latest visit may have, for each status of its request.
EXPECTED_VISIT_STATUSES = {
    "submitted": {None},
    "quoted": {None},
    "declined": {None},
    "accepted": {None, "cancelled"},
    "scheduled": {"scheduled", "on_site", "revision_requested", "cancelled"},
    "in_progress": {"on_site", "paused"},
    "awaiting_approval": {"finished"},
    "completed": {"approved", "revision_requested", "cancelled"},
    "cancelled": {None, "cancelled"},
}


@st.composite
def draw_action_names(draw):
    """Follow the main path to a random depth, with random actions after and within it."""
    names = MAIN_STEPS[: draw(st.sampled_from(range(len(MAIN_STEPS) + 1)))]
    for name in draw(st.lists(st.sampled_from([*ACTIONS, *CREW_ACTIONS]), min_size=4, max_size=8)):
        names.insert(max(0, len(names) - draw(st.integers(0, 2))), name)
    return names


async def fetch_state(job):
    """Return the request and the actions that it offers to the owner and support."""
    views = [
        (await user.get(f"/requests/{job.request_id}")).json() for user in (job.owner, job.agent)
    ]
    records = [record for view in views for record in (view, *view["visits"][-1:])]
    job.quote_id = views[0]["quote"]["id"]
    job.visit_id = views[0]["visits"][-1]["id"] if views[0]["visits"] else job.request_id
    allowed_names = {name for record in records for name in record["allowedActions"]}
    return views[0], allowed_names


@settings(max_examples=12, suppress_health_check=list(HealthCheck))
@given(action_names=draw_action_names())
async def test_any_action_sequence_keeps_the_job_consistent(harness, action_names):
    job = await create_quoted_job(harness)
    request, allowed_names = await fetch_state(job)

    for name in action_names:
        response = await (ACTIONS | CREW_ACTIONS)[name](job)

        assert response.is_success or response.status_code in (404, 409)
        assert name in CREW_ACTIONS or response.is_success == (name in allowed_names)
        request, allowed_names = await fetch_state(job)
        visit_status = request["visits"][-1]["status"] if request["visits"] else None
        assert visit_status in EXPECTED_VISIT_STATUSES[request["status"]]

    invoices = await harness.list_rows(Invoice, request_id=job.request_id)
    log_entries = await harness.list_rows(LogEntry, property_id=job.property_id)
    assert len(invoices) == len(log_entries) == (request["status"] == "completed")
