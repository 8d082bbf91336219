import csv
from datetime import UTC, datetime

from jacaranda.services.pricing import PricedLine
from tests.support.billing import (
    create_card_invoice,
    create_debit_invoice,
    create_invoice,
    list_methods,
)
from tests.support.builders import create_owner
from tests.support.harness import read_body, read_error
from tests.support.pdf import extract_pdf_text

BILLING_DETAILS = {"tax_id": "X1234567L", "billing_address": "Storgatan 1, Malmö"}
MIXED_RATE_LINES = [PricedLine("A", "A", {}, 1, 12100, 21), PricedLine("B", "B", {}, 1, 1100, 10)]
REMINDER_TITLE = "Reminder: €115.00 is unpaid"


async def fetch_pdf_text(invoice):
    return extract_pdf_text((await invoice.owner.get(f"/invoices/{invoice.id}/pdf")).content)


async def fetch_register_rows(agent, start_date="2027-01-01", end_date="2027-01-31"):
    period = {"startDate": start_date, "endDate": end_date}
    response = await agent.get("/invoice-register", params=period)
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines(), delimiter=";"))


async def test_full_and_simplified_invoices_are_numbered_in_their_own_series(harness):
    owners = [await create_owner(harness, **details) for details in ({}, BILLING_DETAILS, {})]

    numbers = [(await create_invoice(harness, owner)).number for owner in owners]

    assert numbers == ["S2027-00001", "F2027-00001", "S2027-00002"]


async def test_numbering_restarts_at_new_year_in_spain(harness):
    await create_invoice(harness)
    harness.fakes.clock.set_time(datetime(2027, 12, 31, 23, 30, tzinfo=UTC))

    assert (await create_invoice(harness)).number == "S2028-00001"


async def test_invoice_above_3000_euros_is_never_simplified(harness):
    invoice = await create_invoice(harness, lines=[PricedLine("A", "A", {}, 1, 300_001, 21)])

    assert invoice.number == "F2027-00001"


async def test_invoice_states_vat_per_rate(harness):
    invoice = await create_invoice(harness, lines=MIXED_RATE_LINES)

    assert (await invoice.fetch_detail())["vatSubtotals"] == [
        {"vatRate": 10, "netCents": 1000, "vatCents": 100},
        {"vatRate": 21, "netCents": 10000, "vatCents": 2100},
    ]


async def test_invoice_without_a_payment_method_stays_open_with_transfer_details(harness):
    detail = await (await create_invoice(harness)).fetch_detail()

    assert (detail["status"], detail["transferDetails"]["reference"]) == ("open", "S2027-00001")


async def test_invoice_of_zero_is_paid_at_once(harness):
    invoice = await create_invoice(harness, lines=[PricedLine("A", "A", {}, 1, 0, 21)])

    assert await invoice.fetch_state() == "paid"


async def test_owner_lists_only_their_own_invoices_and_transactions(harness):
    invoice, _ = await create_card_invoice(harness), await create_card_invoice(harness)

    invoices = read_body(await invoice.owner.get("/invoices"))["items"]
    transactions = read_body(await invoice.owner.get("/transactions"))["items"]

    assert (
        [item["id"] for item in invoices] == [t["invoiceId"] for t in transactions] == [invoice.id]
    )


async def test_invoice_search_ignores_case_and_accents(harness):
    await create_invoice(harness)
    invoice = await create_invoice(harness, await create_owner(harness, "José Müller"))

    page = read_body(await invoice.agent.get("/invoices", params={"search": "jose MULLER"}))

    assert [item["id"] for item in page["items"]] == [invoice.id]


async def test_overview_sums_only_invoices_without_a_payment_in_progress(harness):
    await create_debit_invoice(harness)
    await create_card_invoice(harness)
    invoice = await create_invoice(harness)

    overview = read_body(await invoice.agent.get("/billing-overview"))

    assert (overview["dueCount"], overview["dueCents"]) == (1, 11500)


