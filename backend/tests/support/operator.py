import re

from tests.support.builders import PASSWORD
from tests.support.harness import read_body

COMPLETE_SETTINGS = {
    "companyName": "Sol y Mar Mantenimiento S.L.",
    "companyAddress": "Calle Larios 3, 29005 Málaga",
    "taxId": "B12345674",
    "phone": "+34 952 000 111",
    "iban": "ES7921000813610123456789",
    "creditorId": "ES11000B12345674",
    "calloutCents": 3500,
}


def build_invitation(**overrides):
    invitation = {"role": "crew", "name": "Lucía Gómez", "email": "lucia@example.com"}
    return invitation | {"categories": ["pool"], "vetted": True} | overrides


def build_acceptance(email, email_body):
    return {"email": email, "code": re.search(r"\d{6}", email_body)[0], "password": PASSWORD}


def build_price_item(**overrides):
    return {"code": "P1", "label": "Revisión", "category": "pool", "unitCents": 1999} | overrides


async def import_price_file(agent, content, *, dry_run=False, key=None):
    content = content.encode() if isinstance(content, str) else content
    files, params = {"file": ("prices.csv", content)}, {"dryRun": dry_run}
    return await agent.post("/price-items/import", files=files, params=params, key=key)


async def fetch_price_items(agent, **params):
    page = read_body(await agent.get("/price-items", params={"limit": 100} | params))
    return {item["code"]: item for item in page["items"]}


async def fetch_audit_entries(agent, **params):
    return read_body(await agent.get("/audit-entries", params=params))["items"]
