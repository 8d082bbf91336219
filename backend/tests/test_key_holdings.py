import re
from datetime import UTC, datetime

import pytest

from jacaranda.models.invoices import Invoice
from tests.support.builders import create_owner, create_property
from tests.support.harness import read_body, read_error
from tests.support.plans import create_active_key_holding, create_key_holding
from tests.support.privacy import delete_account


async def list_invoiced_years(harness):
    invoices = await harness.list_rows(Invoice)
    return sorted((str(invoice.service_date), invoice.total_cents) for invoice in invoices)


async def test_offer_states_the_yearly_fee(harness):
    owner = await create_owner(harness)

    assert read_body(await owner.get("/key-holdings/offer")) == {"feeCents": 12000}


async def test_sign_up_is_pending_and_costs_nothing_yet(harness):
    holding = await create_key_holding(harness)

    assert (holding.record["status"], holding.record["tag"]) == ("pending", None)
    assert await list_invoiced_years(harness) == []


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [({"keys": 0}, 422), ({"keys": 11}, 422), ({"keys": 2, "expectedFeeCents": 9000}, 409)],
)
async def test_sign_up_refuses_a_wrong_key_count_or_fee(harness, fields, expected_status):
    owner = await create_owner(harness)
    body = {"propertyId": (await create_property(owner))["id"]} | fields

    assert (await owner.post("/key-holdings", body)).status_code == expected_status


async def test_property_cannot_have_two_open_key_holdings(harness):
    holding = await create_key_holding(harness)

    body = {"propertyId": holding.record["propertyId"], "keys": 1}

    assert read_error(await holding.owner.post("/key-holdings", body)) == (
        409,
        "key_holding_exists",
    )


async def test_receipt_activates_tags_and_invoices_the_first_year(harness):
    holding = await create_key_holding(harness)

    read_body(await holding.agent.post(f"{holding.path}/confirm-receipt", {"keys": 2}))

    record = await holding.fetch_record()
    assert (record["status"], record["keys"]) == ("active", 2)
    assert re.fullmatch(r"K-\d{5}", record["tag"])
    assert await list_invoiced_years(harness) == [("2027-01-11", 12000)]
    assert "We have your keys" in harness.list_push_titles(holding.owner)


async def test_second_receipt_is_refused(harness):
    holding = await create_active_key_holding(harness)

    response = await holding.agent.post(f"{holding.path}/confirm-receipt")

    assert read_error(response) == (409, "invalid_state")


async def test_each_anniversary_of_a_leap_day_is_invoiced_once(harness):
    harness.fakes.clock.set_time(datetime(2028, 2, 29, 9, tzinfo=UTC))
    await create_active_key_holding(harness)

    await harness.advance_time(days=4 * 365 + 1)
    await harness.advance_time(hours=1)

    assert [day for day, _ in await list_invoiced_years(harness)] == [
        "2028-02-29",
        "2029-02-28",
        "2030-02-28",
        "2031-02-28",
        "2032-02-29",
    ]


async def test_ending_stops_the_fee_and_leaves_the_keys_to_return(harness):
    holding = await create_active_key_holding(harness)

    read_body(await holding.owner.post(f"{holding.path}/end"))
    record = read_body(await holding.agent.get(holding.path))
    await harness.advance_time(days=400)

    assert (record["status"], record["allowedActions"]) == ("ended", ["confirm_return"])
    assert len(await list_invoiced_years(harness)) == 1


async def test_property_can_be_deleted_only_after_its_keys_are_returned(harness):
    holding = await create_active_key_holding(harness)
    property_path = f"/properties/{holding.record['propertyId']}"
    assert read_error(await holding.owner.delete(property_path)) == (409, "property_keys_held")

    read_body(await holding.agent.post(f"{holding.path}/confirm-return"))

    assert (await holding.owner.delete(property_path)).status_code == 204


async def test_support_finds_held_keys_by_their_tag(harness):
    holding = await create_active_key_holding(harness)
    await create_active_key_holding(harness)

    params = {"tag": holding.record["tag"].lower()}
    page = read_body(await holding.agent.get("/key-holdings", params=params))

    assert [item["id"] for item in page["items"]] == [holding.record["id"]]


async def test_deleted_owner_leaves_a_return_task_whose_contact_is_then_erased(harness):
    holding = await create_active_key_holding(harness)
    await create_key_holding(harness, holding.owner)

    read_body(await delete_account(holding.owner))

    [task] = read_body(await holding.agent.get("/key-holdings"))["items"]
    assert task["owner"]["email"] == holding.owner.email
    assert (task["propertyName"], task["allowedActions"]) == (None, ["confirm_return"])
    assert read_body(await holding.agent.post(f"{holding.path}/confirm-return"))["owner"] is None
