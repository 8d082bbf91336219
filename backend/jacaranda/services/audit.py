"""Records who changed prices, people, money or settings, and when."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import select
from sqlalchemy.orm import aliased

from jacaranda.core.localization import translate_text
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.audit import AuditArea, AuditEntry
from jacaranda.models.users import User
from jacaranda.schemas.audit import AuditEntryResponse, FieldChange
from jacaranda.schemas.base import Page
from jacaranda.services.context import Actor, Context


def record_audit_entry(
    context: Context,
    actor: Actor,
    area: AuditArea,
    title_key: str,
    *,
    subject: str = "",
    subject_user_id: UUID | None = None,
    amount_cents: int | None = None,
    changes: Sequence[FieldChange] = (),
) -> None:
    """Add an entry to the caller's transaction.

    The text at the locale key `title_key` may use {subject}, and {name} for the name of
    `subject_user_id`. The entry is erased with that user; `subject` outlives every account, so it
    must hold no personal data.
    """
    context.session.add(
        AuditEntry(
            actor_id=actor.id,
            area=area,
            title_key=title_key,
            subject=subject,
            subject_user_id=subject_user_id,
            amount_cents=amount_cents,
            changes=[change.model_dump() for change in changes],
            created_at=context.now,
        )
    )


def list_changes(record: object, values: Mapping[str, Any]) -> list[FieldChange]:
    """Return the entries of `values` that differ from the attributes of `record`."""
    return [
        FieldChange(
            field=to_camel(name),
            before=to_jsonable_python(getattr(record, name)),
            after=to_jsonable_python(value),
        )
        for name, value in values.items()
        if getattr(record, name) != value
    ]


def apply_changes(record: object, values: Mapping[str, Any]) -> list[FieldChange]:
    """Set the attributes of `record` to `values`, and return what changed."""
    changes = list_changes(record, values)
    for name, value in values.items():
        setattr(record, name, value)
    return changes


async def list_audit_entries(
    context: Context, agent: Actor, area: AuditArea | None, page: PageQuery
) -> Page[AuditEntryResponse]:
    actor, subject_user = aliased(User), aliased(User)
    statement = (
        select(AuditEntry, actor.name, subject_user.name)
        .outerjoin(actor, actor.id == AuditEntry.actor_id)
        .outerjoin(subject_user, subject_user.id == AuditEntry.subject_user_id)
    )
    if area:
        statement = statement.where(AuditEntry.area == area)
    rows, next_cursor = await fetch_page(
        context.session, statement, page, [AuditEntry.created_at, AuditEntry.id]
    )
    items = [
        AuditEntryResponse(
            id=entry.id,
            area=entry.area,
            title=translate_text(agent.locale, entry.title_key, subject=entry.subject, name=name),
            actor_name=actor_name,
            amount_cents=entry.amount_cents,
            changes=entry.changes,
            created_at=entry.created_at,
        )
        for entry, actor_name, name, *_ in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
