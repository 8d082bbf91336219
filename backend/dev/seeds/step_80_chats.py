"""Conversations, crew positions, and a feed in which only recent entries are unread."""

from datetime import datetime
from io import BytesIO
from uuid import UUID

from reportlab.pdfgen.canvas import Canvas
from sqlalchemy import select, update

from dev.drawings import Scene, draw_photo
from dev.logins import CARMEN, INES, KARIN, MATEO, OLIVER, Login
from dev.schedule import get_recent_time, get_working_time
from dev.seed import Seeder
from jacaranda.models.files import FilePurpose
from jacaranda.models.notifications import Notification
from jacaranda.models.threads import ChatThread, ThreadStatus
from jacaranda.models.visit_evidence import PhotoPhase
from jacaranda.models.visits import Visit
from jacaranda.schemas.threads import MAX_SEQUENCE, MessageInput, ThreadInput
from jacaranda.schemas.tracking import PositionInput
from jacaranda.services import files, messages, threads, tracking

# A text, or a file's name and content.
Content = str | tuple[str, bytes]
# The crew's offset from the property, in degrees of latitude and longitude.
POSITION_OFFSETS = {"en_route": (-0.0061, 0.0088), "on_site": (-0.00012, 0.00014)}


def build_policy_pdf() -> bytes:
    buffer = BytesIO()
    canvas = Canvas(buffer)
    canvas.drawString(72, 760, "Home insurance policy: Villa Azahar")
    canvas.save()
    return buffer.getvalue()


async def send_messages(
    seeder: Seeder, thread_id: UUID, *entries: tuple[Login, datetime, Content]
) -> None:
    """Each sender reads the thread before answering."""
    for login, at, content in entries:
        actor = seeder.actors[login]
        async with seeder.open_transaction(at=at) as context:
            await threads.mark_thread_read(context, actor, thread_id, MAX_SEQUENCE)
            if isinstance(content, str):
                form = MessageInput(text=content)
            else:
                file = await files.store_upload(context, actor.id, FilePurpose.CHAT, *content)
                form = MessageInput(file_key=await files.insert_file(context, file))
        async with seeder.open_transaction(at=at) as context:
            await messages.send_message(context, actor, thread_id, form)


async def get_request_thread_id(seeder: Seeder, name: str) -> UUID:
    async with seeder.open_transaction() as context:
        statement = select(ChatThread.id).filter_by(request_id=seeder.request_ids[name])
        return (await context.session.scalars(statement)).one()


async def create_support_thread(seeder: Seeder, login: Login, subject: str) -> UUID:
    async with seeder.open_transaction(days_ago=14) as context:
        form = ThreadInput(subject=subject)
        return await threads.create_thread(context, seeder.actors[login], form)


async def insert_request_chats(seeder: Seeder) -> None:
    photo = ("basin.jpg", draw_photo(Scene.SINK, PhotoPhase.BEFORE, 0))
    await send_messages(
        seeder,
        await get_request_thread_id(seeder, "en_route"),
        (KARIN, get_working_time(-1, 17, 2), "Could you look at this basin while you are there?"),
        (KARIN, get_working_time(-1, 17, 3), photo),
        (INES, get_working_time(-1, 17, 20), "Of course. Mateo will check it and tell you."),
        (KARIN, get_recent_time(25), "Thank you! The heater is in the utility room."),
        (MATEO, get_recent_time(4), "Hello Karin, I am on my way. About 15 minutes."),
    )
    await send_messages(
        seeder,
        await get_request_thread_id(seeder, "scheduled_tomorrow"),
        (CARMEN, get_working_time(-1, 12, 40), "Shall I take the palm cuttings away?"),
        (KARIN, get_working_time(-1, 13, 5), "Yes please, and leave the lavender as it is."),
    )


async def insert_support_chats(seeder: Seeder) -> None:
    thread_id = await create_support_thread(seeder, KARIN, "Insurance papers")
    await send_messages(
        seeder,
        thread_id,
        (KARIN, get_working_time(-7, 10, 12), "Do you need a copy of our home insurance?"),
        (INES, get_working_time(-7, 10, 31), "It helps if there is ever a leak. Send it here."),
        (KARIN, get_working_time(-7, 11, 2), ("Försäkring 2027.pdf", build_policy_pdf())),
    )
    async with seeder.open_transaction(at=get_working_time(-7, 11, 30)) as context:
        await threads.mark_thread_read(context, seeder.actors[INES], thread_id, MAX_SEQUENCE)
        await threads.set_thread_status(
            context, seeder.actors[INES], thread_id, ThreadStatus.CLOSED
        )
    await send_messages(
        seeder,
        await create_support_thread(seeder, OLIVER, "Paying from a UK account"),
        (OLIVER, get_recent_time(95), "Can I pay by direct debit from my bank in London?"),
    )


async def insert_positions(seeder: Seeder) -> None:
    async with seeder.open_transaction() as context:
        for name, (lat_offset, lng_offset) in POSITION_OFFSETS.items():
            statement = select(Visit).filter_by(request_id=seeder.request_ids[name])
            visit = (await context.session.scalars(statement)).one()
            lat, lng = visit.property.lat or 0, visit.property.lng or 0
            form = PositionInput(lat=lat + lat_offset, lng=lng + lng_offset)
            await tracking.record_position(context, seeder.actors[MATEO], visit.id, form)


async def insert_records(seeder: Seeder) -> None:
    await insert_request_chats(seeder)
    await insert_support_chats(seeder)
    await insert_positions(seeder)
    async with seeder.open_transaction() as context:
        is_old = Notification.created_at < get_working_time(-1, 11)
        await context.session.execute(
            update(Notification).where(is_old).values(read_at=context.now)
        )
