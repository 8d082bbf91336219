import re
from dataclasses import replace

from tests.support.builders import PASSWORD
from tests.support.harness import read_body

NEW_PASSWORD = "battery staple"


def override_runtime(app, **changes):
    """Replace fields of the runtime that serves requests, until the end of the test."""
    app.state.runtime = replace(app.state.runtime, **changes)


async def post_sign_up(harness, **overrides):
    body = {"name": "Karin Lindqvist", "email": "karin@example.com", "password": PASSWORD}
    return await harness.client.post("/auth/signup", json=body | overrides)


async def post_sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


def extract_code(email_body):
    return re.search(r"\b\d{6}\b", email_body).group()


async def request_reset_code(harness, user):
    read_body(await harness.client.post("/auth/reset", json={"email": user.email}))
    return extract_code(harness.fakes.mail.emails[-1].body)


async def post_reset_confirmation(harness, user, code):
    body = {"email": user.email, "code": code, "password": NEW_PASSWORD}
    return await harness.client.post("/auth/reset/confirm", json=body)
