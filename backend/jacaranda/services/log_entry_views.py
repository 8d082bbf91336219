"""Builds the responses of log entries with a constant number of statements."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from jacaranda.models.invoices import Invoice
from jacaranda.models.log_entries import LogEntry
from jacaranda.models.users import User
from jacaranda.models.visit_evidence import Photo, PhotoPhase
from jacaranda.models.visits import Visit
from jacaranda.schemas.base import get_record_fields
from jacaranda.schemas.log_entries import (
    LogEntryAction,
    LogEntryResponse,
    LoggedPhoto,
    LoggedVisit,
)
from jacaranda.services.context import Context


def list_allowed_actions(entry: LogEntry) -> list[LogEntryAction]:
    """An automatic entry is evidence of approved work, so only its colour can change."""
    return ["change_colour"] if entry.visit_id else ["edit", "change_colour", "delete"]


async def _load_photos(context: Context, visit_ids: list[UUID]) -> dict[UUID, list[LoggedPhoto]]:
    photos = await context.session.scalars(
        select(Photo)
        .where(Photo.visit_id.in_(visit_ids), Photo.flag.is_(None))
        .where(Photo.phase != PhotoPhase.DURING)
        .ext(distinct_on(Photo.visit_id, Photo.phase))
        # In descending order, "before" precedes "after".
        .order_by(Photo.visit_id, Photo.phase.desc(), Photo.id)
    )
    photos_by_visit_id = defaultdict(list)
    for photo in photos:
        photos_by_visit_id[photo.visit_id].append(LoggedPhoto.model_validate(photo))
    return photos_by_visit_id


async def _load_visits(context: Context, visit_ids: list[UUID]) -> dict[UUID, LoggedVisit]:
    if not visit_ids:
        return {}
    photos = await _load_photos(context, visit_ids)
    rows = await context.session.execute(
        select(Visit.id, Visit.request_id, User.name.label("crew_name"), Invoice.total_cents)
        .outerjoin(User, User.id == Visit.crew_id)
        .outerjoin(Invoice, Invoice.visit_id == Visit.id)
        .where(Visit.id.in_(visit_ids))
    )
    return {row.id: LoggedVisit(**row._asdict(), photos=photos[row.id]) for row in rows}


async def build_log_entry_responses(
    context: Context, entries: Sequence[LogEntry]
) -> list[LogEntryResponse]:
    visits = await _load_visits(context, [entry.visit_id for entry in entries if entry.visit_id])
    return [
        LogEntryResponse.model_validate(
            get_record_fields(LogEntryResponse, entry)
            | {
                "visit": entry.visit_id and visits.get(entry.visit_id),
                "allowed_actions": list_allowed_actions(entry),
            }
        )
        for entry in entries
    ]
