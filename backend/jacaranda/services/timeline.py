"""The vault's timeline, which merges a property's documents and log entries."""

from uuid import UUID

from sqlalchemy import select, union_all

from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.documents import Document
from jacaranda.models.log_entries import LogEntry
from jacaranda.schemas.base import Page
from jacaranda.schemas.documents import DocumentResponse
from jacaranda.schemas.log_entries import LogEntryResponse
from jacaranda.schemas.timeline import TimelineItem
from jacaranda.services.context import Actor, Context
from jacaranda.services.documents import build_document_response
from jacaranda.services.log_entry_views import build_log_entry_responses
from jacaranda.services.properties import get_property

# With the property filter outside the union, PostgreSQL merges the two indexes and stops after
# one page. With a filter in each branch it would sort all of the property's rows.
_SORT_KEYS = union_all(
    select(Document.property_id, Document.date, Document.id),
    select(LogEntry.property_id, LogEntry.date, LogEntry.id),
).subquery()


def _build_item(record: DocumentResponse | LogEntryResponse) -> TimelineItem:
    item_type = "document" if isinstance(record, DocumentResponse) else "log_entry"
    fields = {"id": record.id, "date": record.date, "title": record.title}
    return TimelineItem.model_validate({**fields, "type": item_type, item_type: record})


async def list_timeline_items(
    context: Context, owner: Actor, property_id: UUID, page: PageQuery
) -> Page[TimelineItem]:
    await get_property(context, owner, property_id)
    session, columns = context.session, _SORT_KEYS.c
    statement = select(columns.id).where(columns.property_id == property_id)
    rows, next_cursor = await fetch_page(session, statement, page, [columns.date, columns.id])
    ids = [row.id for row in rows]
    documents = await session.scalars(select(Document).where(Document.id.in_(ids)))
    entries = await session.scalars(select(LogEntry).where(LogEntry.id.in_(ids)))
    records: list[DocumentResponse | LogEntryResponse] = [
        *map(build_document_response, documents),
        *await build_log_entry_responses(context, entries.all()),
    ]
    records.sort(key=lambda record: (record.date, record.id), reverse=True)
    return Page(items=[_build_item(record) for record in records], next_cursor=next_cursor)
