import pytest

from jacaranda.models.idempotency import IdempotencyRecord
from jacaranda.models.properties import Property
from tests.support.builders import build_property_input, create_owner
from tests.support.harness import read_body, read_error

# These write nothing, or end the token that a repeat would need.
POSTS_WITHOUT_KEY = {"sign_out", "scan_request"}


@pytest.fixture
async def owner(harness):
    return await create_owner(harness)


async def post_property(owner, key="tap", **overrides):
    return await owner.post("/properties", build_property_input(**overrides), key=key)


def test_every_authenticated_post_that_writes_accepts_a_key(app):
    operations = [item["post"] for item in app.openapi()["paths"].values() if "post" in item]

    operation_ids = {
        operation["operationId"]
        for operation in operations
        if "security" in operation
        and "Idempotency-Key" not in [each["name"] for each in operation.get("parameters", [])]
    }

    assert operation_ids == POSTS_WITHOUT_KEY


async def test_repeat_returns_the_same_record_whatever_the_field_order(owner):
    first = await post_property(owner)
    reordered_body = dict(reversed(build_property_input().items()))

    repeat = await owner.post("/properties", reordered_body, key="tap")

    assert (repeat.status_code, repeat.json()) == (201, first.json())


async def test_same_key_with_another_body_is_refused(owner):
    await post_property(owner)

    assert read_error(await post_property(owner, name="Other")) == (422, "idempotency_key_reused")


async def test_key_is_scoped_to_its_user(harness, owner):
    await post_property(owner)

    await post_property(await create_owner(harness))

    assert len(await harness.list_rows(Property)) == 2


async def test_refused_call_does_not_use_up_its_key(owner):
    await post_property(owner, lat=59.33, lng=18.07)

    assert (await post_property(owner)).status_code == 201


async def test_repeat_does_not_recreate_a_deleted_record(owner):
    home = read_body(await post_property(owner))
    await owner.delete(f"/properties/{home['id']}")

    assert (await post_property(owner)).status_code == 404


@pytest.mark.parametrize(("days", "expected_count"), [(364, 1), (366, 0)])
async def test_key_is_kept_for_a_year(harness, owner, days, expected_count):
    await post_property(owner)

    await harness.advance_time(days=days)

    assert len(await harness.list_rows(IdempotencyRecord)) == expected_count
