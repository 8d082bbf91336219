"""Mandates, a declined charge, a refund, a batch at the bank and a debit that is due."""

from sqlalchemy import select

from dev.logins import ANNEKE, INES, KARIN, STEFAN, Login
from dev.seed import Seeder
from jacaranda.core.clock import get_business_date
from jacaranda.gateways.payment import ChargeOutcome
from jacaranda.models.invoices import Invoice
from jacaranda.models.price_items import PriceItem
from jacaranda.models.users import User
from jacaranda.schemas.invoices import CreditNoteInput
from jacaranda.schemas.payments import MandateInput, PostalAddressInput
from jacaranda.services.catalogue import get_callout_line
from jacaranda.services.credit_notes import issue_credit_note
from jacaranda.services.invoices import issue_invoice
from jacaranda.services.payment_methods import set_default_method
from jacaranda.services.pricing import create_item_line
from jacaranda.services.sepa_batches import create_sepa_batch
from jacaranda.services.sepa_mandates import sign_mandate

# The example IBAN of each country, street, postal code and town.
ACCOUNTS = {
    KARIN: ("SE4550000000058398257466", "Storgatan 14", "211 42", "Malmö"),
    ANNEKE: ("NL91ABNA0417164300", "Oudegracht 88", "3511 AV", "Utrecht"),
    STEFAN: ("DE89370400440532013000", "Königstraße 5", "50676", "Köln"),
}


async def insert_mandates(seeder: Seeder) -> None:
    async with seeder.open_transaction(days_ago=3) as context:
        for login, (iban, street, postal_code, town) in ACCOUNTS.items():
            address = PostalAddressInput(
                street=street, postal_code=postal_code, town=town, country=iban[:2]
            )
            form = MandateInput(iban=iban, holder_name=login.name, address=address)
            method_id = await sign_mandate(context, seeder.actors[login], form)
            if login is not KARIN:
                await set_default_method(context, seeder.actors[login], method_id)


async def insert_invoice(seeder: Seeder, login: Login, code: str, *, hours_ago: int) -> None:
    owner = seeder.actors[login]
    property_name = next(name for name, actor in seeder.property_owners.items() if actor == owner)
    async with seeder.open_transaction(days_ago=hours_ago / 24) as context:
        item = (await context.session.scalars(select(PriceItem).filter_by(code=code))).one()
        await issue_invoice(
            context,
            await context.session.get_one(User, owner.id),
            [create_item_line(item), await get_callout_line(context)],
            property_name=property_name,
            service_date=get_business_date(context.now),
        )


async def insert_records(seeder: Seeder) -> None:
    await insert_mandates(seeder)
    await insert_invoice(seeder, ANNEKE, "ELE-AC", hours_ago=9)
    await insert_invoice(seeder, STEFAN, "HAN-LOCK", hours_ago=8)
    async with seeder.open_transaction(days_ago=7 / 24) as context:
        await create_sepa_batch(context, seeder.actors[INES])
        statement = select(Invoice.id).filter_by(owner_id=seeder.actors[KARIN].id)
        first_invoice_id = (await context.session.scalars(statement.order_by(Invoice.id))).all()[0]
        form = CreditNoteInput(amount_cents=3500, reason="Call-out fee waived: we arrived late.")
        await issue_credit_note(context, seeder.actors[INES], first_invoice_id, form)
    await insert_invoice(seeder, ANNEKE, "GAR-PALM", hours_ago=4)

    seeder.fakes.payment.outcome = ChargeOutcome.DECLINED
    await insert_invoice(seeder, KARIN, "ELE-AC", hours_ago=3)
    seeder.fakes.payment.outcome = ChargeOutcome.APPROVED
