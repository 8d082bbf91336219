"""Lays out the visit record. Every text is in Spanish, followed by the owner's language."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from io import BytesIO
from itertools import pairwise
from uuid import UUID

from babel.numbers import format_decimal
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Image, KeepTogether, Spacer, Table

from jacaranda.core import pdf
from jacaranda.core.clock import BUSINESS_TIME_ZONE, get_business_date
from jacaranda.core.localization import Locale, format_date, translate_text
from jacaranda.models.operator_settings import OperatorSettings
from jacaranda.models.price_items import Category
from jacaranda.models.properties import Property
from jacaranda.models.visit_evidence import EventFlag
from jacaranda.models.visit_reports import ChecklistResult, ReadingKind
from jacaranda.schemas.visit_evidence import PhotoResponse, VisitEventResponse
from jacaranda.schemas.visit_reports import VisitReport
from jacaranda.schemas.visits import VisitDetail

COLUMN_FRACTIONS = (0.36, 0.64)
PHOTO_WIDTH, PHOTO_HEIGHT = 40 * mm, 30 * mm
READING_UNITS = {ReadingKind.PH: "", ReadingKind.CHLORINE: "mg/L", ReadingKind.WATER_METER: "m³"}


@dataclass(frozen=True)
class RecordedVisit:
    detail: VisitDetail
    report: VisitReport
    photos: Sequence[PhotoResponse]

    @property
    def events(self) -> list[VisitEventResponse]:
        events = self.detail.events
        return [event for event in events if event.flag is not EventFlag.ASSIGNMENT_ENDED]

    @property
    def finished_at(self) -> datetime:
        return min(self.events[-1].at, self.events[-1].received_at)


@dataclass(frozen=True)
class VisitRecord:
    locale: Locale
    home: Property
    owner_name: str
    operator: OperatorSettings
    start_date: date
    end_date: date
    issued_at: datetime
    visits: Sequence[RecordedVisit]

    def translate_text(self, key: str, separator: str = " / ", **parameters: object) -> str:
        """A date in `parameters` is written in each language. Equal texts appear once."""
        texts = (
            translate_text(locale, key, **_format_dates(locale, parameters))
            for locale in (Locale.SPANISH, self.locale)
        )
        return separator.join(dict.fromkeys(texts))


def _format_dates(locale: Locale, parameters: Mapping[str, object]) -> dict[str, object]:
    return {
        name: format_date(locale, value) if isinstance(value, date) else value
        for name, value in parameters.items()
    }


def _format_time(instant: datetime) -> str:
    return f"{instant.astimezone(BUSINESS_TIME_ZONE):%H:%M}"


def _build_field_table(record: VisitRecord, fields: Sequence[tuple[str, str]]) -> Table:
    rows = [
        [
            pdf.build_paragraph(record.translate_text(f"visit_record.{name}"), pdf.LABEL),
            pdf.build_paragraph(value),
        ]
        for name, value in fields
    ]
    table = pdf.build_table(rows, COLUMN_FRACTIONS, has_header=False)
    table.setStyle([(side, (0, 0), (-1, -1), 3) for side in ("TOPPADDING", "BOTTOMPADDING")])
    return table


def _build_summary(record: VisitRecord) -> list[Flowable]:
    inspection_dates = [
        get_business_date(visit.finished_at)
        for visit in record.visits
        if visit.detail.category is Category.INSPECTION
    ]
    period = record.translate_text(
        "visit_record.period_value", "\n", start=record.start_date, end=record.end_date
    )
    fields = [
        ("property", f"{record.home.name}\n{record.home.address}"),
        ("owner", record.owner_name),
        ("period", period),
        ("visit_count", str(len(record.visits))),
        ("inspection_count", str(len(inspection_dates))),
    ]
    if gaps := [(later - earlier).days for earlier, later in pairwise(inspection_dates)]:
        fields.append(("longest_gap", str(max(gaps))))
    issued_on = get_business_date(record.issued_at)
    method = record.translate_text("visit_record.method", "\n", issued_on=issued_on)
    return [
        pdf.build_paragraph(record.translate_text("visit_record.title"), pdf.TITLE),
        Spacer(0, 4 * mm),
        _build_field_table(record, fields),
        Spacer(0, 3 * mm),
        pdf.build_paragraph(method, pdf.CAPTION),
    ]


def _describe_position(record: VisitRecord, visit: VisitDetail) -> str:
    check_in = visit.check_in
    if check_in is None or not check_in.verified:
        return record.translate_text("visit_record.not_verified")
    key = "visit_record.reviewed" if check_in.flagged else "visit_record.verified"
    verdict = record.translate_text(key, "\n", distance_m=check_in.distance_m)
    return f"{verdict}\n{check_in.lat:.5f}, {check_in.lng:.5f} · {_format_time(check_in.at)}"


def _list_report_fields(record: VisitRecord, report: VisitReport) -> list[tuple[str, str]]:
    fields = []
    for reading in report.readings:
        if reading.recorded:
            value = format_decimal(reading.recorded.value, "0.###", locale=Locale.SPANISH.value)
            fields.append((reading.kind.value, f"{value} {READING_UNITS[reading.kind]}"))
    if answered := [entry for entry in report.checklist if entry.result]:
        checked_count = f"{len(answered)} / {len(report.checklist)}"
        fields.append(("checked_items", checked_count))
    fields += [
        ("failed_item", record.translate_text(f"home_care.checklist.{entry.item}"))
        for entry in report.checklist
        if entry.result is ChecklistResult.PROBLEM
    ]
    return fields + [("finding", " ".join(finding.note.split())) for finding in report.findings]


def _build_photo_cell(record: VisitRecord, photo: PhotoResponse, content: bytes) -> list[Flowable]:
    phase = record.translate_text(f"visit_record.phases.{photo.phase}")
    return [
        Image(BytesIO(content), PHOTO_WIDTH, PHOTO_HEIGHT, kind="proportional", hAlign="LEFT"),
        Spacer(0, 1 * mm),
        pdf.build_paragraph(f"{_format_time(photo.taken_at)} {phase}", pdf.CAPTION),
    ]


def _build_visit(
    record: VisitRecord, visit: RecordedVisit, thumbnails: Mapping[UUID, bytes]
) -> Flowable:
    day = record.translate_text("visit_record.day", day=get_business_date(visit.finished_at))
    title = record.translate_text(f"catalogue.visit_titles.{visit.detail.category}")
    fields = [
        ("service", title),
        ("crew", visit.detail.crew_name or "–"),
        ("times", f"{_format_time(visit.events[0].at)} – {_format_time(visit.finished_at)}"),
        ("position", _describe_position(record, visit.detail)),
        *_list_report_fields(record, visit.report),
    ]
    cells = [_build_photo_cell(record, photo, thumbnails[photo.file_key]) for photo in visit.photos]
    photo_style = [("VALIGN", (0, 0), (-1, -1), "TOP"), ("TOPPADDING", (0, 0), (-1, -1), 8)]
    return KeepTogether(
        [
            pdf.build_paragraph(day, pdf.HEADING),
            _build_field_table(record, fields),
            Table([cells], pdf.CONTENT_WIDTH / 4, style=photo_style, hAlign="LEFT"),
        ]
    )


def render_visit_record(record: VisitRecord, thumbnails: Mapping[UUID, bytes]) -> bytes:
    operator = record.operator
    issuer = (operator.company_name, operator.tax_id, operator.company_address, operator.phone)
    return pdf.render_pdf(
        [
            *_build_summary(record),
            *(_build_visit(record, visit, thumbnails) for visit in record.visits),
        ],
        title=record.translate_text("visit_record.title"),
        footer_text=" · ".join(filter(None, issuer)),
    )
