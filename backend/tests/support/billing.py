"""Builders for invoices, payment methods and SEPA batches."""

from dataclasses import dataclass
from uuid import UUID

from defusedxml.ElementTree import fromstring
from hypothesis import strategies as st

from jacaranda.core.clock import get_business_date
from jacaranda.jobs.outbox import dispatch_outbox
from jacaranda.models.users import User
from jacaranda.services.invoices import issue_invoice
from jacaranda.services.pricing import PricedLine, create_callout_line
from tests.support.builders import create_owner, create_support_agent
from tests.support.harness import ApiUser, Harness, read_body

IBAN = "DE89370400440532013000"
# 11500 in all.
INVOICE_LINES = [
    PricedLine("POOL-PUMP", "Pump repair", {"es": "Reparación de bomba"}, 2, 4000, 21),
    create_callout_line(3500, 21),
]
LINE_LISTS = st.lists(
    st.builds(
        PricedLine,
        code=st.just("A"),
        label=st.just("A"),
        labels=st.just({}),
        qty=st.integers(1, 99),
        unit_cents=st.integers(1, 1_000_000),
        vat_rate=st.sampled_from([0, 4, 10, 21]),
    ),
    min_size=1,
    max_size=8,
)


def build_mandate_input(**overrides):
    address = {"street": "Königstraße 5", "postalCode": "50667", "town": "Köln", "country": "DE"}
    return {"iban": IBAN, "holderName": "Karin Lindqvist", "address": address} | overrides


async def create_mandate(owner, **overrides):
    return read_body(await owner.post("/payment-methods/sepa", build_mandate_input(**overrides)))


async def complete_card_page(harness, owner, label="Visa 4242", **options):
    """Start a card setup, save a card on the gateway's page and return the setup's id."""
    setup = read_body(await owner.post("/payment-methods/card-setups"))
    harness.fakes.payment.save_card(setup["url"].rpartition("/")[2], label, **options)
    return setup["id"]


async def create_card(harness, owner, label="Visa 4242", **options):
    setup_id = await complete_card_page(harness, owner, label, **options)
    return read_body(await owner.post(f"/payment-methods/card-setups/{setup_id}/complete"))


async def list_methods(owner):
    return read_body(await owner.get("/payment-methods"))["items"]


@dataclass
class IssuedInvoice:
    harness: Harness
    owner: ApiUser
    agent: ApiUser
    id: str
    number: str

    async def fetch_detail(self):
        return read_body(await self.agent.get(f"/invoices/{self.id}"))

    async def fetch_state(self):
        return (await self.fetch_detail())["paymentState"]

    async def fetch_end_to_end_id(self):
        return UUID((await self.fetch_detail())["transactions"][0]["id"]).hex

    async def post_retry(self, **body):
        return await self.owner.post(f"/invoices/{self.id}/retry", body or None)

    async def post_transfer(self, booked_on="2027-01-11"):
        return await self.agent.post(f"/invoices/{self.id}/bank-transfer", {"bookedOn": booked_on})

    async def post_return(self, reason_code):
        return await self.agent.post(f"/invoices/{self.id}/return", {"reasonCode": reason_code})

    async def post_credit_note(self, amount_cents=11500, reason="The pump failed again"):
        body = {"amountCents": amount_cents, "reason": reason}
        return await self.agent.post(f"/invoices/{self.id}/credit-notes", body)


async def create_invoice(harness, owner=None, lines=INVOICE_LINES, property_name="Villa Azahar"):
    """Issue an invoice, which is charged to the default method of `owner` if there is one."""
    owner = owner or await create_owner(harness)
    async with harness.runtime.open_transaction() as context:
        invoice = await issue_invoice(
            context,
            await context.session.get_one(User, UUID(owner.id)),
            lines,
            property_name=property_name,
            service_date=get_business_date(context.now),
        )
    await dispatch_outbox(harness.runtime, context.outbox_message_ids)
    agent = await create_support_agent(harness)
    return IssuedInvoice(harness, owner, agent, str(invoice.id), invoice.number)


async def create_card_invoice(harness, **card_options):
    owner = await create_owner(harness)
    await create_card(harness, owner, **card_options)
    return await create_invoice(harness, owner)


async def create_debit_invoice(harness, **mandate_overrides):
    owner = await create_owner(harness)
    await create_mandate(owner, **mandate_overrides)
    return await create_invoice(harness, owner)


async def create_batch(agent):
    return read_body(await agent.post("/sepa-batches"))


async def create_batched_invoice(harness):
    """Return an invoice whose debit is in a batch, and that batch."""
    invoice = await create_debit_invoice(harness)
    return invoice, await create_batch(invoice.agent)


async def fetch_batch_document(agent, batch):
    return fromstring((await agent.get(f"/sepa-batches/{batch['id']}/file")).content)
