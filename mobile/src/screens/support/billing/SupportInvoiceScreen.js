import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReturnSheet, TransferSheet } from './PaymentSheets';
import { InvoiceScreen } from '../../../components/billing/InvoiceScreen';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { useAction } from '../../../components/common/useAction';
import { useInvoiceQuery } from '../../../queries/invoices';
import { usePauseOwnerPlansMutation } from '../../../queries/plans';

function ActionList({ invoice, navigation, onRecordReturn }) {
  const { t } = useTranslation();
  const { ownerId, buyerName, allowedActions } = invoice;
  const pausePlans = usePauseOwnerPlansMutation();
  const pauseAction = useAction(() => pausePlans.mutateAsync(ownerId), {
    confirmation: {
      title: t('billing.pausePlans.title'),
      message: t('billing.pausePlans.message', { name: buyerName }),
      confirmLabel: t('billing.pausePlans.confirm'),
      isDestructive: true,
    },
    successMessage: t('billing.pausePlans.done'),
  });
  return (
    <CardList>
      <ListRow
        leading={<Avatar name={buyerName} />}
        title={buyerName}
        subtitle={!ownerId && t('billing.deletedAccount')}
        onPress={ownerId ? () => navigation.navigate('OwnerOverview', { ownerId }) : undefined}
      />
      {allowedActions.includes('issue_credit_note') && (
        <ListRow
          icon="arrow-undo"
          title={t('billing.credit.open')}
          onPress={() => navigation.navigate('CreditNoteForm', { invoiceId: invoice.id })}
        />
      )}
      {allowedActions.includes('record_return') && (
        <ListRow
          icon="alert-circle"
          tone="error"
          title={t('billing.recordReturn.title')}
          onPress={onRecordReturn}
        />
      )}
      {allowedActions.includes('pause_plans') && (
        <ListRow
          icon="pause"
          tone="warning"
          title={t('billing.pausePlans.title')}
          onPress={pauseAction.onPress}
        />
      )}
    </CardList>
  );
}

export function SupportInvoiceScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useInvoiceQuery(route.params.invoiceId);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const footer = query.data?.allowedActions.includes('record_transfer') && (
    <Button
      icon="swap-horizontal"
      label={t(
        query.data.payableCents < 0 ? 'billing.recordRefund.title' : 'billing.recordTransfer.title',
      )}
      onPress={() => setOpenSheet('transfer')}
    />
  );
  return (
    <InvoiceScreen query={query} audience="support" footer={footer}>
      {(invoice) => (
        <>
          <ActionList
            invoice={invoice}
            navigation={navigation}
            onRecordReturn={() => setOpenSheet('return')}
          />
          {openSheet === 'transfer' && <TransferSheet invoice={invoice} onClose={closeSheet} />}
          {openSheet === 'return' && <ReturnSheet invoice={invoice} onClose={closeSheet} />}
        </>
      )}
    </InvoiceScreen>
  );
}
