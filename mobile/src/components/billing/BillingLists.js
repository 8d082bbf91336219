import { useTranslation } from 'react-i18next';

import { InvoiceCard } from './InvoiceCard';
import { TransactionCard } from './TransactionCard';
import { useInvoicesQuery, useTransactionsQuery } from '../../queries/invoices';
import { ListScreen } from '../common/ListScreen';
import { EmptyState } from '../common/States';

/** `emptyKey` names the locale table of the empty state. The other props are ListScreen's. */
export function InvoiceListScreen({ filters, showsBuyer, emptyKey, ...screenProps }) {
  const { t } = useTranslation();
  return (
    <ListScreen
      query={useInvoicesQuery(filters)}
      renderItem={(invoice) => <InvoiceCard invoice={invoice} showsBuyer={showsBuyer} />}
      emptyState={
        <EmptyState
          icon="receipt"
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      }
      {...screenProps}
    />
  );
}

export function TransactionListScreen({ showsBuyer, ...screenProps }) {
  const { t } = useTranslation();
  return (
    <ListScreen
      query={useTransactionsQuery()}
      renderItem={(item) => <TransactionCard transaction={item} showsBuyer={showsBuyer} />}
      emptyState={
        <EmptyState
          icon="swap-horizontal"
          title={t('billing.noTransactions.title')}
          message={t('billing.noTransactions.message')}
        />
      }
      {...screenProps}
    />
  );
}
