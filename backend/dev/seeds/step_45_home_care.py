"""Past home checks and pool readings, a finding, stays, a check that is due and a leak."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from dev.drawings import Scene
from dev.drawings.water_meter import draw_water_meter
from dev.job_scripts import JobScript
from dev.logins import MATEO
from dev.schedule import get_working_time
from dev.seed import Seeder
from jacaranda.core.clock import get_business_date
from jacaranda.models.files import FilePurpose
from jacaranda.models.price_items import Category
from jacaranda.models.visit_evidence import PhotoPhase, VisitEventType
from jacaranda.models.visit_reports import ChecklistResult, ReadingKind
from jacaranda.models.visits import Visit
from jacaranda.schemas.home_care import CareSettingsPatch, HomeCheckInput, OccupancyInput
from jacaranda.schemas.visit_reports import (
    ChecklistAnswerInput,
    ChecklistInput,
    FindingInput,
    ReadingInput,
)
from jacaranda.services import checklists, findings, home_care, home_checks, readings
from jacaranda.services.care_status import PERFORMED_VISIT_STATUSES
from jacaranda.services.context import Actor, Context
from jacaranda.services.files import insert_file, store_upload

# Property, daily allowance in litres and inspection interval in days.
CARE_SETTINGS = [("Villa Azahar", 150, 30), ("Ático del Mar", 10, 45), ("El Olivar", 200, 30)]
# The first and last day of each stay at Villa Azahar, in days from today.
STAYS = [(-22, -16), (40, 54)]
# Property, weekdays ago and the meter's display. The last check of El Olivar shows a leak.
HOME_CHECKS = [
    ("Villa Azahar", 41, 408.112),
    ("Villa Azahar", 30, 409.640),
    ("El Olivar", 22, 1271.450),
    ("Villa Azahar", 19, 411.387),
    ("Villa Azahar", 9, 417.905),
    ("Villa Azahar", 3, 418.730),
    ("El Olivar", 1, 1296.020),
]
# pH and chlorine, repeated over the finished pool visits of each property.
POOL_READINGS = [(7.4, 1.8), (7.6, 1.4), (8.0, 0.6), (7.5, 2.2), (7.3, 1.9)]


async def _answer_checklist(
    context: Context, crew: Actor, visit_id: UUID, category: Category, failed_item: str = ""
) -> None:
    answers = [
        ChecklistAnswerInput(
            item=item, result=ChecklistResult.PROBLEM if item == failed_item else ChecklistResult.OK
        )
        for item in checklists.CHECKLIST_ITEMS[category]
    ]
    await checklists.record_answers(context, crew, visit_id, ChecklistInput(answers=answers))


async def _book_home_check(seeder: Seeder, property_name: str, at: datetime) -> JobScript:
    owner, ordered_at = seeder.property_owners[property_name], at - timedelta(days=1)
    async with seeder.open_transaction(at=ordered_at) as context:
        offer = await home_checks.get_home_check_offer(context, owner)
        form = HomeCheckInput(
            property_id=seeder.property_ids[property_name], confirmed_total_cents=offer.total_cents
        )
        request_id = await home_checks.order_home_check(context, owner, form)
    job = JobScript(seeder, owner, MATEO, Scene.LIVING_ROOM, request_id)
    await job.book_visit(ordered_at + timedelta(hours=1), at)
    return job


async def _perform_home_check(
    seeder: Seeder, property_name: str, at: datetime, meter_value: float, *, has_finding: bool
) -> None:
    job, crew = await _book_home_check(seeder, property_name, at), seeder.actors[MATEO]
    await job.start_work(at)
    finding_photo_key = await seeder.upload_photo(crew, Scene.SHUTTERS, PhotoPhase.BEFORE, 1)
    async with seeder.open_transaction(at=at + timedelta(minutes=25)) as context:
        content = draw_water_meter(meter_value)
        photo = await store_upload(context, crew.id, FilePurpose.PHOTO, "meter.jpg", content)
        reading = ReadingInput(
            kind=ReadingKind.WATER_METER,
            value=meter_value,
            taken_at=context.now,
            photo_key=await insert_file(context, photo),
        )
        await readings.record_reading(context, crew, job.visit_id, reading)
        failed_item = "doors_windows" if has_finding else ""
        await _answer_checklist(context, crew, job.visit_id, Category.INSPECTION, failed_item)
        if has_finding:
            finding = FindingInput(
                note="The wind has loosened a shutter of the guest room. I tied it for now.",
                photo_keys=[finding_photo_key],
                category=Category.HANDYMAN,
            )
            await findings.create_finding(context, crew, job.visit_id, finding)
    await job.record_event(at + timedelta(minutes=41), VisitEventType.FINISH)
    await job.approve_work(at + timedelta(hours=6), None)


async def _report_earlier_visits(seeder: Seeder) -> None:
    """Add checklists and readings to the pool and garden visits of the earlier steps."""
    crews = {actor.id: actor for actor in seeder.actors.values()}
    async with seeder.open_transaction() as context:
        visits = await context.session.scalars(
            select(Visit)
            .where(Visit.category.in_([Category.POOL, Category.GARDEN]))
            .where(Visit.status.in_(PERFORMED_VISIT_STATUSES))
            .order_by(Visit.property_id, Visit.category, Visit.scheduled_at)
        )
        for index, visit in enumerate(visits.all()):
            assert visit.crew_id
            crew = crews[visit.crew_id]
            await _answer_checklist(context, crew, visit.id, visit.category)
            kinds = readings.READING_KINDS.get(visit.category, ())
            for kind, value in zip(kinds, POOL_READINGS[index % len(POOL_READINGS)], strict=False):
                form = ReadingInput(kind=kind, value=value, taken_at=visit.scheduled_at)
                await readings.record_reading(context, crew, visit.id, form)


async def insert_records(seeder: Seeder) -> None:
    async with seeder.open_transaction() as context:
        for name, litres, days in CARE_SETTINGS:
            patch = CareSettingsPatch(daily_allowance_litres=litres, inspection_interval_days=days)
            owner, property_id = seeder.property_owners[name], seeder.property_ids[name]
            await home_care.update_care_settings(context, owner, property_id, patch)
        owner, villa_id = (
            seeder.property_owners["Villa Azahar"],
            seeder.property_ids["Villa Azahar"],
        )
        for offsets in STAYS:
            start, end = (get_business_date(context.now) + timedelta(days) for days in offsets)
            stay = OccupancyInput(start_date=start, end_date=end)
            await home_care.create_occupancy_period(context, owner, villa_id, stay)
    for index, (name, weekdays_ago, meter_value) in enumerate(HOME_CHECKS):
        at, has_finding = get_working_time(-weekdays_ago, 12), index == len(HOME_CHECKS) - 2
        await _perform_home_check(seeder, name, at, meter_value, has_finding=has_finding)
    await _book_home_check(seeder, "Finca Almendro", get_working_time(0, 16))
    await _report_earlier_visits(seeder)
