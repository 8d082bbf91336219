"""What a service function receives: the transaction, the current time and the caller."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from jacaranda.core.database import Database
from jacaranda.core.localization import Locale
from jacaranda.core.settings import Settings
from jacaranda.gateways import Gateways
from jacaranda.models.users import Role

EVENT_CHANNEL = "jacaranda_events"
_NOTIFY = select(
    func.pg_notify(EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


@dataclass(frozen=True)
class Actor:
    """The authenticated user."""

    id: UUID
    role: Role
    locale: Locale
    token_id: UUID | None = None


@dataclass
class Context:
    runtime: "Runtime"
    session: AsyncSession
    now: datetime
    outbox_message_ids: list[UUID] = field(default_factory=list)
    event_payloads: list[str] = field(default_factory=list)
    # For a due job: the records to skip, and the one that this transaction works on.
    failed_record_ids: Sequence[UUID] = ()
    due_record_id: UUID | None = None


@dataclass(frozen=True)
class Runtime:
    """The dependencies that live as long as the process."""

    settings: Settings
    gateways: Gateways
    database: Database
    # When set, receives the id of each outbox message that a transaction commits.
    committed_message_ids: list[UUID] | None = None

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[Context]:
        """Commit on exit, or roll back on an exception. The first statement takes a connection."""
        async with self.database.create_session() as session:
            context = Context(self, session, self.gateways.clock.get_current_time())
            yield context
            if context.event_payloads:
                await session.execute(_NOTIFY, {"payloads": context.event_payloads})
            await session.commit()
        if self.committed_message_ids is not None:
            self.committed_message_ids.extend(context.outbox_message_ids)

    @asynccontextmanager
    async def open_autocommit(self) -> AsyncIterator[Context]:
        """For reads, and for a single statement that must outlive the caller's transaction."""
        async with self.database.create_autocommit_session() as session:
            yield Context(self, session, self.gateways.clock.get_current_time())
