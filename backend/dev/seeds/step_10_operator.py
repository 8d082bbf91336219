from dev.seed import Seeder
from jacaranda.models.operator_settings import OperatorSettings
from jacaranda.models.price_items import Category, PriceItem, PriceUsage
from jacaranda.services.context import Context
from jacaranda.services.operator_settings import get_operator_settings

# Code, category, price in cents, English label and Spanish label.
PRICE_LIST = [
    ("PLU-HOUR", "plumbing", 4000, "Plumber, per hour", "Fontanero, por hora"),
    ("PLU-DRAIN", "plumbing", 8500, "Unblock a drain", "Desatasco de desagüe"),
    ("PLU-HEATER", "plumbing", 14000, "Water heater service", "Revisión del termo"),
    ("ELE-HOUR", "electrical", 4500, "Electrician, per hour", "Electricista, por hora"),
    ("ELE-AC", "electrical", 9000, "Air conditioning service", "Revisión del aire acondicionado"),
    ("POOL-PUMP", "pool", 4000, "Pump repair, per hour", "Reparación de bomba, por hora"),
    ("POOL-SAND", "pool", 12000, "Filter sand change", "Cambio de arena del filtro"),
    ("POOL-SHOCK", "pool", 3000, "Shock treatment", "Tratamiento de choque"),
    ("POOL-CARE", "pool", 3000, "Pool clean and water test", "Limpieza y análisis del agua"),
    ("GAR-HOUR", "garden", 2500, "Gardener, per hour", "Jardinero, por hora"),
    ("GAR-PALM", "garden", 9500, "Palm pruning", "Poda de palmera"),
    ("GAR-CARE", "garden", 5000, "Garden care visit", "Mantenimiento de jardín"),
    ("CLE-HOUR", "cleaning", 2000, "Cleaning, per hour", "Limpieza, por hora"),
    ("CLE-DEEP", "cleaning", 16000, "Deep clean before arrival", "Limpieza a fondo"),
    ("HAN-HOUR", "handyman", 3000, "Handyman, per hour", "Reparaciones, por hora"),
    ("HAN-LOCK", "handyman", 7500, "Lock replacement", "Cambio de cerradura"),
    ("INS-CHECK", "inspection", 3000, "Home check", "Revisión de la vivienda"),
    ("INS-PLAN", "inspection", 3000, "Regular inspection", "Inspección periódica"),
    ("OTH-HOUR", "other", 3500, "General work, per hour", "Trabajos varios, por hora"),
    ("KEY-YEAR", "other", 12000, "Key-holding, per year", "Custodia de llaves, por año"),
]
USAGES = {
    "POOL-CARE": PriceUsage.POOL_PLAN,
    "GAR-CARE": PriceUsage.GARDEN_PLAN,
    "INS-PLAN": PriceUsage.INSPECTION_PLAN,
    "INS-CHECK": PriceUsage.HOME_CHECK,
    "KEY-YEAR": PriceUsage.KEY_HOLDING,
}


async def insert_operator_settings(context: Context) -> OperatorSettings:
    operator = await get_operator_settings(context)
    operator.company_name = "Jacaranda Home Care S.L."
    operator.company_address = "Avenida de Andalucía 12, 29006 Málaga"
    operator.tax_id = "B12345674"
    operator.phone = "+34 951 000 000"
    operator.iban = "ES9121000418450200051332"
    operator.bic = "CAIXESBBXXX"
    operator.creditor_id = "ES11000B12345674"
    operator.callout_cents = 3500
    context.session.add(operator)
    return operator


def insert_price_list(context: Context) -> None:
    context.session.add_all(
        PriceItem(
            code=code,
            category=Category(category),
            unit_cents=unit_cents,
            label=label,
            labels={"es": spanish_label},
            usage=USAGES.get(code),
        )
        for code, category, unit_cents, label, spanish_label in PRICE_LIST
    )


async def insert_records(seeder: Seeder) -> None:
    async with seeder.open_transaction(days_ago=60) as context:
        await insert_operator_settings(context)
        insert_price_list(context)
