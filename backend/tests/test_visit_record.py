from io import BytesIO

import pytest
from pypdf import PdfReader

from jacaranda.core.localization import Locale
from tests.support.harness import read_body, read_error
from tests.support.home_care import create_booked_check, create_finding, finish_visit, post_reading
from tests.support.pdf import extract_pdf_text


async def download_record(job, start_date="2027-01-01", end_date="2027-03-31"):
    query = {"startDate": start_date, "endDate": end_date}
    return await job.owner.get(f"/properties/{job.property_id}/visit-record", params=query)


async def fetch_record_text(job, **period):
    return extract_pdf_text((await download_record(job, **period)).content)


async def test_record_lists_time_position_and_reading_in_both_languages(harness):
    job = await finish_visit(await create_booked_check(harness))
    read_body(await post_reading(job, "water_meter", 412.345))

    text = await fetch_record_text(job)

    assert "11 de enero de 2027 / 11 January 2027" in text
    assert "Inicio y fin / Start and finish 10:00 – 10:00" in text
    assert "Verified by GPS, 0 m from the property 36.59570, -4.63730" in text
    assert "412,345 m³" in text


async def test_record_of_a_spanish_owner_has_each_text_once(harness):
    job = await finish_visit(await create_booked_check(harness, locale=Locale.SPANISH))

    assert "Inicio y fin 10:00" in await fetch_record_text(job)


async def test_record_holds_the_visits_photos(harness):
    job = await finish_visit(await create_booked_check(harness))

    response = await download_record(job)

    assert PdfReader(BytesIO(response.content)).pages[0].images[0].image.size == (40, 30)


async def test_flagged_check_in_is_not_presented_as_verified(harness):
    job = await finish_visit(await create_booked_check(harness), lat=36.5993)

    text = await fetch_record_text(job)

    assert "Location not verified" in text
    assert "Verified by GPS" not in text


async def test_record_leaves_out_unfinished_visits_and_other_periods(harness):
    job = await finish_visit(await create_booked_check(harness))
    await harness.advance_time(days=1)
    await create_booked_check(harness, job)

    assert "Visitas / Visits 0" in await fetch_record_text(job, start_date="2027-01-12")


async def test_record_states_the_longest_gap_between_inspections(harness):
    job = await finish_visit(await create_booked_check(harness))
    await harness.advance_time(days=28)
    await finish_visit(await create_booked_check(harness, job))

    assert "Most days between inspections 28" in await fetch_record_text(job)


async def test_markup_in_a_finding_stays_text(harness):
    job = await finish_visit(await create_booked_check(harness))
    await create_finding(job, note="<b>Pump</b> & Łódź")

    assert "<b>Pump</b> & Łódź" in await fetch_record_text(job)


@pytest.mark.parametrize(
    ("start_date", "code"), [("2027-04-01", "end_before_start"), ("2025-01-01", "period_too_long")]
)
async def test_impossible_period_is_refused(harness, start_date, code):
    job = await create_booked_check(harness)

    assert read_error(await download_record(job, start_date)) == (422, code)
