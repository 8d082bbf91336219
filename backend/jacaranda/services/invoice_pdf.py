"""The layout of an invoice: Spanish first, then the owner's language."""

from dataclasses import replace
from datetime import date
from typing import Any

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, KeepTogether, Paragraph, Spacer, Table
from stdnum import iban

from jacaranda.core import pdf
from jacaranda.core.clock import get_business_date
from jacaranda.core.localization import Locale, format_cents, format_date, translate_text
from jacaranda.core.pdf import BODY, CAPTION, LABEL, STRONG, align_right, build_paragraph
from jacaranda.models.base import JsonObject
from jacaranda.models.invoices import Invoice
from jacaranda.services import pricing

SECTION_GAP_POINTS = 18
SUBTITLE = ParagraphStyle("subtitle", pdf.HEADING, spaceBefore=0, textColor=pdf.TEXT_SECONDARY)
TOTAL = ParagraphStyle("total", STRONG, fontSize=15, leading=19, textColor=pdf.BRAND_FOREGROUND)


def _translate_invoice_text(locale: Locale, key: str, **parameters: object) -> str:
    return translate_text(locale, f"invoice.{key}", **parameters)


def _calculate_unit_net_cents(line: pricing.PricedLine) -> int:
    [subtotal] = pricing.calculate_vat_subtotals([replace(line, qty=1)])
    return subtotal.net_cents


def _build_bilingual(
    texts: list[str], style: ParagraphStyle, second_style: ParagraphStyle = CAPTION
) -> list[Paragraph]:
    """Return the Spanish text, and the translation below it where that differs."""
    styles = [style, align_right(second_style) if style.alignment else second_style]
    return [build_paragraph(*pair) for pair in zip(dict.fromkeys(texts), styles, strict=False)]


def _build_columns(cells: list[Any], fractions: list[float], *commands: Any) -> Table:
    widths = [fraction * pdf.CONTENT_WIDTH for fraction in fractions]
    style: list[Any] = [
        ("FONTNAME", (0, 0), (-1, -1), pdf.REGULAR_FONT),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (-1, -1), 0),
    ]
    return Table([cells], widths, style=[*style, *commands], hAlign="RIGHT")


def _build_panel(cells: list[Any], fractions: list[float]) -> Table:
    sides = ("LEFT", "RIGHT", "TOP", "BOTTOM")
    return _build_columns(
        cells,
        fractions,
        ("BACKGROUND", (0, 0), (-1, -1), pdf.BRAND_TINT),
        ("ROUNDEDCORNERS", [10] * 4),
        *((f"{side}PADDING", (0, 0), (-1, -1), 11) for side in sides),
    )


