from jacaranda.models.professionals import Professional
from tests.support.builders import create_crew, create_owner
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_finished_job


async def test_list_holds_only_vetted_professionals_of_the_category(harness):
    owner = await create_owner(harness)
    await create_crew(harness, "Mateo Ruiz", categories=["pool", "plumbing"])
    await create_crew(harness, "Carmen Vega", categories=["garden"])
    await create_crew(harness, "Not Vetted", categories=["pool"], vetted=False)

    items = read_body(await owner.get("/professionals?category=pool"))["items"]

    assert [(item["name"], item["rating"]) for item in items] == [("Mateo Ruiz", None)]


async def test_detail_returns_404_for_a_professional_who_is_not_vetted(harness):
    owner = await create_owner(harness)
    await create_crew(harness, vetted=False)
    [professional] = await harness.list_rows(Professional)

    assert read_error(await owner.get(f"/professionals/{professional.id}")) == (404, "not_found")


async def test_rating_on_approval_changes_the_mean_and_shows_as_a_review(harness):
    crew = await create_crew(harness, rating_sum=10, rating_count=2)
    job = await create_finished_job(harness, crew=crew)
    [professional] = await harness.list_rows(Professional)

    verdict = {"rating": 4, "comment": "Quick and tidy"}
    read_body(await job.owner.post(f"/visits/{job.visit_id}/approve", verdict))

    detail = read_body(await job.owner.get(f"/professionals/{professional.id}"))
    [review] = detail["recentReviews"]
    assert (detail["rating"], detail["ratingCount"]) == (4.7, 3)
    assert review.items() >= (verdict | {"authorFirstName": "Karin", "category": "pool"}).items()


async def test_list_pages_through_every_professional(harness):
    owner = await create_owner(harness)
    for name in ("Mateo Ruiz", "Carmen Vega"):
        await create_crew(harness, name)

    first_page = read_body(await owner.get("/professionals?limit=1"))
    last_page = read_body(await owner.get(f"/professionals?cursor={first_page['nextCursor']}"))

    items = first_page["items"] + last_page["items"]
    assert [item["name"] for item in items] == ["Mateo Ruiz", "Carmen Vega"]
