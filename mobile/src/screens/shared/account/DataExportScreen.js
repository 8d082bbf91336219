import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { CardRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { EmptyState } from '../../../components/common/States';
import { useAction } from '../../../components/common/useAction';
import { useFormatters } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { useLatestExportQuery, useRequestExportMutation } from '../../../queries/account';
import { useShareDownloadMutation } from '../../../queries/files';
import { getFilePath } from '../../../services/files';
import { getBusinessDate } from '../../../utils/dates';

const STATUS_ICONS = {
  none: 'download',
  pending: 'hourglass',
  ready: 'checkmark',
  failed: 'alert',
};

/** `format` is 'json' or 'zip'. */
function DownloadRow({ fileKey, format, icon, requestedAt }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shareDownload = useShareDownloadMutation();
  const download = useAction(() =>
    shareDownload.mutateAsync({
      path: getFilePath(fileKey),
      name: `jacaranda-${getBusinessDate(requestedAt)}.${format}`,
      mime: `application/${format}`,
    }),
  );
  return (
    <CardRow
      icon={icon}
      title={t(`account.export.${format}.title`)}
      subtitle={t(`account.export.${format}.message`)}
      trailing={
        download.isLoading ? <ActivityIndicator color={colors.brand} /> : <Icon name="download" />
      }
      onPress={download.onPress}
    />
  );
}

export function DataExportScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useLatestExportQuery();
  const status = query.data?.status ?? 'none';
  const start = useAction(useRequestExportMutation().mutateAsync, { hasHaptic: true });
  const startButton = (
    <Button
      variant={status === 'ready' ? 'secondary' : 'primary'}
      label={t(status === 'ready' ? 'account.export.restart' : 'account.export.start')}
      {...start}
    />
  );
  return (
    <Screen
      title={t('account.routes.DataExport')}
      query={query}
      footer={query.data !== undefined && status !== 'pending' && startButton}
    >
      {(dataExport) => (
        <>
          <EmptyState
            icon={STATUS_ICONS[status]}
            title={t(`account.export.${status}.title`)}
            message={t(`account.export.${status}.message`, {
              date: dataExport && formatDate(dataExport.expiresAt),
            })}
          />
          {status === 'ready' && (
            <>
              <DownloadRow
                format="json"
                icon="code-slash"
                fileKey={dataExport.fileKey}
                requestedAt={dataExport.requestedAt}
              />
              <DownloadRow
                format="zip"
                icon="images"
                fileKey={dataExport.archiveKey}
                requestedAt={dataExport.requestedAt}
              />
            </>
          )}
        </>
      )}
    </Screen>
  );
}
