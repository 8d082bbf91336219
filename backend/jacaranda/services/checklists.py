from uuid import UUID

from sqlalchemy import select

from jacaranda.core.errors import InvalidInputError
from jacaranda.core.localization import Locale, translate_text
from jacaranda.models.price_items import Category
from jacaranda.models.visit_reports import ChecklistAnswer
from jacaranda.models.visits import Visit, VisitStatus
from jacaranda.schemas.visit_reports import ChecklistInput
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import publish_invalidation
from jacaranda.services.visit_work import has_assignment_ended, lock_crew_visit

CHECKLIST_ITEMS: dict[Category, tuple[str, ...]] = {
    Category.POOL: ("surface", "walls", "baskets", "filter", "pump", "water_level"),
    Category.GARDEN: ("lawn", "hedges", "weeds", "irrigation", "plant_health", "green_waste"),
    Category.INSPECTION: (
        "doors_windows",
        "leaks",
        "damp",
        "taps",
        "electricity",
        "pests",
        "outside",
        "post",
        "locked_up",
    ),
}


def get_checklist_label(locale: Locale, item: str) -> str:
    return translate_text(locale, f"home_care.checklist.{item}")


def may_overwrite_report(visit: Visit, crew: Actor) -> bool:
    """Late evidence from a former crew, or after approval, only fills what is still missing."""
    return not has_assignment_ended(visit, crew) and visit.status is not VisitStatus.APPROVED


def publish_report_change(context: Context, visit: Visit) -> None:
    publish_invalidation(context, "visit-reports", visit.id, [visit.owner_id, visit.crew_id])


async def record_answers(
    context: Context, crew: Actor, visit_id: UUID, form: ChecklistInput
) -> UUID:
    visit, _ = await lock_crew_visit(context, crew, visit_id)
    results = {answer.item: answer.result for answer in form.answers}
    if unknown_items := sorted(set(results) - set(CHECKLIST_ITEMS.get(visit.category, ()))):
        detail = f"items={unknown_items} are not on the checklist of category={visit.category}"
        raise InvalidInputError("unknown_checklist_item", detail, "answers")
    stored = await context.session.scalars(select(ChecklistAnswer).filter_by(visit_id=visit_id))
    answers_by_item = {answer.item: answer for answer in stored}
    for item, result in results.items():
        if item in answers_by_item and not may_overwrite_report(visit, crew):
            continue
        answer = answers_by_item.get(item) or ChecklistAnswer(visit_id=visit_id, item=item)
        answer.result, answer.crew_id, answer.received_at = result, crew.id, context.now
        context.session.add(answer)
    publish_report_change(context, visit)
    return visit.id
