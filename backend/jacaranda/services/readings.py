"""Pool water and water meter readings."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, true

from jacaranda.core.errors import InvalidInputError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.files import FilePurpose
from jacaranda.models.home_care import OccupancyPeriod
from jacaranda.models.price_items import Category
from jacaranda.models.properties import Property
from jacaranda.models.visit_reports import Reading, ReadingKind
from jacaranda.models.visits import Visit
from jacaranda.schemas.base import get_record_fields
from jacaranda.schemas.visit_reports import (
    ReadingInput,
    ReadingPoint,
    ReadingResponse,
    ReadingSeries,
    ValueRange,
)
from jacaranda.services.checklists import may_overwrite_report, publish_report_change
from jacaranda.services.context import Actor, Context
from jacaranda.services.files import attach_files, detach_file
from jacaranda.services.leak_alerts import assess_reading, get_daily_allowance_litres, list_stays
from jacaranda.services.properties import get_property
from jacaranda.services.scopes import get_scoped_record
from jacaranda.services.visit_work import lock_crew_visit
from jacaranda.services.water_usage import count_elapsed_days, measure_usage_period

LITRES_PER_CUBIC_METRE = 1000
READING_KINDS: dict[Category, tuple[ReadingKind, ...]] = {
    Category.POOL: (ReadingKind.PH, ReadingKind.CHLORINE),
    Category.INSPECTION: (ReadingKind.WATER_METER,),
}
MAX_VALUES = {ReadingKind.PH: 14, ReadingKind.CHLORINE: 20, ReadingKind.WATER_METER: 999_999}
HEALTHY_RANGES = {
    ReadingKind.PH: ValueRange(minimum=7.2, maximum=7.8),
    ReadingKind.CHLORINE: ValueRange(minimum=1, maximum=3),
}


def build_reading_response(reading: Reading) -> ReadingResponse:
    litres_per_day = None
    if reading.used_litres is not None and reading.previous_taken_at:
        day_count = count_elapsed_days(reading.previous_taken_at, reading.taken_at)
        litres_per_day = round(reading.used_litres / day_count)
    return ReadingResponse.model_validate(
        get_record_fields(ReadingResponse, reading) | {"litres_per_day": litres_per_day}
    )


def _check_reading(visit: Visit, form: ReadingInput) -> None:
    if form.kind not in READING_KINDS.get(visit.category, ()):
        detail = f"kind={form.kind} is not read on a visit of category={visit.category}"
        raise InvalidInputError("unknown_reading_kind", detail, "kind")
    if form.value > MAX_VALUES[form.kind]:
        detail = f"value={form.value} exceeds max_value={MAX_VALUES[form.kind]} of {form.kind}"
        raise InvalidInputError("reading_out_of_range", detail, "value")
    if form.kind is ReadingKind.WATER_METER and form.photo_key is None:
        raise InvalidInputError("meter_photo_required", "water_meter needs photo_key", "photoKey")


def _set_consumption(reading: Reading, previous: Reading | None) -> None:
    reading.used_litres = reading.previous_taken_at = None
    if previous and not reading.is_new_meter and reading.value >= previous.value:
        reading.used_litres = round((reading.value - previous.value) * LITRES_PER_CUBIC_METRE)
        reading.previous_taken_at = previous.taken_at


async def _assess_meter_reading(context: Context, home: Property, reading: Reading) -> None:
    """A queued reading can arrive after a later one, whose consumption it then changes too."""
    others = select(Reading).filter_by(property_id=home.id, kind=reading.kind).limit(1)
    others = others.where(Reading.id != reading.id)
    previous = await context.session.scalar(
        others.where(Reading.taken_at <= reading.taken_at).order_by(
            Reading.taken_at.desc(), Reading.id.desc()
        )
    )
    if previous and reading.value < previous.value and not reading.is_new_meter:
        detail = f"value={reading.value} is below previous_value={previous.value}"
        raise InvalidInputError("meter_reading_lower", detail, "value")
    _set_consumption(reading, previous)
    await assess_reading(context, home, reading)
    following = await context.session.scalar(
        others.where(Reading.taken_at > reading.taken_at).order_by(Reading.taken_at, Reading.id)
    )
    if following:
        _set_consumption(following, reading)
        await assess_reading(context, home, following)


async def record_reading(context: Context, crew: Actor, visit_id: UUID, form: ReadingInput) -> UUID:
    """Store the reading. A second one of its kind corrects the first and keeps its time."""
    visit, _ = await lock_crew_visit(context, crew, visit_id)
    _check_reading(visit, form)
    home = await get_scoped_record(context, Property, visit.property_id, true(), lock=True)
    reading = await context.session.scalar(
        select(Reading).filter_by(visit_id=visit_id, kind=form.kind)
    )
    if reading and not may_overwrite_report(visit, crew):
        return reading.id
    if form.photo_key and (reading is None or form.photo_key != reading.photo_key):
        await attach_files(context, crew, [form.photo_key], FilePurpose.PHOTO, visit_id=visit_id)
    if reading and reading.photo_key and reading.photo_key != form.photo_key:
        await detach_file(context, reading.photo_key, visit_id=visit_id)
    reading = reading or Reading(
        visit_id=visit_id,
        property_id=home.id,
        kind=form.kind,
        taken_at=min(form.taken_at, context.now),
    )
    reading.value, reading.photo_key = form.value, form.photo_key
    reading.is_new_meter = form.is_new_meter
    reading.crew_id, reading.received_at = crew.id, context.now
    context.session.add(reading)
    if form.kind is ReadingKind.WATER_METER:
        await _assess_meter_reading(context, home, reading)
    publish_report_change(context, visit)
    return reading.id


def _build_point(reading: Reading, stays: Sequence[OccupancyPeriod]) -> ReadingPoint:
    was_occupied = bool(
        reading.previous_taken_at
        and measure_usage_period(
            reading.previous_taken_at, reading.taken_at, stays
        ).occupied_day_count
    )
    return ReadingPoint(**build_reading_response(reading).model_dump(), was_occupied=was_occupied)


async def list_readings(
    context: Context, actor: Actor, property_id: UUID, kind: ReadingKind, page: PageQuery
) -> ReadingSeries:
    await get_property(context, actor, property_id)
    statement = select(Reading).filter_by(property_id=property_id, kind=kind)
    rows, next_cursor = await fetch_page(
        context.session, statement, page, [Reading.taken_at, Reading.id]
    )
    stays = await list_stays(context, property_id)
    healthy_range = HEALTHY_RANGES.get(kind) or ValueRange(
        minimum=0, maximum=await get_daily_allowance_litres(context, property_id)
    )
    return ReadingSeries(
        items=[_build_point(row.Reading, stays) for row in rows],
        next_cursor=next_cursor,
        healthy_range=healthy_range,
    )
