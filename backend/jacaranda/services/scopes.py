"""Authorization as query conditions: each function matches the rows that `actor` may see."""

from typing import TypeVar, cast
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Uuid,
    any_,
    bindparam,
    exists,
    false,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.orm import aliased

from jacaranda.core.errors import NotFoundError
from jacaranda.core.localization import Locale
from jacaranda.models.base import Record
from jacaranda.models.properties import Property
from jacaranda.models.requests import ServiceRequest
from jacaranda.models.threads import ChatThread
from jacaranda.models.users import Role
from jacaranda.models.visits import Visit, VisitStatus
from jacaranda.services.context import Actor, Context

RecordT = TypeVar("RecordT", bound=Record)
Scope = ColumnElement[bool]


def create_placeholder_actor(role: Role) -> Actor:
    """Return an actor whose id is the parameter `actor_id`, for a statement that is built once."""
    return Actor(cast(UUID, bindparam("actor_id", type_=Uuid)), role, Locale.ENGLISH)


async def get_scoped_record(
    context: Context, model: type[RecordT], record_id: UUID, scope: Scope, *, lock: bool = False
) -> RecordT:
    """Return the row of `model` with `record_id` if it is within `scope`, else raise a 404."""
    statement = select(model).where(model.id == record_id, scope)
    record = await context.session.scalar(add_row_lock(statement, model) if lock else statement)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def add_row_lock(
    statement: Select[RecordT], model: type[RecordT], *, skip_locked: bool = False
) -> Select[RecordT]:
    """Lock the selected rows of `model`, and reload any that the session already holds."""
    locking = statement.with_for_update(of=model, key_share=True, skip_locked=skip_locked)
    return locking.execution_options(populate_existing=True)


def build_property_scope(actor: Actor) -> Scope:
    scopes = {Role.OWNER: Property.owner_id == actor.id, Role.CREW: false(), Role.SUPPORT: true()}
    return scopes[actor.role]


def build_request_scope(actor: Actor) -> Scope:
    """A crew member sees the request's description and photos on the visit, never its prices."""
    if actor.role is Role.OWNER:
        return ServiceRequest.owner_id == actor.id
    return true() if actor.role is Role.SUPPORT else false()


def build_visit_scope(actor: Actor) -> Scope:
    if actor.role is Role.SUPPORT:
        return true()
    return (Visit.owner_id if actor.role is Role.OWNER else Visit.crew_id) == actor.id


def build_evidence_scope(crew: Actor) -> Scope:
    """The visits for which `crew` may submit evidence, which includes reassigned ones."""
    return or_(Visit.crew_id == crew.id, Visit.former_crew_ids.contains([crew.id]))


def select_assigned_request_ids(crew: Actor) -> Select[UUID | None]:
    """Select the requests whose latest visit is assigned to `crew` and is not cancelled."""
    visit, next_visit = aliased(Visit), aliased(Visit)
    return select(visit.request_id).where(
        visit.crew_id == crew.id,
        visit.status != VisitStatus.CANCELLED,
        ~exists().where(
            next_visit.request_id == visit.request_id, next_visit.previous_visit_id == visit.id
        ),
    )


def build_thread_scope(actor: Actor) -> Scope:
    if actor.role is Role.SUPPORT:
        return true()
    is_own_thread = ChatThread.user_id == actor.id
    if actor.role is Role.OWNER:
        return is_own_thread
    # Under OR, PostgreSQL uses an index for an array but not for a subquery.
    request_ids = func.array(select_assigned_request_ids(actor).scalar_subquery())
    return or_(is_own_thread, ChatThread.request_id == any_(request_ids))
