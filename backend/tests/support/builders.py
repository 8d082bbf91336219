"""Builders for users, properties and files."""

from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image

from jacaranda.core.security import hash_password
from jacaranda.models.payments import PaymentMethod, PaymentMethodKind
from jacaranda.models.professionals import Professional
from jacaranda.models.users import Role
from jacaranda.services.auth import insert_user
from jacaranda.services.auth_tokens import issue_token
from tests.support.harness import ApiUser, read_body

PASSWORD = "correct horse"
PROPERTY_POSITION = {"lat": 36.5957, "lng": -4.6373}


async def create_user(harness, role, name, **columns):
    password_hash = await hash_password(harness.runtime.settings, PASSWORD)
    email = f"{role}-{uuid4().hex[:8]}@example.com"
    async with harness.runtime.open_transaction() as context:
        user = await insert_user(
            context, role=role, name=name, email=email, password_hash=password_hash
        )
        for column, value in columns.items():
            setattr(user, column, value)
        return ApiUser(harness.client, str(user.id), user.email, issue_token(context, user.id))


async def create_owner(harness, name="Karin Lindqvist", **columns):
    return await create_user(harness, Role.OWNER, name, **columns)


async def create_support_agent(harness, name="Inés Navarro"):
    return await create_user(harness, Role.SUPPORT, name)


async def create_crew(harness, name="Mateo Ruiz", **profile):
    crew = await create_user(harness, Role.CREW, name)
    async with harness.runtime.open_transaction() as context:
        profile = {"vetted": True, "categories": ["pool"]} | profile
        context.session.add(Professional(user_id=UUID(crew.id), **profile))
    return crew


async def create_default_card(harness, owner):
    async with harness.runtime.open_transaction() as context:
        context.session.add(
            PaymentMethod(
                owner_id=UUID(owner.id),
                kind=PaymentMethodKind.CARD,
                label="Visa 4242",
                is_default=True,
                provider_ref="card_1",
            )
        )


def build_property_input(**overrides):
    fields = {"name": "Villa Azahar", "address": "Calle del Naranjo 7, Mijas", "type": "villa"}
    return fields | PROPERTY_POSITION | overrides


async def create_property(owner, **overrides):
    return read_body(await owner.post("/properties", build_property_input(**overrides)))


def build_jpeg(size=(40, 30), **save_options):
    buffer = BytesIO()
    Image.new("RGB", size, "teal").save(buffer, "JPEG", **save_options)
    return buffer.getvalue()


async def upload_file(user, content, purpose="photo", name="photo.jpg", key=None):
    form = {"files": {"file": (name, content)}, "data": {"purpose": purpose}}
    return await user.post("/files", key=key, **form)


async def create_photo(user):
    return read_body(await upload_file(user, build_jpeg()))["fileKey"]
