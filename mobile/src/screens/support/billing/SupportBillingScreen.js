import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RegisterSheet } from './RegisterSheet';
import { AmountHero } from '../../../components/billing/AmountHero';
import { InvoiceListScreen, TransactionListScreen } from '../../../components/billing/BillingLists';
import { CardList } from '../../../components/common/Card';
import { SegmentedControl } from '../../../components/common/Chips';
import { ListRow } from '../../../components/common/ListRow';
import { SearchInput } from '../../../components/forms/SearchInput';
import { useBillingOverviewQuery } from '../../../queries/invoices';
import { useDueDebitsQuery } from '../../../queries/sepa';

const TABS = ['unsettled', 'all', 'transactions'];

function BillingSummary({ navigation }) {
  const { t } = useTranslation();
  const overview = useBillingOverviewQuery().data;
  const dueDebits = useDueDebitsQuery().data;
  const [isRegisterOpen, setIsRegisterOpen] = useState(false);
  return (
    <>
      {overview && (
        <AmountHero
          label={t('billing.outstanding')}
          cents={overview.dueCents}
          message={t('billing.outstandingCount', { count: overview.dueCount })}
        />
      )}
      <CardList>
        <ListRow
          icon="business"
          title={t('billing.debits.title')}
          subtitle={dueDebits && t('billing.debits.waitingCount', { count: dueDebits.totalCount })}
          onPress={() => navigation.navigate('SepaDebits')}
        />
        <ListRow
          icon="cloud-upload"
          title={t('billing.imports.title')}
          onPress={() => navigation.navigate('BankImports')}
        />
        <ListRow
          icon="download"
          title={t('billing.register.title')}
          onPress={() => setIsRegisterOpen(true)}
        />
      </CardList>
      {isRegisterOpen && <RegisterSheet onClose={() => setIsRegisterOpen(false)} />}
    </>
  );
}

export function SupportBillingScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('unsettled');
  const [search, setSearch] = useState('');
  const screenProps = {
    title: t('billing.title'),
    showsBuyer: true,
    listHeader: (
      <>
        {!search && <BillingSummary navigation={navigation} />}
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`billing.tabs.${value}`) }))}
          value={tab}
          onChange={(nextTab) => {
            setTab(nextTab);
            if (nextTab === 'transactions') setSearch('');
          }}
        />
        {tab !== 'transactions' && (
          <SearchInput placeholder={t('billing.search')} onSearch={setSearch} />
        )}
      </>
    ),
  };
  if (tab === 'transactions') return <TransactionListScreen {...screenProps} />;
  const emptyKey = tab === 'all' ? 'billing.noInvoices' : 'billing.noUnsettled';
  return (
    <InvoiceListScreen
      filters={{ unsettled: tab === 'unsettled', search }}
      emptyKey={search ? 'billing.noMatches' : emptyKey}
      {...screenProps}
    />
  );
}
