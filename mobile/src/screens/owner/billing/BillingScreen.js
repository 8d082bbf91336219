import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentMethodListScreen } from './PaymentMethodListScreen';
import { AmountHero } from '../../../components/billing/AmountHero';
import { InvoiceListScreen, TransactionListScreen } from '../../../components/billing/BillingLists';
import { SegmentedControl } from '../../../components/common/Chips';
import { useBillingOverviewQuery } from '../../../queries/invoices';

const TABS = ['invoices', 'methods', 'transactions'];

export function BillingScreen({ route }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState(route.params?.tab ?? 'invoices');
  const overview = useBillingOverviewQuery().data;
  const screenProps = {
    title: t('billing.title'),
    listHeader: (
      <>
        {overview && (
          <AmountHero
            label={t('billing.toPay')}
            cents={overview.dueCents}
            message={
              overview.dueCount > 0
                ? t('billing.dueCount', { count: overview.dueCount })
                : t('billing.nothingDue')
            }
          />
        )}
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`billing.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </>
    ),
  };
  if (tab === 'methods') return <PaymentMethodListScreen {...screenProps} />;
  if (tab === 'transactions') return <TransactionListScreen {...screenProps} />;
  return <InvoiceListScreen emptyKey="billing.noInvoices" {...screenProps} />;
}
