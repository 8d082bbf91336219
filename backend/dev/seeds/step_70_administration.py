"""Changes by support, which fill the audit log and give the team a member of each status."""

from sqlalchemy import select

from dev.logins import INES
from dev.schedule import get_working_time
from dev.seed import Seeder
from jacaranda.models.price_items import PriceItem
from jacaranda.schemas.operator_settings import OperatorSettingsPatch
from jacaranda.schemas.price_items import PriceItemInput, PriceItemPatch
from jacaranda.schemas.team import InvitationInput
from jacaranda.services import price_items, team
from jacaranda.services.operator_settings import update_settings

FORMER_MEMBER = {"name": "Pablo Serrano", "email": "pablo@example.com", "categories": ["handyman"]}
NEW_MEMBER = {"name": "Lucía Herrera", "email": "lucia@example.com", "categories": ["cleaning"]}
NEW_ITEM = {
    "code": "HAN-BLIND",
    "label": "Roller blind repair",
    "labels": {"es": "Reparación de persiana", "de": "Rollladenreparatur"},
    "category": "handyman",
    "unitCents": 6500,
}


async def insert_records(seeder: Seeder) -> None:
    agent = seeder.actors[INES]
    async with seeder.open_transaction(at=get_working_time(-21, 9)) as context:
        invitation = InvitationInput.model_validate({"role": "crew"} | FORMER_MEMBER)
        former_member_id = await team.invite_member(context, agent, invitation)
    async with seeder.open_transaction(at=get_working_time(-12, 16)) as context:
        await team.deactivate_member(context, agent, former_member_id)
    async with seeder.open_transaction(at=get_working_time(-6, 11)) as context:
        await update_settings(context, agent, OperatorSettingsPatch(service_area_radius_km=110))
        await price_items.create_item(context, agent, PriceItemInput.model_validate(NEW_ITEM))
    async with seeder.open_transaction(at=get_working_time(-2, 12)) as context:
        item_ids = await context.session.scalars(select(PriceItem.id).filter_by(code="GAR-PALM"))
        patch = PriceItemPatch(unit_cents=9800)
        await price_items.update_item(context, agent, item_ids.one(), patch)
    async with seeder.open_transaction(at=get_working_time(-1, 10)) as context:
        invitation = InvitationInput.model_validate({"role": "crew"} | NEW_MEMBER)
        await team.invite_member(context, agent, invitation)
