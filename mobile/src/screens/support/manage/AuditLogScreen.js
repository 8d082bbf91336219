import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldChanges } from './FieldChanges';
import { AppText } from '../../../components/common/AppText';
import { ChipGroup } from '../../../components/common/Chips';
import { CardRow } from '../../../components/common/ListRow';
import { ListScreen } from '../../../components/common/ListScreen';
import { EmptyState } from '../../../components/common/States';
import { useFormatters } from '../../../context/LocaleContext';
import { useAuditEntriesQuery } from '../../../queries/audit';
import { joinParts } from '../../../utils/formatters';

const AREA_APPEARANCES = {
  prices: { icon: 'pricetags', tone: 'success' },
  people: { icon: 'people', tone: 'brand' },
  money: { icon: 'cash', tone: 'info' },
  settings: { icon: 'business', tone: 'neutral' },
};

function AuditEntryRow({ entry }) {
  const { t } = useTranslation();
  const { formatCents, formatDateTime } = useFormatters();
  return (
    <CardRow {...AREA_APPEARANCES[entry.area]} title={entry.title}>
      {entry.amountCents !== null && (
        <AppText variant="caption" color="textPrimary">
          {formatCents(entry.amountCents)}
        </AppText>
      )}
      <FieldChanges changes={entry.changes} />
      <AppText variant="caption">
        {joinParts(
          entry.actorName ?? t('operator.audit.deletedAccount'),
          formatDateTime(entry.createdAt, 'medium'),
        )}
      </AppText>
    </CardRow>
  );
}

export function AuditLogScreen() {
  const { t } = useTranslation();
  const [area, setArea] = useState(null);
  const areaOptions = Object.keys(AREA_APPEARANCES).map((value) => ({
    value,
    label: t(`operator.audit.areas.${value}`),
  }));
  return (
    <ListScreen
      title={t('operator.titles.AuditLog')}
      query={useAuditEntriesQuery(area)}
      listHeader={
        <ChipGroup
          isScrollable
          options={[{ value: null, label: t('common.all') }, ...areaOptions]}
          value={area}
          onChange={setArea}
        />
      }
      renderItem={(entry) => <AuditEntryRow entry={entry} />}
      emptyState={
        <EmptyState
          icon="time"
          title={t('operator.audit.emptyTitle')}
          message={t('operator.audit.emptyMessage')}
        />
      }
    />
  );
}
