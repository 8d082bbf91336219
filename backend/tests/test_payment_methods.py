import asyncio
from dataclasses import replace

import pytest

from jacaranda.core.localization import Locale
from jacaranda.models.payments import PaymentMethod, SepaMandate
from tests.support.billing import (
    IBAN,
    build_mandate_input,
    complete_card_page,
    create_batch,
    create_batched_invoice,
    create_card,
    create_card_invoice,
    create_debit_invoice,
    create_mandate,
    list_methods,
)
from tests.support.builders import PASSWORD, create_owner
from tests.support.harness import read_body, read_error


@pytest.fixture
async def owner(harness):
    return await create_owner(harness)


async def list_default_flags(owner):
    return [method["isDefault"] for method in await list_methods(owner)]


async def remove_first_method(owner):
    read_body(await owner.delete(f"/payment-methods/{(await list_methods(owner))[0]['id']}"))


async def test_first_method_becomes_the_default(harness, owner):
    await create_card(harness, owner)
    await create_mandate(owner)

    assert await list_default_flags(owner) == [True, False]


async def test_concurrently_added_methods_have_one_default(owner):
    await asyncio.gather(*(create_mandate(owner) for _ in range(5)))

    assert (await list_default_flags(owner)).count(True) == 1


async def test_set_default_replaces_the_previous_default(harness, owner):
    await create_card(harness, owner)
    mandate = await create_mandate(owner)

    read_body(await owner.post(f"/payment-methods/{mandate['id']}/default"))

    assert await list_default_flags(owner) == [False, True]


async def test_removing_the_default_promotes_the_remaining_method(harness, owner):
    await create_card(harness, owner)
    await create_mandate(owner)

    await remove_first_method(owner)

    assert await list_default_flags(owner) == [True]


async def test_removed_card_is_deleted_at_the_gateway(harness, owner):
    await create_card(harness, owner)
    [card] = await harness.list_rows(PaymentMethod)

    await remove_first_method(owner)

    assert harness.fakes.payment.deleted_card_refs == {card.provider_ref}


async def test_removed_card_is_kept_until_its_pending_charge_settles(harness):
    harness.fakes.payment.remaining_timeout_count = 1
    invoice = await create_card_invoice(harness)
    await remove_first_method(invoice.owner)

    await harness.advance_time(minutes=1)

    assert (await invoice.fetch_state(), await harness.list_rows(PaymentMethod)) == ("paid", [])


async def test_removing_a_mandate_cancels_its_unbatched_debit(harness):
    invoice = await create_debit_invoice(harness)

    await remove_first_method(invoice.owner)

    assert await invoice.fetch_state() == "due"


async def test_removed_mandate_with_a_batched_debit_is_hidden_but_kept(harness):
    invoice, _ = await create_batched_invoice(harness)

    await remove_first_method(invoice.owner)

    assert (await list_methods(invoice.owner), len(await harness.list_rows(SepaMandate))) == ([], 1)


async def test_complete_card_setup_returns_409_when_the_page_was_abandoned(owner):
    setup = read_body(await owner.post("/payment-methods/card-setups"))

    response = await owner.post(f"/payment-methods/card-setups/{setup['id']}/complete")

    assert read_error(response) == (409, "card_setup_incomplete")


async def test_completing_a_card_setup_repeatedly_adds_one_card(harness, owner):
    path = f"/payment-methods/card-setups/{await complete_card_page(harness, owner)}/complete"

    await asyncio.gather(*(owner.post(path) for _ in range(3)))

    assert len(await list_methods(owner)) == 1


async def test_cards_are_not_offered_without_a_gateway(app, harness, owner):
    gateways = replace(harness.runtime.gateways, payment=None)
    app.state.runtime = replace(harness.runtime, gateways=gateways)

    overview = read_body(await owner.get("/billing-overview"))
    response = await owner.post("/payment-methods/card-setups")

    assert (overview["acceptsCards"], read_error(response)) == (False, (409, "cards_unavailable"))


@pytest.mark.parametrize(
    "typed_iban",
    ["de89 3704 0044 0532 0130 00", f"IBAN: {IBAN}", "DE89-3704-0044\u00a00532.0130 00\u200b"],
)
async def test_sign_mandate_accepts_an_iban_as_typed(owner, typed_iban):
    assert (await create_mandate(owner, iban=typed_iban))["label"] == "DE •••• 3000"


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"iban": "DE89370400440532013001"}, {"iban": "invalid_iban"}),
        ({"iban": "-"}, {"iban": "invalid_iban"}),
        ({"iban": "AE070331234567890123456"}, {"iban": "iban_outside_sepa"}),
        ({"iban": "GB82WEST12345698765432"}, {"bic": "bic_required"}),
        ({"bic": "123"}, {"bic": "invalid_bic"}),
        ({"holderName": "###"}, {"holderName": "unsupported_characters"}),
        (
            {"address": build_mandate_input()["address"] | {"country": "QQ"}},
            {"address.country": "invalid_country"},
        ),
    ],
)
async def test_sign_mandate_names_the_invalid_field(owner, overrides, expected_fields):
    response = await owner.post("/payment-methods/sepa", build_mandate_input(**overrides))

    assert response.json()["fields"] == expected_fields


async def test_mandate_stores_the_iban_encrypted(harness, owner):
    await create_mandate(owner)

    [mandate] = await harness.list_rows(SepaMandate)
    assert IBAN.encode() not in mandate.encrypted_iban


async def test_countries_are_named_in_the_owners_language(harness):
    owner = await create_owner(harness, locale=Locale.GERMAN)

    countries = read_body(await owner.get("/payment-methods/countries"))["items"]

    assert {"code": "SE", "name": "Schweden"} in countries


async def test_deleted_owners_mandate_is_erased_once_its_debit_is_collected(harness):
    invoice = await create_debit_invoice(harness)
    deletion = {"confirmation": "DELETE", "password": PASSWORD}
    read_body(await invoice.owner.post("/me/deletion", deletion))
    batch = await create_batch(invoice.agent)

    read_body(await invoice.agent.post(f"/sepa-batches/{batch['id']}/collect"))

    assert (await invoice.fetch_state(), await harness.list_rows(SepaMandate)) == ("paid", [])
