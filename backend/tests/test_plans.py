import pytest
from sqlalchemy import update

from jacaranda.models.invoices import Invoice, InvoiceStatus
from jacaranda.models.plans import Plan
from jacaranda.models.price_items import PriceItem
from tests.support.billing import create_invoice
from tests.support.builders import create_owner, create_property
from tests.support.harness import read_body, read_error
from tests.support.plans import build_plan_input, create_plan, finish_first_visit

PREVIEW_QUERY = {"frequency": "monthly", "startDate": "2027-01-31"}


async def create_suspended_plan(harness):
    plan = await create_plan(harness)
    job = await finish_first_visit(harness, plan)
    read_body(await job.owner.post(f"/visits/{job.visit_id}/approve"))
    read_body(await plan.agent.post(f"/owners/{plan.owner.id}/pause-plans"))
    return plan


async def test_preview_shows_prices_with_the_callout_fee_and_the_next_dates(harness):
    owner = await create_owner(harness)

    preview = read_body(await owner.get("/plans/preview", params=PREVIEW_QUERY))

    prices = {offer["type"]: offer["priceCents"] for offer in preview["offers"]}
    assert prices == {"pool": 6500, "garden": 8500, "inspection": 6500}
    assert [at[5:10] for at in preview["visitTimes"]] == ["01-31", "02-28", "03-31", "04-30"]


async def test_preview_omits_a_type_without_an_active_price(harness):
    owner = await create_owner(harness)
    async with harness.runtime.open_transaction() as context:
        await context.session.execute(
            update(PriceItem).filter_by(code="POOL-CARE").values(active=False)
        )

    preview = read_body(await owner.get("/plans/preview", params=PREVIEW_QUERY))

    assert [offer["type"] for offer in preview["offers"]] == ["garden", "inspection"]


async def test_plan_lists_its_booked_visit_before_the_later_dates(harness):
    visits = (await create_plan(harness)).record["upcomingVisits"]

    assert [(visit["scheduledAt"][5:10], bool(visit["visitId"])) for visit in visits] == [
        ("01-13", True),
        ("01-20", False),
        ("01-27", False),
        ("02-03", False),
    ]


async def test_missed_visit_is_listed_as_overdue_and_is_not_the_next_one(harness):
    plan = await create_plan(harness)

    await harness.advance_time(days=3)

    record = await plan.fetch_record()
    assert record["upcomingVisits"][0]["isOverdue"]
    assert record["nextVisitAt"] == "2027-01-20T08:00:00Z"


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"startDate": "2027-01-10"}, (422, "date_in_past")),
        ({"type": "garden", "expectedPriceCents": 8000}, (409, "price_changed")),
        ({}, (409, "plan_exists")),
    ],
)
async def test_sign_up_is_refused_with_its_cause(harness, overrides, expected_error):
    plan = await create_plan(harness)

    body = build_plan_input(plan.record["propertyId"], **overrides)

    assert read_error(await plan.owner.post("/plans", body)) == expected_error


async def test_sign_up_for_the_property_of_another_owner_returns_404(harness):
    home, owner = await create_property(await create_owner(harness)), await create_owner(harness)

    response = await owner.post("/plans", build_plan_input(home["id"]))

    assert read_error(response) == (404, "not_found")


async def test_repeated_sign_up_creates_one_plan(harness):
    owner = await create_owner(harness)
    body = build_plan_input((await create_property(owner))["id"])

    for _ in range(2):
        read_body(await owner.post("/plans", body, key="sign-up"))

    assert len(await harness.list_rows(Plan)) == 1


async def test_list_hides_the_plans_of_another_owner(harness):
    plan, owner = await create_plan(harness), await create_owner(harness)

    page = read_body(await owner.get("/plans", params={"ownerId": plan.owner.id}))

    assert page["items"] == []


async def test_cancelled_plan_cannot_be_resumed(harness):
    plan = await create_plan(harness)
    read_body(await plan.owner.post(f"{plan.path}/cancel"))

    assert read_error(await plan.owner.post(f"{plan.path}/resume")) == (409, "invalid_state")


async def test_support_pauses_the_plans_of_an_owner_who_is_told(harness):
    plan = await create_suspended_plan(harness)

    record = await plan.fetch_record()

    assert (record["status"], record["allowedActions"]) == ("paused", ["cancel"])
    assert harness.list_push_titles(plan.owner)[-1] == "Your plan is paused"


async def test_owner_can_neither_resume_nor_sign_up_while_the_invoice_is_unpaid(harness):
    plan = await create_suspended_plan(harness)
    body = build_plan_input(plan.record["propertyId"], type="garden")

    responses = [
        await plan.owner.post(f"{plan.path}/resume"),
        await plan.owner.post("/plans", body),
    ]

    assert {read_error(response) for response in responses} == {(409, "plans_suspended")}


async def test_owner_can_resume_once_the_invoice_is_paid(harness):
    plan = await create_suspended_plan(harness)
    async with harness.runtime.open_transaction() as context:
        await context.session.execute(update(Invoice).values(status=InvoiceStatus.PAID))

    assert read_body(await plan.owner.post(f"{plan.path}/resume"))["status"] == "active"


async def test_refund_that_is_due_to_the_owner_does_not_block_resuming(harness):
    plan = await create_plan(harness)
    invoice = await create_invoice(harness, plan.owner)
    read_body(await invoice.post_transfer())
    read_body(await invoice.post_credit_note())
    read_body(await plan.agent.post(f"/owners/{plan.owner.id}/pause-plans"))

    assert read_body(await plan.owner.post(f"{plan.path}/resume"))["status"] == "active"


async def test_support_can_resume_a_plan_that_it_paused(harness):
    plan = await create_suspended_plan(harness)

    record = read_body(await plan.agent.post(f"{plan.path}/resume"))

    assert (record["status"], record["isSuspended"]) == ("active", False)
