"""The declarations that `tests/access/` makes and `test_route_access.py` checks."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field

from tests.support.jobs import Job

OWNER, CREW, SUPPORT = {"owner"}, {"crew"}, {"support"}
ANY_USER = OWNER | CREW | SUPPORT
PUBLIC = ANY_USER | {"anonymous"}


@dataclass(frozen=True)
class Call:
    # Path parameters, beyond the job's property_id, request_id, quote_id and visit_id.
    ids: dict = field(default_factory=dict)
    json: dict | None = None


@dataclass(frozen=True)
class Rule:
    roles: set[str]
    # Builds a well-formed call on the records of a finished job.
    build_call: Callable[[Job], Awaitable[Call]] | None = None
    # A constant body, where the call needs no record of its own.
    json: dict | None = None
    # True when the path names a record that every user in `roles` may see.
    is_shared: bool = False
