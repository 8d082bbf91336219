"""Reads of visit reports. Any number of visits takes the same number of statements."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import aliased

from jacaranda.core.clock import get_business_date
from jacaranda.core.errors import NotFoundError
from jacaranda.core.localization import Locale
from jacaranda.models.home_care import OccupancyPeriod
from jacaranda.models.visit_reports import ChecklistAnswer, Finding, Reading, ReadingKind
from jacaranda.models.visits import ACTIVE_VISIT_STATUSES, Visit
from jacaranda.schemas.home_care import OccupancyResponse
from jacaranda.schemas.visit_reports import (
    ChecklistItemResponse,
    FindingResponse,
    ReportReading,
    VisitReport,
)
from jacaranda.services.checklists import CHECKLIST_ITEMS, get_checklist_label
from jacaranda.services.context import Actor, Context
from jacaranda.services.readings import (
    HEALTHY_RANGES,
    MAX_VALUES,
    READING_KINDS,
    build_reading_response,
)
from jacaranda.services.scopes import build_visit_scope
from jacaranda.services.visit_views import load_evidence

# A crew learns when a home is empty only for the days around its own visit.
OCCUPANCY_HORIZON = timedelta(days=30)


async def _load_visits(
    context: Context, actor: Actor, visit_ids: Sequence[UUID]
) -> list[tuple[Visit, Reading | None]]:
    """Return each visible visit with the meter reading that precedes its own."""
    own, other = aliased(Reading), aliased(Reading)
    previous_id = (
        select(other.id)
        .where(other.property_id == Visit.property_id, other.kind == ReadingKind.WATER_METER)
        .where(other.visit_id != Visit.id, or_(own.id.is_(None), other.taken_at <= own.taken_at))
        .order_by(other.taken_at.desc(), other.id.desc())
        .limit(1)
        .correlate(Visit, own)
    )
    result = await context.session.execute(
        select(Visit, Reading)
        .select_from(Visit)
        .outerjoin(own, (own.visit_id == Visit.id) & (own.kind == ReadingKind.WATER_METER))
        .outerjoin(Reading, Reading.id == previous_id.scalar_subquery())
        .where(Visit.id.in_(visit_ids), build_visit_scope(actor))
        .order_by(Visit.id)
    )
    return [(visit, previous) for visit, previous in result]


def _build_checklist(
    visit: Visit, answers: Sequence[ChecklistAnswer], locale: Locale
) -> list[ChecklistItemResponse]:
    results = {answer.item: answer.result for answer in answers}
    return [
        ChecklistItemResponse(
            item=item, label=get_checklist_label(locale, item), result=results.get(item)
        )
        for item in CHECKLIST_ITEMS.get(visit.category, ())
    ]


def _build_readings(
    visit: Visit, readings: Sequence[Reading], previous: Reading | None
) -> list[ReportReading]:
    recorded = {reading.kind: build_reading_response(reading) for reading in readings}
    return [
        ReportReading(
            kind=kind,
            max_value=MAX_VALUES[kind],
            healthy_range=HEALTHY_RANGES.get(kind),
            previous=build_reading_response(previous)
            if previous and previous.kind is kind
            else None,
            recorded=recorded.get(kind),
        )
        for kind in READING_KINDS.get(visit.category, ())
    ]


async def list_visit_reports(
    context: Context, actor: Actor, visit_ids: Sequence[UUID]
) -> list[VisitReport]:
    """A visit that `actor` may not see is left out, so one reassignment fails no prefetch."""
    rows = await _load_visits(context, actor, visit_ids)
    if not rows:
        return []
    visible_ids = [visit.id for visit, _ in rows]
    answers = await load_evidence(context, ChecklistAnswer, visible_ids)
    readings = await load_evidence(context, Reading, visible_ids)
    findings = await load_evidence(context, Finding, visible_ids)
    today = get_business_date(context.now)
    stay_rows = await context.session.scalars(
        select(OccupancyPeriod)
        .where(OccupancyPeriod.property_id.in_({visit.property_id for visit, _ in rows}))
        .where(OccupancyPeriod.end_date >= today)
        .order_by(OccupancyPeriod.start_date)
    )
    stays = stay_rows.all()

    def build_report(visit: Visit, previous: Reading | None) -> VisitReport:
        visit_date = max(today, get_business_date(visit.scheduled_at))
        occupancy = [
            OccupancyResponse.model_validate(stay)
            for stay in stays
            if stay.property_id == visit.property_id
            and visit.status in ACTIVE_VISIT_STATUSES
            and stay.start_date - OCCUPANCY_HORIZON <= visit_date <= stay.end_date
        ]
        return VisitReport(
            visit_id=visit.id,
            property_id=visit.property_id,
            checklist=_build_checklist(visit, answers[visit.id], actor.locale),
            readings=_build_readings(visit, readings[visit.id], previous),
            findings=[FindingResponse.model_validate(finding) for finding in findings[visit.id]],
            occupancy=occupancy,
            is_occupied=any(stay.start_date <= visit_date for stay in occupancy),
        )

    return [build_report(visit, previous) for visit, previous in rows]


async def get_visit_report(context: Context, actor: Actor, visit_id: UUID) -> VisitReport:
    reports = await list_visit_reports(context, actor, [visit_id])
    if not reports:
        raise NotFoundError("Visit", visit_id)
    return reports[0]
