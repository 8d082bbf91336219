import asyncio

from sepaxml.validation import try_valid_xml

from tests.support.billing import (
    create_batch,
    create_batched_invoice,
    create_debit_invoice,
    fetch_batch_document,
)
from tests.support.harness import read_body, read_error


async def test_batch_is_valid_pain_008_001_08_with_the_control_sum(harness):
    await create_debit_invoice(harness, iban="GB82WEST12345698765432", bic="westgb2l")
    await harness.advance_time(days=3)
    invoice, batch = await create_batched_invoice(harness)

    content = (await invoice.agent.get(f"/sepa-batches/{batch['id']}/file")).content

    try_valid_xml(content, "pain.008.001.08")
    assert b"<NbOfTxs>2</NbOfTxs><CtrlSum>230.00</CtrlSum>" in content


async def test_batch_gives_the_bic_and_address_of_a_debtor_outside_the_eea(harness):
    address = {"street": "1 Rose & Crown_Yard", "postalCode": "N1", "town": "Bath", "country": "gb"}
    invoice = await create_debit_invoice(
        harness, iban="GB82WEST12345698765432", bic="WESTGB2L", address=address
    )

    document = await fetch_batch_document(invoice.agent, await create_batch(invoice.agent))

    assert document.findtext(".//{*}DbtrAgt//{*}BICFI") == "WESTGB2L"
    address_texts = [element.text for element in document.find(".//{*}Dbtr/{*}PstlAdr")]
    assert address_texts == ["1 Rose + Crown Yard", "N1", "Bath", "GB"]


async def test_batch_transliterates_the_account_holder(harness):
    invoice = await create_debit_invoice(harness, holderName="José Müller-O’Neill")

    document = await fetch_batch_document(invoice.agent, await create_batch(invoice.agent))

    assert document.findtext(".//{*}Dbtr/{*}Nm") == "Jose Muller-O'Neill"


async def test_batch_downloads_as_the_same_file_each_time(harness):
    invoice, batch = await create_batched_invoice(harness)
    path = f"/sepa-batches/{batch['id']}/file"

    assert (await invoice.agent.get(path)).content == (await invoice.agent.get(path)).content


async def test_batch_keeps_the_announced_debit_date(harness):
    _, batch = await create_batched_invoice(harness)

    assert batch["lastDebitDate"] == "2027-01-18"


async def test_late_batch_moves_the_debit_to_the_next_settlement_day(harness):
    invoice = await create_debit_invoice(harness)
    await harness.advance_time(days=11)

    assert (await create_batch(invoice.agent))["lastDebitDate"] == "2027-01-25"


async def test_concurrent_batches_hold_a_debit_once(harness):
    invoice = await create_debit_invoice(harness)

    responses = await asyncio.gather(*(invoice.agent.post("/sepa-batches") for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_create_batch_returns_409_without_due_debits(harness):
    invoice, _ = await create_batched_invoice(harness)

    assert read_error(await invoice.agent.post("/sepa-batches")) == (409, "no_debits_due")


async def test_collecting_a_batch_pays_all_but_its_rejected_debits(harness):
    rejected_invoice = await create_debit_invoice(harness)
    invoice, batch = await create_batched_invoice(harness)
    read_body(await rejected_invoice.post_return("AM04"))

    read_body(await invoice.agent.post(f"/sepa-batches/{batch['id']}/collect"))

    assert [await invoice.fetch_state(), await rejected_invoice.fetch_state()] == ["paid", "failed"]
