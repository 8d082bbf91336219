from jacaranda.jobs.registry import Jobs
from jacaranda.services import (
    bank_imports,
    card_charges,
    final_notices,
    invoice_files,
    invoice_reminders,
    payment_methods,
    transactions,
)

JOBS = Jobs(
    outbox_handlers={
        card_charges.CHARGE_CARD: card_charges.process_card_transaction,
        final_notices.EMAIL_FINAL_NOTICE: final_notices.email_final_notice,
        invoice_files.STORE_INVOICE_PDF: invoice_files.store_invoice_pdf,
        transactions.RELEASE_PAYMENT_METHOD: payment_methods.release_payment_method,
    },
    due_jobs=[
        invoice_reminders.send_next_reminder,
        bank_imports.delete_expired_imports,
        final_notices.delete_expired_notices,
    ],
)
