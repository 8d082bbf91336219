"""Reads pain.002, camt.053 and camt.054 files of any version. Elements match by local name."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import Enum, auto
from xml.etree.ElementTree import Element, ParseError

from defusedxml.ElementTree import fromstring

from jacaranda.core.errors import InvalidInputError

AMOUNT_PATTERN = re.compile(r"\d{1,13}(\.\d{0,2}0*)?|\.\d{1,2}0*", re.ASCII)
# In order of preference: the instructed amount excludes the bank's fees.
TRANSACTION_AMOUNT_PATHS = ("AmtDtls/InstdAmt/Amt", "AmtDtls/TxAmt/Amt", "Amt")


class Movement(Enum):
    CREDIT = auto()
    # Money left the account, or a debit was rejected.
    DEBIT = auto()
    # Accepted or pending: no money has moved.
    NONE = auto()


STATUS_MOVEMENTS = {"RJCT": Movement.DEBIT, "ACSC": Movement.CREDIT, "ACCC": Movement.CREDIT}


@dataclass(frozen=True)
class BankRow:
    movement: Movement
    # A row names one debit, a block of a batch, a whole batch or none of these.
    end_to_end_id: str | None = None
    payment_group_id: str | None = None
    message_id: str | None = None
    # True for a status that applies to every debit of the block or batch.
    is_batch_status: bool = False
    mandate_reference: str | None = None
    bank_reference: str | None = None
    remittance: str = ""
    amount_cents: int | None = None
    currency: str | None = None
    booked_on: date | None = None
    reason_code: str | None = None


def _qualify_path(path: str) -> str:
    return "/".join(f"{{*}}{name}" for name in path.split("/"))


def _find_all(element: Element, *paths: str) -> list[Element]:
    return [match for path in paths for match in element.iterfind(_qualify_path(path))]


def _find_text(element: Element, *paths: str) -> str | None:
    texts = ((match.text or "").strip() for match in _find_all(element, *paths))
    return next(filter(None, texts), None)


def _read_amount(element: Element, *paths: str) -> tuple[int | None, str | None]:
    """Return the cents and currency at the first of `paths` that exists."""
    for amount in _find_all(element, *paths):
        text = (amount.text or "").strip()
        if not AMOUNT_PATTERN.fullmatch(text):
            raise ValueError(f"amount={text[:40]!r} is not a decimal number of whole cents")
        return int(Decimal(text) * 100), amount.get("Ccy")
    return None, None


def _read_status_rows(report: Element) -> Iterator[BankRow]:
    """A status at file or block level gives a row only where no lower level is listed."""
    message_id = _find_text(report, "OrgnlGrpInfAndSts/OrgnlMsgId")
    file_status = _find_text(report, "OrgnlGrpInfAndSts/GrpSts") or ""
    groups = _find_all(report, "OrgnlPmtInfAndSts")
    if not groups:
        yield BankRow(
            STATUS_MOVEMENTS.get(file_status, Movement.NONE),
            message_id=message_id,
            is_batch_status=True,
            reason_code=_find_text(report, "OrgnlGrpInfAndSts/StsRsnInf/Rsn/Cd"),
        )
    for group in groups:
        group_status = _find_text(group, "PmtInfSts") or file_status
        items = _find_all(group, "TxInfAndSts")
        if not items:
            yield BankRow(
                STATUS_MOVEMENTS.get(group_status, Movement.NONE),
                payment_group_id=_find_text(group, "OrgnlPmtInfId"),
                is_batch_status=True,
                reason_code=_find_text(group, "StsRsnInf/Rsn/Cd"),
            )
        for item in items:
            amount_cents, currency = _read_amount(item, "OrgnlTxRef/Amt/InstdAmt")
            yield BankRow(
                STATUS_MOVEMENTS.get(_find_text(item, "TxSts") or group_status, Movement.NONE),
                end_to_end_id=_find_text(item, "OrgnlEndToEndId"),
                mandate_reference=_find_text(item, "OrgnlTxRef/MndtRltdInf/MndtId"),
                remittance=_find_text(item, "OrgnlTxRef/RmtInf/Ustrd") or "",
                amount_cents=amount_cents,
                currency=currency,
                reason_code=_find_text(item, "StsRsnInf/Rsn/Cd"),
            )


def _read_movement(entry: Element, item: Element) -> Movement:
    indicator = _find_text(item, "CdtDbtInd") or _find_text(entry, "CdtDbtInd")
    if indicator not in {"CRDT", "DBIT"}:
        raise ValueError(f"CdtDbtInd={indicator!r} is neither CRDT nor DBIT")
    if _find_text(entry, "Sts", "Sts/Cd") != "BOOK":
        return Movement.NONE
    return Movement.CREDIT if indicator == "CRDT" else Movement.DEBIT


def _read_entry_rows(entry: Element) -> Iterator[BankRow]:
    """Yield a row per transaction of a statement entry, or one for an entry without details."""
    items = _find_all(entry, "NtryDtls/TxDtls") or [entry]
    booking_text = _find_text(entry, "BookgDt/Dt", "BookgDt/DtTm", "ValDt/Dt")
    for item in items:
        amount_cents, currency = _read_amount(item, *TRANSACTION_AMOUNT_PATHS)
        if amount_cents is None and len(items) == 1:
            amount_cents, currency = _read_amount(entry, "Amt")
        texts = _find_all(item, "RmtInf/Ustrd", "RmtInf/Strd/CdtrRefInf/Ref", "AddtlTxInf")
        remittance = " ".join(filter(None, (text.text for text in texts)))
        end_to_end_id = _find_text(item, "Refs/EndToEndId")
        group_id = _find_text(item, "Refs/PmtInfId") or _find_text(entry, "NtryDtls/Btch/PmtInfId")
        yield BankRow(
            _read_movement(entry, item),
            end_to_end_id=None if end_to_end_id == "NOTPROVIDED" else end_to_end_id,
            payment_group_id=group_id,
            mandate_reference=_find_text(item, "Refs/MndtId"),
            bank_reference=_find_text(item, "Refs/AcctSvcrRef") or _find_text(entry, "AcctSvcrRef"),
            remittance=" ".join((remittance or _find_text(entry, "AddtlNtryInf") or "").split()),
            amount_cents=amount_cents,
            currency=currency,
            booked_on=date.fromisoformat(booking_text[:10]) if booking_text else None,
            reason_code=_find_text(item, "RtrInf/Rsn/Cd"),
        )


def parse_bank_file(content: bytes) -> list[BankRow]:
    """Return every row, or raise `InvalidInputError` if any part of `content` is unreadable."""
    try:
        document = fromstring(content, forbid_dtd=True)
    except (ParseError, ValueError, LookupError) as error:
        detail = f"file is truncated or is not well-formed XML: {error}"
        raise InvalidInputError("bank_file_unreadable", detail, "file") from error
    reports = _find_all(document, "CstmrPmtStsRpt")
    statements = _find_all(document, "BkToCstmrStmt/Stmt", "BkToCstmrDbtCdtNtfctn/Ntfctn")
    if not reports and not statements:
        detail = f"root={document.tag[:100]!r} holds no pain.002, camt.053 or camt.054 message"
        raise InvalidInputError("bank_file_unsupported", detail, "file")
    entries = [entry for statement in statements for entry in _find_all(statement, "Ntry")]
    try:
        status_rows = [row for report in reports for row in _read_status_rows(report)]
        return status_rows + [row for entry in entries for row in _read_entry_rows(entry)]
    except ValueError as error:
        raise InvalidInputError("bank_file_invalid_value", str(error), "file") from error