class InvoiceLayout:
    def __init__(self, invoice: Invoice) -> None:
        self.invoice = invoice
        self.lines = pricing.deserialize_lines(invoice.lines)
        self.locales = [Locale.SPANISH, invoice.locale]

    def translate_key(self, key: str) -> list[str]:
        return [_translate_invoice_text(locale, key) for locale in self.locales]

    def build_label(self, key: str) -> Paragraph:
        return build_paragraph(" · ".join(dict.fromkeys(self.translate_key(key))), LABEL)

    def build_amount(self, amount_cents: int, style: ParagraphStyle = BODY) -> Paragraph:
        return build_paragraph(format_cents(Locale.SPANISH, amount_cents), align_right(style))

    def build_header_row(self, *keys: str) -> list[list[Paragraph]]:
        return [
            _build_bilingual(self.translate_key(key), align_right(LABEL) if index else LABEL)
            for index, key in enumerate(keys)
        ]

    def build_title(self) -> Table:
        title_key = f"titles.{self.invoice.series}"
        number = build_paragraph(self.invoice.number, align_right(pdf.TITLE))
        titles = _build_bilingual(self.translate_key(title_key), pdf.TITLE, SUBTITLE)
        return _build_columns([titles, number], [0.6, 0.4], ("RIGHTPADDING", (0, 0), (-1, -1), 0))

    def build_party(self, key: str, party: JsonObject) -> list[Paragraph]:
        tax_id = (
            party["tax_id"]
            and f"{_translate_invoice_text(Locale.SPANISH, 'tax_id')} {party['tax_id']}"
        )
        address = ", ".join((party["address"] or "").splitlines())
        details = [build_paragraph(text) for text in (address, tax_id) if text]
        return [self.build_label(key), build_paragraph(party["name"] or "", STRONG), *details]

    def build_date(self, key: str, day: date) -> list[Paragraph]:
        texts = [format_date(locale, day) for locale in self.locales]
        return [self.build_label(key), *_build_bilingual(texts, BODY)]

    def build_details(self) -> list[Flowable]:
        invoice = self.invoice
        seller, buyer = (
            self.build_party(key, getattr(invoice, key)) for key in ("seller", "buyer")
        )
        dates = [
            self.build_date("issue_date", get_business_date(invoice.issued_at)),
            self.build_date("service_date", invoice.service_date),
        ]
        property_cell = [self.build_label("property"), build_paragraph(invoice.property_name)]
        return [
            _build_columns([seller, buyer], [0.5, 0.5]),
            Spacer(0, 8),
            _build_columns(dates, [0.5, 0.5]),
            Spacer(0, 8),
            _build_columns([property_cell], [1]),
        ]

    def build_line_table(self) -> Table:
        rows = [
            [
                _build_bilingual([line.get_label(locale) for locale in self.locales], STRONG),
                build_paragraph(str(line.qty), align_right(BODY)),
                self.build_amount(_calculate_unit_net_cents(line)),
                build_paragraph(f"{line.vat_rate} %", align_right(BODY)),
                self.build_amount(line.total_cents, STRONG),
            ]
            for line in self.lines
        ]
        header = self.build_header_row("description", "quantity", "unit_net", "vat", "gross")
        return pdf.build_table([header, *rows], [0.39, 0.11, 0.2, 0.1, 0.2])

    def build_totals(self) -> KeepTogether:
        rows = [
            [
                build_paragraph(f"{subtotal.vat_rate} %"),
                self.build_amount(subtotal.net_cents),
                self.build_amount(subtotal.vat_cents),
            ]
            for subtotal in pricing.calculate_vat_subtotals(self.lines)
        ]
        header = self.build_header_row("vat_rate", "net", "vat_amount")
        vat_table = pdf.build_table([header, *rows], [0.16, 0.25, 0.2])
        vat_table.hAlign = "RIGHT"
        label = _build_bilingual(self.translate_key("total"), STRONG)
        total = _build_panel(
            [label, self.build_amount(self.invoice.total_cents, TOTAL)], [0.3, 0.31]
        )
        return KeepTogether([vat_table, Spacer(0, 8), total])

    def describe_payment(self, locale: Locale) -> str:
        seller, payment = self.invoice.seller, self.invoice.announced_payment
        if correction := self.invoice.correction:
            issued_on = format_date(locale, date.fromisoformat(correction["issued_on"]))
            return _translate_invoice_text(
                locale, "corrects", number=correction["number"], date=issued_on
            )
        if payment is None:
            return _translate_invoice_text(
                locale, "pay_by_transfer" if seller["iban"] else "pay_in_app"
            )
        if payment["debit_date"] is None:
            return _translate_invoice_text(locale, "charged_to_card", **payment)
        debit_on = format_date(locale, date.fromisoformat(payment["debit_date"]))
        creditor_id = seller["creditor_id"]
        return _translate_invoice_text(
            locale, "debited", date=debit_on, creditor_id=creditor_id, **payment
        )

    def build_payment_note(self) -> KeepTogether:
        seller, correction = self.invoice.seller, self.invoice.correction
        texts = [self.describe_payment(locale) for locale in self.locales]
        note = [self.build_label("correction" if correction else "payment")]
        note += _build_bilingual(texts, BODY)
        detail = ""
        if correction:
            detail = " ".join(correction["reason"].split())
        elif seller["iban"] and not self.invoice.announced_payment:
            bic = f" · BIC {seller['bic']}" if seller["bic"] else ""
            detail = f"IBAN {iban.format(seller['iban'])}{bic}"
        return KeepTogether([*note, Spacer(0, 4), build_paragraph(detail, STRONG)])


def render_invoice_pdf(invoice: Invoice) -> bytes:
    layout = InvoiceLayout(invoice)
    sections: list[list[Flowable]] = [
        [layout.build_title()],
        layout.build_details(),
        [layout.build_line_table()],
        [layout.build_totals()],
        [layout.build_payment_note()],
    ]
    flowables = [item for items in sections for item in (Spacer(0, SECTION_GAP_POINTS), *items)]
    footer_parts = (invoice.seller["name"], invoice.seller["tax_id"], invoice.number)
    footer_text = " · ".join(filter(None, footer_parts))
    return pdf.render_pdf(flowables[1:], title=invoice.number, footer_text=footer_text)
