import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { OperationCard } from '../../components/cards/OperationCard';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CONTENT_STYLE, ScreenFrame } from '../../components/common/Screen';
import { EmptyState } from '../../components/common/States';
import { useAction } from '../../components/common/useAction';
import { useWriteQueue } from '../../context/DataContext';
import { useOperations } from '../../queries/operations';

export function OutboxScreen() {
  const { t } = useTranslation();
  const operations = useOperations();
  const sending = useAction(useWriteQueue().flushQueue);
  const hasPending = operations.some(({ status }) => status === 'pending');
  return (
    <ScreenFrame
      title={t('outbox.title')}
      footer={hasPending && <Button icon="cloud-upload" label={t('outbox.sendNow')} {...sending} />}
    >
      <FlatList
        data={operations}
        renderItem={({ item }) => <OperationCard operation={item} />}
        ListHeaderComponent={
          operations.length > 0 ? (
            <AppText color="textSecondary">{t('outbox.message')}</AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done"
            title={t('outbox.empty.title')}
            message={t('outbox.empty.message')}
          />
        }
        contentContainerStyle={CONTENT_STYLE}
      />
    </ScreenFrame>
  );
}
