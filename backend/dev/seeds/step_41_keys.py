"""We hold the keys of Villa Azahar, and expect those of Casa Lucía."""

from uuid import UUID

from dev.logins import CARMEN, INES, MATEO
from dev.schedule import get_working_time
from dev.seed import Seeder
from jacaranda.core.pagination import PageQuery
from jacaranda.models.key_holdings import KeyHolding
from jacaranda.schemas.key_holdings import KeyHoldingInput, KeyReceiptInput, KeySignOutInput
from jacaranda.services import access, key_holdings, key_sets

ACCESS_NOTES = {
    "Villa Azahar": "Gate: 4821#\nAlarm: 907733, panel behind the front door\n"
    "Stopcock: green hatch to the left of the garage",
    "El Olivar": "Gate: 1066\nNo alarm. Stopcock in the utility room, under the boiler.",
}


async def sign_up(seeder: Seeder, name: str, key_count: int, days_ago: int) -> UUID:
    form = KeyHoldingInput(property_id=seeder.property_ids[name], keys=key_count)
    async with seeder.open_transaction(days_ago=days_ago) as context:
        return await key_holdings.create_key_holding(context, seeder.property_owners[name], form)


async def insert_records(seeder: Seeder) -> None:
    agent = seeder.actors[INES]
    async with seeder.open_transaction(days_ago=20) as context:
        for name, text in ACCESS_NOTES.items():
            owner, property_id = seeder.property_owners[name], seeder.property_ids[name]
            await access.set_access_notes(context, owner, property_id, text)

    await sign_up(seeder, "Casa Lucía", 2, days_ago=2)
    holding_id = await sign_up(seeder, "Villa Azahar", 3, days_ago=20)
    async with seeder.open_transaction(at=get_working_time(-11, 11, 20)) as context:
        await key_holdings.confirm_receipt(context, agent, holding_id, KeyReceiptInput())
        tag = str((await context.session.get_one(KeyHolding, holding_id)).tag)
    for crew, workday_offset in ((MATEO, -9), (CARMEN, -6), (MATEO, -4)):
        form = KeySignOutInput(tag=tag, crew_id=seeder.actors[crew].id)
        async with seeder.open_transaction(at=get_working_time(workday_offset, 8, 15)) as context:
            await key_sets.sign_out_keys(context, agent, form)
        async with seeder.open_transaction(at=get_working_time(workday_offset, 14, 40)) as context:
            await key_sets.sign_in_keys(context, agent, tag)
    async with seeder.open_transaction() as context:
        await access.list_visit_access(context, seeder.actors[MATEO], PageQuery(limit=20))
