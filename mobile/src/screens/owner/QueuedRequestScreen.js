import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyNotice } from './EmergencyNotice';
import { OperationCard } from '../../components/cards/OperationCard';
import { PhotoGrid } from '../../components/common/Photo';
import { Screen } from '../../components/common/Screen';
import { Headline } from '../../components/common/Section';
import { useIsOnline, useWriteQueue } from '../../context/DataContext';
import { useOperations } from '../../queries/operations';

/** Stands in for Request Detail until the queue has sent the request. */
export function QueuedRequestScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { operationId } = route.params;
  const queue = useWriteQueue();
  const isFocused = useIsFocused();
  const pendingState = useIsOnline() ? 'sending' : 'waiting';
  const operation = useOperations().find(({ id }) => id === operationId);

  useEffect(() => {
    if (operation || !isFocused) return;
    const requestId = queue.getSentRecordId(operationId);
    if (requestId) navigation.replace('RequestDetail', { requestId });
    else navigation.goBack();
  }, [operation, isFocused, operationId, queue, navigation]);

  const state = operation?.status === 'failed' ? 'failed' : pendingState;
  return (
    <Screen title={t('newRequest.title')}>
      {operation && (
        <>
          <Headline
            title={t(`requests.queued.${state}.title`)}
            message={t(`requests.queued.${state}.message`)}
          />
          {operation.body.urgency === 'emergency' && <EmergencyNotice />}
          <OperationCard operation={operation} />
          <PhotoGrid photos={operation.attachments} columnCount={2} />
        </>
      )}
    </Screen>
  );
}
