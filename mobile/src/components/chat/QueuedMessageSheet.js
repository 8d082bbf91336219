import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useWriteQueue } from '../../context/DataContext';
import { AppText } from '../common/AppText';
import { ErrorBanner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

/** Why a queued message has not gone out, with Retry, Discard and, for a refused text, Edit. */
export function QueuedMessageSheet({ operation, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useWriteQueue();
  const editOperation = (operationId) => navigation.setParams({ operationId });

  function closeAfter(changeOperation) {
    changeOperation(operation.id);
    onClose();
  }

  return (
    <Sheet title={t(`common.operationStatus.${operation.status}`)} onClose={onClose}>
      {operation.status === 'failed' && <ErrorBanner error={{ code: operation.errorCode }} />}
      <AppText selectable numberOfLines={8}>
        {operation.display.subtitle}
      </AppText>
      <Button
        icon="refresh"
        label={t('common.retry')}
        onPress={() => closeAfter(queue.retryOperation)}
      />
      {operation.status === 'failed' && operation.display.editRoute && (
        <Button
          variant="tinted"
          label={t('common.edit')}
          onPress={() => closeAfter(editOperation)}
        />
      )}
      <Button
        variant="destructive"
        label={t('chat.discardMessage')}
        onPress={() => closeAfter(queue.discardOperation)}
      />
    </Sheet>
  );
}
