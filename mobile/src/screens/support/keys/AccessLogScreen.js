import { useTranslation } from 'react-i18next';

import { AccessEventCard } from '../../../components/cards/AccessEventCard';
import { ListScreen } from '../../../components/common/ListScreen';
import { EmptyState } from '../../../components/common/States';
import { useAccessEventsQuery } from '../../../queries/accessNotes';

export function AccessLogScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('keys.log.title')}
      query={useAccessEventsQuery(route.params.propertyId)}
      renderItem={(event) => <AccessEventCard event={event} />}
      emptyState={
        <EmptyState icon="list" title={t('keys.log.title')} message={t('keys.log.empty')} />
      }
    />
  );
}
