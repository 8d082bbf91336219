"""Runs the `insert_records(seeder)` of every module in `dev.seeds`, in name order."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from uuid import UUID

from dev.drawings import Scene, draw_photo
from dev.gateways import Fakes
from dev.logins import Login
from jacaranda.core.modules import import_submodules
from jacaranda.core.settings import Settings
from jacaranda.jobs.outbox import dispatch_outbox
from jacaranda.jobs.scheduler import run_due_jobs
from jacaranda.main import open_runtime
from jacaranda.models.files import FilePurpose
from jacaranda.models.visit_evidence import PhotoPhase
from jacaranda.services.context import Actor, Context, Runtime
from jacaranda.services.files import insert_file, store_upload


@dataclass
class Seeder:
    runtime: Runtime
    fakes: Fakes
    actors: dict[Login, Actor] = field(default_factory=dict)
    property_ids: dict[str, UUID] = field(default_factory=dict)
    property_owners: dict[str, Actor] = field(default_factory=dict)
    professional_ids: dict[Login, UUID] = field(default_factory=dict)
    request_ids: dict[str, UUID] = field(default_factory=dict)
    photo_keys: dict[tuple[UUID, Scene, PhotoPhase, int], UUID] = field(default_factory=dict)

    @asynccontextmanager
    async def open_transaction(
        self, *, days_ago: float = 0, at: datetime | None = None
    ) -> AsyncIterator[Context]:
        """Open a transaction in the past, and deliver its side effects afterwards."""
        self.fakes.clock.set_time(at or datetime.now(UTC) - timedelta(days=days_ago))
        async with self.runtime.open_transaction() as context:
            yield context
        if context.outbox_message_ids:
            await dispatch_outbox(self.runtime, context.outbox_message_ids)

    async def upload_photo(
        self, uploader: Actor, scene: Scene, phase: PhotoPhase, variant: int = 0
    ) -> UUID:
        """Return the file key of a drawn photo. Equal arguments share one stored file."""
        cache_key = (uploader.id, scene, phase, variant)
        if cache_key not in self.photo_keys:
            content, name = draw_photo(scene, phase, variant), f"{scene}-{phase}.jpg"
            async with self.runtime.open_transaction() as context:
                photo = await store_upload(context, uploader.id, FilePurpose.PHOTO, name, content)
                self.photo_keys[cache_key] = await insert_file(context, photo)
        return self.photo_keys[cache_key]


async def seed_database(settings: Settings) -> None:
    fakes = Fakes()
    async with open_runtime(settings, fakes.build_gateways(settings.file_storage_url)) as runtime:
        seeder = Seeder(runtime, fakes)
        for module in import_submodules("dev.seeds"):
            await module.insert_records(seeder)
        fakes.clock.set_time(datetime.now(UTC))
        await run_due_jobs(runtime)
