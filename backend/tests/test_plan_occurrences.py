from calendar import monthrange
from datetime import UTC, date, datetime, time, timedelta
from itertools import islice, pairwise

from hypothesis import given
from hypothesis import strategies as st

from jacaranda.core.clock import BUSINESS_TIME_ZONE, get_business_date
from jacaranda.models.plans import PlanFrequency
from jacaranda.services.plan_occurrences import iterate_occurrences

start_dates = st.dates(date(2027, 1, 1), date(2035, 12, 31))
month_end_dates = start_dates.map(lambda day: day.replace(day=monthrange(day.year, day.month)[1]))
frequencies = st.sampled_from(PlanFrequency)


def list_occurrences(start_date, frequency, count=60, after=datetime(2026, 1, 1, tzinfo=UTC)):
    return list(islice(iterate_occurrences(start_date, frequency, after=after), count))


def test_weekly_plan_keeps_its_local_time_across_the_clock_change():
    occurrences = list_occurrences(date(2027, 3, 22), PlanFrequency.WEEKLY, 2)

    assert occurrences == [
        datetime(2027, 3, 22, 8, tzinfo=UTC),
        datetime(2027, 3, 29, 7, tzinfo=UTC),
    ]


def test_monthly_plan_returns_to_its_day_after_a_short_month():
    occurrences = list_occurrences(date(2027, 1, 31), PlanFrequency.MONTHLY, 4)

    assert [f"{instant:%m-%d}" for instant in occurrences] == ["01-31", "02-28", "03-31", "04-30"]


@given(start_dates, frequencies)
def test_every_occurrence_is_at_nine_in_spain(start_date, frequency):
    occurrences = list_occurrences(start_date, frequency)

    assert {instant.astimezone(BUSINESS_TIME_ZONE).time() for instant in occurrences} == {time(9)}


@given(start_dates, st.sampled_from([(PlanFrequency.WEEKLY, 7), (PlanFrequency.FORTNIGHTLY, 14)]))
def test_week_based_occurrences_are_evenly_spaced(start_date, interval):
    frequency, day_count = interval

    days = map(get_business_date, list_occurrences(start_date, frequency))

    assert {(later - earlier).days for earlier, later in pairwise(days)} == {day_count}


@given(
    start_dates | month_end_dates,
    st.sampled_from([(PlanFrequency.MONTHLY, 1), (PlanFrequency.QUARTERLY, 3)]),
)
def test_month_based_occurrences_keep_the_day_or_take_the_last(start_date, interval):
    frequency, month_count = interval

    days = map(get_business_date, list_occurrences(start_date, frequency))

    for index, day in enumerate(days):
        assert (
            day.year - start_date.year
        ) * 12 + day.month - start_date.month == index * month_count
        assert day.day == min(start_date.day, monthrange(day.year, day.month)[1])


@given(start_dates, frequencies, st.timedeltas(timedelta(0), timedelta(days=300)))
def test_occurrences_do_not_depend_on_when_they_are_computed(start_date, frequency, delay):
    occurrences = list_occurrences(start_date, frequency)
    resumed_at = occurrences[0] + delay

    later_occurrences = list_occurrences(start_date, frequency, 5, after=resumed_at)

    assert later_occurrences == [instant for instant in occurrences if instant > resumed_at][:5]
