import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import update

from jacaranda.core.localization import Locale
from jacaranda.models.price_items import PriceItem
from tests.support.builders import create_owner
from tests.support.harness import read_body, read_error
from tests.support.jobs import (
    QUOTE_INPUT,
    create_accepted_job,
    create_quoted_job,
    create_scheduled_job,
    create_started_job,
    create_submitted_job,
)


async def post_quote(job, *lines):
    return await job.agent.post(f"/requests/{job.request_id}/quotes", {"lines": list(lines)})


async def update_price_items(harness, condition, **values):
    async with harness.runtime.open_transaction() as context:
        await context.session.execute(update(PriceItem).where(condition).values(**values))


async def test_quote_total_includes_the_callout_fee_and_vat(harness):
    job = await create_quoted_job(harness)

    quote = (await job.fetch_request())["quote"]

    assert (quote["calloutCents"], quote["totalCents"], quote["vatCents"]) == (3500, 11500, 1996)


async def test_quote_is_pushed_to_the_owner(harness):
    job = await create_quoted_job(harness)

    assert harness.list_push_titles(job.owner) == ["Your quote is ready: €115.00"]


async def test_quote_lines_are_in_the_owners_language(harness):
    job = await create_quoted_job(harness, owner=await create_owner(harness, locale=Locale.SPANISH))

    [line] = (await job.fetch_request())["quote"]["lines"]

    assert line["label"] == "Reparación de bomba, por hora"


async def test_quote_ignores_a_price_sent_by_the_client(harness):
    job = await create_submitted_job(harness)

    response = await post_quote(job, {"code": "POOL-PUMP", "qty": 1, "unitCents": 1})

    assert response.json()["totalCents"] == 7500


async def test_quote_refuses_an_inactive_item(harness):
    job = await create_submitted_job(harness)
    await update_price_items(harness, PriceItem.code == "POOL-PUMP", active=False)

    response = await post_quote(job, *QUOTE_INPUT["lines"])

    assert read_error(response) == (422, "unknown_price_item")


async def test_quote_keeps_its_prices_when_the_price_list_changes(harness):
    job = await create_quoted_job(harness)

    await update_price_items(harness, PriceItem.code == "POOL-PUMP", unit_cents=9900)

    assert (await job.fetch_request())["quote"]["lines"][0]["unitCents"] == 4000


async def test_corrected_quote_expires_the_previous_one(harness):
    job = await create_quoted_job(harness)
    read_body(await post_quote(job, {"code": "POOL-SAND", "qty": 1}))

    response = await job.owner.post(f"/quotes/{job.quote_id}/accept")

    assert read_error(response) == (409, "quote_expired")


async def test_accepted_quote_cannot_be_corrected(harness):
    job = await create_accepted_job(harness)

    assert (await post_quote(job, *QUOTE_INPUT["lines"])).status_code == 409


async def test_quote_can_be_accepted_just_before_it_expires(harness):
    job = await create_quoted_job(harness)
    await harness.advance_time(days=13, hours=23)

    assert (await job.owner.post(f"/quotes/{job.quote_id}/accept")).json()["status"] == "accepted"


async def test_accept_returns_409_when_expired_even_before_the_scheduler_runs(harness):
    job = await create_quoted_job(harness)
    harness.fakes.clock.advance_time(timedelta(days=14))

    response = await job.owner.post(f"/quotes/{job.quote_id}/accept")

    assert read_error(response) == (409, "quote_expired")


@pytest.mark.parametrize("create_job", [create_scheduled_job, create_started_job])
async def test_accepting_again_does_not_move_the_request_back(harness, create_job):
    job = await create_job(harness)

    response = await job.owner.post(f"/quotes/{job.quote_id}/accept")

    assert read_error(response) == (409, "invalid_state")


async def test_only_one_of_a_concurrent_accept_and_decline_succeeds(harness):
    job = await create_quoted_job(harness)

    responses = await asyncio.gather(
        *(job.owner.post(f"/quotes/{job.quote_id}/{answer}") for answer in ("accept", "decline"))
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_decline_closes_the_request(harness):
    job = await create_quoted_job(harness)

    await job.owner.post(f"/quotes/{job.quote_id}/decline")

    request = await job.fetch_request()
    assert (request["status"], request["allowedActions"]) == ("declined", [])


async def test_expiry_is_announced_once_when_the_scheduler_runs_twice(harness):
    job = await create_quoted_job(harness)

    await harness.advance_time(days=14)
    await harness.advance_time(days=1)

    assert harness.list_push_titles(job.owner).count("Your quote has expired") == 1


@pytest.mark.parametrize(("days", "expected_status"), [(13, "quoted"), (14, "submitted")])
async def test_owner_can_ask_for_a_new_quote_only_after_expiry(harness, days, expected_status):
    job = await create_quoted_job(harness)
    await harness.advance_time(days=days)

    await job.owner.post(f"/requests/{job.request_id}/requote")

    assert (await job.fetch_request())["status"] == expected_status


async def test_accepting_over_3000_euros_needs_billing_details(harness):
    job = await create_submitted_job(harness)
    quote = read_body(await post_quote(job, {"code": "POOL-PUMP", "qty": 75}))

    response = await job.owner.post(f"/quotes/{quote['id']}/accept")

    assert read_error(response) == (409, "billing_details_required")
    assert (await job.fetch_request())["status"] == "quoted"


async def test_from_price_is_the_lowest_active_item_plus_the_callout_fee(harness):
    owner = await create_owner(harness)
    is_withdrawn = (PriceItem.code == "PLU-HOUR") | (PriceItem.category == "garden")
    await update_price_items(harness, is_withdrawn, active=False)

    items = read_body(await owner.get("/categories"))["items"]

    from_cents = {item["category"]: item["fromCents"] for item in items}
    assert (from_cents["plumbing"], from_cents["garden"]) == (8500 + 3500, None)
