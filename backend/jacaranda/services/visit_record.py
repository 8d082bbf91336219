"""The record of a period's visits, which an owner hands to the insurer."""

from datetime import date, timedelta
from uuid import UUID

from jacaranda.core.clock import get_business_day_start
from jacaranda.core.errors import InvalidInputError
from jacaranda.core.rendering import run_rendering
from jacaranda.models.users import User
from jacaranda.models.visits import Visit
from jacaranda.schemas.visit_evidence import PhotoResponse
from jacaranda.schemas.visits import VisitDetail
from jacaranda.services.care_status import PERFORMED_VISIT_STATUSES, select_finish_time
from jacaranda.services.context import Actor, Context, Runtime
from jacaranda.services.files import get_storage_path
from jacaranda.services.operator_settings import get_operator_settings
from jacaranda.services.properties import get_property
from jacaranda.services.visit_record_pdf import RecordedVisit, VisitRecord, render_visit_record
from jacaranda.services.visit_reports import list_visit_reports
from jacaranda.services.visit_views import find_visit_details

MAX_PERIOD_DAYS = 366
MAX_VISIT_PHOTO_COUNT = 4


def _check_period(start_date: date, end_date: date) -> None:
    detail = f"start_date={start_date} and end_date={end_date}"
    if end_date < start_date:
        raise InvalidInputError("end_before_start", f"{detail} are out of order", "endDate")
    if (end_date - start_date).days > MAX_PERIOD_DAYS:
        detail += f" are over max_period_days={MAX_PERIOD_DAYS} apart"
        raise InvalidInputError("period_too_long", detail, "startDate")


def _choose_photos(visit: VisitDetail) -> list[PhotoResponse]:
    """Keep the first photos and the last one, which are those of Start and Finish."""
    photos = [photo for photo in visit.photos if photo.flag is None]
    return [*photos[:-1][: MAX_VISIT_PHOTO_COUNT - 1], *photos[-1:]]


async def _load_record(
    context: Context, owner: Actor, property_id: UUID, start_date: date, end_date: date
) -> VisitRecord:
    home = await get_property(context, owner, property_id)
    finished_at = select_finish_time().correlate(Visit).scalar_subquery()
    visits = await find_visit_details(
        context,
        owner,
        (Visit.property_id == property_id)
        & Visit.status.in_(PERFORMED_VISIT_STATUSES)
        & (finished_at >= get_business_day_start(start_date))
        & (finished_at < get_business_day_start(end_date + timedelta(days=1))),
    )
    reports = await list_visit_reports(context, owner, [visit.id for visit in visits])
    reports_by_visit = {report.visit_id: report for report in reports}
    recorded_visits = [
        RecordedVisit(visit, reports_by_visit[visit.id], _choose_photos(visit)) for visit in visits
    ]
    return VisitRecord(
        locale=owner.locale,
        home=home,
        owner_name=(await context.session.get_one(User, owner.id)).name,
        operator=await get_operator_settings(context),
        start_date=start_date,
        end_date=end_date,
        issued_at=context.now,
        visits=sorted(recorded_visits, key=lambda visit: visit.finished_at),
    )


async def create_visit_record_pdf(
    runtime: Runtime, owner: Actor, property_id: UUID, start_date: date, end_date: date
) -> bytes:
    """No database connection is held while the photos are read and the pages are rendered."""
    _check_period(start_date, end_date)
    async with runtime.open_autocommit() as context:
        record = await _load_record(context, owner, property_id, start_date, end_date)
    storage = runtime.gateways.file_storage
    thumbnails = {
        file_key: await storage.read_object(get_storage_path(file_key, thumbnail=True))
        for file_key in {photo.file_key for visit in record.visits for photo in visit.photos}
    }
    return await run_rendering(render_visit_record, record, thumbnails)
