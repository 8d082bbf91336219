"""Karin's weekly pool plan has a history. The other plans are paused or wait for a crew."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from dev.drawings import Scene
from dev.job_scripts import VisitScript
from dev.logins import INES, KARIN, MATEO
from dev.schedule import get_working_time
from dev.seed import Seeder
from jacaranda.core.clock import get_business_date
from jacaranda.models.plans import PlanFrequency, PlanType
from jacaranda.models.visits import Visit, VisitStatus
from jacaranda.schemas.plans import PlanInput, PlanPauseInput
from jacaranda.schemas.visits import AssignmentInput
from jacaranda.services import plan_visits, plans, scheduling

POOL_VISIT_NOTES = [
    "Vacuumed, brushed the tile line and backwashed the filter.",
    "Emptied the skimmers after the wind and topped up the chlorine.",
]


async def create_plan(
    seeder: Seeder, name: str, plan_type: PlanType, frequency: PlanFrequency, start: datetime
) -> UUID:
    form = PlanInput(
        property_id=seeder.property_ids[name],
        type=plan_type,
        frequency=frequency,
        start_date=get_business_date(start),
    )
    signed_up_at = min(start - timedelta(days=3), get_working_time(-1, 18))
    async with seeder.open_transaction(at=signed_up_at) as context:
        return await plans.create_plan(context, seeder.property_owners[name], form)


async def perform_booked_visit(seeder: Seeder, plan_id: UUID, at: datetime, note: str) -> None:
    async with seeder.open_transaction(at=at - timedelta(days=1)) as context:
        statement = select(Visit).filter_by(plan_id=plan_id, status=VisitStatus.SCHEDULED)
        visit = (await context.session.scalars(statement)).one()
        if visit.crew_id is None:
            form = AssignmentInput(crew_id=seeder.actors[MATEO].id, scheduled_at=at)
            await scheduling.reassign_visit(context, seeder.actors[INES], visit.id, form)
    async with seeder.open_transaction(at=at) as context:
        await plan_visits.book_next_plan_visits(context)
    script = VisitScript(seeder, seeder.actors[KARIN], MATEO, Scene.POOL)
    script.visit_id = visit.id
    await script.perform_work(at, note)
    await script.approve_work(at + timedelta(hours=9), rating=None)


async def insert_records(seeder: Seeder) -> None:
    visit_times = [get_working_time(-9, 9), get_working_time(-4, 9)]
    plan_id = await create_plan(
        seeder, "Villa Azahar", PlanType.POOL, PlanFrequency.WEEKLY, visit_times[0]
    )
    for at, note in zip(visit_times, POOL_VISIT_NOTES, strict=True):
        await perform_booked_visit(seeder, plan_id, at, note)

    plan_id = await create_plan(
        seeder, "Villa Azahar", PlanType.GARDEN, PlanFrequency.FORTNIGHTLY, get_working_time(9, 9)
    )
    async with seeder.open_transaction() as context:
        await plans.pause_plan(context, seeder.actors[KARIN], plan_id, PlanPauseInput())
    await create_plan(
        seeder, "El Olivar", PlanType.INSPECTION, PlanFrequency.MONTHLY, get_working_time(3, 9)
    )
