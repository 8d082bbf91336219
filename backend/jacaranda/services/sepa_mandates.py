"""Signing a SEPA Core mandate, and disabling it after a return."""

import re
import secrets
from uuid import UUID

import babel
from anyascii import anyascii
from schwifty import BIC, IBAN
from schwifty.exceptions import SchwiftyException

from jacaranda.core.encryption import encrypt_text
from jacaranda.core.errors import ConflictError, InvalidInputError
from jacaranda.core.localization import Locale
from jacaranda.models.operator_settings import OperatorSettings
from jacaranda.models.payments import (
    PaymentMethod,
    PaymentMethodKind,
    SepaMandate,
    TransactionStatus,
)
from jacaranda.schemas.payments import CountryResponse, MandateInput, MandateTerms
from jacaranda.services.billing_notifications import MANDATE_DISABLED, notify_invoice_owner
from jacaranda.services.context import Actor, Context
from jacaranda.services.operator_settings import get_operator_settings
from jacaranda.services.payment_methods import (
    insert_payment_method,
    lock_owner_methods,
    withdraw_method,
)
from jacaranda.services.sepa_files import convert_to_sepa_text
from jacaranda.services.transactions import Payment, deduct_due_refunds, fail_payment

NOTICE_DAYS = 5
MANDATE_DISABLING_CODES = {"AC01", "AC04", "AC06", "AG01", "MD01", "MD07"}
COUNTRY_CODES = frozenset(babel.core.get_global("territory_zones")) - {"001", "ZZ"}
EEA_COUNTRY_CODES = {
    *("AT", "BE", "BG", "CY", "CZ", "DE", "DK", "EE", "ES", "FI", "FR", "GR", "HR", "HU", "IE"),
    *("IS", "IT", "LI", "LT", "LU", "LV", "MT", "NL", "NO", "PL", "PT", "RO", "SE", "SI", "SK"),
}


def find_mandate_terms(operator: OperatorSettings) -> MandateTerms | None:
    """Return None while the operator's settings lack what a debit needs."""
    name, address = operator.company_name, operator.company_address
    if not (name and address and operator.creditor_id and operator.iban):
        return None
    return MandateTerms(
        creditor_name=name,
        creditor_address=address,
        creditor_id=operator.creditor_id,
        notice_days=NOTICE_DAYS,
    )


async def get_creditor_settings(context: Context) -> OperatorSettings:
    operator = await get_operator_settings(context)
    if find_mandate_terms(operator) is None:
        detail = "operator settings need company_name, company_address, iban and creditor_id"
        raise ConflictError("sepa_unavailable", detail)
    return operator


def list_countries(locale: Locale) -> list[CountryResponse]:
    names = babel.Locale(locale).territories
    countries = [CountryResponse(code=code, name=names[code]) for code in COUNTRY_CODES]
    return sorted(countries, key=lambda country: anyascii(country.name))


def _remove_separators(text: str) -> str:
    return re.sub(r"[\W_]", "", text).upper()


def parse_iban(text: str) -> IBAN:
    """Accept either case, any separators and the "IBAN" prefix of the printed form."""
    try:
        iban = IBAN(_remove_separators(text).removeprefix("IBAN"))
    except SchwiftyException as error:
        detail = f"iban failed validation with {type(error).__name__}"
        raise InvalidInputError("invalid_iban", detail, "iban") from error
    if not iban.in_sepa_zone:
        detail = f"iban has country_code={iban.country_code}, which is outside SEPA"
        raise InvalidInputError("iban_outside_sepa", detail, "iban")
    return iban


def _resolve_bic(iban: IBAN, text: str | None) -> str | None:
    """A debit needs a BIC only when the debtor's bank is outside the EEA."""
    if text:
        try:
            return str(BIC(_remove_separators(text)))
        except SchwiftyException as error:
            raise InvalidInputError("invalid_bic", f"bic={text!r} is invalid", "bic") from error
    if iban.country_code in EEA_COUNTRY_CODES:
        return None
    if iban.bic is None:
        detail = f"country_code={iban.country_code} is outside the EEA, so bic is required"
        raise InvalidInputError("bic_required", detail, "bic")
    return str(iban.bic)


def _check_debtor(form: MandateInput) -> None:
    if form.address.country.upper() not in COUNTRY_CODES:
        detail = f"country={form.address.country!r} is not an ISO 3166-1 alpha-2 code"
        raise InvalidInputError("invalid_country", detail, "address.country")
    texts = {
        "holderName": form.holder_name,
        "address.street": form.address.street,
        "address.postalCode": form.address.postal_code,
        "address.town": form.address.town,
    }
    for field, text in texts.items():
        if not convert_to_sepa_text(text):
            detail = f"{field} has no character of the SEPA character set"
            raise InvalidInputError("unsupported_characters", detail, field)


async def sign_mandate(context: Context, owner: Actor, form: MandateInput) -> UUID:
    await get_creditor_settings(context)
    iban = parse_iban(form.iban)
    bic = _resolve_bic(iban, form.bic)
    _check_debtor(form)
    label = f"{iban.country_code} •••• {iban.compact[-4:]}"
    reference = f"JAC-{secrets.token_hex(8).upper()}"
    method = await insert_payment_method(context, owner, PaymentMethodKind.SEPA, label, reference)
    context.session.add(
        SepaMandate(
            payment_method_id=method.id,
            encrypted_iban=encrypt_text(context.runtime.settings, iban.compact),
            bic=bic,
            holder_name=form.holder_name,
            address=form.address.model_dump() | {"country": form.address.country.upper()},
            signed_at=context.now,
        )
    )
    return method.id


async def _disable_mandate(context: Context, payment: Payment, reason_code: str) -> None:
    await lock_owner_methods(context, payment.invoice.owner_id)
    method_id = payment.transaction.payment_method_id
    method = await context.session.get(PaymentMethod, method_id) if method_id else None
    if method is None or method.kind is not PaymentMethodKind.SEPA or method.is_disabled:
        return
    method.is_disabled = True
    notify_invoice_owner(context, payment.invoice, MANDATE_DISABLED, method_label=method.label)
    for unbatched_payment in await withdraw_method(context, method):
        fail_payment(context, unbatched_payment, reason_code)


async def return_payment(context: Context, payment: Payment, reason_code: str | None) -> bool:
    """Record the bank's rejection or return. Return whether that changed anything."""
    if payment.transaction.status is TransactionStatus.SUCCEEDED:
        # A refund of a returned payment would pay the owner twice.
        await deduct_due_refunds(context, payment.invoice)
    has_changed = fail_payment(context, payment, reason_code)
    if has_changed and reason_code in MANDATE_DISABLING_CODES:
        await _disable_mandate(context, payment, reason_code)
    return has_changed
