"""Writes the pain.008.001.08 file that asks the operator's bank to collect debits."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from anyascii import anyascii
from defusedxml.ElementTree import fromstring
from sepaxml import SepaDD

from jacaranda.models.base import JsonObject
from jacaranda.models.operator_settings import OperatorSettings

PAIN_008_SCHEMA = "pain.008.001.08"
MAX_NAME_LENGTH = 70
_UNSUPPORTED_CHARACTERS = re.compile(r"[^a-zA-Z0-9/\-?:().,'+]+")


@dataclass(frozen=True)
class DebitInstruction:
    transaction_id: UUID
    invoice_number: str
    amount_cents: int
    debit_date: date
    mandate_reference: str
    mandate_date: date
    holder_name: str
    address: JsonObject
    iban: str
    bic: str | None


@dataclass(frozen=True)
class DebitFile:
    message_id: str
    content: str
    # The PmtInfId of the block that holds each transaction.
    payment_group_ids: dict[UUID, str]


def convert_to_sepa_text(text: str, max_length: int = MAX_NAME_LENGTH) -> str:
    """Transliterate `text` to the SEPA character set."""
    ascii_text = anyascii(text).replace("&", "+")
    return _UNSUPPORTED_CHARACTERS.sub(" ", ascii_text).strip()[:max_length].rstrip()


def _build_payment(debit: DebitInstruction) -> dict[str, Any]:
    return {
        "endtoend_id": debit.transaction_id.hex,
        "description": f"Jacaranda {debit.invoice_number}",
        "amount": debit.amount_cents,
        # The Core scheme accepts RCUR for a mandate's first debit too.
        "type": "RCUR",
        "collection_date": debit.debit_date,
        "mandate_id": debit.mandate_reference,
        "mandate_date": debit.mandate_date,
        "name": convert_to_sepa_text(debit.holder_name),
        "address": {
            "street_name": convert_to_sepa_text(debit.address["street"]),
            "postcode": convert_to_sepa_text(debit.address["postal_code"], 16),
            "town": convert_to_sepa_text(debit.address["town"], 35),
            "country": debit.address["country"],
        },
        "IBAN": debit.iban,
    } | ({"BIC": debit.bic} if debit.bic else {})


def render_debit_file(creditor: OperatorSettings, debits: Sequence[DebitInstruction]) -> DebitFile:
    """Return a file with one block per debit date. sepaxml validates it against the XSD."""
    config = {
        "name": convert_to_sepa_text(creditor.company_name or ""),
        "IBAN": creditor.iban,
        "creditor_id": creditor.creditor_id,
        "currency": "EUR",
        "batch": True,
    } | ({"BIC": creditor.bic} if creditor.bic else {})
    document = SepaDD(config, schema=PAIN_008_SCHEMA, clean=False)
    for debit in debits:
        document.add_payment(_build_payment(debit))
    content: bytes = document.export(validate=True)
    payment_group_ids = {
        UUID(element.text): group.findtext("{*}PmtInfId", "")
        for group in fromstring(content).iterfind(".//{*}PmtInf")
        for element in group.iterfind(".//{*}EndToEndId")
    }
    return DebitFile(document.msg_id, content.decode(), payment_group_ids)
