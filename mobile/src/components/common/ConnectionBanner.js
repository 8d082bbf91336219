import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { useIsOnline } from '../../context/DataContext';
import { useFormatters } from '../../context/LocaleContext';
import { useOperations } from '../../queries/operations';

/** Says when `query` shows saved data and how old it is, and when queued writes need attention. */
export function ConnectionBanner({ query }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const navigation = useNavigation();
  const isOutboxOpen = useRoute().name === 'Outbox';
  const isOnline = useIsOnline();
  const operations = useOperations();
  const failedCount = operations.filter(({ status }) => status === 'failed').length;
  const openOutbox =
    operations.length > 0 && !isOutboxOpen ? () => navigation.navigate('Outbox') : undefined;
  const age = query?.data === undefined ? null : formatAge(query.dataUpdatedAt);

  if (!isOnline) {
    const sentences = [
      t('common.noConnection'),
      age && t('common.savedAge', { age }),
      operations.length > 0 && t('common.waitingCount', { count: operations.length }),
    ];
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        message={sentences.filter(Boolean).join(' ')}
        onPress={openOutbox}
      />
    );
  }
  if (failedCount > 0 && openOutbox) {
    return (
      <Banner
        tone="error"
        icon="alert-circle"
        message={t('common.failedCount', { count: failedCount })}
        onPress={openOutbox}
      />
    );
  }
  if (age && query.error?.isRetryable) {
    return (
      <Banner
        tone="warning"
        icon="refresh"
        message={t('common.refreshFailed', { age })}
        onPress={query.refetch}
      />
    );
  }
  return null;
}
