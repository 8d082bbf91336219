from tests.support import bank_files, billing
from tests.support.access import OWNER, PUBLIC, SUPPORT, Call, Rule


def build_invoice_call(json=None):
    async def build_call(job):
        invoice = await billing.create_invoice(job.harness, job.owner)
        return Call({"invoice_id": invoice.id}, json)

    return build_call


async def build_method_call(job):
    return Call({"method_id": (await billing.create_mandate(job.owner))["id"]})


async def build_card_setup_call(job):
    return Call({"setup_id": await billing.complete_card_page(job.harness, job.owner)})


async def build_batch_call(job):
    _, batch = await billing.create_batched_invoice(job.harness)
    return Call({"batch_id": batch["id"]})


async def build_import_call(job):
    content = bank_files.build_statement(bank_files.build_entry())
    return Call({"import_id": (await bank_files.import_bank_file(job.agent, content))["id"]})


RULES = {
    "get_billing_overview": Rule(OWNER | SUPPORT),
    "list_transactions": Rule(OWNER | SUPPORT),
    "export_invoice_register": Rule(SUPPORT),
    "list_invoices": Rule(OWNER | SUPPORT),
    "get_invoice": Rule(OWNER | SUPPORT, build_invoice_call()),
    "download_invoice_pdf": Rule(OWNER | SUPPORT, build_invoice_call()),
    "retry_invoice_payment": Rule(OWNER, build_invoice_call()),
    "record_bank_transfer": Rule(SUPPORT, build_invoice_call({"bookedOn": "2027-01-11"})),
    "record_payment_return": Rule(SUPPORT, build_invoice_call({"reasonCode": "AM04"})),
    "issue_credit_note": Rule(SUPPORT, build_invoice_call({"amountCents": 1, "reason": "Late"})),
    "list_payment_methods": Rule(OWNER),
    "list_countries": Rule(OWNER),
    "sign_sepa_mandate": Rule(OWNER, json=billing.build_mandate_input()),
    "create_card_setup": Rule(OWNER),
    "complete_card_setup": Rule(OWNER, build_card_setup_call),
    "show_card_return_page": Rule(PUBLIC),
    "set_default_payment_method": Rule(OWNER, build_method_call),
    "remove_payment_method": Rule(OWNER, build_method_call),
    "list_due_debits": Rule(SUPPORT),
    "list_sepa_batches": Rule(SUPPORT),
    "create_sepa_batch": Rule(SUPPORT),
    "get_sepa_batch": Rule(SUPPORT, build_batch_call),
    "list_batch_debits": Rule(SUPPORT, build_batch_call),
    "download_sepa_batch": Rule(SUPPORT, build_batch_call),
    "mark_batch_collected": Rule(SUPPORT, build_batch_call),
    "list_bank_imports": Rule(SUPPORT),
    "import_bank_file": Rule(SUPPORT),
    "get_bank_import": Rule(SUPPORT, build_import_call),
}
