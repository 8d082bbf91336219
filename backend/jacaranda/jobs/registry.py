"""Collects the `JOBS` of every module in `jacaranda.jobs.definitions`."""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass, field
from functools import cache
from uuid import UUID

from jacaranda.core.modules import import_submodules
from jacaranda.services.context import Context, Runtime

# Performs a side effect for a record id. It must be safe to repeat, and opens its own sessions so
# that it holds no connection during a gateway call.
OutboxHandler = Callable[[Runtime, UUID], Awaitable[None]]
# Does one unit of due work in the given transaction, and returns whether to be called again.
# It selects its record with `find_due_record`.
DueJob = Callable[[Context], Awaitable[bool]]


@dataclass(frozen=True)
class Jobs:
    outbox_handlers: Mapping[str, OutboxHandler] = field(default_factory=dict)
    due_jobs: Sequence[DueJob] = ()


@cache
def load_jobs() -> Jobs:
    definitions: list[Jobs] = [
        module.JOBS for module in import_submodules("jacaranda.jobs.definitions")
    ]
    return Jobs(
        {kind: handler for jobs in definitions for kind, handler in jobs.outbox_handlers.items()},
        [due_job for jobs in definitions for due_job in jobs.due_jobs],
    )
