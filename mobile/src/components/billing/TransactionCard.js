import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AmountCard } from './AmountCard';
import { useFormatters } from '../../context/LocaleContext';
import { PAYMENT_KIND_ICONS, TRANSACTION_APPEARANCES } from '../../styles/billingAppearances';
import { joinParts } from '../../utils/formatters';
import { Badge } from '../common/Badge';

export function describeFailure(t, failureCode) {
  return t([`billing.failures.${failureCode}`, 'billing.failures.MS03']);
}

/** `isInsideInvoice` leaves out the invoice's number and the link to it. */
export function TransactionCard({ transaction, showsBuyer, isInsideInvoice }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { invoiceId, failureCode, debitDate } = transaction;
  const status = failureCode === 'cancelled' ? failureCode : transaction.status;
  const methodName = transaction.methodLabel ?? t('billing.kinds.transfer');
  const statusLabel =
    status === 'pending' && debitDate
      ? t('billing.states.debit_scheduled', { date: formatDate(debitDate, 'short') })
      : t(`billing.transactionStatus.${status}`);
  return (
    <AmountCard
      icon={PAYMENT_KIND_ICONS[transaction.kind]}
      title={showsBuyer ? transaction.buyerName : methodName}
      subtitle={joinParts(
        !isInsideInvoice && transaction.invoiceNumber,
        showsBuyer ? methodName : formatDate(transaction.at, 'medium'),
        status === 'failed' && describeFailure(t, failureCode),
      )}
      cents={transaction.amountCents}
      onPress={
        isInsideInvoice ? undefined : () => navigation.navigate('InvoiceDetail', { invoiceId })
      }
    >
      <Badge {...TRANSACTION_APPEARANCES[status]} label={statusLabel} />
    </AmountCard>
  );
}
