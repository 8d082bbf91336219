import re
from dataclasses import replace

import pytest

from tests.support.builders import PASSWORD, create_owner
from tests.support.harness import read_body, read_error

NEW_EMAIL = "karin.new@example.com"
PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": "battery staple"}


async def sign_in(harness, email, password=PASSWORD):
    return await harness.client.post("/auth/login", json={"email": email, "password": password})


async def confirm_last_code(harness, user):
    [code] = re.findall(r"\d{6}", harness.fakes.mail.emails[-1].body)
    return await user.put("/me/email-confirmation", {"code": code})


async def request_email_change(user, email=NEW_EMAIL):
    return read_body(await user.put("/me/pending-email", {"email": email, "password": PASSWORD}))


async def test_change_password_replaces_the_password(harness):
    owner = await create_owner(harness)

    read_body(await owner.put("/me/password", PASSWORD_CHANGE))

    assert (await sign_in(harness, owner.email)).status_code == 401
    assert (await sign_in(harness, owner.email, "battery staple")).status_code == 200


async def test_change_password_ends_only_the_other_sign_ins(harness):
    owner = await create_owner(harness)
    other_device = replace(owner, token=read_body(await sign_in(harness, owner.email))["token"])

    read_body(await owner.put("/me/password", PASSWORD_CHANGE))

    assert (await other_device.get("/me")).status_code == 401
    assert (await owner.get("/me")).status_code == 200


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/me/password", PASSWORD_CHANGE | {"currentPassword": "wrong"}),
        ("/me/pending-email", {"email": NEW_EMAIL, "password": "wrong"}),
    ],
)
async def test_credential_change_needs_the_password(harness, path, body):
    owner = await create_owner(harness)

    assert read_error(await owner.put(path, body)) == (422, "wrong_password")


async def test_password_attempts_are_limited(harness):
    harness.runtime.settings.auth_attempts_per_account = 2
    owner = await create_owner(harness)
    for _ in range(2):
        await owner.put("/me/password", PASSWORD_CHANGE | {"currentPassword": "wrong"})

    response = await owner.put("/me/password", PASSWORD_CHANGE)

    assert read_error(response) == (429, "too_many_attempts")


async def test_code_confirms_the_current_address(harness):
    owner = await create_owner(harness)
    read_body(await owner.post("/me/email-codes"))

    user = read_body(await confirm_last_code(harness, owner))

    assert user["emailConfirmedAt"].startswith("2027-01-11T09:0")


async def test_email_stays_until_the_new_address_is_confirmed(harness):
    owner = await create_owner(harness)

    user = await request_email_change(owner, " Karin.New@Example.com ")

    assert (user["email"], user["pendingEmail"]) == (owner.email, NEW_EMAIL)
    assert [email.recipient for email in harness.fakes.mail.emails] == [NEW_EMAIL]


async def test_confirmed_new_address_signs_in(harness):
    owner = await create_owner(harness)
    await request_email_change(owner)

    read_body(await confirm_last_code(harness, owner))

    assert read_body(await sign_in(harness, NEW_EMAIL))["user"]["pendingEmail"] is None


async def test_code_of_a_cancelled_change_is_invalid(harness):
    owner = await create_owner(harness)
    await request_email_change(owner)
    read_body(await owner.delete("/me/pending-email"))

    assert read_error(await confirm_last_code(harness, owner)) == (422, "invalid_code")


async def test_taken_address_is_refused_only_after_its_code_is_entered(harness):
    owner, other_owner = await create_owner(harness), await create_owner(harness)
    await request_email_change(owner, other_owner.email)

    assert read_error(await confirm_last_code(harness, owner)) == (409, "email_taken")
