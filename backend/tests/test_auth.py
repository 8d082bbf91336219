import asyncio
from dataclasses import replace

import pytest
from httpx import ASGITransport, AsyncClient

from jacaranda.main import build_api, open_runtime
from jacaranda.models.auth import AuthToken
from jacaranda.services import auth
from tests.support.auth import (
    override_runtime,
    post_reset_confirmation,
    post_sign_in,
    post_sign_up,
    request_reset_code,
)
from tests.support.builders import create_owner
from tests.support.harness import read_body, read_error


@pytest.fixture
def strict_settings(app, harness):
    limits = {"auth_attempts_per_account": 3, "auth_attempts_per_address": 6}
    settings = harness.runtime.settings.model_copy(update=limits)
    override_runtime(app, settings=settings)
    return settings


async def post_wrong_passwords(client, email, attempt_count):
    return [await post_sign_in(client, email, "wrong password") for _ in range(attempt_count)]


async def test_sign_up_creates_an_owner_whatever_role_is_sent(harness):
    session = read_body(await post_sign_up(harness, role="support"))

    assert session["user"]["role"] == "owner"


async def test_sign_up_returns_409_for_a_taken_email_in_another_case(harness):
    await post_sign_up(harness)

    assert read_error(await post_sign_up(harness, email="KARIN@example.com")) == (
        409,
        "email_taken",
    )


async def test_sign_up_error_names_the_short_password_without_echoing_it(harness):
    response = await post_sign_up(harness, password="hunter2")

    assert response.json()["fields"] == {"password": "string_too_short"}
    assert "hunter2" not in response.text


async def test_sign_in_ignores_case_and_surrounding_spaces_in_the_email(harness):
    await post_sign_up(harness)

    assert (await post_sign_in(harness.client, " Karin@Example.COM ")).status_code == 200


@pytest.mark.parametrize(("last_letter", "expected_status"), [("å", 200), ("ä", 401)])
async def test_sign_in_checks_all_of_an_80_byte_password(harness, last_letter, expected_status):
    await post_sign_up(harness, password="å" * 40)

    response = await post_sign_in(harness.client, "karin@example.com", "å" * 39 + last_letter)

    assert response.status_code == expected_status


async def test_sign_in_answers_alike_for_a_wrong_password_and_an_unknown_email(harness):
    owner = await create_owner(harness)

    known = await post_sign_in(harness.client, owner.email, "wrong password")
    unknown = await post_sign_in(harness.client, "nobody@example.com")

    assert (known.status_code, known.json()) == (401, unknown.json())


async def test_sign_in_refuses_a_deactivated_user(harness):
    owner = await create_owner(harness, is_active=False)

    assert (await post_sign_in(harness.client, owner.email)).status_code == 401


async def test_sign_in_fails_when_a_reset_commits_during_the_password_check(harness, monkeypatch):
    owner = await create_owner(harness)
    code = await request_reset_code(harness, owner)

    async def verify_during_reset(*_):
        read_body(await post_reset_confirmation(harness, owner, code))
        return True

    monkeypatch.setattr(auth, "verify_password", verify_during_reset)

    assert (await post_sign_in(harness.client, owner.email)).status_code == 401


async def test_sign_in_limit_is_shared_between_workers(harness, strict_settings):
    owner, other_app = await create_owner(harness), build_api()
    await post_wrong_passwords(harness.client, owner.email, 3)

    async with (
        open_runtime(strict_settings, harness.runtime.gateways) as other_app.state.runtime,
        AsyncClient(transport=ASGITransport(other_app), base_url="http://testserver") as client,
    ):
        response = await post_sign_in(client, owner.email)

    assert read_error(response) == (429, "too_many_attempts")


@pytest.mark.usefixtures("strict_settings")
async def test_concurrent_sign_ins_cannot_exceed_the_limit(harness):
    attempts = [post_sign_in(harness.client, "nobody@example.com") for _ in range(6)]

    responses = await asyncio.gather(*attempts)

    assert sorted(response.status_code for response in responses) == [401] * 3 + [429] * 3


@pytest.mark.usefixtures("strict_settings")
async def test_sign_in_limit_ends_after_15_minutes(harness):
    owner = await create_owner(harness)
    await post_wrong_passwords(harness.client, owner.email, 4)

    await harness.advance_time(minutes=15)

    assert (await post_sign_in(harness.client, owner.email)).status_code == 200


@pytest.mark.usefixtures("strict_settings")
async def test_one_client_address_is_limited_across_accounts(harness):
    for index in range(6):
        await post_sign_in(harness.client, f"user{index}@example.com")

    assert (await post_sign_up(harness)).status_code == 429


async def test_sign_out_ends_only_its_own_token(harness):
    phone = await create_owner(harness)
    tablet = replace(
        phone, token=read_body(await post_sign_in(harness.client, phone.email))["token"]
    )

    await phone.post("/auth/logout")

    assert [(await user.get("/me")).status_code for user in (phone, tablet)] == [401, 200]


async def test_token_expires_after_90_idle_days(harness):
    owner = await create_owner(harness)

    await harness.advance_time(days=90, minutes=1)

    assert read_error(await owner.get("/me")) == (401, "not_signed_in")


async def test_using_a_token_extends_it(harness):
    owner = await create_owner(harness)
    await harness.advance_time(days=60)
    await owner.get("/me")

    await harness.advance_time(days=60)

    assert (await owner.get("/me")).status_code == 200


async def test_token_is_not_stored_in_clear(harness):
    owner = await create_owner(harness)

    [stored_token] = await harness.list_rows(AuthToken)

    assert owner.token.encode() not in stored_token.token_hash
