import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScheduledVisitRow } from './schedule/ScheduledVisitRow';
import { getWeekStart } from './schedule/weeks';
import { WeekStrip } from './schedule/WeekStrip';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card, CardList } from '../../components/common/Card';
import { ChipGroup } from '../../components/common/Chips';
import { SwitchRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Headline, Section } from '../../components/common/Section';
import { useAction } from '../../components/common/useAction';
import { useFormatters } from '../../context/LocaleContext';
import {
  useDayMovePreviewQuery,
  useMoveDayMutation,
  useScheduleQuery,
} from '../../queries/schedule';
import { getBusinessDate } from '../../utils/dates';

export function MoveDayScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { crewId, crewName, date } = route.params;
  const today = getBusinessDate();
  const isPast = date < today;
  const [targetCrewId, setTargetCrewId] = useState(null);
  const [targetDate, setTargetDate] = useState(isPast ? today : date);
  const [markDayOff, setMarkDayOff] = useState(!isPast);
  const move = { crewId, date, targetCrewId, targetDate };
  const query = useDayMovePreviewQuery(move);
  const crews = useScheduleQuery(getWeekStart(date)).data?.crews ?? [];
  const count = query.data?.visits.length;
  const isUnchanged = targetCrewId === crewId && targetDate === date;
  const { mutateAsync } = useMoveDayMutation();

  async function submitMove() {
    await mutateAsync({ ...move, markDayOff });
    navigation.goBack();
  }

  const submit = useAction(submitMove, { successMessage: t('support.moveDay.moved') });
  return (
    <Screen
      isDismissible
      title={t('support.moveDay.title')}
      query={query}
      footer={
        count > 0 && (
          <Button
            icon="swap-horizontal"
            label={t('support.moveDay.submit', { count })}
            disabled={isUnchanged || query.isPlaceholderData}
            {...submit}
          />
        )
      }
    >
      {(preview) => (
        <>
          <Headline
            title={crewName}
            message={t('support.moveDay.message', { date: formatDate(date, 'full') })}
          />
          {!isPast && (
            <Card>
              <SwitchRow
                title={t('support.moveDay.markDayOff', { date: formatDate(date) })}
                value={markDayOff}
                onChange={setMarkDayOff}
              />
            </Card>
          )}
          <Section title={t('support.assignment.who')}>
            <ChipGroup
              options={[
                { value: null, label: t('support.moveDay.toQueue'), icon: 'file-tray-full' },
                ...crews
                  .filter((crew) => crew.crewId)
                  .map((crew) => ({ value: crew.crewId, label: crew.crewName })),
              ]}
              value={targetCrewId}
              onChange={setTargetCrewId}
            />
          </Section>
          <WeekStrip value={targetDate} minimumDate={today} onChange={setTargetDate} />
          {isUnchanged && <Banner message={t('errors.nothing_changed')} />}
          {preview.isDayOff && (
            <Banner
              tone="warning"
              icon="bed"
              message={t('support.assignment.dayOffWarning', {
                name: crews.find((crew) => crew.crewId === targetCrewId)?.crewName,
              })}
            />
          )}
          {count > 0 ? (
            <CardList>
              {preview.visits.map((visit) => (
                <ScheduledVisitRow key={visit.id} visit={visit} />
              ))}
            </CardList>
          ) : (
            <Banner message={t('errors.no_visits_to_move')} />
          )}
        </>
      )}
    </Screen>
  );
}
