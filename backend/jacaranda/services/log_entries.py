"""The logbook: search, and the owner's manual entries."""

import re
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import Text, exists, func, select

from jacaranda.core.errors import ConflictError, InvalidInputError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.log_entries import LogEntry, LogEntryColour, LogEntryKind
from jacaranda.models.properties import Property
from jacaranda.schemas.base import Page
from jacaranda.schemas.log_entries import (
    LogEntryAction,
    LogEntryInput,
    LogEntryPatch,
    LogEntryResponse,
)
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import publish_invalidation
from jacaranda.services.log_entry_views import build_log_entry_responses, list_allowed_actions
from jacaranda.services.properties import get_property
from jacaranda.services.scopes import Scope, build_property_scope, get_scoped_record

DEFAULT_COLOURS = {
    LogEntryKind.VISIT: LogEntryColour.BLUE,
    LogEntryKind.INSTALLATION: LogEntryColour.GREEN,
    LogEntryKind.REPAIR: LogEntryColour.ORANGE,
    LogEntryKind.NOTE: LogEntryColour.GREY,
}


@dataclass(frozen=True)
class LogEntryFilter:
    """An entry must hold every word of `search`. Both dates are inclusive."""

    search: str
    colours: Collection[LogEntryColour]
    start_date: date | None
    end_date: date | None


def _build_word_condition(word: str) -> Scope:
    escaped_word = re.sub(r"[\\%_]", r"\\\g<0>", word)
    return LogEntry.search_text.like(func.normalize_search_text(f"%{escaped_word}%", type_=Text))


def _build_conditions(filters: LogEntryFilter) -> list[Scope]:
    start_date, end_date = filters.start_date, filters.end_date
    if start_date and end_date and start_date > end_date:
        detail = f"start_date={start_date} is after end_date={end_date}"
        raise InvalidInputError("invalid_date_range", detail, "endDate")
    conditions = [_build_word_condition(word) for word in filters.search.split()]
    if filters.colours:
        conditions.append(LogEntry.colour.in_(filters.colours))
    if start_date:
        conditions.append(LogEntry.date >= start_date)
    if end_date:
        conditions.append(LogEntry.date <= end_date)
    return conditions


async def list_log_entries(
    context: Context, owner: Actor, property_id: UUID, filters: LogEntryFilter, page: PageQuery
) -> Page[LogEntryResponse]:
    await get_property(context, owner, property_id)
    statement = select(LogEntry).filter_by(property_id=property_id)
    rows, next_cursor = await fetch_page(
        context.session,
        statement.where(*_build_conditions(filters)),
        page,
        [LogEntry.date, LogEntry.id],
    )
    items = await build_log_entry_responses(context, [row.LogEntry for row in rows])
    return Page(items=items, next_cursor=next_cursor)


async def _get_log_entry(
    context: Context, owner: Actor, entry_id: UUID, *, lock: bool = False
) -> LogEntry:
    scope = exists().where(Property.id == LogEntry.property_id, build_property_scope(owner))
    return await get_scoped_record(context, LogEntry, entry_id, scope, lock=lock)


async def get_log_entry_detail(context: Context, owner: Actor, entry_id: UUID) -> LogEntryResponse:
    entry = await _get_log_entry(context, owner, entry_id)
    [response] = await build_log_entry_responses(context, [entry])
    return response


async def create_log_entry(
    context: Context, owner: Actor, property_id: UUID, form: LogEntryInput
) -> UUID:
    await get_property(context, owner, property_id, lock=True)
    entry = LogEntry(
        **form.model_dump(exclude={"colour"}),
        colour=form.colour or DEFAULT_COLOURS[form.kind],
        property_id=property_id,
    )
    context.session.add(entry)
    publish_invalidation(context, "properties", property_id, [owner.id])
    return entry.id


def _check_action(entry: LogEntry, action: LogEntryAction) -> None:
    if action not in list_allowed_actions(entry):
        detail = f"LogEntry id={entry.id} with visit_id={entry.visit_id} refuses action={action}"
        raise ConflictError("automatic_log_entry", detail)


async def update_log_entry(
    context: Context, owner: Actor, entry_id: UUID, patch: LogEntryPatch
) -> None:
    entry = await _get_log_entry(context, owner, entry_id, lock=True)
    changes = patch.model_dump(exclude_none=True)
    _check_action(entry, "edit" if changes.keys() - {"colour"} else "change_colour")
    for name, value in changes.items():
        setattr(entry, name, value)
    publish_invalidation(context, "properties", entry.property_id, [owner.id])


async def delete_log_entry(context: Context, owner: Actor, entry_id: UUID) -> None:
    entry = await _get_log_entry(context, owner, entry_id, lock=True)
    _check_action(entry, "delete")
    await context.session.delete(entry)
    publish_invalidation(context, "properties", entry.property_id, [owner.id])
