"""Deletes an account. `data_policy` declares which rows go and which are retained."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Uuid, any_, delete, literal, or_, select, true, union_all
from sqlalchemy.dialects.postgresql import ARRAY

from jacaranda.core.errors import ConflictError
from jacaranda.models.files import StoredFile
from jacaranda.models.notifications import Notification
from jacaranda.models.users import Role, User
from jacaranda.models.visits import ACTIVE_VISIT_STATUSES, Visit, VisitStatus
from jacaranda.services.approvals import complete_visit
from jacaranda.services.auth_tokens import revoke_tokens
from jacaranda.services.billing_privacy import detach_payment_data
from jacaranda.services.context import Actor, Context
from jacaranda.services.data_policy import select_user_row_ids
from jacaranda.services.events import publish_invalidation
from jacaranda.services.files import delete_unattached_files
from jacaranda.services.final_notices import enqueue_final_notices
from jacaranda.services.key_holdings import end_owner_subscriptions
from jacaranda.services.request_transitions import lock_visit
from jacaranda.services.scheduling import cancel_visit, release_crew_visits
from jacaranda.services.scopes import add_row_lock

UNATTACHED_FILE_LIFETIME = timedelta(days=30)
# Notifications to crews and support about these records quote the owner's names and messages.
NOTIFIED_TABLES = (
    "properties",
    "service_requests",
    "visits",
    "plans",
    "chat_threads",
    "key_holdings",
    "leak_alerts",
)
# The notification parameters that hold the name of a crew member or support agent.
NAME_PARAMETERS = ("sender_name", "crew_name")


async def _check_other_support_user(context: Context, agent: Actor) -> None:
    """The locks keep the last two support users from deleting their accounts at the same time."""
    statement = select(User).filter_by(role=Role.SUPPORT, is_active=True).order_by(User.id)
    agents = await context.session.scalars(add_row_lock(statement, User))
    if not any(other.id != agent.id and other.password_hash for other in agents):
        detail = f"user_id={agent.id} is the last support user who can sign in"
        raise ConflictError("last_support_user", detail)


async def _delete_notifications_about(context: Context, user_id: UUID) -> None:
    record_ids = union_all(*(select_user_row_ids(name, user_id) for name in NOTIFIED_TABLES))
    await context.session.execute(
        delete(Notification).where(Notification.resource_id.in_(record_ids))
    )


async def _delete_notifications_naming(context: Context, user_id: UUID) -> None:
    user = await context.session.get_one(User, user_id)
    conditions = [Notification.parameters.contains({key: user.name}) for key in NAME_PARAMETERS]
    await context.session.execute(delete(Notification).where(or_(*conditions)))


async def _settle_visits(context: Context, owner_id: UUID) -> list[Visit]:
    """Approve and invoice the finished visits, and return the unfinished ones, locked."""
    open_statuses = (*ACTIVE_VISIT_STATUSES, VisitStatus.FINISHED)
    visit_ids = await context.session.scalars(
        select(Visit.id)
        .where(Visit.owner_id == owner_id, Visit.status.in_(open_statuses))
        .order_by(Visit.id)
    )
    locked_rows = [await lock_visit(context, visit_id, true()) for visit_id in visit_ids.all()]
    for visit, request in locked_rows:
        if visit.status is VisitStatus.FINISHED:
            await complete_visit(context, visit, request)
    return [visit for visit, _ in locked_rows if visit.status in ACTIVE_VISIT_STATUSES]


async def _end_owner_services(context: Context, owner_id: UUID) -> None:
    """Requests and quotes need no step here, as they are deleted with the owner."""
    unfinished_visits = await _settle_visits(context, owner_id)
    await _delete_notifications_about(context, owner_id)
    for visit in unfinished_visits:
        cancel_visit(context, visit)
    owner = await context.session.get_one(User, owner_id)
    await end_owner_subscriptions(context, owner)
    await enqueue_final_notices(context, owner)
    await detach_payment_data(context, owner_id)
    publish_invalidation(context, "requests", owner_id, [])


async def delete_account(context: Context, actor: Actor) -> None:
    session = context.session
    if actor.role is Role.OWNER:
        await _end_owner_services(context, actor.id)
    else:
        if actor.role is Role.SUPPORT:
            await _check_other_support_user(context, actor)
        await release_crew_visits(context, actor.id)
        await _delete_notifications_about(context, actor.id)
        await _delete_notifications_naming(context, actor.id)
    await revoke_tokens(context, actor.id)

    # This lock waits for uploads in progress and blocks new ones, so `file_keys` is complete.
    await session.execute(select(User.id).filter_by(id=actor.id).with_for_update())
    file_keys = (await session.scalars(select_user_row_ids("stored_files", actor.id))).all()
    await session.execute(delete(User).filter_by(id=actor.id))
    # A file that is still attached is evidence on another user's visit or thread.
    await delete_unattached_files(context, StoredFile.id == any_(literal(file_keys, ARRAY(Uuid))))


async def delete_abandoned_uploads(context: Context) -> bool:
    cutoff = context.now - UNATTACHED_FILE_LIFETIME
    await delete_unattached_files(context, StoredFile.created_at < cutoff)
    return False
