import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useWriteQueue } from '../../context/DataContext';
import { useFormatters } from '../../context/LocaleContext';
import { AppText } from '../common/AppText';
import { StatusChip } from '../common/Badge';
import { ErrorBanner } from '../common/Banner';
import { Button, IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Thumbnail } from '../common/Photo';
import { ProgressBar } from '../common/Progress';
import { useAction } from '../common/useAction';

const BUTTON_STYLE = { flexGrow: 1 };

/** A queued write with its progress, and Retry, Edit and Discard once the server has refused it. */
export function OperationCard({ operation }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const navigation = useNavigation();
  const queue = useWriteQueue();
  const { id, status, display, progress } = operation;
  const image = operation.attachments.find(({ mime }) => mime.startsWith('image/'));
  const retrying = useAction(() => queue.retryOperation(id));
  const discarding = useAction(() => queue.discardOperation(id), {
    confirmation: {
      title: t('outbox.discard.title'),
      message: t('outbox.discard.message'),
      confirmLabel: t('outbox.discard.confirm'),
      isDestructive: true,
    },
  });
  const openEditor = () =>
    navigation.navigate(display.editRoute, { ...display.editParams, operationId: id });
  const canDiscardPending = status === 'pending' && progress === undefined;
  return (
    <Card>
      <ListRow
        icon="cloud-upload"
        leading={image && <Thumbnail uri={image.uri} />}
        title={t(display.titleKey)}
        trailing={
          canDiscardPending && (
            <IconButton
              icon="trash-outline"
              label={t('outbox.discard.action')}
              onPress={discarding.onPress}
            />
          )
        }
      >
        {Boolean(display.subtitle) && (
          <AppText variant="caption" numberOfLines={2}>
            {display.subtitle}
          </AppText>
        )}
        <Row wrap gap="sm">
          <StatusChip kind="operation" status={status} />
          <AppText variant="caption">{formatAge(operation.createdAt)}</AppText>
        </Row>
      </ListRow>
      {progress !== undefined && <ProgressBar progress={progress} />}
      {status === 'failed' && (
        <>
          <ErrorBanner error={{ code: operation.errorCode }} />
          <Row wrap gap="sm">
            <Button
              isCompact
              variant="tinted"
              style={BUTTON_STYLE}
              label={t('common.retry')}
              {...retrying}
            />
            {display.editRoute && (
              <Button
                isCompact
                variant="tinted"
                style={BUTTON_STYLE}
                label={t('common.edit')}
                onPress={openEditor}
              />
            )}
            <Button
              isCompact
              variant="destructive"
              style={BUTTON_STYLE}
              label={t('outbox.discard.action')}
              {...discarding}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
