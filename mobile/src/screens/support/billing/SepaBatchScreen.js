import { useTranslation } from 'react-i18next';

import { AmountHero } from '../../../components/billing/AmountHero';
import { TransactionCard } from '../../../components/billing/TransactionCard';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { ListScreen } from '../../../components/common/ListScreen';
import { useAction } from '../../../components/common/useAction';
import { useFormatters } from '../../../context/LocaleContext';
import { useShareDownloadMutation } from '../../../queries/files';
import { useBatchDebitsQuery, useBatchQuery, useCollectBatchMutation } from '../../../queries/sepa';
import { getBatchDownload } from '../../../services/sepa';
import { joinParts } from '../../../utils/formatters';

function BatchActions({ batch }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const shareDownload = useShareDownloadMutation();
  const collectBatch = useCollectBatchMutation();
  const shareAction = useAction(() => shareDownload.mutateAsync(getBatchDownload(batch)));
  const collectAction = useAction(() => collectBatch.mutateAsync(batch.id), {
    confirmation: {
      title: t('billing.batch.collect'),
      message: t('billing.batch.collectMessage', { date: formatDate(batch.lastDebitDate) }),
      confirmLabel: t('billing.batch.collectConfirm'),
    },
    hasHaptic: true,
  });
  return (
    <>
      <Button icon="download" label={t('billing.batch.download')} {...shareAction} />
      {batch.pendingCount > 0 && (
        <Button variant="secondary" label={t('billing.batch.collect')} {...collectAction} />
      )}
    </>
  );
}

export function SepaBatchScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { batchId } = route.params;
  const batch = useBatchQuery(batchId).data;
  return (
    <ListScreen
      title={t('billing.batch.title')}
      query={useBatchDebitsQuery(batchId)}
      listHeader={
        batch && (
          <>
            <AmountHero
              label={joinParts(
                formatDate(batch.createdAt, 'medium'),
                t('billing.debits.count', { count: batch.debitCount }),
              )}
              cents={batch.totalCents}
              message={t(
                batch.pendingCount > 0 ? 'billing.batch.pending' : 'billing.batch.complete',
              )}
            />
            {batch.pendingCount > 0 && (
              <Banner
                icon="cloud-upload"
                message={t('billing.batch.uploadHint')}
                onPress={() => navigation.navigate('BankImports')}
              />
            )}
          </>
        )
      }
      renderItem={(debit) => <TransactionCard transaction={debit} showsBuyer />}
      footer={batch && <BatchActions batch={batch} />}
    />
  );
}
