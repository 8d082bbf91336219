import pytest

from jacaranda.models.payments import BankImport
from tests.support.bank_files import (
    build_debit_status,
    build_document,
    build_element,
    build_entry,
    build_notification,
    build_statement,
    build_status_report,
    import_bank_file,
    post_bank_file,
)
from tests.support.billing import (
    create_batch,
    create_batched_invoice,
    create_debit_invoice,
    create_invoice,
    fetch_batch_document,
    list_methods,
)
from tests.support.harness import read_body, read_error


@pytest.fixture
async def debited(harness):
    """An invoice whose debit is at the bank."""
    invoice, _ = await create_batched_invoice(harness)
    return invoice


async def fetch_group_id(agent, batch):
    return (await fetch_batch_document(agent, batch)).findtext(".//{*}PmtInfId")


async def import_entries(invoice, *entries):
    return await import_bank_file(invoice.agent, build_statement(*entries))


def list_reasons(result):
    return [row["reason"] for row in result["unmatchedRows"]]


@pytest.mark.parametrize(
    ("status", "expected_state"),
    [("RJCT", "failed"), ("ACSC", "paid"), ("ACCP", "debit_scheduled")],
)
async def test_status_report_applies_the_debits_status(debited, status, expected_state):
    content = build_debit_status(await debited.fetch_end_to_end_id(), status)

    await import_bank_file(debited.agent, content)

    assert await debited.fetch_state() == expected_state


async def test_rejection_for_a_closed_account_disables_the_mandate(debited):
    content = build_debit_status(await debited.fetch_end_to_end_id(), "RJCT", "AC04")

    await import_bank_file(debited.agent, content)

    assert (await list_methods(debited.owner))[0]["isDisabled"]


async def test_rejected_file_fails_every_debit_of_the_batch(harness):
    await create_debit_invoice(harness)
    invoice, batch = await create_batched_invoice(harness)
    content = build_status_report(message_id=batch["messageId"], file_status="RJCT")

    assert (await import_bank_file(invoice.agent, content))["failedCount"] == 2


async def test_rejected_block_fails_its_debits_but_disables_no_mandate(harness):
    invoice, batch = await create_batched_invoice(harness)
    group = build_element("OrgnlPmtInfId", await fetch_group_id(invoice.agent, batch))
    group += build_element("PmtInfSts", "RJCT") + build_element("StsRsnInf/Rsn/Cd", "AC01")

    await import_bank_file(invoice.agent, build_status_report(group=group))

    [mandate] = await list_methods(invoice.owner)
    assert (await invoice.fetch_state(), mandate["isDisabled"]) == ("failed", False)


@pytest.mark.parametrize("build_file", [build_statement, build_notification])
async def test_booked_credit_pays_the_invoice(debited, build_file):
    entry = build_entry(end_to_end_id=(await debited.fetch_end_to_end_id()).upper())

    await import_bank_file(debited.agent, build_file(entry))

    assert await debited.fetch_state() == "paid"


async def test_pending_credit_changes_nothing(debited):
    entry = build_entry(status="PDNG", end_to_end_id=await debited.fetch_end_to_end_id())

    await import_entries(debited, entry)

    assert await debited.fetch_state() == "debit_scheduled"


@pytest.mark.parametrize("overrides", [{"amount": "114.99"}, {"currency": "CHF"}])
async def test_credit_of_another_amount_is_listed_as_unmatched(debited, overrides):
    entry = build_entry(end_to_end_id=await debited.fetch_end_to_end_id(), **overrides)

    assert list_reasons(await import_entries(debited, entry)) == ["amount_mismatch"]


async def test_one_credit_for_a_whole_block_pays_its_invoices(harness):
    await create_debit_invoice(harness)
    invoice, batch = await create_batched_invoice(harness)
    entry = build_entry(amount="230", group_id=await fetch_group_id(invoice.agent, batch))

    assert (await import_entries(invoice, entry))["settledCount"] == 2


async def test_return_with_a_fee_fails_a_paid_invoice(debited):
    debit_id = await debited.fetch_end_to_end_id()
    await import_entries(debited, build_entry(end_to_end_id=debit_id))

    await import_entries(debited, build_entry("DBIT", "118.50", end_to_end_id=debit_id))

    assert await debited.fetch_state() == "failed"


