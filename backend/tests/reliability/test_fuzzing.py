"""No input makes a route answer 500, in any role. The calls act on the seed and roll back."""

from dataclasses import dataclass, replace
from functools import cache

import pytest
import schemathesis
from httpx import ASGITransport, AsyncClient
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from dev.databases import open_connection
from dev.gateways import Fakes
from dev.logins import INES, KARIN, MATEO
from dev.seeded_records import build_paths, list_record_ids
from jacaranda.main import build_api, open_runtime
from jacaranda.models.files import FilePurpose
from jacaranda.models.users import User
from jacaranda.services.auth_tokens import issue_token
from tests.reliability import IS_FULL_SIZE
from tests.reliability.api_samples import FIELD_SAMPLES, OPENAPI, OPERATIONS, ApiCall
from tests.support.builders import build_jpeg, upload_file
from tests.support.harness import ApiUser, read_body

# From the answer that gets furthest into a route to the one that gets least far.
STATUS_RANKS = {422: 1, 409: 2, 404: 3}


class RollbackSession(AsyncSession):
    async def commit(self):
        await self.flush()
        await self.rollback()


@dataclass(frozen=True)
class Target:
    """A call that its user's role may make, on a record in a state that accepts it if any does."""

    operation: object
    call: ApiCall
    token: str
    known_values: dict


async def sign_in_users(runtime, client):
    users = []
    async with runtime.open_transaction() as context:
        for login in (KARIN, MATEO, INES):
            user_id = await context.session.scalar(select(User.id).filter_by(email=login.email))
            users.append(ApiUser(client, str(user_id), login.email, issue_token(context, user_id)))
    return users


async def upload_known_files(user):
    photo_key, document_key = [
        read_body(await upload_file(user, build_jpeg(), purpose))["fileKey"]
        for purpose in (FilePurpose.PHOTO.value, FilePurpose.DOCUMENT.value)
    ]
    return {
        "photoKey": photo_key,
        "photoKeys": [photo_key],
        "coverPhotoKey": photo_key,
        "fileKey": photo_key,
    }, document_key


async def find_target(client, operation, user, known_values, record_ids):
    ranked_calls = []
    for path in build_paths(operation.template, record_ids):
        call = operation.build_call(path, known_values)
        status_code = (await call.send_request(client, user.token)).status_code
        if status_code == 403:
            return None
        ranked_calls.append((STATUS_RANKS.get(status_code, 0), call))
        if status_code not in (404, 409):
            break
    _, call = min(ranked_calls, key=lambda pair: pair[0])
    return Target(operation, call, user.token, known_values)


@pytest.fixture(scope="module")
async def client_and_targets(seeded_settings):
    app, targets = build_api(), []
    gateways = Fakes().build_gateways(seeded_settings.file_storage_url)
    async with (
        open_runtime(seeded_settings, gateways) as runtime,
        AsyncClient(transport=ASGITransport(app), base_url="http://testserver") as client,
        open_connection(seeded_settings.database_url) as connection,
    ):
        app.state.runtime = runtime
        users = await sign_in_users(runtime, client)
        record_ids = {
            name: ids or [users[0].id] for name, ids in (await list_record_ids(connection)).items()
        }
        shared_values = FIELD_SAMPLES | {
            "propertyId": record_ids["property_id"][0],
            "crewId": users[1].id,
        }
        file_values = [await upload_known_files(user) for user in users]
        runtime.database.create_session = async_sessionmaker(
            runtime.database.engine, class_=RollbackSession
        )
        for user, (photo_values, document_key) in zip(users, file_values, strict=True):
            for operation in OPERATIONS:
                known_values = shared_values | photo_values
                if "documents" in operation.template:
                    known_values["fileKey"] = document_key
                targets.append(await find_target(client, operation, user, known_values, record_ids))
        yield client, [target for target in targets if target]


async def describe_crash(client, call, token):
    try:
        response = await call.send_request(client, token)
    except Exception as error:
        return f"{call!r:.300} raised {error!r:.200}"
    return f"{call!r:.300} answered 500" if response.status_code == 500 else None


async def test_boundary_values_cause_no_500(client_and_targets):
    client, targets = client_and_targets

    crashes = [
        await describe_crash(client, call, target.token)
        for target in targets
        for call in target.operation.list_call_variants(target.call, target.known_values)
    ]

    assert [crash for crash in crashes if crash] == []


@cache
def get_case_strategy(operation):
    return schemathesis.openapi.from_dict(OPENAPI)[operation.template][
        operation.method
    ].as_strategy()


@settings(max_examples=5000 if IS_FULL_SIZE else 30, suppress_health_check=list(HealthCheck))
@given(data=st.data())
async def test_schemathesis_cases_cause_no_500(client_and_targets, data):
    client, targets = client_and_targets
    target = data.draw(st.sampled_from([each for each in targets if each.call.body is not None]))
    case = data.draw(get_case_strategy(target.operation))
    body = case.body if isinstance(case.body, dict) else {}
    known_ids = {
        name: value
        for name, value in target.known_values.items()
        if name in body and name not in FIELD_SAMPLES
    }

    crash = await describe_crash(client, replace(target.call, body=body | known_ids), target.token)

    assert crash is None