async def test_pdf_is_in_spanish_and_the_owners_language(harness):
    owner = await create_owner(harness, **BILLING_DETAILS)

    text = await fetch_pdf_text(await create_invoice(harness, owner))

    expected_parts = ["Factura Invoice", "X1234567L", "B12345674", "95,04", "19,96", "115,00"]
    assert [part for part in expected_parts if part not in text] == []


async def test_pdf_shows_accents_and_markup_literally(harness):
    property_name = "Casa Ñandú Åäö Łódź <b>&"

    text = await fetch_pdf_text(await create_invoice(harness, property_name=property_name))

    assert property_name in text


async def test_pdf_of_a_long_invoice_holds_every_line(harness):
    lines = [PricedLine("A", f"Item {index}.", {}, 1, 100, 21) for index in range(60)]

    text = await fetch_pdf_text(await create_invoice(harness, lines=lines))

    assert [line.label for line in lines if line.label not in text] == []


async def test_pdf_announces_the_debit_date_and_mandate(harness):
    invoice = await create_debit_invoice(harness)
    [method] = await list_methods(invoice.owner)

    text = await fetch_pdf_text(invoice)

    assert f"18 January 2027. Mandate {method['mandateReference']}" in text


async def test_pdf_keeps_the_name_that_the_owner_had_on_issue(harness):
    invoice = await create_invoice(harness)
    read_body(await invoice.owner.patch("/me", {"name": "Karin Berg"}))

    assert "Karin Lindqvist" in await fetch_pdf_text(invoice)


async def test_unpaid_invoice_brings_three_reminders(harness):
    invoice = await create_invoice(harness)

    for _ in range(6):
        await harness.advance_time(days=7)

    assert harness.list_push_titles(invoice.owner).count(REMINDER_TITLE) == 3


async def test_reminders_missed_during_downtime_are_sent_as_one(harness):
    invoice = await create_invoice(harness)

    await harness.advance_time(days=29)

    assert harness.list_push_titles(invoice.owner).count(REMINDER_TITLE) == 1


async def test_paid_invoice_and_pending_debit_bring_no_reminder(harness):
    invoices = [await create_card_invoice(harness), await create_debit_invoice(harness)]

    await harness.advance_time(days=8)

    assert not any(REMINDER_TITLE in harness.list_push_titles(item.owner) for item in invoices)


async def test_register_has_a_row_per_vat_rate_and_negative_credit_notes(harness):
    invoice = await create_invoice(harness, lines=MIXED_RATE_LINES)
    read_body(await invoice.post_credit_note(13200))

    rows = await fetch_register_rows(invoice.agent)

    assert [(row["number"], row["corrects"], row["net"], row["vat"]) for row in rows] == [
        ("R2027-00001", "S2027-00001", "-10,00", "-1,00"),
        ("R2027-00001", "S2027-00001", "-100,00", "-21,00"),
        ("S2027-00001", "", "10,00", "1,00"),
        ("S2027-00001", "", "100,00", "21,00"),
    ]


async def test_register_period_ends_at_midnight_in_spain(harness):
    harness.fakes.clock.set_time(datetime(2027, 1, 31, 22, 30, tzinfo=UTC))
    january_invoice = await create_invoice(harness)
    await harness.advance_time(hours=1)
    await create_invoice(harness)

    rows = await fetch_register_rows(january_invoice.agent)

    assert [row["number"] for row in rows] == [january_invoice.number]


async def test_register_keeps_a_formula_in_a_name_as_text(harness):
    invoice = await create_invoice(harness, await create_owner(harness, "=1+1"))

    assert (await fetch_register_rows(invoice.agent))[0]["customer"] == "'=1+1"


async def test_register_returns_422_when_the_period_is_reversed(harness):
    invoice = await create_invoice(harness)

    response = await invoice.agent.get("/invoice-register?startDate=2027-02-01&endDate=2027-01-01")

    assert read_error(response) == (422, "invalid_register_period")
