"""Runs the `insert_records(seeder)` of every module in `dev.seeds`, in name order."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from uuid import UUID

from dev.gateways import Fakes
from dev.logins import Login
from jacaranda.core.modules import import_submodules
from jacaranda.core.settings import Settings
from jacaranda.jobs.outbox import dispatch_outbox
from jacaranda.jobs.scheduler import run_due_jobs
from jacaranda.main import open_runtime
from jacaranda.services.context import Actor, Context, Runtime


@dataclass
class Seeder:
    runtime: Runtime
    fakes: Fakes
    actors: dict[Login, Actor] = field(default_factory=dict)
    property_ids: dict[str, UUID] = field(default_factory=dict)

    @asynccontextmanager
    async def open_transaction(self, *, days_ago: float = 0) -> AsyncIterator[Context]:
        """Open a transaction in the past, and deliver its side effects afterwards."""
        self.fakes.clock.set_time(datetime.now(UTC) - timedelta(days=days_ago))
        async with self.runtime.open_transaction() as context:
            yield context
        await dispatch_outbox(self.runtime, context.outbox_message_ids)


async def seed_database(settings: Settings) -> None:
    fakes = Fakes()
    async with open_runtime(settings, fakes.build_gateways(settings.file_storage_url)) as runtime:
        seeder = Seeder(runtime, fakes)
        for module in import_submodules("dev.seeds"):
            await module.insert_records(seeder)
        fakes.clock.set_time(datetime.now(UTC))
        await run_due_jobs(runtime)