async def test_credit_uploaded_after_its_return_does_not_pay_the_invoice(debited):
    debit_id = await debited.fetch_end_to_end_id()
    await import_entries(debited, build_entry("DBIT", end_to_end_id=debit_id))

    await import_entries(debited, build_entry(end_to_end_id=debit_id))

    assert await debited.fetch_state() == "failed"


async def test_return_without_an_id_matches_by_mandate_and_amount(debited):
    reference = (await list_methods(debited.owner))[0]["mandateReference"]
    entry = build_entry("DBIT", end_to_end_id="NOTPROVIDED", mandate_reference=reference)

    assert (await import_entries(debited, entry))["failedCount"] == 1


async def test_return_that_fits_two_debits_is_listed_as_ambiguous(harness, debited):
    await create_invoice(harness, debited.owner)
    await create_batch(debited.agent)
    reference = (await list_methods(debited.owner))[0]["mandateReference"]

    result = await import_entries(debited, build_entry("DBIT", mandate_reference=reference))

    assert list_reasons(result) == ["ambiguous"]


async def test_second_upload_leaves_a_retried_payment_alone(debited):
    content = build_debit_status(await debited.fetch_end_to_end_id(), "RJCT", "AM04")
    await import_bank_file(debited.agent, content)
    read_body(await debited.post_retry())
    expected_detail = await debited.fetch_detail()

    result = await import_bank_file(debited.agent, content)

    assert (result["unchangedCount"], await debited.fetch_detail()) == (1, expected_detail)


@pytest.mark.parametrize("remittance", ["S2027-00001", "factura s2027 00001.", "Inv S202700001"])
async def test_transfer_that_cites_an_invoice_pays_it(harness, remittance):
    invoice = await create_invoice(harness)

    await import_entries(invoice, build_entry(remittance=remittance))

    assert await invoice.fetch_state() == "paid"


async def test_second_upload_of_a_transfer_changes_nothing(harness):
    invoice = await create_invoice(harness)
    await import_entries(invoice, build_entry(remittance=invoice.number))

    result = await import_entries(invoice, build_entry(remittance=invoice.number))

    assert (result["settledCount"], result["unchangedCount"]) == (0, 1)


async def test_second_transfer_for_one_invoice_is_listed_as_already_paid(harness):
    invoice = await create_invoice(harness)
    entries = [build_entry(remittance=invoice.number, reference=ref) for ref in ("B1", "B2")]

    assert list_reasons(await import_entries(invoice, *entries)) == ["already_paid"]


async def test_unknown_row_is_listed_with_its_details(debited):
    result = await import_entries(debited, build_entry("DBIT", "900.5", remittance="Alquiler"))

    [row] = result["unmatchedRows"]
    assert (row["reason"], row["remittance"], row["amountCents"]) == (
        "no_match",
        "Alquiler",
        -90050,
    )


@pytest.mark.parametrize(
    ("corrupt_file", "expected_error"),
    [
        (lambda text: text[:-12], (422, "bank_file_unreadable")),
        (lambda text: "", (422, "bank_file_unreadable")),
        (lambda text: "fecha;importe\n", (422, "bank_file_unreadable")),
        (lambda text: text.replace("UTF-8", "unknown"), (422, "bank_file_unreadable")),
        (lambda text: text.replace("?>", "?><!DOCTYPE d>"), (422, "bank_file_unreadable")),
        (lambda text: build_document("pain.008.001.08", ""), (422, "bank_file_unsupported")),
        (lambda text: text.replace("7.00", "7,00"), (422, "bank_file_invalid_value")),
        (lambda text: text + " " * 5 * 1024 * 1024, (413, "file_too_large")),
    ],
)
async def test_bad_file_is_refused_and_changes_nothing(harness, corrupt_file, expected_error):
    invoice = await create_invoice(harness)
    content = build_statement(build_entry(remittance=invoice.number), build_entry(amount="7.00"))

    response = await post_bank_file(invoice.agent, corrupt_file(content))

    assert read_error(response) == expected_error
    assert (await invoice.fetch_state(), await harness.list_rows(BankImport)) == ("due", [])


async def test_import_results_are_deleted_after_90_days(harness):
    await import_entries(await create_invoice(harness), build_entry())

    await harness.advance_time(days=91)

    assert await harness.list_rows(BankImport) == []
