import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountCard } from '../../../components/billing/AmountCard';
import { AmountHero } from '../../../components/billing/AmountHero';
import { TransactionCard } from '../../../components/billing/TransactionCard';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { SegmentedControl } from '../../../components/common/Chips';
import { ListScreen } from '../../../components/common/ListScreen';
import { EmptyState } from '../../../components/common/States';
import { useAction } from '../../../components/common/useAction';
import { useFormatters } from '../../../context/LocaleContext';
import { useBatchesQuery, useCreateBatchMutation, useDueDebitsQuery } from '../../../queries/sepa';
import { TRANSACTION_APPEARANCES } from '../../../styles/billingAppearances';

const TABS = ['waiting', 'batches'];

function BatchCard({ batch, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { debitCount, pendingCount, failedCount } = batch;
  const counts = {
    pending: pendingCount,
    succeeded: debitCount - pendingCount - failedCount,
    failed: failedCount,
  };
  return (
    <AmountCard
      icon="layers"
      title={formatDate(batch.createdAt, 'medium')}
      subtitle={t('billing.debits.count', { count: debitCount })}
      cents={batch.totalCents}
      onPress={onPress}
    >
      {Object.entries(counts)
        .filter(([, count]) => count > 0)
        .map(([status, count]) => (
          <Badge
            key={status}
            {...TRANSACTION_APPEARANCES[status]}
            label={`${t(`billing.transactionStatus.${status}`)} · ${count}`}
          />
        ))}
    </AmountCard>
  );
}

function CreateBatchButton({ dueDebits, onCreate }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const createBatch = useCreateBatchMutation();
  const label = t('billing.debits.create', { amount: formatCents(dueDebits.totalCents) });
  const action = useAction(() => createBatch.mutateAsync().then(onCreate), {
    confirmation: {
      title: label,
      message: t('billing.debits.createMessage'),
      confirmLabel: t('billing.debits.createConfirm'),
    },
    hasHaptic: true,
  });
  return <Button icon="layers" label={label} {...action} />;
}

export function SepaDebitsScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('waiting');
  const dueQuery = useDueDebitsQuery();
  const batchesQuery = useBatchesQuery();
  const dueDebits = dueQuery.data;
  const openBatch = ({ id }) => navigation.navigate('SepaBatch', { batchId: id });
  const listProps = {
    waiting: {
      query: dueQuery,
      items: dueDebits?.items ?? [],
      renderItem: (debit) => <TransactionCard transaction={debit} showsBuyer />,
      footer: dueDebits?.totalCount > 0 && (
        <CreateBatchButton dueDebits={dueDebits} onCreate={openBatch} />
      ),
    },
    batches: {
      query: batchesQuery,
      renderItem: (batch) => <BatchCard batch={batch} onPress={() => openBatch(batch)} />,
    },
  };
  return (
    <ListScreen
      title={t('billing.debits.title')}
      listHeader={
        <>
          {dueDebits && (
            <AmountHero
              label={t('billing.debits.toCollect')}
              cents={dueDebits.totalCents}
              message={t('billing.debits.waitingCount', { count: dueDebits.totalCount })}
            />
          )}
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`billing.debits.${value}.tab`) }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
      emptyState={
        <EmptyState
          icon="business"
          title={t(`billing.debits.${tab}.emptyTitle`)}
          message={t(`billing.debits.${tab}.emptyMessage`)}
        />
      }
      {...listProps[tab]}
    />
  );
}
