"""Builders for the bank's result files."""

from tests.support.harness import read_body


def build_document(message_type, body):
    namespace = f"urn:iso:std:iso:20022:tech:xsd:{message_type}"
    return f'<?xml version="1.0" encoding="UTF-8"?><Document xmlns="{namespace}">{body}</Document>'


def build_element(path, text):
    """Return `text` nested in the elements of `path`, or nothing when `text` is empty."""
    for name in reversed(path.split("/")):
        text = f"<{name}>{text}</{name}>" if text else ""
    return text


def build_status_report(*, message_id="M1", file_status=None, group=""):
    header = build_element("OrgnlMsgId", message_id) + build_element("GrpSts", file_status)
    body = build_element("OrgnlGrpInfAndSts", header) + build_element("OrgnlPmtInfAndSts", group)
    return build_document("pain.002.001.10", build_element("CstmrPmtStsRpt", body))


def build_debit_status(end_to_end_id, status="RJCT", reason_code=None):
    item = (
        build_element("OrgnlEndToEndId", end_to_end_id)
        + build_element("TxSts", status)
        + build_element("StsRsnInf/Rsn/Cd", reason_code)
    )
    return build_status_report(group=build_element("TxInfAndSts", item))


def build_entry(
    indicator="CRDT", amount="115.00", *, currency="EUR", status="BOOK", reference="B1", **details
):
    """`details` takes end_to_end_id, mandate_reference, group_id, remittance and reason_code."""
    references = build_element("EndToEndId", details.get("end_to_end_id")) + build_element(
        "MndtId", details.get("mandate_reference")
    )
    item = (
        build_element("Refs", references)
        + build_element("RmtInf/Ustrd", details.get("remittance"))
        + build_element("RtrInf/Rsn/Cd", details.get("reason_code"))
    )
    batch = build_element("Btch/PmtInfId", details.get("group_id"))
    return (
        f'<Ntry><Amt Ccy="{currency}">{amount}</Amt><CdtDbtInd>{indicator}</CdtDbtInd>'
        f"<Sts><Cd>{status}</Cd></Sts><BookgDt><Dt>2027-01-11</Dt></BookgDt>"
        f"<AcctSvcrRef>{reference}</AcctSvcrRef>"
        f"{build_element('NtryDtls', batch + build_element('TxDtls', item))}</Ntry>"
    )


def build_statement(*entries):
    return build_document("camt.053.001.08", build_element("BkToCstmrStmt/Stmt", "".join(entries)))


def build_notification(*entries):
    body = build_element("BkToCstmrDbtCdtNtfctn/Ntfctn", "".join(entries))
    return build_document("camt.054.001.08", body)


async def post_bank_file(agent, content):
    return await agent.post("/bank-imports", files={"file": ("results.xml", content)})


async def import_bank_file(agent, content):
    return read_body(await post_bank_file(agent, content))
