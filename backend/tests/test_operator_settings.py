import pytest
from sqlalchemy import delete

from jacaranda.models.operator_settings import OperatorSettings
from tests.support.builders import build_property_input, create_owner, create_support_agent
from tests.support.harness import read_body, read_error
from tests.support.operator import COMPLETE_SETTINGS, fetch_audit_entries


@pytest.fixture
async def agent(harness):
    return await create_support_agent(harness)


async def test_settings_name_the_fields_that_are_still_missing(harness, agent):
    async with harness.runtime.open_transaction() as context:
        await context.session.execute(delete(OperatorSettings))

    response = await agent.patch("/operator-settings", COMPLETE_SETTINGS | {"iban": None})

    assert read_body(response)["missingFields"] == ["iban"]


@pytest.mark.parametrize(
    ("field", "typed_value", "expected"),
    [
        ("iban", " es79 2100 0813 6101 2345 6789 ", "ES7921000813610123456789"),
        ("taxId", "es b-12345674", "B12345674"),
        ("creditorId", "es11 000 b12345674", "ES11000B12345674"),
        ("bic", "caix es bb", "CAIXESBB"),
        ("phone", "(+34) 952-00-01-11", "+34952000111"),
    ],
)
async def test_identifier_is_accepted_as_typed(agent, field, typed_value, expected):
    response = await agent.patch("/operator-settings", {field: typed_value})

    assert read_body(response)[field] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("iban", "ES7921000813610123456780", "invalid_iban"),
        ("taxId", "B12345670", "invalid_tax_id"),
        ("creditorId", "ES12000B12345674", "invalid_creditor_id"),
        ("creditorId", "", "invalid_creditor_id"),
        ("bic", "CAIX", "invalid_bic"),
        ("phone", "ask Inés", "invalid_phone"),
        ("calloutCents", 0, "greater_than_equal"),
    ],
)
async def test_invalid_value_is_refused_by_field(agent, field, value, expected_code):
    response = await agent.patch("/operator-settings", {field: value})

    assert response.json()["fields"] == {field: expected_code}


async def test_new_iban_does_not_keep_the_previous_bic(agent):
    response = await agent.patch("/operator-settings", {"iban": "DE89370400440532013000"})

    assert read_body(response)["bic"] is None


async def test_service_area_limits_new_properties(harness, agent):
    owner = await create_owner(harness)
    read_body(await agent.patch("/operator-settings", {"serviceAreaRadiusKm": 1}))

    response = await owner.post("/properties", build_property_input())

    assert read_error(response) == (422, "outside_service_area")


async def test_callout_fee_and_company_details_are_recorded_in_their_own_areas(agent):
    read_body(await agent.patch("/operator-settings", {"calloutCents": 4000, "phone": "952000111"}))

    entries = await fetch_audit_entries(agent)

    assert {entry["area"]: entry["changes"] for entry in entries} == {
        "prices": [{"field": "calloutCents", "before": 3500, "after": 4000}],
        "settings": [{"field": "phone", "before": "+34 951 000 000", "after": "952000111"}],
    }
