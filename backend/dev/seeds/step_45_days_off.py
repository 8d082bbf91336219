from dev.logins import CARMEN, JAVIER
from dev.schedule import get_working_time
from dev.seed import Seeder
from jacaranda.core.clock import get_business_date
from jacaranda.schemas.schedule import DaysOffInput
from jacaranda.services.days_off import create_days_off

# Crew member, and the first and last workday counted from today.
PERIODS = [(JAVIER, 3, 4), (CARMEN, 15, 19)]


async def insert_records(seeder: Seeder) -> None:
    async with seeder.open_transaction(days_ago=10) as context:
        for login, first_workday, last_workday in PERIODS:
            form = DaysOffInput(
                crew_id=seeder.actors[login].id,
                start_date=get_business_date(get_working_time(first_workday, 12)),
                end_date=get_business_date(get_working_time(last_workday, 12)),
            )
            await create_days_off(context, form)
