"""Takes a seeded request through the services, one step at a time."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from dev.drawings import Scene
from dev.logins import CARMEN, INES, JAVIER, MATEO, Login
from dev.seed import Seeder
from jacaranda.models.price_items import Category
from jacaranda.models.requests import Urgency
from jacaranda.models.visit_evidence import PhotoPhase, VisitEventType
from jacaranda.models.visits import Visit
from jacaranda.schemas.quotes import QuoteInput, QuoteLineInput
from jacaranda.schemas.requests import RequestInput
from jacaranda.schemas.visit_evidence import CheckInInput, VisitEventInput
from jacaranda.schemas.visits import ApprovalInput, AssignmentInput
from jacaranda.services import approvals, check_ins, quotes, requests, scheduling, visit_work
from jacaranda.services.context import Actor

METERS_PER_LATITUDE_DEGREE = 111_195
# The usual crew member and the photo's scene for each category.
CATEGORY_DEFAULTS = {
    Category.POOL: (MATEO, Scene.POOL),
    Category.PLUMBING: (MATEO, Scene.SINK),
    Category.INSPECTION: (MATEO, Scene.LIVING_ROOM),
    Category.GARDEN: (CARMEN, Scene.GARDEN),
    Category.CLEANING: (CARMEN, Scene.LIVING_ROOM),
    Category.ELECTRICAL: (JAVIER, Scene.FUSE_BOARD),
    Category.HANDYMAN: (JAVIER, Scene.SHUTTERS),
    Category.OTHER: (JAVIER, Scene.SHUTTERS),
}


@dataclass
class VisitScript:
    """The steps of a visit. Set `visit_id` to drive a visit that already exists."""

    seeder: Seeder
    owner: Actor
    crew: Login
    scene: Scene
    visit_id: UUID = field(init=False)

    async def record_departure(self, at: datetime) -> None:
        async with self.seeder.open_transaction(at=at) as context:
            await visit_work.record_departure(context, self.seeder.actors[self.crew], self.visit_id)

    async def record_check_in(self, at: datetime, distance_m: int = 18) -> None:
        async with self.seeder.open_transaction(at=at) as context:
            home = (await context.session.get_one(Visit, self.visit_id)).property
            assert home.lat is not None
            assert home.lng is not None
            lat = home.lat + distance_m / METERS_PER_LATITUDE_DEGREE
            form = CheckInInput(lat=lat, lng=home.lng, accuracy_m=9, at=at)
            crew = self.seeder.actors[self.crew]
            await check_ins.record_check_in(context, crew, self.visit_id, form)

    async def record_event(self, at: datetime, event_type: VisitEventType, note: str = "") -> None:
        crew, phase = self.seeder.actors[self.crew], visit_work.EVENT_PHOTO_PHASES[event_type]
        variant = int(event_type is VisitEventType.RESUME)
        photo_key = await self.seeder.upload_photo(crew, self.scene, phase, variant)
        async with self.seeder.open_transaction(at=at) as context:
            form = VisitEventInput(type=event_type, at=at, photo_key=photo_key)
            await visit_work.record_event(context, crew, self.visit_id, form)
            if note:
                await visit_work.set_note(context, crew, self.visit_id, note)

    async def start_work(self, scheduled_at: datetime, distance_m: int = 18) -> None:
        await self.record_check_in(scheduled_at + timedelta(minutes=2), distance_m)
        await self.record_event(scheduled_at + timedelta(minutes=6), VisitEventType.START)

    async def perform_work(self, scheduled_at: datetime, note: str, *, pause: bool = False) -> None:
        """Check in, start and finish within two hours of `scheduled_at`."""
        await self.start_work(scheduled_at)
        if pause:
            await self.record_event(scheduled_at + timedelta(minutes=44), VisitEventType.PAUSE)
            await self.record_event(scheduled_at + timedelta(minutes=63), VisitEventType.RESUME)
        await self.record_event(scheduled_at + timedelta(minutes=108), VisitEventType.FINISH, note)

    async def approve_work(self, at: datetime, rating: int | None, comment: str = "") -> None:
        async with self.seeder.open_transaction(at=at) as context:
            form = ApprovalInput(rating=rating, comment=comment)
            await approvals.approve_visit(context, self.owner, self.visit_id, form)

    async def request_revision(self, at: datetime, reason: str) -> None:
        async with self.seeder.open_transaction(at=at) as context:
            await approvals.request_revision(context, self.owner, self.visit_id, reason)


@dataclass
class JobScript(VisitScript):
    """The steps of a request, which precede those of its visit."""

    request_id: UUID
    quote_id: UUID = field(init=False)

    async def send_quote(self, at: datetime, quantities: dict[str, int]) -> None:
        form = QuoteInput(
            lines=[QuoteLineInput(code=code, qty=qty) for code, qty in quantities.items()]
        )
        async with self.seeder.open_transaction(at=at) as context:
            agent = self.seeder.actors[INES]
            self.quote_id = await quotes.send_quote(context, agent, self.request_id, form)

    async def accept_quote(self, at: datetime) -> None:
        async with self.seeder.open_transaction(at=at) as context:
            await quotes.accept_quote(context, self.owner, self.quote_id)

    async def decline_quote(self, at: datetime) -> None:
        async with self.seeder.open_transaction(at=at) as context:
            await quotes.decline_quote(context, self.owner, self.quote_id)

    async def cancel_request(self, at: datetime) -> None:
        async with self.seeder.open_transaction(at=at) as context:
            await requests.cancel_request(context, self.owner, self.request_id)

    async def book_visit(self, at: datetime, scheduled_at: datetime) -> None:
        form = AssignmentInput(crew_id=self.seeder.actors[self.crew].id, scheduled_at=scheduled_at)
        async with self.seeder.open_transaction(at=at) as context:
            self.visit_id = await scheduling.book_request_visit(
                context, self.seeder.actors[INES], self.request_id, form
            )


async def submit_request(
    seeder: Seeder,
    name: str,
    at: datetime,
    property_name: str,
    category: Category,
    description: str,
    urgency: Urgency = Urgency.NORMAL,
) -> JobScript:
    """Submit a request with two photos, and record its id in `seeder.request_ids[name]`."""
    owner, (crew, scene) = seeder.property_owners[property_name], CATEGORY_DEFAULTS[category]
    form = RequestInput(
        property_id=seeder.property_ids[property_name],
        description=description,
        photo_keys=[
            await seeder.upload_photo(owner, scene, PhotoPhase.BEFORE, variant)
            for variant in (0, 1)
        ],
        category=category,
        urgency=urgency,
        preferred_pro_id=seeder.professional_ids[crew],
    )
    async with seeder.open_transaction(at=at) as context:
        seeder.request_ids[name] = await requests.create_request(context, owner, form)
    return JobScript(seeder, owner, crew, scene, seeder.request_ids[name])
