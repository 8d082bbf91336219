from dev.logins import ANNEKE, CARMEN, JAVIER, KARIN, LOGINS, MATEO, OLIVER, OTHER_OWNERS, STEFAN
from dev.seed import Seeder
from jacaranda.core.security import hash_password
from jacaranda.models.payments import PaymentMethod, PaymentMethodKind
from jacaranda.models.professionals import Professional
from jacaranda.schemas.properties import PropertyInput
from jacaranda.services.auth import insert_user
from jacaranda.services.context import Actor
from jacaranda.services.properties import create_property

PROFESSIONALS = {
    MATEO: {
        "categories": ["pool", "plumbing", "inspection"],
        "languages": ["es", "en"],
        "bio": "Pool and plumbing technician from Mijas, with 14 years on pumps and leaks.",
    },
    CARMEN: {
        "categories": ["garden", "cleaning", "inspection"],
        "languages": ["es", "en", "fr"],
        "bio": "Looks after Mediterranean gardens, and gets homes ready before their owners land.",
    },
    JAVIER: {
        "categories": ["electrical", "handyman", "other"],
        "languages": ["es", "de"],
        "bio": "Licensed electrician for air conditioning, fuse boards, blinds and locks.",
    },
}
VILLA_APPLIANCES = [
    {"kind": "Pool pump", "brand": "AstralPool", "model": "Sena", "installedOn": "2021-05-12"},
    {
        "kind": "Air conditioning",
        "brand": "Daikin",
        "model": "Perfera",
        "installedOn": "2026-12-02",
        "warrantyEndsOn": "2029-12-02",
    },
]
# Owner, name, address, type and coordinates.
PROPERTIES = [
    (KARIN, "Villa Azahar", "Calle del Naranjo 7, 29650 Mijas", "villa", (36.5957, -4.6373)),
    (KARIN, "Ático del Mar", "Paseo Marítimo 41, 29640 Fuengirola", "penthouse", (36.539, -4.621)),
    (OLIVER, "Casa Lucía", "Calle Terraza 18, 29680 Estepona", "townhouse", (36.4276, -5.1459)),
    (OLIVER, "El Olivar", "Camino de Camoján 3, 29602 Marbella", "villa", (36.5221, -4.9012)),
    (ANNEKE, "Finca Almendro", "Camino de Coín 22, 29100 Coín", "villa", (36.6587, -4.7562)),
    (STEFAN, "Mirador Azul", "Calle Bulto 9, 29620 Torremolinos", "apartment", (36.6203, -4.4998)),
]


async def insert_records(seeder: Seeder) -> None:
    async with seeder.open_transaction(days_ago=60) as context:
        for login in [*LOGINS, *OTHER_OWNERS]:
            password_hash = await hash_password(seeder.runtime.settings, login.password)
            user = await insert_user(
                context,
                role=login.role,
                name=login.name,
                email=login.email,
                password_hash=password_hash,
            )
            user.email_confirmed_at = context.now
            seeder.actors[login] = Actor(user.id, user.role, user.locale)

        for login, profile in PROFESSIONALS.items():
            professional = Professional(user_id=seeder.actors[login].id, vetted=True, **profile)
            context.session.add(professional)
            seeder.professional_ids[login] = professional.id
        context.session.add_all(
            PaymentMethod(
                owner_id=seeder.actors[login].id,
                kind=PaymentMethodKind.CARD,
                label="Visa •••• 4242",
                is_default=True,
                provider_ref=f"card_{login.email.partition('@')[0]}",
            )
            for login in (KARIN, *OTHER_OWNERS)
        )
        for login, name, address, property_type, (lat, lng) in PROPERTIES:
            is_villa = property_type == "villa"
            form = PropertyInput.model_validate(
                {"name": name, "address": address, "type": property_type, "lat": lat, "lng": lng}
                | {"systems": ["air_conditioning", *(["pool", "irrigation"] if is_villa else [])]}
                | {"appliances": VILLA_APPLIANCES if is_villa else []}
            )
            seeder.property_owners[name] = seeder.actors[login]
            seeder.property_ids[name] = await create_property(context, seeder.actors[login], form)
