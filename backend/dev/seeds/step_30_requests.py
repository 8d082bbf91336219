"""A month of requests, with one in every state."""

from datetime import datetime, timedelta

from dev.job_scripts import JobScript, submit_request
from dev.schedule import get_recent_time, get_working_time, round_down_to_quarter_hour
from dev.seed import Seeder
from jacaranda.models.price_items import Category
from jacaranda.models.requests import Urgency
from jacaranda.models.visit_evidence import VisitEventType
from jacaranda.services.quotes import QUOTE_VALIDITY, expire_next_quote

# Name: property, category, quoted quantities and description.
# fmt: off
REQUESTS = {
    "filter_sand": ("Villa Azahar", Category.POOL, {"POOL-SAND": 1, "POOL-SHOCK": 1},
        "Cloudy pool water. The filter sand has not been changed for four years."),
    "fuse_board": ("Casa Lucía", Category.ELECTRICAL, {"ELE-HOUR": 2},
        "The power trips whenever the oven and the kettle are on together."),
    "hedge": ("Villa Azahar", Category.GARDEN, {"GAR-HOUR": 3},
        "The hedge has grown over the path and the lawn needs cutting."),
    "basin_trap": ("Finca Almendro", Category.PLUMBING, {"PLU-HOUR": 1},
        "Slow drip under the guest bathroom basin."),
    "shutter": ("Ático del Mar", Category.HANDYMAN, {"HAN-HOUR": 2},
        "Bedroom shutter came off its hinge in the storm."),
    "deep_clean": ("Mirador Azul", Category.CLEANING, {"CLE-DEEP": 1},
        "Deep clean before we arrive, please. The flat has been shut since summer."),
    "green_pool": ("El Olivar", Category.POOL, {"POOL-SHOCK": 2},
        "The pool turned green after a week of rain."),
    "declined": ("El Olivar", Category.GARDEN, {"GAR-PALM": 4},
        "Four tall palms by the drive need pruning."),
    "cancelled": ("Casa Lucía", Category.PLUMBING, {"PLU-DRAIN": 1},
        "The downstairs basin drains slowly."),
    "expired_quote": ("Casa Lucía", Category.HANDYMAN, {"HAN-HOUR": 4},
        "Sand and repaint the street-side shutters."),
    "quoted": ("Villa Azahar", Category.POOL, {"POOL-PUMP": 2},
        "Pump hums, water is green. It has not circulated since the weekend."),
    "accepted": ("El Olivar", Category.ELECTRICAL, {"ELE-HOUR": 1},
        "The garden lights trip their breaker when it rains."),
    "revision": ("Finca Almendro", Category.HANDYMAN, {"HAN-HOUR": 2},
        "The kitchen shutter sags and no longer closes."),
    "overdue": ("Mirador Azul", Category.ELECTRICAL, {"ELE-HOUR": 1},
        "No power at the living room sockets."),
    "awaiting_approval": ("Ático del Mar", Category.PLUMBING, {"PLU-HOUR": 1},
        "Bathroom basin leaks onto the floor."),
    "paused": ("Finca Almendro", Category.POOL, {"POOL-PUMP": 3},
        "The pool pump is loud and loses pressure."),
    "flagged_check_in": ("El Olivar", Category.GARDEN, {"GAR-HOUR": 4},
        "Clear the overgrown lower terrace."),
    "on_site": ("Casa Lucía", Category.PLUMBING, {"PLU-DRAIN": 1},
        "The upstairs basin is blocked and its trap drips."),
    "en_route": ("Villa Azahar", Category.PLUMBING, {"PLU-HEATER": 1},
        "Hot water runs out after two minutes."),
    "scheduled_today": ("El Olivar", Category.POOL, {"POOL-SAND": 1},
        "Sand is coming back into the pool through the jets."),
    "scheduled_tomorrow": ("Villa Azahar", Category.GARDEN, {"GAR-PALM": 1, "GAR-HOUR": 1},
        "Prune the palm by the gate and tidy the borders."),
    "scheduled_later": ("Mirador Azul", Category.PLUMBING, {"PLU-HOUR": 2},
        "Replace the dripping bathroom tap."),
    "submitted": ("Finca Almendro", Category.GARDEN, {},
        "The irrigation has stopped and the lawn is turning yellow."),
    "emergency": ("Mirador Azul", Category.PLUMBING, {},
        "Water all over the bathroom floor. The neighbour below has a wet ceiling."),
}
# Name, workday of the visit, the crew's note, rating and review. Oldest first, as invoices are.
COMPLETED_JOBS = [
    ("filter_sand", -20, "Changed the sand, backwashed twice and balanced the water.", 5,
        "Clear water again, and photos of every step."),
    ("fuse_board", -17, "Replaced a scorched breaker and gave the oven its own circuit.", 5,
        "Found the fault quickly and explained it clearly."),
    ("hedge", -14, "Cut the hedge back to the wall, mowed and took the cuttings away.", 5,
        "The garden has never looked better."),
    ("basin_trap", -11, "Fitted a new trap and seals. Dry after a ten-minute test.", 5,
        "On time, tidy, and exactly the quoted price."),
    ("shutter", -8, "Fitted stainless hinges and touched up the paint.", 4,
        "A good repair. I would have liked an earlier date."),
    ("deep_clean", -6, "Cleaned throughout, aired the rooms and made up the beds.", 5,
        "Lovely to arrive to a fresh home."),
    ("green_pool", -4, "Shock treatment and a full brush. Safe to swim in two days.", 4,
        "Sorted in one visit while we were in London."),
]
# fmt: on
URGENCIES = {"emergency": Urgency.EMERGENCY, "quoted": Urgency.HIGH, "expired_quote": Urgency.LOW}
# The workday on which each request was submitted and quoted. Lists sort in this order.
SUBMISSION_WORKDAYS = {
    "filter_sand": -22, "fuse_board": -19, "hedge": -16, "declined": -15, "basin_trap": -13,
    "expired_quote": -13, "shutter": -10, "cancelled": -9, "deep_clean": -8, "green_pool": -6,
    "revision": -5, "awaiting_approval": -4, "overdue": -4, "paused": -3, "on_site": -3,
    "flagged_check_in": -3, "accepted": -2, "scheduled_later": -2, "scheduled_tomorrow": -2,
    "scheduled_today": -2, "en_route": -2, "quoted": -1,
}  # fmt: skip

