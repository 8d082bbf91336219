import pytest

from tests.support.builders import create_owner
from tests.support.harness import read_body


@pytest.mark.parametrize(
    ("field", "typed_value", "expected_value"),
    [
        ("phone", "+46 70-123 45 67", "+46701234567"),
        ("phone", "+44 (0)20 7946 0018", "+442079460018"),
        ("phone", "\u202a+34 612.34.56.78\u202c", "+34612345678"),
        ("taxId", " x-1234567-l ", "X1234567L"),
        ("taxId", "12.345.678-Z", "12345678Z"),
        ("taxId", "19640823-3234", "196408233234"),
        ("billingName", " José Müller-O'Neill ", "José Müller-O'Neill"),
    ],
)
async def test_update_profile_normalizes_a_typed_value(harness, field, typed_value, expected_value):
    owner = await create_owner(harness)

    assert read_body(await owner.patch("/me", {field: typed_value}))[field] == expected_value


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("phone", "call me", "invalid_phone"),
        ("phone", "123", "invalid_phone"),
        ("taxId", "X1234567A", "invalid_tax_id"),
        ("taxId", "--", "invalid_tax_id"),
    ],
)
async def test_update_profile_names_the_invalid_field(harness, field, value, expected_code):
    owner = await create_owner(harness)

    response = await owner.patch("/me", {field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected_code})


async def test_update_profile_clears_only_the_emptied_optional_fields(harness):
    owner = await create_owner(harness, phone="+46701234567", tax_id="X1234567L", billing_name="KL")

    user = read_body(await owner.patch("/me", {"phone": "", "taxId": None, "name": None}))

    assert (user["phone"], user["taxId"]) == (None, None)
    assert (user["name"], user["billingName"]) == ("Karin Lindqvist", "KL")
