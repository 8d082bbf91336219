import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CrewDayCard, CrewWeekCard } from './schedule/CrewCards';
import { NoCrewState } from './schedule/NoCrewState';
import { getWeekStart } from './schedule/weeks';
import { WeekStrip } from './schedule/WeekStrip';
import { Button } from '../../components/common/Button';
import { ChipGroup, SegmentedControl } from '../../components/common/Chips';
import { ListScreen } from '../../components/common/ListScreen';
import { useFormatters } from '../../context/LocaleContext';
import { useScheduleQuery } from '../../queries/schedule';
import { getBusinessDate } from '../../utils/dates';

const VIEWS = ['day', 'week'];
const NO_CREW_ID = 'none';

function hasVisits(crew, date) {
  return crew.days.some((day) => day.visits.length > 0 && (!date || day.date === date));
}

export function ScheduleScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = getBusinessDate();
  const [date, setDate] = useState(today);
  const [view, setView] = useState('day');
  const [crewFilter, setCrewFilter] = useState(null);
  const query = useScheduleQuery(getWeekStart(date));
  const isDayView = view === 'day';
  const crews = (query.data?.crews ?? [])
    .filter((crew) => crew.crewId || hasVisits(crew, isDayView && date))
    .map((crew) => ({ ...crew, id: crew.crewId ?? NO_CREW_ID }));
  const filteredCrew = crews.find((crew) => crew.id === crewFilter);

  function showDay(selectedDate) {
    setDate(selectedDate);
    setView('day');
  }

  return (
    <ListScreen
      isTab
      title={t('common.tabs.Schedule')}
      eyebrow={formatDate(date, isDayView ? 'full' : 'month')}
      headerAction={
        date !== today && (
          <Button
            isCompact
            variant="tinted"
            label={t('common.today')}
            onPress={() => setDate(today)}
          />
        )
      }
      query={query}
      items={filteredCrew ? [filteredCrew] : crews}
      listHeader={
        <>
          <SegmentedControl
            options={VIEWS.map((value) => ({ value, label: t(`support.schedule.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          <WeekStrip value={date} hasDays={isDayView} onChange={setDate} />
          {crews.length > 1 && (
            <ChipGroup
              isScrollable
              options={[
                { value: null, label: t('common.all') },
                ...crews.map((crew) => ({
                  value: crew.id,
                  label: crew.crewName ?? t('support.schedule.noCrew'),
                })),
              ]}
              value={filteredCrew?.id ?? null}
              onChange={setCrewFilter}
            />
          )}
        </>
      }
      renderItem={(crew) =>
        isDayView ? (
          <CrewDayCard crew={crew} date={date} />
        ) : (
          <CrewWeekCard
            crew={crew}
            hasAgenda={Boolean(filteredCrew) || crews.length === 1}
            onDayPress={showDay}
          />
        )
      }
      emptyState={<NoCrewState />}
    />
  );
}
