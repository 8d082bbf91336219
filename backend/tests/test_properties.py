import pytest

from jacaranda.models.files import StoredFile
from jacaranda.models.invoices import Invoice
from jacaranda.models.notifications import Notification
from tests.support.builders import build_property_input, create_owner, create_photo, create_property
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_approved_job, create_quoted_job, create_submitted_job
from tests.support.plans import create_plan, finish_first_visit

PUMP = {"kind": "Pool pump", "brand": "AstralPool", "installedOn": "2024-03-01"}


@pytest.fixture
async def owner(harness):
    return await create_owner(harness)


async def patch_property(owner, home, **changes):
    return read_body(await owner.patch(f"/properties/{home['id']}", changes))


async def test_property_is_listed_with_its_appliances(owner):
    await create_property(owner, appliances=[PUMP, {"kind": "Boiler"}])

    [home] = read_body(await owner.get("/properties"))["items"]

    assert [appliance["kind"] for appliance in home["appliances"]] == ["Pool pump", "Boiler"]


async def test_list_omits_the_properties_of_other_owners(harness, owner):
    await create_property(await create_owner(harness))

    assert read_body(await owner.get("/properties"))["items"] == []


async def test_coordinates_are_optional(owner):
    assert (await create_property(owner, lat=None, lng=None))["lat"] is None


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"lat": 59.33, "lng": 18.07}, {"lat": "outside_service_area"}),
        ({"lng": None}, {"lat": "incomplete_coordinates"}),
        ({"lat": "NaN"}, {"lat": "finite_number"}),
        ({"name": "   "}, {"name": "string_too_short"}),
        ({"address": "Calle\x00"}, {"address": "string_pattern_mismatch"}),
    ],
)
async def test_create_property_names_the_invalid_field(owner, overrides, expected_fields):
    response = await owner.post("/properties", build_property_input(**overrides))

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


async def test_update_keeps_omitted_fields(owner):
    home = await create_property(owner, appliances=[PUMP], systems=["pool"])

    assert await patch_property(owner, home, name="Casa Ñandú") == home | {"name": "Casa Ñandú"}


async def test_update_clears_coordinates_with_null(owner):
    home = await patch_property(owner, await create_property(owner), lat=None, lng=None)

    assert (home["lat"], home["lng"]) == (None, None)


async def test_installation_date_survives_repeated_saves(owner):
    home = await create_property(owner, appliances=[PUMP])

    for _ in range(3):
        home = await patch_property(owner, home, appliances=home["appliances"])

    assert [appliance["installedOn"] for appliance in home["appliances"]] == ["2024-03-01"]


async def test_replacing_the_cover_photo_deletes_the_old_file(harness, owner):
    home = await create_property(owner, coverPhotoKey=await create_photo(owner))
    new_key = await create_photo(owner)

    await patch_property(owner, home, coverPhotoKey=new_key)

    assert [str(file.id) for file in await harness.list_rows(StoredFile)] == [new_key]


async def test_cover_photo_of_another_owner_is_not_found(harness, owner):
    foreign_key = await create_photo(await create_owner(harness))

    response = await owner.post("/properties", build_property_input(coverPhotoKey=foreign_key))

    assert response.status_code == 404


async def test_delete_is_blocked_by_an_open_request(harness):
    job = await create_submitted_job(harness)

    response = await job.owner.delete(f"/properties/{job.property_id}")

    assert read_error(response) == (409, "property_has_open_request")


async def test_delete_is_blocked_by_the_booked_revision_of_a_plan_visit(harness):
    job = await finish_first_visit(harness, await create_plan(harness))
    read_body(await job.post_revision())
    read_body(await job.agent.post(f"/visits/{job.visit_id}/follow-up", job.build_assignment()))

    response = await job.owner.delete(f"/properties/{job.property_id}")

    assert read_error(response) == (409, "property_has_open_visit")


@pytest.mark.parametrize("path", ["/requests/{request_id}/cancel", "/quotes/{quote_id}/decline"])
async def test_delete_is_allowed_once_the_request_is_closed(harness, path):
    job = await create_quoted_job(harness)
    read_body(await job.owner.post(path.format(**vars(job))))

    assert (await job.owner.delete(f"/properties/{job.property_id}")).status_code == 204


async def test_delete_keeps_the_invoice_and_removes_the_photos(harness, tmp_path):
    job = await create_approved_job(harness)

    read_body(await job.owner.delete(f"/properties/{job.property_id}"))

    assert [invoice.property_name for invoice in await harness.list_rows(Invoice)] == [
        "Villa Azahar"
    ]
    assert list((tmp_path / "files" / "thumbnails").iterdir()) == []


async def test_delete_removes_the_crews_notifications_about_the_property(harness):
    job = await create_approved_job(harness)

    read_body(await job.owner.delete(f"/properties/{job.property_id}"))

    assert await harness.list_rows(Notification, user_id=job.crew.id) == []
