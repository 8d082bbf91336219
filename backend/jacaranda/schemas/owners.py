from jacaranda.core.localization import Locale
from jacaranda.schemas.properties import PropertySummary
from jacaranda.schemas.search import InvoiceMatch, OwnerMatch


class OwnerOverview(OwnerMatch):
    locale: Locale
    properties: list[PropertySummary]
    # The unpaid ones first, then the newest.
    invoices: list[InvoiceMatch]
    unpaid_cents: int
