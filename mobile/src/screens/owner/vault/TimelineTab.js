import { useTranslation } from 'react-i18next';

import { HistoryList } from './HistoryList';
import { EmptyState } from '../../../components/common/States';
import { useVaultOperations } from '../../../queries/vault';

export function TimelineTab({ property, query, header }) {
  const { t } = useTranslation();
  return (
    <HistoryList
      query={query}
      items={query.data}
      operations={useVaultOperations(property.id)}
      header={header}
      emptyState={
        <EmptyState
          icon="albums"
          title={t('vault.empty.timeline.title')}
          message={t('vault.empty.timeline.message')}
        />
      }
    />
  );
}
