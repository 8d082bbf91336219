import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getVisitTitle } from '../../components/cards/VisitCard';
import { NotificationBell } from '../../components/chat/NotificationBell';
import { AppText } from '../../components/common/AppText';
import { Badge, StatusChip, VisitStatusChip } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { SegmentedControl } from '../../components/common/Chips';
import { Column, Row } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { ListScreen } from '../../components/common/ListScreen';
import { EmptyState } from '../../components/common/States';
import { useFormatters } from '../../context/LocaleContext';
import { useActiveJobsQuery, usePastJobsQuery } from '../../queries/crewJobs';
import { useOperations } from '../../queries/operations';
import { getVisitRecordKey } from '../../services/visitWork';
import { CATEGORY_APPEARANCES } from '../../styles/appearances';
import { countDaysBetween, getBusinessDate } from '../../utils/dates';
import { joinParts } from '../../utils/formatters';

const RELATIVE_DAY_KEYS = { 0: 'common.today', 1: 'common.tomorrow' };

function JobCard({ visit, onPress }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [operation] = useOperations({ recordKey: getVisitRecordKey(visit.id) });
  const urgency = visit.request?.urgency;
  return (
    <Card onPress={onPress}>
      <Row wrap gap="sm" justify="space-between">
        <AppText variant="section" color="brandForeground" role={undefined}>
          {formatTime(visit.scheduledAt)}
        </AppText>
        <Row wrap gap="xs" style={{ flexShrink: 1 }}>
          {operation && <StatusChip kind="operation" status={operation.status} />}
          {visit.previousRevisionReason && <Badge icon="refresh" label={t('crew.revision')} />}
          {['high', 'emergency'].includes(urgency) && (
            <StatusChip kind="urgency" status={urgency} />
          )}
          <VisitStatusChip visit={visit} />
        </Row>
      </Row>
      <ListRow
        {...CATEGORY_APPEARANCES[visit.category]}
        title={getVisitTitle(t, visit)}
        titleLines={2}
        subtitle={joinParts(visit.property.name, visit.property.address)}
        hasChevron
      />
    </Card>
  );
}

export function JobsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [viewName, setViewName] = useState('active');
  const queries = { active: useActiveJobsQuery(), past: usePastJobsQuery() };
  const query = queries[viewName];
  const today = getBusinessDate();
  const viewOptions = Object.keys(queries).map((value) => ({
    value,
    label: t(`crew.views.${value}`),
  }));

  function renderJob(visit, index) {
    const date = getBusinessDate(visit.scheduledAt);
    const startsDay = index === 0 || getBusinessDate(query.data[index - 1].scheduledAt) !== date;
    const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
    return (
      <Column>
        {startsDay && (
          <AppText variant="section">
            {relativeDayKey ? t(relativeDayKey) : formatDate(date, 'full')}
          </AppText>
        )}
        <JobCard
          visit={visit}
          onPress={() => navigation.navigate('JobRun', { visitId: visit.id })}
        />
      </Column>
    );
  }

  return (
    <ListScreen
      isTab
      eyebrow={formatDate(today, 'full')}
      title={t('common.tabs.Jobs')}
      headerAction={<NotificationBell />}
      query={query}
      renderItem={renderJob}
      listHeader={
        <SegmentedControl options={viewOptions} value={viewName} onChange={setViewName} />
      }
      emptyState={
        <EmptyState
          icon="briefcase"
          title={t(`crew.empty.${viewName}.title`)}
          message={t(`crew.empty.${viewName}.message`)}
        />
      }
    />
  );
}