Jobs = dict[str, JobScript]


async def create_submitted_job(seeder: Seeder, name: str, at: datetime) -> JobScript:
    property_name, category, _, description = REQUESTS[name]
    urgency = URGENCIES.get(name, Urgency.NORMAL)
    return await submit_request(seeder, name, at, property_name, category, description, urgency)


async def create_quoted_job(seeder: Seeder, name: str) -> JobScript:
    workday, minute = SUBMISSION_WORKDAYS[name], len(seeder.request_ids) * 2
    job = await create_submitted_job(seeder, name, get_working_time(workday, 9, minute))
    await job.send_quote(get_working_time(workday, 11, minute), REQUESTS[name][2])
    return job


async def schedule_job(jobs: Jobs, name: str, scheduled_at: datetime) -> JobScript:
    job, workday = jobs[name], SUBMISSION_WORKDAYS[name]
    await job.accept_quote(get_working_time(workday, 13, 24))
    await job.book_visit(get_working_time(workday, 16, 5), scheduled_at)
    return job


async def close_requests(jobs: Jobs) -> None:
    for name, workday, note, rating, comment in COMPLETED_JOBS:
        scheduled_at = get_working_time(workday, 10)
        job = await schedule_job(jobs, name, scheduled_at)
        await job.perform_work(scheduled_at, note, pause=name == "filter_sand")
        await job.approve_work(get_working_time(workday, 19, 12), rating, comment)
    await jobs["declined"].decline_quote(get_working_time(-14, 18, 40))
    job = await schedule_job(jobs, "cancelled", get_working_time(-7, 12))
    await job.cancel_request(get_working_time(-8, 8, 50))


async def advance_recent_requests(jobs: Jobs) -> None:
    scheduled_at = get_working_time(-2, 12)
    job = await schedule_job(jobs, "revision", scheduled_at)
    await job.perform_work(scheduled_at, "Rehung the shutter and adjusted the catch.")
    await job.request_revision(get_working_time(-1, 9, 15), "It still catches on the sill.")

    scheduled_at = get_working_time(-1, 10)
    job = await schedule_job(jobs, "awaiting_approval", scheduled_at)
    note = "The trap was cracked. Replaced it and both seals, and dried the floor."
    await job.perform_work(scheduled_at, note, pause=True)

    await schedule_job(jobs, "overdue", get_working_time(-1, 16))
    await jobs["accepted"].accept_quote(get_working_time(-1, 18, 2))


async def insert_current_visits(jobs: Jobs) -> None:
    """Work that is under way is timed from the present, whatever the hour."""
    scheduled_at = get_working_time(-1, 16)
    job = await schedule_job(jobs, "paused", scheduled_at)
    await job.start_work(scheduled_at)
    note = "The bearing is worn. A new one is on order."
    await job.record_event(get_working_time(-1, 17, 20), VisitEventType.PAUSE, note)

    scheduled_at = round_down_to_quarter_hour(get_recent_time(10))
    for name, distance_m in (("on_site", 18), ("flagged_check_in", 410)):
        job = await schedule_job(jobs, name, scheduled_at)
        await job.start_work(scheduled_at, distance_m)

    scheduled_at = max(scheduled_at + timedelta(hours=1), get_working_time(0, 9))
    job = await schedule_job(jobs, "en_route", scheduled_at)
    await job.record_departure(get_recent_time(4))

    for name, time in (
        ("scheduled_today", max(scheduled_at + timedelta(hours=2), get_working_time(0, 16))),
        ("scheduled_tomorrow", get_working_time(1, 9)),
        ("scheduled_later", get_working_time(2, 11, 30)),
    ):
        await schedule_job(jobs, name, time)


async def insert_records(seeder: Seeder) -> None:
    jobs = {name: await create_quoted_job(seeder, name) for name in SUBMISSION_WORKDAYS}
    await create_submitted_job(seeder, "submitted", get_recent_time(170))
    await create_submitted_job(seeder, "emergency", get_recent_time(12))
    await close_requests(jobs)
    expires_at = get_working_time(SUBMISSION_WORKDAYS["expired_quote"], 12) + QUOTE_VALIDITY
    async with seeder.open_transaction(at=expires_at) as context:
        await expire_next_quote(context)
    await advance_recent_requests(jobs)
    await insert_current_visits(jobs)
